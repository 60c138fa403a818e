import { parseCsv } from '../../testing/catalogFiles'
import { buildProductInput } from '../../testing/factories'
import { actAsStaff, addProduct, openTestStore } from '../../testing/testStore'
import { readActiveProducts, readProduct } from '../database/queries/products'
import { readMovementPage } from '../database/queries/stockMovements'
import { readSyncOps } from '../database/syncQueue'
import { storeTotalsKey } from '../database/tables'
import { planImport } from '../domain/importPlan'
import { MAX_PRODUCTS } from '../domain/limits'
import { importCatalog, planCatalogImport } from './catalogImport'
import { saveProduct, setProductArchived } from './products'

const LONG_CSV = [
  'Name,Price',
  ...Array.from({ length: 120 }, (_, index) => `Item ${index},1`),
].join('\n')

async function planCsv(context, text: string) {
  return planCatalogImport(context, (await parseCsv(text)).products)
}

async function importCsv(context, text: string) {
  await importCatalog(context, { plan: await planCsv(context, text) })
}

async function listProducts(context) {
  return (await context.database.read(readActiveProducts)).map(({ product }) => product)
}

test('records a new product’s opening stock as a movement', async () => {
  const context = await openTestStore()
  await importCsv(context, 'Name,Price,Stock\nTea,5000,24')
  const [{ id }] = await listProducts(context)
  const { items } = await context.database.read((reader) => readMovementPage(reader, id, null))
  expect(items).toMatchObject([{ reason: 'receive', qtyThousandths: 24_000 }])
})

test('never changes an existing product’s stock', async () => {
  const context = await openTestStore()
  const { id } = await addProduct(context, { name: 'Tea', onHandThousandths: 3000 })
  await importCsv(context, 'Name,Price,Stock\nTea,5000,24')
  expect(await context.database.read((reader) => readProduct(reader, id))).toMatchObject({
    product: { price: 5000 },
    onHandThousandths: 3000,
  })
})

test('plans no change for a file that was already imported', async () => {
  const context = await openTestStore()
  const text =
    'Name,SKU,Barcode,Price,Stock\nTea,A,,5000,24\nTea,B,,6000,\nRice,,042563008123,1,\nSalt,,,2,'
  await importCsv(context, text)
  expect(await planCsv(context, text)).toMatchObject({
    additions: [],
    updates: [],
    unchangedCount: 4,
  })
})

test.each([
  ['SKU before barcode and name', 'By name,a1,0042563008123', 'By SKU'],
  ['barcode before name', 'By name,,0042563008123', 'By barcode'],
  ['name', 'BY NAME,,', 'By name'],
])('matches by %s', async (_, row, expectedName) => {
  const context = await openTestStore()
  await addProduct(context, { name: 'By SKU', sku: 'A1' })
  await addProduct(context, { name: 'By barcode', barcode: '042563008123' })
  await addProduct(context, { name: 'By name' })
  const { updates } = await planCsv(context, `Name,SKU,Barcode,Price\n${row},1`)
  expect(updates).toMatchObject([{ existing: { name: expectedName } }])
})

test('does not match names that differ in their accents', async () => {
  const context = await openTestStore()
  await addProduct(context, { name: 'Bơ' })
  expect((await planCsv(context, 'Name,Price\nBò,1')).additions).toHaveLength(1)
})

test('keeps the fields that the file leaves empty', async () => {
  const context = await openTestStore()
  const fields = { name: 'Tea', barcode: '123', cost: 900, taxCategory: 'food', tracksStock: true }
  await addProduct(context, fields)
  await importCsv(context, 'Name,Barcode,Price\nTea,,5000')
  expect(await listProducts(context)).toMatchObject([{ ...fields, price: 5000 }])
})

test('keeps an edit that was made after the preview', async () => {
  const context = await openTestStore()
  const { id } = await addProduct(context, { name: 'Tea' })
  const plan = await planCsv(context, 'Name,Price\nTea,5000')
  await saveProduct(context, { id, input: buildProductInput({ name: 'Tea', unit: 'cup' }) })
  await importCatalog(context, { plan })
  expect(await listProducts(context)).toMatchObject([{ unit: 'cup', price: 5000 }])
})

