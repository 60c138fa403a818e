// Starts a sync at the moments when there may be something new. The engine syncs after each write itself.

import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDevice } from '../services'
import type { SyncEngine } from '../sync/types'

const POLL_INTERVAL_MS = 60_000

/** Syncs on mount, on foreground, on reconnect and every 60 s in the foreground. Needs only ServicesProvider. */
export function useSyncTriggers(engine: SyncEngine): void {
  const { network } = useDevice()
  useEffect(() => {
    const startSync = () => void engine.syncNow()
    startSync()
    const pollTimer = setInterval(() => {
      if (AppState.currentState === 'active') startSync()
    }, POLL_INTERVAL_MS)
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startSync()
    })
    // A run that starts on disconnection fails at once, which turns the status to offline.
    const unsubscribeFromNetwork = network.subscribeToConnectivity(startSync)
    return () => {
      clearInterval(pollTimer)
      appStateSubscription.remove()
      unsubscribeFromNetwork()
    }
  }, [engine, network])
}
