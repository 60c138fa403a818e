// The invoices that match a filter, in pages, with one card per day.

import { FlashList } from '@shopify/flash-list'
import { useMemo, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { CardSegment } from '../../components/Card'
import { LoadingState, QueryContent } from '../../components/QueryContent'
import { listContentStyle } from '../../components/ScreenFrame'
import type { SalesLogFilter } from '../../lib/database/queries/salesLog'
import type { InvoiceView } from '../../lib/domain/receivables'
import {
  calculateDayTotals,
  groupByBusinessDate,
  type DayTotals,
} from '../../lib/domain/salesLogDays'
import { useCustomerNames } from '../../lib/hooks/customerNames'
import { useDayTotals, useSalesLog } from '../../lib/hooks/invoices'
import { spacing } from '../../lib/theme/tokens'
import { DayHeader } from './DayHeader'
import { InvoiceRow } from './InvoiceRow'

type InvoiceListProps = { filter: SalesLogFilter; header?: ReactElement; emptyState: ReactElement }

type ListItem =
  | { type: 'day'; date: string; loadedTotals: DayTotals }
  | { type: 'invoice'; view: InvoiceView; isFirst: boolean; isLast: boolean }

function buildListItems(views: readonly InvoiceView[]): ListItem[] {
  return [...groupByBusinessDate(views)].flatMap(([date, dayViews]): ListItem[] => [
    { type: 'day', date, loadedTotals: calculateDayTotals(dayViews) },
    ...dayViews.map((view, index) => ({
      type: 'invoice' as const,
      view,
      isFirst: index === 0,
      isLast: index === dayViews.length - 1,
    })),
  ])
}

/** Fills its parent and has the page margin. */
export function InvoiceList({ filter, header, emptyState }: InvoiceListProps) {
  const log = useSalesLog(filter)
  const { data: customerNames } = useCustomerNames()
  const views = log.isError ? undefined : log.data
  const items = useMemo(() => buildListItems(views ?? []), [views])

  // The last loaded day can continue on the next page, so its totals are read separately.
  const partialDate = log.hasNextPage ? views?.at(-1)?.invoice.businessDate : undefined
  const { data: partialDateTotals } = useDayTotals(filter, partialDate)

  const renderItem = ({ item }: { item: ListItem }) =>
    item.type === 'day' ? (
      <DayHeader
        date={item.date}
        totals={item.date === partialDate ? partialDateTotals : item.loadedTotals}
      />
    ) : (
      <View style={item.isLast && styles.dayEnd}>
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <InvoiceRow
            view={item.view}
            customerNames={filter.customerId ? undefined : customerNames}
          />
        </CardSegment>
      </View>
    )

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[listContentStyle, styles.empty]}>
        {header}
        <QueryContent query={log}>{() => emptyState}</QueryContent>
      </ScrollView>
    )
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'day' ? item.date : item.view.invoice.id)}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={log.isFetchingNextPage ? <LoadingState /> : null}
      onEndReached={() => log.hasNextPage && log.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listContentStyle}
    />
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  dayEnd: { paddingBottom: spacing.md },
})
