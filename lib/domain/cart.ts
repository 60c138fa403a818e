// The sale being entered, and the Draft record that keeps one for later.

import { z } from 'zod'
import { calculatePercentage } from './arithmetic'
import {
  amountSchema,
  createTextSchema,
  editableRecordFields,
  idSchema,
  paymentMethodSchema,
  percentSchema,
} from './fields'
import { saleLineSchema, type SaleLine } from './invoice'
import { calculateInvoiceTotals, calculateSubtotal, type InvoiceTotals } from './invoiceTotals'
import { MAX_INVOICE_LINES, MAX_NAME_LENGTH } from './limits'
import type { Product } from './product'
import type { TaxRates } from './store'

const discountSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('amount'), value: amountSchema }),
  z.strictObject({ type: z.literal('percent'), value: percentSchema }),
])

export const draftSchema = z.strictObject({
  ...editableRecordFields,
  label: createTextSchema(MAX_NAME_LENGTH),
  lines: z.array(saleLineSchema).max(MAX_INVOICE_LINES, 'tooManyLines'),
  discount: discountSchema,
  paymentMethod: paymentMethodSchema,
  customerId: idSchema.nullable(),
})

export type Discount = z.infer<typeof discountSchema>
export type Draft = z.infer<typeof draftSchema>

export type Cart = Pick<Draft, 'lines' | 'discount' | 'paymentMethod' | 'customerId'> & {
  /** Assigned when the cart opens, so that completing it twice writes one invoice. */
  invoiceId: string
  /** The draft that this cart resumes. Completing the cart deletes it. */
  draftId: string | null
}

export type CartTotals = InvoiceTotals & { discount: number }

export function createEmptyCart(invoiceId: string): Cart {
  return {
    invoiceId,
    draftId: null,
    lines: [],
    discount: { type: 'amount', value: 0 },
    paymentMethod: 'cash',
    customerId: null,
  }
}

export function createCartFromDraft(draft: Draft, invoiceId: string): Cart {
  const { lines, discount, paymentMethod, customerId } = draft
  return { invoiceId, draftId: draft.id, lines, discount, paymentMethod, customerId }
}

export function createProductLine(product: Product, unitPrice: number): SaleLine {
  return {
    productId: product.id,
    nameSnapshot: product.name,
    unit: product.unit,
    qtyThousandths: 1000,
    unitPrice,
    taxCategory: product.taxCategory,
    tracksStock: product.tracksStock,
    note: '',
  }
}

export function createQuickSaleLine(
  line: Pick<SaleLine, 'unitPrice' | 'taxCategory' | 'note'>,
): SaleLine {
  return {
    productId: null,
    nameSnapshot: '',
    unit: '',
    qtyThousandths: 1000,
    tracksStock: false,
    ...line,
  }
}

export function calculateDiscountAmount(discount: Discount, subtotal: number): number {
  return discount.type === 'percent'
    ? calculatePercentage(subtotal, discount.value)
    : discount.value
}

/** True when lines were removed after an amount discount was entered. This blocks Complete. */
export function isDiscountAboveSubtotal(cart: Pick<Cart, 'lines' | 'discount'>): boolean {
  const subtotal = calculateSubtotal(cart.lines)
  return calculateDiscountAmount(cart.discount, subtotal) > subtotal
}

/** A discount above the subtotal is capped, so that an invalid cart can still be shown. */
export function calculateCartTotals(
  cart: Pick<Cart, 'lines' | 'discount'>,
  taxRates: TaxRates,
): CartTotals {
  const subtotal = calculateSubtotal(cart.lines)
  const discount = Math.min(calculateDiscountAmount(cart.discount, subtotal), subtotal)
  const taxedLines = cart.lines.map((line) => ({ ...line, taxRate: taxRates[line.taxCategory] }))
  return { ...calculateInvoiceTotals(taxedLines, discount), discount }
}
