// The changes that a seller makes to a cart. Each returns a new cart and keeps unchanged lines.

import { sumBy } from './arithmetic'
import { createEmptyCart, createProductLine, type Cart } from './cart'
import { amountSchema, positiveQuantitySchema, type PaymentMethod } from './fields'
import type { SaleLine } from './invoice'
import { calculateSubtotal } from './invoiceTotals'
import { MAX_AMOUNT, MAX_INVOICE_LINES } from './limits'
import type { Product } from './product'
import { RuleError } from './ruleError'

const UNIT_THOUSANDTHS = 1000

export type LineChanges = Partial<Pick<SaleLine, 'qtyThousandths' | 'unitPrice' | 'note'>>
export type PaymentTerms = Pick<Cart, 'paymentMethod' | 'customerId'>

/** Throws a RuleError or a ZodError when `lines` exceed the limits of an invoice. */
function replaceLines(cart: Cart, lines: SaleLine[]): Cart {
  if (lines.length > MAX_INVOICE_LINES) {
    throw new RuleError(
      'tooManyLines',
      `cart would have ${lines.length} lines; the limit is ${MAX_INVOICE_LINES}`,
    )
  }
  // Capped, because the schema reports an unsafe integer as invalid and not as too large.
  amountSchema.parse(Math.min(calculateSubtotal(lines), MAX_AMOUNT + 1))
  return { ...cart, lines }
}

/** Returns the index of the line that another unit joins, or -1. A line with a note stays apart. */
export function findMergeableLine(cart: Cart, productId: string, unitPrice: number): number {
  return cart.lines.findIndex(
    (line) => line.productId === productId && line.unitPrice === unitPrice && line.note === '',
  )
}

export function updateLine(cart: Cart, lineIndex: number, changes: LineChanges): Cart {
  positiveQuantitySchema.optional().parse(changes.qtyThousandths)
  return replaceLines(
    cart,
    cart.lines.map((line, index) => (index === lineIndex ? { ...line, ...changes } : line)),
  )
}

/** Removing the last line resets the cart, so that its discount and draft do not carry over. */
export function removeLine(cart: Cart, lineIndex: number): Cart {
  const lines = cart.lines.filter((_, index) => index !== lineIndex)
  return lines.length > 0 ? { ...cart, lines } : createEmptyCart(cart.invoiceId)
}

/** Adds `unitCount` whole units, which may be negative. A line with nothing left is removed. */
export function stepLineQuantity(cart: Cart, lineIndex: number, unitCount: number): Cart {
  const line = cart.lines[lineIndex]
  if (!line) return cart
  const qtyThousandths = line.qtyThousandths + unitCount * UNIT_THOUSANDTHS
  return qtyThousandths > 0
    ? updateLine(cart, lineIndex, { qtyThousandths })
    : removeLine(cart, lineIndex)
}

export function addProductUnit(cart: Cart, product: Product, unitPrice: number): Cart {
  const lineIndex = findMergeableLine(cart, product.id, unitPrice)
  return lineIndex === -1
    ? replaceLines(cart, [...cart.lines, createProductLine(product, unitPrice)])
    : stepLineQuantity(cart, lineIndex, 1)
}

/** Only a credit sale keeps its customer. */
export function changePaymentMethod(
  terms: PaymentTerms,
  paymentMethod: PaymentMethod,
): PaymentTerms {
  return { paymentMethod, customerId: paymentMethod === 'credit' ? terms.customerId : null }
}

/** Maps each product id to its quantity over all lines, in thousandths. */
export function sumQuantitiesByProduct(lines: readonly SaleLine[]): Map<string, number> {
  const quantities = new Map<string, number>()
  for (const { productId, qtyThousandths } of lines) {
    if (productId !== null) {
      quantities.set(productId, (quantities.get(productId) ?? 0) + qtyThousandths)
    }
  }
  return quantities
}

/** A fractional quantity, such as 1.5 kg, counts as one item. */
export function countItems(lines: readonly SaleLine[]): number {
  return sumBy(lines, ({ qtyThousandths }) =>
    qtyThousandths % UNIT_THOUSANDTHS === 0 ? qtyThousandths / UNIT_THOUSANDTHS : 1,
  )
}
