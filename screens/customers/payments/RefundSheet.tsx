// Records that the refund due on an invoice was given back.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '../../../components/ConfirmSheet'
import { SegmentedField } from '../../../components/form/ChoiceFields'
import { useTenderMethodOptions } from '../../../components/form/useEnumOptions'
import { useShowToast } from '../../../components/Toast'
import { recordRefund } from '../../../lib/commands/payments'
import type { TenderMethod } from '../../../lib/domain/fields'
import type { InvoiceView } from '../../../lib/domain/receivables'
import { useFormatter } from '../../../lib/hooks/storeSession'
import { useCommand } from '../../../lib/hooks/useCommand'

export function RefundSheet({ view, onClose }: { view: InvoiceView; onClose: () => void }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const showToast = useShowToast()
  const methodOptions = useTenderMethodOptions()
  const command = useCommand(recordRefund)
  const [method, setMethod] = useState<TenderMethod>('cash')

  const finishRefund = () => {
    showToast(t('customers.refund.recorded'))
    onClose()
  }
  const submit = () => {
    // mutate would report only the second of two taps, which is rejected because nothing is due.
    // A failure is shown through command.error.
    command.mutateAsync({ invoiceId: view.invoice.id, method }).then(finishRefund, () => {})
  }

  return (
    <ConfirmSheet
      title={t('customers.refund.record')}
      message={t('customers.refund.message', { amount: formatMoney(view.refundDue) })}
      confirmLabel={t('common.save')}
      isLoading={command.isPending}
      error={command.error}
      onConfirm={submit}
      onClose={onClose}
    >
      <SegmentedField
        label={t('customers.refund.method')}
        options={methodOptions}
        value={method}
        onChange={setMethod}
      />
    </ConfirmSheet>
  )
}
