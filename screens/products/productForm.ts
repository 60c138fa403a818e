// The values of the product form, and their conversion to and from a product.

import type { Control } from 'react-hook-form'
import { z } from 'zod'
import type { ProductView } from '../../lib/database/queries/products'
import {
  amountSchema,
  quantitySchema,
  signedQuantitySchema,
  type TaxCategory,
} from '../../lib/domain/fields'
import { productInputSchema } from '../../lib/domain/product'
import {
  createMoneyTextSchema,
  createOptionalMoneyTextSchema,
  optionalQuantityTextSchema,
} from '../../lib/domain/textFields'
import type { Formatter } from '../../lib/i18n/formatter'

export type ProductFormValues = {
  name: string
  sku: string
  barcode: string
  unit: string
  asksForPrice: boolean
  price: string
  cost: string
  taxCategory: TaxCategory
  tracksStock: boolean
  onHand: string
  lowStockAt: string
}

export type ProductFormOutput = z.output<ReturnType<typeof createProductFormSchema>>

export type ProductFieldsProps = {
  control: Control<ProductFormValues, unknown, ProductFormOutput>
  isReadOnly: boolean
}

const quantityOrZeroTextSchema = optionalQuantityTextSchema.transform((value) => value ?? 0)

/** A field that a switch hides must not block saving. */
function clearHiddenFields({ asksForPrice, ...values }: ProductFormValues) {
  return {
    ...values,
    price: asksForPrice ? null : values.price,
    ...(values.tracksStock ? {} : { onHand: '', lowStockAt: '' }),
  }
}

export function createProductFormSchema(currency: string, { allowsNegativeStock = true } = {}) {
  const fieldsSchema = productInputSchema.omit({ lowStockAtThousandths: true }).extend({
    price: createMoneyTextSchema(currency).pipe(amountSchema).nullable(),
    cost: createOptionalMoneyTextSchema(currency).pipe(amountSchema.nullable()),
    onHand: quantityOrZeroTextSchema.pipe(
      allowsNegativeStock ? signedQuantitySchema : quantitySchema,
    ),
    lowStockAt: quantityOrZeroTextSchema.pipe(quantitySchema),
  })
  return z
    .custom<ProductFormValues>()
    .transform(clearHiddenFields)
    .pipe(fieldsSchema)
    .transform(({ onHand, lowStockAt, ...fields }) => ({
      input: { ...fields, lowStockAtThousandths: lowStockAt },
      onHandThousandths: onHand,
    }))
}

export function createNewProductValues(
  taxCategory: TaxCategory,
  { name = '', barcode = '' }: { name?: string; barcode?: string },
): ProductFormValues {
  return {
    name,
    sku: '',
    barcode,
    unit: '',
    asksForPrice: false,
    price: '',
    cost: '',
    taxCategory,
    tracksStock: taxCategory === 'goods',
    onHand: '',
    lowStockAt: '',
  }
}

export function toProductFormValues(
  { product, onHandThousandths }: ProductView,
  { formatPlainMoney, formatQuantity }: Formatter,
): ProductFormValues {
  const { name, sku, barcode, unit, price, cost, taxCategory, tracksStock } = product
  return {
    name,
    sku,
    barcode,
    unit,
    asksForPrice: price === null,
    price: price === null ? '' : formatPlainMoney(price),
    cost: cost === null ? '' : formatPlainMoney(cost),
    taxCategory,
    tracksStock,
    onHand: formatQuantity(onHandThousandths),
    lowStockAt:
      product.lowStockAtThousandths === 0 ? '' : formatQuantity(product.lowStockAtThousandths),
  }
}
