// Reads the names of customers, for screens that show a customer id.

import { readCustomerNames } from '../database/queries/customers'
import { useDatabaseQuery } from './useDatabaseQuery'

export function useCustomerNames() {
  return useDatabaseQuery(['customerNames'], readCustomerNames)
}
