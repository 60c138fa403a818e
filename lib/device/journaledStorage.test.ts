import { createMemoryStorage, type MemoryStorage } from '../../testing/memoryStorage'
import { createJournaledStorage } from './journaledStorage'

const MAX_SQLITE_PARAMETERS = 999
const MAX_VALUE_BYTES = 2_000_000

/** Has the limits of AsyncStorage on Android 11, and rejects write number `failingWriteNumber`. */
function createAndroidStorage({ failingWriteNumber = 0 } = {}): MemoryStorage {
  const storage = createMemoryStorage()
  let writeCount = 0
  return {
    ...storage,
    async setMany(entries) {
      writeCount += 1
      const values = Object.values(entries)
      if (writeCount === failingWriteNumber) throw new Error('disk is full')
      if (values.length > MAX_SQLITE_PARAMETERS) throw new Error('too many SQL variables')
      if (values.some((value) => Buffer.byteLength(value) > MAX_VALUE_BYTES))
        throw new Error('row too big to fit into CursorWindow')
      await storage.setMany(entries)
    },
  }
}

function buildEntries(keyCount: number, value = 'value'): Record<string, string> {
  return Object.fromEntries(Array.from({ length: keyCount }, (_, index) => [`key/${index}`, value]))
}

test('a write within the parameter limit is stored directly', async () => {
  const androidStorage = createAndroidStorage()
  await createJournaledStorage(androidStorage).setMany({ cart: '[]' })
  expect([...androidStorage.entries]).toEqual([['cart', '[]']])
})

test('a write of 2,500 keys can be read back', async () => {
  const storage = createJournaledStorage(createAndroidStorage())
  const entries = buildEntries(2500)
  await storage.setMany(entries)
  expect(await storage.getMany(Object.keys(entries))).toEqual(entries)
})

test('the journal of large values stays within the row limit', async () => {
  const storage = createJournaledStorage(createAndroidStorage())
  const value = 'ữ'.repeat(1000)
  await storage.setMany(buildEntries(1000, value))
  expect(await storage.getMany(['key/999'])).toEqual({ 'key/999': value })
})

test('an applied journal leaves no key behind', async () => {
  const storage = createJournaledStorage(createAndroidStorage())
  await storage.setMany(buildEntries(1000))
  expect(await storage.getAllKeys()).toHaveLength(1000)
})

test('a later write is not overwritten by the journal', async () => {
  const storage = createJournaledStorage(createAndroidStorage())
  await storage.setMany(buildEntries(1000))
  await storage.setMany({ 'key/0': 'later' })
  expect(await storage.getMany(['key/0'])).toEqual({ 'key/0': 'later' })
})

test('a large write that rejects stores nothing', async () => {
  const storage = createJournaledStorage(createAndroidStorage({ failingWriteNumber: 1 }))
  await expect(storage.setMany(buildEntries(1000))).rejects.toThrow('disk is full')
  expect(await storage.getAllKeys()).toEqual([])
})

test('a journal that was applied in part is completed after a restart', async () => {
  const androidStorage = createAndroidStorage({ failingWriteNumber: 3 })
  const storage = createJournaledStorage(androidStorage)
  await storage.setMany(buildEntries(2500))
  await expect(storage.getAllKeys()).rejects.toThrow('disk is full')

  expect(await createJournaledStorage(androidStorage).getAllKeys()).toHaveLength(2500)
})
