// Reads customers and what they owe.

import {
  readCustomer,
  readCustomers,
  readInvoicesWithRefundDue,
  readOpenInvoices,
  type CustomerView,
} from '../database/queries/customers'
import type { Reader } from '../database/transaction'
import type { InvoiceView } from '../domain/receivables'
import { useDatabaseQuery } from './useDatabaseQuery'

/** Both lists are oldest first. */
export type CustomerAccount = CustomerView & {
  openInvoices: InvoiceView[]
  invoicesWithRefundDue: InvoiceView[]
}

async function readCustomerAccount(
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

export function useCustomers() {
  return useDatabaseQuery(['customers'], readCustomers)
}

export function useCustomerAccount(customerId: string) {
  return useDatabaseQuery(['customerAccount', customerId], (reader) =>
    readCustomerAccount(reader, customerId),
  )
}
