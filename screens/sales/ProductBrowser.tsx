// The search field, the scan button and the product grid.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/Button'
import { SearchField } from '../../components/SearchField'
import type { CatalogItem } from '../../lib/database/queries/products'
import { sumQuantitiesByProduct } from '../../lib/domain/cartEdits'
import { isCodeLike } from '../../lib/domain/saleCatalog'
import { filterBySearchText } from '../../lib/domain/searchText'
import type { CartEditor } from '../../lib/hooks/cart'
import { findProductsByCode } from '../../lib/hooks/catalog'
import { spacing } from '../../lib/theme/tokens'
import { ProductGrid } from './ProductGrid'
import { TILE_MARGIN } from './ProductTile'
import { SaleScanner } from './SaleScanner'
import { UnknownCodeNotice } from './UnknownCodeNotice'
import type { ProductEntry } from './useProductEntry'

type ProductBrowserProps = {
  items: readonly CatalogItem[]
  editor: CartEditor
  entry: ProductEntry
}

export function ProductBrowser({ items, editor, entry }: ProductBrowserProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [isScanning, setIsScanning] = useState(false)
  const { lines } = editor.cart
  const cartQuantities = useMemo(() => sumQuantitiesByProduct(lines), [lines])

  /** A code clears the field, which keeps its focus for a keyboard scanner's next code. */
  const submitSearch = (text: string) => {
    if (text.trim() === '') return
    const isUnknownCode = isCodeLike(text) && filterBySearchText(items, text).length === 0
    if (isUnknownCode || findProductsByCode(items, text).length > 0) {
      setQuery('')
      entry.enterCode(text)
    } else {
      Keyboard.dismiss()
    }
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.searchRow}>
          <SearchField
            label={t('sales.catalog.search')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={({ nativeEvent }) => submitSearch(nativeEvent.text)}
            blurOnSubmit={false}
          />
          <IconButton
            isFilled
            icon="barcode-scan"
            label={t('sales.catalog.scan')}
            onPress={() => setIsScanning(true)}
          />
        </View>
        {entry.unknownCode !== null && !isScanning && (
          <UnknownCodeNotice
            code={entry.unknownCode}
            onDismiss={entry.dismissUnknownCode}
            onNavigate={entry.dismissUnknownCode}
          />
        )}
      </View>
      <ProductGrid
        items={items}
        query={query}
        cartQuantities={cartQuantities}
        onSelect={entry.addProduct}
      />
      {isScanning && (
        <SaleScanner editor={editor} entry={entry} onClose={() => setIsScanning(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: TILE_MARGIN,
  },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
})
