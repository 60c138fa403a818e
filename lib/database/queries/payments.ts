// Reads debt payments with their refunds.

import type { Payment, Refund } from '../../domain/invoice'
import {
  getCustomerPayments,
  getInvoiceKey,
  getPaymentGroupKey,
  paymentLog,
  type InvoiceEntry,
  type PaymentRow,
} from '../tables'
import { listPartitions, readPartition } from '../timeline'
import type { Reader } from '../transaction'
import { compareNewestFirst, readRowPage, type Page, type PageCursor } from './paging'

export type PaymentView = {
  payment: Payment
  refunds: Refund[]
  /** Null while the invoice has not been downloaded. */
  invoiceNumber: string | null
}

function toPaymentViews(entry: InvoiceEntry): PaymentView[] {
  return entry.payments.map((payment) => ({
    payment,
    refunds: entry.refunds.filter(({ paymentId }) => paymentId === payment.id),
    invoiceNumber: entry.invoice?.number ?? null,
  }))
}

async function readPaymentViews(reader: Reader, rows: PaymentRow[]): Promise<PaymentView[]> {
  const entries = await reader.getMany(rows.map(([, , invoiceId]) => getInvoiceKey(invoiceId)))
  return entries.flatMap((entry, index) =>
    toPaymentViews(entry).filter(({ payment }) => payment.id === rows[index]?.[0]),
  )
}

/** Returns one customer's payments, newest first. */
export async function readCustomerPaymentPage(
  reader: Reader,
  customerId: string,
  cursor: PageCursor | null,
): Promise<Page<PaymentView>> {
  const timeline = getCustomerPayments(customerId)
  const { items, nextCursor } = await readRowPage(
    {
      partitionLists: [() => listPartitions(reader, timeline)],
      readRows: (month) => readPartition(reader, timeline, month),
    },
    cursor,
  )
  return { items: await readPaymentViews(reader, items), nextCursor }
}

/** Returns the payments received in `month`, oldest first. */
export async function readMonthPayments(reader: Reader, month: string): Promise<PaymentView[]> {
  const rows = await readPartition(reader, paymentLog, month)
  return readPaymentViews(reader, rows.sort(compareNewestFirst).reverse())
}

/** Returns the parts of each sum of money, one for each invoice that it settled. */
export async function readPaymentGroups(
  reader: Reader,
  groupIds: string[],
): Promise<PaymentView[][]> {
  const invoiceIdLists = await reader.getMany(groupIds.map(getPaymentGroupKey))
  const entries = await reader.getMany(invoiceIdLists.flat().map(getInvoiceKey))
  let endIndex = 0
  return invoiceIdLists.map(({ length }, index) => {
    endIndex += length
    return entries
      .slice(endIndex - length, endIndex)
      .flatMap(toPaymentViews)
      .filter(({ payment }) => payment.groupId === groupIds[index])
  })
}

export async function readPaymentGroup(reader: Reader, groupId: string): Promise<PaymentView[]> {
  return (await readPaymentGroups(reader, [groupId])).flat()
}
