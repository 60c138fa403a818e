// Stores invoices, voids, payments and refunds in the entry of their invoice.

import { addToTotal } from '../../domain/arithmetic'
import { getMonth } from '../../domain/businessDate'
import type { Sign } from '../../domain/daySummary'
import type { Invoice, InvoiceVoid, Payment, Refund } from '../../domain/invoice'
import { compareText } from '../../domain/searchText'
import {
  getCustomerPayments,
  getDaySummaryKey,
  getInvoiceKey,
  getPaymentGroupKey,
  paymentLog,
  type InvoiceEntry,
  type PaymentRow,
} from '../tables'
import { putRow } from '../timeline'
import type { Transaction } from '../transaction'
import { updateDerivedData } from './invoiceDerivedData'
import type { StockChanges } from './stock'

async function updateEntry(
  transaction: Transaction,
  stockChanges: StockChanges,
  invoiceId: string,
  changes: Partial<InvoiceEntry>,
): Promise<void> {
  const previous = await transaction.get(getInvoiceKey(invoiceId))
  const entry = { ...previous, ...changes }
  const rowIndexes = await updateDerivedData(transaction, stockChanges, previous, entry)
  transaction.set(getInvoiceKey(invoiceId), { ...entry, ...rowIndexes })
}

export async function putInvoice(
  transaction: Transaction,
  stockChanges: StockChanges,
  invoice: Invoice,
): Promise<void> {
  if ((await transaction.get(getInvoiceKey(invoice.id))).invoice) return
  await updateEntry(transaction, stockChanges, invoice.id, { invoice })
}

export function putInvoiceVoid(
  transaction: Transaction,
  stockChanges: StockChanges,
  invoiceVoid: InvoiceVoid,
): Promise<void> {
  return updateEntry(transaction, stockChanges, invoiceVoid.id, { invoiceVoid })
}

export async function putPayment(
  transaction: Transaction,
  stockChanges: StockChanges,
  payment: Payment,
): Promise<void> {
  const { id, invoiceId, paidAt, paidDate } = payment
  const entry = await transaction.get(getInvoiceKey(invoiceId))
  if (entry.payments.some((stored) => stored.id === id)) return

  const summary = await transaction.edit(getDaySummaryKey(paidDate))
  addToTotal(summary.paymentsByMethod, payment.method, payment.amount)
  const groupInvoiceIds = await transaction.edit(getPaymentGroupKey(payment.groupId))
  groupInvoiceIds.push(invoiceId)
  const row: PaymentRow = [id, paidAt, invoiceId]
  const partition = getMonth(paidDate)
  await putRow(transaction, paymentLog, { partition }, row)
  await putRow(transaction, getCustomerPayments(payment.customerId), { partition }, row)

  const payments = [...entry.payments, payment].sort(
    (a, b) => a.paidAt - b.paidAt || compareText(a.id, b.id),
  )
  await updateEntry(transaction, stockChanges, invoiceId, { payments })
}

async function countRefund(transaction: Transaction, refund: Refund, sign: Sign): Promise<void> {
  const summary = await transaction.edit(getDaySummaryKey(refund.refundedDate))
  if (refund.reason === 'mistake')
    addToTotal(summary.paymentsByMethod, refund.method, -sign * refund.amount)
  else addToTotal(summary.refundsByMethod, refund.method, sign * refund.amount)
}

export async function putRefund(
  transaction: Transaction,
  stockChanges: StockChanges,
  refund: Refund,
): Promise<void> {
  const entry = await transaction.get(getInvoiceKey(refund.invoiceId))
  const replaced = entry.refunds.find(({ id }) => id === refund.id)
  if (replaced) await countRefund(transaction, replaced, -1)
  await countRefund(transaction, refund, 1)

  const refunds = [...entry.refunds.filter((stored) => stored !== replaced), refund].sort((a, b) =>
    compareText(a.id, b.id),
  )
  await updateEntry(transaction, stockChanges, refund.invoiceId, { refunds })
}
