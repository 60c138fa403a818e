// The Sales Log tab: the period's invoices.

import { StyleSheet, View } from 'react-native'
import { IncompleteHistoryBanner } from '../../components/Banner'
import type { Period } from '../../lib/domain/period'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { spacing } from '../../lib/theme/tokens'
import { InvoiceList } from '../invoices/InvoiceList'
import { NoSalesState } from './NoSalesState'

export function SalesLogTab({ period }: { period: Period }) {
  const isHistoryComplete = useIsHistoryComplete()
  const banner = (
    <View style={styles.banner}>
      <IncompleteHistoryBanner />
    </View>
  )
  return (
    <InvoiceList
      filter={{ dateRange: { from: period.from, to: period.to } }}
      header={isHistoryComplete ? undefined : banner}
      emptyState={<NoSalesState period={period} />}
    />
  )
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
})
