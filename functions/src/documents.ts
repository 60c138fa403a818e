// The Firestore paths that the functions use.

import { initializeApp } from 'firebase-admin/app'
import { FieldValue, getFirestore } from 'firebase-admin/firestore'
import { COLLECTION_NAMES } from '../../lib/domain/records'

export const firestore = getFirestore(initializeApp())

export const storesCollection = firestore.collection('stores')
export const usersCollection = firestore.collection('users')

export function getStoreCollection(storeId: string, entity: keyof typeof COLLECTION_NAMES) {
  return storesCollection.doc(storeId).collection(COLLECTION_NAMES[entity])
}

/** Devices pull by `syncedAt`, so every write under `stores` must set it. */
export function addSyncedAt<Fields extends object>(fields: Fields) {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() }
}
