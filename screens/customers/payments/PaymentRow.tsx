// One payment of a list.

import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { calculatePaymentTotals, type PaymentPart } from '../../../lib/domain/paymentTotals'
import { useFormatter } from '../../../lib/hooks/storeSession'
import { METHOD_ICONS } from '../../invoices/invoiceAppearance'
import { useFormatDay } from '../../invoices/useFormatDay'
import { RefundBadge } from './RefundBadge'

type PaymentRowProps = {
  parts: readonly [PaymentPart, ...PaymentPart[]]
  /** Shown after the date, in place of the time. */
  invoiceText?: string | null
  onPress: () => void
}

export function PaymentRow({ parts, invoiceText, onPress }: PaymentRowProps) {
  const { t } = useTranslation()
  const { formatPlainMoney, formatTime } = useFormatter()
  const formatDay = useFormatDay('dayMonth')
  const { method, paidAt, paidDate } = parts[0].payment
  const totals = calculatePaymentTotals(parts)
  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={t(`common.paymentMethod.${method}`)}
      subtitle={`${formatDay(paidDate)} · ${invoiceText ?? formatTime(paidAt)}`}
      value={`+${formatPlainMoney(totals.amount)}`}
      valueTone="success"
      isValueStruckOut={totals.unrefundedAmount === 0}
      trailing={<RefundBadge totals={totals} />}
      onPress={onPress}
    />
  )
}
