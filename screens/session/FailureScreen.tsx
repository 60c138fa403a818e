// Shown when the app cannot start or a screen has crashed.

import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { describeError } from '../../lib/i18n/describeError'
import { useDevice } from '../../lib/services'
import { NoticeScreen } from './NoticeScreen'
import { SignOutButton } from './SignOutButton'

type FailureScreenProps = {
  error: unknown
  /** For a failure of the user's session or database, which a restart may only repeat. */
  offersSignOut?: boolean
}

export default function FailureScreen({ error, offersSignOut }: FailureScreenProps) {
  const { t } = useTranslation()
  const { restartApp } = useDevice()
  return (
    <NoticeScreen
      icon="alert-circle-outline"
      title={t('auth.failure.title')}
      message={`${describeError(t, error)} ${t('auth.failure.message')}`}
      footer={
        <>
          <Button icon="restart" label={t('auth.failure.restart')} onPress={restartApp} />
          {offersSignOut && <SignOutButton />}
        </>
      }
    />
  )
}
