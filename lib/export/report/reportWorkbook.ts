// Renders a report as an Excel workbook with one sheet for each table.

import type { CellValue, Style, Workbook, Worksheet } from 'exceljs'
import { sumBy } from '../../domain/arithmetic'
import { getMinorUnitDigits, toMajorUnits } from '../../domain/currency'
import type { Report } from '../../domain/report'
import { colors } from '../../theme/tokens'
import { countTextLines } from '../pagination'
import {
  A4_PAGE_SETUP,
  createWorkbook,
  DATE_FORMAT,
  LINE_HEIGHT,
  serializeWorkbook,
  TEXT_FORMAT,
  toDateCell,
  toExcelColor,
  toTextCell,
} from '../workbook'
import {
  isNumericColumn,
  type Cell,
  type Column,
  type Locale,
  type ReportProgress,
  type ReportTables,
  type Table,
  type TableRow,
} from './table'

const HEADER_ROW_NUMBER = 3
const ROWS_PER_BATCH = 250
const MINUTES_PER_DAY = 24 * 60
const FONT = { name: 'Arial', size: 10 }

const ROW_STYLES = {
  plain: { font: FONT },
  void: { font: { ...FONT, color: toExcelColor(colors.error) } },
  total: { font: { ...FONT, bold: true }, border: { top: { style: 'medium' } } },
  header: {
    font: { ...FONT, bold: true, color: toExcelColor(colors.onPrimary) },
    fill: { type: 'pattern', pattern: 'solid', fgColor: toExcelColor(colors.primary) },
  },
} satisfies Record<string, Partial<Style>>

function getNumberFormat({ type }: Column, currency: string): string {
  const digits = getMinorUnitDigits(currency)
  return {
    text: TEXT_FORMAT,
    longText: TEXT_FORMAT,
    money: digits === 0 ? '#,##0' : `#,##0.${'0'.repeat(digits)}`,
    count: '#,##0',
    percent: '0.0##%',
    date: DATE_FORMAT,
    time: 'hh:mm',
  }[type]
}

function toCellValue(cell: Cell, { type }: Column, row: TableRow, currency: string): CellValue {
  if (cell === null || cell === '') return null
  if (typeof cell === 'number') {
    if (type === 'money') return toMajorUnits(cell, currency)
    return type === 'percent' ? cell / 100 : cell
  }
  if (type === 'time')
    return (Number(cell.slice(0, 2)) * 60 + Number(cell.slice(3))) / MINUTES_PER_DAY
  // In a total row, the date column holds the row's label.
  return type === 'date' && row.style !== 'total' ? toDateCell(cell) : toTextCell(cell)
}

/** Returns a function that appends a row. Cells share style objects, which exceljs caches by identity. */
function createRowWriter(sheet: Worksheet, columns: Column[], currency: string) {
  const stylesByName = new Map<string, Partial<Style>[]>()
  for (const [name, rowStyle] of Object.entries(ROW_STYLES)) {
    const columnStyles = columns.map((column): Partial<Style> => ({
      ...rowStyle,
      numFmt: getNumberFormat(column, currency),
      alignment: {
        horizontal: isNumericColumn(column) ? 'right' : 'left',
        vertical: 'top',
        wrapText: column.type === 'longText',
      },
    }))
    stylesByName.set(name, columnStyles)
  }
  return (values: CellValue[], styleName: keyof typeof ROW_STYLES) => {
    const row = sheet.addRow(values)
    stylesByName.get(styleName)?.forEach((style, index) => (row.getCell(index + 1).style = style))
  }
}

/** Merged cells do not grow to fit their text, so the row's height is set. */
function addFullWidthText(sheet: Worksheet, { columns }: Table, text: string): void {
  const row = sheet.addRow([toTextCell(text)])
  const width = sumBy(columns, (column) => column.width)
  sheet.mergeCells(row.number, 1, row.number, columns.length)
  row.height = LINE_HEIGHT * countTextLines(text, width)
  row.getCell(1).style = {
    font: { ...FONT, color: toExcelColor(colors.secondary) },
    alignment: { wrapText: true, vertical: 'top' },
    numFmt: TEXT_FORMAT,
  }
}

async function addTableSheet(
  workbook: Workbook,
  table: Table,
  { subtitle, currency }: { subtitle: string; currency: string },
  reportProgress: ReportProgress,
): Promise<void> {
  const { title, columns, rows, notes = [] } = table
  // A sheet name cannot hold a slash.
  const sheet = workbook.addWorksheet(title.replace('/', '-'), {
    views: [{ state: 'frozen', ySplit: HEADER_ROW_NUMBER }],
    pageSetup: { ...A4_PAGE_SETUP, printTitlesRow: `${HEADER_ROW_NUMBER}:${HEADER_ROW_NUMBER}` },
  })
  sheet.columns = columns.map(({ width }) => ({ width }))
  sheet.addRow([title]).font = { ...FONT, size: 14, bold: true }
  addFullWidthText(sheet, table, subtitle)
  const writeRow = createRowWriter(sheet, columns, currency)
  const headers = columns.map(({ header }) => header)
  writeRow(headers, 'header')
  for (const [index, row] of rows.entries()) {
    const values = columns.map((column, columnIndex) =>
      toCellValue(row.cells[columnIndex] ?? null, column, row, currency),
    )
    writeRow(values, row.style ?? 'plain')
    if ((index + 1) % ROWS_PER_BATCH === 0) await reportProgress(index / rows.length)
  }
  if (notes.length > 0) sheet.addRow([])
  for (const note of notes) addFullWidthText(sheet, table, note)
}

export async function renderReportWorkbook(
  { store, period }: Report,
  { taxSummary, salesLog, expenses, declaration }: ReportTables,
  { t, formatter }: Locale,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const { currency } = store
  const subtitle = [
    formatter.formatPeriod(period),
    store.name,
    t('reports.amountsIn', { currency }),
  ].join(' · ')
  const workbook = createWorkbook()
  for (const table of [taxSummary, salesLog, expenses, declaration]) {
    if (table) await addTableSheet(workbook, table, { subtitle, currency }, reportProgress)
  }
  await reportProgress(1)
  return serializeWorkbook(workbook)
}
