// The customer list, Customer Detail, their forms and their sheets.

import { recordPayment } from '../../lib/commands/payments'
import { addDays, getBusinessDate } from '../../lib/domain/businessDate'
import { createTestId } from '../../testing/factories'
import { addCustomer, sellOnCredit } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'

test('customers who owe money', async ({ createStore, openDevice, getNow, t }) => {
  const store = await createStore()
  const today = getBusinessDate(getNow(), store.record.timeZone)
  const customerId = await addCustomer(store.owner, { name: 'Cô Lan', phone: '0912 345 678' })
  await sellOnCredit(store.owner, customerId, 100_000, addDays(today, -25))
  await sellOnCredit(store.owner, customerId, 450_000, addDays(today, -19))
  await sellOnCredit(store.owner, customerId, 310_000)
  const target = { customerId }
  await recordPayment(store.owner, {
    groupId: createTestId(),
    target,
    amount: 150_000,
    method: 'cash',
  })
  await recordPayment(store.owner, {
    groupId: createTestId(),
    target,
    amount: 150_000,
    method: 'transfer',
  })
  await sellOnCredit(
    store.owner,
    await addCustomer(store.owner, { name: 'Anh Tuấn', phone: '0987 654 321' }),
    100_000,
  )
  await addCustomer(store.owner, { name: 'Chị Hoa' })
  const { page } = await openDevice(store)
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  await getButton(t('home.destination.Customers')).click()
  await expect(getButton(/Cô Lan/)).toBeVisible()
  await captureScreen(page, 'customers')
  await page.getByRole('searchbox').fill('Bình')
  await captureScreen(page, 'customers-no-results')
  await getButton(t('common.clearSearch')).click()

  await getButton(/Cô Lan/).click()
  const splitPayment = page.getByText(t('customers.payment.invoiceCount', { count: 2 }))
  await expect(splitPayment).toBeVisible()
  await captureScreen(page, 'customer')
  await getButton(t('customers.payment.record')).click()
  await page.getByRole('textbox').fill('200000')
  await captureScreen(page, 'customer-payment')
  await page.getByRole('textbox').fill('600000')
  await captureScreen(page, 'customer-payment-above-balance')
  await getButton(t('common.close')).click()

  await splitPayment.click()
  await expect(getButton(t('customers.payment.takeBack'))).toBeVisible()
  await captureScreen(page, 'customer-payment-detail')
  await getButton(t('customers.payment.takeBack')).click()
  await captureScreen(page, 'customer-payment-take-back')
  await getButton(t('common.close')).click()

  await page.getByText(t('customers.openingBalance.add')).click()
  await captureScreen(page, 'customer-opening-balance')
  await getButton(t('common.close')).click()
  await getButton(t('common.edit')).click()
  await expect(page.getByText(t('customers.deletion.blockedByBalance'))).toBeVisible()
  await captureScreen(page, 'customer-edit')
})

test('the first customer, at the limits', async ({ createStore, openDevice, t }) => {
  const { page } = await openDevice(await createStore())
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  await getButton(t('home.destination.Customers')).click()
  await expect(page.getByText(t('customers.list.empty'))).toBeVisible()
  await captureScreen(page, 'customers-empty')

  await getButton(t('customers.list.add')).click()
  await getButton(t('common.save')).click()
  await expect(page.getByText(t('validation.nameRequired'))).toBeVisible()
  await captureScreen(page, 'customer-new')

  const name = 'Công ty TNHH Thương mại và Dịch vụ Hoàng Gia '.repeat(3).slice(0, 120)
  await page.getByRole('textbox', { name: t('customers.form.name') }).fill(name)
  await page.getByRole('textbox', { name: t('common.openingBalance') }).fill('999999999999')
  await getButton(t('common.save')).click()
  await expect(getButton(/Công ty/)).toBeVisible()
  await expect(page.getByText(t('customers.form.added', { name }))).toBeHidden()
  await captureScreen(page, 'customers-limits')
  await getButton(/Công ty/).click()
  await expect(page.getByText(t('customers.detail.creditInvoices'))).toBeVisible()
  await captureScreen(page, 'customer-limits')
  await page.getByText(t('common.openingBalance'), { exact: true }).click()
  await expect(page.getByText(t('invoices.detail.openingBalanceNote'))).toBeVisible()
  await captureScreen(page, 'invoice-opening-balance')
})
