// Reads an exported workbook back.

import { Workbook } from 'exceljs'

export async function loadWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return new Workbook().xlsx.load(Buffer.from(bytes))
}

/** Returns each row's values, without empty cells and without the repeats of a merged cell. */
export function listSheetRows(workbook: Workbook, sheetIndex = 0): unknown[][] {
  const rows: unknown[][] = []
  workbook.worksheets[sheetIndex].eachRow((row) => {
    const values: unknown[] = []
    row.eachCell((cell) => {
      if (cell.master === cell && cell.value !== null) values.push(cell.value)
    })
    rows.push(values)
  })
  return rows
}
