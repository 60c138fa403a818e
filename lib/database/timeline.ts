// A timeline is an append-only list, partitioned by date or month and stored in small chunks,
// so that appending a row and reading the latest rows cost the same at any length.

import { defineTable, type StorageKey } from './storage'
import type { Reader, Transaction } from './transaction'

const ROWS_PER_CHUNK = 32

/** Every row with the tag lies between the two chunks. The range never shrinks. */
type TagExtent = [rowCount: number, firstChunkIndex: number, lastChunkIndex: number]
type TagExtents<Tag extends string> = Partial<Record<Tag, TagExtent>>
type PartitionHeader<Tag extends string> = { rowCount: number; tags?: TagExtents<Tag> }

export type Timeline<Row, Tag extends string = never> = {
  headerKey: StorageKey<Record<string, PartitionHeader<Tag>>>
  getChunkKey(partition: string, chunkIndex: number): StorageKey<Row[]>
  /** Rows are tracked by tag, so that a filtered read skips partitions and chunks without a match. */
  getTag?: (row: Row) => Tag
}

/** Returns a function that builds the timelines of `table`, one for each id. */
export function defineTimelines<Row, Tag extends string = never>(
  table: string,
  getTag?: (row: Row) => Tag,
) {
  const getHeaderKey = defineTable<Record<string, PartitionHeader<Tag>>>(table, () => ({}))
  const getChunkKey = defineTable<Row[]>(table, () => [])
  return (id: string): Timeline<Row, Tag> => ({
    headerKey: getHeaderKey(id),
    getChunkKey: (partition, chunkIndex) => getChunkKey(`${id}/${partition}/${chunkIndex}`),
    getTag,
  })
}

function getChunkIndex(rowIndex: number): number {
  return Math.floor(rowIndex / ROWS_PER_CHUNK)
}

function addTag<Tag extends string>(tags: TagExtents<Tag>, tag: Tag, chunkIndex: number): void {
  const [rowCount, first, last] = tags[tag] ?? [0, chunkIndex, chunkIndex]
  tags[tag] = [rowCount + 1, Math.min(first, chunkIndex), Math.max(last, chunkIndex)]
}

function removeTag<Tag extends string>(tags: TagExtents<Tag>, tag: Tag): void {
  const extent = tags[tag]
  if (extent && extent[0] > 1) extent[0] -= 1
  else delete tags[tag]
}

/** Returns the key of the chunk that the next row of `partition` joins, unless it starts a new one. */
export async function findOpenChunkKey<Row, Tag extends string>(
  reader: Reader,
  timeline: Timeline<Row, Tag>,
  partition: string,
): Promise<StorageKey<Row[]> | null> {
  const rowCount = (await reader.get(timeline.headerKey))[partition]?.rowCount ?? 0
  if (rowCount % ROWS_PER_CHUNK === 0) return null
  return timeline.getChunkKey(partition, getChunkIndex(rowCount))
}

/** Appends `row` to `partition`, or replaces the row at `index`. Returns the row's index. */
export async function putRow<Row, Tag extends string>(
  transaction: Transaction,
  timeline: Timeline<Row, Tag>,
  { partition, index }: { partition: string; index?: number },
  row: Row,
): Promise<number> {
  const headers = await transaction.edit(timeline.headerKey)
  const header = (headers[partition] ??= { rowCount: 0 })
  const rowIndex = index ?? header.rowCount
  const chunkKey = timeline.getChunkKey(partition, getChunkIndex(rowIndex))
  const indexInChunk = rowIndex % ROWS_PER_CHUNK
  const isNewChunk = index === undefined && indexInChunk === 0
  if (isNewChunk) transaction.set(chunkKey, [])
  const chunk = await transaction.edit(chunkKey)

  if (timeline.getTag) {
    const tags = (header.tags ??= {})
    const replacedRow = chunk[indexInChunk]
    if (replacedRow) removeTag<Tag>(tags, timeline.getTag(replacedRow))
    addTag<Tag>(tags, timeline.getTag(row), getChunkIndex(rowIndex))
  }
  chunk[indexInChunk] = row
  if (index === undefined) header.rowCount += 1
  return rowIndex
}

/** Returns the partitions, newest first. With `isTagIncluded`, only those that have such a row. */
export async function listPartitions<Row, Tag extends string>(
  reader: Reader,
  timeline: Timeline<Row, Tag>,
  isTagIncluded?: (tag: Tag) => boolean,
): Promise<string[]> {
  const headers = await reader.get(timeline.headerKey)
  return Object.keys(headers)
    .filter(
      (partition) =>
        !isTagIncluded ||
        (Object.keys(headers[partition]?.tags ?? {}) as Tag[]).some(isTagIncluded),
    )
    .sort()
    .reverse()
}

async function readChunks<Row, Tag extends string>(
  reader: Reader,
  timeline: Timeline<Row, Tag>,
  partition: string,
  [firstIndex, lastIndex]: [number, number],
): Promise<Row[]> {
  const keys = []
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    keys.push(timeline.getChunkKey(partition, index))
  }
  return ([] as Row[]).concat(...(await reader.getMany(keys)))
}

/** Returns a new array with the rows of `partition` in the order of their arrival. */
export async function readPartition<Row, Tag extends string>(
  reader: Reader,
  timeline: Timeline<Row, Tag>,
  partition: string,
): Promise<Row[]> {
  const rowCount = (await reader.get(timeline.headerKey))[partition]?.rowCount ?? 0
  return readChunks(reader, timeline, partition, [0, getChunkIndex(rowCount - 1)])
}

/** Returns a new array with the rows of `partition` whose tag passes `isTagIncluded`. */
export async function readTaggedRows<Row, Tag extends string>(
  reader: Reader,
  timeline: Timeline<Row, Tag>,
  partition: string,
  isTagIncluded: (tag: Tag) => boolean,
): Promise<Row[]> {
  const tags = (await reader.get(timeline.headerKey))[partition]?.tags ?? {}
  const extents = new Map(
    (Object.entries(tags) as [Tag, TagExtent][]).filter(([tag]) => isTagIncluded(tag)),
  )
  const rows = await readChunks(reader, timeline, partition, [
    Math.min(...Array.from(extents.values(), ([, first]) => first)),
    Math.max(...Array.from(extents.values(), ([, , last]) => last)),
  ])
  return rows.filter((row) => timeline.getTag && extents.has(timeline.getTag(row)))
}
