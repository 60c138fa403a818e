// Writes an .xlsx file as a stream: rows are compressed as they arrive, and only the result is kept.

import { strToU8, Zip, ZipDeflate } from 'fflate'
import { sumBy } from '../../domain/arithmetic'
import { yieldToEventLoop } from '../../yieldToEventLoop'
import { buildWorkbookParts, getWorksheetPath } from './workbookParts'
import {
  buildRow,
  buildWorksheetStart,
  WORKSHEET_END,
  type CellValue,
  type Column,
} from './worksheetXml'

export type SheetDefinition = { name: string; columns: Column[] }

type OpenSheet = {
  columns: Column[]
  stream: ZipDeflate
  lastRowNumber: number
  pendingRows: string[]
}

const ROWS_PER_CHUNK = 500
/** The fastest level, since compression runs in JavaScript on the device. */
const COMPRESSION_LEVEL = 1

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/** Resolves after `zip.end()`, when the entries that were open at the same time have been emitted. */
function collectZipBytes(zip: Zip): Promise<Uint8Array> {
  const chunks: Uint8Array[] = []
  return new Promise((resolve, reject) => {
    zip.ondata = (error, chunk, isFinal) => {
      if (error) return reject(error)
      chunks.push(chunk)
      if (isFinal) resolve(joinChunks(chunks))
    }
  })
}

export class WorkbookWriter<SheetId extends string> {
  /** The rows of all sheets, without their headers. */
  rowCount = 0
  private readonly sheets = {} as Record<SheetId, OpenSheet>
  private readonly zip = new Zip()
  private readonly fileBytes = collectZipBytes(this.zip)

  constructor(
    definitions: Record<SheetId, SheetDefinition>,
    private readonly currency: string,
  ) {
    const sheetIds = Object.keys(definitions) as SheetId[]
    const sheetNames = sheetIds.map((id) => definitions[id].name)
    for (const { path, xml } of buildWorkbookParts(sheetNames, currency)) {
      this.openPart(path).push(strToU8(xml), true)
    }
    for (const [index, id] of sheetIds.entries()) {
      const { columns } = definitions[id]
      this.sheets[id] = {
        columns,
        stream: this.openPart(`xl/${getWorksheetPath(index)}`),
        lastRowNumber: 1,
        pendingRows: [buildWorksheetStart(columns)],
      }
    }
  }

  /** Yields to the UI after each chunk of rows. */
  async addRows(sheetId: SheetId, rows: readonly CellValue[][]): Promise<void> {
    const sheet = this.sheets[sheetId]
    for (const values of rows) {
      sheet.lastRowNumber += 1
      sheet.pendingRows.push(buildRow(sheet.columns, values, sheet.lastRowNumber, this.currency))
      if (sheet.pendingRows.length < ROWS_PER_CHUNK) continue
      sheet.stream.push(strToU8(sheet.pendingRows.splice(0).join('')))
      await yieldToEventLoop()
    }
    this.rowCount += rows.length
  }

  /** Ends the file and returns its bytes. */
  finish(): Promise<Uint8Array> {
    for (const { stream, pendingRows } of Object.values<OpenSheet>(this.sheets)) {
      stream.push(strToU8(pendingRows.join('') + WORKSHEET_END), true)
    }
    this.zip.end()
    return this.fileBytes
  }

  private openPart(path: string): ZipDeflate {
    const stream = new ZipDeflate(path, { level: COMPRESSION_LEVEL })
    this.zip.add(stream)
    return stream
  }
}
