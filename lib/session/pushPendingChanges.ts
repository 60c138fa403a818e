// Sends a store's pending changes before the user gives up access to it.

import type { SyncEngine } from '../sync/types'

/** Resolves when nothing is pending or the run has ended, without waiting for a first download. */
export function pushPendingChanges(syncEngine: SyncEngine): Promise<void> {
  const isQueueEmpty = () => syncEngine.getStatus().pendingCount === 0
  if (isQueueEmpty()) return Promise.resolve()
  return new Promise((resolve) => {
    const unsubscribe = syncEngine.subscribe(() => isQueueEmpty() && resolve())
    void syncEngine.syncNow().then(resolve).finally(unsubscribe)
  })
}
