// Creates and serialises Excel workbooks.

import type * as ExcelJs from 'exceljs'

/** exceljs is evaluated on the first call and not at start-up. */
export function createWorkbook(): ExcelJs.Workbook {
  // The package's default entry replaces the global Promise; the bare build does not.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js') as typeof ExcelJs
  return new Workbook()
}

/** The fastest level, since compression runs in JavaScript and blocks the UI. */
const ZIP_OPTIONS = { compression: 'DEFLATE', compressionOptions: { level: 1 } } as const

export async function serializeWorkbook(workbook: ExcelJs.Workbook): Promise<Uint8Array> {
  return new Uint8Array(await workbook.xlsx.writeBuffer({ zip: ZIP_OPTIONS }))
}

/** A4 portrait, scaled to the width of one page. */
export const A4_PAGE_SETUP: Partial<ExcelJs.PageSetup> = {
  paperSize: 9,
  fitToPage: true,
  fitToWidth: 1,
  fitToHeight: 0,
}

/** The height of one line of text, in points. */
export const LINE_HEIGHT = 16
export const TEXT_FORMAT = '@'
export const DATE_FORMAT = 'dd/mm/yyyy'

/** exceljs writes a Date's UTC fields, so the cell shows `businessDate` in every time zone. */
export function toDateCell(businessDate: string): Date {
  return new Date(`${businessDate}T00:00:00Z`)
}

/** Escapes what exceljs does not: the noncharacters that XML forbids, and a literal `_x0041_`. */
export function toTextCell(text: string): string {
  return text.replace(
    /[\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  )
}

/** `color` is a `#rrggbb` token. */
export function toExcelColor(color: string): Partial<ExcelJs.Color> {
  return { argb: `FF${color.slice(1).toUpperCase()}` }
}
