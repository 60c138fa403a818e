import type { Page } from '@playwright/test'
import { addProduct, sellProduct } from '../testing/testStore'
import { createTestEmail, expect, readServerRecords, test } from './support'
import { fillField, getButton, getFigure, pressButton, pressRow } from './support/steps'

const SOAP = { name: 'Soap', price: 12000, onHandThousandths: 4000, lowStockAtThousandths: 3000 }

/** Starts and ends on Home. */
async function sellOneSoap(page: Page): Promise<void> {
  await pressButton(page, 'New Sale')
  await pressRow(page, 'Soap')
  await pressButton(page, 'Complete')
  await expect(getButton(page, 'Next sale')).toBeVisible()
  await pressButton(page, 'Close')
}

test('selling down to the threshold shows one low-stock item on Home', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, SOAP)
  await addProduct(store.owner, { name: 'Rice', onHandThousandths: 50_000 })
  const { page } = await openDevice(store)
  await sellOneSoap(page)

  await pressButton(page, '1 item is low on stock')
  await expect(page.getByRole('button', { name: /Soap.*Low · 3 left/ })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Rice' })).toBeHidden()
})

test('the low-stock alert fires once, however far the stock falls', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, SOAP)
  const device = await openDevice(store)
  await sellOneSoap(device.page)
  await sellOneSoap(device.page)

  expect(await device.listRecords('notification')).toEqual([
    { type: 'notification', title: 'Low stock', body: 'Soap: 3 left' },
  ])
})

test('downloading a history that crossed the threshold raises no alert', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await sellProduct(store.owner, await addProduct(store.owner, SOAP), 2000)
  const device = await openDevice(store)

  await expect(getButton(device.page, '1 item is low on stock')).toBeVisible()
  expect(await device.listRecords('notification')).toEqual([])
})

test('a product added offline reaches a second device with its stock', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const device = await openDevice(store)
  const { page } = device
  await device.goOffline()
  await pressButton(page, 'Products')
  await pressButton(page, 'Add product')
  await fillField(page, 'Name', 'Gạo ST25')
  await fillField(page, 'Price', '32.000')
  await fillField(page, 'Unit', 'kg')
  await fillField(page, 'On hand', '41,5')
  await pressButton(page, 'Save')
  await expect(page.getByRole('heading', { name: 'Products' })).toBeVisible()
  await pressButton(page, 'Back')
  await device.goOnline()
  await device.waitUntilSynced()

  const { page: secondPage } = await openDevice(store)
  await pressButton(secondPage, 'Products')
  await expect(
    secondPage.getByRole('button', { name: /Gạo ST25.*32,000.*41\.5\skg in stock/ }),
  ).toBeVisible()
})

test('staff receive stock for the Owner’s product, and the server accepts it', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const staff = await store.addStaff(createTestEmail('nam'))
  await addProduct(store.owner, SOAP)
  const { page } = await openDevice(store, { member: staff })
  await pressButton(page, 'Products')
  await pressRow(page, 'Soap')
  await pressRow(page, 'Receive stock')
  await fillField(page, 'Quantity received', '20')
  await expect(getFigure(page, 'New on hand', '24')).toBeVisible()
  await pressButton(page, 'Save')

  await expect(page.getByRole('textbox', { name: 'On hand', exact: true })).toHaveValue('24')
  await expect
    .poll(() => readServerRecords(store.record.id, 'stockMovement'))
    .toContainEqual(expect.objectContaining({ reason: 'receive', qtyThousandths: 20_000 }))
})

test('a product is created in the middle of a sale from the keyboard alone', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, SOAP)
  const { page } = await openDevice(store)
  await pressButton(page, 'New Sale')
  await page.getByRole('searchbox').fill('Candle')
  await pressButton(page, 'Create product')
  await expect(page.getByRole('textbox', { name: 'Price', exact: true })).toBeFocused()
  await page.keyboard.type('7000')
  await page.keyboard.press('Enter')

  await expect(getFigure(page, 'Total', '7,000 ₫')).toBeVisible()
})
