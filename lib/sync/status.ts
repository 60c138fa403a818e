// Builds the SyncStatus from the database and from the result of the last run.

import { StorageWriteError } from '../database/database'
import { readInvalidDocuments } from '../database/invalidDocuments'
import { readIsHistoryComplete } from '../database/queries/store'
import { readFailedSyncOpCount, readPendingChangeCount } from '../database/syncQueue'
import type { Reader } from '../database/transaction'
import { BackendError } from '../firebase/backendError'
import { NewerFormatError } from './documents'
import { downloadKey, isCatalogReadyKey, lastSyncedAtKey } from './syncState'
import type { SyncStatus } from './types'

export type RunResult = Pick<SyncStatus, 'isOffline' | 'blocker' | 'runFailure'>
type StoredStatus = Omit<SyncStatus, keyof RunResult | 'isRunning'>

export const RUN_SUCCEEDED: RunResult = { isOffline: false, blocker: null, runFailure: null }

export async function readStoredStatus(reader: Reader): Promise<StoredStatus> {
  const { receivedCount = 0, totalCount = null } = (await reader.get(downloadKey)) ?? {}
  return {
    pendingCount: await readPendingChangeCount(reader),
    attentionCount:
      (await readFailedSyncOpCount(reader)) + (await readInvalidDocuments(reader)).length,
    lastSyncedAt: await reader.get(lastSyncedAtKey),
    isCatalogReady: await reader.get(isCatalogReadyKey),
    download: (await readIsHistoryComplete(reader)) ? null : { receivedCount, totalCount },
  }
}

export function toRunResult(error: unknown): RunResult {
  if (error instanceof NewerFormatError) return { ...RUN_SUCCEEDED, blocker: 'updateRequired' }
  if (error instanceof StorageWriteError) return { ...RUN_SUCCEEDED, runFailure: 'storageFull' }
  switch (error instanceof BackendError && error.code) {
    case 'unreachable':
      return { ...RUN_SUCCEEDED, isOffline: true }
    case 'overloaded':
      return { ...RUN_SUCCEEDED, runFailure: 'serverBusy' }
    case 'unauthenticated':
      return { ...RUN_SUCCEEDED, blocker: 'signInRequired' }
    case 'permissionDenied':
      return { ...RUN_SUCCEEDED, blocker: 'accessDenied' }
    default:
      return { ...RUN_SUCCEEDED, runFailure: 'unexpected' }
  }
}

/** Holds the status, and replaces the object only when a value in it changes. */
export class StatusStore {
  private readonly listeners = new Set<() => void>()

  constructor(private status: SyncStatus) {}

  getStatus = (): SyncStatus => this.status

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  updateStatus(changes: Partial<SyncStatus>): void {
    const status = { ...this.status, ...changes }
    if (JSON.stringify(status) === JSON.stringify(this.status)) return
    this.status = status
    for (const listener of this.listeners) listener()
  }
}
