import { screen } from '@testing-library/react-native'
import { completeSale } from '../../lib/commands/sales'
import { buildCart } from '../../testing/factories'
import { TEST_BANK_ACCOUNT } from '../../testing/invoiceDocuments'
import { renderInvoice, renderSale } from '../../testing/invoiceScreens'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton } from '../../testing/screenSteps'
import { addCustomer, openTestStore } from '../../testing/testStore'

test('says so when the invoice is not in the database', async () => {
  await renderScreen(await openTestStore(), 'InvoiceDetail', { params: { invoiceId: 'absent' } })

  expect(await screen.findByText('This invoice is not on this phone yet.')).toBeOnTheScreen()
})

describe('after Complete', () => {
  test('shows the change for a suggested banknote', async () => {
    await renderSale({ completedFrom: 'NewSale' })

    await pressButton('100,000')

    expect(screen.getByText('Change 12,000 ₫')).toBeOnTheScreen()
  })

  test('shows the change for a typed amount', async () => {
    await renderSale({ completedFrom: 'NewSale' })

    await pressButton('Other')
    await enterText('Amount', '108.000')
    await pressButton('Done')

    expect(await screen.findByRole('button', { name: '108,000' })).toBeSelected()
    expect(screen.getByText('Change 20,000 ₫')).toBeOnTheScreen()
  })

  test('rejects cash below the total', async () => {
    await renderSale({ completedFrom: 'NewSale' })

    await pressButton('Other')
    await enterText('Amount', '50000')
    await pressButton('Done')

    expect(await screen.findByText('This is less than the total, 88,000 ₫')).toBeOnTheScreen()
  })

  test('shows the transfer code for a transfer', async () => {
    await renderSale({
      store: { bankAccount: TEST_BANK_ACCOUNT },
      cart: { paymentMethod: 'transfer' },
      completedFrom: 'NewSale',
    })

    expect(screen.getByText('Scan to pay by bank transfer')).toBeOnTheScreen()
  })

  test('shows the transfer code for a part payment by transfer', async () => {
    const context = await openTestStore({ store: { bankAccount: TEST_BANK_ACCOUNT } })
    const invoiceId = await completeSale(context, {
      cart: buildCart({ paymentMethod: 'credit', customerId: await addCustomer(context) }),
      partPayment: { amount: 5000, method: 'transfer' },
    })
    await renderInvoice(context, invoiceId, { completedFrom: 'NewSale' })

    expect(screen.getByText('Scan to pay by bank transfer')).toBeOnTheScreen()
    expect(screen.getByText('5,000 ₫')).toBeOnTheScreen()
  })

  test('Next sale opens the screen that made the sale', async () => {
    await renderSale({ completedFrom: 'QuickSale' })

    await pressButton('Next sale')

    expect(await screen.findByText('Quick Sale')).toBeOnTheScreen()
  })

  test('an invoice opened later does not ask for the cash received', async () => {
    await renderSale()

    expect(screen.queryByText('Cash received')).toBeNull()
  })
})
