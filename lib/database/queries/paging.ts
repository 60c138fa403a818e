// Pages through timeline partitions, newest row first.

import { PAGE_SIZE } from '../../domain/limits'
import { compareText } from '../../domain/searchText'

/** A row starts with an id and a timestamp. Rows that share both stay on one page. */
type TimedRow = readonly [id: string, at: number, ...values: unknown[]]

/** Identifies the last row of the previous page. */
export type PageCursor = { partition: string; id: string; at: number }
export type Page<Item> = { items: Item[]; nextCursor: PageCursor | null }

export function compareNewestFirst(a: TimedRow, b: TimedRow): number {
  return b[1] - a[1] || compareText(b[0], a[0])
}

export type RowSource<Row> = {
  /** Lists of partitions, newest first. A list is loaded only when the ones before it run out. */
  partitionLists: (() => Promise<string[]>)[]
  readRows(partition: string): Promise<Row[]>
}

export async function readRowPage<Row extends TimedRow>(
  source: RowSource<Row>,
  cursor: PageCursor | null,
): Promise<Page<Row>> {
  const items: Row[] = []
  let lastPartition = ''
  for (const listPartitions of source.partitionLists) {
    for (const partition of await listPartitions()) {
      if (cursor && partition > cursor.partition) continue
      for (const row of (await source.readRows(partition)).sort(compareNewestFirst)) {
        if (cursor?.partition === partition && compareNewestFirst(row, [cursor.id, cursor.at]) <= 0)
          continue
        const lastRow = items.at(-1)
        if (lastRow && items.length >= PAGE_SIZE && compareNewestFirst(lastRow, row) !== 0) {
          return { items, nextCursor: { partition: lastPartition, id: lastRow[0], at: lastRow[1] } }
        }
        items.push(row)
        lastPartition = partition
      }
    }
  }
  return { items, nextCursor: null }
}
