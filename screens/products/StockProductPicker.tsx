// The first step of Stock Adjust: finds a product that tracks stock.

import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { SectionHeader } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { findProductsByCode, useActiveProducts, useStockLevels } from '../../lib/hooks/catalog'
import { spacing } from '../../lib/theme/tokens'
import { ProductList } from './ProductList'
import { getPrefillParams, searchCatalog } from './productSearch'
import { ProductSearchBar } from './ProductSearchBar'

export function StockProductPicker({ onSelect }: { onSelect: (productId: string) => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const productsQuery = useActiveProducts()
  const stockQuery = useStockLevels()
  const [query, setQuery] = useState('')
  const items = useMemo(
    () => productsQuery.data?.filter(({ product }) => product.tracksStock) ?? [],
    [productsQuery.data],
  )
  const matches = useMemo(() => searchCatalog(items, query), [items, query])

  const selectByCode = (code: string) => {
    const [product, otherProduct] = findProductsByCode(items, code)
    if (product && !otherProduct) onSelect(product.id)
    else setQuery(code)
  }
  const emptyState = (
    <EmptyState
      icon="package-variant"
      message={
        query.trim() === ''
          ? t('products.adjust.noProducts')
          : t('products.adjust.noMatch', { query: query.trim() })
      }
      action={{
        label: t('products.list.add'),
        onPress: () => navigation.navigate('ProductEdit', getPrefillParams(query)),
      }}
    />
  )
  const listQuery = {
    data: productsQuery.data && stockQuery.data,
    isError: productsQuery.isError || stockQuery.isError,
  }
  return (
    <>
      <View style={styles.controls}>
        <ProductSearchBar query={query} onChange={setQuery} onCode={selectByCode} />
        <IncompleteHistoryBanner />
        {matches.length > 0 && <SectionHeader title={t('products.adjust.chooseProduct')} />}
      </View>
      <QueryContent query={listQuery}>
        {(getStock) =>
          matches.length === 0 ? (
            emptyState
          ) : (
            <ProductList items={matches} getStock={getStock} onSelect={({ id }) => onSelect(id)} />
          )
        }
      </QueryContent>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
