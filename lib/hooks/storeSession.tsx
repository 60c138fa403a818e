// The open store of the signed-in user: its database, its settings and its sync engine.

import { QueryClientProvider, useQuery } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { CommandContext } from '../commands/context'
import { readStore } from '../database/queries/store'
import type { Store } from '../domain/store'
import { toLanguage } from '../i18n/createI18n'
import { createFormatter, type Formatter } from '../i18n/formatter'
import type { SyncEngine } from '../sync/types'
import { DatabaseQueries } from './databaseQueries'

export type StoreSession = CommandContext & {
  storeId: string
  email: string
  syncEngine: SyncEngine
}

type StoreSessionValue = {
  session: StoreSession
  queries: DatabaseQueries
  store: Store
  formatter: Formatter
}

type StoreSessionProviderProps = { session: StoreSession; initialStore: Store; children: ReactNode }

const StoreSessionContext = createContext<StoreSessionValue | null>(null)

/** Must be remounted when `session` changes, so that no cached query outlives its database. */
export function StoreSessionProvider({
  session,
  initialStore,
  children,
}: StoreSessionProviderProps) {
  const [queries] = useState(() => new DatabaseQueries(session.database))
  useEffect(() => queries.invalidateOnCommits(), [queries])

  const { data: store } = useQuery(
    {
      queryKey: ['store'],
      queryFn: () => queries.read('store', readStore),
      initialData: initialStore,
      refetchOnMount: 'always',
    },
    queries.client,
  )
  const language = toLanguage(useTranslation().i18n.language)
  const value = useMemo(
    () => ({ session, queries, store, formatter: createFormatter(language, store) }),
    [session, queries, store, language],
  )

  return (
    <StoreSessionContext.Provider value={value}>
      <QueryClientProvider client={queries.client}>{children}</QueryClientProvider>
    </StoreSessionContext.Provider>
  )
}

function useStoreSessionValue(): StoreSessionValue {
  const value = useContext(StoreSessionContext)
  if (!value) throw new Error('store session hooks must be called inside StoreSessionProvider')
  return value
}

export function useStoreSession(): StoreSession {
  return useStoreSessionValue().session
}

export function useDatabaseQueries(): DatabaseQueries {
  return useStoreSessionValue().queries
}

export function useStore(): Store {
  return useStoreSessionValue().store
}

export function useFormatter(): Formatter {
  return useStoreSessionValue().formatter
}

export function useHasOwnerRole(): boolean {
  return useStoreSession().role === 'owner'
}
