// Completes and voids sales.

import { readDraft } from '../database/queries/drafts'
import { readInvoice } from '../database/queries/invoices'
import { cartKey } from '../database/tables'
import { moveToBusinessDate } from '../domain/businessDate'
import { calculateCartTotals, isDiscountAboveSubtotal, type Cart } from '../domain/cart'
import type { TenderMethod } from '../domain/fields'
import type { Invoice, SaleLine } from '../domain/invoice'
import { MAX_INVOICE_LINES } from '../domain/limits'
import { RuleError } from '../domain/ruleError'
import { getLineTaxRates } from '../domain/store'
import type { CommandContext } from './context'
import { takeInvoiceNumber } from './deviceIdentity'
import { buildDraftTombstone } from './drafts'
import { assertNotInFuture, assertOwnerRole, requireRecord } from './guards'
import { buildPayment } from './payments'
import { runCommand, saveChange, type CommandScope, type WritableRecord } from './runCommand'

export type SaleInput = {
  cart: Cart
  /** An earlier date than today, which only the Owner may give. */
  businessDate?: string
  /** What the customer pays now on a credit sale. */
  partPayment?: { amount: number; method: TenderMethod }
}

function assertCompletable(cart: Cart): void {
  if (cart.lines.length === 0) throw new RuleError('emptyCart', 'cart.lines is empty')
  if (cart.lines.length > MAX_INVOICE_LINES) {
    throw new RuleError(
      'tooManyLines',
      `cart has ${cart.lines.length} lines; the limit is ${MAX_INVOICE_LINES}`,
    )
  }
  if (isDiscountAboveSubtotal(cart)) {
    throw new RuleError(
      'discountAboveSubtotal',
      `discount ${cart.discount.value} is above the subtotal`,
    )
  }
  if (cart.paymentMethod === 'credit' && cart.customerId === null) {
    throw new RuleError('customerRequired', 'paymentMethod credit requires a customerId')
  }
}

async function buildInvoice(
  scope: CommandScope,
  cart: Cart,
  businessDate: string,
): Promise<Invoice> {
  const { store } = scope
  const taxRates = getLineTaxRates(store, businessDate)
  const { lines: lineTotals, ...totals } = calculateCartTotals(cart, taxRates)
  return {
    ...scope.authorFields,
    ...totals,
    id: cart.invoiceId,
    kind: 'sale',
    number: await takeInvoiceNumber(scope.transaction, store.invoicePrefix, scope.getRandomBytes),
    createdAt:
      businessDate === scope.today
        ? scope.now
        : moveToBusinessDate(scope.now, businessDate, store.timeZone),
    businessDate,
    customerId: cart.customerId,
    paymentMethod: cart.paymentMethod,
    lines: lineTotals.map((lineTotal, index) => {
      const line = cart.lines[index] as SaleLine
      return { ...line, ...lineTotal, taxRate: taxRates[line.taxCategory] }
    }),
  }
}

/** Returns the invoice id. Completing the same cart again writes nothing. */
export function completeSale(
  context: CommandContext,
  { cart, businessDate, partPayment }: SaleInput,
): Promise<string> {
  return runCommand(context, async (scope) => {
    const { transaction, today } = scope
    if (await readInvoice(transaction, cart.invoiceId)) return cart.invoiceId
    assertCompletable(cart)
    const saleDate = businessDate ?? today
    assertNotInFuture(saleDate, today)
    if (saleDate !== today) assertOwnerRole(scope, 'backdating a sale')

    const invoice = await buildInvoice(scope, cart, saleDate)
    const records: WritableRecord[] = [{ entity: 'invoice', record: invoice }]
    if (cart.paymentMethod === 'credit' && partPayment && partPayment.amount !== 0) {
      if (partPayment.amount > invoice.total) {
        throw new RuleError(
          'paymentAboveBalance',
          `part payment ${partPayment.amount} is above the total ${invoice.total}`,
        )
      }
      const timing = { paidAt: invoice.createdAt, paidDate: saleDate }
      records.push(
        buildPayment(scope, invoice, {
          ...partPayment,
          ...timing,
          groupId: invoice.id,
          partIndex: 0,
        }),
      )
    }
    const draft = cart.draftId === null ? null : await readDraft(transaction, cart.draftId)
    if (draft?.ownerId === scope.userId) records.push(buildDraftTombstone(scope, draft))

    await saveChange(scope, records)
    if ((await transaction.get(cartKey))?.invoiceId === cart.invoiceId) transaction.remove(cartKey)
    return invoice.id
  })
}

/** Voiding a void invoice writes nothing. */
export function voidInvoice(
  context: CommandContext,
  { invoiceId, reason }: { invoiceId: string; reason: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    assertOwnerRole(scope, 'voidInvoice')
    const { invoice, status } = requireRecord(
      await readInvoice(scope.transaction, invoiceId),
      `invoice ${invoiceId}`,
    )
    if (status === 'void') return
    const record = {
      ...scope.authorFields,
      id: invoiceId,
      invoiceBusinessDate: invoice.businessDate,
      reason,
      voidedAt: scope.now,
      voidedDate: scope.today,
    }
    await saveChange(scope, [{ entity: 'invoiceVoid', record }])
  })
}
