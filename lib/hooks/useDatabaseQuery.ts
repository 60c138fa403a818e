// Reads from the local database. A result refreshes by itself when its data changes.

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { Page, PageCursor } from '../database/queries/paging'
import type { Reader } from '../database/transaction'
import { useDatabaseQueries } from './storeSession'

/** A name that is unique to the query function, followed by its arguments. */
type DatabaseQueryKey = readonly [name: string, ...args: unknown[]]

type DatabaseQueryOptions = {
  enabled?: boolean
  /** Keeps showing the last result while a changed key loads. */
  keepsPreviousData?: boolean
}

export function useDatabaseQuery<Result>(
  queryKey: DatabaseQueryKey,
  runQuery: (reader: Reader) => Promise<Result>,
  { enabled, keepsPreviousData }: DatabaseQueryOptions = {},
) {
  const queries = useDatabaseQueries()
  return useQuery<Result>({
    queryKey,
    queryFn: () => queries.read(queryKey[0], runQuery),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  })
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items)
}

/** `data` holds the items of all pages loaded so far. */
export function usePagedDatabaseQuery<Item>(
  queryKey: DatabaseQueryKey,
  readPage: (reader: Reader, cursor: PageCursor | null) => Promise<Page<Item>>,
) {
  const queries = useDatabaseQueries()
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => queries.read(queryKey[0], (reader) => readPage(reader, pageParam)),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  })
}
