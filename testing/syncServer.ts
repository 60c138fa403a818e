// One store's documents in memory, with the access and version checks of firestore.rules.

import {
  isNewerVersion,
  type Entity,
  type EntityRecord,
  type RecordOf,
  type WritableEntity,
} from '../lib/domain/records'
import type { Role } from '../lib/domain/store'
import { BackendError } from '../lib/firebase/backendError'
import type {
  PagePosition,
  PageQuery,
  RemoteDocument,
  RemotePage,
} from '../lib/firebase/remoteStoreTypes'
import { buildStore, OWNER_ID, STAFF_ID, TEST_NOW } from './factories'

export const STORE_ID = 'store'

type Write = EntityRecord<WritableEntity>

function createDenial(reason: string): BackendError {
  return new BackendError('permissionDenied', reason)
}

function comparePositions(a: PagePosition, b: PagePosition): number {
  if (a.syncedAtMicros !== b.syncedAtMicros) return a.syncedAtMicros - b.syncedAtMicros
  if (a.id === null || b.id === null || a.id === b.id) return 0
  return a.id < b.id ? -1 : 1
}

export class SyncServer {
  /** The true time. Only advanceTime moves it. */
  nowMs = TEST_NOW
  /** The active members. */
  readonly roles = new Map<string, Role>([
    [OWNER_ID, 'owner'],
    [STAFF_ID, 'staff'],
  ])
  /** Every write of a record with one of these ids is denied. */
  readonly refusedIds = new Set<string>()
  /** Makes pages shorter than the client asks for, so that a few documents span several. */
  maxPageSize = Infinity
  /** The documents written and returned so far. */
  readonly usage = { writeCount: 0, readCount: 0 }
  private readonly collections = new Map<Entity, Map<string, RemoteDocument>>()

  constructor() {
    this.putDocument('store', buildStore({ id: STORE_ID }))
  }

  get nowMicros(): number {
    return this.nowMs * 1000
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs
  }

  /** Stores any fields without a check, as the Admin SDK does. */
  putDocument(
    entity: Entity,
    fields: { id: string; [field: string]: unknown },
    syncedAtMicros = this.nowMicros,
  ): void {
    this.getCollection(entity).set(fields.id, { id: fields.id, syncedAtMicros, fields })
  }

  listRecords<Name extends Entity>(entity: Name): RecordOf<Name>[] {
    return [...this.getCollection(entity).values()].map(({ fields }) => fields as RecordOf<Name>)
  }

  /** An earlier `requestMicros` than now models a write that commits late. */
  writeRecords(userId: string, writes: Write[], requestMicros = this.nowMicros): void {
    for (const write of writes) this.assertCanWrite(userId, write)
    for (const { entity, record } of writes) this.putDocument(entity, record, requestMicros)
    this.usage.writeCount += writes.length
  }

  transferRecordOwnership(userId: string, entity: Entity, recordId: string): void {
    if (this.roles.get(userId) !== 'owner') throw createDenial(`${userId} is not the Owner`)
    const stored = this.getCollection(entity).get(recordId)
    if (!stored || stored.fields.ownerId === userId) return
    this.putDocument(entity, { ...stored.fields, id: recordId, ownerId: userId })
  }

  readDocument(userId: string, entity: Entity, id: string): RemoteDocument | null {
    this.assertIsMember(userId)
    const document = this.getCollection(entity).get(id) ?? null
    if (document) this.usage.readCount += 1
    return document
  }

  readPage(userId: string, { entity, direction, after, pageSize }: PageQuery): RemotePage {
    this.assertIsMember(userId)
    const sign = direction === 'asc' ? 1 : -1
    const limit = Math.min(pageSize, this.maxPageSize)
    const documents = [...this.getCollection(entity).values()]
      .filter((document) => !after || sign * comparePositions(document, after) > 0)
      .sort((a, b) => sign * comparePositions(a, b))
      .slice(0, limit)
    this.usage.readCount += documents.length
    return { documents, hasMore: documents.length === limit }
  }

  countDocuments(userId: string, entity: Entity, beforeMicros: number): number {
    this.assertIsMember(userId)
    const documents = [...this.getCollection(entity).values()]
    return documents.filter(({ syncedAtMicros }) => syncedAtMicros < beforeMicros).length
  }

  private getCollection(entity: Entity): Map<string, RemoteDocument> {
    const collection = this.collections.get(entity) ?? new Map()
    this.collections.set(entity, collection)
    return collection
  }

  private assertIsMember(userId: string): void {
    if (!this.roles.has(userId)) throw createDenial(`${userId} is not an active member`)
  }

  private assertCanWrite(userId: string, { entity, record }: Write): void {
    this.assertIsMember(userId)
    const path = `${entity}/${record.id}`
    if (this.refusedIds.has(record.id)) throw createDenial(`${path} is in refusedIds`)
    if (record.ownerId !== userId) throw createDenial(`${path} has another ownerId`)
    const isOwnerOnly =
      ['store', 'invoiceVoid', 'refund'].includes(entity) ||
      (entity === 'stockMovement' && record.reason !== 'receive')
    if (isOwnerOnly && this.roles.get(userId) !== 'owner') {
      throw createDenial(`${path} requires role owner`)
    }
    const stored = this.getCollection(entity).get(record.id)?.fields as RecordOf<'product'>
    if (!stored) return
    if (!('updatedAt' in record)) throw createDenial(`${path} exists and is append-only`)
    if (stored.ownerId !== userId) throw createDenial(`${path} is owned by ${stored.ownerId}`)
    if (!isNewerVersion(record, stored)) throw createDenial(`${path} is not a newer version`)
  }
}
