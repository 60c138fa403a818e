// Field schemas shared by records, forms and Cloud Functions.
// Each error message is a key of the `validation` translations.

import { z } from 'zod'
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_QTY_THOUSANDTHS } from './limits'

export const FORMAT_VERSION = 1

export const TAX_CATEGORIES = ['goods', 'food', 'service'] as const
export const TENDER_METHODS = ['cash', 'transfer', 'card'] as const
export const PAYMENT_METHODS = [...TENDER_METHODS, 'credit'] as const

export type TaxCategory = (typeof TAX_CATEGORIES)[number]
/** A method by which money changes hands. */
export type TenderMethod = (typeof TENDER_METHODS)[number]
export type PaymentMethod = (typeof PAYMENT_METHODS)[number]

export function mapCategories<Value>(
  getValue: (category: TaxCategory) => Value,
): Record<TaxCategory, Value> {
  return { goods: getValue('goods'), food: getValue('food'), service: getValue('service') }
}

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/)
export const timestampSchema = z.int().min(0).max(8_640_000_000_000_000)
export const businessDateSchema = z.iso.date('dateInvalid')
export const taxCategorySchema = z.enum(TAX_CATEGORIES)
export const tenderMethodSchema = z.enum(TENDER_METHODS)
export const paymentMethodSchema = z.enum(PAYMENT_METHODS)

export const amountSchema = z
  .int('amountInvalid')
  .min(0, 'amountInvalid')
  .max(MAX_AMOUNT, 'amountTooLarge')
export const positiveAmountSchema = amountSchema.min(1, 'amountZero')

export const signedQuantitySchema = z
  .int('quantityInvalid')
  .min(-MAX_QTY_THOUSANDTHS, 'quantityTooLarge')
  .max(MAX_QTY_THOUSANDTHS, 'quantityTooLarge')
export const quantitySchema = signedQuantitySchema.min(0, 'quantityInvalid')
export const positiveQuantitySchema = signedQuantitySchema.min(1, 'quantityZero')

export const percentSchema = z
  .number()
  .min(0, 'percentInvalid')
  .max(100, 'percentInvalid')
  .multipleOf(0.001, 'percentInvalid')

/** Optional text is stored as an empty string. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, 'textTooLong')
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'nameRequired')

/** The fields of every record that a client writes. */
export const recordFields = {
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  ownerId: idSchema,
  deviceId: idSchema,
}

/** The fields of a record that can be edited. A deleted record keeps its values as a tombstone. */
export const editableRecordFields = {
  ...recordFields,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
}
