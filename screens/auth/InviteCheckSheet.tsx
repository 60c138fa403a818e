// Shows a staff member the e-mail that their Owner must invite, and checks for the invitation.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'

type InviteCheckSheetProps = {
  email: string
  checkForInvite: () => Promise<void>
  onClose: () => void
}

export function InviteCheckSheet({ email, checkForInvite, onClose }: InviteCheckSheetProps) {
  const { t } = useTranslation()
  const check = useMutation({ mutationFn: checkForInvite })
  return (
    <Sheet
      title={t('auth.invite.title')}
      onClose={onClose}
      footer={
        <Button label={t('auth.invite.check')} isLoading={check.isPending} onPress={check.mutate} />
      }
    >
      <AppText tone="secondary">{t('auth.invite.message')}</AppText>
      <AppText variant="total" selectable style={styles.email}>
        {email}
      </AppText>
      {check.isSuccess && <Banner message={t('auth.invite.notFound')} />}
      <ErrorBanner error={check.error} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Inter draws an x between digits as ×, and this address must be copied exactly.
  email: { fontFamily: 'System', fontWeight: '700' },
})
