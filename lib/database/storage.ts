// The key-value storage under the local database, and its typed keys.

/** SQLite before Android 12 accepts at most 999 parameters in one statement. */
export const MAX_KEYS_PER_CALL = 900

/** The part of AsyncStorage 3 that the app uses. `setMany` is atomic. */
export type KeyValueStorage = {
  getMany(keys: string[]): Promise<Record<string, string | null>>
  setMany(entries: Record<string, string>): Promise<void>
  removeMany(keys: string[]): Promise<void>
  getAllKeys(): Promise<string[]>
  clear(): Promise<void>
}

export type StorageKey<Value> = {
  /** The group of keys that this key belongs to. Queries are invalidated by table. */
  table: string
  name: string
  /** Returns the value of a key that was never written. */
  createDefault: () => Value
}

/** Returns a function that builds the keys of `table`, such as `daySummary/2027-01-11`. */
export function defineTable<Value>(table: string, createDefault: () => Value) {
  return (id: string | number): StorageKey<Value> => ({
    table,
    name: `${table}/${id}`,
    createDefault,
  })
}

/** Defines a table that has one key. */
export function defineKey<Value>(table: string, createDefault: () => Value): StorageKey<Value> {
  return { table, name: table, createDefault }
}

export function isOnlyKeyOfTable(name: string): boolean {
  return !name.includes('/')
}

/** Spreads ids evenly over `bucketCount` buckets. Stored data depends on this hash. */
export function getBucketIndex(id: string, bucketCount: number): number {
  let hash = 0
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003
  }
  return hash % bucketCount
}

export function listBucketIndexes(bucketCount: number): number[] {
  return Array.from({ length: bucketCount }, (_, index) => index)
}
