// One store's documents on Firestore Lite.

import type { Auth } from 'firebase/auth'
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite'
import { COLLECTION_NAMES, type Entity } from '../domain/records'
import { BackendError } from './backendError'
import type { PagePosition, RemoteDocument, RemoteStore } from './remoteStoreTypes'
import { sendRequest } from './sendRequest'

const MICROS_PER_SECOND = 1_000_000

function toTimestamp(micros: number): Timestamp {
  return new Timestamp(Math.floor(micros / MICROS_PER_SECOND), (micros % MICROS_PER_SECOND) * 1000)
}

/** Firestore stores timestamps with microsecond precision. */
function toMicros({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000)
}

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...fields } = snapshot.data()
  return { id: snapshot.id, syncedAtMicros: toMicros(syncedAt), fields }
}

function startAfterPosition({ syncedAtMicros, id }: PagePosition) {
  const syncedAt = toTimestamp(syncedAtMicros)
  return id === null ? startAfter(syncedAt) : startAfter(syncedAt, id)
}

export function createRemoteStore(
  { auth, firestore }: { auth: Auth; firestore: Firestore },
  storeId: string,
): RemoteStore {
  const getCollection = (entity: Entity) =>
    entity === 'store'
      ? collection(firestore, 'stores')
      : collection(firestore, 'stores', storeId, COLLECTION_NAMES[entity])

  // The store is polled with a query too, so that an unchanged store returns no document.
  const getBaseQuery = (entity: Entity) =>
    entity === 'store'
      ? query(getCollection(entity), where('id', '==', storeId))
      : getCollection(entity)

  return {
    writeRecords(records) {
      const batch = writeBatch(firestore)
      for (const { entity, record } of records) {
        batch.set(doc(getCollection(entity), record.id), { ...record, syncedAt: serverTimestamp() })
      }
      return sendRequest(() => batch.commit())
    },

    async readDocument(entity, id) {
      const snapshot = await sendRequest(() => getDoc(doc(getCollection(entity), id)))
      return snapshot.exists() ? toRemoteDocument(snapshot) : null
    },

    async readPage({ entity, direction, after, pageSize }) {
      const pageQuery = query(
        getBaseQuery(entity),
        orderBy('syncedAt', direction),
        orderBy(documentId(), direction),
        ...(after ? [startAfterPosition(after)] : []),
        limit(pageSize),
      )
      const { docs } = await sendRequest(() => getDocs(pageQuery))
      return { documents: docs.map(toRemoteDocument), hasMore: docs.length === pageSize }
    },

    async countDocuments(entity, beforeMicros) {
      const countQuery = query(
        getBaseQuery(entity),
        where('syncedAt', '<', toTimestamp(beforeMicros)),
      )
      return (await sendRequest(() => getCount(countQuery))).data().count
    },

    // The server issued the cached ID token within the last hour, so this usually costs no request.
    async readPastServerTime() {
      const user = auth.currentUser
      if (!user) throw new BackendError('unauthenticated', 'auth.currentUser is null')
      const { claims } = await sendRequest(() => user.getIdTokenResult())
      return Number(claims.iat) * MICROS_PER_SECOND
    },
  }
}
