import { screen } from '@testing-library/react-native'
import { storeCart } from '../../lib/commands/drafts'
import { buildCart } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { completeSaleOnScreen, readCart } from '../../testing/saleScreens'
import { enterText, pickDate, pressButton, selectOption } from '../../testing/screenSteps'
import { addCustomer, openTestStore } from '../../testing/testStore'

async function renderQuickSale(context, keys = ['4', '5', '000']) {
  const { device } = await renderScreen(context, 'QuickSale')
  for (const key of keys) await pressButton(key)
  return device
}

test('records the amount, tax category and note without a product', async () => {
  const context = await openTestStore()
  await renderQuickSale(context)
  await selectOption('Services')
  await enterText('Note', 'Gift wrap')
  expect((await completeSaleOnScreen(context)).invoice.lines).toMatchObject([
    { productId: null, lineTotal: 45000, taxCategory: 'service', note: 'Gift wrap' },
  ])
})

test('takes decimals in a currency that has them', async () => {
  const context = await openTestStore({ store: { currency: 'USD' } })
  await renderQuickSale(context, ['4', 'Decimal point', '5'])
  expect((await completeSaleOnScreen(context)).invoice.total).toBe(450)
})

test('requires an amount', async () => {
  await renderQuickSale(await openTestStore(), [])
  await pressButton('Complete')
  expect(await screen.findByText('Enter an amount')).toBeOnTheScreen()
})

test('sells on credit to the chosen customer', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context, { name: 'Cô Lan' })
  await renderQuickSale(context)
  await selectOption('On credit')
  await pressButton(/Cô Lan/)
  expect(await completeSaleOnScreen(context)).toMatchObject({
    status: 'credit',
    invoice: { customerId },
  })
})

test('lets the Owner date the sale earlier', async () => {
  const context = await openTestStore()
  const device = await renderQuickSale(context)
  await pickDate(device, /^Date/, '2027-01-08')
  expect((await completeSaleOnScreen(context)).invoice.businessDate).toBe('2027-01-08')
})

test('dates a sale by its completion when midnight passes while the form is open', async () => {
  let now = Date.parse('2027-01-11T16:59:00Z')
  const context = await openTestStore({ role: 'staff', getNow: () => now })
  await renderQuickSale(context)
  now = Date.parse('2027-01-11T17:01:00Z')
  expect((await completeSaleOnScreen(context)).invoice.businessDate).toBe('2027-01-12')
})

test('has no date field for staff', async () => {
  await renderQuickSale(await openTestStore({ role: 'staff' }))
  expect(screen.queryByRole('button', { name: /^Date/ })).toBeNull()
})

test('leaves the stored cart unchanged', async () => {
  const context = await openTestStore()
  const cart = buildCart()
  await storeCart(context, cart)
  await renderQuickSale(context)
  await completeSaleOnScreen(context)
  expect(await readCart(context)).toEqual(cart)
})

test('asks before going back discards the amount', async () => {
  await renderQuickSale(await openTestStore())
  await pressButton('Back')
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})
