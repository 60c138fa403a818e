// Records a payment on an invoice or on a customer.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { z } from 'zod'
import { TotalRow } from '../../../components/AmountRow'
import { ErrorBanner } from '../../../components/Banner'
import { Button } from '../../../components/Button'
import { Chip } from '../../../components/Chip'
import { FormField } from '../../../components/form/FormField'
import { MoneyField } from '../../../components/form/NumberFields'
import { useTenderMethodOptions } from '../../../components/form/useEnumOptions'
import { SegmentedControl } from '../../../components/SegmentedControl'
import { Sheet } from '../../../components/Sheet'
import { useShowToast } from '../../../components/Toast'
import { recordPayment, type PaymentInput } from '../../../lib/commands/payments'
import { positiveAmountSchema, tenderMethodSchema } from '../../../lib/domain/fields'
import { createMoneyTextSchema } from '../../../lib/domain/textFields'
import { useFormatter } from '../../../lib/hooks/storeSession'
import { useCommand, useNewRecordId } from '../../../lib/hooks/useCommand'
import { useDevice } from '../../../lib/services'
import { spacing } from '../../../lib/theme/tokens'
import { TransferQr } from '../../bank/TransferQr'

type PaymentSheetProps = {
  target: PaymentInput['target']
  balanceDue: number
  transferMemo: string
  onClose: () => void
}

export function PaymentSheet({ target, balanceDue, transferMemo, onClose }: PaymentSheetProps) {
  const { t } = useTranslation()
  const { currency, formatMoney, formatPlainMoney } = useFormatter()
  const { haptics } = useDevice()
  const showToast = useShowToast()
  const methodOptions = useTenderMethodOptions()
  const groupId = useNewRecordId()
  const command = useCommand(recordPayment)
  const amountTextSchema = createMoneyTextSchema(currency).pipe(positiveAmountSchema)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amount: amountTextSchema, method: tenderMethodSchema })),
    defaultValues: { amount: '', method: 'cash' as const },
  })
  const [amountText, method] = useWatch({ control, name: ['amount', 'method'] })
  const typedAmount = amountTextSchema.safeParse(amountText).data ?? 0
  const isAboveBalance = typedAmount > balanceDue

  const remainingKey = 'customerId' in target ? 'remainingOnCustomer' : 'remaining'
  const hint =
    typedAmount === balanceDue
      ? t('customers.payment.settlesAll')
      : t(`customers.payment.${remainingKey}`, { amount: formatMoney(balanceDue - typedAmount) })
  const aboveBalanceMessage = isAboveBalance
    ? t('customers.payment.aboveBalance', { balance: formatMoney(balanceDue) })
    : undefined

  const finishPayment = (amount: number) => {
    haptics.playSuccess()
    showToast(t('customers.payment.recorded', { amount: formatMoney(amount) }))
    onClose()
  }
  const submit = handleSubmit((values) => {
    if (values.amount > balanceDue) return
    command.mutate(
      { ...values, groupId, target },
      { onSuccess: () => finishPayment(values.amount) },
    )
  })

  return (
    <Sheet
      title={t('customers.payment.record')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={command.isPending} onPress={submit} />}
    >
      <TotalRow
        hasRule={false}
        label={t('customers.payment.balanceDue')}
        value={formatMoney(balanceDue)}
      />
      <FormField control={control} name="amount">
        {(field) => (
          <MoneyField
            {...field}
            label={t('common.amount')}
            hint={typedAmount > 0 ? hint : undefined}
            errorMessage={field.errorMessage ?? aboveBalanceMessage}
            trailing={
              <View style={styles.fullBalance}>
                <Chip
                  label={t('customers.payment.fullBalance')}
                  isSelected={typedAmount === balanceDue}
                  onPress={() => field.onChange(formatPlainMoney(balanceDue))}
                />
              </View>
            }
          />
        )}
      </FormField>
      <FormField control={control} name="method">
        {({ value, onChange }) => (
          <SegmentedControl
            label={t('customers.payment.method')}
            options={methodOptions}
            value={value}
            onChange={(newMethod) => {
              // The keyboard would cover the transfer code.
              Keyboard.dismiss()
              onChange(newMethod)
            }}
          />
        )}
      </FormField>
      <ErrorBanner error={command.error} />
      {method === 'transfer' && !isAboveBalance && (
        <TransferQr amount={typedAmount} memo={transferMemo} isInline />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  fullBalance: { paddingRight: spacing.xs },
})
