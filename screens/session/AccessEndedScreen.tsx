// Shown to a member who was removed or left, and on a device whose store was deleted.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import type { AccessEnded } from '../../lib/session/sessionState'
import { NoticeScreen } from './NoticeScreen'
import { SignOutButton } from './SignOutButton'

type AccessEndedScreenProps = {
  access: AccessEnded
  checkForInvite: () => Promise<void>
  dismiss: () => Promise<void>
}

export default function AccessEndedScreen({
  access,
  checkForInvite,
  dismiss,
}: AccessEndedScreenProps) {
  const { t } = useTranslation()
  const { reason, storeName, unsyncedCount, user } = access
  const inviteCheck = useMutation({ mutationFn: checkForInvite })
  const dismissal = useMutation({ mutationFn: dismiss })
  const isRemoved = reason === 'removed'
  const footer = (
    <>
      {isRemoved && (
        <Button
          label={t('auth.invite.check')}
          isLoading={inviteCheck.isPending}
          onPress={inviteCheck.mutate}
        />
      )}
      <Button
        variant={isRemoved ? 'outlined' : 'primary'}
        label={t(`auth.${reason}.dismiss`)}
        onPress={dismissal.mutate}
      />
      <SignOutButton />
    </>
  )
  return (
    <NoticeScreen
      icon={isRemoved ? 'account-off-outline' : 'store-off-outline'}
      title={t(`auth.${reason}.title`, { storeName })}
      message={t(`auth.${reason}.message`, { email: user.email })}
      footer={footer}
    >
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t(`auth.${reason}.unsynced`, { count: unsyncedCount })}
        />
      )}
      {inviteCheck.isSuccess && <Banner message={t('auth.invite.notFound')} />}
      <ErrorBanner error={inviteCheck.error ?? dismissal.error} />
    </NoticeScreen>
  )
}
