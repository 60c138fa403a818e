// Marks a payment that was taken back or refunded.

import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'
import type { PaymentTotals } from '../../../lib/domain/paymentTotals'
import { useFormatter } from '../../../lib/hooks/storeSession'

export function RefundBadge({ totals }: { totals: PaymentTotals }) {
  const { t } = useTranslation()
  const { formatPlainMoney } = useFormatter()
  const refundedAmount = totals.amount - totals.unrefundedAmount
  if (totals.isTakenBack) return <Badge tone="error" label={t('customers.payment.takenBack')} />
  if (refundedAmount === 0) return null
  return (
    <Badge label={t('customers.payment.refunded', { amount: formatPlainMoney(refundedAmount) })} />
  )
}
