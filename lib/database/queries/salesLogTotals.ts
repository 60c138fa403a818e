// Reads the totals of one day of the Sales Log, across page boundaries.

import type { InvoiceView } from '../../domain/receivables'
import { calculateDayTotals, type DayTotals } from '../../domain/salesLogDays'
import type { Reader } from '../transaction'
import type { PageCursor } from './paging'
import { readSalesLogPage, type SalesLogFilter } from './salesLog'

export async function readDayTotals(
  reader: Reader,
  filter: SalesLogFilter,
  date: string,
): Promise<DayTotals> {
  const dayFilter = { ...filter, dateRange: { from: date, to: date } }
  const views: InvoiceView[] = []
  let cursor: PageCursor | null = null
  do {
    const page = await readSalesLogPage(reader, dayFilter, cursor)
    views.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return calculateDayTotals(views)
}
