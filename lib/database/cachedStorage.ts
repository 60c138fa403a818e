// Reads and writes JSON values through a cache of bounded size.

import { LRUCache } from 'lru-cache'
import {
  isOnlyKeyOfTable,
  MAX_KEYS_PER_CALL,
  type KeyValueStorage,
  type StorageKey,
} from './storage'

const CACHE_SIZE_CHARACTERS = 12_000_000
const CACHE_ENTRY_OVERHEAD = 100

/** Stands for a missing key, in the cache and in storage. */
export const MISSING_JSON = 'null'

/** `value` is parsed from `json` on first use and then shared by all readers. */
export type StoredValue = { json: string; value?: unknown }

export function parseStoredValue<Value>(key: StorageKey<Value>, json: string): Value {
  return json === MISSING_JSON ? key.createDefault() : (JSON.parse(json) as Value)
}

function splitIntoCalls(names: string[]): string[][] {
  const calls = []
  for (let start = 0; start < names.length; start += MAX_KEYS_PER_CALL) {
    calls.push(names.slice(start, start + MAX_KEYS_PER_CALL))
  }
  return calls
}

export class CachedStorage {
  private readonly cache = new LRUCache<string, StoredValue>({
    maxSize: CACHE_SIZE_CHARACTERS,
    sizeCalculation: ({ json }) => json.length + CACHE_ENTRY_OVERHEAD,
  })

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns one entry for each of `names`. */
  async load(names: string[]): Promise<Map<string, StoredValue>> {
    const values = new Map<string, StoredValue>()
    const uncachedNames = []
    for (const name of names) {
      const cached = this.cache.get(name)
      if (cached) values.set(name, cached)
      else uncachedNames.push(name)
    }
    for (const callNames of splitIntoCalls(uncachedNames)) {
      const jsonByName = await this.storage.getMany(callNames)
      for (const name of callNames) {
        const stored = { json: jsonByName[name] ?? MISSING_JSON }
        this.cache.set(name, stored)
        values.set(name, stored)
      }
    }
    return values
  }

  /** Writes all of `changes` or none. The cache changes only after the write has succeeded. */
  async write(changes: Map<string, StoredValue>): Promise<void> {
    const entries: Record<string, string> = {}
    for (const [name, { json }] of changes) entries[name] = json
    await this.storage.setMany(entries)
    for (const [name, stored] of changes) this.cache.set(name, stored)

    // A table's only key, such as the cart, is used again, so removing it is not worth a write.
    const removedNames = Object.keys(entries).filter(
      (name) => entries[name] === MISSING_JSON && !isOnlyKeyOfTable(name),
    )
    for (const callNames of splitIntoCalls(removedNames)) {
      // These keys already read as missing, so a failure here only leaves a few bytes behind.
      await this.storage.removeMany(callNames).catch(() => undefined)
    }
  }
}
