// Reads invoices and the Sales Log.

import { findInvoicesByNumber, readInvoice } from '../database/queries/invoices'
import { readSalesLogPage, type SalesLogFilter } from '../database/queries/salesLog'
import { readDayTotals } from '../database/queries/salesLogTotals'
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery'

export function useInvoice(invoiceId: string) {
  return useDatabaseQuery(['invoice', invoiceId], (reader) => readInvoice(reader, invoiceId))
}

export function useInvoicesByNumber(text: string) {
  return useDatabaseQuery(
    ['invoicesByNumber', text],
    (reader) => findInvoicesByNumber(reader, text),
    { keepsPreviousData: true },
  )
}

export function useSalesLog(filter: SalesLogFilter) {
  return usePagedDatabaseQuery(['salesLog', filter], (reader, cursor) =>
    readSalesLogPage(reader, filter, cursor),
  )
}

/** Reads nothing while `date` is undefined. */
export function useDayTotals(filter: SalesLogFilter, date: string | undefined) {
  return useDatabaseQuery(['salesLogDayTotals', filter, date], async (reader) =>
    date === undefined ? null : readDayTotals(reader, filter, date),
  )
}
