// Stages the changes of one commit, and reads through them.

import {
  MISSING_JSON,
  parseStoredValue,
  type CachedStorage,
  type StoredValue,
} from './cachedStorage'
import type { StorageKey } from './storage'

/** Values returned by a reader are shared and must not be mutated. */
export type Reader = {
  get<Value>(key: StorageKey<Value>): Promise<Value>
  getMany<Value>(keys: StorageKey<Value>[]): Promise<Value[]>
}

export type DatabaseEvent =
  | { type: 'syncOpQueued' }
  | { type: 'stockBecameLow'; productName: string; unit: string; onHandThousandths: number }

type StagedValue = { table: string; value: unknown }

export class Transaction implements Reader {
  readonly events: DatabaseEvent[] = []
  private readonly loaded = new Map<string, StoredValue>()
  private readonly staged = new Map<string, StagedValue>()

  constructor(private readonly storage: CachedStorage) {}

  /** Loads `keys` in one storage call, so that later reads of them need none. */
  async preload(keys: StorageKey<unknown>[]): Promise<void> {
    const names = new Set(keys.map(({ name }) => name).filter((name) => !this.isLoaded(name)))
    if (names.size === 0) return
    for (const [name, stored] of await this.storage.load([...names])) this.loaded.set(name, stored)
  }

  async get<Value>(key: StorageKey<Value>): Promise<Value> {
    if (!this.isLoaded(key.name)) await this.preload([key])
    return this.getLoaded(key)
  }

  async getMany<Value>(keys: StorageKey<Value>[]): Promise<Value[]> {
    await this.preload(keys)
    return keys.map((key) => this.getLoaded(key))
  }

  /** Returns a private copy of the value. Whatever the caller changes in it is committed. */
  async edit<Value extends object>(key: StorageKey<Value>): Promise<Value> {
    if (!this.staged.has(key.name)) {
      if (!this.loaded.has(key.name)) await this.preload([key])
      this.set(key, parseStoredValue(key, this.getStored(key.name).json))
    }
    return this.getLoaded(key)
  }

  set<Value>(key: StorageKey<Value>, value: NoInfer<Value>): void {
    this.staged.set(key.name, { table: key.table, value })
  }

  remove(key: StorageKey<unknown>): void {
    this.set(key, null)
  }

  /** Returns the staged values that differ from storage, and the tables that they belong to. */
  collectChanges(): { values: Map<string, StoredValue>; tables: Set<string> } {
    const values = new Map<string, StoredValue>()
    const tables = new Set<string>()
    for (const [name, { table, value }] of this.staged) {
      const json = JSON.stringify(value)
      if (json === this.loaded.get(name)?.json) continue
      values.set(name, json === MISSING_JSON ? { json } : { json, value })
      tables.add(table)
    }
    return { values, tables }
  }

  private isLoaded(name: string): boolean {
    return this.staged.has(name) || this.loaded.has(name)
  }

  private getStored(name: string): StoredValue {
    const stored = this.loaded.get(name)
    if (!stored) throw new Error(`key ${name} was read before it was loaded`)
    return stored
  }

  private getLoaded<Value>(key: StorageKey<Value>): Value {
    const staged = this.staged.get(key.name)
    if (staged) return (staged.value ??= key.createDefault()) as Value
    const stored = this.getStored(key.name)
    return (stored.value ??= parseStoredValue(key, stored.json)) as Value
  }
}
