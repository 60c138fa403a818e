// Renders a book as the HTML of its PDF.

import { sumBy } from '../../domain/arithmetic'
import { createFormatter, type Formatter } from '../../i18n/formatter'
import { colors } from '../../theme/tokens'
import { html, renderDocument, type Html } from '../html'
import { countTextLines, paginateRows } from '../pagination'
import type { Book, BookRow } from './book'
import { BOOK_LAYOUTS, DESCRIPTION_WIDTH, type BookLayout } from './bookLayout'

const PAGE_CAPACITY = { firstPage: 30, laterPages: 38, lastPageFooter: 6 }

const STYLES = `
  body { font: 13px/17px 'Times New Roman', 'Noto Serif', serif; }
  p { margin: 0; }
  h1 { margin-top: 12px; font-size: 16px; line-height: 22px; }
  th, td, .total td { padding: 2px 6px; border: 1px solid ${colors.primary}; vertical-align: middle; }
  th { background: none; color: inherit; font-size: 13px; font-weight: 700; }
  th, .center, .date, .subtotal .description, .total .description { text-align: center; }
  table { width: calc(100% - 1px); }
  table + table { break-before: page; }
  .letters th { font-weight: 400; }
  .masthead { display: flex; gap: 24px; }
  .taxpayer { flex: 1; font-weight: 700; }
  .form { width: 270px; }
  .italic { font-style: italic; }
  .amount { text-align: right; white-space: nowrap; }
  .signature { width: 300px; margin: 12px 0 0 auto; break-inside: avoid; }
`

function renderLines(lines: readonly string[]): Html[] {
  return lines.map((line) => html`<p>${line}</p>`)
}

function renderHeading(book: Book): Html {
  const [formName, ...formSource] = book.formLines
  return html`
    <div class="masthead">
      <div class="taxpayer">${renderLines(book.taxpayerLines)}</div>
      <div class="form center">
        <b>${formName}</b>
        <div class="italic">${renderLines(formSource)}</div>
      </div>
    </div>
    <h1 class="center">${book.title}</h1>
    <div class="center">${renderLines(book.subtitleLines)}</div>
    <p class="right italic">${book.unitLine}</p>
  `
}

function renderTableHead({ columns, headerRows }: BookLayout): Html {
  const totalWidth = sumBy(columns, ({ width }) => width)
  const headerCells = headerRows.map((cells) =>
    cells.map(
      ({ text, columnSpan = 1, rowSpan = 1 }) =>
        html`<th colspan="${columnSpan}" rowspan="${rowSpan}">${text}</th>`,
    ),
  )
  return html`
    <colgroup>
      ${columns.map(({ width }) => html`<col width="${(width / totalWidth) * 100}%" />`)}
    </colgroup>
    <thead>
      ${headerCells.map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
      <tr class="letters">
        ${columns.map(({ letter }) => html`<th>${letter}</th>`)}
      </tr>
    </thead>
  `
}

function renderRow(row: BookRow, { columns }: BookLayout, formatter: Formatter): Html {
  const texts = {
    documentNumber: null,
    date: row.date && formatter.formatDate(row.date),
    description: row.description,
    amount: row.amount !== null && formatter.formatPlainMoney(row.amount),
  }
  const cells = columns.map(({ field }) => html`<td class="${field}">${texts[field]}</td>`)
  return html`<tr class="${row.style}">
    ${cells}
  </tr>`
}

function renderSignature({ signature }: Book): Html {
  return html`
    <div class="signature center">
      <p class="italic">${signature.date}</p>
      <b>${renderLines(signature.titleLines)}</b>
      <p class="italic">${signature.hint}</p>
    </div>
  `
}

export function renderBookHtml(book: Book): string {
  const layout = BOOK_LAYOUTS[book.form]
  const formatter = createFormatter('vi', { currency: 'VND', timeZone: 'Asia/Ho_Chi_Minh' })
  const countLines = ({ description }: BookRow) => countTextLines(description, DESCRIPTION_WIDTH)
  const tables = paginateRows(book.rows, countLines, PAGE_CAPACITY).map(
    (rows) => html`
      <table>
        ${renderTableHead(layout)}
        <tbody>
          ${rows.map((row) => renderRow(row, layout, formatter))}
        </tbody>
      </table>
    `,
  )
  const note = book.note && html`<p class="italic">${book.note}</p>`
  return renderDocument({
    title: book.formLines[0],
    language: 'vi',
    styles: STYLES,
    body: html`${[renderHeading(book), tables, note, renderSignature(book)]}`,
  })
}
