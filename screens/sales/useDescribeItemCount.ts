// Words the size of a cart: "3 items".

import { useTranslation } from 'react-i18next'
import { countItems } from '../../lib/domain/cartEdits'
import type { SaleLine } from '../../lib/domain/invoice'
import { useFormatter } from '../../lib/hooks/storeSession'

export function useDescribeItemCount() {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  return (lines: readonly SaleLine[]) => {
    const count = countItems(lines)
    return t('sales.cart.itemCount', { count, formattedCount: formatNumber(count) })
  }
}
