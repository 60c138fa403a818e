// Writes SyncOps to the server, and settles the ones whose write failed.

import { applyRecords } from '../database/apply/applyRecords'
import { getRecordPath } from '../database/invalidDocuments'
import { storeKey } from '../database/tables'
import { removeSyncOp, type SyncFailure, type SyncOp } from '../database/syncQueue'
import { BackendError } from '../firebase/backendError'
import type { SyncContext } from './context'
import { parseDocument } from './documents'
import { getPushOutcome } from './pushOutcome'

export function getOpPath({ entity, record }: SyncOp): string {
  return getRecordPath(entity, record.id)
}

/** Rethrows the errors that end the run whatever was sent. */
function toSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof BackendError)) throw error
  if (error.code === 'overloaded' || error.code === 'unauthenticated') throw error
  return error.code === 'unreachable' ? 'serverError' : 'refused'
}

/** Removes `ops` from the queue and returns null if the server accepts all of them. */
export async function writeOps(
  { database, connection }: SyncContext,
  ops: SyncOp[],
): Promise<SyncFailure | null> {
  // Documents are written whole, so only the last op of a record is needed.
  const lastOps = new Map(ops.map((op) => [getOpPath(op), op]))
  try {
    for (const { entity, record, needsOwnershipTransfer } of ops) {
      const isTransferable = entity === 'product' || entity === 'customer' || entity === 'expense'
      if (needsOwnershipTransfer && isTransferable) {
        await connection.transferRecordOwnership(entity, record.id)
      }
    }
    await connection.writeRecords([...lastOps.values()])
  } catch (error) {
    return toSyncFailure(error)
  }
  await database.commit(async (transaction) => {
    for (const op of ops) await removeSyncOp(transaction, op)
  })
  return null
}

/**
 * Returns null once `op` has left the queue, and otherwise the failure that uses an attempt.
 * The read after a failed write rejects when the device is offline or has lost access, so neither
 * uses an attempt.
 */
export async function sendOp(context: SyncContext, op: SyncOp): Promise<SyncFailure | null> {
  const { database, connection, userId } = context
  const failure = await writeOps(context, [op])
  if (!failure) return null

  const document = await connection.readDocument(op.entity, op.record.id)
  const serverCopy = document && parseDocument(op.entity, document)
  const outcome = getPushOutcome(op, serverCopy)
  if (!serverCopy || outcome === 'notWritten') return failure
  if (outcome === 'idConflict') return outcome

  const store = await database.read((reader) => reader.get(storeKey))
  if (outcome === 'ownerChanged' && store?.ownerId === userId) {
    // The Owner's edit is never given up. Its transfer failed, or is in an op of the other lane.
    if (op.needsOwnershipTransfer) return failure
    return sendOp(context, { ...op, needsOwnershipTransfer: true })
  }
  await database.commit(async (transaction) => {
    await applyRecords(transaction, [serverCopy], { overwriteNewer: outcome === 'ownerChanged' })
    await removeSyncOp(transaction, op)
  })
  return null
}
