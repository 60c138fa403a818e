// The rows of a spreadsheet or CSV file, and the errors of reading one.

export const MAX_FILE_BYTES = 10 * 1024 * 1024
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024
export const MAX_PRODUCT_ROWS = 20_000
/** Title rows can precede the header, which is searched for among this many rows. */
export const MAX_LEADING_ROWS = 30

/** A numeric cell of an .xlsx file stays a number, because its value has no separators to interpret. */
export type Cell = string | number
/** `rowNumber` is the number that a spreadsheet program shows, starting at 1. */
export type SheetRow = { rowNumber: number; cells: Cell[] }

export type CatalogFileErrorCode =
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tooManyRows'
  | 'noRows'
  | 'unsupportedFormat'
  | 'legacyWorkbook'
  | 'damagedWorkbook'
  | 'notUtf8'
  | 'unbalancedQuote'
  | 'columnsNotRecognized'

/** A fault of the whole file. Screens translate its code. */
export class CatalogFileError extends Error {
  constructor(
    readonly code: CatalogFileErrorCode,
    message: string,
    readonly details: { rowNumber?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause })
    this.name = 'CatalogFileError'
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new CatalogFileError(
      'fileTooLarge',
      `file is too large: ${byteCount} bytes, limit 10 MB (${MAX_FILE_BYTES} bytes)`,
    )
  }
}

export function createTooManyRowsError(): CatalogFileError {
  return new CatalogFileError('tooManyRows', `file has more than ${MAX_PRODUCT_ROWS} rows`)
}

export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '').trim()
}

/** Appends `row` unless it is empty, and stops the read as soon as the file is too long. */
export function appendRow(rows: SheetRow[], row: SheetRow): void {
  if (row.cells.every((cell) => getCellText(cell) === '')) return
  if (rows.length >= MAX_PRODUCT_ROWS + MAX_LEADING_ROWS) throw createTooManyRowsError()
  rows.push(row)
}
