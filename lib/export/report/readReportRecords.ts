// Reads a report and the records behind it, in short reads that a sale or a sync can run between.

import type { Database } from '../../database/database'
import { readCustomerNames } from '../../database/queries/customers'
import { readExpenses } from '../../database/queries/expenses'
import { readReport } from '../../database/queries/reports'
import { readDayInvoices } from '../../database/queries/salesLog'
import { readDaySummary } from '../../database/queries/summaries'
import type { Reader } from '../../database/transaction'
import { listDates } from '../../domain/businessDate'
import type { Expense } from '../../domain/expense'
import type { Period } from '../../domain/period'
import type { InvoiceView } from '../../domain/receivables'
import type { Report } from '../../domain/report'
import type { ReportProgress } from './table'

export type ReportRecords = {
  report: Report
  /** Oldest first. */
  expenses: Expense[]
  /** The invoices of each date of a day or a month. Null for a longer period. */
  invoicesByDay: InvoiceView[][] | null
  customerNames: Map<string, string>
}

type DaySnapshot = { date: string; summaryJson: string; invoices: InvoiceView[] }

/** Reuses the invoices of `previous` if the day's totals have not changed since. */
async function readDaySnapshot(
  reader: Reader,
  date: string,
  previous?: DaySnapshot,
): Promise<DaySnapshot> {
  const summaryJson = JSON.stringify(await readDaySummary(reader, date))
  if (previous?.summaryJson === summaryJson) return previous
  return { date, summaryJson, invoices: await readDayInvoices(reader, date) }
}

export async function readReportRecords(
  database: Database,
  period: Period,
  reportProgress: ReportProgress,
): Promise<ReportRecords> {
  const listsInvoices = period.type === 'day' || period.type === 'month'
  const dates = listsInvoices ? listDates(period) : []
  const snapshots: DaySnapshot[] = []
  for (const date of dates) {
    snapshots.push(await database.read((reader) => readDaySnapshot(reader, date)))
    await reportProgress(snapshots.length / dates.length)
  }

  // The last read takes the totals and the days that changed meanwhile, so that the two agree.
  return database.read(async (reader) => {
    const invoicesByDay = []
    for (const snapshot of snapshots) {
      invoicesByDay.push((await readDaySnapshot(reader, snapshot.date, snapshot)).invoices)
    }
    return {
      report: await readReport(reader, period),
      expenses: (await readExpenses(reader, period)).reverse(),
      invoicesByDay: listsInvoices ? invoicesByDay : null,
      customerNames: await readCustomerNames(reader),
    }
  })
}
