// The state of syncing.

import { useSyncExternalStore } from 'react'
import type { SyncStatus } from '../sync/types'
import { useStoreSession } from './storeSession'

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useStoreSession()
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus)
}

/** False during the first download, while stock, balances and reports are incomplete. */
export function useIsHistoryComplete(): boolean {
  const { syncEngine } = useStoreSession()
  return useSyncExternalStore(syncEngine.subscribe, () => syncEngine.getStatus().download === null)
}
