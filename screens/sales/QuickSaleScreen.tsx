// Quick Sale: records an amount without a product. It does not touch the cart of New Sale.

import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DateField } from '../../components/form/ChoiceFields'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { useTaxCategoryOptions } from '../../components/form/useEnumOptions'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { parseMoneyInput } from '../../lib/domain/amountInput'
import { createEmptyCart, createQuickSaleLine } from '../../lib/domain/cart'
import type { PaymentTerms } from '../../lib/domain/cartEdits'
import { createQuickSaleFormSchema } from '../../lib/domain/saleForms'
import { useHasOwnerRole, useStore } from '../../lib/hooks/storeSession'
import { useNewRecordId } from '../../lib/hooks/useCommand'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { Keypad } from './Keypad'
import type { PartPayment } from './PartPaymentSheet'
import { PaymentChoice } from './PaymentChoice'
import { QuickSaleAmount } from './QuickSaleAmount'
import { useCompleteSale } from './useCompleteSale'

export default function QuickSaleScreen({ navigation }: ScreenProps<'QuickSale'>) {
  const { t } = useTranslation()
  const { currency, category } = useStore()
  const today = useToday()
  const canBackdate = useHasOwnerRole()
  const taxCategoryOptions = useTaxCategoryOptions()
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible)
  const invoiceId = useNewRecordId()
  const [terms, setTerms] = useState<PaymentTerms>({ paymentMethod: 'cash', customerId: null })
  const [partPayment, setPartPayment] = useState<PartPayment>()
  const completion = useCompleteSale()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createQuickSaleFormSchema(currency)),
    defaultValues: { unitPrice: '', taxCategory: category, note: '', businessDate: null },
  })
  const [amountText, earlierDate] = useWatch({ control, name: ['unitPrice', 'businessDate'] })
  const amount = parseMoneyInput(amountText, currency) ?? 0

  const submitForm = handleSubmit(({ businessDate, ...line }) => {
    const cart = { ...createEmptyCart(invoiceId), ...terms, lines: [createQuickSaleLine(line)] }
    completion.submitSale({ cart, partPayment, businessDate: businessDate ?? undefined })
  })
  const changeTerms = (newTerms: PaymentTerms) => {
    completion.reset()
    setTerms(newTerms)
  }

  const dock = (
    <>
      <ErrorBanner error={completion.error} />
      <PaymentChoice
        terms={terms}
        partPayment={partPayment}
        total={amount}
        isHidden={isKeyboardVisible}
        onTermsChange={changeTerms}
        onPartPaymentChange={setPartPayment}
      />
      <Button label={t('sales.complete')} isLoading={completion.isPending} onPress={submitForm} />
    </>
  )
  return (
    <Screen title={t('sales.quickSale.title')} footer={dock}>
      <FormField control={control} name="unitPrice">
        {({ errorMessage, ...field }) => (
          <>
            <QuickSaleAmount
              amount={amount}
              earlierDate={earlierDate}
              errorMessage={errorMessage}
            />
            <Keypad {...field} />
          </>
        )}
      </FormField>
      <FormField control={control} name="taxCategory">
        {({ value, onChange }) => (
          <SegmentedControl
            label={t('sales.quickSale.taxCategory')}
            surface="page"
            options={taxCategoryOptions}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <Card>
        <FormField control={control} name="note">
          {(field) => <TextField {...field} label={t('common.note')} isOptional />}
        </FormField>
        {canBackdate && (
          <FormField control={control} name="businessDate">
            {({ value, onChange }) => (
              <DateField
                label={t('common.date')}
                value={value ?? today}
                maximumDate={today}
                onChange={(date) => onChange(date === today ? null : date)}
              />
            )}
          </FormField>
        )}
      </Card>
      <DiscardGuard
        isDirty={formState.isDirty}
        isSaved={completion.isSuccess}
        onSaved={() =>
          navigation.replace('InvoiceDetail', { invoiceId, completedFrom: 'QuickSale' })
        }
      />
    </Screen>
  )
}
