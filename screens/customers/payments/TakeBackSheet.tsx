// Asks before every part of a mistaken payment is taken back.

import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '../../../components/ConfirmSheet'
import { useShowToast } from '../../../components/Toast'
import { takeBackPayment } from '../../../lib/commands/payments'
import { useFormatter } from '../../../lib/hooks/storeSession'
import { useCommand } from '../../../lib/hooks/useCommand'

type TakeBackSheetProps = {
  groupId: string
  amount: number
  invoiceCount: number
  onClose: () => void
}

export function TakeBackSheet({ groupId, amount, invoiceCount, onClose }: TakeBackSheetProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const showToast = useShowToast()
  const command = useCommand(takeBackPayment)
  const finishTakeBack = () => {
    showToast(t('customers.payment.takeBackDone'))
    onClose()
  }
  return (
    <ConfirmSheet
      title={t('customers.payment.takeBackTitle')}
      message={t('customers.payment.takeBackMessage', {
        count: invoiceCount,
        amount: formatMoney(amount),
      })}
      confirmLabel={t('customers.payment.takeBackConfirm')}
      cancelLabel={t('customers.payment.takeBackCancel')}
      isDestructive
      isLoading={command.isPending}
      error={command.error}
      onConfirm={() => command.mutate(groupId, { onSuccess: finishTakeBack })}
      onClose={onClose}
    />
  )
}
