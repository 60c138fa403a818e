// Builds the rows of the data export, in the column order of sheetDefinitions.ts.

import type { TFunction } from 'i18next'
import type { CustomerView } from '../../database/queries/customers'
import type { PaymentView } from '../../database/queries/payments'
import type { Expense } from '../../domain/expense'
import type { Product, StockMovement } from '../../domain/product'
import type { InvoiceView } from '../../domain/receivables'
import type { CellValue } from './worksheetXml'

type Row = CellValue[]

export type RowContext = {
  labels: ReturnType<typeof readLabels>
  formatTime: (epochMs: number) => string
  /** Deleted products and customers are included, because records keep referring to them. */
  products: Map<string, Product>
  customerNames: Map<string, string>
}

/** Read once, since a call of `t` for each of a million cells would be slow. */
export function readLabels(t: TFunction) {
  return {
    ...t('dataExport.value', { returnObjects: true }),
    category: t('common.expenseCategory', { returnObjects: true }),
    method: t('common.paymentMethod', { returnObjects: true }),
    reason: t('common.movementReason', { returnObjects: true }),
    status: t('common.invoiceStatus', { returnObjects: true }),
    taxCategory: t('common.taxCategory', { returnObjects: true }),
    openPrice: t('products.openPrice'),
    quickSale: t('common.quickSale'),
  }
}

export function buildProductRow(
  { labels }: RowContext,
  product: Product,
  onHandThousandths: number,
): Row {
  return [
    product.name,
    product.sku,
    product.barcode,
    product.unit,
    product.price ?? labels.openPrice,
    product.cost,
    labels.taxCategory[product.taxCategory],
    product.tracksStock ? labels.yes : labels.no,
    product.tracksStock ? onHandThousandths : null,
    product.lowStockAtThousandths,
    product.archived ? labels.yes : labels.no,
  ]
}

export function buildCustomerRow({ customer, balanceDue, refundDue }: CustomerView): Row {
  return [customer.name, customer.phone, balanceDue, refundDue]
}

export function buildInvoiceRow(
  { labels, formatTime, customerNames }: RowContext,
  view: InvoiceView,
): Row {
  const { invoice } = view
  return [
    invoice.number,
    invoice.businessDate,
    formatTime(invoice.createdAt),
    labels.invoiceKind[invoice.kind],
    labels.status[view.status],
    customerNames.get(invoice.customerId ?? '') ?? null,
    labels.method[invoice.paymentMethod],
    invoice.subtotal,
    invoice.discount,
    invoice.taxTotal,
    invoice.total,
    view.paidAmount,
    view.balanceDue,
    view.invoiceVoid?.reason ?? null,
  ]
}

export function buildLineRows(
  { labels, products }: RowContext,
  { invoice, status }: InvoiceView,
): Row[] {
  return invoice.lines.map((line) => [
    invoice.number,
    invoice.businessDate,
    labels.status[status],
    line.nameSnapshot || labels.quickSale,
    products.get(line.productId ?? '')?.sku ?? null,
    line.qtyThousandths,
    line.unit,
    line.unitPrice,
    line.lineTotal,
    line.discountShare,
    labels.taxCategory[line.taxCategory],
    line.taxRate,
    line.taxAmount,
    line.note,
  ])
}

/** The movements of a sale, followed by those of its void. */
export function buildSaleMovementRows(
  { labels, formatTime, products }: RowContext,
  { invoice, invoiceVoid }: InvoiceView,
): Row[] {
  const lines = invoice.lines.filter(({ productId, tracksStock }) => productId && tracksStock)
  const buildRows = (reason: 'sale' | 'void', date: string, at: number): Row[] => {
    const time = formatTime(at)
    return lines.map(({ productId, nameSnapshot, qtyThousandths }) => [
      date,
      time,
      nameSnapshot,
      products.get(productId ?? '')?.sku ?? null,
      labels.reason[reason],
      reason === 'sale' ? -qtyThousandths : qtyThousandths,
      invoice.number,
    ])
  }
  return [
    ...buildRows('sale', invoice.businessDate, invoice.createdAt),
    ...(invoiceVoid ? buildRows('void', invoiceVoid.voidedDate, invoiceVoid.voidedAt) : []),
  ]
}

export function buildAdjustmentRow(
  { labels, formatTime, products }: RowContext,
  movement: StockMovement,
): Row {
  const product = products.get(movement.productId)
  return [
    movement.businessDate,
    formatTime(movement.at),
    product?.name ?? null,
    product?.sku ?? null,
    labels.reason[movement.reason],
    movement.qtyThousandths,
    null,
    movement.note,
  ]
}

/** A payment, followed by its refunds as negative amounts. */
export function buildPaymentRows(
  { labels, formatTime, customerNames }: RowContext,
  { payment, refunds, invoiceNumber }: PaymentView,
): Row[] {
  const customerName = customerNames.get(payment.customerId) ?? null
  const paymentRow = [
    payment.paidDate,
    formatTime(payment.paidAt),
    labels.paymentKind.payment,
    invoiceNumber,
    customerName,
    labels.method[payment.method],
    payment.amount,
  ]
  const refundRows = refunds.map((refund) => [
    refund.refundedDate,
    formatTime(refund.refundedAt),
    labels.paymentKind[refund.reason],
    invoiceNumber,
    customerName,
    labels.method[refund.method],
    -refund.amount,
  ])
  return [paymentRow, ...refundRows]
}

export function buildExpenseRow(
  { labels }: RowContext,
  { date, category, amount, method, note }: Expense,
): Row {
  return [date, labels.category[category], amount, labels.method[method], note]
}
