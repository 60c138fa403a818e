// Sets the cart's discount, as an amount or a percentage.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../../components/Button'
import { FormField } from '../../components/form/FormField'
import { MoneyField, PercentField } from '../../components/form/NumberFields'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Sheet } from '../../components/Sheet'
import { isDiscountAboveSubtotal, type Discount } from '../../lib/domain/cart'
import { calculateSubtotal } from '../../lib/domain/invoiceTotals'
import { createDiscountFormSchema } from '../../lib/domain/saleForms'
import type { CartEditor } from '../../lib/hooks/cart'
import { useFormatter } from '../../lib/hooks/storeSession'
import type { Formatter } from '../../lib/i18n/formatter'

function formatDiscountInput({ type, value }: Discount, formatter: Formatter): string {
  if (value === 0) return ''
  return type === 'amount' ? formatter.formatPlainMoney(value) : formatter.formatNumber(value)
}

export function DiscountSheet({ editor, onClose }: { editor: CartEditor; onClose: () => void }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { lines, discount } = editor.cart
  const schema = createDiscountFormSchema(formatter.currency)
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { type: discount.type, value: formatDiscountInput(discount, formatter) },
  })
  const type = useWatch({ control, name: 'type' })

  const applyDiscount = (newDiscount: Discount) => {
    if (isDiscountAboveSubtotal({ lines, discount: newDiscount })) {
      setError('value', { type: 'max' })
      return
    }
    editor.editCart((cart) => ({ ...cart, discount: newDiscount }))
    onClose()
  }
  const submitDiscount = handleSubmit(applyDiscount)
  const isAboveSubtotal = formState.errors.value?.type === 'max'
  const typeLabels = { amount: t('common.amount'), percent: t('sales.discount.percent') }
  const ValueField = type === 'amount' ? MoneyField : PercentField

  const footer = (
    <ButtonRow>
      {discount.value > 0 && (
        <Button
          flex={1}
          variant="outlined"
          label={t('sales.discount.remove')}
          onPress={() => applyDiscount({ type: 'amount', value: 0 })}
        />
      )}
      <Button flex={1} label={t('sales.discount.apply')} onPress={submitDiscount} />
    </ButtonRow>
  )
  return (
    <Sheet title={t('sales.discount.title')} onClose={onClose} footer={footer}>
      <SegmentedControl
        label={t('sales.discount.type')}
        options={[
          { value: 'amount', label: typeLabels.amount },
          { value: 'percent', label: typeLabels.percent },
        ]}
        value={type}
        onChange={(newType) => newType !== type && reset({ type: newType, value: '' })}
      />
      <FormField control={control} name="value">
        {(field) => (
          <ValueField
            {...field}
            label={typeLabels[type]}
            hint={t('sales.discount.subtotal', {
              amount: formatter.formatMoney(calculateSubtotal(lines)),
            })}
            errorMessage={
              isAboveSubtotal ? t('errors.rule.discountAboveSubtotal') : field.errorMessage
            }
            autoFocus
            onSubmitEditing={() => submitDiscount()}
          />
        )}
      </FormField>
    </Sheet>
  )
}
