// The sync state, what it means for the user, and the time of the last sync.

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { IconCircle } from '../../components/Icon'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useSyncStatus } from '../../lib/hooks/useSyncStatus'
import { getSyncSummary } from '../../lib/sync/syncSummary'
import { spacing, statusColors } from '../../lib/theme/tokens'
import { SUMMARY_STYLES } from './summaryStyles'

export function SyncSummaryCard() {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatter()
  const status = useSyncStatus()
  const summary = getSyncSummary(status)
  const cause = status.blocker ?? status.runFailure ?? (status.isOffline ? 'offline' : summary)
  const { icon, tone } = SUMMARY_STYLES[summary]
  const { text, surface } = statusColors[tone]
  return (
    <Card variant="report" style={styles.card}>
      <IconCircle name={icon} size={56} tone={text} surface={surface} />
      <AppText variant="total" role="heading" align="center">
        {t(`sync.state.${summary}`, { count: status.pendingCount })}
      </AppText>
      <AppText tone="secondary" align="center">
        {t(`sync.summary.${cause}`)}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {status.lastSyncedAt === null
          ? t('sync.neverSynced')
          : t('sync.lastSync', { time: formatDateTime(status.lastSyncedAt) })}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
})
