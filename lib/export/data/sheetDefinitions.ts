// The sheets of the data export and their columns. The row builders follow this order.

import type { TFunction } from 'i18next'
import type { SheetDefinition } from './workbookWriter'
import type { ColumnType } from './worksheetXml'

const SHORT_TEXT = ['text', 10] as const
const TEXT = ['text', 20] as const
const LONG_TEXT = ['text', 36] as const
const MONEY = ['money', 16] as const
const QUANTITY = ['quantity', 10] as const

const COLUMN_FORMATS = {
  amount: MONEY,
  archived: SHORT_TEXT,
  balanceDue: MONEY,
  barcode: TEXT,
  category: TEXT,
  cost: MONEY,
  customer: TEXT,
  date: ['date', 12],
  discount: MONEY,
  invoice: TEXT,
  lineTotal: MONEY,
  lowStockAt: QUANTITY,
  method: TEXT,
  name: LONG_TEXT,
  note: LONG_TEXT,
  onHand: QUANTITY,
  paid: MONEY,
  phone: TEXT,
  price: MONEY,
  product: LONG_TEXT,
  quantity: QUANTITY,
  reason: TEXT,
  refundDue: MONEY,
  sku: TEXT,
  status: TEXT,
  subtotal: MONEY,
  tax: MONEY,
  taxCategory: TEXT,
  taxRate: ['number', 10],
  time: SHORT_TEXT,
  total: MONEY,
  tracksStock: SHORT_TEXT,
  type: TEXT,
  unit: SHORT_TEXT,
  unitPrice: MONEY,
  voidReason: LONG_TEXT,
} as const satisfies Record<string, readonly [type: ColumnType, width: number]>

// prettier-ignore
const SHEET_COLUMNS = {
  products: ['name', 'sku', 'barcode', 'unit', 'price', 'cost', 'taxCategory', 'tracksStock', 'onHand', 'lowStockAt', 'archived'],
  customers: ['customer', 'phone', 'balanceDue', 'refundDue'],
  invoices: ['invoice', 'date', 'time', 'type', 'status', 'customer', 'method', 'subtotal', 'discount', 'tax', 'total', 'paid', 'balanceDue', 'voidReason'],
  invoiceLines: ['invoice', 'date', 'status', 'product', 'sku', 'quantity', 'unit', 'unitPrice', 'lineTotal', 'discount', 'taxCategory', 'taxRate', 'tax', 'note'],
  payments: ['date', 'time', 'type', 'invoice', 'customer', 'method', 'amount'],
  stockMovements: ['date', 'time', 'product', 'sku', 'reason', 'quantity', 'invoice', 'note'],
  expenses: ['date', 'category', 'amount', 'method', 'note'],
} as const satisfies Record<string, readonly (keyof typeof COLUMN_FORMATS)[]>

export type SheetId = keyof typeof SHEET_COLUMNS

export function defineSheets<Id extends SheetId>(
  t: TFunction,
  sheetIds: readonly Id[],
): Record<Id, SheetDefinition> {
  const entries = sheetIds.map((sheetId: SheetId) => {
    const columns = SHEET_COLUMNS[sheetId].map((columnId) => {
      const [type, width] = COLUMN_FORMATS[columnId]
      return { header: t(`dataExport.column.${columnId}`), type, width }
    })
    return [sheetId, { name: t(`dataExport.sheet.${sheetId}`), columns }]
  })
  return Object.fromEntries(entries)
}
