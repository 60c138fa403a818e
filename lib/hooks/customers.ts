// Reads customers and what they owe.

import { readCustomerAccount, readCustomers } from '../database/queries/customers'
import { useDatabaseQuery } from './useDatabaseQuery'

export type { CustomerAccount } from '../database/queries/customers'

export function useCustomers() {
  return useDatabaseQuery(['customers'], readCustomers)
}

export function useCustomerAccount(customerId: string) {
  return useDatabaseQuery(['customerAccount', customerId], (reader) =>
    readCustomerAccount(reader, customerId),
  )
}
