// The Invoice record and the records that refer to an invoice. None of them is ever edited.

import { z } from 'zod'
import {
  amountSchema,
  businessDateSchema,
  createTextSchema,
  idSchema,
  paymentMethodSchema,
  percentSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  recordFields,
  taxCategorySchema,
  tenderMethodSchema,
  timestampSchema,
} from './fields'
import { INVOICE_NUMBER_PATTERN } from './invoiceNumber'
import { calculateInvoiceTotals, calculateSubtotal } from './invoiceTotals'
import {
  MAX_INVOICE_LINES,
  MAX_LINE_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_UNIT_LENGTH,
} from './limits'

/** A line as the seller entered it, in a cart, a draft or an invoice. */
export const saleLineSchema = z.strictObject({
  /** Null for a quick sale, whose `nameSnapshot` is empty. */
  productId: idSchema.nullable(),
  nameSnapshot: createTextSchema(MAX_NAME_LENGTH),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  qtyThousandths: positiveQuantitySchema,
  unitPrice: amountSchema,
  taxCategory: taxCategorySchema,
  tracksStock: z.boolean(),
  note: createTextSchema(MAX_LINE_NOTE_LENGTH),
})

const invoiceLineSchema = saleLineSchema.extend({
  taxRate: percentSchema,
  lineTotal: amountSchema,
  discountShare: amountSchema,
  taxAmount: amountSchema,
})

const invoiceFieldsSchema = z.strictObject({
  ...recordFields,
  /** An `openingBalance` is a debt from before the app. It has no lines and is not revenue. */
  kind: z.enum(['sale', 'openingBalance']),
  number: z.string().regex(INVOICE_NUMBER_PATTERN),
  createdAt: timestampSchema,
  businessDate: businessDateSchema,
  customerId: idSchema.nullable(),
  paymentMethod: paymentMethodSchema,
  subtotal: amountSchema,
  discount: amountSchema,
  taxTotal: amountSchema,
  total: amountSchema,
  lines: z.array(invoiceLineSchema).max(MAX_INVOICE_LINES),
})

function hasConsistentTotals(invoice: Invoice): boolean {
  if (invoice.total !== invoice.subtotal - invoice.discount) return false
  if (invoice.kind === 'openingBalance') {
    return invoice.lines.length === 0 && invoice.paymentMethod === 'credit'
  }
  if (invoice.lines.length === 0 || invoice.subtotal !== calculateSubtotal(invoice.lines))
    return false
  const expected = calculateInvoiceTotals(invoice.lines, invoice.discount)
  return (
    invoice.taxTotal === expected.taxTotal &&
    expected.lines.every(
      (line, index) =>
        line.lineTotal === invoice.lines[index]?.lineTotal &&
        line.discountShare === invoice.lines[index].discountShare &&
        line.taxAmount === invoice.lines[index].taxAmount,
    )
  )
}

export const invoiceSchema = invoiceFieldsSchema
  .refine((invoice) => invoice.paymentMethod !== 'credit' || invoice.customerId !== null, {
    path: ['customerId'],
    error: 'customerRequired',
  })
  .refine(hasConsistentTotals, {
    path: ['total'],
    error: 'totalsInconsistent',
    when: ({ issues }) => issues.length === 0,
  })

export const voidReasonSchema = createTextSchema(MAX_NOTE_LENGTH).min(1, 'reasonRequired')

/** Its `id` is the id of the invoice. */
export const invoiceVoidSchema = z.strictObject({
  ...recordFields,
  invoiceBusinessDate: businessDateSchema,
  reason: voidReasonSchema,
  voidedAt: timestampSchema,
  voidedDate: businessDateSchema,
})

const settlementFields = {
  ...recordFields,
  invoiceId: idSchema,
  invoiceBusinessDate: businessDateSchema,
  customerId: idSchema,
  amount: positiveAmountSchema,
  method: tenderMethodSchema,
}

export const paymentSchema = z.strictObject({
  ...settlementFields,
  /** Shared by the parts of one sum of money that settled several invoices. */
  groupId: idSchema,
  paidAt: timestampSchema,
  paidDate: businessDateSchema,
})

/**
 * Its `id` is `paymentId`, so two devices cannot both record it. A further refund of a partly
 * refunded payment has the id `<paymentId>-r<n>`.
 */
export const refundSchema = z.strictObject({
  ...settlementFields,
  paymentId: idSchema,
  reason: z.enum(['mistake', 'refundDue']),
  refundedAt: timestampSchema,
  /** For a mistake this is the payment's `paidDate`, because no money changed hands. */
  refundedDate: businessDateSchema,
})

export type SaleLine = z.infer<typeof saleLineSchema>
export type InvoiceLine = z.infer<typeof invoiceLineSchema>
export type Invoice = z.infer<typeof invoiceFieldsSchema>
export type InvoiceVoid = z.infer<typeof invoiceVoidSchema>
export type Payment = z.infer<typeof paymentSchema>
export type Refund = z.infer<typeof refundSchema>
