// Reads a UTF-8 CSV file in chunks.

import Papa from 'papaparse'
import { countRecognizedColumns } from './columns'
import { appendRow, CatalogFileError, MAX_LEADING_ROWS, type SheetRow } from './sheet'
import { decodeInChunks } from './textChunks'

/** In a tie the comma loses, because it also occurs in names and as a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ',']
const CHUNK_LENGTH = 256 * 1024

/** Papa Parse's own guess is misled by title rows and decimal commas. */
function chooseDelimiter(text: string): string {
  const sampleText = text.slice(0, CHUNK_LENGTH)
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sampleText, { delimiter, preview: MAX_LEADING_ROWS }).data
    const splitRows = rows.filter((cells) => cells.length > 1)
    const recognizedCount = Math.max(0, ...splitRows.map(countRecognizedColumns))
    return recognizedCount * MAX_LEADING_ROWS + splitRows.length
  })
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ','
}

async function decodeText(fileBytes: Uint8Array): Promise<string> {
  const chunks: string[] = []
  await decodeInChunks(fileBytes, (chunk) => chunks.push(chunk)).catch((cause: unknown) => {
    throw new CatalogFileError('notUtf8', 'file is not UTF-8 text; save it as CSV UTF-8', { cause })
  })
  const text = chunks.join('')
  if (text.includes('\0')) {
    throw new CatalogFileError('notUtf8', 'file has NUL bytes; save it as CSV UTF-8')
  }
  return text.replace(/\r+\n?/g, '\n')
}

export async function readCsvRows(fileBytes: Uint8Array): Promise<SheetRow[]> {
  const text = await decodeText(fileBytes)
  const rows: SheetRow[] = []
  let rowNumber = 0

  const appendChunk = ({ data, errors }: Papa.ParseResult<string[]>) => {
    const quoteError = errors.find(({ type }) => type === 'Quotes')
    if (quoteError) {
      const errorRowNumber = rowNumber + (quoteError.row ?? 0) + 1
      throw new CatalogFileError(
        'unbalancedQuote',
        `row ${errorRowNumber} has an unbalanced quotation mark`,
        { rowNumber: errorRowNumber },
      )
    }
    for (const cells of data) appendRow(rows, { rowNumber: (rowNumber += 1), cells })
  }

  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: chooseDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause()
        try {
          appendChunk(result)
          setTimeout(() => parser.resume())
        } catch (error) {
          reject(error)
        }
      },
      complete: resolve,
    })
  })
  return rows
}
