// Storage of the SyncOp queue. An op is committed together with the record that it sends.

import type { EntityRecord, WritableEntity } from '../domain/records'
import { defineKey, defineTable } from './storage'
import type { Reader, Transaction } from './transaction'

const OPS_PER_CHUNK = 16

/** An op with this many failed attempts is not sent again until the user retries it. */
export const MAX_SYNC_ATTEMPTS = 5

/** Ops in the `bulk` lane, such as a catalog import, are sent after those in `normal`. */
export type SyncLane = 'normal' | 'bulk'

export type SyncFailure = 'refused' | 'serverError' | 'idConflict'

export type SyncOpId = { lane: SyncLane; sequence: number }

export type SyncOp = EntityRecord<WritableEntity> & {
  lane: SyncLane
  sequence: number
  createdAt: number
  attempts: number
  lastFailure?: SyncFailure
  /** True for one op of each user action, so that a sale counts as one pending change. */
  isCounted: boolean
  /** True when the Owner edited a record that another member owns on the server. */
  needsOwnershipTransfer: boolean
}

export type NewSyncOp = EntityRecord<WritableEntity> &
  Pick<SyncOp, 'lane' | 'createdAt' | 'isCounted' | 'needsOwnershipTransfer'>

type LaneState = { nextSequence: number; chunkIndexes: number[] }

const queueKey = defineKey('syncQueue', () => ({
  opCount: 0,
  changeCount: 0,
  lanes: {
    normal: { nextSequence: 0, chunkIndexes: [] } as LaneState,
    bulk: { nextSequence: 0, chunkIndexes: [] } as LaneState,
  },
}))
const getChunkKey = defineTable<number[]>('syncQueue', () => [])
const getOpKey = defineTable<SyncOp | null>('syncOp', () => null)
const failedOpIdsKey = defineKey<SyncOpId[]>('failedSyncOps', () => [])

function getOpKeys({ lane, sequence }: SyncOpId) {
  const chunkIndex = Math.floor(sequence / OPS_PER_CHUNK)
  return {
    chunkIndex,
    chunkKey: getChunkKey(`${lane}/${chunkIndex}`),
    opKey: getOpKey(`${lane}/${sequence}`),
  }
}

export async function enqueueSyncOp(transaction: Transaction, newOp: NewSyncOp): Promise<void> {
  const queue = await transaction.edit(queueKey)
  const laneState = queue.lanes[newOp.lane]
  const op: SyncOp = { ...newOp, sequence: laneState.nextSequence, attempts: 0 }
  const { chunkIndex, chunkKey, opKey } = getOpKeys(op)
  laneState.nextSequence += 1
  if (laneState.chunkIndexes.at(-1) !== chunkIndex) {
    laneState.chunkIndexes.push(chunkIndex)
    transaction.set(chunkKey, [])
  }
  const sequences = await transaction.edit(chunkKey)
  sequences.push(op.sequence)
  transaction.set(opKey, op)
  queue.opCount += 1
  if (op.isCounted) queue.changeCount += 1
}

export function hasFailed(op: SyncOp): boolean {
  return op.attempts >= MAX_SYNC_ATTEMPTS
}

async function setIsFailed(
  transaction: Transaction,
  { lane, sequence }: SyncOpId,
  isFailed: boolean,
): Promise<void> {
  const otherIds = (await transaction.get(failedOpIdsKey)).filter(
    (id) => id.lane !== lane || id.sequence !== sequence,
  )
  transaction.set(failedOpIdsKey, isFailed ? [...otherIds, { lane, sequence }] : otherIds)
}

/** Replaces an op that is in the queue. */
export async function updateSyncOp(transaction: Transaction, op: SyncOp): Promise<void> {
  transaction.set(getOpKeys(op).opKey, op)
  await setIsFailed(transaction, op, hasFailed(op))
}

export async function removeSyncOp(transaction: Transaction, op: SyncOp): Promise<void> {
  const { chunkIndex, chunkKey, opKey } = getOpKeys(op)
  const sequences = await transaction.edit(chunkKey)
  if (!sequences.includes(op.sequence)) return
  sequences.splice(sequences.indexOf(op.sequence), 1)
  transaction.remove(opKey)

  const queue = await transaction.edit(queueKey)
  queue.opCount -= 1
  if (op.isCounted) queue.changeCount -= 1
  if (sequences.length === 0) {
    const { chunkIndexes } = queue.lanes[op.lane]
    chunkIndexes.splice(chunkIndexes.indexOf(chunkIndex), 1)
    transaction.remove(chunkKey)
  }
}

/** Returns up to `limit` ops of `lane` whose sequence is above `afterSequence`, oldest first. */
export async function readSyncOps(
  reader: Reader,
  lane: SyncLane,
  { afterSequence = -1, limit }: { afterSequence?: number; limit: number },
): Promise<SyncOp[]> {
  const sequences: number[] = []
  for (const chunkIndex of (await reader.get(queueKey)).lanes[lane].chunkIndexes) {
    if (sequences.length >= limit) break
    if (chunkIndex < Math.floor(afterSequence / OPS_PER_CHUNK)) continue
    const chunk = await reader.get(getChunkKey(`${lane}/${chunkIndex}`))
    sequences.push(...chunk.filter((sequence) => sequence > afterSequence))
  }
  const opKeys = sequences.slice(0, limit).map((sequence) => getOpKeys({ lane, sequence }).opKey)
  return (await reader.getMany(opKeys)).filter((op) => op !== null)
}

/** Returns the number of user actions that the server has not fully received. */
export async function readPendingChangeCount(reader: Reader): Promise<number> {
  const { opCount, changeCount } = await reader.get(queueKey)
  return opCount === 0 ? 0 : Math.max(1, changeCount)
}

/** Returns up to `limit` of the ops that have used all of their attempts. */
export async function readFailedSyncOps(reader: Reader, limit = Infinity): Promise<SyncOp[]> {
  const ids = (await reader.get(failedOpIdsKey)).slice(0, limit)
  return (await reader.getMany(ids.map((id) => getOpKeys(id).opKey))).filter((op) => op !== null)
}

export async function readFailedSyncOpCount(reader: Reader): Promise<number> {
  return (await reader.get(failedOpIdsKey)).length
}
