// Shown on a new device until the store, its products and its customers have arrived.

import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { LoadingState } from '../../components/QueryContent'
import type { SyncEngine, SyncStatus } from '../../lib/sync/types'
import { NoticeScreen } from './NoticeScreen'
import { SignOutButton } from './SignOutButton'

function getMessageKey({ blocker, isOffline, runFailure }: SyncStatus) {
  if (blocker === 'updateRequired') return 'errors.newerFormat'
  if (blocker === 'signInRequired') return 'errors.backend.unauthenticated'
  if (blocker === 'accessDenied') return 'errors.backend.permissionDenied'
  if (runFailure === 'storageFull') return 'errors.storageWrite'
  if (runFailure === 'serverBusy') return 'errors.backend.overloaded'
  if (runFailure === 'unexpected') return 'errors.unexpected'
  return isOffline ? 'auth.preparing.offline' : 'auth.preparing.message'
}

export default function PreparingStoreScreen({ syncEngine }: { syncEngine: SyncEngine }) {
  const { t } = useTranslation()
  const status = useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus)
  const footer = (
    <>
      {!status.isRunning && <Button label={t('common.retry')} onPress={syncEngine.syncNow} />}
      <SignOutButton />
    </>
  )
  return (
    <NoticeScreen
      icon={status.isOffline ? 'cloud-off-outline' : 'cloud-download-outline'}
      title={t('auth.preparing.title')}
      message={t(getMessageKey(status))}
      footer={footer}
    >
      {status.isRunning && <LoadingState />}
    </NoticeScreen>
  )
}
