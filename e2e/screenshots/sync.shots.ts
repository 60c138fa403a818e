import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'
import { writeRecords } from '../../dev/seed/storeDocuments'
import type { EntityRecord } from '../../lib/domain/records'
import { buildProduct } from '../../testing/factories'
import { buildInvoice } from '../../testing/syncFixtures'
import { addProduct } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { getButton, pressButton, pressRow } from '../support/steps'

const LONG_NAME = 'Nước mắm nhĩ cá cơm Phú Quốc 40 độ đạm chai thủy tinh hai lít '
  .repeat(2)
  .slice(0, 120)

/** Starts and ends on Home. */
async function sellProduct(page: Page, t: TFunction, name: string): Promise<void> {
  await pressButton(page, t('home.newSale'))
  await pressButton(page, new RegExp(`^${name}, `))
  await pressButton(page, t('sales.complete'))
  await pressButton(page, t('common.close'))
}

function waitForHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
}

test('synced, offline and pending', async ({ createStore, openDevice, t }) => {
  const store = await createStore()
  await addProduct(store.owner, { name: 'Bánh mì', price: 22000 })
  await addProduct(store.owner, { name: 'Kim cương', price: 999_999_999_999 })
  const device = await openDevice(store)
  const { page } = device
  await pressButton(page, t('sync.state.synced'))
  await waitForHeading(page, t('sync.state.synced'))
  await captureScreen(page, 'sync-synced')

  await device.goOffline()
  await waitForHeading(page, t('sync.state.offline'))
  await captureScreen(page, 'sync-offline')

  await pressButton(page, t('common.back'))
  await sellProduct(page, t, 'Bánh mì')
  await sellProduct(page, t, 'Kim cương')
  await captureScreen(page, 'sync-home-pending')
  await pressButton(page, t('sync.state.pending', { count: 2 }))
  await waitForHeading(page, t('sync.waitingTitle'))
  await captureScreen(page, 'sync-pending')
})

test.describe(() => {
  test.use({ startTime: Date.now() })

  test('needs attention and update required', async ({ createStore, openDevice, t }) => {
    const store = await createStore()
    await addProduct(store.owner, { name: 'Bánh mì', price: 22000 })
    const { page } = await openDevice(store)
    await page.route(/documents:commit/, (route) =>
      route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
    )
    await sellProduct(page, t, 'Bánh mì')
    await expect(async () => {
      await page.clock.fastForward('05:00')
      const chip = page.getByRole('button', { name: t('sync.state.needsAttention') })
      await expect(chip).toBeVisible({ timeout: 1000 })
    }).toPass({ intervals: [0] })
    await captureScreen(page, 'sync-home-attention')
    await pressButton(page, t('sync.state.needsAttention'))
    await expect(page.getByText(t('sync.reason.refused'))).toBeVisible()
    await captureScreen(page, 'sync-attention-refused')

    await writeRecords(store.record.id, [
      { entity: 'invoice', record: buildInvoice({ taxTotal: 1 }) },
      { entity: 'product', record: buildProduct({ name: LONG_NAME, price: -1 }) },
    ])
    await page.clock.fastForward('01:00')
    const voidButton = getButton(page, t('sync.voidInvoice.action'))
    await voidButton.scrollIntoViewIfNeeded()
    await captureScreen(page, 'sync-attention-invalid')
    await voidButton.click()
    await waitForHeading(page, t('sync.voidInvoice.title'))
    await captureScreen(page, 'sync-void-invalid')
    await pressButton(
      page.getByRole('dialog', { name: t('sync.voidInvoice.title') }),
      t('sync.voidInvoice.confirm'),
    )

    const newerProduct = { entity: 'product', record: { ...buildProduct(), formatVersion: 2 } }
    await writeRecords(store.record.id, [newerProduct as EntityRecord])
    await page.clock.fastForward('01:00')
    await page
      .getByRole('heading', { name: t('sync.state.updateRequired') })
      .scrollIntoViewIfNeeded()
    await captureScreen(page, 'sync-update-required')
  })
})

test('the first download', async ({ createDemoStore, openSignedOutDevice, t }) => {
  const store = await createDemoStore({ dayCount: 20 })
  await store.uploadRecords()
  const device = await openSignedOutDevice()
  const { page } = device
  let invoicePageCount = 0
  await page.route(/:runQuery/, (route) => {
    const isHistoryPage = /"invoices".*DESCENDING/.test(route.request().postData() ?? '')
    // The second page of invoices is never answered, which holds the download part-way.
    if (!isHistoryPage || ++invoicePageCount === 1) return route.continue()
  })
  await device.signIn(store.owner.email)
  await expect(page.getByRole('progressbar', { name: /\d/ })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  )
  await captureScreen(page, 'sync-home-download')
  await pressButton(page, t('sync.state.syncing'))
  await waitForHeading(page, t('sync.state.syncing'))
  await captureScreen(page, 'sync-download')

  await pressButton(page, t('common.back'))
  await pressButton(page, t('home.destination.Products'))
  await expect(page.getByRole('button', { name: 'Bạc xỉu' })).toBeVisible()
  await captureScreen(page, 'products-download')
  await pressRow(page, 'Bánh Chocopie')
  await expect(getButton(page, t('common.save'))).toBeVisible()
  await captureScreen(page, 'products-edit-download')
})
