// The report of a period. The screen, the PDF and the workbook all show this one model.

import { multiplyDivide, sumBy } from './arithmetic'
import type { DaySummary } from './daySummary'
import { EXPENSE_CATEGORIES, type ExpenseCategory } from './expense'
import { PAYMENT_METHODS, type PaymentMethod } from './fields'
import type { HouseholdStatement } from './householdStatement'
import { listPeriods, type Period } from './period'
import type { Store } from './store'
import { buildTaxSummary, type TaxSummary } from './taxSummary'

export type ReportDay = DaySummary & { date: string }
export type Subtotal<Key> = { key: Key; amount: number }

export type CashSummary = {
  sales: number
  debtsCollected: number
  refunds: number
  expenses: number
  total: number
}

export type Report = {
  store: Store
  period: Period
  /** Every date of the period, oldest first. */
  days: ReportDay[]
  revenue: number
  invoiceCount: number
  averageSale: number
  discount: number
  revenueByMethod: Subtotal<PaymentMethod>[]
  expensesByCategory: Subtotal<ExpenseCategory>[]
  expenses: number
  net: number
  cash: CashSummary
  tax: TaxSummary
}

/** Returns the keys that have an amount, largest first. */
function listSubtotals<Key extends string>(
  keys: readonly Key[],
  dailyTotals: Partial<Record<Key, number>>[],
): Subtotal<Key>[] {
  return keys
    .map((key) => ({ key, amount: sumBy(dailyTotals, (totals) => totals[key] ?? 0) }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => b.amount - a.amount)
}

function summarizeCash(days: ReportDay[]): CashSummary {
  const sales = sumBy(days, (day) => day.revenueByMethod.cash ?? 0)
  const debtsCollected = sumBy(days, (day) => day.paymentsByMethod.cash ?? 0)
  const refunds = sumBy(days, (day) => day.refundsByMethod.cash ?? 0)
  const expenses = sumBy(days, (day) => day.expensesByMethod.cash ?? 0)
  const total = sales + debtsCollected - refunds - expenses
  return { sales, debtsCollected, refunds, expenses, total }
}

export function buildReport(
  store: Store,
  period: Period,
  days: ReportDay[],
  statement: HouseholdStatement | null,
): Report {
  const revenue = sumBy(days, (day) => day.revenue)
  const invoiceCount = sumBy(days, (day) => day.invoiceCount)
  const expensesByCategory = listSubtotals(
    EXPENSE_CATEGORIES,
    days.map((day) => day.expensesByCategory),
  )
  const expenses = sumBy(expensesByCategory, ({ amount }) => amount)
  return {
    store,
    period,
    days,
    revenue,
    invoiceCount,
    averageSale: invoiceCount === 0 ? 0 : multiplyDivide(revenue, 1, invoiceCount),
    discount: sumBy(days, (day) => day.discount),
    revenueByMethod: listSubtotals(
      PAYMENT_METHODS,
      days.map((day) => day.revenueByMethod),
    ),
    expensesByCategory,
    expenses,
    net: revenue - expenses,
    cash: summarizeCash(days),
    tax: buildTaxSummary(store, period, days, statement),
  }
}

/**
 * Returns revenue by month for a year, and by day otherwise. The series starts at its first
 * revenue and omits empty periods after `today`.
 */
export function listRevenueSeries({ period, days }: Report, today: string): Subtotal<Period>[] {
  const from = days.find(({ revenue }) => revenue > 0)?.date ?? period.from
  return listPeriods(period.type === 'year' ? 'month' : 'day', { from, to: period.to })
    .map((key) => {
      const keyDays = days.filter(({ date }) => key.from <= date && date <= key.to)
      return { key, amount: sumBy(keyDays, ({ revenue }) => revenue) }
    })
    .filter(({ key, amount }) => key.from <= today || amount > 0)
}

/** Returns the statement if `report` is of a quarter for which form 01/CNKD is filed. */
export function getDeclaration({ period, tax }: Report): HouseholdStatement | null {
  return period.type === 'quarter' && tax.statement?.isLiable ? tax.statement : null
}
