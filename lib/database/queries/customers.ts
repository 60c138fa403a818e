// Reads customers, their balances and their open invoices.

import type { Customer } from '../../domain/customer'
import type { InvoiceView } from '../../domain/receivables'
import { compareText, normalizeSearchText } from '../../domain/searchText'
import {
  balanceBuckets,
  customerBuckets,
  getCustomerLog,
  openingBalanceIds,
  type CustomerBalance,
  type CustomerLogRow,
  type LogTag,
} from '../tables'
import { listPartitions, readPartition, readTaggedRows } from '../timeline'
import type { Reader } from '../transaction'
import { readInvoices } from './invoices'
import { compareNewestFirst } from './paging'

export type CustomerView = CustomerBalance & { customer: Customer; searchText: string }

function toCustomerView(
  customer: Customer,
  balance: CustomerBalance = { balanceDue: 0, refundDue: 0 },
): CustomerView {
  const phoneDigits = customer.phone.replace(/\D/g, '')
  return {
    ...balance,
    customer,
    searchText: normalizeSearchText(`${customer.name} ${phoneDigits}`),
  }
}

/** Returns the customers, highest balance first. A deleted one stays listed while money is due. */
export async function readCustomers(reader: Reader): Promise<CustomerView[]> {
  const customers = await reader.getMany(customerBuckets.listKeys())
  const balances = new Map(
    (await reader.getMany(balanceBuckets.listKeys())).flatMap((bucket) => Object.entries(bucket)),
  )
  return customers
    .flatMap((bucket) => Object.values(bucket))
    .map((customer) => toCustomerView(customer, balances.get(customer.id)))
    .filter(
      ({ customer, balanceDue, refundDue }) => !customer.deleted || balanceDue > 0 || refundDue > 0,
    )
    .sort((a, b) => b.balanceDue - a.balanceDue || compareText(a.searchText, b.searchText))
}

/** Also returns a deleted customer, because invoices keep referring to it. */
export async function readCustomer(
  reader: Reader,
  customerId: string,
): Promise<CustomerView | null> {
  const customer = (await reader.get(customerBuckets.getKey(customerId)))[customerId]
  const balance = (await reader.get(balanceBuckets.getKey(customerId)))[customerId]
  return customer ? toCustomerView(customer, balance) : null
}

/** Maps customer ids to names, deleted customers included. */
export async function readCustomerNames(reader: Reader): Promise<Map<string, string>> {
  const buckets = await reader.getMany(customerBuckets.listKeys())
  return new Map(
    buckets.flatMap((bucket) => Object.values(bucket).map(({ id, name }) => [id, name])),
  )
}

async function readTaggedInvoices(
  reader: Reader,
  customerId: string,
  tags: LogTag[],
): Promise<InvoiceView[]> {
  const log = getCustomerLog(customerId)
  const isTagIncluded = (tag: LogTag) => tags.includes(tag)
  const rows: CustomerLogRow[] = []
  for (const month of await listPartitions(reader, log, isTagIncluded)) {
    rows.push(...(await readTaggedRows(reader, log, month, isTagIncluded)))
  }
  return readInvoices(
    reader,
    rows
      .sort(compareNewestFirst)
      .reverse()
      .map(([id]) => id),
  )
}

/** Returns the invoices with a balance due, oldest first. */
export function readOpenInvoices(reader: Reader, customerId: string): Promise<InvoiceView[]> {
  return readTaggedInvoices(reader, customerId, ['credit/credit', 'partially_paid/credit'])
}

/** Returns the invoices with a refund due, oldest first. Reads the history only when there is one. */
export async function readInvoicesWithRefundDue(
  reader: Reader,
  customerId: string,
): Promise<InvoiceView[]> {
  if (!(await readCustomer(reader, customerId))?.refundDue) return []
  const views = await readTaggedInvoices(reader, customerId, ['paid/credit', 'void/credit'])
  return views.filter(({ refundDue }) => refundDue > 0)
}

/** Both lists are oldest first. */
export type CustomerAccount = CustomerView & {
  openInvoices: InvoiceView[]
  invoicesWithRefundDue: InvoiceView[]
}

export async function readCustomerAccount(
  reader: Reader,
  customerId: string,
): Promise<CustomerAccount | null> {
  const view = await readCustomer(reader, customerId)
  if (!view) return null
  return {
    ...view,
    openInvoices: await readOpenInvoices(reader, customerId),
    invoicesWithRefundDue: await readInvoicesWithRefundDue(reader, customerId),
  }
}

export async function readMonthOpeningBalances(
  reader: Reader,
  month: string,
): Promise<InvoiceView[]> {
  const views = await readInvoices(reader, await readPartition(reader, openingBalanceIds, month))
  return views.sort((a, b) => a.invoice.createdAt - b.invoice.createdAt)
}
