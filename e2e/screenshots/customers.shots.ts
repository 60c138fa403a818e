// The customer list, Customer Detail, their forms and their sheets.

import { recordPayment } from '../../lib/commands/payments'
import { addDays, getBusinessDate } from '../../lib/domain/businessDate'
import { createTestId } from '../../testing/factories'
import { addCustomer, sellOnCredit } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { fillField, getButton, pressButton } from '../support/steps'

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
  await pressButton(page, t('home.destination.Customers'))
  await expect(getButton(page, /Cô Lan/)).toBeVisible()
  await captureScreen(page, 'customers')
  await page.getByRole('searchbox').fill('Bình')
  await captureScreen(page, 'customers-no-results')
  await pressButton(page, t('common.clearSearch'))

  await pressButton(page, /Cô Lan/)
  const splitPayment = page.getByText(t('customers.payment.invoiceCount', { count: 2 }))
  await expect(splitPayment).toBeVisible()
  await captureScreen(page, 'customer')
  await pressButton(page, t('customers.payment.record'))
  await page.getByRole('textbox').fill('200000')
  await captureScreen(page, 'customer-payment')
  await page.getByRole('textbox').fill('600000')
  await captureScreen(page, 'customer-payment-above-balance')
  await pressButton(page, t('common.close'))

  await splitPayment.click()
  await expect(getButton(page, t('customers.payment.takeBack'))).toBeVisible()
  await captureScreen(page, 'customer-payment-detail')
  await pressButton(page, t('customers.payment.takeBack'))
  await captureScreen(page, 'customer-payment-take-back')
  await pressButton(page, t('common.close'))

  await page.getByText(t('customers.openingBalance.add')).click()
  await captureScreen(page, 'customer-opening-balance')
  await pressButton(page, t('common.close'))
  await pressButton(page, t('common.edit'))
  await expect(page.getByText(t('customers.deletion.blockedByBalance'))).toBeVisible()
  await captureScreen(page, 'customer-edit')
})

test('the first customer, at the limits', async ({ createStore, openDevice, t }) => {
  const { page } = await openDevice(await createStore())
  await pressButton(page, t('home.destination.Customers'))
  await expect(page.getByText(t('customers.list.empty'))).toBeVisible()
  await captureScreen(page, 'customers-empty')

  await pressButton(page, t('customers.list.add'))
  await pressButton(page, t('common.save'))
  await expect(page.getByText(t('validation.nameRequired'))).toBeVisible()
  await captureScreen(page, 'customer-new')

  const name = 'Công ty TNHH Thương mại và Dịch vụ Hoàng Gia '.repeat(3).slice(0, 120)
  await fillField(page, t('customers.form.name'), name)
  await fillField(page, t('common.openingBalance'), '999999999999')
  await pressButton(page, t('common.save'))
  await expect(getButton(page, /Công ty/)).toBeVisible()
  await expect(page.getByText(t('customers.form.added', { name }))).toBeHidden()
  await captureScreen(page, 'customers-limits')
  await pressButton(page, /Công ty/)
  await expect(page.getByText(t('customers.detail.creditInvoices'))).toBeVisible()
  await captureScreen(page, 'customer-limits')
  await page.getByText(t('common.openingBalance'), { exact: true }).click()
  await expect(page.getByText(t('invoices.detail.openingBalanceNote'))).toBeVisible()
  await captureScreen(page, 'invoice-opening-balance')
})
