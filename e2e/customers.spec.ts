// Selling on credit and collecting the debt.

import type { Page } from '@playwright/test'
import { addCustomer, addProduct, sellOnCredit } from '../testing/testStore'
import { expect, readServerRecords, test } from './support'
import {
  fillField,
  getFigure,
  pressButton,
  pressButtonTwice,
  pressRow,
  selectOption,
} from './support/steps'

async function typePayment(page: Page, amount: string) {
  await pressButton(page, 'Record payment')
  await fillField(page, 'Amount', amount)
}

test('a credit sale is partly paid, then paid, and takes no further payment', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, { name: 'Gạo ST25', price: 100_000 })
  const { page } = await openDevice(store)
  await pressButton(page, 'New Sale')
  await pressRow(page, 'Gạo ST25')
  await selectOption(page, 'On credit')
  await pressButton(page, 'New customer')
  await fillField(page, 'Name', 'Cô Lan')
  await pressButton(page, 'Save and choose')
  await pressButton(page, 'Complete')
  await expect(getFigure(page, 'Balance due', '100,000 ₫')).toBeVisible()

  await typePayment(page, '40000')
  await pressButton(page, 'Save')
  await expect(page.getByText('Partly paid · 60,000 ₫ due')).toBeVisible()

  await typePayment(page, '60001')
  await pressButton(page, 'Save')
  await expect(page.getByRole('alert')).toHaveText('This is more than the balance due, 60,000 ₫')
  await fillField(page, 'Amount', '60000')
  await pressButton(page, 'Save')

  await expect(page.getByText('Paid · On credit')).toBeVisible()
  await expect(getFigure(page, 'Balance due', '0 ₫')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Record payment' })).toHaveCount(0)
  await pressButton(page, 'Cô Lan')
  await expect(page.getByText('No open invoices')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Record payment' })).toHaveCount(0)
})

test('Save tapped twice records one payment', async ({ createStore, openDevice }) => {
  const store = await createStore()
  await sellOnCredit(store.owner, await addCustomer(store.owner), 100_000)
  const device = await openDevice(store)
  const { page } = device
  await pressButton(page, 'Customers')
  await pressRow(page, 'Cô Lan')
  await typePayment(page, '40000')

  await pressButtonTwice(page, 'Save')

  await expect(page.getByText('Payment of 40,000 ₫ recorded')).toBeVisible()
  await device.restart()
  await device.waitUntilSynced()
  await expect(getFigure(page, 'Customers owe', '60,000 ₫')).toBeVisible()
  expect(await readServerRecords(store.record.id, 'payment')).toHaveLength(1)
})

test('a debt entered offline reaches a second device, and is not revenue', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  const device = await openDevice(store)
  const { page } = device
  await device.goOffline()
  await pressButton(page, 'Customers')
  await pressButton(page, 'Add customer')
  await fillField(page, 'Name', 'Chị Hoa')
  await fillField(page, 'Opening balance', '250.000')
  await pressButton(page, 'Save')
  await expect(page.getByRole('button', { name: /^Chị Hoa/ })).toContainText('250,000')

  await pressButton(page, 'Back')
  await device.goOnline()
  await device.waitUntilSynced()
  const { page: secondPage } = await openDevice(store)

  await expect(getFigure(secondPage, 'Customers owe', '250,000 ₫')).toBeVisible()
  await expect(getFigure(secondPage, 'Today’s revenue', '0 ₫')).toBeVisible()
})
