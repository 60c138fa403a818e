// Reduces a SyncStatus to the one state that the user is shown.

import type { SyncStatus } from './types'

export type SyncSummary =
  'synced' | 'pending' | 'offline' | 'syncing' | 'needsAttention' | 'updateRequired'

export function getSyncSummary(status: SyncStatus): SyncSummary {
  const { blocker, runFailure, pendingCount, isOffline } = status
  if (blocker === 'updateRequired') return blocker
  if (isOffline && pendingCount > 0) return 'pending'
  const hasLastingFailure = runFailure === 'storageFull' || runFailure === 'unexpected'
  if (status.attentionCount > 0 || hasLastingFailure) return 'needsAttention'
  if (pendingCount > 0) return 'pending'
  if (blocker) return 'needsAttention'
  if (isOffline || runFailure === 'serverBusy') return 'offline'
  return status.download ? 'syncing' : 'synced'
}
