import { screen } from '@testing-library/react-native'
import { readStore } from '../../lib/database/queries/store'
import { BackendError } from '../../lib/firebase/backendError'
import { common } from '../../lib/i18n/en/common'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton, selectOption } from '../../testing/screenSteps'
import { openTestStore } from '../../testing/testStore'

async function saveAndReadStore(context) {
  await pressButton('Save')
  await screen.findByRole('heading', { name: 'Home' })
  return context.database.read(readStore)
}

test('staff are offered no store settings', async () => {
  await renderScreen(await openTestStore({ role: 'staff' }), 'Settings')
  await screen.findByRole('button', { name: 'Leave store' })
  expect(screen.queryByRole('button', { name: /Store details|Tax|Export|Delete store/ })).toBeNull()
})

test('signing out says how many changes are unsynced', async () => {
  await renderScreen(await openTestStore(), 'Settings', { syncStatus: { pendingCount: 3 } })
  await pressButton('Sign out')
  expect(await screen.findByText(/3 changes have not synced yet/)).toBeOnTheScreen()
})

test('the store cannot be deleted with a wrong name typed', async () => {
  await renderScreen(await openTestStore(), 'Settings')
  await pressButton('Delete store')
  await enterText('Store name', 'Another shop')
  expect(screen.getByLabelText('Delete store')).toBeDisabled()
})

test('an invoice prefix is saved in capitals', async () => {
  const context = await openTestStore()
  await renderScreen(context, 'StoreSettings')
  await enterText('Invoice prefix', ' hd ')
  expect((await saveAndReadStore(context)).invoicePrefix).toBe('HD')
})

test('going back with an unsaved edit asks before discarding it', async () => {
  await renderScreen(await openTestStore(), 'StoreSettings')
  await enterText('Store name', 'New name')
  await pressButton('Back')
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})

test('a rate above 100 shows an inline error', async () => {
  await renderScreen(await openTestStore(), 'TaxSettings')
  await enterText('Goods', '101')
  await pressButton('Save')
  expect(await screen.findByText('Enter a percentage from 0 to 100')).toBeOnTheScreen()
})

test('a new tax method is saved for the current year', async () => {
  const context = await openTestStore()
  await renderScreen(context, 'TaxSettings')
  await selectOption(/Household business/)
  expect((await saveAndReadStore(context)).taxYears).toEqual({
    2027: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: false },
  })
})

test('saving one year of prior revenue keeps the other years', async () => {
  const earlier = { '2026-Q4': { goods: 5, food: 0, service: 0 } }
  const context = await openTestStore({ store: { priorRevenue: earlier } })
  await renderScreen(context, 'PriorRevenue', { params: { year: 2027 } })
  await enterText('Services', '7.000.000')
  expect((await saveAndReadStore(context)).priorRevenue).toEqual({
    ...earlier,
    '2027-Q1': { goods: 0, food: 0, service: 7_000_000 },
  })
})

test('inviting staff offline says that there is no connection', async () => {
  const { services } = await renderScreen(await openTestStore(), 'Staff')
  services.backend.account.inviteStaff.mockRejectedValue(new BackendError('unreachable', 'offline'))
  await pressButton('Invite staff')
  await enterText('E-mail', 'nam@example.com')
  await pressButton('Invite')
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen()
})

test('an invalid rate that the household method hides leaves the saved rates', async () => {
  const context = await openTestStore()
  const { taxRates } = await context.database.read(readStore)
  await renderScreen(context, 'TaxSettings')
  await enterText('Goods', '101')
  await selectOption(/Household business/)
  expect((await saveAndReadStore(context)).taxRates).toEqual(taxRates)
})

test('hiding an invalid rate removes the form’s error summary', async () => {
  await renderScreen(await openTestStore(), 'TaxSettings')
  await enterText('Goods', '101')
  await pressButton('Save')
  const summary = await screen.findByText(common.checkFields)
  await selectOption(/Household business/)
  expect(summary).not.toBeOnTheScreen()
})

test('an Owner is told to delete the store before any attempt to delete the account', async () => {
  await renderScreen(await openTestStore(), 'Settings')
  await pressButton('Delete account')
  expect(await screen.findByText(/Delete your store before/)).toBeOnTheScreen()
})
