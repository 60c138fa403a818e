// Invoice Detail and the Sales Log.

import { recordPayment } from '../../lib/commands/payments'
import { completeSale } from '../../lib/commands/sales'
import { addDays, getBusinessDate } from '../../lib/domain/businessDate'
import { buildCart, buildSaleLine, createTestId } from '../../testing/factories'
import { TEST_BANK_ACCOUNT } from '../../testing/invoiceDocuments'
import { addCustomer, addProduct, sellOnCredit } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { getButton, pressButton, selectOption } from '../support/steps'

test('Sales Log', async ({ createDemoStore, openDevice, t }) => {
  const { page } = await openDevice(await createDemoStore({ dayCount: 3 }))
  await pressButton(page, t('home.destination.SalesLog'))
  await expect(getButton(page, /INV-/).first()).toBeVisible()
  await captureScreen(page, 'sales-log')

  await pressButton(page, t('invoices.filter.allDates'))
  await captureScreen(page, 'sales-log-dates')
  await pressButton(page, t('invoices.filter.customDates'))
  await captureScreen(page, 'sales-log-custom-dates')
  await pressButton(page, t('invoices.filter.apply'))

  await pressButton(page, t('invoices.filter.status'))
  await captureScreen(page, 'sales-log-status')
  await pressButton(page, t('common.invoiceStatus.credit'))
  await pressButton(page, t('invoices.filter.payment'))
  await pressButton(page, t('common.paymentMethod.card'))
  await expect(page.getByText(t('invoices.log.noMatches'))).toBeVisible()
  await captureScreen(page, 'sales-log-no-matches')
  await pressButton(page, t('invoices.log.clearFilters'))

  await pressButton(page, t('invoices.filter.customer'))
  await expect(page.getByRole('dialog').getByText('Cô Lan')).toBeVisible()
  await captureScreen(page, 'customer-picker')
  await page.getByRole('dialog').getByText('Cô Lan').click()
  await expect(getButton(page, /INV-/).first()).toBeVisible()
  await captureScreen(page, 'sales-log-customer')

  await pressButton(page, t('invoices.log.findByNumber'))
  await captureScreen(page, 'sales-log-lookup-empty')
  await page.getByRole('searchbox').fill('5')
  await expect(getButton(page, /-000005/).first()).toBeVisible()
  await captureScreen(page, 'sales-log-lookup')
})

test('a sale that was just completed', async ({ createStore, openDevice, t }) => {
  const store = await createStore({ fields: { bankAccount: TEST_BANK_ACCOUNT } })
  await addProduct(store.owner, { name: 'Trà sữa trân châu', price: 66_000, tracksStock: false })
  await addProduct(store.owner, { name: 'Bánh mì thịt', price: 22_000, tracksStock: false })
  const { page } = await openDevice(store)
  await pressButton(page, t('home.destination.SalesLog'))
  await expect(page.getByText(t('invoices.log.empty'))).toBeVisible()
  await captureScreen(page, 'sales-log-empty')

  await pressButton(page, t('invoices.log.newSale'))
  await pressButton(page, /^Trà sữa/)
  await pressButton(page, /^Bánh mì/)
  await pressButton(page, t('sales.complete'))
  await pressButton(page, /^100.000$/)
  await captureScreen(page, 'invoice-cash')
  await pressButton(page, t('invoices.cash.other'))
  await page.getByRole('textbox').fill('120000')
  await captureScreen(page, 'invoice-cash-other')
  await pressButton(page, t('common.done'))

  await pressButton(page, t('invoices.detail.nextSale'))
  await pressButton(page, /^Bánh mì/)
  await selectOption(page, t('common.paymentMethod.transfer'))
  await pressButton(page, t('sales.complete'))
  await expect(page.getByText(t('bankTransfer.scanToPay'))).toBeVisible()
  await captureScreen(page, 'invoice-transfer')
})

test('a credit invoice and its void', async ({ createStore, openDevice, getNow, t }) => {
  const store = await createStore({ fields: { bankAccount: TEST_BANK_ACCOUNT } })
  const earlierDate = addDays(getBusinessDate(getNow(), store.record.timeZone), -35)
  const customerId = await addCustomer(store.owner)
  const invoiceId = await sellOnCredit(store.owner, customerId, 450_000, earlierDate)
  const payment = { groupId: createTestId(), amount: 200_000, method: 'transfer' } as const
  await recordPayment(store.owner, { ...payment, target: { invoiceId } })
  const { page } = await openDevice(store)
  await pressButton(page, t('home.destination.SalesLog'))
  await pressButton(page, /INV-/)
  await expect(getButton(page, 'Cô Lan')).toBeVisible()
  await captureScreen(page, 'invoice-credit')

  await pressButton(page, t('customers.payment.record'))
  await pressButton(page, t('customers.payment.fullBalance'))
  await selectOption(page, t('common.paymentMethod.transfer'))
  await captureScreen(page, 'invoice-payment-transfer')
  await pressButton(page, t('common.close'))

  await pressButton(page, t('common.more'))
  await captureScreen(page, 'invoice-menu')
  await page.getByText(t('invoices.void.action'), { exact: true }).click()
  await pressButton(page, t('invoices.void.confirm'))
  await expect(page.getByText(t('validation.reasonRequired'))).toBeVisible()
  await captureScreen(page, 'invoice-void')
  await pressButton(page, t('invoices.void.commonReasons.returned'))
  await pressButton(page, t('invoices.void.confirm'))
  await expect(getButton(page, t('customers.refund.record'))).toBeVisible()
  await expect(page.getByText(t('invoices.void.done'))).toBeHidden()
  await captureScreen(page, 'invoice-refund-due')
  await pressButton(page, t('customers.refund.record'))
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
  await pressButton(page, t('home.destination.SalesLog'))
  await expect(page.getByRole('button', { name: /INV-/ })).toBeVisible()
  await captureScreen(page, 'sales-log-limits')

  await pressButton(page, /INV-/)
  await expect(page.getByText(firstLine.note)).toBeVisible()
  await captureScreen(page, 'invoice-limits')
  const lineCount = formatter.formatNumber(1000)
  await page.getByText(t('invoices.detail.showAllLines', { lineCount })).click()
  await expect(page.getByRole('dialog').getByText(firstLine.note)).toBeVisible()
  await captureScreen(page, 'invoice-all-lines')
})
