// Builds and parses catalog files for tests.

import { strToU8, zipSync } from 'fflate'
import { parseCatalogFile } from '../lib/import/catalogFile'

export function parseCsv(text: string, currency = 'VND') {
  return parseCatalogFile({ fileName: 'catalog.csv', fileBytes: strToU8(text), currency })
}

export function parseXlsx(fileBytes: Uint8Array, currency = 'VND') {
  return parseCatalogFile({ fileName: 'catalog.xlsx', fileBytes, currency })
}

/** Writes rows as KiotViet does: strings of type `str`, and numbers in its own format. */
export function buildSheetData(rows: (string | number)[][]): string {
  const buildCell = (value: string | number) =>
    typeof value === 'number'
      ? `<c s="1" t="n"><v>${value.toFixed(4)}</v></c>`
      : `<c t="str"><v>${value}</v></c>`
  return rows.map((cells) => `<row>${cells.map(buildCell).join('')}</row>`).join('')
}

/** Has KiotViet's traits: an absolute path to `sheet2.xml`, prefixed styles and number format 81. */
export function buildXlsx(sheetData: string, extraParts: Record<string, Uint8Array> = {}) {
  return zipSync({
    'xl/workbook.xml': strToU8('<workbook><sheets><sheet name="S" r:id="r1"/></sheets></workbook>'),
    'xl/_rels/workbook.xml.rels': strToU8(
      '<Relationships><Relationship Id="r1" Target="/xl/worksheets/sheet2.xml"/></Relationships>',
    ),
    'xl/styles.xml': strToU8(
      '<x:styleSheet><x:numFmts><x:numFmt numFmtId="81" formatCode="#,0.#0"/></x:numFmts></x:styleSheet>',
    ),
    'xl/worksheets/sheet2.xml': strToU8(
      `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
    ),
    ...extraParts,
  })
}
