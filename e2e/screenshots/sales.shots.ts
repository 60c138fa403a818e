// New Sale, scanning, drafts and Quick Sale.

import type { Page } from '@playwright/test'
import { addProduct } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { fillField, pressButton, selectOption } from '../support/steps'

const UNKNOWN_BARCODE = '8934563138165'
const SHARED_BARCODE = '4006381333931'

async function addBySearch(page: Page, productName: string) {
  await page.getByRole('searchbox').fill(productName)
  await pressButton(page, new RegExp(`^${productName}.*, `))
  await page.getByRole('searchbox').clear()
}

async function captureSheet(page: Page, name: string, closeLabel: string) {
  const sheet = page.getByRole('dialog').last()
  await expect(sheet).toBeVisible()
  await captureScreen(page, name)
  await pressButton(sheet, closeLabel)
}

test('the cart and drafts', async ({ createDemoStore, openDevice, t }) => {
  const { page } = await openDevice(await createDemoStore())
  const closeLabel = t('common.close')
  await pressButton(page, t('home.newSale'))
  await expect(page.getByRole('searchbox')).toBeVisible()
  await captureScreen(page, 'sales-grid')

  await addBySearch(page, 'Cà phê sữa đá')
  await addBySearch(page, 'Cà phê sữa đá')
  await addBySearch(page, 'Gạo ST25')
  await pressButton(page, new RegExp(`^${t('sales.discount.title')}`))
  await fillField(page, t('common.amount'), '4000')
  await captureScreen(page, 'sales-discount')
  await pressButton(page, t('sales.discount.apply'))
  await captureScreen(page, 'sales-cart')

  await pressButton(page, t('sales.line.edit', { name: 'Gạo ST25' }))
  await fillField(page, t('sales.line.quantity'), '0')
  await pressButton(page, t('common.save'))
  await captureScreen(page, 'sales-line-error')
  await fillField(page, t('sales.line.quantity'), '912,5')
  await fillField(page, t('common.note'), 'Giao tận nhà')
  await pressButton(page, t('common.save'))
  await addBySearch(page, 'Bánh bao')
  await pressButton(page, t('sales.cart.expand'))
  await captureScreen(page, 'sales-cart-expanded')
  await pressButton(page, t('sales.cart.collapse'))

  await selectOption(page, t('common.paymentMethod.credit'))
  await pressButton(page, closeLabel)
  await pressButton(page, t('sales.complete'))
  await expect(page.getByText(t('errors.rule.customerRequired'))).toBeVisible()
  await captureScreen(page, 'sales-credit-error')
  await pressButton(page, t('sales.payment.chooseCustomer'))
  await pressButton(page, /Cô Lan/)
  await pressButton(page, t('sales.payment.partPayment'))
  await fillField(page, t('sales.payment.amount'), '500000')
  await captureScreen(page, 'sales-part-payment')
  await pressButton(page, t('common.save'))
  await captureScreen(page, 'sales-credit')

  await pressButton(page, t('sales.cart.clear'))
  await captureSheet(page, 'sales-clear', closeLabel)
  await pressButton(page, t('sales.saveDraft'))
  await captureSheet(page, 'sales-save-draft', closeLabel)
  await pressButton(page, t('sales.drafts.open', { draftCount: 2 }))
  await expect(page.getByText('Bàn ngoài hiên')).toBeVisible()
  await captureScreen(page, 'sales-drafts')
  await pressButton(page, /^Chị Hồng/)
  await captureSheet(page, 'sales-draft-conflict', closeLabel)
})

test('scanning and long values', async ({ createStore, openDevice, t }) => {
  const store = await createStore()
  const longName = 'Máy pha cà phê chuyên nghiệp hai họng '.repeat(4).slice(0, 120)
  await addProduct(store.owner, { name: longName, price: 999_999_000_000 })
  await addProduct(store.owner, { name: 'Rau củ', price: null, tracksStock: false })
  for (const name of ['Sữa chua dâu', 'Sữa chua nha đam']) {
    await addProduct(store.owner, { name, barcode: SHARED_BARCODE, onHandThousandths: 8000 })
  }
  const device = await openDevice(store)
  const { page } = device
  await pressButton(page, t('home.newSale'))
  await pressButton(page, /^Rau củ/)
  await captureSheet(page, 'sales-open-price', t('common.close'))

  await pressButton(page, t('sales.catalog.scan'))
  await device.scanCode(SHARED_BARCODE)
  await captureScreen(page, 'sales-scan-choice')
  const choices = page.getByRole('dialog', { name: t('sales.code.chooseProduct') })
  await choices.getByRole('button', { name: 'Sữa chua dâu' }).click()
  await captureScreen(page, 'sales-scan-added')
  await device.scanCode(UNKNOWN_BARCODE)
  await expect(page.getByRole('button', { name: t('sales.catalog.createProduct') })).toBeVisible()
  await captureSheet(page, 'sales-scan-unknown', t('common.close'))

  await device.updateSettings({ isCameraDenied: true })
  await pressButton(page, t('sales.catalog.scan'))
  await expect(page.getByText(t('sales.scanner.unavailable'))).toBeVisible()
  await captureSheet(page, 'sales-scan-denied', t('common.close'))

  await page.getByRole('searchbox').fill('bột ngọt')
  await captureScreen(page, 'sales-no-results')
  await page.getByRole('searchbox').fill(UNKNOWN_BARCODE)
  await page.keyboard.press('Enter')
  await captureScreen(page, 'sales-unknown-code')
  await pressButton(page, /^Máy pha/)
  await captureScreen(page, 'sales-long-values')
})

test('empty states and Quick Sale', async ({ createStore, openDevice, t }) => {
  const { page } = await openDevice(await createStore())
  await pressButton(page, t('home.newSale'))
  await expect(page.getByText(t('sales.catalog.empty'))).toBeVisible()
  await captureScreen(page, 'sales-empty-catalog')
  await pressButton(page, t('sales.drafts.open', { draftCount: 0 }))
  await expect(page.getByText(t('sales.drafts.empty'))).toBeVisible()
  await captureScreen(page, 'sales-drafts-empty')
  await pressButton(page, t('sales.drafts.backToSale'))

  await pressButton(page, t('sales.quickSale.title'))
  await expect(page.getByRole('heading', { name: t('sales.quickSale.title') })).toBeVisible()
  await pressButton(page, t('sales.complete'))
  await captureScreen(page, 'sales-quick-error')
  for (const key of ['4', '5', '000']) await pressButton(page, key)
  await captureScreen(page, 'sales-quick')
})
