// Writes one month's invoices, lines, payments, stock movements and expenses into a workbook.

import type { Database } from '../../database/database'
import { readMonthOpeningBalances } from '../../database/queries/customers'
import { readExpenses } from '../../database/queries/expenses'
import { readMonthPayments } from '../../database/queries/payments'
import { readDayInvoices } from '../../database/queries/salesLog'
import { readMonthAdjustments } from '../../database/queries/stockMovements'
import { listDates } from '../../domain/businessDate'
import { getPeriod } from '../../domain/period'
import {
  buildAdjustmentRow,
  buildExpenseRow,
  buildInvoiceRow,
  buildLineRows,
  buildPaymentRows,
  buildSaleMovementRows,
  type RowContext,
} from './sheetRows'
import type { WorkbookWriter } from './workbookWriter'

export const RECORD_SHEET_IDS = [
  'invoices',
  'invoiceLines',
  'payments',
  'stockMovements',
  'expenses',
] as const

export type RecordWorkbook = WorkbookWriter<(typeof RECORD_SHEET_IDS)[number]>

type MonthSource = {
  database: Database
  context: RowContext
  month: string
  /** Called after each day, with the fraction of the month that is written. It can throw to stop. */
  onProgress: (fraction: number) => void
}

/** Holds one day's invoices in memory at a time, and releases the database between days. */
export async function writeMonthRecords(
  workbook: RecordWorkbook,
  { database, context, month, onProgress }: MonthSource,
): Promise<void> {
  const period = getPeriod('month', `${month}-01`)
  const { openingBalances, adjustments, payments, expenses } = await database.read(
    async (reader) => ({
      openingBalances: await readMonthOpeningBalances(reader, month),
      adjustments: await readMonthAdjustments(reader, month),
      payments: await readMonthPayments(reader, month),
      expenses: await readExpenses(reader, period),
    }),
  )

  const dates = listDates(period)
  for (const [index, date] of dates.entries()) {
    const views = [
      ...openingBalances.filter(({ invoice }) => invoice.businessDate === date),
      ...(await database.read((reader) => readDayInvoices(reader, date))),
    ]
    await workbook.addRows(
      'invoices',
      views.map((view) => buildInvoiceRow(context, view)),
    )
    await workbook.addRows(
      'invoiceLines',
      views.flatMap((view) => buildLineRows(context, view)),
    )
    await workbook.addRows('stockMovements', [
      ...adjustments
        .filter(({ businessDate }) => businessDate === date)
        .map((movement) => buildAdjustmentRow(context, movement)),
      ...views.flatMap((view) => buildSaleMovementRows(context, view)),
    ])
    onProgress((index + 1) / dates.length)
  }
  await workbook.addRows(
    'payments',
    payments.flatMap((view) => buildPaymentRows(context, view)),
  )
  await workbook.addRows(
    'expenses',
    expenses.reverse().map((expense) => buildExpenseRow(context, expense)),
  )
}
