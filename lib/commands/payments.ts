// Records debt payments and refunds.

import { readOpenInvoices } from '../database/queries/customers'
import { readInvoice } from '../database/queries/invoices'
import { readPaymentGroup } from '../database/queries/payments'
import { sumBy } from '../domain/arithmetic'
import { positiveAmountSchema, type TenderMethod } from '../domain/fields'
import type { Invoice, Payment, Refund } from '../domain/invoice'
import { allocateAmount, getUnrefundedAmount } from '../domain/receivables'
import { RuleError } from '../domain/ruleError'
import type { CommandContext } from './context'
import { assertHistoryComplete, assertOwnerRole, requireRecord } from './guards'
import { runCommand, saveChange, type CommandScope, type WritableRecord } from './runCommand'

export type PaymentInput = {
  /** Created when the form opens, so that saving it twice records one payment. */
  groupId: string
  /** A payment on a customer settles the oldest invoices first. */
  target: { invoiceId: string } | { customerId: string }
  amount: number
  method: TenderMethod
}

type PaymentPart = Pick<Payment, 'groupId' | 'amount' | 'method' | 'paidAt' | 'paidDate'> & {
  partIndex: number
}

export function buildPayment(
  scope: CommandScope,
  invoice: Invoice,
  { partIndex, ...part }: PaymentPart,
): WritableRecord {
  const record = {
    ...scope.authorFields,
    ...part,
    id: `${part.groupId}-${partIndex}`,
    invoiceId: invoice.id,
    invoiceBusinessDate: invoice.businessDate,
    customerId: requireRecord(invoice.customerId, `the customer of invoice ${invoice.id}`),
  }
  return { entity: 'payment', record }
}

export function recordPayment(
  context: CommandContext,
  { groupId, target, amount, method }: PaymentInput,
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { transaction } = scope
    if ((await readPaymentGroup(transaction, groupId)).length > 0) return
    await assertHistoryComplete(transaction, 'recordPayment')
    positiveAmountSchema.parse(amount)
    const views =
      'invoiceId' in target
        ? [
            requireRecord(
              await readInvoice(transaction, target.invoiceId),
              `invoice ${target.invoiceId}`,
            ),
          ]
        : await readOpenInvoices(transaction, target.customerId)
    const balanceDue = sumBy(views, (view) => view.balanceDue)
    if (amount > balanceDue) {
      throw new RuleError(
        'paymentAboveBalance',
        `amount ${amount} is above the balance due ${balanceDue}`,
      )
    }
    const sharedFields = { groupId, method, paidAt: scope.now, paidDate: scope.today }
    const records = allocateAmount(amount, views, (view) => view.balanceDue).map(
      (part, partIndex) =>
        buildPayment(scope, part.item.invoice, { ...sharedFields, amount: part.amount, partIndex }),
    )
    await saveChange(scope, records)
  })
}

function buildRefund(
  scope: CommandScope,
  payment: Payment,
  existingRefunds: readonly Refund[],
  fields: Pick<Refund, 'amount' | 'method' | 'reason' | 'refundedDate'>,
): WritableRecord {
  const { id: paymentId, invoiceId, invoiceBusinessDate, customerId } = payment
  const refundCount = existingRefunds.filter((refund) => refund.paymentId === paymentId).length
  const id = refundCount === 0 ? paymentId : `${paymentId}-r${refundCount + 1}`
  const record = {
    ...scope.authorFields,
    ...fields,
    id,
    paymentId,
    invoiceId,
    invoiceBusinessDate,
    customerId,
    refundedAt: scope.now,
  }
  return { entity: 'refund', record }
}

/** Takes back every part of a payment that was entered by mistake. Repeating it writes nothing. */
export function takeBackPayment(context: CommandContext, groupId: string): Promise<void> {
  return runCommand(context, async (scope) => {
    assertOwnerRole(scope, 'takeBackPayment')
    await assertHistoryComplete(scope.transaction, 'takeBackPayment')
    const records = (await readPaymentGroup(scope.transaction, groupId)).flatMap(
      ({ payment, refunds }) => {
        const amount = getUnrefundedAmount(payment, refunds)
        if (amount === 0) return []
        return buildRefund(scope, payment, refunds, {
          amount,
          method: payment.method,
          reason: 'mistake',
          refundedDate: payment.paidDate,
        })
      },
    )
    await saveChange(scope, records)
  })
}

/** Records that the whole refund due on an invoice was returned, out of its latest payments. */
export function recordRefund(
  context: CommandContext,
  { invoiceId, method }: { invoiceId: string; method: TenderMethod },
): Promise<void> {
  return runCommand(context, async (scope) => {
    assertOwnerRole(scope, 'recordRefund')
    await assertHistoryComplete(scope.transaction, 'recordRefund')
    const { payments, refunds, refundDue } = requireRecord(
      await readInvoice(scope.transaction, invoiceId),
      `invoice ${invoiceId}`,
    )
    if (refundDue === 0)
      throw new RuleError('nothingToRefund', `invoice ${invoiceId} has no refund due`)
    const parts = allocateAmount(refundDue, [...payments].reverse(), (payment) =>
      getUnrefundedAmount(payment, refunds),
    )
    const records = parts.map(({ item, amount }) =>
      buildRefund(scope, item, refunds, {
        amount,
        method,
        reason: 'refundDue',
        refundedDate: scope.today,
      }),
    )
    await saveChange(scope, records)
  })
}
