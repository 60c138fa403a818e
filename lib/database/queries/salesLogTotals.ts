// Reads the totals of one day of the Sales Log from its rows, without loading the invoices.

import { sumBy } from '../../domain/arithmetic'
import { getMonth } from '../../domain/businessDate'
import type { DayTotals } from '../../domain/salesLogDays'
import type { Reader } from '../transaction'
import { createLogSource, type SalesLogFilter } from './salesLog'

export async function readDayTotals(
  reader: Reader,
  filter: SalesLogFilter,
  date: string,
): Promise<DayTotals> {
  const source = await createLogSource(reader, { ...filter, dateRange: { from: date, to: date } })
  const rows = await source.readRows(filter.customerId ? getMonth(date) : date)
  const validRows = rows.filter(([, , tag]) => !tag.startsWith('void/'))
  return {
    saleCount: validRows.filter(([, , , , , kind]) => kind !== 'openingBalance').length,
    voidCount: rows.length - validRows.length,
    revenue: sumBy(validRows, ([, , , revenue]) => revenue),
  }
}
