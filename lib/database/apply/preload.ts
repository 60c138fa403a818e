// Loads what applying a batch of records will read in two storage calls, instead of one for each key.
// A key that is missing here costs a call and is never an error.

import { getMonth } from '../../domain/businessDate'
import type { Invoice } from '../../domain/invoice'
import { splitInvoiceNumber } from '../../domain/invoiceNumber'
import type { EntityRecord } from '../../domain/records'
import type { StorageKey } from '../storage'
import {
  balanceBuckets,
  getCustomerLog,
  getCustomerPayments,
  getDaySummaryKey,
  getExpenseKey,
  getInvoiceKey,
  getInvoiceNumberKey,
  getPaymentGroupKey,
  getProductMovements,
  getSalesLog,
  getStockMovementKey,
  paymentLog,
  productBuckets,
  salesMonthsKey,
  stockBuckets,
} from '../tables'
import { findOpenChunkKey, type Timeline } from '../timeline'
import type { Transaction } from '../transaction'
import { listSalesBuckets, listSummaryKeys } from './invoiceDerivedData'

/** A partition of a timeline that gets a new row. */
type Append = { timeline: Timeline<unknown>; partition: string }

class RequiredKeys {
  readonly keys: StorageKey<unknown>[] = []
  readonly appends: Append[] = []

  addKeys(...keys: StorageKey<unknown>[]): void {
    this.keys.push(...keys)
  }

  addAppend({ headerKey, getChunkKey }: Omit<Timeline<unknown>, 'getTag'>, partition: string) {
    this.keys.push(headerKey)
    this.appends.push({ timeline: { headerKey, getChunkKey }, partition })
  }

  addProduct(productId: string): void {
    this.addKeys(productBuckets.getKey(productId), stockBuckets.getKey(productId))
  }
}

function addInvoice(required: RequiredKeys, invoice: Invoice): void {
  const { id, number, businessDate, customerId, lines } = invoice
  const month = getMonth(businessDate)
  const { deviceCode, sequence } = splitInvoiceNumber(number)
  required.addKeys(getInvoiceKey(id), getInvoiceNumberKey(deviceCode, sequence), salesMonthsKey)
  required.addKeys(...listSummaryKeys(businessDate))
  required.addAppend(getSalesLog(month), businessDate)
  if (customerId !== null) {
    required.addKeys(balanceBuckets.getKey(customerId))
    required.addAppend(getCustomerLog(customerId), month)
  }
  const salesBuckets = listSalesBuckets(businessDate)
  for (const { productId, tracksStock } of lines) {
    if (productId === null) continue
    required.addProduct(productId)
    required.addKeys(...salesBuckets.map((buckets) => buckets.getKey(productId)))
    if (tracksStock) required.addAppend(getProductMovements(productId), month)
  }
}

function addRecord(required: RequiredKeys, { entity, record }: EntityRecord): void {
  switch (entity) {
    case 'invoice':
      return addInvoice(required, record)
    case 'invoiceVoid':
      return required.addKeys(getInvoiceKey(record.id))
    case 'payment':
      required.addKeys(
        getInvoiceKey(record.invoiceId),
        getPaymentGroupKey(record.groupId),
        getDaySummaryKey(record.paidDate),
      )
      required.addAppend(paymentLog, getMonth(record.paidDate))
      return required.addAppend(getCustomerPayments(record.customerId), getMonth(record.paidDate))
    case 'refund':
      return required.addKeys(getInvoiceKey(record.invoiceId))
    case 'stockMovement':
      required.addKeys(getStockMovementKey(record.id))
      required.addProduct(record.productId)
      return required.addAppend(
        getProductMovements(record.productId),
        getMonth(record.businessDate),
      )
    case 'product':
      return required.addProduct(record.id)
    case 'expense':
      return required.addKeys(getExpenseKey(record.id), getDaySummaryKey(record.date))
  }
}

export async function preloadRecordKeys(
  transaction: Transaction,
  entityRecords: readonly EntityRecord[],
): Promise<void> {
  const required = new RequiredKeys()
  for (const entityRecord of entityRecords) addRecord(required, entityRecord)
  await transaction.preload(required.keys)

  const chunkKeys = []
  for (const { timeline, partition } of required.appends) {
    chunkKeys.push(await findOpenChunkKey(transaction, timeline, partition))
  }
  await transaction.preload(chunkKeys.filter((key) => key !== null))
}
