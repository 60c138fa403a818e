// Confirmations for signing out and for deleting the account.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { useAccountActions } from '../../lib/hooks/accountActions'

export function SignOutSheet({
  unsyncedCount,
  onClose,
}: {
  unsyncedCount: number
  onClose: () => void
}) {
  const { t } = useTranslation()
  const signOut = useMutation({ mutationFn: useAccountActions().signOut })
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('settings.signOut.unsynced', { count: unsyncedCount })}
        />
      )}
    </ConfirmSheet>
  )
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const deletion = useMutation({ mutationFn: useAccountActions().deleteAccount })
  return (
    <ConfirmSheet
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.action')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  )
}

type OwnerHasStoreSheetProps = { onDeleteStore: () => void; onClose: () => void }

/** Takes the place of DeleteAccountSheet for an Owner, whose store must be deleted first. */
export function OwnerHasStoreSheet({ onDeleteStore, onClose }: OwnerHasStoreSheetProps) {
  const { t } = useTranslation()
  return (
    <ConfirmSheet
      title={t('settings.deleteAccount.action')}
      message={t('errors.backend.ownerHasStore')}
      confirmLabel={t('settings.deleteStore.action')}
      isDestructive
      onConfirm={onDeleteStore}
      onClose={onClose}
    />
  )
}
