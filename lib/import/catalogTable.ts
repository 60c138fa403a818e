// Reads a file into a table: its header, its product rows and the columns that were recognised.

import {
  countRecognizedColumns,
  hasRequiredColumns,
  recognizeColumns,
  recognizeLayout,
  type CatalogLayout,
  type ColumnMapping,
} from './columns'
import { readCsvRows } from './csvReader'
import { recognizeLoyverseColumns } from './loyverseColumns'
import {
  assertFileSize,
  CatalogFileError,
  createTooManyRowsError,
  getCellText,
  MAX_LEADING_ROWS,
  MAX_PRODUCT_ROWS,
  type Cell,
  type SheetRow,
} from './sheet'
import { readXlsxRows } from './xlsxReader'

export type CatalogFile = { fileName: string; fileBytes: Uint8Array }

export type CatalogTable = {
  /** One for each column. Empty where the column, or the whole file, has no header. */
  headers: string[]
  /** The filled cells above the header. */
  titles: string[]
  rows: SheetRow[]
  mapping: ColumnMapping
  layout: CatalogLayout
  /** The number of cells in the header of a CSV file. Null for a workbook, or without a header. */
  delimitedColumnCount: number | null
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
/** Starts an .xls file, and an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]
const TEXT_FILE_NAME_PATTERN = /\.(csv|tsv|txt)$|^[^.]*$/i
const AMOUNT_PATTERN = /^\p{Sc}?\d[\d.,]*$/u

function hasSignature(fileBytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => fileBytes[index] === byte)
}

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter((cell) => getCellText(cell) !== '').length
}

/** Returns the index of the header, or of the first product row in a file that has no header. */
function findFirstTableRow(rows: SheetRow[]): number {
  const leadingRows = rows.slice(0, MAX_LEADING_ROWS)
  const recognizedCounts = leadingRows.map(({ cells }) => countRecognizedColumns(cells))
  const bestCount = Math.max(0, ...recognizedCounts)
  if (bestCount >= 2) return recognizedCounts.indexOf(bestCount)
  // A title row fills fewer cells than the table does.
  const filledCounts = leadingRows.map(countFilledCells)
  return filledCounts.findIndex((count) => count > Math.max(...filledCounts) / 2)
}

/** A second header line, such as `(VND)` or `Wholesale, Retail` under Price, has no name and no amount. */
function isSubheader(headerCells: Cell[], { cells }: SheetRow): boolean {
  const [nameColumn] = recognizeColumns(headerCells).name ?? []
  if (nameColumn === undefined || getCellText(cells[nameColumn]) !== '') return false
  return !cells.some((cell) => /^[^(]*\d/.test(getCellText(cell)))
}

/** A header that is merged over several columns has its text in the first of them. */
function joinHeaderLines(headers: string[], subheaderCells: Cell[]): string[] {
  return headers.map((header, column) => {
    const qualifier = getCellText(subheaderCells[column]).replace(/^\(|\)$/g, '')
    if (qualifier === '') return header
    const mergedHeader = headers
      .slice(0, column + 1)
      .filter(Boolean)
      .at(-1)
    return mergedHeader ? `${mergedHeader} (${qualifier})` : qualifier
  })
}

function splitHeader(tableRows: SheetRow[]): Pick<CatalogTable, 'headers' | 'rows'> {
  const [firstRow, secondRow] = tableRows
  const firstCells = firstRow?.cells ?? []
  const hasHeader =
    countRecognizedColumns(firstCells) > 0 ||
    !firstCells.some((cell) => AMOUNT_PATTERN.test(getCellText(cell)))
  const columnCount = tableRows.reduce((count, { cells }) => Math.max(count, cells.length), 0)
  if (!hasHeader) return { headers: Array<string>(columnCount).fill(''), rows: tableRows }

  const headers = Array.from({ length: columnCount }, (_, index) => getCellText(firstCells[index]))
  return secondRow && isSubheader(firstCells, secondRow)
    ? { headers: joinHeaderLines(headers, secondRow.cells), rows: tableRows.slice(2) }
    : { headers, rows: tableRows.slice(1) }
}

function buildTable(sheetRows: SheetRow[], { isDelimited = false } = {}): CatalogTable {
  const firstRowIndex = Math.max(0, findFirstTableRow(sheetRows))
  const { headers, rows } = splitHeader(sheetRows.slice(firstRowIndex))
  const titles = sheetRows
    .slice(0, firstRowIndex)
    .flatMap(({ cells }) => cells.map(getCellText).filter(Boolean))
  const loyverseMapping = recognizeLoyverseColumns(headers, rows)
  const mapping = { ...loyverseMapping, ...recognizeColumns(headers) }
  // Only the order of the columns identifies a translated `Default price`.
  if (loyverseMapping)
    mapping.price = [...new Set([...(mapping.price ?? []), ...loyverseMapping.price])]
  const headerCellCount = sheetRows[firstRowIndex]?.cells.length ?? 0
  return {
    headers,
    titles,
    rows,
    mapping,
    layout: recognizeLayout(headers, mapping),
    delimitedColumnCount: isDelimited && headers.some(Boolean) ? headerCellCount : null,
  }
}

async function readTable({ fileName, fileBytes }: CatalogFile): Promise<CatalogTable> {
  if (hasSignature(fileBytes, ZIP_SIGNATURE)) {
    const isCatalog = (rows: SheetRow[]) => hasRequiredColumns(buildTable(rows).mapping)
    return buildTable(await readXlsxRows(fileBytes, isCatalog))
  }
  if (hasSignature(fileBytes, COMPOUND_FILE_SIGNATURE)) {
    throw new CatalogFileError('legacyWorkbook', `${fileName} is an .xls file or has a password`)
  }
  if (/\.xlsx$/i.test(fileName)) {
    throw new CatalogFileError('damagedWorkbook', `${fileName} is not a zip archive`)
  }
  if (!TEXT_FILE_NAME_PATTERN.test(fileName)) {
    throw new CatalogFileError('unsupportedFormat', `${fileName} is not a CSV or .xlsx file`)
  }
  return buildTable(await readCsvRows(fileBytes), { isDelimited: true })
}

export async function readCatalogTable(file: CatalogFile): Promise<CatalogTable> {
  assertFileSize(file.fileBytes.length)
  const table = await readTable(file)
  if (table.rows.length === 0) {
    throw new CatalogFileError('noRows', `${file.fileName} has no product rows`)
  }
  if (table.rows.length > MAX_PRODUCT_ROWS) throw createTooManyRowsError()
  return table
}
