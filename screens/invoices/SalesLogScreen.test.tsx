import { screen } from '@testing-library/react-native'
import { addOpeningBalance } from '../../lib/commands/customers'
import { completeSale, voidInvoice } from '../../lib/commands/sales'
import { buildCart, buildSaleLine, createTestId, TEST_TODAY } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pickDate, pressButton } from '../../testing/screenSteps'
import { addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'

function sellItem(context, nameSnapshot, { businessDate, ...cart } = {}) {
  const lines = [buildSaleLine({ nameSnapshot, unitPrice: 10_000 })]
  return completeSale(context, { cart: buildCart({ lines, ...cart }), businessDate })
}

test('a store without sales is invited to start one', async () => {
  await renderScreen(await openTestStore(), 'SalesLog')

  expect(await screen.findByText('No sales yet – start a sale')).toBeOnTheScreen()
})

test('a row is titled by its first line and the count of the others', async () => {
  const context = await openTestStore()
  await completeSale(context, { cart: buildCart({ lines: [buildSaleLine(), buildSaleLine()] }) })
  await renderScreen(context, 'SalesLog')

  expect(await screen.findByText('Bánh mì thịt +1')).toBeOnTheScreen()
})

test('a credit sale is titled by its customer', async () => {
  const context = await openTestStore()
  await sellOnCredit(context, await addCustomer(context, { name: 'Anh Tuấn' }), 5000)
  await renderScreen(context, 'SalesLog')

  expect(await screen.findByText('Anh Tuấn')).toBeOnTheScreen()
})

test('a void sale is counted apart and left out of the day total', async () => {
  const context = await openTestStore()
  await sellItem(context, 'Tea', { businessDate: '2027-01-10' })
  const invoiceId = await sellItem(context, 'Rice', { businessDate: '2027-01-10' })
  await voidInvoice(context, { invoiceId, reason: 'Mistake' })
  await renderScreen(context, 'SalesLog')

  expect(await screen.findByText('Yesterday · 1 sale · 1 void')).toBeOnTheScreen()
  expect(screen.getByText('10,000 ₫')).toBeOnTheScreen()
})

test('a day total includes the matching sales of pages that are not loaded', async () => {
  const context = await openTestStore()
  for (let index = 0; index < 120; index += 1) await sellItem(context, 'Tea')
  await sellItem(context, 'Rice', { paymentMethod: 'card' })
  await renderScreen(context, 'SalesLog')

  await pressButton('Payment')
  await pressButton('Cash')

  expect(await screen.findByText('Today · 120 sales')).toBeOnTheScreen()
  expect(screen.getByText('1,200,000 ₫')).toBeOnTheScreen()
})

test("a customer's opening balance is listed and left out of the day total", async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await sellOnCredit(context, customerId, 7000)
  await addOpeningBalance(context, {
    customerId,
    invoiceId: createTestId(),
    amount: 500_000,
    businessDate: TEST_TODAY,
  })
  await renderScreen(context, 'SalesLog', { params: { customerId } })

  expect(await screen.findByText('Opening balance')).toBeOnTheScreen()
  expect(screen.getByText('7,000 ₫')).toBeOnTheScreen()
})

test('a custom date range includes both of its ends', async () => {
  const context = await openTestStore()
  for (const businessDate of ['2027-01-02', '2027-01-03', '2027-01-05', '2027-01-06']) {
    await sellItem(context, `Sold ${businessDate}`, { businessDate })
  }
  const { device } = await renderScreen(context, 'SalesLog')

  await pressButton('All dates')
  await pressButton('Choose dates')
  await pickDate(device, /^From/, '2027-01-03')
  await pickDate(device, /^To:/, '2027-01-05')
  await pressButton('Show sales')

  const rows = await screen.findAllByText(/^Sold/)
  expect(rows.map((row) => row.props.children)).toEqual(['Sold 2027-01-05', 'Sold 2027-01-03'])
})

test('filters that match nothing can be cleared', async () => {
  const context = await openTestStore()
  await sellItem(context, 'Tea')
  await renderScreen(context, 'SalesLog')
  await pressButton('Status')
  await pressButton('Void')
  await screen.findByText('No sales match these filters')

  await pressButton('Clear filters')

  expect(await screen.findByText('Tea')).toBeOnTheScreen()
})

test('the status Draft opens the Drafts screen', async () => {
  await renderScreen(await openTestStore(), 'SalesLog')

  await pressButton('Status')
  await pressButton(/^Draft/)

  expect(await screen.findByText(/^No drafts/)).toBeOnTheScreen()
})

test('an invoice is found by the last digits of its number', async () => {
  const context = await openTestStore()
  await sellItem(context, 'Tea')
  await sellItem(context, 'Rice')
  await renderScreen(context, 'SalesLog')

  await pressButton('Find by number')
  await enterText('Invoice number', '2')

  expect(await screen.findByText('Rice')).toBeOnTheScreen()
  expect(screen.queryByText('Tea')).toBeNull()
})

test('an unknown number has no results', async () => {
  await renderScreen(await openTestStore(), 'SalesLog')

  await pressButton('Find by number')
  await enterText('Invoice number', '482')

  expect(await screen.findByText('Nothing matches “482”')).toBeOnTheScreen()
})
