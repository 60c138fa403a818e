import { buildCart, TEST_NOW } from '../../../testing/factories'
import { addCustomer, openTestStore, sellOnCredit } from '../../../testing/testStore'
import { completeSale, voidInvoice } from '../../commands/sales'
import { findInvoicesByNumber, readInvoice } from './invoices'
import { readSalesLogPage } from './salesLog'

const HOUR_MS = 3_600_000

const readPage = ({ database }, filter, cursor = null) =>
  database.read((reader) => readSalesLogPage(reader, filter, cursor))
const listIds = ({ items }) => items.map(({ invoice }) => invoice.id)

/** One sale every four hours, going back into December. Returns the ids, newest first. */
async function addSales(context, count) {
  const ids = []
  for (let index = 0; index < count; index += 1) {
    ids.push(
      await completeSale(
        { ...context, getNow: () => TEST_NOW - (index + 1) * 4 * HOUR_MS },
        { cart: buildCart() },
      ),
    )
  }
  return ids
}

test('pages of 50 list every sale once, newest first', async () => {
  const context = await openTestStore()
  const ids = await addSales(context, 100)
  const firstPage = await readPage(context, {})
  const secondPage = await readPage(context, {}, firstPage.nextCursor)
  expect([listIds(firstPage), listIds(secondPage), secondPage.nextCursor]).toEqual([
    ids.slice(0, 50),
    ids.slice(50),
    null,
  ])
})

test('a new sale does not shift the next page', async () => {
  const context = await openTestStore()
  const ids = await addSales(context, 55)
  const { nextCursor } = await readPage(context, {})
  await completeSale(context, { cart: buildCart() })
  expect(listIds(await readPage(context, {}, nextCursor))).toEqual(ids.slice(50))
})

test('the status filter follows a void', async () => {
  const context = await openTestStore()
  const ids = await addSales(context, 5)
  await voidInvoice(context, { invoiceId: ids[3], reason: 'Test' })
  expect(listIds(await readPage(context, { statuses: ['void'] }))).toEqual([ids[3]])
})

test('the payment filter leaves out other methods', async () => {
  const context = await openTestStore()
  await addSales(context, 2)
  const id = await completeSale(context, { cart: buildCart({ paymentMethod: 'card' }) })
  expect(listIds(await readPage(context, { paymentMethod: 'card' }))).toEqual([id])
})

test('the customer and date filters combine', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await sellOnCredit(context, customerId, 1000, '2027-01-02')
  await sellOnCredit(context, await addCustomer(context), 1000, '2027-01-05')
  const id = await sellOnCredit(context, customerId, 1000, '2027-01-05')
  expect(
    listIds(
      await readPage(context, { customerId, dateRange: { from: '2027-01-03', to: '2027-01-05' } }),
    ),
  ).toEqual([id])
})

test.each([
  ['its last digits', () => '2'],
  ['its whole number in lower case', (number) => ` ${number.toLowerCase()} `],
])('an invoice is found by %s', async (_, toQuery) => {
  const context = await openTestStore()
  const [, id] = await addSales(context, 3)
  const items = await context.database.read(async (reader) =>
    findInvoicesByNumber(reader, toQuery((await readInvoice(reader, id)).invoice.number)),
  )
  expect(listIds({ items })).toEqual([id])
})
