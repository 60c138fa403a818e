// Updates the totals and indexes that depend on an invoice when its entry changes.

import { getMonth, getYear } from '../../domain/businessDate'
import { addSaleToSummary, type Sign } from '../../domain/daySummary'
import type { Invoice } from '../../domain/invoice'
import { splitInvoiceNumber } from '../../domain/invoiceNumber'
import type { InvoiceView } from '../../domain/receivables'
import { toInvoiceView } from '../queries/invoices'
import {
  balanceBuckets,
  deviceCodesKey,
  getCustomerLog,
  getDaySalesBuckets,
  getDaySummaryKey,
  getInvoiceNumberKey,
  getMonthSalesBuckets,
  getMonthSummaryKey,
  getSalesLog,
  getYearSalesBuckets,
  openingBalanceIds,
  salesMonthsKey,
  storeTotalsKey,
  type CustomerLogRow,
  type InvoiceEntry,
  type LogRow,
} from '../tables'
import { putRow } from '../timeline'
import type { Transaction } from '../transaction'
import type { StockChanges } from './stock'

type RowIndexes = Pick<InvoiceEntry, 'salesLogIndex' | 'customerLogIndex'>

function isRevenue(view: InvoiceView | null): boolean {
  return view !== null && view.invoice.kind === 'sale' && view.status !== 'void'
}

async function indexInvoice(transaction: Transaction, invoice: Invoice): Promise<void> {
  const { deviceCode, sequence } = splitInvoiceNumber(invoice.number)
  const idsBySequence = await transaction.edit(getInvoiceNumberKey(deviceCode, sequence))
  idsBySequence[sequence] = invoice.id

  const deviceCodes = await transaction.get(deviceCodesKey)
  const deviceIds = deviceCodes[deviceCode] ?? []
  if (!deviceIds.includes(invoice.deviceId)) {
    transaction.set(deviceCodesKey, {
      ...deviceCodes,
      [deviceCode]: [...deviceIds, invoice.deviceId],
    })
  }

  const month = getMonth(invoice.businessDate)
  if (invoice.kind === 'openingBalance') {
    await putRow(transaction, openingBalanceIds, { partition: month }, invoice.id)
    return
  }
  const months = await transaction.get(salesMonthsKey)
  if (!months.includes(month)) transaction.set(salesMonthsKey, [...months, month].sort())
}

export function listSummaryKeys(businessDate: string) {
  return [getDaySummaryKey(businessDate), getMonthSummaryKey(getMonth(businessDate))]
}

export function listSalesBuckets(businessDate: string) {
  return [
    getDaySalesBuckets(businessDate),
    getMonthSalesBuckets(getMonth(businessDate)),
    getYearSalesBuckets(getYear(businessDate)),
  ]
}

async function countRevenue(transaction: Transaction, invoice: Invoice, sign: Sign): Promise<void> {
  for (const key of listSummaryKeys(invoice.businessDate)) {
    addSaleToSummary(await transaction.edit(key), invoice, sign)
  }
  const periodBuckets = listSalesBuckets(invoice.businessDate)
  for (const { productId, qtyThousandths, lineTotal, discountShare } of invoice.lines) {
    if (productId === null) continue
    for (const buckets of periodBuckets) {
      const sales = await transaction.edit(buckets.getKey(productId))
      const [soldQty = 0, revenue = 0] = sales[productId] ?? []
      sales[productId] = [
        soldQty + sign * qtyThousandths,
        revenue + sign * (lineTotal - discountShare),
      ]
    }
  }
}

async function addSaleMovements(stockChanges: StockChanges, invoice: Invoice): Promise<void> {
  for (const { productId, tracksStock, qtyThousandths } of invoice.lines) {
    if (productId === null) continue
    await stockChanges.countInvoiceLine(productId)
    if (!tracksStock) continue
    await stockChanges.addMovement(productId, invoice.businessDate, [
      invoice.id,
      invoice.createdAt,
      'sale',
      -qtyThousandths,
    ])
  }
}

async function addVoidMovements(
  stockChanges: StockChanges,
  { invoice, invoiceVoid }: InvoiceView,
): Promise<void> {
  if (!invoiceVoid) return
  for (const { productId, tracksStock, qtyThousandths } of invoice.lines) {
    if (productId === null || !tracksStock) continue
    await stockChanges.addMovement(productId, invoiceVoid.voidedDate, [
      invoice.id,
      invoiceVoid.voidedAt,
      'void',
      qtyThousandths,
    ])
  }
}

async function updateBalance(
  transaction: Transaction,
  previous: InvoiceView | null,
  view: InvoiceView,
): Promise<void> {
  const { customerId } = view.invoice
  const balanceChange = view.balanceDue - (previous?.balanceDue ?? 0)
  const refundChange = view.refundDue - (previous?.refundDue ?? 0)
  if (customerId === null || (balanceChange === 0 && refundChange === 0)) return
  const balances = await transaction.edit(balanceBuckets.getKey(customerId))
  const balance = (balances[customerId] ??= { balanceDue: 0, refundDue: 0 })
  balance.balanceDue += balanceChange
  balance.refundDue += refundChange
  const totals = await transaction.edit(storeTotalsKey)
  totals.receivables += balanceChange
}

async function putLogRows(
  transaction: Transaction,
  view: InvoiceView,
  indexes: RowIndexes,
): Promise<RowIndexes> {
  const { id, kind, createdAt, businessDate, paymentMethod, customerId, total } = view.invoice
  const row: LogRow = [
    id,
    createdAt,
    `${view.status}/${paymentMethod}`,
    isRevenue(view) ? total : 0,
  ]
  const month = getMonth(businessDate)
  const rowIndexes: RowIndexes = {}
  if (kind === 'sale') {
    const position = { partition: businessDate, index: indexes.salesLogIndex }
    rowIndexes.salesLogIndex = await putRow(transaction, getSalesLog(month), position, row)
  }
  if (customerId !== null) {
    const position = { partition: month, index: indexes.customerLogIndex }
    const customerRow: CustomerLogRow = [...row, businessDate, kind]
    const log = getCustomerLog(customerId)
    rowIndexes.customerLogIndex = await putRow(transaction, log, position, customerRow)
  }
  return rowIndexes
}

/** Applies the difference between two states of one entry. Returns the indexes of its log rows. */
export async function updateDerivedData(
  transaction: Transaction,
  stockChanges: StockChanges,
  previousEntry: InvoiceEntry,
  entry: InvoiceEntry,
): Promise<RowIndexes> {
  const previous = toInvoiceView(previousEntry)
  const view = toInvoiceView(entry)
  if (!view) return {}

  if (!previous) {
    await indexInvoice(transaction, view.invoice)
    await addSaleMovements(stockChanges, view.invoice)
  }
  if (previous?.status !== 'void') await addVoidMovements(stockChanges, view)
  if (isRevenue(previous) !== isRevenue(view))
    await countRevenue(transaction, view.invoice, isRevenue(view) ? 1 : -1)
  await updateBalance(transaction, previous, view)
  return putLogRows(transaction, view, previousEntry)
}
