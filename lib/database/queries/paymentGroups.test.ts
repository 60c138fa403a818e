import { createTestId } from '../../../testing/factories'
import { addCustomer, openTestStore, sellOnCredit } from '../../../testing/testStore'
import { recordPayment } from '../../commands/payments'
import { readCustomerPaymentGroupPage } from './paymentGroups'

test('a payment whose parts span two pages is listed once, with all its parts', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  for (let index = 0; index < 60; index += 1) await sellOnCredit(context, customerId, 1000)
  await recordPayment(context, {
    groupId: createTestId(),
    target: { customerId },
    amount: 60_000,
    method: 'cash',
  })
  const readPage = (cursor) =>
    context.database.read((reader) => readCustomerPaymentGroupPage(reader, customerId, cursor))

  const firstPage = await readPage(null)
  const secondPage = await readPage(firstPage.nextCursor)

  expect([...firstPage.items, ...secondPage.items].map((parts) => parts.length)).toEqual([60])
})
