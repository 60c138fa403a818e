// The Product record and the stock rules.

import { z } from 'zod'
import {
  amountSchema,
  businessDateSchema,
  createTextSchema,
  editableRecordFields,
  idSchema,
  nameSchema,
  quantitySchema,
  recordFields,
  signedQuantitySchema,
  taxCategorySchema,
  timestampSchema,
} from './fields'
import { MAX_CODE_LENGTH, MAX_NOTE_LENGTH, MAX_UNIT_LENGTH } from './limits'

export const STOCK_ADJUSTMENT_REASONS = ['receive', 'damage', 'count'] as const

export const productInputSchema = z.strictObject({
  name: nameSchema,
  sku: createTextSchema(MAX_CODE_LENGTH),
  barcode: createTextSchema(MAX_CODE_LENGTH),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  /** Null for a product that asks for its price when sold. */
  price: amountSchema.nullable(),
  cost: amountSchema.nullable(),
  taxCategory: taxCategorySchema,
  tracksStock: z.boolean(),
  lowStockAtThousandths: quantitySchema,
})

export const productSchema = productInputSchema.extend({
  ...editableRecordFields,
  archived: z.boolean(),
})

export const stockMovementSchema = z
  .strictObject({
    ...recordFields,
    productId: idSchema,
    qtyThousandths: signedQuantitySchema.refine((qty) => qty !== 0, 'quantityZero'),
    reason: z.enum(STOCK_ADJUSTMENT_REASONS),
    note: createTextSchema(MAX_NOTE_LENGTH),
    at: timestampSchema,
    businessDate: businessDateSchema,
  })
  .refine(
    ({ reason, qtyThousandths }) =>
      reason === 'count' || (reason === 'receive') === qtyThousandths > 0,
    { path: ['qtyThousandths'], error: 'quantityInvalid' },
  )

export type ProductInput = z.infer<typeof productInputSchema>
export type Product = z.infer<typeof productSchema>
export type StockMovement = z.infer<typeof stockMovementSchema>
export type StockAdjustmentReason = StockMovement['reason']
/** `sale` and `void` movements are derived from invoices and have no record of their own. */
export type MovementReason = StockAdjustmentReason | 'sale' | 'void'

export function isLowStock(product: Product, onHandThousandths: number): boolean {
  return (
    product.tracksStock &&
    !product.archived &&
    !product.deleted &&
    product.lowStockAtThousandths > 0 &&
    onHandThousandths <= product.lowStockAtThousandths
  )
}
