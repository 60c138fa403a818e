// The catalog, with search and the low-stock and archived filters.

import { useIsFocused } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { Button, IconButton } from '../../components/Button'
import { Chip, ChipBar } from '../../components/Chip'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { useActiveProducts, useArchivedProducts, useStockLevels } from '../../lib/hooks/catalog'
import { useFormatter, useHasOwnerRole } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { ProductList } from './ProductList'
import { searchCatalog } from './productSearch'
import { ProductSearchBar } from './ProductSearchBar'
import { ProductsEmptyState, type ProductFilter } from './ProductsEmptyState'
import { useStockAdjustLabel } from './useStockAdjustLabel'

const FILTERS: ProductFilter[] = ['all', 'lowStock', 'archived']

function useFilteredProducts(filter: ProductFilter, query: string) {
  // Under the import screen, the catalog would otherwise be read and sorted after every commit.
  const isFocused = useIsFocused()
  const activeQuery = useActiveProducts({ enabled: isFocused })
  const archivedQuery = useArchivedProducts({ enabled: isFocused && filter === 'archived' })
  const stockQuery = useStockLevels({ enabled: isFocused })
  const getStock = stockQuery.data
  const lowStockItems = useMemo(
    () => getStock && activeQuery.data?.filter(({ product }) => getStock(product.id).isLow),
    [activeQuery.data, getStock],
  )
  const items = { all: activeQuery.data, lowStock: lowStockItems, archived: archivedQuery.data }[
    filter
  ]
  const matches = useMemo(() => items && searchCatalog(items, query), [items, query])
  const queries = [filter === 'archived' ? archivedQuery : activeQuery, stockQuery]
  return {
    data: matches && getStock && { matches, getStock },
    isError: queries.some(({ isError }) => isError),
    counts: { all: activeQuery.data?.length, lowStock: lowStockItems?.length, archived: undefined },
  }
}

export default function ProductsScreen({ navigation, route }: ScreenProps<'Products'>) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const hasOwnerRole = useHasOwnerRole()
  const adjustLabel = useStockAdjustLabel()
  const [filter, setFilter] = useState<ProductFilter>(
    route.params?.isLowStockOnly ? 'lowStock' : 'all',
  )
  const [query, setQuery] = useState('')
  const products = useFilteredProducts(filter, query)

  const formatFilterLabel = (value: ProductFilter) => {
    const label = t(`products.list.filter.${value}`)
    const count = products.counts[value]
    return count ? `${label} · ${formatNumber(count)}` : label
  }
  const actions = (
    <>
      <IconButton
        icon="plus-minus-variant"
        label={adjustLabel}
        onPress={() => navigation.navigate('StockAdjust')}
      />
      {hasOwnerRole && (
        <IconButton
          icon="file-upload-outline"
          label={t('products.list.importAction')}
          onPress={() => navigation.navigate('CatalogImport')}
        />
      )}
    </>
  )
  const footer = (
    <Button
      icon="plus"
      label={t('products.list.add')}
      onPress={() => navigation.navigate('ProductEdit')}
    />
  )
  return (
    <Screen title={t('products.list.title')} layout="fill" actions={actions} footer={footer}>
      <View style={styles.controls}>
        <ProductSearchBar query={query} onChange={setQuery} />
        <ChipBar>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              label={formatFilterLabel(value)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipBar>
        <IncompleteHistoryBanner />
      </View>
      <QueryContent query={products}>
        {({ matches, getStock }) =>
          matches.length === 0 ? (
            <ProductsEmptyState filter={filter} query={query} onShowAll={() => setFilter('all')} />
          ) : (
            <ProductList
              key={filter}
              items={matches}
              getStock={getStock}
              onSelect={({ id }) => navigation.navigate('ProductEdit', { productId: id })}
            />
          )
        }
      </QueryContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
})
