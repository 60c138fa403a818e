// Takes an amount of cash that is not among the suggestions.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button } from '../../components/Button'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { Sheet } from '../../components/Sheet'
import { amountSchema } from '../../lib/domain/fields'
import { createMoneyTextSchema } from '../../lib/domain/textFields'
import { useFormatter } from '../../lib/hooks/storeSession'

type CashReceivedSheetProps = {
  total: number
  onSubmit: (amount: number) => void
  onClose: () => void
}

export function CashReceivedSheet({ total, onSubmit, onClose }: CashReceivedSheetProps) {
  const { t } = useTranslation()
  const { currency, formatMoney } = useFormatter()
  const amountTextSchema = createMoneyTextSchema(currency).pipe(amountSchema)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ amount: amountTextSchema })),
    defaultValues: { amount: '' },
  })
  const typedAmount = amountTextSchema.safeParse(useWatch({ control, name: 'amount' })).data
  const change = typedAmount === undefined ? undefined : typedAmount - total
  const changeText =
    change !== undefined && change >= 0
      ? t('invoices.cash.change', { amount: formatMoney(change) })
      : `${t('common.total')} ${formatMoney(total)}`
  const belowTotalMessage =
    formState.isSubmitted && change !== undefined && change < 0
      ? t('invoices.cash.belowTotal', { total: formatMoney(total) })
      : undefined

  const submit = handleSubmit(({ amount }) => {
    if (amount < total) return
    onSubmit(amount)
    onClose()
  })

  return (
    <Sheet
      title={t('invoices.cash.received')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <FormField control={control} name="amount">
        {(field) => (
          <MoneyField
            {...field}
            label={t('common.amount')}
            hint={changeText}
            errorMessage={field.errorMessage ?? belowTotalMessage}
            autoFocus
            onSubmitEditing={submit}
          />
        )}
      </FormField>
    </Sheet>
  )
}
