import { screen } from '@testing-library/react-native'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton } from '../../testing/screenSteps'
import { addProduct, openTestStore, sellProduct } from '../../testing/testStore'

test('opens the invoice of a sale', async () => {
  const context = await openTestStore()
  const product = await addProduct(context, { onHandThousandths: 5000 })
  await sellProduct(context, product, 2000)
  await renderScreen(context, 'StockHistory', { params: { productId: product.id } })
  await pressButton(/INV-/)
  expect(await screen.findByText('Paid · Cash')).toBeOnTheScreen()
})

test('shows each movement with its sign', async () => {
  const context = await openTestStore()
  const product = await addProduct(context, { onHandThousandths: 5000 })
  await sellProduct(context, product, 2000)
  await renderScreen(context, 'StockHistory', { params: { productId: product.id } })
  expect(await screen.findByText('−2')).toBeOnTheScreen()
  expect(screen.getByText('+5')).toBeOnTheScreen()
})

test('says so when a product has no movements', async () => {
  const context = await openTestStore()
  const { id: productId } = await addProduct(context)
  await renderScreen(context, 'StockHistory', { params: { productId } })
  expect(await screen.findByText('No stock movements yet')).toBeOnTheScreen()
})
