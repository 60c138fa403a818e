// The current business date, which changes at midnight in the store's time zone.

import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { getBusinessDate } from '../domain/businessDate'
import { useStore, useStoreSession } from './storeSession'

const CLOCK_CHECK_INTERVAL_MS = 15_000

export function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_CHECK_INTERVAL_MS)
  const subscription = AppState.addEventListener('change', onTick)
  return () => {
    clearInterval(interval)
    subscription.remove()
  }
}

export function useToday(): string {
  const { getNow } = useStoreSession()
  const { timeZone } = useStore()
  return useSyncExternalStore(subscribeToClock, () => getBusinessDate(getNow(), timeZone))
}
