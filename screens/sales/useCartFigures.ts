// The labels and formatted values of the cart's totals.

import { useTranslation } from 'react-i18next'
import { calculateDiscountAmount, type Cart } from '../../lib/domain/cart'
import { useCartTotals } from '../../lib/hooks/cart'
import { useFormatter } from '../../lib/hooks/storeSession'
import type { Tone } from '../../lib/theme/tokens'

export type Figure = { label: string; value: string; tone?: Tone }
export type CartFigures = Record<'subtotal' | 'discount' | 'total', Figure> & {
  /** Null when prices include no tax. */
  tax: Figure | null
}

export function useCartFigures(cart: Cart): CartFigures {
  const { t } = useTranslation()
  const { formatMoney, formatPlainMoney, formatPercent } = useFormatter()
  const { subtotal, taxTotal, total, isTaxIncluded } = useCartTotals(cart)
  const discountAmount = calculateDiscountAmount(cart.discount, subtotal)
  const hasPercentDiscount = cart.discount.type === 'percent' && cart.discount.value > 0
  return {
    subtotal: { label: t('sales.cart.subtotal'), value: formatPlainMoney(subtotal) },
    discount: {
      label: hasPercentDiscount
        ? t('sales.discount.withPercent', { percent: formatPercent(cart.discount.value) })
        : t('sales.discount.title'),
      value: formatPlainMoney(-discountAmount),
      tone: discountAmount > subtotal ? 'error' : 'primary',
    },
    tax: isTaxIncluded
      ? { label: t('sales.cart.taxIncluded'), value: formatPlainMoney(taxTotal) }
      : null,
    total: { label: t('common.total'), value: formatMoney(total) },
  }
}
