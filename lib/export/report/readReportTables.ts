// Reads the records behind a report and lays them out as tables.

import { readCustomerNames } from '../../database/queries/customers'
import { readExpenses } from '../../database/queries/expenses'
import { readDayInvoices } from '../../database/queries/salesLog'
import type { Reader } from '../../database/transaction'
import type { Report } from '../../domain/report'
import {
  buildDailyLogTable,
  buildExpensesTable,
  buildInvoiceLogTable,
  buildInvoiceRow,
} from './logTables'
import type { Locale, ReportProgress, ReportTables, Table, TableRow } from './table'
import { buildDeclarationTable, buildTaxSummaryTable } from './taxTables'

async function readInvoiceLogTable(
  reader: Reader,
  report: Report,
  locale: Locale,
  reportProgress: ReportProgress,
): Promise<Table> {
  const customerNames = await readCustomerNames(reader)
  const rows: TableRow[] = []
  for (const [index, { date }] of report.days.entries()) {
    for (const view of await readDayInvoices(reader, date)) {
      rows.push(buildInvoiceRow(report, view, customerNames, locale))
    }
    await reportProgress((index + 1) / report.days.length)
  }
  return buildInvoiceLogTable(report, rows, locale)
}

/** The sales log has a row per invoice for a day or a month, and a row per day otherwise. */
export async function readReportTables(
  reader: Reader,
  report: Report,
  locale: Locale,
  reportProgress: ReportProgress,
): Promise<ReportTables> {
  const { period } = report
  const expenses = (await readExpenses(reader, period)).reverse()
  return {
    taxSummary: buildTaxSummaryTable(report, locale),
    declaration: buildDeclarationTable(report, locale),
    salesLog:
      period.type === 'day' || period.type === 'month'
        ? await readInvoiceLogTable(reader, report, locale, reportProgress)
        : buildDailyLogTable(report, locale),
    expenses: buildExpensesTable(report, expenses, locale),
  }
}
