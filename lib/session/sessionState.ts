// The states of the app, from start-up to an open store.

import type { CommandContext } from '../commands/context'
import type { AuthUser } from '../firebase/types'
import type { SyncEngine } from '../sync/types'

export type StoreSession = CommandContext & {
  storeId: string
  email: string
  syncEngine: SyncEngine
}

export type AccessEnded = {
  phase: 'accessEnded'
  user: AuthUser
  reason: 'removed' | 'storeDeleted'
  storeId: string
  storeName: string
  unsyncedCount: number
}

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'startFailed'; error: unknown }
  | { phase: 'signedOut' }
  | { phase: 'noStore'; user: AuthUser }
  | AccessEnded
  | { phase: 'open'; user: AuthUser; session: StoreSession }
