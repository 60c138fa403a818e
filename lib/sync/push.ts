// Sends one lane of the SyncOp queue in order, a batch at a time.

import { getRecordPath } from '../database/invalidDocuments'
import {
  hasFailed,
  readSyncOps,
  updateSyncOp,
  type SyncLane,
  type SyncOp,
} from '../database/syncQueue'
import type { SyncContext } from './context'
import { getOpPath, sendOp, writeOps } from './sendOps'

const MAX_BATCH_OPS = 50
/** Keeps a batch of long invoices small enough to be sent within the timeout. */
const MAX_BATCH_INVOICE_LINES = 1000
/** Doubles with each further attempt. */
export const FIRST_BACKOFF_MS = 15_000

/** The records whose waiting ops must be sent before `op`. A sale waits for no other record. */
function listDependencyPaths(op: SyncOp): string[] {
  const ownPath = getOpPath(op)
  switch (op.entity) {
    case 'invoiceVoid':
      return [ownPath, getRecordPath('invoice', op.record.id)]
    case 'payment':
      return [ownPath, getRecordPath('invoice', op.record.invoiceId)]
    case 'refund':
      return [ownPath, getRecordPath('payment', op.record.paymentId)]
    case 'stockMovement':
      return [ownPath, getRecordPath('product', op.record.productId)]
    default:
      return [ownPath]
  }
}

/** Returns the leading ops that fit in one batch. */
function takeBatch(ops: SyncOp[]): SyncOp[] {
  let lineCount = 0
  return ops.filter((op, index) => {
    if (op.entity === 'invoice') lineCount += op.record.lines.length
    return index === 0 || lineCount <= MAX_BATCH_INVOICE_LINES
  })
}

export class LanePusher {
  private lastSequence = -1
  /** The records that have an op which this pass left in the queue. */
  private readonly blockedPaths = new Set<string>()
  /** The monotonic time at which the backoff of each op ends, by sequence. */
  private readonly retryTimes = new Map<number, number>()

  constructor(
    private readonly context: SyncContext,
    private readonly lane: SyncLane,
  ) {}

  /** Starts a pass over the lane from its oldest op. */
  startPass(): void {
    this.lastSequence = -1
    this.blockedPaths.clear()
  }

  /** Returns false if the pass has reached the end of the lane. */
  async pushBatch(): Promise<boolean> {
    const range = { afterSequence: this.lastSequence, limit: MAX_BATCH_OPS }
    const ops = takeBatch(
      await this.context.database.read((reader) => readSyncOps(reader, this.lane, range)),
    )
    const lastOp = ops.at(-1)
    if (!lastOp) return false
    await this.sendOps(ops.filter((op) => !this.blockIfWaiting(op)))
    this.lastSequence = lastOp.sequence
    return true
  }

  /** Returns true, and blocks the ops that depend on it, if `op` cannot be sent in this pass. */
  private blockIfWaiting(op: SyncOp): boolean {
    const isWaiting =
      hasFailed(op) ||
      this.context.getMonotonicMs() < (this.retryTimes.get(op.sequence) ?? -Infinity) ||
      listDependencyPaths(op).some((path) => this.blockedPaths.has(path))
    if (isWaiting) this.blockedPaths.add(getOpPath(op))
    return isWaiting
  }

  private async sendOps(ops: SyncOp[]): Promise<void> {
    const { connection, storeId } = this.context
    if (ops.length > 1) {
      if ((await writeOps(this.context, ops)) === null) return
      // Ends the run here if the batch failed because the device is offline or has lost access.
      await connection.readDocument('store', storeId)
    }
    for (const op of ops) {
      if (!this.blockIfWaiting(op)) await this.attemptOp(op)
    }
  }

  private async attemptOp(op: SyncOp): Promise<void> {
    const { database, getMonotonicMs } = this.context
    this.retryTimes.delete(op.sequence)
    const lastFailure = await sendOp(this.context, op)
    if (!lastFailure) return
    const attemptedOp = { ...op, attempts: op.attempts + 1, lastFailure }
    await database.commit((transaction) => updateSyncOp(transaction, attemptedOp))
    this.blockedPaths.add(getOpPath(op))
    if (!hasFailed(attemptedOp)) {
      this.retryTimes.set(op.sequence, getMonotonicMs() + FIRST_BACKOFF_MS * 2 ** op.attempts)
    }
  }
}
