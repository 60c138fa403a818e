// The progress of a running import. Leaving the screen stops the import, so it asks first.

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { EmptyState } from '../../components/EmptyState'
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
      <EmptyState icon="file-table-outline" message={t('catalogImport.keepOpen')}>
        <ProgressBar label={label} fraction={writtenCount / totalCount} />
      </EmptyState>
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
