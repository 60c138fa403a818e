import type { Page } from '@playwright/test'
import { addProduct } from '../testing/testStore'
import { expect, readServerRecords, test } from './support'

const BARCODE = '8934563138165'
const SANDWICH = { name: 'Bánh mì', price: 22000, barcode: BARCODE, onHandThousandths: 5000 }

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

function getTile(page: Page) {
  return getButton(page, /^Bánh mì, /)
}

function getFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true })
}

test('an unknown barcode opens Create product, which returns to the sale', async ({
  createStore,
  openDevice,
}) => {
  const device = await openDevice(await createStore())
  const { page } = device
  await getButton(page, 'New Sale').click()
  await getButton(page, 'Scan barcode').click()
  await device.scanCode(BARCODE)
  await getButton(page, 'Create product').click()

  await expect(page.getByRole('heading', { name: 'Create product' })).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Barcode', exact: true })).toHaveValue(BARCODE)

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Bánh mì')
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('22000')
  await getButton(page, /^Save(?! draft)/).click()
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
  await getButton(page, 'New Sale').click()
  await getTile(page).click()
  await getButton(page, 'Add one Bánh mì').click()
  await getButton(page, 'Complete').click()

  await expect(page.getByText('Paid · Cash')).toBeVisible()
  await expect(getFigure(page, 'Total 44,000 ₫')).toBeVisible()
  await expect(getFigure(page, 'Tax included (10%) 4,000')).toBeVisible()
  await getButton(page, 'Next sale').click()
  await expect(getTile(page)).toHaveAccessibleName('Bánh mì, 22,000, 3 left')
})

test('a one-item cash sale takes three taps from Home', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await getButton(page, 'New Sale').click()
  await getTile(page).click()
  await getButton(page, 'Complete').click()

  await getButton(page, 'Close').click()
  await expect(getFigure(page, 'Today’s revenue 22,000 ₫')).toBeVisible()
})

test('Complete tapped twice writes one invoice', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const device = await openDevice(store)
  const { page } = device
  await getButton(page, 'New Sale').click()
  await getTile(page).click()
  // Both clicks are dispatched before the first commit can resolve.
  await getButton(page, 'Complete').evaluate((button: HTMLElement) => {
    button.click()
    button.click()
  })

  await getButton(page, 'Close').click()
  await expect(getFigure(page, 'Today’s revenue 22,000 ₫')).toBeVisible()
  await device.waitUntilSynced()
  await expect.poll(() => readServerRecords(store.record.id, 'invoice')).toHaveLength(1)
})

test('a keyboard scanner adds consecutive codes', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await getButton(page, 'New Sale').click()
  await page.getByRole('searchbox').click()
  await page.keyboard.type(`${BARCODE}\n${BARCODE}\n${BARCODE}\n`)

  await expect(getFigure(page, 'Total 66,000 ₫')).toBeVisible()
  await expect(page.getByRole('searchbox')).toBeFocused()
})

test('a draft is saved, resumed and completed', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const { page } = await openDevice(store)
  await getButton(page, 'New Sale').click()
  await getTile(page).click()
  await getButton(page, 'Save draft').click()
  await page.getByRole('textbox', { name: 'Label' }).fill('Table 4')
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Complete')).toBeDisabled()

  await getButton(page, 'Drafts (1)').click()
  await getButton(page, /^Table 4/).click()
  await getButton(page, 'Complete').click()
  await getButton(page, 'Next sale').click()
  await expect(getTile(page)).toHaveAccessibleName(/4 left$/)
  await expect(getButton(page, 'Drafts (0)')).toBeVisible()
})

test('the unfinished cart survives a restart', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await addProduct(store.owner, SANDWICH)
  const device = await openDevice(store)
  const { page } = device
  await getButton(page, 'New Sale').click()
  await getTile(page).click()
  await getTile(page).click()
  await expect(getFigure(page, 'Total 44,000 ₫')).toBeVisible()

  await device.restart()
  await getButton(page, 'New Sale').click()
  await expect(getFigure(page, 'Total 44,000 ₫')).toBeVisible()
})
