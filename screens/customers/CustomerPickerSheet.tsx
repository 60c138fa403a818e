// Chooses a customer by name or phone, and can create one.

import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { SearchField } from '../../components/SearchField'
import { Sheet } from '../../components/Sheet'
import { filterBySearchText } from '../../lib/domain/searchText'
import { useCustomers } from '../../lib/hooks/customers'
import { spacing } from '../../lib/theme/tokens'
import { CustomerRow } from './CustomerRow'
import { NewCustomerSheet } from './NewCustomerSheet'

type CustomerPickerSheetProps = {
  canCreate?: boolean
  onPick: (customerId: string) => void
  onClose: () => void
}

/** Calls `onPick` and then `onClose`. */
export function CustomerPickerSheet({ canCreate, onPick, onClose }: CustomerPickerSheetProps) {
  const { t } = useTranslation()
  const customers = useCustomers()
  const [query, setQuery] = useState('')
  const [isCreating, setIsCreating] = useState(false)
  const hasQuery = query.trim() !== ''

  const pickCustomer = (customerId: string) => {
    onPick(customerId)
    onClose()
  }

  if (isCreating) {
    return (
      <NewCustomerSheet
        searchQuery={query}
        onSaved={pickCustomer}
        onClose={() => setIsCreating(false)}
      />
    )
  }

  const createButton = canCreate && (
    <Button
      variant="outlined"
      icon="account-plus-outline"
      label={t('customers.picker.create')}
      onPress={() => setIsCreating(true)}
    />
  )
  const emptyState = hasQuery ? (
    <NoResultsState query={query} />
  ) : (
    <EmptyState icon="account-multiple-outline" message={t('customers.picker.empty')} />
  )
  return (
    <Sheet
      title={t('customers.picker.title')}
      layout="fill"
      footer={createButton}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField label={t('customers.list.search')} value={query} onChangeText={setQuery} />
      </View>
      <QueryContent query={customers}>
        {(views) => (
          <FlashList
            data={filterBySearchText(views, query)}
            keyExtractor={({ customer }) => customer.id}
            renderItem={({ item }) => (
              <CustomerRow view={item} onPress={() => pickCustomer(item.customer.id)} />
            )}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryContent>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
