// The progress of the first download.

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useSyncStatus } from '../../lib/hooks/useSyncStatus'
import { spacing } from '../../lib/theme/tokens'

/** Renders nothing once the download has ended. */
export function DownloadProgress() {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const { download, isOffline } = useSyncStatus()
  if (!download) return null
  const { receivedCount, totalCount } = download
  const label = totalCount
    ? t(isOffline ? 'sync.download.paused' : 'sync.download.progress', {
        received: formatNumber(receivedCount),
        total: formatNumber(totalCount),
      })
    : t('sync.download.preparing')
  return (
    <Card style={styles.card}>
      <ProgressBar label={label} fraction={totalCount ? receivedCount / totalCount : 0} />
      <AppText variant="caption" tone="secondary">
        {t('sync.download.hint')}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
})
