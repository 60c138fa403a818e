import { createTestId } from '../../testing/factories'
import { actAsStaff, addProduct, openTestStore, sellProduct } from '../../testing/testStore'
import { readProduct } from '../database/queries/products'
import { readStoreTotals } from '../database/queries/store'
import { adjustStock } from './stock'

async function openStockOfFour(options?) {
  const context = await openTestStore(options)
  const product = await addProduct(context, {
    onHandThousandths: 4000,
    lowStockAtThousandths: 3000,
  })
  const alerts = []
  context.database.subscribe(({ events }) =>
    alerts.push(...events.filter(({ type }) => type === 'stockBecameLow')),
  )
  const buildAdjustment = (reason, qtyThousandths) => ({
    id: createTestId(),
    productId: product.id,
    reason,
    qtyThousandths,
    note: '',
  })
  return { context, product, alerts, buildAdjustment }
}

test('an adjustment saved twice counts once', async () => {
  const { context, product, buildAdjustment } = await openStockOfFour()
  const adjustment = buildAdjustment('receive', 6000)
  await Promise.all([adjustStock(context, adjustment), adjustStock(context, adjustment)])
  expect(
    (await context.database.read((reader) => readProduct(reader, product.id))).onHandThousandths,
  ).toBe(10_000)
})

test.each(['damage', 'count'])('staff cannot record a %s movement', async (reason) => {
  const { context, buildAdjustment } = await openStockOfFour()
  await expect(
    adjustStock(actAsStaff(context), buildAdjustment(reason, -1000)),
  ).rejects.toMatchObject({ code: 'ownerOnly' })
})

test('a count waits for the first download', async () => {
  const { context, buildAdjustment } = await openStockOfFour({ isHistoryComplete: false })
  await expect(adjustStock(context, buildAdjustment('count', -1000))).rejects.toMatchObject({
    code: 'historyIncomplete',
  })
})

test('a product at its threshold counts as low', async () => {
  const { context, product } = await openStockOfFour()
  await sellProduct(context, product)
  expect((await context.database.read(readStoreTotals)).lowStockCount).toBe(1)
})

test('further sales below the threshold raise no second alert', async () => {
  const { context, product, alerts } = await openStockOfFour()
  await sellProduct(context, product)
  await sellProduct(context, product)
  expect(alerts).toHaveLength(1)
})

test('a restock allows the next alert', async () => {
  const { context, product, alerts, buildAdjustment } = await openStockOfFour()
  await sellProduct(context, product)
  await adjustStock(context, buildAdjustment('receive', 1000))
  await sellProduct(context, product)
  expect(alerts).toHaveLength(2)
})

test('no alert is raised during the first download', async () => {
  const { context, product, alerts } = await openStockOfFour({ isHistoryComplete: false })
  await sellProduct(context, product)
  expect(alerts).toEqual([])
})
