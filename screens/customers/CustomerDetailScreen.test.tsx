import { screen } from '@testing-library/react-native'
import { recordPayment } from '../../lib/commands/payments'
import { readOpenInvoices } from '../../lib/database/queries/customers'
import { createTestId } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton, selectOption } from '../../testing/screenSteps'
import { actAsStaff, addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'

/** The customer bought for 450,000 on 23 December and for 310,000 today. */
async function renderDebtor({ store, paidAmount, isStaff, syncStatus } = {}) {
  const context = await openTestStore({ store })
  const customerId = await addCustomer(context, { phone: '0912 345 678' })
  await sellOnCredit(context, customerId, 450_000, '2026-12-23')
  await sellOnCredit(context, customerId, 310_000)
  if (paidAmount) {
    await recordPayment(context, {
      groupId: createTestId(),
      target: { customerId },
      amount: paidAmount,
      method: 'cash',
    })
  }
  const { device } = await renderScreen(isStaff ? actAsStaff(context) : context, 'CustomerDetail', {
    params: { customerId },
    syncStatus,
  })
  await screen.findByText('Owes you')
  const readBalances = async () => {
    const views = await context.database.read((reader) => readOpenInvoices(reader, customerId))
    return views.map(({ balanceDue }) => balanceDue)
  }
  return { device, readBalances }
}

test('shows the balance and the age of the oldest open invoice', async () => {
  await renderDebtor({ paidAmount: 200_000 })

  expect(screen.getByText('560,000 ₫')).toBeOnTheScreen()
  expect(screen.getByText('2 open invoices · oldest 19 days')).toBeOnTheScreen()
})

test('a payment on the customer settles the oldest invoice first', async () => {
  const { readBalances } = await renderDebtor()

  await pressButton('Record payment')
  await enterText('Amount', '500000')
  await pressButton('Save')

  await screen.findByText('260,000 ₫')
  expect(await readBalances()).toEqual([260_000])
})

test('the payment sheet shows the transfer code for a transfer', async () => {
  const bankAccount = { bankBin: '970436', accountNumber: '0123456789', accountName: '' }
  await renderDebtor({ store: { bankAccount } })
  await pressButton('Record payment')
  await pressButton('Full balance')

  await selectOption('Transfer')

  expect(await screen.findByText('Scan to pay by bank transfer')).toBeOnTheScreen()
})

test('a payment that settled two invoices is one row', async () => {
  await renderDebtor({ paidAmount: 500_000 })

  expect(await screen.findByRole('button', { name: /2 invoices/ })).toHaveTextContent(/\+500,000/)
})

test('the Owner takes back every part of a payment', async () => {
  const { readBalances } = await renderDebtor({ paidAmount: 500_000 })

  await pressButton(/2 invoices/)
  await pressButton('Take back payment')
  await pressButton('Take back')

  await screen.findByText('Taken back')
  expect(await readBalances()).toEqual([450_000, 310_000])
})

test('staff cannot take back a payment', async () => {
  await renderDebtor({ paidAmount: 500_000, isStaff: true })

  await pressButton(/2 invoices/)

  await screen.findByText('500,000 ₫')
  expect(screen.queryByText('Take back payment')).toBeNull()
})

test("staff cannot edit the Owner's customer", async () => {
  await renderDebtor({ isStaff: true })

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull()
})

test('an opening balance can be added later', async () => {
  await renderDebtor()

  await pressButton(/Add opening balance/)
  await enterText('Amount', '40000')
  await pressButton('Save')

  expect(await screen.findByText('800,000 ₫')).toBeOnTheScreen()
})

test("Call dials the customer's number", async () => {
  const { device } = await renderDebtor()

  await pressButton('Call')

  expect(device.sharing.callPhoneNumber).toHaveBeenCalledWith('0912 345 678')
})

test('a call that cannot start shows the number', async () => {
  const { device } = await renderDebtor()
  device.sharing.callPhoneNumber.mockRejectedValue(new Error('no dialer'))

  await pressButton('Call')

  expect(await screen.findByText(/The number is 0912 345 678/)).toBeOnTheScreen()
})

test('Remind shares a message with the store and the balance', async () => {
  const { device } = await renderDebtor()

  await pressButton('Remind')

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Hello Cô Lan, this is Mai's Corner Shop\..* 760,000\s₫ .*\nThank you!$/,
    ),
  )
})

test("the reminder includes the store's bank account", async () => {
  const bankAccount = { bankBin: '970436', accountNumber: '0123456789', accountName: 'MAI' }
  const { device } = await renderDebtor({ store: { bankAccount } })

  await pressButton('Remind')

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('You can transfer to Vietcombank 0123456789 (MAI).'),
  )
})

test.each(['Record payment', 'Remind'])('%s waits for the first download', async (name) => {
  await renderDebtor({ syncStatus: { download: {} } })

  expect(screen.getByRole('button', { name })).toBeDisabled()
})
