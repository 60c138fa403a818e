import { addProduct, sellProduct } from '../testing/testStore'
import { createTestEmail, expect, readServerRecords, test } from './support'
import { fillField, getFigure, pressButton, pressRow } from './support/steps'

async function sellFromHome(page, productName) {
  await pressButton(page, 'New Sale')
  await pressRow(page, productName)
  await pressButton(page, 'Complete')
  await expect(page.getByRole('button', { name: 'Next sale' })).toBeVisible()
  await pressButton(page, 'Close')
}

async function confirmInSettings(page, action) {
  await pressButton(page, 'Settings')
  await pressRow(page, action)
  await pressButton(page.getByRole('dialog'), action)
}

async function inviteStaff(page, email) {
  await pressButton(page, 'Invite staff')
  await fillField(page, 'E-mail', email)
  await pressButton(page, 'Invite')
  await expect(page.getByText('Invited – joins at their next sign-in')).toBeVisible()
}

async function openStaffScreen(page) {
  await pressButton(page, 'Settings')
  await pressRow(page, 'Staff')
}

test('acceptance check 1: a new user sets up a store and sees an empty, synced Home', async ({
  openSignedOutDevice,
}) => {
  const device = await openSignedOutDevice()
  const { page } = device
  await device.signIn(createTestEmail())
  await fillField(page, 'Store name', 'Quán Mai')
  await page.getByRole('radio', { name: 'Tax is included in my prices' }).click()
  await fillField(page, 'Goods', '10')
  await pressButton(page, 'Create store')

  await device.waitUntilSynced()
  await expect(getFigure(page, 'Today’s revenue', '0 ₫')).toBeVisible()
  await expect(page.getByText('No sales yet')).toBeVisible()
})

test('signing in offline shows an inline error and can be retried', async ({
  openSignedOutDevice,
}) => {
  const device = await openSignedOutDevice({ settings: { isOffline: true } })
  const email = createTestEmail()
  await device.signIn(email)
  await expect(device.page.getByRole('alert')).toContainText('No connection')

  await device.goOnline()
  await device.signIn(email)
  await expect(device.page.getByRole('heading', { name: 'Store Setup' })).toBeVisible()
})

test('a slow sign-in shows progress and can be retried', async ({ openSignedOutDevice }) => {
  const device = await openSignedOutDevice()
  const email = createTestEmail()
  let requestCount = 0
  // The first read of the membership is never answered.
  await device.page.route(/:batchGet/, async (route) => {
    requestCount += 1
    if (requestCount > 1) await route.continue()
  })
  await device.signIn(email)
  await expect(device.page.getByRole('button', { name: 'Signing in…' })).toBeVisible()

  await pressRow(device.page, 'This is taking longer than usual')
  await device.chooseAccount(email)
  await expect(device.page.getByRole('heading', { name: 'Store Setup' })).toBeVisible()
})

test('a user who is invited after signing in joins from Store Setup', async ({
  createStore,
  openDevice,
  openSignedOutDevice,
}) => {
  const email = createTestEmail('nam')
  const staff = await openSignedOutDevice()
  await staff.signIn(email)
  await pressRow(staff.page, 'I work at a shop')
  await expect(staff.page.getByText(email)).toBeVisible()

  const owner = await openDevice(await createStore({ fields: { name: 'Quán Mai' } }))
  await openStaffScreen(owner.page)
  await inviteStaff(owner.page, ` ${email.toUpperCase()}`)
  await pressButton(staff.page, 'Check for an invite')

  await staff.waitUntilSynced()
  await expect(staff.page.getByText('Quán Mai')).toBeVisible()
})

test('the offline sale of a removed member syncs when they are invited again', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const member = await store.addStaff(createTestEmail('nam'))
  await addProduct(store.owner, { name: 'Trà tắc' })
  const staff = await openDevice(store, { member })
  await staff.goOffline()
  await sellFromHome(staff.page, 'Trà tắc')

  const owner = await openDevice(store)
  await openStaffScreen(owner.page)
  await pressRow(owner.page, member.email)
  await pressButton(owner.page, 'Remove')
  await expect(owner.page.getByText('No staff yet')).toBeVisible()
  await staff.goOnline()
  await expect(staff.page.getByText('1 change has not synced')).toBeVisible()

  await inviteStaff(owner.page, member.email)
  await pressButton(staff.page, 'Check for an invite')
  await staff.waitUntilSynced()
  expect(await readServerRecords(store.record.id, 'invoice')).toHaveLength(1)
})

