// Signs out from a screen outside any store.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { useAccountActions } from '../../lib/hooks/accountActions'

export function SignOutButton() {
  const { t } = useTranslation()
  const signOut = useMutation({ mutationFn: useAccountActions().signOut })
  return (
    <>
      <ErrorBanner error={signOut.error} />
      <Button
        variant="text"
        label={t('settings.signOut.action')}
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </>
  )
}
