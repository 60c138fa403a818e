// Every sale, newest first, with filters and lookup by number.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { IconButton } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import type { SalesLogFilter } from '../../lib/database/queries/salesLog'
import { getPresetRange } from '../../lib/domain/salesLogDays'
import { useToday } from '../../lib/hooks/useToday'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { InvoiceList } from './InvoiceList'
import { InvoiceLookup } from './InvoiceLookup'
import { SalesLogFilters, type FilterSelection } from './SalesLogFilters'

function buildFilter({ dates, status, ...others }: FilterSelection, today: string): SalesLogFilter {
  return {
    ...others,
    dateRange: typeof dates === 'string' ? getPresetRange(dates, today) : dates,
    statuses: status && [status],
  }
}

export default function SalesLogScreen({ navigation, route }: ScreenProps<'SalesLog'>) {
  const { t } = useTranslation()
  const [selection, setSelection] = useState<FilterSelection>({
    customerId: route.params?.customerId,
  })
  const [isLookupOpen, setIsLookupOpen] = useState(false)
  const filter = buildFilter(selection, useToday())

  const emptyState = Object.values(selection).some(Boolean) ? (
    <EmptyState
      icon="filter-variant"
      message={t('invoices.log.noMatches')}
      action={{ label: t('invoices.log.clearFilters'), onPress: () => setSelection({}) }}
    />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      message={t('invoices.log.empty')}
      action={{
        icon: 'plus',
        label: t('invoices.log.newSale'),
        onPress: () => navigation.navigate('NewSale'),
      }}
    />
  )

  return (
    <Screen
      title={t('invoices.log.title')}
      layout="fill"
      actions={
        <IconButton
          icon={isLookupOpen ? 'close' : 'magnify'}
          label={t(isLookupOpen ? 'invoices.log.closeSearch' : 'invoices.log.findByNumber')}
          onPress={() => setIsLookupOpen(!isLookupOpen)}
        />
      }
    >
      {isLookupOpen ? (
        <InvoiceLookup />
      ) : (
        <>
          <View style={styles.filters}>
            <SalesLogFilters value={selection} onChange={setSelection} />
            <IncompleteHistoryBanner />
          </View>
          {/* The key resets the scroll position when the filter changes. */}
          <InvoiceList key={JSON.stringify(filter)} filter={filter} emptyState={emptyState} />
        </>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
