// The account actions of a user who has no store.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../components/ListRow'
import { Sheet } from '../../components/Sheet'
import { DeleteAccountSheet, SignOutSheet } from '../settings/AccountSheets'

export function AccountSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation()
  const [action, setAction] = useState<'signOut' | 'deleteAccount' | null>(null)
  if (action === 'signOut') return <SignOutSheet unsyncedCount={0} onClose={onClose} />
  if (action === 'deleteAccount') return <DeleteAccountSheet onClose={onClose} />
  return (
    <Sheet title={email} layout="rows" onClose={onClose}>
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        onPress={() => setAction('signOut')}
      />
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t('settings.deleteAccount.action')}
        onPress={() => setAction('deleteAccount')}
      />
    </Sheet>
  )
}
