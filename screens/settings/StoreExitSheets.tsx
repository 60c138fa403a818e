// Confirmations for deleting the store and for leaving it.

import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { TextField } from '../../components/form/TextField'
import { isSameStoreName } from '../../lib/domain/storeName'
import { useAccountActions } from '../../lib/hooks/accountActions'
import { useStore } from '../../lib/hooks/storeSession'

export function DeleteStoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { name } = useStore()
  const [typedName, setTypedName] = useState('')
  const { deleteStore } = useAccountActions()
  const deletion = useMutation({ mutationFn: () => deleteStore(typedName) })
  return (
    <ConfirmSheet
      title={t('settings.deleteStore.title')}
      message={t('settings.deleteStore.message')}
      confirmLabel={t('settings.deleteStore.action')}
      isDestructive
      isConfirmDisabled={!isSameStoreName(typedName, name)}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <TextField
        label={t('settings.store.name')}
        hint={t('settings.deleteStore.hint', { name })}
        value={typedName}
        onChange={setTypedName}
        autoCorrect={false}
      />
    </ConfirmSheet>
  )
}

export function LeaveStoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { name } = useStore()
  const leaving = useMutation({ mutationFn: useAccountActions().leaveStore })
  return (
    <ConfirmSheet
      title={t('settings.leave.title', { name })}
      message={t('settings.leave.message')}
      confirmLabel={t('settings.leave.action')}
      isDestructive
      isLoading={leaving.isPending}
      error={leaving.error}
      onConfirm={leaving.mutate}
      onClose={onClose}
    />
  )
}
