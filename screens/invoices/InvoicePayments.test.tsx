import { screen, waitFor } from '@testing-library/react-native'
import { recordPayment } from '../../lib/commands/payments'
import { voidInvoice } from '../../lib/commands/sales'
import { createTestId } from '../../testing/factories'
import { readInvoiceView, renderInvoice } from '../../testing/invoiceScreens'
import { enterText, pressButton, pressButtonTwice, selectOption } from '../../testing/screenSteps'
import { actAsStaff, addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'

async function createCreditSale({ store, paidAmount } = {}) {
  const context = await openTestStore({ store })
  const invoiceId = await sellOnCredit(context, await addCustomer(context), 100_000)
  if (paidAmount) {
    await recordPayment(context, {
      groupId: createTestId(),
      target: { invoiceId },
      amount: paidAmount,
      method: 'cash',
    })
  }
  return { context, invoiceId }
}

describe('a payment', () => {
  test('paying the displayed balance leaves exactly 0', async () => {
    const { context, invoiceId } = await createCreditSale({
      store: { currency: 'KWD' },
      paidAmount: 33_333,
    })
    await renderInvoice(context, invoiceId)

    await pressButton('Record payment')
    await pressButton('Full balance')
    await pressButton('Save')

    await screen.findByText('Paid · On credit')
    expect(await readInvoiceView(context, invoiceId)).toMatchObject({ balanceDue: 0, refundDue: 0 })
  })

  test('Save without an amount records nothing', async () => {
    const { context, invoiceId } = await createCreditSale()
    await renderInvoice(context, invoiceId)

    await pressButton('Record payment')
    await pressButton('Save')

    expect(await screen.findByText('Enter an amount')).toBeOnTheScreen()
    expect((await readInvoiceView(context, invoiceId)).payments).toEqual([])
  })

  test('Save tapped twice records one payment', async () => {
    const { context, invoiceId } = await createCreditSale()
    await renderInvoice(context, invoiceId)
    await pressButton('Record payment')
    await enterText('Amount', '40000')

    await pressButtonTwice('Save')

    await screen.findByText('Payment of 40,000 ₫ recorded')
    expect((await readInvoiceView(context, invoiceId)).balanceDue).toBe(60_000)
  })

  test.each([
    ['60001', 'This is more than the balance due, 60,000 ₫'],
    ['0', 'Enter an amount above 0'],
    ['11.5', /Enter an amount in digits/],
  ])('rejects the amount "%s" inline', async (text, message) => {
    const { context, invoiceId } = await createCreditSale({ paidAmount: 40_000 })
    await renderInvoice(context, invoiceId)
    await pressButton('Record payment')

    await enterText('Amount', text)
    await pressButton('Save')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect((await readInvoiceView(context, invoiceId)).balanceDue).toBe(60_000)
  })

  test('waits for the first download', async () => {
    const { context, invoiceId } = await createCreditSale()
    await renderInvoice(context, invoiceId, { syncStatus: { download: {} } })

    expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled()
  })
})

describe('a refund', () => {
  test('the Owner records the refund due on a void invoice', async () => {
    const { context, invoiceId } = await createCreditSale({ paidAmount: 40_000 })
    await voidInvoice(context, { invoiceId, reason: 'Returned' })
    await renderInvoice(context, invoiceId)

    await pressButton('Record refund')
    await selectOption('Cash')
    await pressButton('Save')

    expect(await screen.findByText('Refunded 40,000')).toBeOnTheScreen()
    await waitFor(() => expect(screen.queryByText('Record refund')).toBeNull())
  })

  test('staff see a refund due and cannot record it', async () => {
    const { context, invoiceId } = await createCreditSale({ paidAmount: 40_000 })
    await voidInvoice(context, { invoiceId, reason: 'Returned' })
    await renderInvoice(actAsStaff(context), invoiceId)

    expect(screen.getByLabelText('Refund due 40,000 ₫')).toBeOnTheScreen()
    expect(screen.queryByText('Record refund')).toBeNull()
  })

  test('is in cash unless another method is chosen', async () => {
    const { context, invoiceId } = await createCreditSale({ paidAmount: 40_000 })
    await voidInvoice(context, { invoiceId, reason: 'Returned' })
    await renderInvoice(context, invoiceId)

    await pressButton('Record refund')

    expect(await screen.findByRole('radio', { name: 'Cash' })).toBeChecked()
  })
})
