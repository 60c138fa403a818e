// The storage layout of the records and of the data derived from them.

import type { Cart, Draft } from '../domain/cart'
import type { Customer } from '../domain/customer'
import { createEmptyDaySummary } from '../domain/daySummary'
import type { Expense } from '../domain/expense'
import type { PaymentMethod } from '../domain/fields'
import type { Invoice } from '../domain/invoice'
import type { MovementReason, Product, StockMovement } from '../domain/product'
import type { InvoiceRecords, InvoiceStatus } from '../domain/receivables'
import type { Member, Store } from '../domain/store'
import {
  defineKey,
  defineTable,
  getBucketIndex,
  listBucketIndexes,
  type StorageKey,
} from './storage'
import { defineTimelines } from './timeline'

export type Bucket<Value> = Record<string, Value>

type BucketedTable<Value> = {
  getKey(id: string): StorageKey<Bucket<Value>>
  listKeys(): StorageKey<Bucket<Value>>[]
}

/** A map from id to value, spread over `bucketCount` keys. */
function defineBuckets<Value>(
  table: string,
  bucketCount: number,
  prefix = '',
): BucketedTable<Value> {
  const getKey = defineTable<Bucket<Value>>(table, () => ({}))
  return {
    getKey: (id) => getKey(`${prefix}${getBucketIndex(id, bucketCount)}`),
    listKeys: () => listBucketIndexes(bucketCount).map((index) => getKey(`${prefix}${index}`)),
  }
}

// Records

/** A void, payment or refund can arrive before its invoice, so `invoice` can be null. */
export type InvoiceEntry = Omit<InvoiceRecords, 'invoice'> & {
  invoice: Invoice | null
  /** The indexes of the invoice's rows in the sales log and in the customer's log. */
  salesLogIndex?: number
  customerLogIndex?: number
}

export const storeKey = defineKey<Store | null>('store', () => null)
export const membersKey = defineKey<Record<string, Member>>('members', () => ({}))
export const productBuckets = defineBuckets<Product>('products', 128)
export const customerBuckets = defineBuckets<Customer>('customers', 32)
export const getDraftKey = defineTable<Draft | null>('draft', () => null)
export const getExpenseKey = defineTable<Expense | null>('expense', () => null)
export const getStockMovementKey = defineTable<StockMovement | null>('stockMovement', () => null)
export const getInvoiceKey = defineTable<InvoiceEntry>('invoice', () => ({
  invoice: null,
  invoiceVoid: null,
  payments: [],
  refunds: [],
}))

// Derived totals

/** `isLow` is 1 while the product counts in `lowStockCount`. */
export type StockLevel = [onHandThousandths: number, invoiceLineCount: number, isLow: 0 | 1]
export type CustomerBalance = { balanceDue: number; refundDue: number }
export type ProductSales = [qtyThousandths: number, revenue: number]

export const storeTotalsKey = defineKey('storeTotals', () => ({
  productCount: 0,
  lowStockCount: 0,
  receivables: 0,
}))
export const getDaySummaryKey = defineTable('daySummary', createEmptyDaySummary)
/** Holds the month's sales only, and no payments, refunds or expenses. */
export const getMonthSummaryKey = defineTable('monthSummary', createEmptyDaySummary)
export const stockBuckets = defineBuckets<StockLevel>('stock', 128)
export const balanceBuckets = defineBuckets<CustomerBalance>('balances', 32)

export function getDaySalesBuckets(date: string): BucketedTable<ProductSales> {
  return defineBuckets('productSales', 16, `${date}/`)
}

export function getMonthSalesBuckets(month: string): BucketedTable<ProductSales> {
  return defineBuckets('productSales', 128, `${month}/`)
}

export function getYearSalesBuckets(year: number): BucketedTable<ProductSales> {
  return defineBuckets('productSales', 256, `${year}/`)
}

// Derived indexes

export type LogTag = `${InvoiceStatus}/${PaymentMethod}`
/** `revenue` is 0 for a void invoice and for an opening balance. */
export type LogRow = [invoiceId: string, createdAt: number, tag: LogTag, revenue: number]
export type CustomerLogRow = [...row: LogRow, businessDate: string, kind: Invoice['kind']]
/** `refId` is an invoice id for `sale` and `void`, and a stock movement id otherwise. */
export type MovementRow = [
  refId: string,
  at: number,
  reason: MovementReason,
  qtyThousandths: number,
]
export type PaymentRow = [paymentId: string, paidAt: number, invoiceId: string]

const INVOICE_NUMBERS_PER_KEY = 50

/** The months that have sales, oldest first. */
export const salesMonthsKey = defineKey<string[]>('salesMonths', () => [])
/** One timeline for each month, partitioned by business date. Holds no opening balances. */
export const getSalesLog = defineTimelines('salesLog', (row: LogRow) => row[2])
/** One timeline for each customer, partitioned by month. */
export const getCustomerLog = defineTimelines('customerLog', (row: CustomerLogRow) => row[2])
export const getCustomerPayments = defineTimelines<PaymentRow>('customerPayments')
/** One timeline for each product, partitioned by month. */
export const getProductMovements = defineTimelines<MovementRow>('productMovements')

// These timelines are partitioned by month.
export const paymentLog = defineTimelines<PaymentRow>('paymentLog')('store')
export const openingBalanceIds = defineTimelines<string>('openingBalanceIds')('store')
export const stockMovementIds = defineTimelines<string>('stockMovementIds')('store')
/** An expense stays listed under each month that it was ever dated in. */
export const expenseIds = defineTimelines<string>('expenseIds')('store')

/** The drafts that are not deleted. */
export const draftIdsKey = defineKey<string[]>('draftIds', () => [])
/** The ids of the invoices that a payment group settled. */
export const getPaymentGroupKey = defineTable<string[]>('paymentGroup', () => [])
/** For each device code, the ids of the devices whose invoices use it. */
export const deviceCodesKey = defineKey<Record<string, string[]>>('deviceCodes', () => ({}))

const getInvoiceNumbersKey = defineTable<Record<number, string>>('invoiceNumbers', () => ({}))

/** Maps sequences to invoice ids. */
export function getInvoiceNumberKey(deviceCode: string, sequence: number) {
  return getInvoiceNumbersKey(`${deviceCode}/${Math.floor(sequence / INVOICE_NUMBERS_PER_KEY)}`)
}

// State of this device, which is never synced

export type DeviceIdentity = { deviceId: string; deviceCode: string; nextInvoiceNo: number }

export const deviceIdentityKey = defineKey<DeviceIdentity | null>('deviceIdentity', () => null)
export const cartKey = defineKey<Cart | null>('cart', () => null)
export const bestSellersKey = defineKey('bestSellers', () => ({
  date: '',
  productIds: [] as string[],
}))
/** False until the first download has ended. Stock, balances and reports are incomplete until then. */
export const isHistoryCompleteKey = defineKey('isHistoryComplete', () => false)
