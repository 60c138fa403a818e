import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { addOpeningBalance } from '../../lib/commands/customers'
import { recordPayment } from '../../lib/commands/payments'
import { completeSale, voidInvoice } from '../../lib/commands/sales'
import { readInvoice } from '../../lib/database/queries/invoices'
import { buildCart, buildSaleLine, createTestId, TEST_TODAY } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { actAsStaff, addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'

const BANK_ACCOUNT = { bankBin: '970436', accountNumber: '0123456789', accountName: 'MAI' }

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }))
const readView = (context, invoiceId) =>
  context.database.read((reader) => readInvoice(reader, invoiceId))

async function renderInvoice(context, invoiceId, { completedFrom, ...options } = {}) {
  await renderScreen(context, 'InvoiceDetail', { params: { invoiceId, completedFrom }, ...options })
  await screen.findByText(/^INV-/)
}

/** Completes a sale of 88,000 unless `cart` has other lines. */
async function renderSale({ store, cart, businessDate, completedFrom } = {}) {
  const context = await openTestStore({ store })
  const invoiceId = await completeSale(context, {
    cart: buildCart({ lines: [buildSaleLine({ qtyThousandths: 4000 })], ...cart }),
    businessDate,
  })
  await renderInvoice(context, invoiceId, { completedFrom })
  return { context, invoiceId }
}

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

async function openVoidSheet() {
  await pressButton('More')
  await pressButton(/Void invoice/)
  await screen.findByLabelText('Reason')
}

describe('the receipt', () => {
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

  test('says so when the invoice is not in the database', async () => {
    await renderScreen(await openTestStore(), 'InvoiceDetail', { params: { invoiceId: 'absent' } })

    expect(await screen.findByText('This invoice is not on this phone yet.')).toBeOnTheScreen()
  })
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
    await fireEventAsync.changeText(await screen.findByLabelText('Amount'), '108.000')
    await pressButton('Done')

    expect(await screen.findByRole('button', { name: '108,000' })).toBeSelected()
    expect(screen.getByText('Change 20,000 ₫')).toBeOnTheScreen()
  })

  test('rejects cash below the total', async () => {
    await renderSale({ completedFrom: 'NewSale' })

    await pressButton('Other')
    await fireEventAsync.changeText(await screen.findByLabelText('Amount'), '50000')
    await pressButton('Done')

    expect(await screen.findByText('This is less than the total, 88,000 ₫')).toBeOnTheScreen()
  })

  test('shows the transfer code for a transfer', async () => {
    await renderSale({
      store: { bankAccount: BANK_ACCOUNT },
      cart: { paymentMethod: 'transfer' },
      completedFrom: 'NewSale',
    })

    expect(screen.getByText('Scan to pay by bank transfer')).toBeOnTheScreen()
  })

  test('shows the transfer code for a part payment by transfer', async () => {
    const context = await openTestStore({ store: { bankAccount: BANK_ACCOUNT } })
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

describe('voiding', () => {
  test('is hidden from staff', async () => {
    const context = await openTestStore()
    await renderInvoice(actAsStaff(context), await completeSale(context, { cart: buildCart() }))

    expect(screen.queryByRole('button', { name: 'More' })).toBeNull()
  })

  test('requires a reason', async () => {
    const { context, invoiceId } = await renderSale()
    await openVoidSheet()

    await fireEventAsync.changeText(screen.getByLabelText('Reason'), '   ')
    await pressButton('Void')

    expect(await screen.findByText('Enter a reason')).toBeOnTheScreen()
    expect((await readView(context, invoiceId)).status).toBe('paid')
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
})

describe('payments and refunds', () => {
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
    expect(await readView(context, invoiceId)).toMatchObject({ balanceDue: 0, refundDue: 0 })
  })

  test('Save without an amount records nothing', async () => {
    const { context, invoiceId } = await createCreditSale()
    await renderInvoice(context, invoiceId)

    await pressButton('Record payment')
    await pressButton('Save')

    expect(await screen.findByText('Enter an amount')).toBeOnTheScreen()
    expect((await readView(context, invoiceId)).payments).toEqual([])
  })

  test('Save tapped twice records one payment', async () => {
    const { context, invoiceId } = await createCreditSale()
    await renderInvoice(context, invoiceId)
    await pressButton('Record payment')
    await fireEventAsync.changeText(await screen.findByLabelText('Amount'), '40000')

    const saveButton = screen.getByRole('button', { name: 'Save' })
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)

    await screen.findByText('Payment of 40,000 ₫ recorded')
    expect((await readView(context, invoiceId)).balanceDue).toBe(60_000)
  })

  test.each([
    ['60001', 'This is more than the balance due, 60,000 ₫'],
    ['0', 'Enter an amount above 0'],
    ['11.5', /Enter an amount in digits/],
  ])('rejects the amount "%s" inline', async (text, message) => {
    const { context, invoiceId } = await createCreditSale({ paidAmount: 40_000 })
    await renderInvoice(context, invoiceId)
    await pressButton('Record payment')

    await fireEventAsync.changeText(await screen.findByLabelText('Amount'), text)
    await pressButton('Save')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect((await readView(context, invoiceId)).balanceDue).toBe(60_000)
  })

  test('a payment waits for the first download', async () => {
    const { context, invoiceId } = await createCreditSale()
    await renderInvoice(context, invoiceId, { syncStatus: { download: {} } })

    expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled()
  })

  test('the Owner records the refund due on a void invoice', async () => {
    const { context, invoiceId } = await createCreditSale({ paidAmount: 40_000 })
    await voidInvoice(context, { invoiceId, reason: 'Returned' })
    await renderInvoice(context, invoiceId)

    await pressButton('Record refund')
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Cash' }))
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
})
