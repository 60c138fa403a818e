// The databases on this device: one for each user and store, each opened once.

import { Database } from '../database/database'
import type { Services } from '../services'
import type { SessionCache } from './sessionCache'

function getStorageName(userId: string, storeId: string): string {
  return `store-${userId}-${storeId}`
}

export class StoreDatabases {
  private readonly databasesByName = new Map<string, Database>()

  constructor(
    private readonly openStorage: Services['openStorage'],
    private readonly cache: SessionCache,
  ) {}

  listStoreIds(userId: string): Promise<string[]> {
    return this.cache.readStoreIds(userId)
  }

  async open(userId: string, storeId: string): Promise<Database> {
    const storeIds = await this.listStoreIds(userId)
    if (!storeIds.includes(storeId)) await this.cache.writeStoreIds(userId, [...storeIds, storeId])
    const name = getStorageName(userId, storeId)
    const database = this.databasesByName.get(name) ?? (await Database.open(this.openStorage(name)))
    this.databasesByName.set(name, database)
    return database
  }

  async erase(userId: string, storeId: string): Promise<void> {
    const name = getStorageName(userId, storeId)
    this.databasesByName.delete(name)
    await this.openStorage(name).clear()
    const storeIds = await this.listStoreIds(userId)
    await this.cache.writeStoreIds(
      userId,
      storeIds.filter((id) => id !== storeId),
    )
  }
}
