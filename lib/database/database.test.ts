import { buildCart, TEST_TODAY } from '../../testing/factories'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { addProduct, openTestStore, sellProduct } from '../../testing/testStore'
import { storeCart } from '../commands/drafts'
import { completeSale, voidInvoice } from '../commands/sales'
import { Database, NewerStorageFormatError, StorageWriteError } from './database'
import { readProduct } from './queries/products'
import { readSalesLogPage } from './queries/salesLog'
import { readDaySummary } from './queries/summaries'
import { readPendingChangeCount } from './syncQueue'

const STORAGE_METHODS = ['getMany', 'setMany', 'removeMany']

/** Makes the storage call with index `failingCallIndex` reject. */
function injectFailure(storage, failingCallIndex) {
  let callCount = 0
  const failingStorage = { ...storage, hasFailed: () => callCount > failingCallIndex }
  for (const method of STORAGE_METHODS) {
    failingStorage[method] = (argument) =>
      callCount++ === failingCallIndex
        ? Promise.reject(new Error('disk failure'))
        : storage[method](argument)
  }
  return failingStorage
}

function readFigures(database, productId) {
  return database.read(async (reader) => ({
    revenue: (await readDaySummary(reader, TEST_TODAY)).revenue,
    onHand: (await readProduct(reader, productId)).onHandThousandths,
    statuses: (await readSalesLogPage(reader, {}, null)).items.map(({ status }) => status),
    pendingCount: await readPendingChangeCount(reader),
  }))
}

async function createStoreWithOneSale() {
  const storage = createMemoryStorage()
  const context = await openTestStore({ storage })
  const product = await addProduct(context, { onHandThousandths: 5000 })
  return { storage, context, product, invoiceId: await sellProduct(context, product) }
}

const FIGURES_BEFORE = { revenue: 22000, onHand: 4000, statuses: ['paid'], pendingCount: 2 }

test.each([
  [
    'a sale',
    (context, { product }) => sellProduct(context, product),
    { revenue: 44000, onHand: 3000, statuses: ['paid', 'paid'], pendingCount: 3 },
  ],
  [
    'a void',
    (context, { invoiceId }) => voidInvoice(context, { invoiceId, reason: 'Test' }),
    { revenue: 0, onHand: 5000, statuses: ['void'], pendingCount: 3 },
  ],
])(
  'a storage failure at any point of %s leaves all of it or none',
  async (_, runCommand, figuresAfter) => {
    const fixture = await createStoreWithOneSale()
    // Call 0 opens the database.
    for (let failingCallIndex = 1, hasFailed = true; hasFailed; failingCallIndex += 1) {
      const storage = createMemoryStorage(new Map(fixture.storage.entries))
      const failingStorage = injectFailure(storage, failingCallIndex)
      const database = await Database.open(failingStorage)
      const [{ status }] = await Promise.allSettled([
        runCommand({ ...fixture.context, database }, fixture),
      ])
      hasFailed = failingStorage.hasFailed()

      const expected = status === 'fulfilled' ? figuresAfter : FIGURES_BEFORE
      expect(await readFigures(await Database.open(storage), fixture.product.id)).toEqual(expected)
    }
  },
)

test('a failed write changes nothing in memory', async () => {
  const { storage, context, product } = await createStoreWithOneSale()
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'))
  await expect(sellProduct(context, product)).rejects.toThrow(StorageWriteError)
  expect(await readFigures(context.database, product.id)).toEqual(FIGURES_BEFORE)
})

test('a sale is one storage write', async () => {
  const { storage, context, product } = await createStoreWithOneSale()
  const setMany = jest.spyOn(storage, 'setMany')
  await sellProduct(context, product)
  expect(setMany).toHaveBeenCalledTimes(1)
})

test('a sale that clears the stored cart makes no second write', async () => {
  const { storage, context } = await createStoreWithOneSale()
  const cart = buildCart()
  await storeCart(context, cart)
  const removeMany = jest.spyOn(storage, 'removeMany')
  await completeSale(context, { cart })
  expect(removeMany).not.toHaveBeenCalled()
})

test('a failed read is an error and not an empty list', async () => {
  const { storage } = await createStoreWithOneSale()
  const database = await Database.open(injectFailure(storage, 1))
  await expect(database.read((reader) => readSalesLogPage(reader, {}, null))).rejects.toThrow(
    'disk failure',
  )
})

test('storage of a newer format is not opened', async () => {
  await expect(
    Database.open(createMemoryStorage(new Map([['formatVersion', '2']]))),
  ).rejects.toThrow(NewerStorageFormatError)
})
