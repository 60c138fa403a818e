// Lays out an invoice as the HTML of an A4 PDF.

import type { TFunction } from 'i18next'
import { toSvgPathData } from '../printing/bitmap'
import { createQrBitmap } from '../printing/qrBitmap'
import { colors } from '../theme/tokens'
import { html, renderDocument, type Html } from './html'
import type { Figure, InvoiceDocument } from './invoiceDocument'

const STYLES = `
  .heading { flex: none; text-align: right; }
  .heading h1 { text-transform: uppercase; }
  .void { margin-bottom: 16px; padding: 10px 14px; border: 2px solid; border-radius: 8px; color: ${colors.error}; }
  .void strong { display: block; font-size: 20px; line-height: 26px; letter-spacing: 1px; }
  .customer { margin-bottom: 16px; }
  .customer strong { font-size: 14px; }
  .item { width: 50%; }
  .summary { display: flex; align-items: flex-start; gap: 32px; margin-top: 12px; break-inside: avoid; }
  .figures { flex: none; width: 300px; margin-left: auto; }
  .figures td { border-bottom: 0; padding: 4px 6px; }
  .figures .total td { padding: 8px 6px; font-size: 15px; line-height: 20px; }
  .due td { background: ${colors.inset}; padding: 8px 6px; font-weight: 700; }
  .transfer { max-width: 280px; padding: 12px 20px; border: 1px solid ${colors.border}; border-radius: 12px; text-align: center; }
  .transfer svg { width: 148px; height: 148px; margin: 14px 0 10px; }
  footer { margin-top: 28px; text-align: center; }
`

function renderHeader(document: InvoiceDocument): Html {
  return html`<header>
    <div>
      <h1>${document.storeName}</h1>
      ${document.storeDetails.map((detail) => html`<p class="secondary">${detail}</p>`)}
    </div>
    <div class="heading">
      <h1>${document.title}</h1>
      <p><strong>${document.number}</strong></p>
      <p class="secondary">${document.dateTime}</p>
    </div>
  </header>`
}

function renderVoidNotice({ voidNotice }: InvoiceDocument): Html | null {
  return (
    voidNotice &&
    html`<div class="void"><strong>${voidNotice.title}</strong>${voidNotice.reason}</div>`
  )
}

function renderCustomer({ customer }: InvoiceDocument): Html | null {
  if (!customer) return null
  return html`<div class="customer">
    <p class="secondary">${customer.label}</p>
    <p><strong>${customer.value}</strong></p>
  </div>`
}

function renderLines({ lines }: InvoiceDocument, t: TFunction): Html | null {
  if (lines.length === 0) return null
  const rows = lines.map(
    (line) =>
      html`<tr>
        <td>
          ${line.name}
          <div class="secondary">${line.note}</div>
        </td>
        <td class="number">${line.quantity}</td>
        <td class="number">${line.unitPrice}</td>
        <td class="number">${line.lineTotal}</td>
      </tr>`,
  )
  return html`<table>
    <thead>
      <tr>
        <th class="item">${t('printing.document.item')}</th>
        <th class="number">${t('printing.document.quantity')}</th>
        <th class="number">${t('printing.document.unitPrice')}</th>
        <th class="number">${t('printing.document.lineTotal')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`
}

function renderTransfer({ transfer }: InvoiceDocument): Html | null {
  if (!transfer) return null
  const code = createQrBitmap(transfer.payload, 1)
  return html`<div class="transfer">
    <p><strong>${transfer.title}</strong></p>
    <svg viewBox="0 0 ${code.width} ${code.height}"><path d="${toSvgPathData(code)}" /></svg>
    ${transfer.details.map((detail) => html`<p>${detail}</p>`)}
  </div>`
}

function renderFigure({ label, value }: Figure, className = ''): Html {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`
}

function renderFigures({ subtotals, total, payments, amountDue }: InvoiceDocument): Html {
  const rows = [
    ...subtotals.map((figure) => renderFigure(figure)),
    renderFigure(total, 'total'),
    ...payments.map((figure) => renderFigure(figure)),
    amountDue && renderFigure(amountDue, 'due'),
  ]
  return html`<table class="figures">
    ${rows}
  </table>`
}

export function renderInvoiceHtml(
  document: InvoiceDocument,
  t: TFunction,
  language: string,
): string {
  const sections = [
    renderHeader(document),
    renderVoidNotice(document),
    renderCustomer(document),
    renderLines(document, t),
    html`<div class="summary">${renderTransfer(document)}${renderFigures(document)}</div>`,
    html`<footer class="secondary">${document.footer.map((text) => html`<p>${text}</p>`)}</footer>`,
  ]
  return renderDocument({
    title: document.number,
    language,
    body: html`${sections}`,
    styles: STYLES,
  })
}
