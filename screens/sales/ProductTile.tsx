// One product of the sale grid: its name, price, stock and quantity in the cart.

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Touchable } from '../../components/Touchable'
import { isLowStock, type Product } from '../../lib/domain/product'
import { useFormatter } from '../../lib/hooks/storeSession'
import { colors, radius, spacing } from '../../lib/theme/tokens'
import { CountBadge } from './CountBadge'

export const TILE_MARGIN = 5

type ProductTileProps = {
  product: Product
  cartQtyThousandths: number
  /** Undefined while stock levels load or are incomplete. */
  onHandThousandths: number | undefined
  onPress: (product: Product) => void
}

function useStockLabel(product: Product, onHandThousandths: number | undefined) {
  const { t } = useTranslation()
  const { formatQuantity } = useFormatter()
  if (!product.tracksStock || onHandThousandths === undefined) return null
  if (onHandThousandths <= 0) return { text: t('sales.catalog.outOfStock'), isWarning: true }
  return {
    text: t('sales.catalog.stockLeft', { quantity: formatQuantity(onHandThousandths) }),
    isWarning: isLowStock(product, onHandThousandths),
  }
}

export const ProductTile = memo(function ProductTile({
  product,
  cartQtyThousandths,
  onHandThousandths,
  onPress,
}: ProductTileProps) {
  const { t } = useTranslation()
  const { formatPlainMoney, formatQuantity } = useFormatter()
  const stock = useStockLabel(product, onHandThousandths)
  const isInCart = cartQtyThousandths > 0
  const quantity = formatQuantity(cartQtyThousandths)
  const price =
    product.price === null ? t('sales.catalog.openPrice') : formatPlainMoney(product.price)
  const label = [
    product.name,
    price,
    stock?.text,
    isInCart && t('sales.catalog.inCart', { quantity }),
  ]
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(product)}
      style={styles.cell}
    >
      <View style={[styles.tile, isInCart && styles.selected]}>
        <AppText variant="row" numberOfLines={2}>
          {product.name}
        </AppText>
        <View style={styles.figures}>
          {product.price === null ? (
            <AppText tone="secondary">{price}</AppText>
          ) : (
            <AppText variant="rowStrong" isNumeric>
              {price}
            </AppText>
          )}
          {stock && (
            <AppText variant="caption" tone={stock.isWarning ? 'warning' : 'secondary'}>
              {stock.text}
            </AppText>
          )}
        </View>
      </View>
      {isInCart && <CountBadge text={quantity} />}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    minHeight: 84,
    justifyContent: 'space-between',
    padding: spacing.md - 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  // The padding gives up what the border takes, so that selecting a tile does not move the grid.
  selected: { padding: spacing.md - 3, borderWidth: 2, borderColor: colors.primary },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})
