// Fills a test store for reports, and reads exported workbooks back.

import { Workbook } from 'exceljs'
import type { CommandContext } from '../lib/commands/context'
import { saveExpense } from '../lib/commands/expenses'
import { completeSale } from '../lib/commands/sales'
import type { Cart } from '../lib/domain/cart'
import type { ExpenseInput } from '../lib/domain/expense'
import type { TaxCategory } from '../lib/domain/fields'
import { buildCart, buildExpenseInput, buildSaleLine, createTestId } from './factories'

export const HOUSEHOLD_FIELDS = { initialTaxMethod: 'vietnamHousehold' } as const

/** Returns the invoice id. */
export function addSale(
  context: CommandContext,
  businessDate: string,
  total: number,
  { taxCategory = 'goods', ...cart }: Partial<Cart> & { taxCategory?: TaxCategory } = {},
): Promise<string> {
  const lines = [buildSaleLine({ unitPrice: total, taxCategory })]
  return completeSale(context, { cart: buildCart({ lines, ...cart }), businessDate })
}

export function addExpense(context: CommandContext, input: Partial<ExpenseInput>): Promise<void> {
  return saveExpense(context, { id: createTestId(), input: buildExpenseInput(input) })
}

/** Sells 400 million of goods in each of the first three quarters of `year`. */
export async function crossThresholdInThirdQuarter(context: CommandContext, year: number) {
  for (const month of ['02', '05', '08']) await addSale(context, `${year}-${month}-15`, 400_000_000)
}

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
