// The lines of the cart: all of them in a virtualised list, or a few in the collapsed panel.

import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { stepLineQuantity, sumQuantitiesByProduct } from '../../lib/domain/cartEdits'
import type { SaleLine } from '../../lib/domain/invoice'
import type { EditCart } from '../../lib/hooks/cart'
import { useCompleteStockLevels } from '../../lib/hooks/saleCatalog'
import { useDevice } from '../../lib/services'
import { CartLineRow } from './CartLineRow'

type CartLinesProps = {
  lines: SaleLine[]
  /** The slice of `lines` to show, or null for all. */
  visibleRange: { start: number; end: number } | null
  editCart: EditCart
  onEditLine: (lineIndex: number) => void
}

export function CartLines({ lines, visibleRange, editCart, onEditLine }: CartLinesProps) {
  const { haptics } = useDevice()
  const getStock = useCompleteStockLevels()
  const cartQuantities = useMemo(() => sumQuantitiesByProduct(lines), [lines])
  const stepQuantity = useCallback(
    (lineIndex: number, unitCount: number) => {
      if (editCart((cart) => stepLineQuantity(cart, lineIndex, unitCount))) haptics.playTap()
    },
    [editCart, haptics],
  )

  const getInsufficientStock = ({ productId, tracksStock }: SaleLine) => {
    if (!getStock || !tracksStock || productId === null) return null
    const { onHandThousandths } = getStock(productId)
    return (cartQuantities.get(productId) ?? 0) > onHandThousandths ? onHandThousandths : null
  }
  const getRowProps = (line: SaleLine, lineIndex: number) => ({
    line,
    lineIndex,
    insufficientStockThousandths: getInsufficientStock(line),
    onEdit: onEditLine,
    onStep: stepQuantity,
  })

  if (visibleRange) {
    const { start, end } = visibleRange
    return lines
      .slice(start, end)
      .map((line, offset) => <CartLineRow key={offset} {...getRowProps(line, start + offset)} />)
  }
  return (
    <View style={styles.list}>
      <FlashList
        data={lines}
        renderItem={({ item, index }) => <CartLineRow {...getRowProps(item, index)} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
})
