// Runs an open store: keeps it syncing, and shows its stack once its catalog is on this device.

import { useQuery } from '@tanstack/react-query'
import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { readStore } from '../lib/database/queries/store'
import { StoreSessionProvider } from '../lib/hooks/storeSession'
import { useSyncTriggers } from '../lib/hooks/useSyncTriggers'
import { APP_STORAGE_NAME, ServicesProvider, useServices, type Services } from '../lib/services'
import type { StoreSession } from '../lib/session/sessionState'
import { createUserFiles } from '../lib/session/userFiles'
import { LowStockAlerts } from '../screens/products/LowStockAlerts'
import FailureScreen from '../screens/session/FailureScreen'
import PreparingStoreScreen from '../screens/session/PreparingStoreScreen'
import { StoreStack } from './StoreStack'

type OpenStoreProps = { session: StoreSession; refreshMembership: () => Promise<void> }

/** After each run that was denied access, asks the server whether the membership has ended. */
function useMembershipCheck({ session: { syncEngine }, refreshMembership }: OpenStoreProps): void {
  const wasDenied = useSyncExternalStore(syncEngine.subscribe, () => {
    const { blocker, isRunning } = syncEngine.getStatus()
    return blocker === 'accessDenied' && !isRunning
  })
  useEffect(() => {
    // A failed check is repeated after the next run.
    if (wasDenied) refreshMembership().catch(() => undefined)
  }, [wasDenied, refreshMembership])
}

/** The services as `userId` sees them: without the files that other users exported. */
function useUserServices(userId: string): Services {
  const services = useServices()
  return useMemo(() => {
    const { device, openStorage } = services
    const files = createUserFiles(device.files, openStorage(APP_STORAGE_NAME), userId)
    return { ...services, device: { ...device, files } }
  }, [services, userId])
}

export function OpenStore(props: OpenStoreProps) {
  const { session } = props
  const { syncEngine, database, userId, storeId } = session
  const userServices = useUserServices(userId)
  useSyncTriggers(syncEngine)
  useMembershipCheck(props)
  const isCatalogReady = useSyncExternalStore(
    syncEngine.subscribe,
    () => syncEngine.getStatus().isCatalogReady,
  )
  const { data: store, error } = useQuery({
    queryKey: ['initialStore', userId, storeId],
    queryFn: () => database.read(readStore),
    enabled: isCatalogReady,
    gcTime: 0,
  })

  if (!isCatalogReady) return <PreparingStoreScreen syncEngine={syncEngine} />
  if (error) return <FailureScreen error={error} offersSignOut />
  if (!store) return null
  return (
    <ServicesProvider value={userServices}>
      <StoreSessionProvider session={session} initialStore={store}>
        <LowStockAlerts />
        <StoreStack />
      </StoreSessionProvider>
    </ServicesProvider>
  )
}
