import { screen } from '@testing-library/react-native'
import { completeSale } from '../../lib/commands/sales'
import { buildCart } from '../../testing/factories'
import { readInvoiceView, renderInvoice, renderSale } from '../../testing/invoiceScreens'
import { enterText, pressButton } from '../../testing/screenSteps'
import { actAsStaff, openTestStore } from '../../testing/testStore'

async function openVoidSheet() {
  await pressButton('More')
  await pressButton(/Void invoice/)
  await screen.findByLabelText('Reason')
}

test('the menu with Void is hidden from staff', async () => {
  const context = await openTestStore()
  await renderInvoice(actAsStaff(context), await completeSale(context, { cart: buildCart() }))

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull()
})

test('requires a reason', async () => {
  const { context, invoiceId } = await renderSale()
  await openVoidSheet()

  await enterText('Reason', '   ')
  await pressButton('Void')

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen()
  expect((await readInvoiceView(context, invoiceId)).status).toBe('paid')
})

test('shows the reason on the invoice', async () => {
  await renderSale()
  await openVoidSheet()

  await pressButton('Goods returned')
  await pressButton('Void')

  expect(await screen.findByText('Voided 11 Jan 2027, 09:41: Goods returned')).toBeOnTheScreen()
})

test('warns that the report of an earlier month will change', async () => {
  await renderSale({ businessDate: '2026-12-31' })

  await openVoidSheet()

  expect(screen.getByText(/The report for December 2026 will change/)).toBeOnTheScreen()
})

test('has no report warning for an earlier day of this month', async () => {
  await renderSale({ businessDate: '2027-01-01' })

  await openVoidSheet()

  expect(screen.queryByText(/will change/)).toBeNull()
})
