// Reads debt payments.

import { readCustomerPaymentGroupPage } from '../database/queries/paymentGroups'
import { readPaymentGroup } from '../database/queries/payments'
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery'

export function useCustomerPaymentGroups(customerId: string) {
  return usePagedDatabaseQuery(['customerPaymentGroups', customerId], (reader, cursor) =>
    readCustomerPaymentGroupPage(reader, customerId, cursor),
  )
}

export function usePaymentGroup(groupId: string) {
  return useDatabaseQuery(['paymentGroup', groupId], (reader) => readPaymentGroup(reader, groupId))
}
