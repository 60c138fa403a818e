// Derives an invoice's status and balance from its void, payments and refunds.

import { sumBy } from './arithmetic'
import type { Invoice, InvoiceVoid, Payment, Refund } from './invoice'

export const INVOICE_STATUSES = ['paid', 'credit', 'partially_paid', 'void'] as const

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number]

export type InvoiceRecords = {
  invoice: Invoice
  invoiceVoid: InvoiceVoid | null
  payments: Payment[]
  refunds: Refund[]
}

export type InvoiceView = InvoiceRecords & {
  status: InvoiceStatus
  paidAmount: number
  balanceDue: number
  /** Payments beyond the total, or payments on a void invoice. */
  refundDue: number
}

export function getUnrefundedAmount(payment: Payment, refunds: readonly Refund[]): number {
  const refundedAmount = sumBy(refunds, (refund) =>
    refund.paymentId === payment.id ? refund.amount : 0,
  )
  return Math.max(0, payment.amount - refundedAmount)
}

function deriveStatus(isVoid: boolean, paidAmount: number, balanceDue: number): InvoiceStatus {
  if (isVoid) return 'void'
  if (balanceDue === 0) return 'paid'
  return paidAmount === 0 ? 'credit' : 'partially_paid'
}

export function deriveInvoiceView({
  invoice,
  invoiceVoid,
  payments,
  refunds,
}: InvoiceRecords): InvoiceView {
  const isCredit = invoice.paymentMethod === 'credit'
  const collectedAmount = sumBy(payments, (payment) => getUnrefundedAmount(payment, refunds))
  const owedAmount = isCredit && !invoiceVoid ? invoice.total : 0
  const balanceDue = Math.max(0, owedAmount - collectedAmount)
  return {
    invoice,
    invoiceVoid,
    payments,
    refunds,
    status: deriveStatus(invoiceVoid !== null, collectedAmount, balanceDue),
    paidAmount: isCredit ? collectedAmount : invoice.total,
    balanceDue,
    refundDue: Math.max(0, collectedAmount - owedAmount),
  }
}

/** Splits `amount` over `items` in order, giving each at most its capacity. */
export function allocateAmount<Item>(
  amount: number,
  items: readonly Item[],
  getCapacity: (item: Item) => number,
): { item: Item; amount: number }[] {
  const allocations = []
  let remainingAmount = amount
  for (const item of items) {
    const share = Math.min(remainingAmount, getCapacity(item))
    if (share > 0) allocations.push({ item, amount: share })
    remainingAmount -= share
  }
  return allocations
}
