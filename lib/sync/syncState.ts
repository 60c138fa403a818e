// The stored progress of pulling.

import { defineKey } from '../database/storage'
import type { Entity } from '../domain/records'
import type { PagePosition } from '../firebase/remoteStoreTypes'

/** A device can sell once it has these. They are pulled from their first document. */
export const CATALOG_ENTITIES: Entity[] = ['store', 'member', 'product', 'customer']

/** The first download fetches the older documents of these, newest first. */
export const HISTORY_ENTITIES: Entity[] = [
  'invoice',
  'invoiceVoid',
  'payment',
  'refund',
  'stockMovement',
  'expense',
  'draft',
]

export type Positions = Partial<Record<Entity, PagePosition>>

export type DownloadState = {
  /** The position of the next page of each entity that is not fully downloaded. */
  positions: Positions
  receivedCount: number
  totalCount: number
}

/** No document can still appear at or before the cursor of its entity. */
export const pullCursorsKey = defineKey<Positions>('pullCursors', () => ({}))
/** Null until the first download has been planned. */
export const downloadKey = defineKey<DownloadState | null>('download', () => null)
export const isCatalogReadyKey = defineKey('isCatalogReady', () => false)
export const lastSyncedAtKey = defineKey<number | null>('lastSyncedAt', () => null)
