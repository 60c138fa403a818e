// Resolves the records that are listed under "Needs attention".

import {
  getRecordPath,
  invalidDocumentsKey,
  type InvalidDocument,
} from '../database/invalidDocuments'
import {
  MAX_SYNC_ATTEMPTS,
  readFailedSyncOps,
  updateSyncOp,
  type SyncOpId,
} from '../database/syncQueue'
import { getInvoiceKey } from '../database/tables'
import type { CommandContext } from './context'
import { assertOwnerRole } from './guards'
import { runCommand, saveChange } from './runCommand'

/** Gives one more attempt to the failed op `opId`, or to every failed op. */
export function retrySyncOps({ database }: CommandContext, opId: SyncOpId | 'all'): Promise<void> {
  return database.commit(async (transaction) => {
    for (const op of await readFailedSyncOps(transaction)) {
      if (opId !== 'all' && (op.lane !== opId.lane || op.sequence !== opId.sequence)) continue
      await updateSyncOp(transaction, { ...op, attempts: MAX_SYNC_ATTEMPTS - 1 })
    }
    transaction.events.push({ type: 'syncOpQueued' })
  })
}

export function setInvalidDocumentState(
  { database }: CommandContext,
  { entity, id, state }: Pick<InvalidDocument, 'entity' | 'id' | 'state'>,
): Promise<void> {
  return database.commit(async (transaction) => {
    const document = (await transaction.edit(invalidDocumentsKey))[getRecordPath(entity, id)]
    if (document) document.state = state
  })
}

/** Voids an invoice that exists only as an invalid document. Repeating it writes nothing. */
export function voidInvalidInvoice(
  context: CommandContext,
  { document, reason }: { document: InvalidDocument; reason: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    assertOwnerRole(scope, 'voidInvalidInvoice')
    if ((await scope.transaction.get(getInvoiceKey(document.id))).invoiceVoid) return
    const record = {
      ...scope.authorFields,
      id: document.id,
      invoiceBusinessDate: document.businessDate ?? scope.today,
      reason,
      voidedAt: scope.now,
      voidedDate: scope.today,
    }
    await saveChange(scope, [{ entity: 'invoiceVoid', record }])
  })
}
