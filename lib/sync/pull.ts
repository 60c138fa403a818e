// Pulls the documents that changed since the cursors.

import { invalidDocumentsKey } from '../database/invalidDocuments'
import { isHistoryCompleteKey } from '../database/tables'
import { PAGE_SIZE } from '../domain/limits'
import type { Entity } from '../domain/records'
import type { RemotePage } from '../firebase/remoteStoreTypes'
import type { SyncContext } from './context'
import { applyDocuments, commitDocuments } from './documents'
import { DOWNLOAD_PAGE_SIZE, planDownload, toPosition } from './download'
import { CATALOG_ENTITIES, HISTORY_ENTITIES, pullCursorsKey, type Positions } from './syncState'

/**
 * A write can commit after one with a later `syncedAt`, so a `full` pull starts at the stored
 * cursors and reads the overlap again. An `incremental` pull continues where the last one ended.
 */
export type PullMode = 'full' | 'incremental'

export class Puller {
  /** The last document read of each entity. */
  private positions: Positions = {}
  private unfinishedEntities: Entity[] = []
  /** Cursors move up to this time. Null when the pull skips the overlap and must not move them. */
  private settledMicros: number | null = null
  private pageSize = PAGE_SIZE

  constructor(private readonly context: SyncContext) {}

  get isFinished(): boolean {
    return this.unfinishedEntities.length === 0
  }

  get isCatalogFinished(): boolean {
    return !CATALOG_ENTITIES.some((entity) => this.unfinishedEntities.includes(entity))
  }

  /** The first pull of a Puller must be `full`. */
  async startPull(mode: PullMode): Promise<void> {
    const { database, connection, serverClock } = this.context
    this.settledMicros = null
    if (mode === 'full') {
      serverClock.observeTime(await connection.readPastServerTime())
      await planDownload(this.context)
      await this.rereadInvalidDocuments()
      this.positions = { ...(await database.read((reader) => reader.get(pullCursorsKey))) }
      this.settledMicros = serverClock.getSettledMicros()
    }
    const isHistoryComplete = await database.read((reader) => reader.get(isHistoryCompleteKey))
    this.pageSize = isHistoryComplete ? PAGE_SIZE : DOWNLOAD_PAGE_SIZE
    this.unfinishedEntities = [...CATALOG_ENTITIES, ...HISTORY_ENTITIES]
  }

  /** Pulls the next page of each unfinished entity. */
  async pullPages(): Promise<void> {
    const pages = await Promise.all(
      this.unfinishedEntities.map(async (entity) => ({
        entity,
        page: await this.context.connection.readPage({
          entity,
          direction: 'asc',
          after: this.positions[entity] ?? null,
          pageSize: this.pageSize,
        }),
      })),
    )
    for (const { entity, page } of pages) await this.commitPage(entity, page)
    this.unfinishedEntities = pages.filter(({ page }) => page.hasMore).map(({ entity }) => entity)
  }

  private async commitPage(entity: Entity, { documents }: RemotePage): Promise<void> {
    const { database, serverClock } = this.context
    const { settledMicros } = this
    const lastDocument = documents.at(-1)
    if (!lastDocument) return
    serverClock.observeTime(lastDocument.syncedAtMicros)
    await commitDocuments(database, entity, documents, async (transaction, slice) => {
      if (settledMicros === null) return
      const lastSettled = slice
        .filter((document) => document.syncedAtMicros <= settledMicros)
        .at(-1)
      if (!lastSettled) return
      const cursors = await transaction.edit(pullCursorsKey)
      cursors[entity] = toPosition(lastSettled)
    })
    this.positions[entity] = toPosition(lastDocument)
  }

  private async rereadInvalidDocuments(): Promise<void> {
    const { database, connection } = this.context
    const invalidDocuments = await database.read((reader) => reader.get(invalidDocumentsKey))
    for (const [path, { entity, id, state }] of Object.entries(invalidDocuments)) {
      if (state !== 'rereadRequested') continue
      const document = await connection.readDocument(entity, id)
      await database.commit(async (transaction) => {
        delete (await transaction.edit(invalidDocumentsKey))[path]
        if (document) await applyDocuments(transaction, entity, [document])
      })
    }
  }
}
