// Reads the Sales Log: pages of invoices, newest first, with filters.

import { sumBy } from '../../domain/arithmetic'
import { getMonth, type DateRange } from '../../domain/businessDate'
import type { PaymentMethod } from '../../domain/fields'
import type { InvoiceStatus, InvoiceView } from '../../domain/receivables'
import {
  getCustomerLog,
  getSalesLog,
  salesMonthsKey,
  type CustomerLogRow,
  type LogRow,
  type LogTag,
} from '../tables'
import { listPartitions, readPartition, readTaggedRows } from '../timeline'
import type { Reader } from '../transaction'
import { readInvoices } from './invoices'
import {
  compareNewestFirst,
  readRowPage,
  type Page,
  type PageCursor,
  type RowSource,
} from './paging'

export type SalesLogFilter = {
  dateRange?: DateRange
  statuses?: readonly InvoiceStatus[]
  paymentMethod?: PaymentMethod
  /** With a customer, the log includes that customer's opening balances. */
  customerId?: string
}

const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' }

function createTagFilter({ statuses, paymentMethod }: SalesLogFilter) {
  return (tag: LogTag) =>
    (!statuses || statuses.some((status) => tag.startsWith(`${status}/`))) &&
    (!paymentMethod || tag.endsWith(`/${paymentMethod}`))
}

function filterMonths(months: string[], { from, to }: DateRange): string[] {
  return months.filter((month) => month >= getMonth(from) && month <= getMonth(to))
}

async function createStoreSource(
  reader: Reader,
  filter: SalesLogFilter,
): Promise<RowSource<LogRow>> {
  const range = filter.dateRange ?? ALL_DATES
  const isTagIncluded = createTagFilter(filter)
  const months = filterMonths(await reader.get(salesMonthsKey), range).reverse()
  return {
    partitionLists: months.map((month) => async () => {
      const dates = await listPartitions(reader, getSalesLog(month), isTagIncluded)
      return dates.filter((date) => date >= range.from && date <= range.to)
    }),
    readRows: (date) => readTaggedRows(reader, getSalesLog(getMonth(date)), date, isTagIncluded),
  }
}

function createCustomerSource(
  reader: Reader,
  filter: SalesLogFilter,
  customerId: string,
): RowSource<CustomerLogRow> {
  const range = filter.dateRange ?? ALL_DATES
  const isTagIncluded = createTagFilter(filter)
  const log = getCustomerLog(customerId)
  return {
    partitionLists: [
      async () => filterMonths(await listPartitions(reader, log, isTagIncluded), range),
    ],
    readRows: async (month) =>
      (await readTaggedRows(reader, log, month, isTagIncluded)).filter(
        ([, , , , date]) => date >= range.from && date <= range.to,
      ),
  }
}

export async function createLogSource(
  reader: Reader,
  filter: SalesLogFilter,
): Promise<RowSource<LogRow | CustomerLogRow>> {
  return filter.customerId
    ? createCustomerSource(reader, filter, filter.customerId)
    : createStoreSource(reader, filter)
}

export async function readSalesLogPage(
  reader: Reader,
  filter: SalesLogFilter,
  cursor: PageCursor | null,
): Promise<Page<InvoiceView>> {
  const { items, nextCursor } = await readRowPage(await createLogSource(reader, filter), cursor)
  return {
    items: await readInvoices(
      reader,
      items.map(([id]) => id),
    ),
    nextCursor,
  }
}

/** Returns every sale of `date`, void ones included, oldest first. */
export async function readDayInvoices(reader: Reader, date: string): Promise<InvoiceView[]> {
  const rows = await readPartition(reader, getSalesLog(getMonth(date)), date)
  return readInvoices(
    reader,
    rows
      .sort(compareNewestFirst)
      .reverse()
      .map(([id]) => id),
  )
}

/** Returns the revenue of the sales of `date` that were made up to `epochMs`. */
export async function readRevenueUntil(
  reader: Reader,
  date: string,
  epochMs: number,
): Promise<number> {
  const rows = await readPartition(reader, getSalesLog(getMonth(date)), date)
  return sumBy(rows, ([, createdAt, , revenue]) => (createdAt <= epochMs ? revenue : 0))
}
