// What this device remembers about its users, so that the app starts without the network.

import { StorageWriteError } from '../database/database'
import type { KeyValueStorage } from '../database/storage'
import type { AuthUser, Membership } from '../firebase/types'

export type CachedSession = { user: AuthUser; membership: Membership | null }

const SESSION_KEY = 'session'

export class SessionCache {
  constructor(private readonly storage: KeyValueStorage) {}

  readSession(): Promise<CachedSession | null> {
    return this.readJson(SESSION_KEY)
  }

  writeSession(session: CachedSession | null): Promise<void> {
    return this.writeJson(SESSION_KEY, session)
  }

  /** The stores of which `userId` has a database on this device. */
  async readStoreIds(userId: string): Promise<string[]> {
    return (await this.readJson<string[]>(`storeIds/${userId}`)) ?? []
  }

  writeStoreIds(userId: string, storeIds: string[]): Promise<void> {
    return this.writeJson(`storeIds/${userId}`, storeIds)
  }

  private async readJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.storage.getMany([key]))[key] ?? 'null') as Value | null
  }

  private writeJson(key: string, value: unknown): Promise<void> {
    return this.storage.setMany({ [key]: JSON.stringify(value) }).catch((cause: unknown) => {
      throw new StorageWriteError(cause)
    })
  }
}
