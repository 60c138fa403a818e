// What the parts of the sync engine share.

import type { Database } from '../database/database'
import type { Connection } from './connection'
import type { ServerClock } from './serverClock'

export type SyncContext = {
  database: Database
  connection: Connection
  serverClock: ServerClock
  storeId: string
  userId: string
  getNow: () => number
  getMonotonicMs: () => number
}
