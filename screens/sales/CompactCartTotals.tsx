// The cart's totals side by side, which leaves a short window more room for the product grid.

import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import { MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens'
import type { CartTotalsProps } from './CartTotals'
import { useCartFigures, type Figure } from './useCartFigures'

function FigureColumn({ label, value, isTotal }: Figure & { isTotal?: boolean }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={[styles.column, isTotal && styles.total]}
    >
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant={isTotal ? 'total' : 'labelStrong'} isNumeric>
        {value}
      </AppText>
    </View>
  )
}

export function CompactCartTotals({ cart, onEditDiscount }: CartTotalsProps) {
  const { subtotal, discount, tax, total } = useCartFigures(cart)
  return (
    <View style={styles.row}>
      <FigureColumn {...subtotal} />
      <Touchable
        aria-label={`${discount.label} ${discount.value}`}
        onPress={() => onEditDiscount()}
        style={styles.column}
      >
        <AppText variant="caption" tone="secondary">
          {discount.label}
        </AppText>
        <View style={styles.discountValue}>
          <AppText variant="labelStrong" tone={discount.tone} isNumeric>
            {discount.value}
          </AppText>
          <Icon name="pencil-outline" size={16} />
        </View>
      </Touchable>
      {tax && <FigureColumn {...tax} />}
      <FigureColumn {...total} isTotal />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  column: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'space-between',
    paddingVertical: 2,
  },
  total: { alignItems: 'flex-end' },
  discountValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
