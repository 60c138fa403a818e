// Turns one row into a product.

import type { TaxCategory } from '../domain/fields'
import type { ImportedProduct, ImportField } from '../domain/importPlan'
import { MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../domain/limits'
import { toHeaderKey, type CatalogLayout } from './columns'
import type { RowReader } from './rowReader'
import { RowError } from './rowRejection'

type RowContext = {
  rowNumber: number
  name: string
  layout: CatalogLayout
  defaultTaxCategory: TaxCategory
}

const OPEN_PRICE_KEYS = ['variable', 'openprice', 'giatuynhap', 'thaydoi']

/** The app's own category names, and the item types of Square and KiotViet. */
const TAX_CATEGORIES_BY_KEY = new Map<string, TaxCategory>([
  ['goods', 'goods'],
  ['hanghoa', 'goods'],
  ['physicalgood', 'goods'],
  ['food', 'food'],
  ['foodservice', 'food'],
  ['anuong', 'food'],
  ['preparedfoodandbeverage', 'food'],
  ['service', 'service'],
  ['services', 'service'],
  ['dichvu', 'service'],
])

/** Returns the row's variant as `Red, M`, or an empty string. */
export function readVariantLabel(reader: RowReader, layout: CatalogLayout): string {
  const values = reader.readTexts('variant')
  // Square calls the only variation of an item `Regular`.
  if (layout === 'square') return values.filter((value) => value !== 'Regular').join(', ')
  if (layout !== 'kiotViet') return values.join(', ')
  // KiotViet writes `COLOUR:Red|SIZE:M`.
  return values
    .flatMap((value) => value.split('|'))
    .map((attribute) => attribute.slice(attribute.indexOf(':') + 1).trim())
    .join(', ')
}

function readPrice(reader: RowReader, layout: CatalogLayout): number | null {
  const text = reader.readText('price')
  // Loyverse asks for the price of an item that has none.
  if (text === undefined && layout === 'loyverse') return null
  if (OPEN_PRICE_KEYS.includes(toHeaderKey(text))) return null
  const price = reader.readAmount('price')
  if (price === undefined) throw new RowError({ reason: 'missingPrice' })
  return price
}

function readUnit(reader: RowReader, layout: CatalogLayout): string | undefined {
  const unit = reader.readText('unit')
  // Square appends the precision: `Pound 1.000`.
  return layout === 'square' ? unit?.replace(/\s+[\d.,]+$/, '') : unit
}

function readArchived(reader: RowReader): boolean | undefined {
  const isActive = reader.readBoolean('isActive')
  return isActive === undefined ? reader.readBoolean('archived') : !isActive
}

function assertTextLengths(product: ImportedProduct): void {
  const maxLengths = [
    ['name', MAX_NAME_LENGTH],
    ['sku', MAX_CODE_LENGTH],
    ['barcode', MAX_CODE_LENGTH],
    ['unit', MAX_UNIT_LENGTH],
  ] as const
  for (const [field, maxLength] of maxLengths) {
    if (product[field].length > maxLength) {
      throw new RowError({ reason: 'textTooLong', field, value: String(maxLength) })
    }
  }
}

export function readProductRow(
  reader: RowReader,
  { rowNumber, name, layout, defaultTaxCategory }: RowContext,
): ImportedProduct {
  if (name === '') throw new RowError({ reason: 'missingName' })
  const values = {
    name,
    price: readPrice(reader, layout),
    sku: reader.readCode('sku'),
    barcode: reader.readCode('barcode'),
    unit: readUnit(reader, layout),
    cost: reader.readAmount('cost'),
    taxCategory: TAX_CATEGORIES_BY_KEY.get(toHeaderKey(reader.readText('taxCategory'))),
    tracksStock: reader.readBoolean('tracksStock'),
    lowStockAtThousandths: reader.readQuantity('lowStockAt'),
    archived: readArchived(reader),
  }
  const onHandThousandths = reader.readQuantity('onHand')
  const itemCategory = TAX_CATEGORIES_BY_KEY.get(toHeaderKey(reader.readText('itemType')))
  const hasStockFigures = onHandThousandths !== undefined || Boolean(values.lowStockAtThousandths)
  const tracksStock = values.tracksStock ?? (hasStockFigures && itemCategory !== 'service')

  const product: ImportedProduct = {
    rowNumber,
    name,
    sku: values.sku ?? '',
    barcode: values.barcode ?? '',
    unit: values.unit ?? '',
    price: values.price,
    cost: values.cost ?? null,
    taxCategory: values.taxCategory ?? itemCategory ?? defaultTaxCategory,
    tracksStock,
    onHandThousandths: tracksStock ? (onHandThousandths ?? 0) : 0,
    lowStockAtThousandths: values.lowStockAtThousandths ?? 0,
    archived: values.archived ?? false,
    providedFields: (Object.keys(values) as ImportField[]).filter(
      (field) => values[field] !== undefined,
    ),
  }
  assertTextLengths(product)
  return product
}
