// Recognises a Loyverse export by the order of its columns, because its headers can be translated.

import type { ColumnMapping } from './columns'
import { getCellText, type Cell, type SheetRow } from './sheet'

const SHOP_SUFFIX_PATTERN = /\[(.+)\]$/
const MAX_SAMPLE_ROWS = 20
/** Between Barcode and Track stock, a full export has two columns for composite items. */
const COMPOSITE_COLUMN_COUNT = 2

function listFirstShopColumns(headers: string[]): number[] {
  const shopNames = headers.map((header) => SHOP_SUFFIX_PATTERN.exec(header)?.[1])
  const firstShopName = shopNames.find((name) => name !== undefined)
  return shopNames.flatMap((name, index) => (name && name === firstShopName ? [index] : []))
}

/** Each option has a name column and then a value column, both with the option's number. */
function listOptionValueColumns(headers: string[]): number[] {
  return ['1', '2', '3']
    .map((digit) => headers.map((header) => header.includes(digit)).lastIndexOf(true))
    .filter((index) => index !== -1)
}

function isYesNoColumn(rows: readonly SheetRow[], index: number): boolean {
  const values = rows.map(({ cells }) => getCellText(cells[index])).filter(Boolean)
  return values.length > 0 && values.every((value) => /^[YN]$/i.test(value))
}

/** Returns null when `header` does not have Loyverse's shape. */
export function recognizeLoyverseColumns(
  header: readonly Cell[],
  rows: readonly SheetRow[],
): (ColumnMapping & { price: number[] }) | null {
  const headers = Array.from(header, getCellText)
  const shopColumns = listFirstShopColumns(headers)
  const [price, onHand, lowStockAt] = shopColumns.slice(shopColumns.length > 3 ? 1 : 0)
  if (price === undefined || onHand === undefined || lowStockAt === undefined) return null

  const itemHeaders = headers.slice(0, shopColumns[0])
  const variant = listOptionValueColumns(itemHeaders)
  const handle = itemHeaders.findIndex((text) => text !== '')
  const name = handle + 2
  if (variant.length === 0 || Math.min(...variant) <= name) return null
  const sampleRows = rows.slice(0, MAX_SAMPLE_ROWS)
  const tracksStock = itemHeaders.findIndex(
    (_, index) => index > Math.max(...variant) && isYesNoColumn(sampleRows, index),
  )
  if (tracksStock === -1) return null

  const hasCompositeColumns = tracksStock - Math.max(...variant) > 2 + COMPOSITE_COLUMN_COUNT
  const barcode = tracksStock - 1 - (hasCompositeColumns ? COMPOSITE_COLUMN_COUNT : 0)
  const cost = barcode - 1
  // An export of several shops has `Default price` between the options and Cost.
  const hasDefaultPrice = cost - Math.max(...variant) === 2
  return {
    handle: [handle],
    sku: [handle + 1],
    name: [name],
    variant,
    cost: [cost],
    barcode: [barcode],
    tracksStock: [tracksStock],
    price: hasDefaultPrice ? [price, cost - 1] : [price],
    onHand: [onHand],
    lowStockAt: [lowStockAt],
  }
}
