// Invoice Detail and the Sales Log.

import { recordPayment } from '../../lib/commands/payments'
import { completeSale } from '../../lib/commands/sales'
import { addDays, getBusinessDate } from '../../lib/domain/businessDate'
import { buildCart, buildSaleLine, createTestId } from '../../testing/factories'
import { addCustomer, addProduct, sellOnCredit } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'

const BANK_ACCOUNT = { bankBin: '970436', accountNumber: '0123456789', accountName: 'TRAN THI MAI' }

test('Sales Log', async ({ createDemoStore, openDevice, t }) => {
  const { page } = await openDevice(await createDemoStore({ dayCount: 3 }))
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  await getButton(t('home.destination.SalesLog')).click()
  await expect(getButton(/INV-/).first()).toBeVisible()
  await captureScreen(page, 'sales-log')

  await getButton(t('invoices.filter.allDates')).click()
  await captureScreen(page, 'sales-log-dates')
  await getButton(t('invoices.filter.customDates')).click()
  await captureScreen(page, 'sales-log-custom-dates')
  await getButton(t('invoices.filter.apply')).click()

  await getButton(t('invoices.filter.status')).click()
  await captureScreen(page, 'sales-log-status')
  await getButton(t('common.invoiceStatus.credit')).click()
  await getButton(t('invoices.filter.payment')).click()
  await getButton(t('common.paymentMethod.card')).click()
  await expect(page.getByText(t('invoices.log.noMatches'))).toBeVisible()
  await captureScreen(page, 'sales-log-no-matches')
  await getButton(t('invoices.log.clearFilters')).click()

  await getButton(t('invoices.filter.customer')).click()
  await expect(page.getByRole('dialog').getByText('Cô Lan')).toBeVisible()
  await captureScreen(page, 'customer-picker')
  await page.getByRole('dialog').getByText('Cô Lan').click()
  await expect(getButton(/INV-/).first()).toBeVisible()
  await captureScreen(page, 'sales-log-customer')

  await getButton(t('invoices.log.findByNumber')).click()
  await captureScreen(page, 'sales-log-lookup-empty')
  await page.getByRole('searchbox').fill('5')
  await expect(getButton(/-000005/).first()).toBeVisible()
  await captureScreen(page, 'sales-log-lookup')
})

test('a sale that was just completed', async ({ createStore, openDevice, t }) => {
  const store = await createStore({ fields: { bankAccount: BANK_ACCOUNT } })
  await addProduct(store.owner, { name: 'Trà sữa trân châu', price: 66_000, tracksStock: false })
  await addProduct(store.owner, { name: 'Bánh mì thịt', price: 22_000, tracksStock: false })
  const { page } = await openDevice(store)
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  await getButton(t('home.destination.SalesLog')).click()
  await expect(page.getByText(t('invoices.log.empty'))).toBeVisible()
  await captureScreen(page, 'sales-log-empty')

  await getButton(t('invoices.log.newSale')).click()
  await getButton(/^Trà sữa/).click()
  await getButton(/^Bánh mì/).click()
  await getButton(t('sales.complete')).click()
  await getButton(/^100.000$/).click()
  await captureScreen(page, 'invoice-cash')
  await getButton(t('invoices.cash.other')).click()
  await page.getByRole('textbox').fill('120000')
  await captureScreen(page, 'invoice-cash-other')
  await getButton(t('common.done')).click()

  await getButton(t('invoices.detail.nextSale')).click()
  await getButton(/^Bánh mì/).click()
  await page.getByRole('radio', { name: t('common.paymentMethod.transfer') }).click()
  await getButton(t('sales.complete')).click()
  await expect(page.getByText(t('bankTransfer.scanToPay'))).toBeVisible()
  await captureScreen(page, 'invoice-transfer')
})

test('a credit invoice and its void', async ({ createStore, openDevice, getNow, t }) => {
  const store = await createStore({ fields: { bankAccount: BANK_ACCOUNT } })
  const earlierDate = addDays(getBusinessDate(getNow(), store.record.timeZone), -35)
  const customerId = await addCustomer(store.owner)
  const invoiceId = await sellOnCredit(store.owner, customerId, 450_000, earlierDate)
  const payment = { groupId: createTestId(), amount: 200_000, method: 'transfer' } as const
  await recordPayment(store.owner, { ...payment, target: { invoiceId } })
  const { page } = await openDevice(store)
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  await getButton(t('home.destination.SalesLog')).click()
  await getButton(/INV-/).click()
  await expect(getButton('Cô Lan')).toBeVisible()
  await captureScreen(page, 'invoice-credit')

  await getButton(t('customers.payment.record')).click()
  await getButton(t('customers.payment.fullBalance')).click()
  await page.getByRole('radio', { name: t('common.paymentMethod.transfer') }).click()
  await captureScreen(page, 'invoice-payment-transfer')
  await getButton(t('common.close')).click()

  await getButton(t('common.more')).click()
  await captureScreen(page, 'invoice-menu')
  await page.getByText(t('invoices.void.action'), { exact: true }).click()
  await getButton(t('invoices.void.confirm')).click()
  await expect(page.getByText(t('validation.reasonRequired'))).toBeVisible()
  await captureScreen(page, 'invoice-void')
  await getButton(t('invoices.void.commonReasons.returned')).click()
  await getButton(t('invoices.void.confirm')).click()
  await expect(getButton(t('customers.refund.record'))).toBeVisible()
  await expect(page.getByText(t('invoices.void.done'))).toBeHidden()
  await captureScreen(page, 'invoice-refund-due')
  await getButton(t('customers.refund.record')).click()
  await captureScreen(page, 'invoice-refund')
})

test('an invoice at the limits', async ({ createStore, openDevice, formatter, t }) => {
  const store = await createStore()
  const firstLine = buildSaleLine({
    nameSnapshot: 'Trà sữa trân châu đường đen size lớn '.repeat(4).slice(0, 120),
    note: 'Ít đá, 50% đường',
    unitPrice: 999_999_000_999,
  })
  const otherLines = Array.from({ length: 999 }, () => buildSaleLine({ unitPrice: 1000 }))
  await completeSale(store.owner, { cart: buildCart({ lines: [firstLine, ...otherLines] }) })
  const { page } = await openDevice(store)
  await page.getByRole('button', { name: t('home.destination.SalesLog') }).click()
  await expect(page.getByRole('button', { name: /INV-/ })).toBeVisible()
  await captureScreen(page, 'sales-log-limits')

  await page.getByRole('button', { name: /INV-/ }).click()
  await expect(page.getByText(firstLine.note)).toBeVisible()
  await captureScreen(page, 'invoice-limits')
  const lineCount = formatter.formatNumber(1000)
  await page.getByText(t('invoices.detail.showAllLines', { lineCount })).click()
  await expect(page.getByRole('dialog').getByText(firstLine.note)).toBeVisible()
  await captureScreen(page, 'invoice-all-lines')
})
