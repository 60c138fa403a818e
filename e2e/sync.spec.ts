import type { Page } from '@playwright/test'
import { addProduct } from '../testing/testStore'
import { createTestEmail, expect, readServerRecords, test } from './support'
import { getButton, getFigure, pressButton } from './support/steps'

const SANDWICH = { name: 'Bánh mì', price: 22000, onHandThousandths: 5000 }
const INVOICE_NUMBER = /INV-[A-Z2-9]{4}-000001/

/** Starts and ends on Home. */
async function sellSandwich(page: Page): Promise<void> {
  await pressButton(page, 'New Sale')
  await pressButton(page, /^Bánh mì, /)
  await pressButton(page, 'Complete')
  await expect(page.getByText('Paid · Cash')).toBeVisible()
  await pressButton(page, 'Close')
}

test('an offline sale shows Pending 1, syncs on reconnection and is listed on a second device', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const staff = await store.addStaff(createTestEmail('nam'))
  await addProduct(store.owner, SANDWICH)
  const seller = await openDevice(store)
  const { page: secondPage } = await openDevice(store, { member: staff })

  await seller.goOffline()
  await expect(getButton(seller.page, 'Offline')).toBeVisible()
  await sellSandwich(seller.page)
  await expect(getButton(seller.page, 'Pending 1')).toBeVisible()
  await seller.goOnline()
  await expect(getButton(seller.page, 'Synced')).toBeVisible()

  await pressButton(secondPage, 'Synced')
  await pressButton(secondPage, 'Sync now')
  await pressButton(secondPage, 'Back')
  await pressButton(secondPage, 'Sales Log')
  await expect(secondPage.getByRole('button', { name: /22,000/ })).toContainText(/000001/)
})

test('an offline sale survives a restart as Pending 1', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const device = await openDevice(store)
  const { page } = device
  await device.goOffline()
  await sellSandwich(page)
  await device.restart()

  await expect(getFigure(page, 'Today’s revenue', '22,000 ₫')).toBeVisible()
  await pressButton(page, 'Pending 1')
  await expect(page.getByText(INVOICE_NUMBER)).toBeVisible()
})

test('a sale whose response is lost is stored once and ends Synced', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await page.route(/documents:commit/, async (route) => {
    await route.fetch()
    await route.abort()
  })
  await sellSandwich(page)

  await expect(getButton(page, 'Synced')).toBeVisible()
  expect(await readServerRecords(store.record.id, 'invoice')).toHaveLength(1)
})
