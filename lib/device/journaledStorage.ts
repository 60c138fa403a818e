// Keeps `setMany` atomic for any number of keys. AsyncStorage reads the written keys back in one
// statement, and SQLite before Android 12 accepts at most 999 parameters in a statement.

import { Mutex } from 'async-mutex'
import { MAX_KEYS_PER_CALL, type KeyValueStorage } from '../database/storage'

/** Android cannot read a value of more than 2 MB, and a character takes up to 3 bytes. */
const MAX_BATCH_CHARACTERS = 250_000
/** Holds the keys of the batches for as long as one of them may be unapplied. */
const JOURNAL_KEY = 'journal'

type Entries = Record<string, string>

function splitIntoBatches(entries: Entries): Entries[] {
  const batches: Entries[] = []
  let batch: Entries | null = null
  let keyCount = 0
  let characterCount = 0
  for (const [key, value] of Object.entries(entries)) {
    keyCount += 1
    characterCount += value.length
    if (!batch || keyCount > MAX_KEYS_PER_CALL || characterCount > MAX_BATCH_CHARACTERS) {
      batch = {}
      batches.push(batch)
      keyCount = 1
      characterCount = value.length
    }
    batch[key] = value
  }
  return batches
}

/** Stores `entries` under a few keys, in one atomic write. */
function writeJournal(storage: KeyValueStorage, entries: Entries): Promise<void> {
  const journal = Object.fromEntries(
    splitIntoBatches(entries).map((batch, index) => [
      `${JOURNAL_KEY}/${index}`,
      JSON.stringify(batch),
    ]),
  )
  return storage.setMany({ ...journal, [JOURNAL_KEY]: JSON.stringify(Object.keys(journal)) })
}

/** Idempotent, so it can be repeated after a failure or a crash. */
async function applyJournal(storage: KeyValueStorage): Promise<void> {
  const { [JOURNAL_KEY]: batchKeysJson } = await storage.getMany([JOURNAL_KEY])
  if (!batchKeysJson) return
  const batchKeys: string[] = JSON.parse(batchKeysJson)
  for (const json of Object.values(await storage.getMany(batchKeys))) {
    if (json) await storage.setMany(JSON.parse(json))
  }
  await storage.removeMany([JOURNAL_KEY, ...batchKeys])
}

/** A large write is committed to a journal, which is applied before the next operation. */
export function createJournaledStorage(storage: KeyValueStorage): KeyValueStorage {
  const mutex = new Mutex()
  let mayHaveJournal = true

  function runAfterJournal<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (mayHaveJournal) await applyJournal(storage)
      mayHaveJournal = false
      return operation()
    })
  }

  function writeEntries(entries: Entries): Promise<void> {
    if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) return storage.setMany(entries)
    mayHaveJournal = true
    return writeJournal(storage, entries)
  }

  return {
    getMany: (keys) => runAfterJournal(() => storage.getMany(keys)),
    setMany: (entries) => runAfterJournal(() => writeEntries(entries)),
    removeMany: (keys) => runAfterJournal(() => storage.removeMany(keys)),
    getAllKeys: () => runAfterJournal(() => storage.getAllKeys()),
    clear: () => mutex.runExclusive(() => storage.clear()),
  }
}
