// Reads a customer's payments as the sums of money that were handed over.

import type { Reader } from '../transaction'
import type { Page, PageCursor } from './paging'
import { readCustomerPaymentPage, readPaymentGroups, type PaymentView } from './payments'

/** The parts of one sum of money, one for each invoice that it settled. */
export type PaymentGroup = [PaymentView, ...PaymentView[]]

/** Returns whole groups, newest first. A group is on the page that holds its first part. */
export async function readCustomerPaymentGroupPage(
  reader: Reader,
  customerId: string,
  cursor: PageCursor | null,
): Promise<Page<PaymentGroup>> {
  const { items, nextCursor } = await readCustomerPaymentPage(reader, customerId, cursor)
  const paymentIds = new Set(items.map(({ payment }) => payment.id))
  const groups: PaymentGroup[] = []
  const groupIds = [...new Set(items.map(({ payment }) => payment.groupId))]
  for (const [firstPart, ...otherParts] of await readPaymentGroups(reader, groupIds)) {
    if (firstPart && paymentIds.has(firstPart.payment.id)) groups.push([firstPart, ...otherParts])
  }
  return { items: groups, nextCursor }
}
