// Groups the Sales Log by business date, and defines its date filters.

import { sumBy } from './arithmetic'
import { addDays, type DateRange } from './businessDate'
import { getPeriod, getPreviousPeriod } from './period'
import type { InvoiceView } from './receivables'

export const DATE_PRESETS = ['today', 'yesterday', 'thisWeek', 'thisMonth', 'lastMonth'] as const

export type DatePreset = (typeof DATE_PRESETS)[number]
/** `saleCount` and `revenue` exclude void invoices and opening balances, as reports do. */
export type DayTotals = { saleCount: number; voidCount: number; revenue: number }

export function calculateDayTotals(views: readonly InvoiceView[]): DayTotals {
  const sales = views.filter(({ invoice, status }) => invoice.kind === 'sale' && status !== 'void')
  return {
    saleCount: sales.length,
    voidCount: views.filter(({ status }) => status === 'void').length,
    revenue: sumBy(sales, ({ invoice }) => invoice.total),
  }
}

/** Keeps the order of `views`. */
export function groupByBusinessDate(views: readonly InvoiceView[]): Map<string, InvoiceView[]> {
  const viewsByDate = new Map<string, InvoiceView[]>()
  for (const view of views) {
    const dayViews = viewsByDate.get(view.invoice.businessDate) ?? []
    dayViews.push(view)
    viewsByDate.set(view.invoice.businessDate, dayViews)
  }
  return viewsByDate
}

/** A week starts on Monday. */
export function getPresetRange(preset: DatePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return getPeriod('day', today)
    case 'yesterday':
      return getPeriod('day', addDays(today, -1))
    case 'thisWeek': {
      const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7
      return { from: addDays(today, -daysSinceMonday), to: today }
    }
    case 'thisMonth':
      return getPeriod('month', today)
    case 'lastMonth':
      return getPreviousPeriod(getPeriod('month', today))
  }
}
