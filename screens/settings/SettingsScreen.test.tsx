import { fireEvent, screen } from '@testing-library/react-native'
import { readStore } from '../../lib/database/queries/store'
import { BackendError } from '../../lib/firebase/backendError'
import { renderScreen } from '../../testing/renderScreen'
import { openTestStore } from '../../testing/testStore'

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1))
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

async function saveAndReadStore(context) {
  await press('Save')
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
  await press('Sign out')
  expect(await screen.findByText(/3 changes have not synced yet/)).toBeOnTheScreen()
})

test('the store cannot be deleted with a wrong name typed', async () => {
  await renderScreen(await openTestStore(), 'Settings')
  await press('Delete store')
  await fill('Store name', 'Another shop')
  expect(screen.getByLabelText('Delete store')).toBeDisabled()
})

test('an invoice prefix is saved in capitals', async () => {
  const context = await openTestStore()
  await renderScreen(context, 'StoreSettings')
  await fill('Invoice prefix', ' hd ')
  expect((await saveAndReadStore(context)).invoicePrefix).toBe('HD')
})

test('going back with an unsaved edit asks before discarding it', async () => {
  await renderScreen(await openTestStore(), 'StoreSettings')
  await fill('Store name', 'New name')
  await press('Back')
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})

test('a rate above 100 shows an inline error', async () => {
  await renderScreen(await openTestStore(), 'TaxSettings')
  await fill('Goods', '101')
  await press('Save')
  expect(await screen.findByText('Enter a percentage from 0 to 100')).toBeOnTheScreen()
})

test('a new tax method is saved for the current year', async () => {
  const context = await openTestStore()
  await renderScreen(context, 'TaxSettings')
  await press(/Household business/, 'radio')
  expect((await saveAndReadStore(context)).taxYears).toEqual({
    2027: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: false },
  })
})

test('saving one year of prior revenue keeps the other years', async () => {
  const earlier = { '2026-Q4': { goods: 5, food: 0, service: 0 } }
  const context = await openTestStore({ store: { priorRevenue: earlier } })
  await renderScreen(context, 'PriorRevenue', { params: { year: 2027 } })
  await fill('Services', '7.000.000')
  expect((await saveAndReadStore(context)).priorRevenue).toEqual({
    ...earlier,
    '2027-Q1': { goods: 0, food: 0, service: 7_000_000 },
  })
})

test('inviting staff offline says that there is no connection', async () => {
  const { services } = await renderScreen(await openTestStore(), 'Staff')
  services.backend.account.inviteStaff.mockRejectedValue(new BackendError('unreachable', 'offline'))
  await press('Invite staff')
  await fill('E-mail', 'nam@example.com')
  await press('Invite')
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen()
})
