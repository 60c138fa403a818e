// Reads cell values from an .xlsx file. Number formats are ignored, so a price is never taken for a date.

import { appendRow, CatalogFileError, type Cell, type SheetRow } from './sheet'
import { listPartPaths, parseXmlPart, readXmlElements } from './xlsxPackage'

const WORKBOOK_PATH = 'xl/workbook.xml'
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels'
/** A stray cell far to the right must not widen its row. */
const MAX_COLUMNS = 1000

/** Collects the text of `<v>` and `<t>` elements, except the phonetic guides in `<rPh>`. */
class ValueCollector {
  private text = ''
  private isInValue = false
  private isInPhoneticGuide = false

  openElement(name: string): void {
    if (name === 'rPh') this.isInPhoneticGuide = true
    this.isInValue = (name === 'v' || name === 't') && !this.isInPhoneticGuide
  }

  closeElement(name: string): void {
    if (name === 'rPh') this.isInPhoneticGuide = false
    this.isInValue = false
  }

  appendText(text: string): void {
    if (this.isInValue) this.text += text
  }

  /** Returns the text since the last call, with `_xHHHH_` escapes decoded. */
  takeText(): string {
    const { text } = this
    this.text = ''
    return text.replace(/_x([\dA-F]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
  }
}

/** `A1` is in column 0 and `AB7` in column 27. */
function getColumnIndex(reference: string): number {
  let columnNumber = 0
  for (const letter of reference.replace(/\d/g, '')) {
    columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9
  }
  return columnNumber - 1
}

function toCell(text: string, type: string, sharedStrings: string[]): Cell {
  if (text === '') return ''
  if (type === 's') return sharedStrings[Number(text)] ?? ''
  return type === 'n' && Number.isFinite(Number(text)) ? Number(text) : text
}

async function readSharedStrings(fileBytes: Uint8Array, path: string): Promise<string[]> {
  const strings: string[] = []
  const collector = new ValueCollector()
  await parseXmlPart(fileBytes, path, {
    onOpen: (name) => collector.openElement(name),
    onText: (text) => collector.appendText(text),
    onClose: (name) => {
      collector.closeElement(name)
      if (name === 'si') strings.push(collector.takeText())
    },
  })
  return strings
}

async function readWorksheet(
  fileBytes: Uint8Array,
  path: string,
  sharedStrings: string[],
): Promise<SheetRow[]> {
  const rows: SheetRow[] = []
  const collector = new ValueCollector()
  let row: SheetRow = { rowNumber: 0, cells: [] }
  let columnIndex = -1
  let cellType = 'n'
  await parseXmlPart(fileBytes, path, {
    // The `r` attribute is optional. Without it, a row or a cell follows the previous one.
    onOpen: (name, { r: reference, t: type = 'n' }) => {
      collector.openElement(name)
      if (name === 'row') {
        row = { rowNumber: reference ? Number(reference) : row.rowNumber + 1, cells: [] }
        columnIndex = -1
      } else if (name === 'c') {
        columnIndex = reference ? getColumnIndex(reference) : columnIndex + 1
        cellType = type
      }
    },
    onText: (text) => collector.appendText(text),
    onClose: (name) => {
      collector.closeElement(name)
      if (name === 'row') appendRow(rows, row)
      if (name !== 'c') return
      const cell = toCell(collector.takeText(), cellType, sharedStrings)
      if (cell !== '' && columnIndex < MAX_COLUMNS) row.cells[columnIndex] = cell
    },
  })
  return rows
}

/** A relationship's target is absolute, or relative to the workbook's directory. */
function toPartPath(target = ''): string {
  return target.startsWith('/') ? target.slice(1) : `xl/${target}`
}

async function findWorksheet(
  fileBytes: Uint8Array,
  isPreferred: (rows: SheetRow[]) => boolean,
): Promise<SheetRow[]> {
  if (!listPartPaths(fileBytes).includes(WORKBOOK_PATH)) {
    throw new CatalogFileError('unsupportedFormat', `zip archive has no ${WORKBOOK_PATH}`)
  }
  const relationships = await readXmlElements(fileBytes, RELATIONSHIPS_PATH, 'Relationship')
  const stringsPart = relationships.find(({ Type }) => Type?.endsWith('/sharedStrings'))
  const sharedStrings = stringsPart
    ? await readSharedStrings(fileBytes, toPartPath(stringsPart.Target))
    : []

  let longestRows: SheetRow[] = []
  for (const { id, state = 'visible' } of await readXmlElements(
    fileBytes,
    WORKBOOK_PATH,
    'sheet',
  )) {
    if (state !== 'visible') continue
    const path = toPartPath(relationships.find(({ Id }) => Id === id)?.Target)
    const rows = await readWorksheet(fileBytes, path, sharedStrings)
    if (isPreferred(rows)) return rows
    if (rows.length > longestRows.length) longestRows = rows
  }
  return longestRows
}

/** Returns the first visible worksheet that `isPreferred` accepts, or else the longest one. */
export function readXlsxRows(
  fileBytes: Uint8Array,
  isPreferred: (rows: SheetRow[]) => boolean,
): Promise<SheetRow[]> {
  return findWorksheet(fileBytes, isPreferred).catch((cause: unknown) => {
    if (cause instanceof CatalogFileError) throw cause
    throw new CatalogFileError('damagedWorkbook', `workbook is damaged: ${cause}`, { cause })
  })
}
