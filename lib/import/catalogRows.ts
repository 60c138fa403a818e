// Turns a table's rows into products and rejections.

import type { TaxCategory } from '../domain/fields'
import { getMatchKeys, type ImportedProduct } from '../domain/importPlan'
import { MAX_NAME_LENGTH } from '../domain/limits'
import { yieldToEventLoop } from '../yieldToEventLoop'
import type { CatalogTable } from './catalogTable'
import { findNumberConventions } from './numberConventions'
import { readProductRow, readVariantLabel } from './productRow'
import { RowReader } from './rowReader'
import { RowError, type RejectedRow } from './rowRejection'
import { getCellText, type SheetRow } from './sheet'

export type CatalogOptions = { currency: string; defaultTaxCategory?: TaxCategory }
export type ParsedCatalog = { products: ImportedProduct[]; rejectedRows: RejectedRow[] }

const ROWS_PER_CHUNK = 250
/** Accents are significant: `Cộng` is a sum, and `Công` is labour. */
const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand|sub)?[ -]?totals?|t[ổo]ng(?: (?:c[ộo]ng|số|tiền))?|cộng)\s*(?:[:(].*)?$/i

function toHandleKey(handle = ''): string {
  return handle
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{P}+$/u, '')
}

function isRepeatedHeader({ headers, mapping }: CatalogTable, { cells }: SheetRow): boolean {
  const columns = [...(mapping.name ?? []), ...(mapping.price ?? [])]
  return columns.every(
    (column) => headers[column] && getCellText(cells[column]) === headers[column],
  )
}

/** A product that is called `Total` is told from a total by its code. */
function isTotalRow({ mapping, layout }: CatalogTable, { cells }: SheetRow): boolean {
  const labelColumn = cells.findIndex((cell) => getCellText(cell) !== '')
  const label = getCellText(cells[labelColumn]).normalize('NFC')
  if (layout === 'tillbook' || !TOTAL_LABEL_PATTERN.test(label)) return false
  const codeColumns = [...(mapping.sku ?? []), ...(mapping.barcode ?? [])]
  return codeColumns.every((column) => column === labelColumn || !getCellText(cells[column]))
}

/** Loyverse lists the further parts of a composite item in rows that fill no product column. */
function isComponentRow({ mapping, layout }: CatalogTable, { cells }: SheetRow): boolean {
  if (layout !== 'loyverse') return false
  return Object.values(mapping).every((columns = []) =>
    columns.every((column) => !getCellText(cells[column])),
  )
}

function isSkippedRow(table: CatalogTable, row: SheetRow): boolean {
  const isFinalTotal = row === table.rows.at(-1) && isTotalRow(table, row)
  return isFinalTotal || isRepeatedHeader(table, row) || isComponentRow(table, row)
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
    if (isSkippedRow(table, row)) continue
    const { rowNumber, cells } = row
    const reader = new RowReader(cells, format)

    // A variant row has no name of its own and shares the handle of the row that has it.
    const handle = toHandleKey(reader.readText('handle'))
    const itemName = reader.readText('name') ?? (handle && namesByHandle.get(handle)) ?? ''
    if (handle) namesByHandle.set(handle, itemName)
    const variantLabel = readVariantLabel(reader, layout)
    const name = itemName && variantLabel ? `${itemName} (${variantLabel})` : itemName
    try {
      if (isTotalRow(table, row)) throw new RowError({ reason: 'totalRow' })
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
