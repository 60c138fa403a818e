// Opens the sync engine of one user's database: one run at a time, and its status.

import type { Database } from '../database/database'
import type { Backend } from '../firebase/types'
import { ConnectionClosedError, openConnection } from './connection'
import type { PullMode } from './pull'
import { ServerClock } from './serverClock'
import { readStoredStatus, RUN_SUCCEEDED, StatusStore, toRunResult } from './status'
import { SyncRunner } from './syncRunner'
import type { SyncEngine } from './types'

export type SyncEngineOptions = {
  database: Database
  backend: Backend
  storeId: string
  userId: string
  /** The wall clock. It only labels the time of the last sync. */
  getNow: () => number
  /** A clock that the user cannot set. It times the backoff and the overlap. */
  getMonotonicMs?: () => number
}

/** Resolves from local state without the network. The engine then syncs after each write and on syncNow. */
export async function openSyncEngine({
  backend,
  getMonotonicMs = () => performance.now(),
  ...options
}: SyncEngineOptions): Promise<SyncEngine> {
  const { database, storeId, userId } = options
  const storedStatus = await database.read(readStoredStatus)
  const statusStore = new StatusStore({ ...storedStatus, ...RUN_SUCCEEDED, isRunning: false })
  const connection = openConnection(backend, storeId, userId)
  const runner = new SyncRunner(
    { ...options, connection, getMonotonicMs, serverClock: new ServerClock(getMonotonicMs) },
    () => statusStore.updateStatus(RUN_SUCCEEDED),
  )
  let activeRuns: Promise<void> | null = null
  let isStopped = false

  function reportError(error: unknown): void {
    if (error instanceof ConnectionClosedError) return
    const result = toRunResult(error)
    if (result.runFailure === 'unexpected') console.error('sync run failed', error)
    statusStore.updateStatus(result)
  }

  function refreshStoredStatus(): Promise<void> {
    return database
      .read(readStoredStatus)
      .then((status) => statusStore.updateStatus(status), reportError)
  }

  async function runWhileRequested(): Promise<void> {
    do {
      await runner.runToCompletion().catch(reportError)
      await refreshStoredStatus()
    } while (runner.hasRequest && !isStopped)
    activeRuns = null
    statusStore.updateStatus({ isRunning: false })
  }

  async function requestSync(mode: PullMode): Promise<void> {
    if (isStopped) return
    runner.requestSync(mode)
    const runs = (activeRuns ??= runWhileRequested())
    statusStore.updateStatus({ isRunning: true })
    await runs
  }

  const unsubscribe = database.subscribe(({ events }) => {
    void refreshStoredStatus()
    if (events.some(({ type }) => type === 'syncOpQueued')) void requestSync('incremental')
  })

  return {
    getStatus: statusStore.getStatus,
    subscribe: statusStore.subscribe,
    syncNow: () => requestSync('full'),
    async stop() {
      isStopped = true
      unsubscribe()
      connection.close()
      await activeRuns
    },
  }
}
