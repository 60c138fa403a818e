// The customers, highest balance first, under the total owed.

import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card, CardSegment } from '../../components/Card'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import { HeroAmount } from '../../components/HeroAmount'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { listContentStyle } from '../../components/ScreenFrame'
import { SearchField } from '../../components/SearchField'
import type { CustomerView } from '../../lib/database/queries/customers'
import { sumBy } from '../../lib/domain/arithmetic'
import { filterBySearchText } from '../../lib/domain/searchText'
import { useCustomers } from '../../lib/hooks/customers'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { CustomerRow } from './CustomerRow'

type CustomerListProps = { views: CustomerView[]; onOpen: (customerId: string) => void }

function TotalOwedCard({ views }: { views: CustomerView[] }) {
  const { t } = useTranslation()
  const { formatMoney, formatNumber } = useFormatter()
  const debtorCount = views.filter(({ balanceDue }) => balanceDue > 0).length
  return (
    <Card style={styles.totalCard}>
      <AppText tone="secondary">{t('customers.list.totalOwed')}</AppText>
      <HeroAmount>{formatMoney(sumBy(views, ({ balanceDue }) => balanceDue))}</HeroAmount>
      <AppText variant="caption" tone="secondary">
        {debtorCount === 0
          ? t('customers.list.noDebtors')
          : t('customers.list.debtorCount', {
              count: debtorCount,
              formattedCount: formatNumber(debtorCount),
            })}
      </AppText>
    </Card>
  )
}

function CustomerList({ views, onOpen }: CustomerListProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const matches = filterBySearchText(views, query)
  const header = (
    <View style={styles.header}>
      <View style={styles.search}>
        <SearchField label={t('customers.list.search')} value={query} onChangeText={setQuery} />
      </View>
      <IncompleteHistoryBanner />
      {/* Hidden during a search, so that the matches stay above the keyboard. */}
      {query === '' && <TotalOwedCard views={views} />}
    </View>
  )
  return (
    <FlashList
      data={matches}
      keyExtractor={({ customer }) => customer.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <CustomerRow view={item} onPress={() => onOpen(item.customer.id)} />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResultsState query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listContentStyle}
    />
  )
}

export default function CustomersScreen({ navigation }: ScreenProps<'Customers'>) {
  const { t } = useTranslation()
  const customers = useCustomers()
  return (
    <Screen
      title={t('customers.list.title')}
      layout="fill"
      footer={
        <Button
          icon="plus"
          label={t('customers.list.add')}
          onPress={() => navigation.navigate('CustomerEdit')}
        />
      }
    >
      <QueryContent query={customers}>
        {(views) =>
          views.length === 0 ? (
            <EmptyState icon="account-multiple-outline" message={t('customers.list.empty')} />
          ) : (
            <CustomerList
              views={views}
              onOpen={(customerId) => navigation.navigate('CustomerDetail', { customerId })}
            />
          )
        }
      </QueryContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  search: { flexDirection: 'row' },
  totalCard: { gap: 2, padding: spacing.xl },
})
