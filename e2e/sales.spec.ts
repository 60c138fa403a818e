// Selling: the cart, scanning and drafts.

import type { Page } from '@playwright/test'
import { addProduct } from '../testing/testStore'
import { expect, readServerRecords, test } from './support'
import { fillField, getButton, getFigure, pressButton, pressButtonTwice } from './support/steps'

const BARCODE = '8934563138165'
const SANDWICH = { name: 'Bánh mì', price: 22000, barcode: BARCODE, onHandThousandths: 5000 }

function getTile(page: Page) {
  return getButton(page, /^Bánh mì, /)
}

test('an unknown barcode opens Create product, which returns to the sale', async ({
  createStore,
  openDevice,
}) => {
  const device = await openDevice(await createStore())
  const { page } = device
  await pressButton(page, 'New Sale')
  await pressButton(page, 'Scan barcode')
  await device.scanCode(BARCODE)
  await pressButton(page, 'Create product')

  await expect(page.getByRole('heading', { name: 'Create product' })).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Barcode', exact: true })).toHaveValue(BARCODE)

  await fillField(page, 'Name', 'Bánh mì')
  await fillField(page, 'Price', '22000')
  await pressButton(page, /^Save(?! draft)/)
  await expect(getTile(page)).toHaveAccessibleName(/1 in cart$/)
})

test('a cash sale of two units includes the tax and lowers the stock', async ({
  createStore,
  openDevice,
}) => {
  const taxRates = { goods: 10, food: 8, service: 5 }
  const store = await createStore({ fields: { taxRates } })
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await pressButton(page, 'New Sale')
  await getTile(page).click()
  await pressButton(page, 'Add one Bánh mì')
  await pressButton(page, 'Complete')

  await expect(page.getByText('Paid · Cash')).toBeVisible()
  await expect(getFigure(page, 'Total', '44,000 ₫')).toBeVisible()
  await expect(getFigure(page, 'Tax included (10%)', '4,000')).toBeVisible()
  await pressButton(page, 'Next sale')
  await expect(getTile(page)).toHaveAccessibleName('Bánh mì, 22,000, 3 left')
})

test('a one-item cash sale takes three taps from Home', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await pressButton(page, 'New Sale')
  await getTile(page).click()
  await pressButton(page, 'Complete')

  await pressButton(page, 'Close')
  await expect(getFigure(page, 'Today’s revenue', '22,000 ₫')).toBeVisible()
})

test('Complete tapped twice writes one invoice', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const device = await openDevice(store)
  const { page } = device
  await pressButton(page, 'New Sale')
  await getTile(page).click()
  await pressButtonTwice(page, 'Complete')

  await pressButton(page, 'Close')
  await expect(getFigure(page, 'Today’s revenue', '22,000 ₫')).toBeVisible()
  await device.waitUntilSynced()
  await expect.poll(() => readServerRecords(store.record.id, 'invoice')).toHaveLength(1)
})

test('a keyboard scanner adds consecutive codes', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await pressButton(page, 'New Sale')
  await page.getByRole('searchbox').click()
  await page.keyboard.type(`${BARCODE}\n${BARCODE}\n${BARCODE}\n`)

  await expect(getFigure(page, 'Total', '66,000 ₫')).toBeVisible()
  await expect(page.getByRole('searchbox')).toBeFocused()
})

test('a draft is saved, resumed and completed', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await pressButton(page, 'New Sale')
  await getTile(page).click()
  await pressButton(page, 'Save draft')
  await fillField(page, 'Label', 'Table 4')
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Complete')).toBeDisabled()

  await pressButton(page, 'Drafts (1)')
  await pressButton(page, /^Table 4/)
  await pressButton(page, 'Complete')
  await pressButton(page, 'Next sale')
  await expect(getTile(page)).toHaveAccessibleName(/4 left$/)
  await expect(getButton(page, 'Drafts (0)')).toBeVisible()
})

test('the unfinished cart survives a restart', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const device = await openDevice(store)
  const { page } = device
  await pressButton(page, 'New Sale')
  await getTile(page).click()
  await getTile(page).click()
  await expect(getFigure(page, 'Total', '44,000 ₫')).toBeVisible()

  await device.restart()
  await pressButton(page, 'New Sale')
  await expect(getFigure(page, 'Total', '44,000 ₫')).toBeVisible()
})
