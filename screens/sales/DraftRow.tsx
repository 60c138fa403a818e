// One draft of the list. Only its owner can open or discard it.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/Button'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { getBusinessDate } from '../../lib/domain/businessDate'
import type { Draft } from '../../lib/domain/cart'
import { useCartTotals } from '../../lib/hooks/cart'
import { useFormatter, useStore, useStoreSession } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import { MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens'
import { useDescribeItemCount } from './useDescribeItemCount'

const MAX_NAMED_LINES = 3

type DraftRowProps = { draft: Draft; onResume: () => void; onDiscard: () => void }

/** Returns the draft's label, or the names of its first lines. */
export function getDraftName({ label, lines }: Draft): string {
  if (label !== '') return label
  const names = lines.slice(0, MAX_NAMED_LINES).map(({ nameSnapshot }) => nameSnapshot)
  return names.join(', ') + (lines.length > MAX_NAMED_LINES ? '…' : '')
}

export function DraftRow({ draft, onResume, onDiscard }: DraftRowProps) {
  const { t } = useTranslation()
  const { formatDateTime, formatPlainMoney, formatTime } = useFormatter()
  const { timeZone } = useStore()
  const describeItemCount = useDescribeItemCount()
  const isOwnDraft = draft.ownerId === useStoreSession().userId
  const isFromToday = getBusinessDate(draft.updatedAt, timeZone) === useToday()
  const { total } = useCartTotals(draft)
  const name = getDraftName(draft)
  const details = [
    describeItemCount(draft.lines),
    isFromToday ? formatTime(draft.updatedAt) : formatDateTime(draft.updatedAt),
  ].join(' · ')
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={name}
          subtitle={isOwnDraft ? details : `${details}\n${t('sales.drafts.savedByOther')}`}
          value={formatPlainMoney(total)}
          onPress={isOwnDraft ? onResume : undefined}
        />
      </View>
      {isOwnDraft ? (
        <IconButton
          icon="trash-can-outline"
          tone="secondary"
          label={t('sales.drafts.discard', { name })}
          onPress={onDiscard}
        />
      ) : (
        <View style={styles.lock}>
          <Icon name="lock-outline" tone="secondary" />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { flex: 1 },
  lock: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
})
