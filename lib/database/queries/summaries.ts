// Reads per-day summaries and per-product sales totals.

import { getMonth, getYear, listDates, type DateRange } from '../../domain/businessDate'
import type { DaySummary } from '../../domain/daySummary'
import { getPeriod, listPeriods } from '../../domain/period'
import {
  getDaySalesBuckets,
  getDaySummaryKey,
  getMonthSalesBuckets,
  getMonthSummaryKey,
  getYearSalesBuckets,
  type ProductSales,
} from '../tables'
import type { Reader } from '../transaction'

export type DatedSummary = DaySummary & { date: string }
export type ProductSalesTotal = { productId: string; qtyThousandths: number; revenue: number }

/** Returns one summary for each date of `range`, oldest first. */
export async function readDaySummaries(reader: Reader, range: DateRange): Promise<DatedSummary[]> {
  const dates = listDates(range)
  const summaries = await reader.getMany(dates.map(getDaySummaryKey))
  return summaries.map((summary, index) => ({ ...summary, date: dates[index] ?? range.from }))
}

export function readDaySummary(reader: Reader, date: string): Promise<DaySummary> {
  return reader.get(getDaySummaryKey(date))
}

/** Returns the sales of each month of `year`, dated on the first day of the month. */
export async function readMonthSummaries(reader: Reader, year: number): Promise<DatedSummary[]> {
  const months = Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  )
  const summaries = await reader.getMany(months.map(getMonthSummaryKey))
  return summaries.map((summary, index) => ({ ...summary, date: `${months[index]}-01` }))
}

/** Uses the totals of a whole year or month where `range` is one, and the days' totals elsewhere. */
function listSalesKeys(range: DateRange) {
  const year = getPeriod('year', range.from)
  if (range.from === year.from && range.to === year.to)
    return getYearSalesBuckets(getYear(year.from)).listKeys()
  return listPeriods('month', range).flatMap((month) => {
    if (range.from <= month.from && month.to <= range.to)
      return getMonthSalesBuckets(getMonth(month.from)).listKeys()
    const dates = listDates(month).filter((date) => date >= range.from && date <= range.to)
    return dates.flatMap((date) => getDaySalesBuckets(date).listKeys())
  })
}

/** Returns the products sold in `range`, in no particular order. Void sales are excluded. */
export async function readProductSales(
  reader: Reader,
  range: DateRange,
): Promise<ProductSalesTotal[]> {
  const totals = new Map<string, ProductSalesTotal>()
  for (const bucket of await reader.getMany(listSalesKeys(range))) {
    for (const productId in bucket) {
      const sales = bucket[productId] as ProductSales
      let total = totals.get(productId)
      if (!total) totals.set(productId, (total = { productId, qtyThousandths: 0, revenue: 0 }))
      total.qtyThousandths += sales[0]
      total.revenue += sales[1]
    }
  }
  return [...totals.values()].filter(({ qtyThousandths }) => qtyThousandths > 0)
}
