import { screen } from '@testing-library/react-native'
import { addOpeningBalance } from '../../lib/commands/customers'
import { buildSaleLine, createTestId, TEST_TODAY } from '../../testing/factories'
import { renderInvoice, renderSale } from '../../testing/invoiceScreens'
import { addCustomer, openTestStore } from '../../testing/testStore'

test('shows the number, time, status and payment method', async () => {
  await renderSale()

  expect(screen.getByText(/^INV-\w{4}-000001 · 11 Jan 2027, 09:41$/)).toBeOnTheScreen()
  expect(screen.getByText('Paid · Cash')).toBeOnTheScreen()
})

test('shows a line with its quantity, unit and note', async () => {
  const line = buildSaleLine({ qtyThousandths: 1500, unit: 'kg', note: 'less ice' })
  await renderSale({ cart: { lines: [line] } })

  expect(screen.getByText('1.5 kg × 22,000')).toBeOnTheScreen()
  expect(screen.getByText('less ice')).toBeOnTheScreen()
})

test('names a line without a product "Quick sale"', async () => {
  await renderSale({ cart: { lines: [buildSaleLine({ nameSnapshot: '' })] } })

  expect(screen.getByText('Quick sale')).toBeOnTheScreen()
})

test('shows the included tax with its rate', async () => {
  await renderSale()

  expect(screen.getByLabelText('Tax included (10%) 8,000')).toBeOnTheScreen()
})

test('names no tax rate when the lines have several', async () => {
  const lines = [buildSaleLine(), buildSaleLine({ taxCategory: 'food', unitPrice: 10_800 })]
  await renderSale({ cart: { lines } })

  expect(screen.getByLabelText('Tax included 2,800')).toBeOnTheScreen()
})

test('has no tax row in a household-tax year', async () => {
  await renderSale({ store: { initialTaxMethod: 'vietnamHousehold' } })

  expect(screen.queryByText(/Tax included/)).toBeNull()
})

test('renders 20 of 1,000 lines and offers the rest', async () => {
  await renderSale({ cart: { lines: Array.from({ length: 1000 }, () => buildSaleLine()) } })

  expect(screen.getAllByText('Bánh mì thịt')).toHaveLength(20)
  expect(screen.getByRole('button', { name: 'Show all 1,000 items' })).toBeOnTheScreen()
})

test('says that an opening balance is not revenue', async () => {
  const context = await openTestStore()
  const invoiceId = createTestId()
  const customerId = await addCustomer(context)
  await addOpeningBalance(context, {
    customerId,
    invoiceId,
    amount: 5000,
    businessDate: TEST_TODAY,
  })
  await renderInvoice(context, invoiceId)

  expect(screen.getByText(/does not count as revenue/)).toBeOnTheScreen()
})
