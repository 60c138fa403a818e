// What sync needs from one store's documents in Firestore.

import type { Entity, EntityRecord, WritableEntity } from '../domain/records'

/** A position in the order `(syncedAt, id)`. A null `id` stands for every document of that time. */
export type PagePosition = { syncedAtMicros: number; id: string | null }

/** `fields` holds everything but `syncedAt`, and has not been validated. */
export type RemoteDocument = { id: string; syncedAtMicros: number; fields: Record<string, unknown> }

export type RemotePage = { documents: RemoteDocument[]; hasMore: boolean }

export type PageQuery = {
  entity: Entity
  direction: 'asc' | 'desc'
  /** Exclusive. Null starts at the first document in `direction`. */
  after: PagePosition | null
  pageSize: number
}

/** Every method rejects with a BackendError. */
export type RemoteStore = {
  /** Writes all of the records or none. */
  writeRecords(records: EntityRecord<WritableEntity>[]): Promise<void>
  readDocument(entity: Entity, id: string): Promise<RemoteDocument | null>
  readPage(query: PageQuery): Promise<RemotePage>
  /** Counts the documents whose `syncedAt` is before `beforeMicros`. */
  countDocuments(entity: Entity, beforeMicros: number): Promise<number>
  /** Returns a time that the server's clock has already passed, in microseconds. */
  readPastServerTime(): Promise<number>
}
