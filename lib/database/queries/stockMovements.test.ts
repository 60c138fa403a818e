import { buildCart, TEST_NOW } from '../../../testing/factories'
import { addProduct, openTestStore } from '../../../testing/testStore'
import { completeSale } from '../../commands/sales'
import { DAY_MS } from '../../domain/businessDate'
import { createProductLine } from '../../domain/cart'
import { readMovementPage } from './stockMovements'

test('the pages of a history that spans months list every movement once', async () => {
  const context = await openTestStore()
  const product = await addProduct(context)
  const line = createProductLine(product, 1000)
  // Three lines an invoice put the end of the first page inside an invoice.
  for (let daysAgo = 0; daysAgo < 40; daysAgo += 1) {
    const getNow = () => TEST_NOW - daysAgo * DAY_MS
    await completeSale({ ...context, getNow }, { cart: buildCart({ lines: [line, line, line] }) })
  }

  const times = []
  let cursor = null
  do {
    const page = await context.database.read((reader) =>
      readMovementPage(reader, product.id, cursor),
    )
    times.push(...page.items.map(({ at }) => at))
    cursor = page.nextCursor
  } while (cursor)
  expect(times).toEqual(
    Array.from({ length: 120 }, (_, index) => TEST_NOW - Math.floor(index / 3) * DAY_MS),
  )
})
