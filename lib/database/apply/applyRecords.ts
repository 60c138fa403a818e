// The one path by which records enter the database, from a command or from the server.
// Applying a record twice changes nothing, and the result does not depend on the order.

import { isNewerVersion, type EntityRecord } from '../../domain/records'
import {
  customerBuckets,
  getDraftKey,
  getExpenseKey,
  membersKey,
  productBuckets,
  storeKey,
} from '../tables'
import type { Reader, Transaction } from '../transaction'
import { putCustomer, putDraft, putExpense, putProduct } from './editableRecords'
import { putInvoice, putInvoiceVoid, putPayment, putRefund } from './invoiceRecords'
import { preloadRecordKeys } from './preload'
import { putStockMovement, StockChanges } from './stock'

type EditableVersion = { updatedAt: number; deviceId: string; ownerId: string }

/** Returns the stored version of an editable record, or null for a new or append-only record. */
export async function readStoredVersion(
  reader: Reader,
  { entity, record: { id } }: EntityRecord,
): Promise<EditableVersion | null> {
  switch (entity) {
    case 'store':
      return reader.get(storeKey)
    case 'product':
      return (await reader.get(productBuckets.getKey(id)))[id] ?? null
    case 'customer':
      return (await reader.get(customerBuckets.getKey(id)))[id] ?? null
    case 'expense':
      return reader.get(getExpenseKey(id))
    case 'draft':
      return reader.get(getDraftKey(id))
    default:
      return null
  }
}

async function putRecord(
  transaction: Transaction,
  stockChanges: StockChanges,
  { entity, record }: EntityRecord,
): Promise<void> {
  switch (entity) {
    case 'store':
      return transaction.set(storeKey, record)
    case 'member':
      return transaction.set(membersKey, {
        ...(await transaction.get(membersKey)),
        [record.id]: record,
      })
    case 'product':
      return putProduct(transaction, stockChanges, record)
    case 'customer':
      return putCustomer(transaction, record)
    case 'expense':
      return putExpense(transaction, record)
    case 'draft':
      return putDraft(transaction, record)
    case 'invoice':
      return putInvoice(transaction, stockChanges, record)
    case 'invoiceVoid':
      return putInvoiceVoid(transaction, stockChanges, record)
    case 'payment':
      return putPayment(transaction, stockChanges, record)
    case 'refund':
      return putRefund(transaction, stockChanges, record)
    case 'stockMovement':
      return putStockMovement(transaction, stockChanges, record)
  }
}

async function isSuperseded(reader: Reader, entityRecord: EntityRecord): Promise<boolean> {
  if (entityRecord.entity === 'member' || !('updatedAt' in entityRecord.record)) return false
  const storedVersion = await readStoredVersion(reader, entityRecord)
  return storedVersion !== null && isNewerVersion(storedVersion, entityRecord.record)
}

/**
 * An editable record is skipped when a newer version is stored, unless `overwriteNewer` is set.
 * A void or refund replaces a stored one of the same id, because the server's copy wins.
 */
export async function applyRecords(
  transaction: Transaction,
  entityRecords: readonly EntityRecord[],
  { overwriteNewer = false } = {},
): Promise<void> {
  await preloadRecordKeys(transaction, entityRecords)
  const stockChanges = new StockChanges(transaction)
  for (const entityRecord of entityRecords) {
    if (!overwriteNewer && (await isSuperseded(transaction, entityRecord))) continue
    await putRecord(transaction, stockChanges, entityRecord)
  }
  await stockChanges.updateLowStock()
}
