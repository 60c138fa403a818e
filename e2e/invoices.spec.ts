// Voiding a sale, and finding sales in the Sales Log.

import { completeSale, voidInvoice } from '../lib/commands/sales'
import { buildCart, buildSaleLine, TEST_NOW } from '../testing/factories'
import { addCustomer, addProduct, sellOnCredit, sellProduct } from '../testing/testStore'
import { createTestEmail, expect, test } from './support'
import { fillField, getFigure, pressButton, pressRow } from './support/steps'

test.use({ startTime: TEST_NOW })

function buildItemCart(nameSnapshot: string, overrides = {}) {
  return buildCart({ lines: [buildSaleLine({ nameSnapshot, unitPrice: 10_000 })], ...overrides })
}

test('voiding a paid invoice restores its stock and lowers the revenue', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const product = await addProduct(store.owner, { price: 22_000, onHandThousandths: 5000 })
  await sellProduct(store.owner, product, 2000)
  await completeSale(store.owner, { cart: buildItemCart('Trà tắc') })
  const { page } = await openDevice(store)
  await expect(getFigure(page, 'Today’s revenue', '54,000 ₫')).toBeVisible()

  await pressButton(page, 'Sales Log')
  await pressRow(page, 'Bánh mì thịt')
  await pressButton(page, 'More')
  await pressRow(page, 'Void invoice')
  await fillField(page, 'Reason', 'Wrong item')
  await pressButton(page, 'Void')

  await expect(page.getByRole('alert')).toContainText('Wrong item')
  await pressButton(page, 'Back')
  await expect(page.getByRole('heading', { name: 'Today · 1 sale · 1 void' })).toBeVisible()
  await pressButton(page, 'Back')
  await expect(getFigure(page, 'Today’s revenue', '10,000 ₫')).toBeVisible()
  await pressButton(page, 'New Sale')
  await expect(page.getByRole('button', { name: /^Bánh mì thịt/ })).toContainText('5 left')
})

test('Void is hidden from staff', async ({ createStore, openDevice }) => {
  const store = await createStore()
  const staff = await store.addStaff(createTestEmail('nam'))
  await completeSale(store.owner, { cart: buildCart() })
  const { page } = await openDevice(store, { member: staff })

  await pressButton(page, 'Sales Log')
  await pressRow(page, 'Bánh mì thịt')

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible()
  await expect(page.getByRole('button', { name: /More|Void/ })).toHaveCount(0)
})

test('the Sales Log combines its four filters', async ({ createStore, openDevice }) => {
  const store = await createStore()
  const lanId = await addCustomer(store.owner, { name: 'Cô Lan' })
  const tuanId = await addCustomer(store.owner, { name: 'Anh Tuấn' })
  await sellOnCredit(store.owner, lanId, 310_000)
  await sellOnCredit(store.owner, lanId, 450_000, '2026-12-23')
  await sellOnCredit(store.owner, tuanId, 100_000)
  await voidInvoice(store.owner, {
    invoiceId: await sellOnCredit(store.owner, lanId, 5000),
    reason: 'Mistake',
  })
  await completeSale(store.owner, { cart: buildItemCart('Trà tắc') })
  const { page } = await openDevice(store)
  const rows = page.getByRole('button', { name: /INV-/ })
  const chooseOption = async (filterName: string, optionName: string) => {
    await pressButton(page, filterName)
    await pressRow(page.getByRole('dialog'), optionName)
  }
  await pressButton(page, 'Sales Log')
  await expect(rows).toHaveCount(5)

  await chooseOption('All dates', 'This week')
  await expect(rows).toHaveCount(4)
  await chooseOption('Payment', 'On credit')
  await expect(rows).toHaveCount(3)
  await chooseOption('Status', 'Credit')
  await expect(rows).toHaveCount(2)
  await chooseOption('Customer', 'Cô Lan')

  await expect(rows).toHaveText([/310,000/])
  await expect(page.getByRole('heading', { name: 'Today · 1 sale' })).toBeVisible()
})

test('scrolling the Sales Log loads every page down to the oldest sale', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await completeSale(store.owner, {
    cart: buildItemCart('Oldest sale'),
    businessDate: '2026-12-31',
  })
  for (let index = 0; index < 110; index += 1) {
    await completeSale(store.owner, { cart: buildItemCart('Trà tắc') })
  }
  const { page } = await openDevice(store)
  await pressButton(page, 'Sales Log')
  await expect(page.getByRole('heading', { name: 'Today · 110 sales' })).toBeVisible()

  await page.mouse.move(180, 400)

  await expect(async () => {
    await page.mouse.wheel(0, 4000)
    expect(await page.getByRole('button', { name: /^Oldest sale/ }).isVisible()).toBe(true)
  }).toPass()
})
