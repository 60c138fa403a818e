import { addProduct } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { getButton, pressButton, pressRow, selectOption } from '../support/steps'

const CATALOG_CSV = [
  'Loại hàng,Mã hàng,Mã vạch,Tên hàng,Giá bán,Tồn kho,ĐVT,Thuộc tính',
  'Hàng hóa,SP01,8934567000017,Dầu ăn 1 L,52000,18,chai,',
  'Hàng hóa,SP02,,Dép tổ ong,45,6,đôi,CỠ:40',
  'Hàng hóa,SP03,,Dép tổ ong,45000,-2,đôi,CỠ:42',
  'Hàng hóa,SP04,,Đường trắng,26000,30,kg,',
  'Hàng hóa,SP05,,Muối i-ốt,6000,12,gói,',
  'Hàng hóa,SP06,8.93E+12,Bột giặt 800 g,41000,9,túi,',
  'Hàng hóa,SP07,,Tương ớt,mười hai,4,chai,',
].join('\n')
const UNKNOWN_CSV = 'Món,Tiền,Còn\nTrà đá,5000,\nNước sâm,12000,20'
const LARGE_ROWS = Array.from({ length: 15_000 }, (_, index) => `Item ${index},1000`)

test('import screens', async ({ createStore, openDevice, t }) => {
  const store = await createStore()
  await addProduct(store.owner, { name: 'Đường', sku: 'SP04', unit: 'kg', price: 24000 })
  await addProduct(store.owner, { name: 'Muối i-ốt', sku: 'SP05', unit: 'gói', price: 6000 })
  const device = await openDevice(store)
  const { page } = device
  const chooseButton = getButton(page, t('catalogImport.chooseFile'))
  const getImportLabel = (count: number, formattedCount: string) =>
    t('catalogImport.preview.action', { count, formattedCount })

  await pressButton(page, t('home.destination.Products'))
  await pressButton(page, t('products.list.importAction'))
  await captureScreen(page, 'data-import-start')
  await device.pickFile(chooseButton, 'hang-hoa.xlsx', 'not a workbook')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'data-import-error')

  await device.pickFile(chooseButton, 'thuc-don.csv', UNKNOWN_CSV)
  await pressButton(page, t('catalogImport.columns.preview'))
  await captureScreen(page, 'data-import-columns')
  await pressButton(page, t('catalogImport.chooseAnother'))

  await device.pickFile(chooseButton, 'DanhSachSanPham.csv', CATALOG_CSV)
  await expect(page.getByText('Dầu ăn 1 L')).toBeVisible()
  await captureScreen(page, 'data-import-preview')
  await selectOption(page, t('catalogImport.preview.tab.updated'))
  await captureScreen(page, 'data-import-updated')
  await selectOption(page, t('catalogImport.preview.tab.rejected'))
  await captureScreen(page, 'data-import-rejected')
  await pressButton(page, getImportLabel(4, '4'))
  await expect(page.getByText(t('catalogImport.done.heading'))).toBeVisible()
  await captureScreen(page, 'data-import-done')
})

test('a running import', async ({ createStore, openDevice, t, formatter }) => {
  const device = await openDevice(await createStore())
  const { page } = device
  const count = LARGE_ROWS.length
  await device.goOffline()
  await pressButton(page, t('home.destination.Products'))
  await pressButton(page, t('products.list.import'))
  await device.pickFile(
    getButton(page, t('catalogImport.chooseFile')),
    'large.csv',
    ['Name,Price', ...LARGE_ROWS].join('\n'),
  )
  await pressButton(
    page,
    t('catalogImport.preview.action', { count, formattedCount: formatter.formatNumber(count) }),
  )
  await pressButton(page, t('common.back'))
  await expect(page.getByRole('dialog', { name: t('catalogImport.stop.title') })).toBeVisible()
  await captureScreen(page, 'data-import-running')
})

test('export screens', async ({ createDemoStore, openDevice, t }) => {
  const { page } = await openDevice(await createDemoStore())
  await pressRow(page, t('home.destination.Settings'))
  await pressRow(page, t('settings.exportData'))
  await expect(page.getByText(t('dataExport.intro'))).toBeVisible()
  await captureScreen(page, 'data-export')
  await pressButton(page, t('dataExport.action'))
  await expect(page.getByRole('dialog')).toBeVisible()
  await captureScreen(page, 'data-export-saved')
})
