// The first download: the history from before this device's first pull, newest first.

import type { Transaction } from '../database/transaction'
import { sumBy } from '../domain/arithmetic'
import type { Entity } from '../domain/records'
import type { PagePosition, RemoteDocument, RemotePage } from '../firebase/remoteStoreTypes'
import type { SyncContext } from './context'
import { commitDocuments } from './documents'
import {
  downloadKey,
  HISTORY_ENTITIES,
  pullCursorsKey,
  type DownloadState,
  type Positions,
} from './syncState'

export const DOWNLOAD_PAGE_SIZE = 300

export function toPosition({ syncedAtMicros, id }: RemoteDocument): PagePosition {
  return { syncedAtMicros, id }
}

/**
 * Splits the history at the settled time, once. The download reads what is at or before that time,
 * where no document can still appear, and the pull reads what is after it.
 */
export async function planDownload({
  database,
  connection,
  serverClock,
}: SyncContext): Promise<void> {
  if (await database.read((reader) => reader.get(downloadKey))) return
  const settledMicros = serverClock.getSettledMicros()
  const collections = await Promise.all(
    HISTORY_ENTITIES.map(async (entity) => ({
      entity,
      documentCount: await connection.countDocuments(entity, settledMicros + 1),
    })),
  )
  const cursors: Positions = {}
  const positions: Positions = {}
  for (const { entity, documentCount } of collections) {
    cursors[entity] = { syncedAtMicros: settledMicros, id: null }
    if (documentCount > 0) positions[entity] = { syncedAtMicros: settledMicros + 1, id: null }
  }
  const totalCount = sumBy(collections, ({ documentCount }) => documentCount)
  await database.commit(async (transaction) => {
    transaction.set(pullCursorsKey, cursors)
    transaction.set(downloadKey, { positions, receivedCount: 0, totalCount })
  })
}

export function listUnfinishedEntities(download: DownloadState | null): Entity[] {
  return HISTORY_ENTITIES.filter((entity) => download?.positions[entity])
}

async function stagePosition(
  transaction: Transaction,
  entity: Entity,
  position: PagePosition | undefined,
  documentCount: number,
): Promise<void> {
  const download = await transaction.get(downloadKey)
  if (!download) throw new Error('planDownload must run before downloadPages')
  transaction.set(downloadKey, {
    ...download,
    positions: { ...download.positions, [entity]: position },
    receivedCount: download.receivedCount + documentCount,
  })
}

async function commitPage(
  { database }: SyncContext,
  entity: Entity,
  { documents, hasMore }: RemotePage,
): Promise<void> {
  await commitDocuments(database, entity, documents, (transaction, slice) =>
    stagePosition(transaction, entity, slice.map(toPosition).at(-1), slice.length),
  )
  if (!hasMore)
    await database.commit((transaction) => stagePosition(transaction, entity, undefined, 0))
}

/** Downloads the next page of each unfinished entity. Returns false if there was none. */
export async function downloadPages(context: SyncContext): Promise<boolean> {
  const download = await context.database.read((reader) => reader.get(downloadKey))
  const pages = await Promise.all(
    listUnfinishedEntities(download).map(async (entity) => ({
      entity,
      page: await context.connection.readPage({
        entity,
        direction: 'desc',
        after: download?.positions[entity] ?? null,
        pageSize: DOWNLOAD_PAGE_SIZE,
      }),
    })),
  )
  for (const { entity, page } of pages) await commitPage(context, entity, page)
  return pages.length > 0
}