test('adds each product once when a plan runs twice at the same time', async () => {
  const context = await openTestStore()
  const plan = await planCsv(context, LONG_CSV)
  await Promise.all([importCatalog(context, { plan }), importCatalog(context, { plan })])
  expect(await listProducts(context)).toHaveLength(120)
})

test('queues its records on the bulk lane only', async () => {
  const context = await openTestStore()
  await importCsv(context, 'Name,Price,Stock\nTea,5000,24')
  const readLane = (lane) =>
    context.database.read((reader) => readSyncOps(reader, lane, { limit: 9 }))
  expect(await readLane('bulk')).toMatchObject([{ entity: 'product' }, { entity: 'stockMovement' }])
  expect(await readLane('normal')).toEqual([])
})

test('completes a stopped import when the file is imported again', async () => {
  const context = await openTestStore()
  const controller = new AbortController()
  const plan = await planCsv(context, LONG_CSV)
  await importCatalog(context, {
    plan,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  })
  const { additions, unchangedCount } = await planCsv(context, LONG_CSV)
  expect([unchangedCount, additions.length]).toEqual([50, 70])
})

test('raises no low-stock alert for a negative opening stock', async () => {
  const context = await openTestStore()
  const eventTypes = new Set()
  context.database.subscribe(({ events }) => events.forEach(({ type }) => eventTypes.add(type)))
  await importCsv(context, 'Name,Price,Stock,Low stock\nTea,5000,-2,5')
  expect([...eventTypes]).toEqual(['syncOpQueued'])
})

test('sets aside the new products that exceed the catalog’s capacity', async () => {
  const { products } = await parseCsv('Name,Price\nTea,1\nRice,2')
  const plan = planImport(products, [], { freeCapacity: 1, createId: () => 'id' })
  expect(plan.overflow).toMatchObject([{ name: 'Rice' }])
})

test('rejects an import by staff', async () => {
  const context = actAsStaff(await openTestStore())
  await expect(importCsv(context, 'Name,Price\nTea,1')).rejects.toMatchObject({ code: 'ownerOnly' })
})

describe('products that share a name or a code', () => {
  test.each([
    ['SKUs', { sku: 'A1' }, 'Tea,B2,'],
    ['barcodes', { barcode: '8934567000017' }, 'Tea,,8934567000024'],
  ])('adds a row of the same name when the %s differ', async (_, codes, row) => {
    const context = await openTestStore()
    await addProduct(context, { name: 'Tea', ...codes })
    expect(await planCsv(context, `Name,SKU,Barcode,Price\n${row},1`)).toMatchObject({
      additions: [{ imported: { name: 'Tea' } }],
      updates: [],
    })
  })

  test('updates neither of two products that a row matches equally well', async () => {
    const context = await openTestStore()
    await addProduct(context, { name: 'Tea', sku: 'A1' })
    await addProduct(context, { name: 'Tea', sku: 'B2' })
    expect(await planCsv(context, 'Name,Price\nTea,1')).toMatchObject({
      additions: [],
      updates: [],
      ambiguous: [{ rowNumber: 2 }],
    })
  })

  test('tells apart two products with one barcode by their names', async () => {
    const context = await openTestStore()
    await addProduct(context, { name: 'Beer, can', barcode: '123' })
    await addProduct(context, { name: 'Beer, case', barcode: '123' })
    const { updates } = await planCsv(context, 'Name;Barcode;Price\nBeer, case;123;1')
    expect(updates).toMatchObject([{ existing: { name: 'Beer, case' } }])
  })

  test('prefers an active product to an archived one', async () => {
    const context = await openTestStore()
    const { id: productId } = await addProduct(context, { name: 'Tea' })
    await setProductArchived(context, { productId, archived: true })
    const { id } = await addProduct(context, { name: 'Tea' })
    const { updates } = await planCsv(context, 'Name,Price\nTea,1')
    expect(updates).toMatchObject([{ existing: { id } }])
  })
})

test('refuses a batch that would exceed the product limit after the catalog has grown', async () => {
  const context = await openTestStore()
  const plan = await planCsv(context, 'Name,Price\nTea,5000\nCoffee,9000')
  await context.database.commit(async (transaction) => {
    const totals = await transaction.edit(storeTotalsKey)
    totals.productCount = MAX_PRODUCTS - 1
  })
  await expect(importCatalog(context, { plan })).rejects.toMatchObject({ code: 'tooManyProducts' })
})
