// The interface of the sync engine.

export type SyncStatus = {
  /** True when the last run could not reach the server. */
  isOffline: boolean
  isRunning: boolean
  /** User actions that the server has not received, including those that need attention. */
  pendingCount: number
  /** Records listed under "Needs attention". */
  attentionCount: number
  /** When other devices' changes were last received in full, by this device's clock. */
  lastSyncedAt: number | null
  /** True once the store, its products and its customers are on this device, so it can sell. */
  isCatalogReady: boolean
  /** Null once the first download has ended. */
  download: { receivedCount: number; totalCount: number | null } | null
  /** What stops every run until the user acts. */
  blocker: 'accessDenied' | 'signInRequired' | 'updateRequired' | null
  /** Why the last run ended early, when neither `isOffline` nor `blocker` says so. */
  runFailure: 'serverBusy' | 'storageFull' | 'unexpected' | null
}

export type SyncEngine = {
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void
  /** Resolves when a run that began after this call has ended. A failure shows in the status. */
  syncNow(): Promise<void>
  /** Ends syncing. Resolves when no run is in progress. */
  stop(): Promise<void>
}
