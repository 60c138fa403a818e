// Connects React Query to the database: a commit refreshes the queries that read the tables it changed.

import type { Query } from '@tanstack/react-query'
import type { Database } from '../database/database'
import type { Reader } from '../database/transaction'
import { createQueryClient } from './createQueryClient'

export class DatabaseQueries {
  readonly client = createQueryClient()
  private readonly tablesByQueryName = new Map<unknown, Set<string>>()

  constructor(private readonly database: Database) {}

  /** Runs `runQuery` and records the tables that it reads under `queryName`. */
  read<Result>(queryName: string, runQuery: (reader: Reader) => Promise<Result>): Promise<Result> {
    const tables = this.tablesByQueryName.get(queryName) ?? new Set()
    this.tablesByQueryName.set(queryName, tables)
    return this.database.read((reader) =>
      runQuery({
        get: (key) => {
          tables.add(key.table)
          return reader.get(key)
        },
        getMany: (keys) => {
          for (const { table } of keys) tables.add(table)
          return reader.getMany(keys)
        },
      }),
    )
  }

  /** Returns the function that stops it. */
  invalidateOnCommits(): () => void {
    return this.database.subscribe(({ tables: changedTables }) => {
      const predicate = ({ queryKey }: Query) =>
        [...(this.tablesByQueryName.get(queryKey[0]) ?? [])].some((table) =>
          changedTables.has(table),
        )
      // An outdated result that no screen shows is dropped, so a form never opens with old values.
      this.client.removeQueries({
        predicate: (query) => query.getObserversCount() === 0 && predicate(query),
      })
      void this.client.invalidateQueries({ predicate })
    })
  }
}
