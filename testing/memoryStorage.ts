// A KeyValueStorage in memory, with AsyncStorage's behaviour.

import type { KeyValueStorage } from '../lib/database/storage'

export type MemoryStorage = KeyValueStorage & { entries: Map<string, string> }

export function createMemoryStorage(entries = new Map<string, string>()): MemoryStorage {
  return {
    entries,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    setMany: async (newEntries) => {
      for (const [key, value] of Object.entries(newEntries)) entries.set(key, value)
    },
    removeMany: async (keys) => {
      for (const key of keys) entries.delete(key)
    },
    getAllKeys: async () => [...entries.keys()],
    clear: async () => entries.clear(),
  }
}
