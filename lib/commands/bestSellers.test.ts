import { TEST_NOW } from '../../testing/factories'
import { addProduct, openTestStore, sellProduct } from '../../testing/testStore'
import { DAY_MS } from '../domain/businessDate'
import { pinBestSellers } from './bestSellers'

async function openWithSalesYesterday() {
  const context = await openTestStore()
  const yesterday = { ...context, getNow: () => TEST_NOW - DAY_MS }
  const [tea, rice] = [await addProduct(context), await addProduct(context)]
  await sellProduct(yesterday, tea, 1000)
  await sellProduct(yesterday, rice, 2000)
  return { context, yesterday, tea, rice }
}

test('the product sold most comes first', async () => {
  const { context, tea, rice } = await openWithSalesYesterday()
  expect(await pinBestSellers(context)).toEqual([rice.id, tea.id])
})

test('a sale that arrives late does not change the order during the day', async () => {
  const { context, yesterday, tea, rice } = await openWithSalesYesterday()
  await pinBestSellers(context)
  await sellProduct(yesterday, tea, 9000)
  expect(await pinBestSellers(context)).toEqual([rice.id, tea.id])
})
