// Validates documents from the server and applies them to the database.

import { applyRecords } from '../database/apply/applyRecords'
import type { Database } from '../database/database'
import {
  getRecordPath,
  invalidDocumentsKey,
  type InvalidDocument,
} from '../database/invalidDocuments'
import type { Transaction } from '../database/transaction'
import { businessDateSchema, FORMAT_VERSION, nameSchema } from '../domain/fields'
import { recordSchemas, type Entity, type EntityRecord } from '../domain/records'
import type { RemoteDocument } from '../firebase/remoteStoreTypes'
import { yieldToEventLoop } from '../yieldToEventLoop'

/** Bounds how long a commit keeps a sale waiting. Other records are cheap enough to apply by the page. */
const INVOICES_PER_COMMIT = 100

export class NewerFormatError extends Error {
  constructor(path: string, formatVersion: number) {
    super(`${path} has formatVersion ${formatVersion}; this release reads ${FORMAT_VERSION}`)
    this.name = 'NewerFormatError'
  }
}

/** Returns null for an invalid document. Throws NewerFormatError, so that none is skipped. */
export function parseDocument(entity: Entity, { id, fields }: RemoteDocument): EntityRecord | null {
  const { formatVersion } = fields
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(getRecordPath(entity, id), formatVersion)
  }
  const record = recordSchemas[entity].safeParse(fields).data
  return record?.id === id ? ({ entity, record } as EntityRecord) : null
}

function toInvalidDocument(entity: Entity, { id, fields }: RemoteDocument): InvalidDocument {
  return {
    entity,
    id,
    label: nameSchema.safeParse(fields.number ?? fields.name).data ?? null,
    businessDate: businessDateSchema.safeParse(fields.businessDate).data ?? null,
    state: 'listed',
  }
}

/** Applies the valid documents and lists the others. */
export async function applyDocuments(
  transaction: Transaction,
  entity: Entity,
  documents: RemoteDocument[],
): Promise<void> {
  const invalidDocuments = await transaction.edit(invalidDocumentsKey)
  const records = []
  for (const document of documents) {
    const path = getRecordPath(entity, document.id)
    const entityRecord = parseDocument(entity, document)
    if (entityRecord) {
      records.push(entityRecord)
      delete invalidDocuments[path]
    } else if (invalidDocuments[path]?.state !== 'dismissed') {
      invalidDocuments[path] = toInvalidDocument(entity, document)
    }
  }
  await applyRecords(transaction, records)
}

/** Applies a page in short commits. `stageProgress` adds the cursor of each to the same commit. */
export async function commitDocuments(
  database: Database,
  entity: Entity,
  documents: RemoteDocument[],
  stageProgress: (transaction: Transaction, documents: RemoteDocument[]) => Promise<void>,
): Promise<void> {
  const sliceSize = entity === 'invoice' ? INVOICES_PER_COMMIT : documents.length
  for (let start = 0; start < documents.length; start += sliceSize) {
    if (start > 0) await yieldToEventLoop()
    const slice = documents.slice(start, start + sliceSize)
    await database.commit(async (transaction) => {
      await applyDocuments(transaction, entity, slice)
      await stageProgress(transaction, slice)
    })
  }
}
