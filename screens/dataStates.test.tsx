// The states that every screen with stored data shares: a failed read and the first download.

import { screen } from '@testing-library/react-native'
import { saveExpense } from '../lib/commands/expenses'
import { buildExpenseInput } from '../testing/factories'
import { renderScreen } from '../testing/renderScreen'
import { pressButton } from '../testing/screenSteps'
import { addCustomer, addProduct, openTestStore, sellOnCredit } from '../testing/testStore'

/** Each screen, with a text that it shows once its data has loaded. */
const SCREENS = [
  ['Home', 'Today’s revenue'],
  ['NewSale', 'Bánh mì thịt'],
  ['Drafts', /^No drafts/],
  ['SalesLog', 'Cô Lan'],
  ['InvoiceDetail', 'Balance due'],
  ['Customers', 'Cô Lan'],
  ['CustomerDetail', 'Owes you'],
  ['Expenses', 'Spent'],
  ['Products', 'Bánh mì thịt'],
  ['StockAdjust', 'Bánh mì thịt'],
  ['DataExport', /^Year/],
]

async function openFilledStore() {
  const context = await openTestStore()
  await addProduct(context)
  await saveExpense(context, { id: 'rent', input: buildExpenseInput() })
  const customerId = await addCustomer(context)
  const invoiceId = await sellOnCredit(context, customerId, 100_000)
  return { context, params: { customerId, invoiceId } }
}

/** Returns the spy that rejects the screen's reads. */
async function renderWithFailingReads(name) {
  const { context, params } = await openFilledStore()
  const { database } = context
  const readStoreRecord = database.read.bind(database)
  const readSpy = jest
    .spyOn(database, 'read')
    .mockImplementationOnce(readStoreRecord)
    .mockRejectedValue(new Error('disk I/O error'))
  await renderScreen(context, name, { params: name.endsWith('Detail') ? params : undefined })
  return readSpy
}

test.each(SCREENS)('%s loads on a second try after a failed read', async (name, expectedText) => {
  const readSpy = await renderWithFailingReads(name)
  await screen.findByRole('button', { name: 'Try again' })
  readSpy.mockRestore()

  await pressButton('Try again')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test.each(['SalesLog', 'Customers', 'Expenses', 'Products'])(
  '%s says that its figures are incomplete during the first download',
  async (name) => {
    const { context } = await openFilledStore()

    await renderScreen(context, name, { syncStatus: { download: {} } })

    expect(await screen.findByText(/incomplete/)).toBeOnTheScreen()
  },
)

test('NewSale says why it shows no stock during the first download', async () => {
  const { context } = await openFilledStore()

  await renderScreen(context, 'NewSale', { syncStatus: { download: {} } })

  expect(await screen.findByText(/Stock appears once earlier sales/)).toBeOnTheScreen()
})
