// Reads and writes a store's documents on the Firestore emulator, bypassing the security rules.

import { FieldValue, Timestamp } from 'firebase-admin/firestore'
import {
  COLLECTION_NAMES,
  type Entity,
  type EntityRecord,
  type RecordOf,
} from '../../lib/domain/records'
import { adminFirestore } from './adminClients'

const MAX_BATCH_SIZE = 500

function getStoreReference(storeId: string) {
  return adminFirestore.collection('stores').doc(storeId)
}

function getRecordReference(storeId: string, { entity, record }: EntityRecord) {
  const storeReference = getStoreReference(storeId)
  if (entity === 'store') return storeReference
  return storeReference.collection(COLLECTION_NAMES[entity]).doc(record.id)
}

/** `syncedAt` counts up in milliseconds from `firstSyncedAt`, or is the server's time without it. */
export async function writeRecords(
  storeId: string,
  records: EntityRecord[],
  firstSyncedAt?: number,
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += MAX_BATCH_SIZE) {
    const batch = adminFirestore.batch()
    records.slice(offset, offset + MAX_BATCH_SIZE).forEach((entityRecord, index) => {
      const syncedAt =
        firstSyncedAt === undefined
          ? FieldValue.serverTimestamp()
          : Timestamp.fromMillis(firstSyncedAt + offset + index)
      batch.set(getRecordReference(storeId, entityRecord), { ...entityRecord.record, syncedAt })
    })
    await batch.commit()
  }
}

export async function readRecords<Name extends Exclude<Entity, 'store'>>(
  storeId: string,
  entity: Name,
): Promise<RecordOf<Name>[]> {
  const { docs } = await getStoreReference(storeId).collection(COLLECTION_NAMES[entity]).get()
  return docs.map((document) => document.data() as RecordOf<Name>)
}
