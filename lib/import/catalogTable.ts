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
  type SheetRow,
} from './sheet'
import { readXlsxRows } from './xlsxReader'

export type CatalogFile = { fileName: string; fileBytes: Uint8Array }

export type CatalogTable = {
  /** One for each column. Empty where the column, or the whole file, has no header. */
  headers: string[]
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

function buildTable(sheetRows: SheetRow[], { isDelimited = false } = {}): CatalogTable {
  const tableRows = sheetRows.slice(Math.max(0, findFirstTableRow(sheetRows)))
  const firstCells = tableRows[0]?.cells ?? []
  const hasHeader =
    countRecognizedColumns(firstCells) > 0 ||
    !firstCells.some((cell) => AMOUNT_PATTERN.test(getCellText(cell)))
  const rows = hasHeader ? tableRows.slice(1) : tableRows
  const columnCount = tableRows.reduce((count, { cells }) => Math.max(count, cells.length), 0)
  const headers = Array.from({ length: columnCount }, (_, index) =>
    hasHeader ? getCellText(firstCells[index]) : '',
  )
  const mapping = { ...recognizeLoyverseColumns(headers, rows), ...recognizeColumns(headers) }
  const delimitedColumnCount = isDelimited && hasHeader ? firstCells.length : null
  return { headers, rows, mapping, layout: recognizeLayout(headers, mapping), delimitedColumnCount }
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
