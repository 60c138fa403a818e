// The state of syncing: the last sync, the records that need attention, and what waits to be sent.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { RowCard, Section } from '../../components/Card'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { retrySyncOps } from '../../lib/commands/syncIssues'
import { useFormatter, useStoreSession } from '../../lib/hooks/storeSession'
import { MAX_LISTED_RECORDS, useSyncDetails, type SyncDetails } from '../../lib/hooks/syncDetails'
import { useCommand } from '../../lib/hooks/useCommand'
import { useSyncStatus } from '../../lib/hooks/useSyncStatus'
import { spacing } from '../../lib/theme/tokens'
import { FailedOpCard, InvalidDocumentCard } from './AttentionCards'
import { DownloadProgress } from './DownloadProgress'
import { SyncOpRow } from './SyncOpRow'
import { SyncSummaryCard } from './SyncSummaryCard'

function AttentionSection({ failedOps, invalidDocuments }: SyncDetails) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const { attentionCount } = useSyncStatus()
  const retry = useCommand(retrySyncOps)
  if (failedOps.length + invalidDocuments.length === 0) return null
  return (
    <Section title={t('sync.attentionTitle')} trailingText={formatNumber(attentionCount)}>
      <View style={styles.stack}>
        {failedOps.map((op) => (
          <FailedOpCard key={`${op.lane}/${op.sequence}`} op={op} />
        ))}
        {failedOps.length > 1 && (
          <Button variant="text" label={t('sync.retryAll')} onPress={() => retry.mutate('all')} />
        )}
        <ErrorBanner error={retry.error} />
        {invalidDocuments.map((document) => (
          <InvalidDocumentCard key={`${document.entity}/${document.id}`} document={document} />
        ))}
      </View>
    </Section>
  )
}

function WaitingSection({ waitingOps }: SyncDetails) {
  const { t } = useTranslation()
  if (waitingOps.length === 0) return null
  return (
    <Section title={t('sync.waitingTitle')}>
      <View style={styles.stack}>
        <RowCard>
          {waitingOps.map((op) => (
            <SyncOpRow key={`${op.lane}/${op.sequence}`} op={op} />
          ))}
        </RowCard>
        {waitingOps.length === MAX_LISTED_RECORDS && (
          <AppText variant="caption" tone="secondary" align="center">
            {t('sync.listTruncated', { count: MAX_LISTED_RECORDS })}
          </AppText>
        )}
      </View>
    </Section>
  )
}

export default function SyncScreen() {
  const { t } = useTranslation()
  const { syncEngine } = useStoreSession()
  const { isRunning } = useSyncStatus()
  const detailsQuery = useSyncDetails()
  const footer = (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={isRunning}
      onPress={syncEngine.syncNow}
    />
  )
  return (
    <Screen title={t('sync.title')} footer={footer}>
      <SyncSummaryCard />
      <DownloadProgress />
      <QueryContent query={detailsQuery}>
        {(details) => (
          <>
            <AttentionSection {...details} />
            <WaitingSection {...details} />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
})
