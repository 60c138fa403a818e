// The records under "Needs attention", each with its reason and what can be done about it.

import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { ErrorBanner } from '../../components/Banner'
import { Button, ButtonRow } from '../../components/Button'
import { RowCard } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'
import {
  retrySyncOps,
  setInvalidDocumentState,
  voidInvalidInvoice,
} from '../../lib/commands/syncIssues'
import type { InvalidDocument } from '../../lib/database/invalidDocuments'
import type { SyncOp } from '../../lib/database/syncQueue'
import { useFormatter, useHasOwnerRole, useStoreSession } from '../../lib/hooks/storeSession'
import { useCommand } from '../../lib/hooks/useCommand'
import { spacing } from '../../lib/theme/tokens'
import { ENTITY_ICONS, SyncOpRow } from './SyncOpRow'

type AttentionCardProps = { row: ReactNode; reason: string; error: unknown; children: ReactNode }

function AttentionCard({ row, reason, error, children }: AttentionCardProps) {
  return (
    <RowCard>
      {row}
      <View style={styles.details}>
        <AppText tone="error">{reason}</AppText>
        <ErrorBanner error={error} />
        <ButtonRow>{children}</ButtonRow>
      </View>
    </RowCard>
  )
}

export function FailedOpCard({ op }: { op: SyncOp }) {
  const { t } = useTranslation()
  const retry = useCommand(retrySyncOps)
  return (
    <AttentionCard
      row={<SyncOpRow op={op} />}
      reason={t(`sync.reason.${op.lastFailure ?? 'refused'}`)}
      error={retry.error}
    >
      <Button
        flex={1}
        variant="outlined"
        label={t('sync.retry')}
        onPress={() => retry.mutate(op)}
      />
    </AttentionCard>
  )
}

function VoidSheet({ document, onClose }: { document: InvalidDocument; onClose: () => void }) {
  const { t } = useTranslation()
  const voidInvoice = useCommand(voidInvalidInvoice)
  const reason = t('sync.voidInvoice.reason')
  return (
    <ConfirmSheet
      isDestructive
      title={t('sync.voidInvoice.title')}
      message={t('sync.voidInvoice.message')}
      cancelLabel={t('common.back')}
      confirmLabel={t('sync.voidInvoice.confirm')}
      isLoading={voidInvoice.isPending}
      error={voidInvoice.error}
      onConfirm={() => voidInvoice.mutate({ document, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  )
}

function InvalidDocumentRow({ entity, label, businessDate }: InvalidDocument) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const entityName = t(`sync.entity.${entity}`)
  const details = [label && entityName, businessDate && formatDate(businessDate)]
  return (
    <ListRow
      icon={ENTITY_ICONS[entity]}
      title={label ?? entityName}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  )
}

export function InvalidDocumentCard({ document }: { document: InvalidDocument }) {
  const { t } = useTranslation()
  const { syncEngine } = useStoreSession()
  const hasOwnerRole = useHasOwnerRole()
  const setState = useCommand(setInvalidDocumentState)
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false)
  const isInvoice = document.entity === 'invoice'
  const reasons = [t('sync.reason.invalid')]
  if (isInvoice && !hasOwnerRole) reasons.push(t('sync.reason.askOwnerToVoid'))

  const requestReread = () =>
    setState.mutate({ ...document, state: 'rereadRequested' }, { onSuccess: syncEngine.syncNow })

  return (
    <AttentionCard
      row={<InvalidDocumentRow {...document} />}
      reason={reasons.join(' ')}
      error={setState.error}
    >
      <Button flex={1} variant="outlined" label={t('sync.retry')} onPress={requestReread} />
      {isInvoice && hasOwnerRole && (
        <Button
          flex={1}
          variant="dangerOutlined"
          label={t('sync.voidInvoice.action')}
          onPress={() => setIsVoidSheetOpen(true)}
        />
      )}
      {!isInvoice && (
        <Button
          flex={1}
          variant="outlined"
          label={t('sync.dismiss')}
          onPress={() => setState.mutate({ ...document, state: 'dismissed' })}
        />
      )}
      {isVoidSheetOpen && (
        <VoidSheet document={document} onClose={() => setIsVoidSheetOpen(false)} />
      )}
    </AttentionCard>
  )
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
})
