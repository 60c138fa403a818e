// The text of an invoice, from which both the receipt and the PDF are laid out.

import type { TFunction } from 'i18next'
import { getYear } from '../domain/businessDate'
import type { Invoice, InvoiceLine } from '../domain/invoice'
import type { InvoiceView } from '../domain/receivables'
import { getTaxYear, type Store } from '../domain/store'
import { getTransferRequest } from '../domain/vietQr'
import type { Formatter } from '../i18n/formatter'

export type Figure = { label: string; value: string }

export type InvoiceDocument = ReturnType<typeof buildInvoiceDocument>

export type DocumentContext = { store: Store; t: TFunction; formatter: Formatter }

function isHouseholdInvoice({ businessDate }: Invoice, store: Store): boolean {
  return getTaxYear(store, getYear(businessDate)).taxMethod === 'vietnamHousehold'
}

function listStoreDetails({ store, t }: DocumentContext): string[] {
  const { address, phone, taxId } = store
  return [
    address,
    phone && t('printing.document.phone', { phone }),
    taxId && t('printing.document.taxId', { taxId }),
  ].filter(Boolean)
}

function describeLine(line: InvoiceLine, { t, formatter }: DocumentContext) {
  return {
    name: line.nameSnapshot || t('common.quickSale'),
    note: line.note,
    quantity: formatter.formatQuantity(line.qtyThousandths, line.unit),
    unitPrice: formatter.formatPlainMoney(line.unitPrice),
    lineTotal: formatter.formatPlainMoney(line.lineTotal),
  }
}

function getTaxLabel({ lines }: Invoice, { t, formatter }: DocumentContext): string {
  const [rate, ...otherRates] = new Set(lines.map((line) => line.taxRate))
  return rate !== undefined && otherRates.length === 0
    ? t('printing.document.taxIncludedAtRate', { rate: formatter.formatPercent(rate) })
    : t('printing.document.taxIncluded')
}

function listSubtotals(invoice: Invoice, context: DocumentContext): Figure[] {
  const { store, t, formatter } = context
  const figures: Figure[] = []
  const addFigure = (label: string, amount: number) =>
    figures.push({ label, value: formatter.formatPlainMoney(amount) })
  if (invoice.kind === 'sale') addFigure(t('printing.document.subtotal'), invoice.subtotal)
  if (invoice.discount > 0) addFigure(t('printing.document.discount'), -invoice.discount)
  if (invoice.taxTotal > 0 && !isHouseholdInvoice(invoice, store)) {
    addFigure(getTaxLabel(invoice, context), invoice.taxTotal)
  }
  return figures
}

function listPayments(view: InvoiceView, { t, formatter }: DocumentContext): Figure[] {
  const { paymentMethod } = view.invoice
  const method = {
    label: t('printing.document.paymentMethod'),
    value: t(`common.paymentMethod.${paymentMethod}`),
  }
  if (paymentMethod !== 'credit' || view.paidAmount === 0) return [method]
  const paid = {
    label: t('printing.document.paid'),
    value: formatter.formatPlainMoney(view.paidAmount),
  }
  return [method, paid]
}

/** A settled credit invoice states its balance of 0, as the customer's proof of payment. */
function getAmountDue(view: InvoiceView, { t, formatter }: DocumentContext): Figure | null {
  if (view.refundDue > 0) {
    return { label: t('printing.document.refundDue'), value: formatter.formatMoney(view.refundDue) }
  }
  if (view.invoice.paymentMethod !== 'credit' || view.invoiceVoid) return null
  return { label: t('printing.document.balanceDue'), value: formatter.formatMoney(view.balanceDue) }
}

function getTransfer({ invoice, balanceDue }: InvoiceView, { store, t }: DocumentContext) {
  const request = getTransferRequest(store, balanceDue, invoice.number)
  if (!request) return null
  const { payload, bankName, accountNumber, accountName, memo } = request
  return {
    title: t('bankTransfer.scanToPay'),
    payload,
    details: [`${bankName} ${accountNumber}`, accountName, t('bankTransfer.memo', { memo })],
  }
}

export function buildInvoiceDocument(
  view: InvoiceView,
  customerName: string | undefined,
  context: DocumentContext,
) {
  const { store, t, formatter } = context
  const { invoice, invoiceVoid } = view
  const thanks = t('printing.document.thanks')
  return {
    storeName: store.name,
    storeDetails: listStoreDetails(context),
    title: invoice.kind === 'sale' ? t('printing.document.title') : t('common.openingBalance'),
    number: invoice.number,
    dateTime: formatter.formatDateTime(invoice.createdAt),
    customer: customerName ? { label: t('printing.document.customer'), value: customerName } : null,
    voidNotice: invoiceVoid && { title: t('printing.document.void'), reason: invoiceVoid.reason },
    lines: invoice.lines.map((line) => describeLine(line, context)),
    subtotals: listSubtotals(invoice, context),
    total: { label: t('common.total'), value: formatter.formatMoney(invoice.total) },
    payments: listPayments(view, context),
    amountDue: getAmountDue(view, context),
    transfer: getTransfer(view, context),
    footer: isHouseholdInvoice(invoice, store)
      ? [thanks, t('printing.document.notEInvoice')]
      : [thanks],
  }
}
