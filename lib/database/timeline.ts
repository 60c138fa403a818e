// A timeline is an append-only list, partitioned by date or month and stored in small chunks,
// so that appending a row and reading the latest rows cost the same at any length.

import { addToTotal } from '../domain/arithmetic'
import { defineTable, listBucketIndexes, type StorageKey } from './storage'
import type { Reader, Transaction } from './transaction'

const ROWS_PER_CHUNK = 32

type PartitionHeader<Tag extends string> = {
  rowCount: number
  tagCounts?: Partial<Record<Tag, number>>
}

export type Timeline<Row, Tag extends string = never> = {
  headerKey: StorageKey<Record<string, PartitionHeader<Tag>>>
  getChunkKey(partition: string, chunkIndex: number): StorageKey<Row[]>
  /** Rows are counted by tag, so that a filtered read skips the partitions that have no match. */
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
  const chunkKey = timeline.getChunkKey(partition, Math.floor(rowIndex / ROWS_PER_CHUNK))
  const indexInChunk = rowIndex % ROWS_PER_CHUNK
  const isNewChunk = index === undefined && indexInChunk === 0
  if (isNewChunk) transaction.set(chunkKey, [])
  const chunk = await transaction.edit(chunkKey)

  if (timeline.getTag) {
    const tagCounts = (header.tagCounts ??= {})
    const replacedRow = chunk[indexInChunk]
    if (replacedRow) addToTotal<Tag>(tagCounts, timeline.getTag(replacedRow), -1)
    addToTotal<Tag>(tagCounts, timeline.getTag(row), 1)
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
  return Object.entries(headers)
    .filter(
      ([, { tagCounts = {} }]) =>
        !isTagIncluded || (Object.keys(tagCounts) as Tag[]).some(isTagIncluded),
    )
    .map(([partition]) => partition)
    .sort()
    .reverse()
}

/** Returns a new array with the rows of `partition` in the order of their arrival. */
export async function readPartition<Row, Tag extends string>(
  reader: Reader,
  timeline: Timeline<Row, Tag>,
  partition: string,
): Promise<Row[]> {
  const rowCount = (await reader.get(timeline.headerKey))[partition]?.rowCount ?? 0
  const chunkIndexes = listBucketIndexes(Math.ceil(rowCount / ROWS_PER_CHUNK))
  const chunks = await reader.getMany(
    chunkIndexes.map((index) => timeline.getChunkKey(partition, index)),
  )
  return chunks.flat()
}
