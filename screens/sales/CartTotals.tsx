// The cart's subtotal, discount, included tax and total, one row each.

import { StyleSheet, View } from 'react-native'
import { AmountRow, TotalRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import type { Cart } from '../../lib/domain/cart'
import { MIN_TOUCH_SIZE, spacing, textStyles } from '../../lib/theme/tokens'
import { useCartFigures } from './useCartFigures'

export type CartTotalsProps = { cart: Cart; onEditDiscount: () => void }

export function CartTotals({ cart, onEditDiscount }: CartTotalsProps) {
  const { subtotal, discount, tax, total } = useCartFigures(cart)
  return (
    <View style={styles.totals}>
      <AmountRow {...subtotal} />
      <Touchable
        aria-label={`${discount.label} ${discount.value}`}
        onPress={() => onEditDiscount()}
        style={styles.discount}
      >
        <AppText tone="secondary">{discount.label}</AppText>
        <Icon name="pencil-outline" size={16} />
        <AppText
          variant="labelStrong"
          tone={discount.tone}
          align="right"
          isNumeric
          style={styles.discountAmount}
        >
          {discount.value}
        </AppText>
      </Touchable>
      <View style={styles.passThrough}>
        {tax && <AmountRow {...tax} />}
        <TotalRow {...total} hasRule={false} />
      </View>
    </View>
  )
}

const DISCOUNT_TOUCH_PADDING = (MIN_TOUCH_SIZE - textStyles.body.lineHeight) / 2

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // The touch target overlaps the neighbouring rows, which are not interactive.
  discount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -DISCOUNT_TOUCH_PADDING,
    paddingVertical: DISCOUNT_TOUCH_PADDING,
  },
  discountAmount: { flex: 1 },
  passThrough: { pointerEvents: 'none' },
})
