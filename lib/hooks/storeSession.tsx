// The open store of the signed-in user: its database, its settings and its sync engine.

import { QueryClientProvider, useQuery } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { readStore } from '../database/queries/store'
import type { Store } from '../domain/store'
import { toLanguage } from '../i18n/createI18n'
import { createFormatter, type Formatter } from '../i18n/formatter'
import type { StoreSession } from '../session/sessionState'
import { DatabaseQueries } from './databaseQueries'

type StoreSessionValue = { session: StoreSession; queries: DatabaseQueries; store: Store }

type StoreSessionProviderProps = { session: StoreSession; initialStore: Store; children: ReactNode }

const StoreSessionContext = createContext<StoreSessionValue | null>(null)
const FormatterContext = createContext<Formatter | null>(null)

type FormatterProviderProps = { currency: string; timeZone: string; children: ReactNode }

/** Separate from the session, because Store Setup formats amounts before a store exists. */
export function FormatterProvider({ currency, timeZone, children }: FormatterProviderProps) {
  const language = toLanguage(useTranslation().i18n.language)
  const formatter = useMemo(
    () => createFormatter(language, { currency, timeZone }),
    [language, currency, timeZone],
  )
  return <FormatterContext.Provider value={formatter}>{children}</FormatterContext.Provider>
}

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
  const value = useMemo(() => ({ session, queries, store }), [session, queries, store])

  return (
    <StoreSessionContext.Provider value={value}>
      <QueryClientProvider client={queries.client}>
        <FormatterProvider currency={store.currency} timeZone={store.timeZone}>
          {children}
        </FormatterProvider>
      </QueryClientProvider>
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
  const formatter = useContext(FormatterContext)
  if (!formatter) throw new Error('useFormatter must be called inside FormatterProvider')
  return formatter
}

export function useHasOwnerRole(): boolean {
  return useStoreSession().role === 'owner'
}
