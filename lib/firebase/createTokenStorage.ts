// Fits Firebase Auth's saved sign-in into secure storage, which limits keys and values.

import type { ReactNativeAsyncStorage } from 'firebase/auth'
import { Mutex } from 'async-mutex'
import type { SecureStorage } from '../device/types'

/** Matches 500 code points of up to 4 bytes each, which is under the limit of 2,048 bytes a value. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu

/** A value alternates between two slots, so an interrupted write leaves the previous value whole. */
type Header = { slot: 0 | 1; chunkCount: number }

/** Secure storage keys allow only `A-Za-z0-9._-`. */
function getHeaderKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_')
}

function getChunkKey(key: string, slot: number, index: number): string {
  return `${getHeaderKey(key)}.${slot}.${index}`
}

function listChunkKeys(key: string, { slot, chunkCount }: Header): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, slot, index))
}

export function createTokenStorage(secureStorage: SecureStorage): ReactNativeAsyncStorage {
  const mutex = new Mutex()

  async function readHeader(key: string): Promise<Header | null> {
    const json = await secureStorage.getItem(getHeaderKey(key))
    return json === null ? null : JSON.parse(json)
  }

  async function removeChunks(key: string, header: Header | null): Promise<void> {
    if (!header) return
    for (const chunkKey of listChunkKeys(key, header)) await secureStorage.removeItem(chunkKey)
  }

  async function readValue(key: string): Promise<string | null> {
    const header = await readHeader(key)
    if (!header) return null
    const chunks = await Promise.all(
      listChunkKeys(key, header).map((chunkKey) => secureStorage.getItem(chunkKey)),
    )
    return chunks.includes(null) ? null : chunks.join('')
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const previousHeader = await readHeader(key)
    const chunks = value.match(CHUNK_PATTERN) ?? []
    const header: Header = { slot: previousHeader?.slot === 0 ? 1 : 0, chunkCount: chunks.length }
    for (const [index, chunk] of chunks.entries()) {
      await secureStorage.setItem(getChunkKey(key, header.slot, index), chunk)
    }
    await secureStorage.setItem(getHeaderKey(key), JSON.stringify(header))
    await removeChunks(key, previousHeader)
  }

  async function removeValue(key: string): Promise<void> {
    const header = await readHeader(key)
    await secureStorage.removeItem(getHeaderKey(key))
    await removeChunks(key, header)
  }

  return {
    getItem: (key) => mutex.runExclusive(() => readValue(key)),
    setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
    removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
  }
}
