// The progress of a running import. Leaving the screen stops the import, so it asks first.

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ProgressBar } from '../../components/ProgressBar'
import { Screen } from '../../components/Screen'
import { useFormatter } from '../../lib/hooks/storeSession'

type ImportProgressProps = { writtenCount: number; totalCount: number }

export function ImportProgress({ writtenCount, totalCount }: ImportProgressProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatNumber } = useFormatter()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action))

  const label = t('catalogImport.progress', {
    written: formatNumber(writtenCount),
    total: formatNumber(totalCount),
  })
  return (
    <Screen title={t('catalogImport.title')}>
      <Card variant="report">
        <ProgressBar label={label} fraction={writtenCount / totalCount} />
      </Card>
      {blockedAction && (
        <ConfirmSheet
          title={t('catalogImport.stop.title')}
          message={t('catalogImport.stop.message')}
          confirmLabel={t('catalogImport.stop.confirm')}
          cancelLabel={t('catalogImport.stop.cancel')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  )
}
