// The first step of Stock Adjust: finds a product that tracks stock.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SectionHeader } from '../../components/Card'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { useActiveProducts, useStockLevels } from '../../lib/hooks/catalog'
import { spacing } from '../../lib/theme/tokens'
import { ProductList } from './ProductList'
import { searchCatalog } from './productSearch'
import { ProductSearchBar } from './ProductSearchBar'

type StockProductPickerProps = { onSelect: (productId: string) => void; onAddProduct: () => void }

export function StockProductPicker({ onSelect, onAddProduct }: StockProductPickerProps) {
  const { t } = useTranslation()
  const productsQuery = useActiveProducts()
  const stockQuery = useStockLevels()
  const [query, setQuery] = useState('')
  const matches = useMemo(() => {
    const items = productsQuery.data?.filter(({ product }) => product.tracksStock)
    return searchCatalog(items ?? [], query)
  }, [productsQuery.data, query])

  const emptyState =
    query.trim() === '' ? (
      <EmptyState
        icon="package-variant"
        message={t('products.adjust.noProducts')}
        action={{ label: t('products.list.add'), onPress: onAddProduct }}
      />
    ) : (
      <NoResultsState query={query} />
    )
  return (
    <>
      <View style={styles.controls}>
        <ProductSearchBar query={query} onChange={setQuery} />
        {matches.length > 0 && <SectionHeader title={t('products.adjust.chooseProduct')} />}
      </View>
      <QueryContent query={productsQuery}>
        {() => (
          <QueryContent query={stockQuery}>
            {(getStock) =>
              matches.length === 0 ? (
                emptyState
              ) : (
                <ProductList
                  items={matches}
                  getStock={getStock}
                  onSelect={({ id }) => onSelect(id)}
                />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
