import { addProduct } from '../testing/testStore'
import { expect, readServerRecords, test, type TestDevice } from './support'
import { getButton, getFigure, pressButton, pressRow } from './support/steps'

const CATALOG_CSV =
  'Tên hàng;Mã vạch;Giá bán;Tồn kho\nNước mắm;042563008123;38.000;24\nMuối;;5.000;10\n'

/** Starts on Home and ends on the preview. */
async function previewFile(device: TestDevice, fileName: string, bytes: Uint8Array | string) {
  const { page } = device
  await pressButton(page, 'Products')
  await pressButton(page, 'Import products')
  await device.pickFile(getButton(page, 'Choose file'), fileName, bytes)
}

/** Starts on the preview and ends on Home. */
async function confirmImport({ page }: TestDevice, productCount: number) {
  await pressButton(page, `Import ${productCount} products`)
  await pressButton(page, 'View products')
  await pressButton(page, 'Back')
}

async function readProductValues(storeId: string) {
  const records = await readServerRecords(storeId, 'product')
  return records
    .map(({ id, ownerId, deviceId, updatedAt, syncedAt, ...values }) => values)
    .sort((a, b) => a.name.localeCompare(b.name))
}

test('a product imported offline can be scanned and sold', async ({ createStore, openDevice }) => {
  const device = await openDevice(await createStore())
  const { page } = device
  await device.goOffline()
  await previewFile(device, 'hang-hoa.csv', CATALOG_CSV)
  await confirmImport(device, 2)

  await pressButton(page, 'New Sale')
  await pressButton(page, 'Scan barcode')
  await device.scanCode('0042563008123')
  await pressButton(page.getByRole('dialog'), 'Close')
  await pressButton(page, 'Complete')
  await expect(getButton(page, 'Next sale')).toBeVisible()
  await expect(getFigure(page, 'Total', '38,000 ₫')).toBeVisible()
})

test('an exported catalog imports into an empty store unchanged', async ({
  createStore,
  openDevice,
}) => {
  const source = await createStore({ fields: { name: 'Source' } })
  await addProduct(source.owner, { name: '=1+1', sku: '007', barcode: '042563008123', cost: 9000 })
  await addProduct(source.owner, {
    name: 'Gạo',
    unit: 'kg',
    onHandThousandths: 1500,
    lowStockAtThousandths: 500,
  })
  await addProduct(source.owner, {
    name: 'Sửa xe',
    price: null,
    taxCategory: 'service',
    tracksStock: false,
  })
  const sourceDevice = await openDevice(source)
  await pressRow(sourceDevice.page, 'Settings')
  await pressRow(sourceDevice.page, 'Export all data')
  await pressButton(sourceDevice.page, 'Export')
  await expect(
    sourceDevice.page.getByRole('dialog', { name: '3 files saved on this phone' }),
  ).toBeVisible()

  const target = await createStore()
  const device = await openDevice(target)
  await previewFile(device, 'products.xlsx', await sourceDevice.readFile('products_Source.xlsx'))
  await confirmImport(device, 3)
  await device.waitUntilSynced()

  expect(await readProductValues(target.record.id)).toEqual(
    await readProductValues(source.record.id),
  )
})
