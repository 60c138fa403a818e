// Renders a report as the HTML of its PDF.

import { sumBy } from '../../domain/arithmetic'
import type { Report } from '../../domain/report'
import type { Formatter } from '../../i18n/formatter'
import { colors } from '../../theme/tokens'
import { html, renderDocument, type Html } from '../html'
import { countTextLines, paginateRows } from '../pagination'
import {
  isNumericColumn,
  type Cell,
  type Column,
  type Locale,
  type ReportProgress,
  type ReportTables,
  type Table,
  type TableRow,
} from './table'

const LOG_ROWS_PER_PAGE = 42
const PAGES_PER_BATCH = 5

const STYLES = `
  table { font-size: 11px; }
  .taxpayer { font-size: 14px; line-height: 20px; font-weight: 700; }
  .title { flex: none; }
  .notes { margin-top: 10px; font-size: 10px; line-height: 14px; }
  .notes p { margin: 4px 0; }
  .unbroken { white-space: nowrap; }
  .signatures { display: flex; margin-top: 28px; padding-bottom: 72px; text-align: center; break-inside: avoid; }
  .signatures > div { flex: 1; align-self: flex-end; }
  .signatures + section { break-inside: avoid; }
  .log { break-before: page; }
  .log h2 { display: flex; justify-content: space-between; margin-top: 0; }
  .log h2 span + span { font-size: 11px; font-weight: 400; }
  .log th, .log td { padding: 3px 4px; font-size: 10px; line-height: 14px; }
  .void td { color: ${colors.error}; }
`

function formatCell(cell: Cell, { type }: Column, formatter: Formatter): string {
  if (cell === null) return ''
  if (typeof cell === 'string') return cell
  if (type === 'money') return formatter.formatPlainMoney(cell)
  return type === 'percent' ? formatter.formatPercent(cell) : formatter.formatNumber(cell)
}

function getColumnClass(column: Column): string {
  if (isNumericColumn(column)) return 'number'
  return column.type === 'longText' ? '' : 'unbroken'
}

function renderRow({ cells, style }: TableRow, columns: Column[], formatter: Formatter): Html {
  const renderCell = (column: Column, index: number) => {
    const cell = cells[index] ?? null
    // In a total row, the date column holds the row's label.
    const isDate = column.type === 'date' && style !== 'total'
    const text = isDate ? formatter.formatDate(String(cell)) : formatCell(cell, column, formatter)
    return html`<td class="${getColumnClass(column)}">${text}</td>`
  }
  return html`<tr class="${style}">
    ${columns.map(renderCell)}
  </tr>`
}

function renderTable({ columns, rows, notes = [] }: Table, formatter: Formatter): Html {
  const totalWidth = sumBy(columns, ({ width }) => width)
  const renderHeader = (column: Column) => {
    const width = `${Math.round((column.width / totalWidth) * 100)}%`
    return html`<th class="${getColumnClass(column)}" width="${width}">${column.header}</th>`
  }
  return html`
    <table>
      <thead>
        <tr>
          ${columns.map(renderHeader)}
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => renderRow(row, columns, formatter))}
      </tbody>
    </table>
    <div class="notes secondary">${notes.map((note) => html`<p>${note}</p>`)}</div>
  `
}

function renderHeader({ store, period }: Report, { t, formatter }: Locale): Html {
  const details = [store.address, store.phone].filter(Boolean)
  if (store.taxId) details.unshift(t('reports.taxIdLine', { taxId: store.taxId }))
  const currencyLine = t('reports.amountsIn', { currency: store.currency })
  return html`
    <header>
      <div>
        <p class="taxpayer">${store.name}</p>
        ${details.map((detail) => html`<p class="secondary">${detail}</p>`)}
      </div>
      <div class="title right">
        <h1>${t('reports.document.title')}</h1>
        <p class="secondary">${formatter.formatPeriod(period)} · ${currencyLine}</p>
      </div>
    </header>
  `
}

function renderSignatures({ t }: Locale): Html {
  const hint = html`<p class="secondary">${t('reports.document.signatureHint')}</p>`
  return html`
    <div class="signatures">
      <div><b>${t('reports.document.preparer')}</b>${hint}</div>
      <div>
        <p class="secondary">${t('reports.document.signatureDate')}</p>
        <b>${t('reports.document.taxpayer')}</b>${hint}
      </div>
    </div>
  `
}

function renderTaxSection(table: Table, formatter: Formatter): Html {
  return html`<section>
    <h2>${table.title}</h2>
    ${renderTable(table, formatter)}
  </section>`
}

type LogPage = { table: Table; pageLabel: string }

function listLogPages(table: Table): LogPage[] {
  const countLines = ({ cells }: TableRow) =>
    Math.max(
      ...table.columns.map(({ type, width }, index) =>
        type === 'longText' ? countTextLines(String(cells[index] ?? ''), width) : 1,
      ),
    )
  const capacity = { firstPage: LOG_ROWS_PER_PAGE, laterPages: LOG_ROWS_PER_PAGE }
  return paginateRows(table.rows, countLines, capacity).map((rows, index, pages) => ({
    table: { ...table, rows },
    pageLabel: `${index + 1}/${pages.length}`,
  }))
}

function renderLogPage({ table, pageLabel }: LogPage, report: Report, formatter: Formatter): Html {
  const caption = `${formatter.formatPeriod(report.period)} · ${pageLabel}`
  return html`
    <section class="log">
      <h2><span>${table.title}</span><span class="secondary">${caption}</span></h2>
      ${renderTable(table, formatter)}
    </section>
  `
}

export async function renderReportHtml(
  report: Report,
  { taxSummary, declaration, salesLog, expenses }: ReportTables,
  locale: Locale,
  reportProgress: ReportProgress,
): Promise<string> {
  const { t, formatter } = locale
  const firstSections = [
    renderHeader(report, locale),
    renderTaxSection(taxSummary, formatter),
    renderSignatures(locale),
    declaration && renderTaxSection(declaration, formatter),
  ]
  const logPages = [...listLogPages(salesLog), ...listLogPages(expenses)]
  const logSections: Html[] = []
  for (const page of logPages) {
    logSections.push(renderLogPage(page, report, formatter))
    if (logSections.length % PAGES_PER_BATCH === 0)
      await reportProgress(logSections.length / logPages.length)
  }
  return renderDocument({
    title: `${t('reports.document.title')} ${formatter.formatPeriod(report.period)}`,
    language: formatter.language,
    styles: STYLES,
    body: html`${firstSections}${logSections}`,
  })
}
