// The sales log and the expenses of an exported report.

import { sumBy } from '../../domain/arithmetic'
import type { Expense } from '../../domain/expense'
import type { InvoiceView } from '../../domain/receivables'
import type { Report } from '../../domain/report'
import type { Cell, Column, Locale, Table, TableRow } from './table'

type SaleAmounts = { discount: number; tax: number; revenue: number }
type AmountName = keyof SaleAmounts

/** The prices of a household business hold no tax, so its log has no tax column. */
function listAmountNames({ tax }: Report): AmountName[] {
  return tax.taxMethod === 'includedInPrice'
    ? ['discount', 'tax', 'revenue']
    : ['discount', 'revenue']
}

function listAmountColumns(report: Report, { t }: Locale): Column[] {
  return listAmountNames(report).map((name) => ({
    header: t(`reports.columns.${name}`),
    type: 'money',
    width: name === 'revenue' ? 18 : 16,
  }))
}

function listAmountCells(report: Report, amounts: SaleAmounts | null): Cell[] {
  return listAmountNames(report).map((name) => amounts?.[name] ?? null)
}

function listTotalCells(report: Report): Cell[] {
  return listAmountCells(report, { ...report, tax: report.tax.taxDue ?? 0 })
}

/** A void invoice keeps its row without amounts, so that each column adds up to its total. */
export function buildInvoiceRow(
  report: Report,
  { invoice, status }: InvoiceView,
  customerNames: Map<string, string>,
  { t, formatter }: Locale,
): TableRow {
  const amounts = { discount: invoice.discount, tax: invoice.taxTotal, revenue: invoice.total }
  return {
    style: status === 'void' ? 'void' : undefined,
    cells: [
      invoice.businessDate,
      formatter.formatTime(invoice.createdAt),
      invoice.number,
      (invoice.customerId && customerNames.get(invoice.customerId)) ?? null,
      t(`common.paymentMethod.${invoice.paymentMethod}`),
      t(`common.invoiceStatus.${status}`),
      ...listAmountCells(report, status === 'void' ? null : amounts),
    ],
  }
}

export function buildInvoiceLogTable(report: Report, rows: TableRow[], locale: Locale): Table {
  const { t } = locale
  const totalCells = [t('common.total'), null, null, null, null, null, ...listTotalCells(report)]
  return {
    title: t('reports.tabs.sales'),
    columns: [
      { header: t('common.date'), type: 'date', width: 13 },
      { header: t('reports.columns.time'), type: 'time', width: 7 },
      { header: t('reports.columns.invoice'), type: 'text', width: 23 },
      { header: t('reports.columns.customer'), type: 'longText', width: 20 },
      { header: t('reports.columns.payment'), type: 'text', width: 15 },
      { header: t('reports.columns.status'), type: 'text', width: 15 },
      ...listAmountColumns(report, locale),
    ],
    rows: [...rows, { cells: totalCells, style: 'total' }],
  }
}

export function buildDailyLogTable(report: Report, locale: Locale): Table {
  const { t } = locale
  const rows = report.days
    .filter(({ invoiceCount }) => invoiceCount > 0)
    .map((day) => {
      const tax = sumBy(day.taxGroups, ({ taxAmount }) => taxAmount)
      return { cells: [day.date, day.invoiceCount, ...listAmountCells(report, { ...day, tax })] }
    })
  const totalCells = [t('common.total'), report.invoiceCount, ...listTotalCells(report)]
  return {
    title: t('reports.tabs.sales'),
    columns: [
      { header: t('common.date'), type: 'date', width: 14 },
      { header: t('reports.invoices'), type: 'count', width: 12 },
      ...listAmountColumns(report, locale),
    ],
    rows: [...rows, { cells: totalCells, style: 'total' }],
  }
}

/** `expenses` is oldest first. */
export function buildExpensesTable(report: Report, expenses: Expense[], { t }: Locale): Table {
  const rows = expenses.map(({ date, category, method, note, amount }) => ({
    cells: [
      date,
      t(`common.expenseCategory.${category}`),
      t(`common.paymentMethod.${method}`),
      note,
      amount,
    ],
  }))
  return {
    title: t('reports.expenses'),
    columns: [
      { header: t('common.date'), type: 'date', width: 13 },
      { header: t('reports.columns.expenseCategory'), type: 'text', width: 14 },
      { header: t('reports.columns.payment'), type: 'text', width: 15 },
      { header: t('common.note'), type: 'longText', width: 50 },
      { header: t('common.amount'), type: 'money', width: 19 },
    ],
    rows: [
      ...rows,
      { cells: [t('common.total'), null, null, null, report.expenses], style: 'total' },
    ],
  }
}
