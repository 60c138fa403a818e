import { QRPay } from 'vietnam-qr-pay'
import { buildSaleLine } from '../../testing/factories'
import { createInvoiceDocument, TEST_BANK_ACCOUNT } from '../../testing/invoiceDocuments'

const onCredit = { paymentMethod: 'credit' } as const
const withBankAccount = { bankAccount: TEST_BANK_ACCOUNT }
const invoiceVoid = { reason: 'Entered twice' }

test('lists the store details that are filled in', async () => {
  const document = await createInvoiceDocument({ store: { address: '12 Nguyễn Huệ' } })
  expect(document.storeDetails).toEqual(['12 Nguyễn Huệ', 'Tax ID 0101234567'])
})

test('lists the subtotal, the discount and the included tax', async () => {
  const document = await createInvoiceDocument({
    cart: { discount: { type: 'amount', value: 11000 } },
  })
  expect(document.subtotals).toEqual([
    { label: 'Subtotal', value: '22,000' },
    { label: 'Discount', value: '−11,000' },
    { label: 'Tax included (10%)', value: '1,000' },
  ])
})

test('names no tax rate when the lines have several', async () => {
  const lines = [buildSaleLine(), buildSaleLine({ taxCategory: 'food' })]
  const document = await createInvoiceDocument({ cart: { lines } })
  expect(document.subtotals.at(-1).label).toBe('Tax included')
})

test('has no tax line in a household-tax year', async () => {
  const document = await createInvoiceDocument({ store: { initialTaxMethod: 'vietnamHousehold' } })
  expect(document.subtotals).toEqual([{ label: 'Subtotal', value: '22,000' }])
})

test('says that a household receipt is not an e-invoice', async () => {
  const document = await createInvoiceDocument({ store: { initialTaxMethod: 'vietnamHousehold' } })
  expect(document.footer).toContain('This is not an e-invoice.')
})

test('names a quick-sale line', async () => {
  const document = await createInvoiceDocument({
    cart: { lines: [buildSaleLine({ nameSnapshot: '' })] },
  })
  expect(document.lines[0].name).toBe('Quick sale')
})

test('shows an opening balance without lines or subtotals', async () => {
  const document = await createInvoiceDocument({
    cart: onCredit,
    editRecords: ({ invoice }) => ({
      invoice: { ...invoice, kind: 'openingBalance', lines: [], taxTotal: 0 },
    }),
  })
  expect(document).toMatchObject({ title: 'Opening balance', lines: [], subtotals: [] })
})

test('asks for the balance due of a partly paid invoice in its VietQR code', async () => {
  const document = await createInvoiceDocument({
    store: withBankAccount,
    cart: onCredit,
    editRecords: () => ({ payments: [{ id: 'payment', amount: 2000 }] }),
  })
  expect(new QRPay(document.transfer.payload).amount).toBe('20000')
})

test('has no VietQR code on a paid invoice', async () => {
  const document = await createInvoiceDocument({ store: withBankAccount })
  expect(document.transfer).toBeNull()
})

test('asks for no money on a void credit invoice', async () => {
  const document = await createInvoiceDocument({
    store: withBankAccount,
    cart: onCredit,
    editRecords: () => ({ invoiceVoid }),
  })
  expect(document).toMatchObject({ amountDue: null, transfer: null })
})

test('states the refund due on a void invoice that had payments', async () => {
  const document = await createInvoiceDocument({
    cart: onCredit,
    editRecords: () => ({ invoiceVoid, payments: [{ id: 'payment', amount: 2000 }] }),
  })
  expect(document.amountDue).toEqual({ label: 'Refund due', value: '2,000\u00a0₫' })
})
