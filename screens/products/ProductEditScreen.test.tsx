import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { setProductArchived } from '../../lib/commands/products'
import { readActiveProducts, readProduct } from '../../lib/database/queries/products'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton, pressButtonTwice } from '../../testing/screenSteps'
import { actAsStaff, addProduct, openTestStore, sellProduct } from '../../testing/testStore'

async function saveForm() {
  await pressButton('Save')
  await screen.findByText(/ saved$/)
}

function readView(context, productId: string) {
  return context.database.read((reader) => readProduct(reader, productId))
}

async function openProduct(fields = {}, options = {}) {
  const context = await openTestStore()
  const product = await addProduct(context, fields)
  const mocks = await renderScreen(context, 'ProductEdit', {
    params: { productId: product.id },
    ...options,
  })
  await screen.findByLabelText('Name')
  return { context, product, ...mocks }
}

test('creates one product with its opening stock when Save is tapped twice', async () => {
  const context = await openTestStore()
  await renderScreen(context, 'ProductEdit')
  await enterText('Name', 'Gạo')
  await enterText('Price', '11.000')
  await enterText('On hand', '1,5')
  await pressButtonTwice('Save')
  await screen.findByText('Gạo saved')

  const items = await context.database.read(readActiveProducts)
  expect(items).toMatchObject([{ product: { name: 'Gạo', price: 11000 } }])
  expect((await readView(context, items[0].product.id)).onHandThousandths).toBe(1500)
})

test('blocks an empty name and a negative price with inline errors', async () => {
  await renderScreen(await openTestStore(), 'ProductEdit')
  await enterText('Price', '-5')
  await pressButton('Save')
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
  expect(screen.getByText(/without a minus sign/)).toBeOnTheScreen()
})

test('saves no price for a product that asks for it when sold', async () => {
  const { context, product } = await openProduct()
  await fireEventAsync(screen.getByLabelText('Ask for the price when sold'), 'valueChange', true)
  await saveForm()
  expect((await readView(context, product.id)).product.price).toBeNull()
})

test('keeps a sale made while the form was open when on-hand is untouched', async () => {
  const { context, product } = await openProduct({ onHandThousandths: 5000 })
  await enterText('Name', 'Renamed')
  await act(() => sellProduct(context, product, 2000))
  await waitFor(() => expect(screen.getByLabelText('On hand')).toHaveDisplayValue('3'))
  await saveForm()
  expect(await readView(context, product.id)).toMatchObject({
    product: { name: 'Renamed' },
    onHandThousandths: 3000,
  })
})

test('corrects the stock to a changed on-hand quantity', async () => {
  const { context, product } = await openProduct({ onHandThousandths: 5000 })
  await enterText('On hand', '8')
  await saveForm()
  expect((await readView(context, product.id)).onHandThousandths).toBe(8000)
})

test('warns about a barcode that another product uses', async () => {
  const context = await openTestStore()
  await addProduct(context, { name: 'Tea', barcode: '042563008123' })
  await renderScreen(context, 'ProductEdit', { params: { barcode: '0042563008123' } })
  expect(await screen.findByText(/“Tea” already uses this code/)).toBeOnTheScreen()
})

test('fills the barcode from the camera', async () => {
  const { device } = await openProduct()
  await pressButton('Scan barcode')
  await waitFor(() => expect(device.scanner.ScannerView).toHaveBeenCalled())
  await act(async () => device.scanner.ScannerView.mock.lastCall[0].onCodes(['8934567000017']))
  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('8934567000017')
})

test('asks for notification permission when a low-stock alert is set', async () => {
  const { device } = await openProduct()
  await enterText('Low-stock alert at', '3')
  await saveForm()
  expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1)
})

test('asks before discarding edits', async () => {
  await openProduct()
  await enterText('Name', 'Renamed')
  await pressButton('Back')
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})

test('deletes a product that was never sold, and leaves the screen', async () => {
  const { context, product } = await openProduct()
  await pressButton('Delete product')
  await pressButton('Delete')
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull())
  expect(await readView(context, product.id)).toBeNull()
})

test('archives a product that appears on an invoice', async () => {
  const { context, product } = await openProduct()
  await act(() => sellProduct(context, product))
  await pressButton('Archive product')
  await pressButton('Archive')
  await screen.findByText('Bánh mì thịt archived')
  expect((await readView(context, product.id)).product.archived).toBe(true)
})

test('restores an archived product', async () => {
  const { context, product } = await openProduct()
  await act(() => setProductArchived(context, { productId: product.id, archived: true }))
  await pressButton('Restore product')
  await screen.findByText('Bánh mì thịt restored')
  expect((await readView(context, product.id)).product.archived).toBe(false)
})

test('shows staff another member’s product without Save or Delete', async () => {
  const context = await openTestStore()
  const { id: productId } = await addProduct(context)
  await renderScreen(actAsStaff(context), 'ProductEdit', { params: { productId } })
  await screen.findByRole('button', { name: /Receive stock/ })
  expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull()
})

describe('in the middle of a sale', () => {
  async function openFromSale(params) {
    const context = await openTestStore()
    await renderScreen(context, 'ProductEdit', { params: { ...params, returnsToSale: true } })
    return context
  }

  test.each([
    ['Name', { barcode: '8934567000017' }],
    ['Price', { name: 'Tea' }],
  ])('opens the keyboard on %s when given %j', async (label, params) => {
    await openFromSale(params)
    expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true)
  })

  test('saves with the price keyboard’s Done key', async () => {
    const context = await openFromSale({ name: 'Tea' })
    await enterText('Price', '5000')
    await fireEventAsync(screen.getByLabelText('Price'), 'submitEditing')
    await screen.findByRole('button', { name: 'Complete' })
    expect(await context.database.read(readActiveProducts)).toMatchObject([
      { product: { name: 'Tea', price: 5000 } },
    ])
  })
})

test('says that the quantity is incomplete during the first download', async () => {
  await openProduct({}, { syncStatus: { download: {} } })
  expect(screen.getByText(/incomplete/)).toBeOnTheScreen()
})
