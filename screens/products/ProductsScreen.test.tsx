import { screen, waitFor } from '@testing-library/react-native'
import { setProductArchived } from '../../lib/commands/products'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton } from '../../testing/screenSteps'
import { actAsStaff, addProduct, openTestStore } from '../../testing/testStore'

async function openCatalog(params?) {
  const context = await openTestStore()
  await addProduct(context, {
    name: 'Cà phê sữa đá',
    barcode: '042563008123',
    onHandThousandths: 9000,
  })
  await addProduct(context, { name: 'Soap', onHandThousandths: 3000, lowStockAtThousandths: 3000 })
  const { id: productId } = await addProduct(context, { name: 'Calendar' })
  await setProductArchived(context, { productId, archived: true })
  await renderScreen(context, 'Products', { params })
  await screen.findByText('Soap')
}

const SEARCH_LABEL = 'Search name, SKU or barcode'

test.each(['ca phe sua da', '0042563008123'])('finds a product by “%s”', async (text) => {
  await openCatalog()
  await enterText(SEARCH_LABEL, text)
  await waitFor(() => expect(screen.queryByText('Soap')).toBeNull())
  expect(screen.getByText('Cà phê sữa đá')).toBeOnTheScreen()
})

test('opens with only the low-stock products when asked to', async () => {
  await openCatalog({ isLowStockOnly: true })
  expect(screen.getByText('Low · 3 left')).toBeOnTheScreen()
  expect(screen.queryByText('Cà phê sữa đá')).toBeNull()
})

test('lists an archived product only under its filter', async () => {
  await openCatalog()
  expect(screen.queryByText('Calendar')).toBeNull()
  await pressButton('Archived')
  expect(await screen.findByText('Calendar')).toBeOnTheScreen()
})

test('offers to create the product that a search did not find', async () => {
  await openCatalog()
  await enterText(SEARCH_LABEL, 'Salt')
  await pressButton('Create product')
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Salt')
})

test('offers staff no import', async () => {
  await renderScreen(actAsStaff(await openTestStore()), 'Products')
  await screen.findByText(/No products yet/)
  expect(screen.queryByRole('button', { name: /Import/ })).toBeNull()
})
