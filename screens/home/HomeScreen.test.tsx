import { act, screen } from '@testing-library/react-native'
import { DAY_MS } from '../../lib/domain/businessDate'
import { TEST_NOW } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import {
  addCustomer,
  addProduct,
  openTestStore,
  sellOnCredit,
  sellProduct,
} from '../../testing/testStore'

test('the revenue changes as soon as a sale is committed', async () => {
  const context = await openTestStore()
  const product = await addProduct(context)
  await renderScreen(context, 'Home')
  await screen.findByText('No sales yet')
  await act(() => sellProduct(context, product, 2000))
  expect(await screen.findByLabelText('Today’s revenue 44,000 ₫')).toBeOnTheScreen()
})

test('the comparison counts last week’s sales up to the present time only', async () => {
  const context = await openTestStore()
  const product = await addProduct(context)
  const sellAt = (time, qty) => sellProduct({ ...context, getNow: () => time }, product, qty)
  await sellAt(TEST_NOW - 7 * DAY_MS - 1, 2000)
  await sellAt(TEST_NOW - 7 * DAY_MS + 1, 9000)
  await sellAt(TEST_NOW, 3000)
  await renderScreen(context, 'Home')
  expect(await screen.findByLabelText('Up 50% on last Monday at this time')).toBeOnTheScreen()
})

test('shows what customers owe from earlier days', async () => {
  const context = await openTestStore()
  await sellOnCredit(context, await addCustomer(context), 100_000, '2026-06-01')
  await renderScreen(context, 'Home')
  expect(await screen.findByLabelText('Customers owe 100,000 ₫')).toBeOnTheScreen()
})

test('an expired sign-in asks the user to sign in again', async () => {
  await renderScreen(await openTestStore(), 'Home', { syncStatus: { blocker: 'signInRequired' } })
  expect(await screen.findByRole('button', { name: /Sign in again/ })).toBeOnTheScreen()
})
