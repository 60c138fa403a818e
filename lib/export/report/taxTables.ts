// The tax tables of an exported report.

import { getPitReductionKind } from '../../domain/householdStatement'
import { FORM_LINES } from '../../domain/householdTaxRules'
import { getDeclaration, type Report } from '../../domain/report'
import { describeTaxRow, listTaxNotes } from '../../i18n/describeTaxSummary'
import type { Locale, Table, TableRow } from './table'

/** Has the tax authority's columns, followed by expenses and net. */
export function buildTaxSummaryTable(report: Report, { t, formatter }: Locale): Table {
  const { store, period, tax } = report
  const taxpayerCells = [formatter.formatPeriod(period), store.name, store.taxId]
  const buildFooterRow = (label: string, amount: number, taxDue: number | null = null) => ({
    cells: [null, null, null, label, amount, null, taxDue],
  })
  const priorRevenueRows =
    tax.priorRevenue > 0 ? [buildFooterRow(t('householdTax.priorRevenue'), tax.priorRevenue)] : []
  return {
    title: t('reports.tabs.tax'),
    columns: [
      { header: t('reports.columns.period'), type: 'text', width: 16 },
      { header: t('reports.columns.taxpayer'), type: 'longText', width: 26 },
      { header: t('reports.columns.taxId'), type: 'text', width: 16 },
      { header: t('reports.columns.category'), type: 'longText', width: 32 },
      { header: t('reports.columns.revenue'), type: 'money', width: 19 },
      { header: t('reports.columns.rate'), type: 'percent', width: 9 },
      { header: t('reports.columns.taxDue'), type: 'money', width: 17 },
    ],
    rows: [
      ...tax.rows.map((row) => ({
        cells: [...taxpayerCells, describeTaxRow(t, row), row.revenue, row.rate, row.taxDue],
      })),
      { ...buildFooterRow(t('common.total'), tax.revenue, tax.taxDue), style: 'total' },
      ...priorRevenueRows,
      buildFooterRow(t('reports.expenses'), report.expenses),
      { ...buildFooterRow(t('reports.net'), report.net), style: 'total' },
    ],
    notes: listTaxNotes(t, formatter, report),
  }
}

export function buildDeclarationTable(report: Report, { t, formatter }: Locale): Table | null {
  const statement = getDeclaration(report)
  if (!statement) return null
  const rows = statement.lines.flatMap((line): TableRow[] => {
    const { code, name } = FORM_LINES[line.taxCategory]
    const row = { cells: [`${code} ${name}`, line.revenue, line.vat, line.pit] }
    if (line.earlierRevenue === 0) return [row]
    const label = `${code} ${t('householdTax.declaration.earlierQuarters')}`
    return [row, { cells: [label, line.earlierRevenue, line.earlierVat, null] }]
  })
  if (statement.pitReduction !== 0) {
    const kind = getPitReductionKind(statement)
    rows.push({ cells: [t(`householdTax.rows.${kind}`), null, null, -statement.pitReduction] })
  }
  const totalCells = [t('common.total'), null, statement.totalVat, statement.totalPit]
  const deductionUsed = formatter.formatMoney(statement.deductionUsed)
  return {
    title: t('householdTax.declaration.title'),
    columns: [
      { header: t('householdTax.declaration.line'), type: 'longText', width: 60 },
      { header: t('householdTax.declaration.revenue'), type: 'money', width: 19 },
      { header: t('householdTax.declaration.vat'), type: 'money', width: 17 },
      { header: t('householdTax.declaration.pit'), type: 'money', width: 17 },
    ],
    rows: [...rows, { cells: totalCells, style: 'total' }],
    notes:
      statement.totalPit === null
        ? []
        : [`${t('householdTax.declaration.deductionUsed')}: ${deductionUsed}`],
  }
}
