// Sums the parts of one payment and what was taken back or refunded of them.

import { sumBy } from './arithmetic'
import type { Payment, Refund } from './invoice'
import { getUnrefundedAmount } from './receivables'

/** `refunds` may include the refunds of other payments. */
export type PaymentPart = { payment: Payment; refunds: readonly Refund[] }

export type PaymentTotals = {
  amount: number
  /** What still counts as received. */
  unrefundedAmount: number
  isTakenBack: boolean
}

export function calculatePaymentTotals(parts: readonly PaymentPart[]): PaymentTotals {
  return {
    amount: sumBy(parts, ({ payment }) => payment.amount),
    unrefundedAmount: sumBy(parts, ({ payment, refunds }) => getUnrefundedAmount(payment, refunds)),
    isTakenBack: parts.some(({ payment, refunds }) =>
      refunds.some(({ paymentId, reason }) => paymentId === payment.id && reason === 'mistake'),
    ),
  }
}
