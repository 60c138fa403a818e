// Runs a command in one commit, which holds its records, their derived data and their SyncOps.

import { applyRecords, readStoredVersion } from '../database/apply/applyRecords'
import { readStore } from '../database/queries/store'
import { enqueueSyncOp, type SyncLane } from '../database/syncQueue'
import type { Transaction } from '../database/transaction'
import { getBusinessDate } from '../domain/businessDate'
import { FORMAT_VERSION } from '../domain/fields'
import {
  getNextUpdatedAt,
  recordSchemas,
  type EntityRecord,
  type Version,
  type WritableEntity,
} from '../domain/records'
import type { Store } from '../domain/store'
import type { CommandContext } from './context'
import { readDeviceIdentity } from './deviceIdentity'

export type WritableRecord = EntityRecord<WritableEntity>

export type CommandScope = CommandContext & {
  transaction: Transaction
  store: Store
  now: number
  today: string
  /** The fields that mark a record as written by this user on this device. */
  authorFields: { formatVersion: typeof FORMAT_VERSION; ownerId: string; deviceId: string }
}

export function runCommand<Result>(
  context: CommandContext,
  stageChanges: (scope: CommandScope) => Promise<Result>,
): Promise<Result> {
  return context.database.commit(async (transaction) => {
    const store = await readStore(transaction)
    const { deviceId } = await readDeviceIdentity(transaction)
    const now = context.getNow()
    return stageChanges({
      ...context,
      transaction,
      store,
      now,
      today: getBusinessDate(now, store.timeZone),
      authorFields: { formatVersion: FORMAT_VERSION, ownerId: context.userId, deviceId },
    })
  })
}

/** The fields of a new version of an editable record, which beats `previous`. */
export function buildVersionFields(scope: CommandScope, previous?: Version | null) {
  return { ...scope.authorFields, updatedAt: getNextUpdatedAt(scope.now, previous) }
}

function validateRecord({ entity, record }: WritableRecord): WritableRecord {
  return { entity, record: recordSchemas[entity].parse(record) } as WritableRecord
}

async function enqueueChange(scope: CommandScope, records: WritableRecord[], lane: SyncLane) {
  const { transaction } = scope
  for (const [index, entityRecord] of records.entries()) {
    const storedVersion = await readStoredVersion(transaction, entityRecord)
    await enqueueSyncOp(transaction, {
      ...entityRecord,
      lane,
      createdAt: scope.now,
      isCounted: index === 0,
      needsOwnershipTransfer: storedVersion !== null && storedVersion.ownerId !== scope.userId,
    })
  }
}

/**
 * Validates, applies and queues `changes`. Each holds the records of one user action and counts as
 * one pending change. They are applied as one batch, so no two may write the same record.
 */
export async function saveChanges(
  scope: CommandScope,
  changes: WritableRecord[][],
  lane: SyncLane,
): Promise<void> {
  const { transaction } = scope
  const validChanges = changes.map((records) => records.map(validateRecord))
  for (const records of validChanges) await enqueueChange(scope, records, lane)
  await applyRecords(transaction, validChanges.flat())
  transaction.events.push({ type: 'syncOpQueued' })
}

export function saveChange(scope: CommandScope, records: WritableRecord[]): Promise<void> {
  return saveChanges(scope, [records], 'normal')
}
