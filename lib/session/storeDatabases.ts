// The databases on this device: one for each user and store, each opened once.

import { Database } from '../database/database'
import { readPendingChangeCount } from '../database/syncQueue'
import { RuleError } from '../domain/ruleError'
import type { Services } from '../services'
import type { SessionCache } from './sessionCache'

export function getStorageName(userId: string, storeId: string): string {
  return `store-${userId}-${storeId}`
}

export class StoreDatabases {
  private readonly databasesByName = new Map<string, Database>()

  constructor(
    private readonly openStorage: Services['openStorage'],
    private readonly cache: SessionCache,
  ) {}

  async open(userId: string, storeId: string): Promise<Database> {
    const storeIds = await this.cache.readStoreIds(userId)
    if (!storeIds.includes(storeId)) await this.cache.writeStoreIds(userId, [...storeIds, storeId])
    const name = getStorageName(userId, storeId)
    const database = this.databasesByName.get(name) ?? (await Database.open(this.openStorage(name)))
    this.databasesByName.set(name, database)
    return database
  }

  async assertAllSynced(userId: string): Promise<void> {
    for (const storeId of await this.cache.readStoreIds(userId)) {
      const database = await this.open(userId, storeId)
      const unsyncedCount = await database.read(readPendingChangeCount)
      if (unsyncedCount > 0) {
        throw new RuleError(
          'unsyncedChanges',
          `store ${storeId} has ${unsyncedCount} unsynced changes`,
        )
      }
    }
  }

  async eraseAll(userId: string): Promise<void> {
    for (const storeId of await this.cache.readStoreIds(userId)) await this.erase(userId, storeId)
  }

  async erase(userId: string, storeId: string): Promise<void> {
    const name = getStorageName(userId, storeId)
    this.databasesByName.delete(name)
    await this.openStorage(name).clear()
    const storeIds = await this.cache.readStoreIds(userId)
    await this.cache.writeStoreIds(
      userId,
      storeIds.filter((id) => id !== storeId),
    )
  }
}
