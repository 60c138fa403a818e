// Enters a debt from before the app for an existing customer.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { DateField } from '../../components/form/ChoiceFields'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { Sheet } from '../../components/Sheet'
import { useShowToast } from '../../components/Toast'
import { addOpeningBalance } from '../../lib/commands/customers'
import { businessDateSchema, positiveAmountSchema } from '../../lib/domain/fields'
import { createMoneyTextSchema } from '../../lib/domain/textFields'
import { useStore } from '../../lib/hooks/storeSession'
import { useCommand, useNewRecordId } from '../../lib/hooks/useCommand'
import { useToday } from '../../lib/hooks/useToday'

type OpeningBalanceSheetProps = { customerId: string; onClose: () => void }

function createFormSchema(currency: string) {
  return z.object({
    amount: createMoneyTextSchema(currency).pipe(positiveAmountSchema),
    businessDate: businessDateSchema,
  })
}

export function OpeningBalanceSheet({ customerId, onClose }: OpeningBalanceSheetProps) {
  const { t } = useTranslation()
  const { currency } = useStore()
  const today = useToday()
  const showToast = useShowToast()
  const invoiceId = useNewRecordId()
  const command = useCommand(addOpeningBalance)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(currency)),
    defaultValues: { amount: '', businessDate: today },
  })

  const finishSave = () => {
    showToast(t('customers.openingBalance.added'))
    onClose()
  }
  const submit = handleSubmit((values) =>
    command.mutate({ ...values, customerId, invoiceId }, { onSuccess: finishSave }),
  )

  return (
    <Sheet
      title={t('customers.openingBalance.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={command.isPending} onPress={submit} />}
    >
      <FormField control={control} name="amount">
        {(field) => (
          <MoneyField
            {...field}
            label={t('common.amount')}
            hint={t('customers.openingBalance.hint')}
            autoFocus
          />
        )}
      </FormField>
      <FormField control={control} name="businessDate">
        {(field) => (
          <DateField {...field} label={t('customers.openingBalance.date')} maximumDate={today} />
        )}
      </FormField>
      <ErrorBanner error={command.error} />
    </Sheet>
  )
}
