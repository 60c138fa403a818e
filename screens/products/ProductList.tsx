// The virtualised list of products.

import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'
import { CardSegment } from '../../components/Card'
import type { CatalogItem, GetStock } from '../../lib/database/queries/products'
import type { Product } from '../../lib/domain/product'
import { spacing } from '../../lib/theme/tokens'
import { ProductRow } from './ProductRow'

type ProductListProps = {
  items: readonly CatalogItem[]
  getStock: GetStock
  onSelect: (product: Product) => void
}

export function ProductList({ items, getStock, onSelect }: ProductListProps) {
  return (
    <FlashList
      data={items}
      keyExtractor={({ product }) => product.id}
      renderItem={({ item: { product }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ProductRow
            product={product}
            stock={getStock(product.id)}
            onPress={() => onSelect(product)}
          />
        </CardSegment>
      )}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
