import type { SecureStorage } from '../device/types'
import { createTokenStorage } from './createTokenStorage'

const KEY = 'firebase:authUser:api-key:[DEFAULT]'
const LONG_VALUE = `a${'ữ🧋'.repeat(1500)}`

/** Stores UTF-8 as the Keychain does, and fails once `remainingWriteCount` reaches 0. */
function createFixture() {
  const values = new Map<string, Buffer>()
  const limits = { remainingWriteCount: Infinity }
  const secureStorage: SecureStorage = {
    getItem: async (key) => values.get(key)?.toString() ?? null,
    async setItem(key, value) {
      if (limits.remainingWriteCount === 0) throw new Error('write interrupted')
      limits.remainingWriteCount -= 1
      values.set(key, Buffer.from(value))
    },
    removeItem: async (key) => void values.delete(key),
  }
  return { values, limits, storage: createTokenStorage(secureStorage) }
}

test('returns null for a key that was never written', async () => {
  expect(await createFixture().storage.getItem(KEY)).toBeNull()
})

test('reads back a long value with characters of every UTF-8 length', async () => {
  const { storage } = createFixture()
  await storage.setItem(KEY, LONG_VALUE)
  expect(await storage.getItem(KEY)).toBe(LONG_VALUE)
})

test('writes only keys that secure storage allows', async () => {
  const { storage, values } = createFixture()
  await storage.setItem(KEY, LONG_VALUE)
  expect([...values.keys()].join('')).toMatch(/^[A-Za-z0-9._-]+$/)
})

test('writes no value of 2,048 bytes or more', async () => {
  const { storage, values } = createFixture()
  await storage.setItem(KEY, '🧋'.repeat(2000))
  expect(Math.max(...[...values.values()].map((value) => value.length))).toBeLessThan(2048)
})

test('keeps the previous value when a write is interrupted', async () => {
  const { storage, limits } = createFixture()
  await storage.setItem(KEY, LONG_VALUE)
  limits.remainingWriteCount = 2
  await expect(storage.setItem(KEY, 'b'.repeat(3000))).rejects.toThrow('write interrupted')
  expect(await storage.getItem(KEY)).toBe(LONG_VALUE)
})

test('keeps the last of two concurrent writes', async () => {
  const { storage } = createFixture()
  await Promise.all([storage.setItem(KEY, LONG_VALUE), storage.setItem(KEY, 'last')])
  expect(await storage.getItem(KEY)).toBe('last')
})

test('leaves nothing of a value that was replaced and then removed', async () => {
  const { storage, values } = createFixture()
  await storage.setItem(KEY, LONG_VALUE)
  await storage.setItem(KEY, 'short')
  await storage.removeItem(KEY)
  expect(values.size).toBe(0)
})
