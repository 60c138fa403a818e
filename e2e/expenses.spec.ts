import { expect, test } from './support'
import { fillField, getFigure, pressButton, pressRow } from './support/steps'

test.use({ startTime: Date.parse('2027-01-11T10:00+07:00') })

test('an expense entered offline for last month reaches a second device', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const device = await openDevice(store)
  const { page } = device
  await device.goOffline()
  await pressButton(page, 'Expenses')
  await pressButton(page, 'Add expense')
  await fillField(page, 'Amount', '4.500.000')
  await pressButton(page, 'Rent')
  await pressRow(page, 'Date')
  await device.pickDate('2026-12-31')
  await pressButton(page, 'Save')
  await expect(page.getByRole('button', { name: 'December 2026' })).toBeVisible()
  await pressButton(page, 'Back')
  await device.goOnline()
  await device.waitUntilSynced()

  const second = await openDevice(store)
  await pressButton(second.page, 'Expenses')
  await pressButton(second.page, 'Previous period')
  await expect(getFigure(second.page, 'Rent', '4,500,000')).toBeVisible()
})
