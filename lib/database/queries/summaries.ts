// Reads per-day summaries and per-product sales totals.

import { getMonth, listDates, type DateRange } from '../../domain/businessDate'
import type { DaySummary } from '../../domain/daySummary'
import { listPeriods } from '../../domain/period'
import { getDaySalesBuckets, getDaySummaryKey, getMonthSalesBuckets } from '../tables'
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

/** Uses a month's totals where `range` covers all of it, and the days' totals elsewhere. */
function listSalesKeys(range: DateRange) {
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
    for (const [productId, [qtyThousandths, revenue]] of Object.entries(bucket)) {
      const total = totals.get(productId) ?? { productId, qtyThousandths: 0, revenue: 0 }
      total.qtyThousandths += qtyThousandths
      total.revenue += revenue
      totals.set(productId, total)
    }
  }
  return [...totals.values()].filter(({ qtyThousandths }) => qtyThousandths > 0)
}
