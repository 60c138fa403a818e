// The local database of one user in one store: serialised reads and atomic commits.

import { Mutex } from 'async-mutex'
import { CachedStorage } from './cachedStorage'
import { defineKey, type KeyValueStorage } from './storage'
import { Transaction, type DatabaseEvent, type Reader } from './transaction'

export const STORAGE_FORMAT_VERSION = 1

const formatVersionKey = defineKey<number | null>('formatVersion', () => null)

export type CommitListener = (commit: {
  tables: ReadonlySet<string>
  events: DatabaseEvent[]
}) => void

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('storage.setMany failed; the commit was not applied', { cause })
    this.name = 'StorageWriteError'
  }
}

export class NewerStorageFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `storage has format version ${formatVersion}; this release reads ${STORAGE_FORMAT_VERSION}`,
    )
    this.name = 'NewerStorageFormatError'
  }
}

/** Reads and commits run one at a time, so a callback must not start another one and await it. */
export class Database {
  private readonly mutex = new Mutex()
  private readonly listeners = new Set<CommitListener>()

  private constructor(private readonly storage: CachedStorage) {}

  static async open(storage: KeyValueStorage): Promise<Database> {
    const database = new Database(new CachedStorage(storage))
    await database.commit(async (transaction) => {
      const formatVersion = (await transaction.get(formatVersionKey)) ?? STORAGE_FORMAT_VERSION
      if (formatVersion > STORAGE_FORMAT_VERSION) throw new NewerStorageFormatError(formatVersion)
      transaction.set(formatVersionKey, formatVersion)
    })
    return database
  }

  read<Result>(runQuery: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => runQuery(new Transaction(this.storage)))
  }

  /** Writes everything that `stageChanges` stages in one `setMany`, or nothing if either throws. */
  commit<Result>(stageChanges: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const transaction = new Transaction(this.storage)
      const result = await stageChanges(transaction)
      const { values, tables } = transaction.collectChanges()
      if (values.size === 0) return result
      await this.storage.write(values).catch((cause: unknown) => {
        throw new StorageWriteError(cause)
      })
      for (const listener of this.listeners) listener({ tables, events: transaction.events })
      return result
    })
  }

  /** Calls `listener` after each commit that changed something. Returns the unsubscribe function. */
  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }
}
