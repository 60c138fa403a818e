// The virtualised grid of products that match the search text.

import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { memo, useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Banner } from '../../components/Banner'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import type { CatalogItem } from '../../lib/database/queries/products'
import type { Product } from '../../lib/domain/product'
import { isCodeLike } from '../../lib/domain/saleCatalog'
import { searchCatalog, useCompleteStockLevels } from '../../lib/hooks/saleCatalog'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { spacing } from '../../lib/theme/tokens'
import { ProductTile, TILE_MARGIN } from './ProductTile'
import { useOpenProductForm } from './useOpenProductForm'

type ProductGridProps = {
  items: readonly CatalogItem[]
  query: string
  cartQuantities: ReadonlyMap<string, number>
  onSelect: (product: Product) => void
}

const POSITION_NOT_MAINTAINED = { disabled: true }

function getItemKey({ product }: CatalogItem): string {
  return product.id
}

function StockDownloadBanner() {
  const { t } = useTranslation()
  return useIsHistoryComplete() ? null : (
    <View style={styles.banner}>
      <Banner icon="cloud-download-outline" message={t('sales.catalog.stockWaits')} />
    </View>
  )
}

function NoProducts({ query }: { query: string }) {
  const { t } = useTranslation()
  const openProductForm = useOpenProductForm()
  const text = query.trim()
  if (text === '') {
    const action = { label: t('sales.catalog.addProduct'), onPress: () => openProductForm({}) }
    return <EmptyState icon="tag-outline" message={t('sales.catalog.empty')} action={action} />
  }
  const action = {
    label: t('sales.catalog.createProduct'),
    onPress: () => openProductForm(isCodeLike(text) ? { barcode: text } : { name: text }),
  }
  return <NoResultsState query={text} action={action} />
}

export const ProductGrid = memo(function ProductGrid({
  items,
  query,
  cartQuantities,
  onSelect,
}: ProductGridProps) {
  const getStock = useCompleteStockLevels()
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  // Not deferred: FlashList changes its layouts while rendering, so an abandoned render crashes it.
  const matches = useMemo(() => searchCatalog(items, query), [items, query])
  const list = useRef<FlashListRef<CatalogItem>>(null)
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query])

  return (
    <View style={[styles.container, { paddingBottom: keyboardHeight }]}>
      {matches.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <NoProducts query={query} />
        </ScrollView>
      ) : (
        <FlashList
          ref={list}
          data={matches}
          numColumns={2}
          keyExtractor={getItemKey}
          renderItem={({ item: { product } }) => (
            <ProductTile
              product={product}
              cartQtyThousandths={cartQuantities.get(product.id) ?? 0}
              onHandThousandths={getStock?.(product.id).onHandThousandths}
              onPress={onSelect}
            />
          )}
          ListHeaderComponent={StockDownloadBanner}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={POSITION_NOT_MAINTAINED}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { flex: 1 },
  empty: { flexGrow: 1 },
  banner: { padding: TILE_MARGIN },
  content: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom: spacing.xxxl },
})
