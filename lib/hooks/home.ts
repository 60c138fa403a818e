// The figures on Home.

import { useSyncExternalStore } from 'react'
import { readHomeFigures } from '../database/queries/home'
import { readRevenueUntil } from '../database/queries/salesLog'
import { addDays, DAY_MS } from '../domain/businessDate'
import { useStoreSession } from './storeSession'
import { useDatabaseQuery } from './useDatabaseQuery'
import { subscribeToClock } from './useToday'

const COMPARISON_STEP_MS = 5 * 60_000

export function useHomeFigures(today: string) {
  return useDatabaseQuery(['homeFigures', today], (reader) => readHomeFigures(reader, today), {
    keepsPreviousData: true,
  })
}

/** The revenue of the same weekday one week ago, up to the present time of day. */
export function useRevenueLastWeek(today: string) {
  const { getNow } = useStoreSession()
  const step = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(getNow() / COMPARISON_STEP_MS),
  )
  return useDatabaseQuery(
    ['revenueLastWeek', today, step],
    (reader) => readRevenueUntil(reader, addDays(today, -7), getNow() - 7 * DAY_MS),
    {
      keepsPreviousData: true,
    },
  )
}
