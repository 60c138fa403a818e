import { setProductArchived } from '../../lib/commands/products'
import { addProduct, sellProduct } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { fillField, pressButton, pressRow, selectOption } from '../support/steps'

const LONG_NAME =
  'Bộ quà Tết cao cấp gồm trà sen Tây Hồ, mứt dừa Bến Tre, hạt điều Bình Phước và rượu nếp cái hoa vàng trong hộp sơn mài'

test('product list and form', async ({ createDemoStore, openDevice, t }) => {
  const store = await createDemoStore()
  const gift = await addProduct(store.owner, {
    name: LONG_NAME,
    price: 999_999_999_999,
    sku: 'QUA-TET-01',
    barcode: '8934567000017',
    unit: 'hộp',
    onHandThousandths: 2000,
    lowStockAtThousandths: 5000,
  })
  await sellProduct(store.owner, { ...gift, price: 450_000 })
  const calendar = await addProduct(store.owner, { name: 'Lịch 2026' })
  await setProductArchived(store.owner, { productId: calendar.id, archived: true })
  const { page } = await openDevice(store)
  const search = page.getByRole('searchbox')

  await pressButton(page, t('home.destination.Products'))
  await expect(page.getByRole('button', { name: 'Bạc xỉu' })).toBeVisible()
  await captureScreen(page, 'products-list')
  await pressRow(page, t('products.list.filter.lowStock'))
  await captureScreen(page, 'products-low-stock')

  await pressRow(page, LONG_NAME)
  await expect(page.getByRole('button', { name: t('common.save') })).toBeVisible()
  await captureScreen(page, 'products-edit')
  await pressButton(page, t('products.archive.action'))
  await captureScreen(page, 'products-archive')
  await pressButton(page, t('common.cancel'))
  await captureScreen(page, 'products-edit-end')
  await pressButton(page, t('common.back'))

  await pressButton(page, t('products.list.filter.archived'))
  await pressRow(page, 'Lịch 2026')
  await expect(page.getByText(t('products.edit.isArchived'))).toBeVisible()
  await captureScreen(page, 'products-archived')
  await pressButton(page, t('common.back'))

  await pressRow(page, t('products.list.filter.all'))
  await search.fill('8934567000024')
  await expect(page.getByRole('button', { name: t('products.list.create') })).toBeVisible()
  await captureScreen(page, 'products-no-results')
  await pressButton(page, t('products.list.create'))
  await captureScreen(page, 'products-new')
  await pressButton(page, t('common.save'))
  await captureScreen(page, 'products-new-errors')
  await fillField(page, t('products.edit.sku'), 'QUA-TET-01')
  await page.getByText(t('products.edit.codeInUse', { name: LONG_NAME })).scrollIntoViewIfNeeded()
  await captureScreen(page, 'products-code-in-use')
})

test('stock screens', async ({ createDemoStore, openDevice, t }) => {
  const { page } = await openDevice(await createDemoStore())
  await pressButton(page, t('home.destination.Products'))
  await pressButton(page, t('products.adjust.title'))
  await page.getByRole('searchbox').fill('g')
  await expect(page.getByRole('button', { name: 'Gạo ST25' })).toBeVisible()
  await captureScreen(page, 'products-stock-picker')
  await pressRow(page, 'Gạo ST25')
  await selectOption(page, t('common.movementReason.count'))
  await fillField(page, t('products.adjust.quantity.count'), '41,5')
  await captureScreen(page, 'products-stock-adjust')
  await pressButton(page, t('common.save'))
  await expect(page.getByRole('searchbox')).toBeVisible()
  await pressButton(page, t('common.back'))

  await page.getByRole('searchbox').fill('gao')
  await pressRow(page, 'Gạo ST25')
  await pressButton(page, t('products.history.title'))
  await expect(page.getByRole('heading', { name: t('common.today') })).toBeVisible()
  await captureScreen(page, 'products-stock-history')
})

test('products as staff', async ({ createDemoStore, openDevice, t }) => {
  const store = await createDemoStore({ dayCount: 1 })
  const { page } = await openDevice(store, { member: store.staff })
  await pressButton(page, t('home.destination.Products'))
  await page.getByRole('searchbox').fill('gao')
  await pressRow(page, 'Gạo ST25')
  await expect(page.getByText(t('products.edit.readOnly'))).toBeVisible()
  await captureScreen(page, 'products-read-only')
  await pressRow(page, t('products.adjust.receiveTitle'))
  await fillField(page, t('products.adjust.quantity.receive'), '25')
  await captureScreen(page, 'products-stock-receive')
})

test('empty catalog', async ({ createStore, openDevice, t }) => {
  const { page } = await openDevice(await createStore())
  await pressButton(page, t('home.destination.Products'))
  await expect(page.getByText(t('products.list.empty.all'))).toBeVisible()
  await captureScreen(page, 'products-empty')
})
