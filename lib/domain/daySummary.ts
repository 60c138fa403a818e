// The totals of one business date. Reports and Home read these and never the invoices.

import { addToTotal } from './arithmetic'
import type { Expense, ExpenseCategory } from './expense'
import { TAX_CATEGORIES, type PaymentMethod, type TaxCategory, type TenderMethod } from './fields'
import type { Invoice } from './invoice'

type Totals<Key extends string> = Partial<Record<Key, number>>

export type TaxGroup = {
  taxCategory: TaxCategory
  taxRate: number
  revenue: number
  taxAmount: number
}

export type DaySummary = {
  /** Sales that are not void. */
  invoiceCount: number
  revenue: number
  discount: number
  /** One group for each category and rate, ordered by both. */
  taxGroups: TaxGroup[]
  revenueByMethod: Totals<PaymentMethod>
  /** Debt payments received on this date, less the ones taken back as mistakes. */
  paymentsByMethod: Totals<TenderMethod>
  /** Money returned to customers on this date. */
  refundsByMethod: Totals<TenderMethod>
  expensesByCategory: Totals<ExpenseCategory>
  expensesByMethod: Totals<TenderMethod>
}

/** 1 adds a record to a total and -1 removes it. */
export type Sign = 1 | -1

export function createEmptyDaySummary(): DaySummary {
  return {
    invoiceCount: 0,
    revenue: 0,
    discount: 0,
    taxGroups: [],
    revenueByMethod: {},
    paymentsByMethod: {},
    refundsByMethod: {},
    expensesByCategory: {},
    expensesByMethod: {},
  }
}

/** Adds `addend` to the group of its category and rate, and drops a group that reaches zero. */
export function addToTaxGroups(groups: TaxGroup[], addend: TaxGroup): void {
  let group = groups.find(
    ({ taxCategory, taxRate }) => taxCategory === addend.taxCategory && taxRate === addend.taxRate,
  )
  if (!group) {
    group = { ...addend, revenue: 0, taxAmount: 0 }
    groups.push(group)
    groups.sort(
      (a, b) =>
        TAX_CATEGORIES.indexOf(a.taxCategory) - TAX_CATEGORIES.indexOf(b.taxCategory) ||
        a.taxRate - b.taxRate,
    )
  }
  group.revenue += addend.revenue
  group.taxAmount += addend.taxAmount
  if (group.revenue === 0 && group.taxAmount === 0) groups.splice(groups.indexOf(group), 1)
}

export function addSaleToSummary(summary: DaySummary, invoice: Invoice, sign: Sign): void {
  summary.invoiceCount += sign
  summary.revenue += sign * invoice.total
  summary.discount += sign * invoice.discount
  addToTotal(summary.revenueByMethod, invoice.paymentMethod, sign * invoice.total)
  for (const { taxCategory, taxRate, lineTotal, discountShare, taxAmount } of invoice.lines) {
    addToTaxGroups(summary.taxGroups, {
      taxCategory,
      taxRate,
      revenue: sign * (lineTotal - discountShare),
      taxAmount: sign * taxAmount,
    })
  }
}

export function addExpenseToSummary(summary: DaySummary, expense: Expense, sign: Sign): void {
  addToTotal(summary.expensesByCategory, expense.category, sign * expense.amount)
  addToTotal(summary.expensesByMethod, expense.method, sign * expense.amount)
}
