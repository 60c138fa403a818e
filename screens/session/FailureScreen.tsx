// Shown when the app cannot start or a screen has crashed.

import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { describeError } from '../../lib/i18n/describeError'
import { useDevice } from '../../lib/services'
import { NoticeScreen } from './NoticeScreen'

export default function FailureScreen({ error }: { error: unknown }) {
  const { t } = useTranslation()
  const { restartApp } = useDevice()
  return (
    <NoticeScreen
      icon="alert-circle-outline"
      title={t('auth.failure.title')}
      message={`${describeError(t, error)} ${t('auth.failure.message')}`}
      footer={<Button icon="restart" label={t('auth.failure.restart')} onPress={restartApp} />}
    />
  )
}
