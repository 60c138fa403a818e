// Builds the XML of worksheet rows. Text is always an inline string, so it never becomes a formula.

import { countDaysBetween } from '../../domain/businessDate'
import { toMajorUnits } from '../../domain/currency'

/** `money` takes minor units, `quantity` thousandths, and `date` a business date. */
export type ColumnType = 'text' | 'money' | 'quantity' | 'number' | 'date'
export type Column = { header: string; type: ColumnType; width: number }
/** A string is written as text in any column but a `date` one. Null leaves the cell empty. */
export type CellValue = string | number | null

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>'
export const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main'
export const WORKSHEET_END = '</sheetData></worksheet>'
/** Indexes into `cellXfs` in the styles part. */
export const STYLE_INDEXES = { header: 1, text: 2, money: 3, date: 4 }

const SPREADSHEET_EPOCH = '1899-12-30'
const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
}
/** Characters that XML cannot hold, and an underscore that would be read as the start of an escape. */
const ESCAPED_PATTERN = /[&<>"\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g

export function escapeXmlText(text: string): string {
  return text.replace(
    ESCAPED_PATTERN,
    (character) =>
      XML_ENTITIES[character] ??
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  )
}

/** Sheets have at most 26 columns. */
function getReference(columnIndex: number, rowNumber: number): string {
  return `${String.fromCharCode(65 + columnIndex)}${rowNumber}`
}

function buildTextCell(reference: string, text: string, styleIndex: number): string {
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t>${escapeXmlText(text)}</t></is></c>`
}

function buildCell(
  reference: string,
  type: ColumnType,
  value: CellValue,
  currency: string,
): string {
  if (value === null || value === '') return ''
  if (typeof value === 'string') {
    if (type !== 'date') return buildTextCell(reference, value, STYLE_INDEXES.text)
    const serial = countDaysBetween(SPREADSHEET_EPOCH, value)
    return `<c r="${reference}" s="${STYLE_INDEXES.date}"><v>${serial}</v></c>`
  }
  if (type === 'money') {
    return `<c r="${reference}" s="${STYLE_INDEXES.money}"><v>${toMajorUnits(value, currency)}</v></c>`
  }
  return `<c r="${reference}"><v>${type === 'quantity' ? value / 1000 : value}</v></c>`
}

export function buildRow(
  columns: readonly Column[],
  values: readonly CellValue[],
  rowNumber: number,
  currency: string,
): string {
  const cells = columns.map(({ type }, index) =>
    buildCell(getReference(index, rowNumber), type, values[index] ?? null, currency),
  )
  return `<row r="${rowNumber}">${cells.join('')}</row>`
}

/** Everything up to the end of the header row, which is frozen. */
export function buildWorksheetStart(columns: readonly Column[]): string {
  const widths = columns.map(
    ({ header, width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${Math.max(width, header.length + 2)}" customWidth="1"/>`,
  )
  const headerCells = columns.map(({ header }, index) =>
    buildTextCell(getReference(index, 1), header, STYLE_INDEXES.header),
  )
  return [
    `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">`,
    '<sheetViews><sheetView workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    '</sheetView></sheetViews>',
    `<cols>${widths.join('')}</cols>`,
    `<sheetData><row r="1">${headerCells.join('')}</row>`,
  ].join('')
}
