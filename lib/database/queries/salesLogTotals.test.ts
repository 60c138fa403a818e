import { buildCart, buildSaleLine, createTestId, TEST_TODAY } from '../../../testing/factories'
import { addCustomer, openTestStore, sellOnCredit } from '../../../testing/testStore'
import { addOpeningBalance } from '../../commands/customers'
import { completeSale, voidInvoice } from '../../commands/sales'
import { readDayTotals } from './salesLogTotals'

const readTotals = ({ database }, filter = {}) =>
  database.read((reader) => readDayTotals(reader, filter, TEST_TODAY))

const sellForCash = (context, unitPrice) =>
  completeSale(context, { cart: buildCart({ lines: [buildSaleLine({ unitPrice })] }) })

test('a void is counted apart from the sales and their revenue', async () => {
  const context = await openTestStore()
  await sellForCash(context, 1000)
  await voidInvoice(context, { invoiceId: await sellForCash(context, 2000), reason: 'Test' })
  expect(await readTotals(context)).toEqual({ saleCount: 1, voidCount: 1, revenue: 1000 })
})

test('the void filter finds a void at each end of a day that spans several chunks', async () => {
  const context = await openTestStore()
  const ids = []
  for (let index = 0; index < 70; index += 1) ids.push(await sellForCash(context, 1000))
  await voidInvoice(context, { invoiceId: ids[69], reason: 'Test' })
  await voidInvoice(context, { invoiceId: ids[0], reason: 'Test' })
  expect(await readTotals(context, { statuses: ['void'] })).toMatchObject({ voidCount: 2 })
})

test("a customer's totals leave out other days of the month", async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await sellOnCredit(context, customerId, 1000)
  await sellOnCredit(context, customerId, 2000, '2027-01-10')
  expect(await readTotals(context, { customerId })).toMatchObject({ saleCount: 1, revenue: 1000 })
})

test("a customer's opening balance is not a sale", async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await addOpeningBalance(context, {
    invoiceId: createTestId(),
    customerId,
    amount: 5000,
    businessDate: TEST_TODAY,
  })
  expect(await readTotals(context, { customerId })).toMatchObject({ saleCount: 0, revenue: 0 })
})
