// Lays out a report and its records as tables.

import {
  buildDailyLogTable,
  buildExpensesTable,
  buildInvoiceLogTable,
  buildInvoiceRow,
} from './logTables'
import type { ReportRecords } from './readReportRecords'
import type { Locale, ReportProgress, ReportTables, Table, TableRow } from './table'
import { buildDeclarationTable, buildTaxSummaryTable } from './taxTables'

/** Has a row per invoice for a day or a month, and a row per day otherwise. */
async function buildSalesLogTable(
  { report, invoicesByDay, customerNames }: ReportRecords,
  locale: Locale,
  reportProgress: ReportProgress,
): Promise<Table> {
  if (!invoicesByDay) return buildDailyLogTable(report, locale)
  const rows: TableRow[] = []
  for (const [index, invoices] of invoicesByDay.entries()) {
    for (const view of invoices) rows.push(buildInvoiceRow(report, view, customerNames, locale))
    await reportProgress((index + 1) / invoicesByDay.length)
  }
  return buildInvoiceLogTable(report, rows, locale)
}

export async function buildReportTables(
  records: ReportRecords,
  locale: Locale,
  reportProgress: ReportProgress,
): Promise<ReportTables> {
  const { report, expenses } = records
  return {
    taxSummary: buildTaxSummaryTable(report, locale),
    declaration: buildDeclarationTable(report, locale),
    salesLog: await buildSalesLogTable(records, locale, reportProgress),
    expenses: buildExpensesTable(report, expenses, locale),
  }
}
