// The main screens when a read fails, and during the first download.

import { captureScreen, expect, test } from '../support'
import { getButton, pressButton, pressRow } from '../support/steps'

test('a failed read', async ({ createDemoStore, openDevice, t }) => {
  const device = await openDevice(await createDemoStore({ dayCount: 1 }))
  const { page } = device
  // The restart empties the read cache, so that each screen has to read from storage.
  await device.restart()
  await device.waitUntilSynced()
  await device.goOffline()
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('disk I/O error')
    }
  })
  const buttonLabels = {
    'sales-load-error': t('home.newSale'),
    'sales-log-load-error': t('home.destination.SalesLog'),
    'products-load-error': t('home.destination.Products'),
    'expenses-load-error': t('home.destination.Expenses'),
  }
  for (const [name, buttonLabel] of Object.entries(buttonLabels)) {
    await pressButton(page, buttonLabel)
    await expect(getButton(page, t('common.retry'))).toBeVisible()
    await captureScreen(page, name)
    await pressButton(page, t('common.back'))
  }
})

test('the first download', async ({ createDemoStore, openSignedOutDevice, t }) => {
  const store = await createDemoStore({ dayCount: 20 })
  await store.uploadRecords()
  const device = await openSignedOutDevice()
  const { page } = device
  const captureWithNotice = async (name: string) => {
    const notice = page.getByText(t('common.historyIncomplete')).filter({ visible: true })
    await expect(notice).toBeVisible()
    await captureScreen(page, name)
  }
  let invoicePageCount = 0
  await page.route(/:runQuery/, (route) => {
    const isHistoryPage = /"invoices".*DESCENDING/.test(route.request().postData() ?? '')
    // The second page of invoices is never answered, which holds the download part-way.
    if (!isHistoryPage || ++invoicePageCount === 1) return route.continue()
  })
  await device.signIn(store.owner.email)

  await pressButton(page, t('home.newSale'))
  await expect(page.getByText(t('sales.catalog.stockWaits'))).toBeVisible()
  await captureScreen(page, 'sales-download')
  await pressButton(page, t('common.back'))
  await pressButton(page, t('home.destination.SalesLog'))
  await expect(getButton(page, /INV-/).first()).toBeVisible()
  await captureWithNotice('sales-log-download')
  await pressButton(page, t('common.back'))
  await pressButton(page, t('home.destination.Customers'))
  await captureWithNotice('customers-download')
  await pressRow(page, 'Cô Lan')
  await expect(page.getByRole('heading', { name: 'Cô Lan' })).toBeVisible()
  await captureWithNotice('customer-download')
})
