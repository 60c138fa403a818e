// Decides what a failed write means, from the server's copy of its record.

import type { SyncOp } from '../database/syncQueue'
import { isNewerVersion, type EntityRecord } from '../domain/records'

export type PushOutcome =
  /** The server has this write, or one that wins over it. */
  | 'superseded'
  /** Another user owns the record on the server. */
  | 'ownerChanged'
  /** Another device's record has the same id. */
  | 'idConflict'
  | 'notWritten'

export function getPushOutcome(op: SyncOp, serverCopy: EntityRecord | null): PushOutcome {
  if (!serverCopy || serverCopy.entity === 'member') return 'notWritten'
  const { record } = serverCopy
  if ('updatedAt' in op.record && 'updatedAt' in record) {
    if (record.ownerId !== op.record.ownerId) return 'ownerChanged'
    return isNewerVersion(op.record, record) ? 'notWritten' : 'superseded'
  }
  if (op.entity === 'invoiceVoid' || op.entity === 'refund') return 'superseded'
  return record.deviceId === op.record.deviceId ? 'superseded' : 'idConflict'
}
