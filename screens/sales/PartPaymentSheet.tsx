// Takes what the customer pays now on a credit sale.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { SegmentedField } from '../../components/form/ChoiceFields'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { useTenderMethodOptions } from '../../components/form/useEnumOptions'
import { Sheet } from '../../components/Sheet'
import type { SaleInput } from '../../lib/commands/sales'
import { createPartPaymentFormSchema } from '../../lib/domain/saleForms'
import { useFormatter } from '../../lib/hooks/storeSession'

export type PartPayment = SaleInput['partPayment']

type PartPaymentSheetProps = {
  partPayment: PartPayment
  total: number
  onChange: (partPayment: PartPayment) => void
  onClose: () => void
}

export function PartPaymentSheet({ partPayment, total, onChange, onClose }: PartPaymentSheetProps) {
  const { t } = useTranslation()
  const { currency, formatMoney, formatPlainMoney } = useFormatter()
  const methodOptions = useTenderMethodOptions()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createPartPaymentFormSchema(currency)),
    defaultValues: {
      amount: partPayment ? formatPlainMoney(partPayment.amount) : '',
      method: partPayment?.method ?? 'cash',
    },
  })
  const savePayment = handleSubmit((payment) => {
    if (payment.amount > total) {
      setError('amount', { type: 'max' })
      return
    }
    onChange(payment.amount === 0 ? undefined : payment)
    onClose()
  })
  const isAboveTotal = formState.errors.amount?.type === 'max'
  return (
    <Sheet
      title={t('sales.payment.partPayment')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={savePayment} />}
    >
      <FormField control={control} name="amount">
        {(field) => (
          <MoneyField
            {...field}
            label={t('sales.payment.amount')}
            hint={t('sales.payment.hint', { amount: formatMoney(total) })}
            errorMessage={isAboveTotal ? t('sales.payment.aboveTotal') : field.errorMessage}
            autoFocus
          />
        )}
      </FormField>
      <FormField control={control} name="method">
        {(field) => (
          <SegmentedField {...field} label={t('sales.payment.paidBy')} options={methodOptions} />
        )}
      </FormField>
    </Sheet>
  )
}
