// The cart's subtotal, discount, included tax and total.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountRow, TotalRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import { calculateDiscountAmount, type Cart } from '../../lib/domain/cart'
import { useCartTotals } from '../../lib/hooks/cart'
import { useFormatter } from '../../lib/hooks/storeSession'
import { MIN_TOUCH_SIZE, spacing, textStyles } from '../../lib/theme/tokens'

export function CartTotals({ cart, onEditDiscount }: { cart: Cart; onEditDiscount: () => void }) {
  const { t } = useTranslation()
  const { formatMoney, formatPlainMoney, formatPercent } = useFormatter()
  const { subtotal, taxTotal, total, isTaxIncluded } = useCartTotals(cart)
  const discountAmount = calculateDiscountAmount(cart.discount, subtotal)
  const isDiscountInvalid = discountAmount > subtotal
  const discountLabel =
    cart.discount.type === 'percent' && cart.discount.value > 0
      ? t('sales.discount.withPercent', { percent: formatPercent(cart.discount.value) })
      : t('sales.discount.title')
  const discountText = formatPlainMoney(-discountAmount)
  return (
    <View style={styles.totals}>
      <AmountRow label={t('sales.cart.subtotal')} value={formatPlainMoney(subtotal)} />
      <Touchable
        aria-label={`${discountLabel} ${discountText}`}
        onPress={() => onEditDiscount()}
        style={styles.discount}
      >
        <AppText tone="secondary">{discountLabel}</AppText>
        <Icon name="pencil-outline" size={16} />
        <AppText
          variant="labelStrong"
          tone={isDiscountInvalid ? 'error' : 'primary'}
          align="right"
          isNumeric
          style={styles.discountAmount}
        >
          {discountText}
        </AppText>
      </Touchable>
      <View style={styles.passThrough}>
        {isTaxIncluded && (
          <AmountRow label={t('sales.cart.taxIncluded')} value={formatPlainMoney(taxTotal)} />
        )}
        <TotalRow label={t('common.total')} value={formatMoney(total)} hasRule={false} />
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
