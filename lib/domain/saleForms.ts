// The schemas of the forms that are filled in during a sale.

import { z } from 'zod'
import type { Discount } from './cart'
import {
  amountSchema,
  businessDateSchema,
  percentSchema,
  positiveAmountSchema,
  tenderMethodSchema,
} from './fields'
import { saleLineSchema } from './invoice'
import {
  createMoneyTextSchema,
  createOptionalMoneyTextSchema,
  percentTextSchema,
  quantityTextSchema,
} from './textFields'

const lineFields = saleLineSchema.shape

/** Empty text becomes 0. */
function createOptionalAmountSchema(currency: string) {
  return createOptionalMoneyTextSchema(currency)
    .transform((amount) => amount ?? 0)
    .pipe(amountSchema)
}

export function createPriceFormSchema(currency: string) {
  return z.object({ unitPrice: createMoneyTextSchema(currency).pipe(lineFields.unitPrice) })
}

export function createLineFormSchema(currency: string) {
  return createPriceFormSchema(currency).extend({
    qtyThousandths: quantityTextSchema
      .pipe(z.number().min(0, 'quantityInvalid'))
      .pipe(lineFields.qtyThousandths),
    note: lineFields.note,
  })
}

/** Empty text removes the discount. */
export function createDiscountFormSchema(currency: string) {
  const percentValueSchema = z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(percentTextSchema)
    .pipe(percentSchema)
  return z.discriminatedUnion('type', [
    z.object({ type: z.literal('amount'), value: createOptionalAmountSchema(currency) }),
    z.object({ type: z.literal('percent'), value: percentValueSchema }),
  ]) satisfies z.ZodType<Discount>
}

export function createPartPaymentFormSchema(currency: string) {
  return z.object({ amount: createOptionalAmountSchema(currency), method: tenderMethodSchema })
}

export function createQuickSaleFormSchema(currency: string) {
  return z.object({
    unitPrice: createMoneyTextSchema(currency).pipe(positiveAmountSchema),
    taxCategory: lineFields.taxCategory,
    note: lineFields.note,
    /** Null is the day on which the sale is completed, even if the form was opened before midnight. */
    businessDate: businessDateSchema.nullable(),
  })
}
