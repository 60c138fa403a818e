import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'
import { addExpense, addSale, HOUSEHOLD_FIELDS } from '../../testing/reportFixtures'
import { captureScreen, expect, test } from '../support'
import { pressButton } from '../support/steps'

test.use({ startTime: Date.parse('2026-10-12T15:00+07:00') })

function selectTab(page: Page, t: TFunction, tab: string) {
  return page.getByRole('tab', { name: t(`reports.tabs.${tab}`) }).click()
}

function selectPeriodType(page: Page, t: TFunction, type: string) {
  return page.getByRole('radio', { name: t(`reports.period.types.${type}`) }).click()
}

/** Scrolls `text` to the top of its list and captures the screen. */
async function captureAt(page: Page, text: string, name: string) {
  const element = page.getByText(text).filter({ visible: true }).last()
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }))
  await captureScreen(page, name)
}

async function captureWith(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  await captureScreen(page, name)
}

test('report tabs and export', async ({ createDemoStore, openDevice, t }) => {
  const device = await openDevice(await createDemoStore(), { settings: { hasMailApp: false } })
  const { page } = device
  await pressButton(page, t('home.destination.Reports'))
  await captureWith(page, t('reports.bestSellers'), 'reports-revenue')
  await captureAt(page, t('reports.byPaymentMethod'), 'reports-best-sellers')
  await selectTab(page, t, 'tax')
  await captureWith(page, t('reports.columns.rate'), 'reports-tax')
  await selectTab(page, t, 'sales')
  await captureWith(page, 'INV-', 'reports-sales-log')
  await selectTab(page, t, 'expenses')
  await captureWith(page, t('reports.byCategory'), 'reports-expenses')
  await selectTab(page, t, 'revenue')
  await selectPeriodType(page, t, 'day')
  await captureWith(page, t('reports.cash.title'), 'reports-day')
  await selectPeriodType(page, t, 'year')
  await captureWith(page, t('reports.bestSellers'), 'reports-year')

  await device.goOffline()
  await pressButton(page, t('reports.export.action'))
  await captureWith(page, t('reports.export.format'), 'reports-export')
  await pressButton(page, t('reports.export.submit'))
  await pressButton(page, t('reports.files.mail'))
  await captureWith(page, t('reports.files.noMailApp'), 'reports-export-saved')
  await pressButton(page, t('common.close'))
  await pressButton(page, t('reports.files.title'))
  await captureWith(page, 'report_2026', 'reports-saved-files')
  await page.getByRole('button', { name: 'report_2026' }).click()
  await captureWith(page, t('reports.files.delete'), 'reports-saved-file')
})

test('empty and extreme reports', async ({ createStore, openDevice, t }) => {
  const store = await createStore({ fields: { name: 'Cửa hàng tạp hóa '.repeat(7).trim() } })
  await addSale(store.owner, '2026-09-02', 999_999_999_999, { taxCategory: 'food' })
  await addSale(store.owner, '2026-09-03', 50_000, { paymentMethod: 'transfer' })
  await addExpense(store.owner, { date: '2026-09-02', amount: 999_999_999_999 })
  const { page } = await openDevice(store)
  await pressButton(page, t('home.destination.Reports'))
  await captureWith(page, t('reports.noSales'), 'reports-empty')
  await pressButton(page, t('common.previousPeriod'))
  await captureWith(page, t('reports.averageSale'), 'reports-extreme-revenue')
  await captureAt(page, t('reports.byPaymentMethod'), 'reports-extreme-methods')
  await selectTab(page, t, 'tax')
  await captureWith(page, t('reports.columns.rate'), 'reports-extreme-tax')
  await pressButton(page, t('reports.files.title'))
  await captureWith(page, t('reports.files.empty'), 'reports-saved-files-empty')
})

test('household tax', async ({ createStore, openDevice, t }) => {
  const priorRevenue = { '2026-Q1': { goods: 380_000_000, food: 40_000_000, service: 0 } }
  const store = await createStore({ fields: { ...HOUSEHOLD_FIELDS, priorRevenue } })
  await addSale(store.owner, '2026-05-15', 310_000_000)
  await addSale(store.owner, '2026-08-15', 420_000_000)
  await addSale(store.owner, '2026-08-16', 55_000_000, { taxCategory: 'food' })
  const { page } = await openDevice(store)
  await captureWith(page, '01/CNKD', 'tax-home-notice')
  await page.getByRole('button', { name: '01/CNKD' }).click()
  await captureWith(page, t('householdTax.threshold.above'), 'tax-above-threshold')
  await captureAt(page, store.record.name, 'tax-table')
  await captureAt(page, t('householdTax.declaration.title'), 'tax-declaration')
  await captureAt(page, t('householdTax.notesTitle'), 'tax-notes')
  await pressButton(page, t('reports.export.action'))
  await captureWith(page, t('householdTax.books.required'), 'tax-export')
  await pressButton(page, t('common.close'))
  await selectPeriodType(page, t, 'month')
  await captureWith(page, t('householdTax.notesTitle'), 'tax-month')
  await selectPeriodType(page, t, 'quarter')
  await pressButton(page, t('common.previousPeriod'))
  await captureWith(page, t('householdTax.threshold.endedBelow'), 'tax-below-threshold')
})
