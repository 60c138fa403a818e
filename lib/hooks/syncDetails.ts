// What the Sync screen lists.

import { readInvalidDocuments } from '../database/invalidDocuments'
import { hasFailed, readFailedSyncOps, readSyncOps } from '../database/syncQueue'
import type { Reader } from '../database/transaction'
import { useDatabaseQuery } from './useDatabaseQuery'

/** Each list is cut to this length, because a catalog import can queue thousands of ops. */
export const MAX_LISTED_RECORDS = 20

export type SyncDetails = Awaited<ReturnType<typeof readSyncDetails>>

async function readSyncDetails(reader: Reader) {
  const limit = MAX_LISTED_RECORDS
  const queuedOps = [
    ...(await readSyncOps(reader, 'normal', { limit })),
    ...(await readSyncOps(reader, 'bulk', { limit })),
  ]
  return {
    waitingOps: queuedOps.filter((op) => !hasFailed(op)).slice(0, limit),
    failedOps: await readFailedSyncOps(reader, limit),
    invalidDocuments: (await readInvalidDocuments(reader)).slice(0, limit),
  }
}

export function useSyncDetails() {
  return useDatabaseQuery(['syncDetails'], readSyncDetails)
}
