// Warns that an export can lack other devices' latest sales.

import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { useFormatter, useStoreSession } from '../../lib/hooks/storeSession'
import { useSyncStatus } from '../../lib/hooks/useSyncStatus'

const MAX_SYNC_AGE_MS = 5 * 60_000

/** Renders nothing while this device is online and has synced within `MAX_SYNC_AGE_MS`. */
export function StaleSyncBanner() {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatter()
  const { getNow } = useStoreSession()
  const { isOffline, lastSyncedAt } = useSyncStatus()
  if (!isOffline && lastSyncedAt !== null && getNow() - lastSyncedAt <= MAX_SYNC_AGE_MS) return null
  const message =
    lastSyncedAt === null
      ? t('reports.export.neverReceived')
      : t('reports.export.lastReceived', { time: formatDateTime(lastSyncedAt) })
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />
}
