import { buildProductInput, TEST_NOW } from '../../testing/factories'
import { actAsStaff, addProduct, openTestStore, sellProduct } from '../../testing/testStore'
import { readActiveProducts, readArchivedProducts, readProduct } from '../database/queries/products'
import { readMovementPage } from '../database/queries/stockMovements'
import { readSyncOps } from '../database/syncQueue'
import { deleteProduct, saveProduct } from './products'

const getMovements = async ({ database }, { id }) =>
  (await database.read((reader) => readMovementPage(reader, id, null))).items

test('changing the on-hand quantity appends a count for the difference', async () => {
  const context = await openTestStore()
  const product = await addProduct(context, { onHandThousandths: 5000 })
  await saveProduct(context, {
    id: product.id,
    input: buildProductInput(),
    onHandThousandths: 3500,
  })
  expect(await getMovements(context, product)).toContainEqual(
    expect.objectContaining({ reason: 'count', qtyThousandths: -1500 }),
  )
})

test('an edit that leaves the on-hand quantity alone appends no movement', async () => {
  const context = await openTestStore()
  const product = await addProduct(context, { onHandThousandths: 5000 })
  await saveProduct(context, { id: product.id, input: buildProductInput({ price: 1 }) })
  expect(await getMovements(context, product)).toHaveLength(1)
})

test('an edit on a device with a slow clock replaces the version that it edited', async () => {
  const context = await openTestStore()
  const { id } = await addProduct(context)
  await saveProduct(
    { ...context, getNow: () => TEST_NOW - 3_600_000 },
    { id, input: buildProductInput({ price: 1 }) },
  )
  expect((await context.database.read((reader) => readProduct(reader, id))).product.price).toBe(1)
})

test('the Owner editing a product that staff created queues an ownership transfer', async () => {
  const context = await openTestStore()
  const { id } = await addProduct(actAsStaff(context))
  await saveProduct(context, { id, input: buildProductInput({ price: 1 }) })
  const ops = await context.database.read((reader) => readSyncOps(reader, 'normal', { limit: 10 }))
  expect(ops.map((op) => op.needsOwnershipTransfer)).toEqual([false, true])
})

test.each([
  ['nameRequired', { name: '  ' }],
  ['amountInvalid', { price: -1 }],
])('rejects a product with %s', async (message, input) => {
  await expect(addProduct(await openTestStore(), input)).rejects.toThrow(message)
})

test('a product without sales can be deleted', async () => {
  const context = await openTestStore()
  await deleteProduct(context, (await addProduct(context)).id)
  expect(await context.database.read(readActiveProducts)).toEqual([])
})

test('a product on an invoice cannot be deleted', async () => {
  const context = await openTestStore()
  const product = await addProduct(context, { tracksStock: false })
  await sellProduct(context, product)
  await expect(deleteProduct(context, product.id)).rejects.toMatchObject({
    code: 'productHasSales',
  })
})

test('a deleted product shows as archived when a sale of it arrives', async () => {
  const context = await openTestStore()
  const product = await addProduct(context)
  await deleteProduct(context, product.id)
  await sellProduct(context, product)
  expect(await context.database.read(readArchivedProducts)).toMatchObject([
    { product: { id: product.id, archived: true } },
  ])
})

test('saving a product that a device with a faster clock deleted brings it back', async () => {
  const context = await openTestStore()
  const { id } = await addProduct(context)
  await deleteProduct({ ...context, getNow: () => TEST_NOW + 3_600_000 }, id)
  await saveProduct(context, { id, input: buildProductInput() })
  expect(await context.database.read(readActiveProducts)).toHaveLength(1)
})
