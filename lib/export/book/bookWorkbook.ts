// Renders a book as an Excel workbook of one sheet.

import type { Alignment, Cell, Font, Worksheet } from 'exceljs'
import { sumBy } from '../../domain/arithmetic'
import { countTextLines } from '../pagination'
import {
  A4_PAGE_SETUP,
  createWorkbook,
  DATE_FORMAT,
  LINE_HEIGHT,
  serializeWorkbook,
  TEXT_FORMAT,
  toDateCell,
  toTextCell,
} from '../workbook'
import type { Book, BookRow } from './book'
import { BOOK_LAYOUTS, DESCRIPTION_WIDTH, type BookColumn, type BookLayout } from './bookLayout'

type TextStyle = Partial<Font> & { horizontal?: Alignment['horizontal'] }

const FONT = { name: 'Times New Roman', size: 11 }
const THIN = { style: 'thin' } as const
const GRID_BORDER = { top: THIN, bottom: THIN, left: THIN, right: THIN }
const NUMBER_FORMATS = {
  documentNumber: TEXT_FORMAT,
  date: DATE_FORMAT,
  description: TEXT_FORMAT,
  amount: '#,##0',
}

function styleCell(cell: Cell, { horizontal = 'center', ...font }: TextStyle): void {
  cell.font = { ...FONT, ...font }
  cell.alignment = { horizontal, vertical: 'middle', wrapText: true }
}

/** Appends a row whose text spans the first `columnCount` columns, and returns the row. */
function addSpanningRow(sheet: Worksheet, text: string, columnCount: number, style: TextStyle) {
  const row = sheet.addRow([toTextCell(text)])
  const width = sumBy(sheet.columns.slice(0, columnCount), (column) => column.width ?? 0)
  sheet.mergeCells(row.number, 1, row.number, columnCount)
  row.height = LINE_HEIGHT * countTextLines(text, width)
  styleCell(row.getCell(1), style)
  return row
}

function addHeading(sheet: Worksheet, book: Book, columnCount: number): void {
  book.formLines.forEach((formLine, index) => {
    const taxpayerLine = book.taxpayerLines[index] ?? ''
    const row = addSpanningRow(sheet, taxpayerLine, columnCount - 1, {
      bold: true,
      horizontal: 'left',
    })
    const formCell = row.getCell(columnCount)
    formCell.value = formLine
    styleCell(formCell, index === 0 ? { bold: true } : { italic: true, size: 9 })
  })
  addSpanningRow(sheet, book.title, columnCount, { bold: true, size: 13 })
  for (const line of book.subtitleLines) addSpanningRow(sheet, line, columnCount, {})
  addSpanningRow(sheet, book.unitLine, columnCount, { italic: true, horizontal: 'right' })
}

/** The header is frozen on screen and repeated on each printed page. */
function addTableHeader(sheet: Worksheet, { columns, headerRows }: BookLayout): void {
  const firstRowNumber = sheet.rowCount + 1
  headerRows.forEach((cells, rowIndex) => {
    const top = firstRowNumber + rowIndex
    for (const { text, column, columnSpan = 1, rowSpan = 1 } of cells) {
      const cell = sheet.getCell(top, column + 1)
      cell.value = text
      cell.border = GRID_BORDER
      styleCell(cell, { bold: true })
      if (columnSpan * rowSpan > 1)
        sheet.mergeCells(top, column + 1, top + rowSpan - 1, column + columnSpan)
    }
  })
  const letterRow = sheet.addRow(columns.map(({ letter }) => letter))
  letterRow.eachCell((cell) => {
    cell.border = GRID_BORDER
    styleCell(cell, {})
  })
  sheet.views = [{ state: 'frozen', ySplit: letterRow.number, showGridLines: false }]
  sheet.pageSetup.printTitlesRow = `${firstRowNumber}:${letterRow.number}`
}

function getAlignment({ field }: BookColumn, { style }: BookRow): Alignment['horizontal'] {
  if (field === 'amount') return 'right'
  return field === 'description' && (style === 'entry' || style === 'heading') ? 'left' : 'center'
}

function addTableRow(sheet: Worksheet, bookRow: BookRow, { columns }: BookLayout): void {
  const values = {
    ...bookRow,
    documentNumber: null,
    date: bookRow.date ? toDateCell(bookRow.date) : null,
  }
  const row = sheet.addRow(columns.map(({ field }) => values[field]))
  row.height = LINE_HEIGHT * countTextLines(bookRow.description, DESCRIPTION_WIDTH)
  columns.forEach((column, index) => {
    const cell = row.getCell(index + 1)
    cell.border = GRID_BORDER
    cell.numFmt = NUMBER_FORMATS[column.field]
    styleCell(cell, { bold: bookRow.style === 'total', horizontal: getAlignment(column, bookRow) })
  })
}

function addSignature(sheet: Worksheet, { signature }: Book, columnCount: number): void {
  const addLine = (text: string, style: TextStyle) => {
    const cell = sheet.addRow([]).getCell(columnCount)
    cell.value = text
    styleCell(cell, { size: 9, ...style })
  }
  sheet.addRow([])
  addLine(signature.date, { italic: true })
  for (const line of signature.titleLines) addLine(line, { bold: true })
  addLine(signature.hint, { italic: true })
}

export function renderBookWorkbook(book: Book): Promise<Uint8Array> {
  const layout = BOOK_LAYOUTS[book.form]
  const columnCount = layout.columns.length
  const workbook = createWorkbook()
  const sheet = workbook.addWorksheet(book.form, { pageSetup: A4_PAGE_SETUP })
  sheet.columns = layout.columns.map(({ width }) => ({ width }))
  addHeading(sheet, book, columnCount)
  addTableHeader(sheet, layout)
  for (const row of book.rows) addTableRow(sheet, row, layout)
  if (book.note) addSpanningRow(sheet, book.note, columnCount, { italic: true, horizontal: 'left' })
  addSignature(sheet, book, columnCount)
  return serializeWorkbook(workbook)
}
