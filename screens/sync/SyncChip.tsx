// The sync state in a word or two. It opens the Sync screen.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '../../components/Badge'
import { Touchable } from '../../components/Touchable'
import { useSyncStatus } from '../../lib/hooks/useSyncStatus'
import { getSyncSummary } from '../../lib/sync/syncSummary'
import { MIN_TOUCH_SIZE } from '../../lib/theme/tokens'
import { SUMMARY_STYLES } from './summaryStyles'

export function SyncChip() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useSyncStatus()
  const summary = getSyncSummary(status)
  const label = t(`sync.state.${summary}`, { count: status.pendingCount })
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('sync.chipHint')}
      onPress={() => navigation.navigate('Sync')}
      style={styles.touchArea}
    >
      <Badge label={label} {...SUMMARY_STYLES[summary]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
