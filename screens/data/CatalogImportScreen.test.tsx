import { screen } from '@testing-library/react-native'
import { readActiveProducts } from '../../lib/database/queries/products'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton } from '../../testing/screenSteps'
import { addProduct, openTestStore } from '../../testing/testStore'

async function pickCsv(context, text: string, byteCount = text.length) {
  const { device } = await renderScreen(context, 'CatalogImport')
  const file = { name: 'list.csv', byteCount, readBytes: jest.fn(async () => Buffer.from(text)) }
  let closePicker
  device.files.pickSpreadsheet.mockReturnValue(new Promise((resolve) => (closePicker = resolve)))
  await pressButton('Choose file')
  closePicker(file)
  return file
}

test('writes nothing before the preview is confirmed', async () => {
  const context = await openTestStore()
  await pickCsv(context, 'Name,Price\nTea,5000')
  await screen.findByRole('button', { name: 'Import 1 product' })
  expect(await context.database.read(readActiveProducts)).toEqual([])
})

test('previews the old and the new value of an update', async () => {
  const context = await openTestStore()
  await addProduct(context, { name: 'Tea', price: 4000 })
  await pickCsv(context, 'Name,Price\nTea,5000')
  expect(await screen.findByText('Price: 4,000 → 5,000')).toBeOnTheScreen()
})

test('previews a rejection with its row and its reason', async () => {
  await pickCsv(await openTestStore(), 'Name,Price\nTea,5000\nRice,abc')
  await pressButton('1 row will be left out')
  expect(await screen.findByText('Row 3')).toBeOnTheScreen()
  expect(screen.getByText('Price “abc” is not an amount of 0 or more.')).toBeOnTheScreen()
})

test('imports a file with unknown headers once its columns are assigned', async () => {
  const context = await openTestStore()
  await pickCsv(context, 'What,How much\nTea,5000')
  await pressButton('Name: Not in this file')
  await pressButton(/^What/)
  await pressButton('Price: Not in this file')
  await pressButton(/^How much/)
  await pressButton('Preview')
  await pressButton('Import 1 product')
  await screen.findByText('Import finished')
  expect(await context.database.read(readActiveProducts)).toMatchObject([
    { product: { name: 'Tea', price: 5000 } },
  ])
})

test('requires a name column and a price column', async () => {
  await pickCsv(await openTestStore(), 'What,How much\nTea,5000')
  await pressButton('Preview')
  expect(await screen.findAllByText('Choose a column')).toHaveLength(2)
})

test('refuses a file over 10 MB without reading it', async () => {
  const file = await pickCsv(await openTestStore(), '', 11_000_000)
  await screen.findByText(/larger than 10 MB/)
  expect(file.readBytes).not.toHaveBeenCalled()
})

test('shows a failed write and lets the import be retried', async () => {
  const storage = createMemoryStorage()
  await pickCsv(await openTestStore({ storage }), 'Name,Price\nTea,5000')
  await screen.findByRole('button', { name: 'Import 1 product' })
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'))
  await pressButton('Import 1 product')
  await screen.findByText(/Free some space/)
  await pressButton('Import 1 product')
  expect(await screen.findByText('Import finished')).toBeOnTheScreen()
})

test('previews a row that matches two products as rejected', async () => {
  const context = await openTestStore()
  await addProduct(context, { name: 'Tea', sku: 'A1' })
  await addProduct(context, { name: 'Tea', sku: 'B2' })
  await pickCsv(context, 'Name,Price\nTea,5000')
  expect(await screen.findByText(/Several of your products match this row/)).toBeOnTheScreen()
})

test('warns about đồng prices that look like thousands', async () => {
  await pickCsv(await openTestStore(), 'Name,Price\nTea,25\nRice,38\nSalt,5000\nBag,0')
  expect(await screen.findByText(/^2 prices are under 1,000 ₫/)).toBeOnTheScreen()
})
