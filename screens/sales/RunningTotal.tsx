// The cart's total under its item count, for when the cart panel is out of view.

import { AppText } from '../../components/AppText'
import type { Cart } from '../../lib/domain/cart'
import { useCartTotals } from '../../lib/hooks/cart'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useDescribeItemCount } from './useDescribeItemCount'

export function RunningTotal({ cart }: { cart: Cart }) {
  const { formatMoney } = useFormatter()
  const describeItemCount = useDescribeItemCount()
  const { total } = useCartTotals(cart)
  return (
    <>
      <AppText variant="caption" tone="secondary">
        {describeItemCount(cart.lines)}
      </AppText>
      <AppText variant="total" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(total)}
      </AppText>
    </>
  )
}
