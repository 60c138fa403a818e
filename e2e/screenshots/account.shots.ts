import { buildCart, buildSaleLine } from '../../testing/factories'
import { completeSale } from '../../lib/commands/sales'
import { captureScreen, createTestEmail, expect, test } from '../support'
import { fillField, pressButton, pressRow } from '../support/steps'

const LONG_NAME = 'Cửa hàng tạp hóa và đồ gia dụng Nguyễn Thị Minh Khai chi nhánh Bình Thạnh '
  .repeat(2)
  .slice(0, 120)

test('sign-in and store setup', async ({ openSignedOutDevice, t }) => {
  const device = await openSignedOutDevice({ settings: { isOffline: true } })
  const { page } = device
  await captureScreen(page, 'auth-sign-in')
  await device.signIn(createTestEmail())
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'auth-sign-in-error')

  await device.goOnline()
  await device.signIn(createTestEmail())
  await pressRow(page, t('auth.invite.title'))
  await pressButton(page, t('auth.invite.check'))
  await expect(page.getByText(t('auth.invite.notFound'))).toBeVisible()
  await captureScreen(page, 'auth-invite-check')
  await pressButton(page, t('common.close'))
  await pressButton(page, t('auth.setup.create'))
  await expect(page.getByText(t('validation.nameRequired'))).toBeVisible()
  await captureScreen(page, 'auth-setup-errors')

  await fillField(page, t('settings.store.name'), 'Tạp hóa Cô Mai')
  await page.getByRole('radio', { name: t('settings.tax.vietnamHousehold.title') }).click()
  await page.getByText(t('householdTax.priorRevenue')).scrollIntoViewIfNeeded()
  await captureScreen(page, 'auth-setup-household')
  await pressButton(page, t('auth.setup.create'))
  await device.waitUntilSynced()
  await captureScreen(page, 'home-empty')
})

test('a new device that loses the network before its catalog arrives', async ({
  createStore,
  openSignedOutDevice,
  t,
}) => {
  const store = await createStore()
  await store.uploadRecords()
  const device = await openSignedOutDevice()
  await device.page.route(/:runQuery/, (route) => route.abort())
  await device.signIn(store.owner.email)
  await expect(device.page.getByText(t('auth.preparing.offline'))).toBeVisible()
  await captureScreen(device.page, 'auth-preparing-offline')
})

test('home with the longest name and the largest amount', async ({ createStore, openDevice }) => {
  const store = await createStore({ fields: { name: LONG_NAME } })
  const lines = [buildSaleLine({ unitPrice: 999_999_999_999 })]
  await completeSale(store.owner, {
    cart: buildCart({ lines, paymentMethod: 'credit', customerId: 'customer' }),
  })
  await captureScreen((await openDevice(store)).page, 'home-extremes')
})

test('home, expenses and settings', async ({ createDemoStore, openDevice, t }) => {
  const { page } = await openDevice(await createDemoStore({ dayCount: 9 }))
  const goBack = () => pressButton(page, t('common.back'))
  const captureSheet = async (rowTitle, name) => {
    await pressRow(page, rowTitle)
    await expect(page.getByRole('dialog')).toBeVisible()
    await captureScreen(page, name)
    await pressButton(page, t('common.close'))
  }
  await captureScreen(page, 'home')

  await pressButton(page, t('home.destination.Expenses'))
  await expect(page.getByText(t('expenses.spent'))).toBeVisible()
  await captureScreen(page, 'expenses-list')
  await pressButton(page, t('common.previousPeriod'))
  await pressButton(page, t('common.previousPeriod'))
  await expect(page.getByText(t('expenses.empty'))).toBeVisible()
  await captureScreen(page, 'expenses-empty')
  await pressButton(page, t('expenses.add'))
  await fillField(page, t('common.amount'), '1250000')
  await captureScreen(page, 'expenses-form')
  await goBack()
  await captureScreen(page, 'expenses-discard')
  await pressButton(page, t('common.discard.confirm'))
  await goBack()

  await pressButton(page, t('home.destination.Settings'))
  await captureScreen(page, 'settings')
  await pressRow(page, t('settings.store.title'))
  await captureScreen(page, 'settings-store')
  await captureSheet(t('settings.store.timeZone'), 'settings-time-zone')
  await goBack()
  await pressRow(page, t('settings.tax.title'))
  await page.getByRole('radio', { name: t('settings.tax.vietnamHousehold.title') }).click()
  await captureScreen(page, 'settings-tax-household')
  await page
    .getByRole('button', { name: /^\d{4}/ })
    .last()
    .click()
  await captureScreen(page, 'settings-prior-revenue')
  await goBack()
  await page.getByRole('radio', { name: t('settings.tax.includedInPrice.title') }).click()
  await captureScreen(page, 'settings-tax-rates')
  await pressButton(page, t('common.save'))
  await pressRow(page, t('settings.staff.hint'))
  await expect(page.getByText(t('settings.staff.active'), { exact: true })).toBeVisible()
  await captureScreen(page, 'settings-staff')
  await captureSheet(t('settings.staff.invite'), 'settings-staff-invite')
  await captureSheet('@example.com', 'settings-staff-remove')
  await goBack()
  await captureSheet(t('settings.signOut.action'), 'settings-sign-out')
  await captureSheet(t('settings.deleteStore.action'), 'settings-delete-store')
})

test('settings of a staff member, and leaving', async ({ createStore, openDevice, t }) => {
  const store = await createStore()
  const { page } = await openDevice(store, { member: await store.addStaff(createTestEmail('nam')) })
  await pressButton(page, t('home.destination.Settings'))
  await captureScreen(page, 'settings-as-staff')
  await pressRow(page, t('settings.leave.action'))
  await pressButton(page.getByRole('dialog'), t('settings.leave.action'))
  await expect(page.getByRole('button', { name: t('auth.removed.dismiss') })).toBeVisible()
  await captureScreen(page, 'auth-removed')
})

test('a store without staff, and its deletion', async ({ createStore, openDevice, t }) => {
  const store = await createStore()
  const otherDevice = await openDevice(store)
  const { page } = await openDevice(store)
  await pressButton(page, t('home.destination.Settings'))
  await pressRow(page, t('settings.staff.hint'))
  await expect(page.getByText(t('settings.staff.empty'))).toBeVisible()
  await captureScreen(page, 'settings-staff-empty')
  await pressButton(page, t('common.back'))
  await pressRow(page, t('settings.deleteAccount.action'))
  await expect(page.getByText(t('errors.backend.ownerHasStore'))).toBeVisible()
  await captureScreen(page, 'settings-delete-account')

  await pressButton(page.getByRole('dialog'), t('settings.deleteStore.action'))
  await fillField(page, t('settings.store.name'), store.record.name)
  await pressButton(page.getByRole('dialog'), t('settings.deleteStore.action'))
  await expect(page.getByRole('button', { name: t('auth.setup.create') })).toBeVisible()
  await otherDevice.restart()
  await expect(otherDevice.page.getByText(t('auth.storeDeleted.message'))).toBeVisible()
  await captureScreen(otherDevice.page, 'auth-store-deleted')
})

test('a start that cannot read its storage', async ({ openSignedOutDevice, t }) => {
  const device = await openSignedOutDevice()
  await device.page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype
    IDBObjectStore.prototype.get = function (key) {
      if (key === 'session') throw new Error('disk failure')
      return get.call(this, key)
    }
  })
  await device.restart()
  await expect(device.page.getByText(t('auth.failure.title'))).toBeVisible()
  await captureScreen(device.page, 'auth-failure')
})
