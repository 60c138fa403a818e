// PLACEHOLDER
import type { Database } from '../database/database'
import type { Backend } from '../firebase/types'
import type { SyncEngine } from './types'

export type SyncEngineOptions = {
  database: Database
  backend: Backend
  storeId: string
  userId: string
  getNow: () => number
}

/** Resolves from local state without the network. The engine then syncs after each write and on syncNow. */
export async function openSyncEngine(_options: SyncEngineOptions): Promise<SyncEngine> {
  throw new Error('not written')
}