test('a sale left unsynced at sign-out syncs at the next sign-in', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, { name: 'Trà tắc' })
  const device = await openDevice(store)
  await device.goOffline()
  await sellFromHome(device.page, 'Trà tắc')
  await confirmInSettings(device.page, 'Sign out')

  await device.goOnline()
  await device.signIn(store.owner.email)
  await device.waitUntilSynced()
  expect(await readServerRecords(store.record.id, 'invoice')).toHaveLength(1)
})

test('a second user on the same device sees nothing of the first', async ({
  createStore,
  openDevice,
}) => {
  const [firstStore, secondStore] = [await createStore(), await createStore()]
  await sellProduct(firstStore.owner, await addProduct(firstStore.owner))
  await secondStore.uploadRecords()
  const device = await openDevice(firstStore)
  await expect(getFigure(device.page, 'Invoices', '1')).toBeVisible()
  await confirmInSettings(device.page, 'Sign out')

  await device.signIn(secondStore.owner.email)
  await device.waitUntilSynced()
  await expect(getFigure(device.page, 'Invoices', '0')).toBeVisible()
  await expect(device.page.getByRole('button', { name: 'Add your first product' })).toBeVisible()
})

test('a second Owner on the same device does not see the first’s exports', async ({
  createStore,
  openDevice,
}) => {
  const secondStore = await createStore()
  await secondStore.uploadRecords()
  const device = await openDevice(await createStore())
  const { page } = device
  await pressButton(page, 'Reports')
  await pressButton(page, 'Export PDF or Excel')
  await pressButton(page, 'Export')
  await expect(page.getByText('File saved')).toBeVisible()
  await device.restart()
  await confirmInSettings(page, 'Sign out')

  await device.signIn(secondStore.owner.email)
  await pressButton(page, 'Reports')
  await pressButton(page, 'Saved files')
  await expect(page.getByText('Files that you export are kept here')).toBeVisible()
})

test('deleting the store tells its other devices', async ({ createStore, openDevice }) => {
  const store = await createStore({ fields: { name: 'Quán Mai' } })
  const staff = await openDevice(store, { member: await store.addStaff(createTestEmail('nam')) })
  const { page } = await openDevice(store)
  await pressButton(page, 'Settings')
  await pressRow(page, 'Delete store')
  await fillField(page, 'Store name', 'Quán Mai')
  await pressButton(page.getByRole('dialog'), 'Delete store')
  await expect(page.getByRole('heading', { name: 'Store Setup' })).toBeVisible()

  await staff.restart()
  await expect(staff.page.getByRole('heading', { name: 'Quán Mai was deleted' })).toBeVisible()
})

test('a staff member can leave the store', async ({ createStore, openDevice }) => {
  const store = await createStore({ fields: { name: 'Quán Mai' } })
  const { page } = await openDevice(store, { member: await store.addStaff(createTestEmail('nam')) })
  await confirmInSettings(page, 'Leave store')
  await expect(page.getByRole('heading', { name: 'You no longer work at Quán Mai' })).toBeVisible()
})

test('a staff member can delete their account', async ({ createStore, openDevice }) => {
  const store = await createStore()
  const { page } = await openDevice(store, { member: await store.addStaff(createTestEmail('nam')) })
  await confirmInSettings(page, 'Delete account')
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible()
})

test('the chosen language survives a restart', async ({ createStore, openDevice }) => {
  const device = await openDevice(await createStore())
  await pressButton(device.page, 'Settings')
  await pressRow(device.page, 'Language')
  await pressRow(device.page, 'Tiếng Việt')
  await expect(device.page.getByRole('heading', { name: 'Cài đặt' })).toBeVisible()

  await device.restart()
  await expect(device.page.getByText('Doanh thu hôm nay')).toBeVisible()
})
