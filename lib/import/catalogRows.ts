// Turns a table's rows into products and rejections.

import type { TaxCategory } from '../domain/fields'
import { getMatchKeys, type ImportedProduct } from '../domain/importPlan'
import { MAX_NAME_LENGTH } from '../domain/limits'
import { yieldToEventLoop } from '../yieldToEventLoop'
import type { CatalogTable } from './catalogTable'
import { toHeaderKey } from './columns'
import { findNumberConventions } from './numberConventions'
import { readProductRow, readVariantLabel } from './productRow'
import { RowReader } from './rowReader'
import { RowError, type RejectedRow } from './rowRejection'
import { getCellText, type SheetRow } from './sheet'

export type CatalogOptions = { currency: string; defaultTaxCategory?: TaxCategory }
export type ParsedCatalog = { products: ImportedProduct[]; rejectedRows: RejectedRow[] }

const ROWS_PER_CHUNK = 250
const TOTAL_KEYS = ['total', 'totals', 'grandtotal', 'tong', 'tongcong']

function toHandleKey(handle = ''): string {
  return handle
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{P}+$/u, '')
}

/** A second header line, such as `(VND)` under Price, has no name and no number. */
function isUnitsRow({ rows, mapping }: CatalogTable, row: SheetRow): boolean {
  if (row !== rows[0] || mapping.name?.some((column) => getCellText(row.cells[column])))
    return false
  return !row.cells.some((cell) => /\d/.test(getCellText(cell)))
}

function isRepeatedHeader({ headers, mapping }: CatalogTable, { cells }: SheetRow): boolean {
  const columns = [...(mapping.name ?? []), ...(mapping.price ?? [])]
  return columns.every(
    (column) => headers[column] && getCellText(cells[column]) === headers[column],
  )
}

function isTotalRow({ rows, layout }: CatalogTable, row: SheetRow): boolean {
  if (row !== rows.at(-1) || layout === 'tillbook') return false
  return TOTAL_KEYS.includes(toHeaderKey(row.cells.find((cell) => getCellText(cell) !== '')))
}

/** An unquoted delimiter, as in `Tea,2,50`, shifts a row's cells beyond the header. */
function assertNoExtraCells({ delimitedColumnCount }: CatalogTable, { cells }: SheetRow): void {
  if (delimitedColumnCount === null) return
  if (cells.slice(delimitedColumnCount).some((cell) => getCellText(cell) !== '')) {
    throw new RowError({ reason: 'extraCells' })
  }
}

/** A product sold by the bottle and by the case has two rows with one name. */
function addUnitsToSharedNames(products: ImportedProduct[]): ImportedProduct[] {
  const unitsByName = new Map<string, Set<string>>()
  for (const { name, unit } of products) {
    unitsByName.set(name, (unitsByName.get(name) ?? new Set<string>()).add(unit))
  }
  return products.map((product) => {
    const name = `${product.name} (${product.unit})`
    const needsUnit = product.unit !== '' && unitsByName.get(product.name)?.size !== 1
    return needsUnit && name.length <= MAX_NAME_LENGTH ? { ...product, name } : product
  })
}

/** A row is identified by its SKU, or else its barcode, or else its name. */
function rejectDuplicates({ products, rejectedRows }: ParsedCatalog): ParsedCatalog {
  const rowNumbersByKey = new Map<string, number>()
  const result: ParsedCatalog = { products: [], rejectedRows: [...rejectedRows] }
  for (const product of products) {
    const { rowNumber, name } = product
    const keys = getMatchKeys(product)
    const field = (['sku', 'barcode'] as const).find((code) => keys[code] !== '') ?? 'name'
    const key = `${field}/${keys[field]}`
    const earlierRowNumber = rowNumbersByKey.get(key)
    if (earlierRowNumber === undefined) {
      rowNumbersByKey.set(key, rowNumber)
      result.products.push(product)
    } else {
      const value = String(earlierRowNumber)
      result.rejectedRows.push({ rowNumber, name, reason: 'duplicateRow', field, value })
    }
  }
  result.rejectedRows.sort((a, b) => a.rowNumber - b.rowNumber)
  return result
}

export async function parseCatalogRows(
  table: CatalogTable,
  { currency, defaultTaxCategory = 'goods' }: CatalogOptions,
): Promise<ParsedCatalog> {
  const { mapping, layout } = table
  const isVerbatim = layout === 'tillbook'
  const format = { ...findNumberConventions(table, currency), mapping, currency, isVerbatim }
  const products: ImportedProduct[] = []
  const rejectedRows: RejectedRow[] = []
  const namesByHandle = new Map<string, string>()

  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_CHUNK === ROWS_PER_CHUNK - 1) await yieldToEventLoop()
    if (isUnitsRow(table, row) || isRepeatedHeader(table, row) || isTotalRow(table, row)) continue
    const { rowNumber, cells } = row
    const reader = new RowReader(cells, format)

    // A variant row has no name of its own and shares the handle of the row that has it.
    const handle = toHandleKey(reader.readText('handle'))
    const itemName = reader.readText('name') ?? (handle && namesByHandle.get(handle)) ?? ''
    if (handle) namesByHandle.set(handle, itemName)
    const variantLabel = readVariantLabel(reader, layout)
    const name = itemName && variantLabel ? `${itemName} (${variantLabel})` : itemName
    try {
      assertNoExtraCells(table, row)
      products.push(readProductRow(reader, { rowNumber, name, layout, defaultTaxCategory }))
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      rejectedRows.push({ rowNumber, name, ...error.fault })
    }
  }
  // A store can hold products that share a name or a code, and its export must restore all of them.
  if (isVerbatim) return { products, rejectedRows }
  return rejectDuplicates({ products: addUnitsToSharedNames(products), rejectedRows })
}
