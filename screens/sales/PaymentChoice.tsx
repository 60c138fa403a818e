// The payment method of a sale and, on credit, its customer and part payment.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip, ChipGroup } from '../../components/Chip'
import { SegmentedControl } from '../../components/SegmentedControl'
import { changePaymentMethod, type PaymentTerms } from '../../lib/domain/cartEdits'
import { PAYMENT_METHODS, type PaymentMethod } from '../../lib/domain/fields'
import { useCustomerNames } from '../../lib/hooks/customerNames'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet'
import { PartPaymentSheet, type PartPayment } from './PartPaymentSheet'

type PaymentChoiceProps = {
  terms: PaymentTerms
  partPayment: PartPayment
  total: number
  /** Hides the controls but not their sheets, which stay open while their fields have the keyboard. */
  isHidden: boolean
  onTermsChange: (terms: PaymentTerms) => void
  onPartPaymentChange: (partPayment: PartPayment) => void
}

function CustomerChip({ customerId, onPress }: { customerId: string | null; onPress: () => void }) {
  const { t } = useTranslation()
  const { data: customerNames } = useCustomerNames()
  const label =
    customerId === null
      ? t('sales.payment.chooseCustomer')
      : (customerNames?.get(customerId) ?? t('sales.payment.customer'))
  return (
    <Chip icon="account-outline" label={label} isSelected={customerId !== null} onPress={onPress} />
  )
}

export function PaymentChoice({
  terms,
  partPayment,
  total,
  isHidden,
  onTermsChange,
  onPartPaymentChange,
}: PaymentChoiceProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const [openSheet, setOpenSheet] = useState<'customer' | 'partPayment' | null>(null)
  const closeSheet = () => setOpenSheet(null)

  const selectMethod = (method: PaymentMethod) => {
    onTermsChange(changePaymentMethod(terms, method))
    if (method !== 'credit') onPartPaymentChange(undefined)
    else if (terms.customerId === null) setOpenSheet('customer')
  }
  const methodOptions = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethod.${value}`),
  }))
  const partPaymentLabel = partPayment
    ? t('sales.payment.paysNow', { amount: formatMoney(partPayment.amount) })
    : t('sales.payment.partPayment')

  return (
    <>
      <View style={[styles.controls, isHidden && styles.hidden]}>
        <SegmentedControl
          label={t('sales.payment.method')}
          options={methodOptions}
          value={terms.paymentMethod}
          onChange={selectMethod}
        />
        {terms.paymentMethod === 'credit' && (
          <ChipGroup>
            <CustomerChip customerId={terms.customerId} onPress={() => setOpenSheet('customer')} />
            <Chip
              icon="cash"
              label={partPaymentLabel}
              isSelected={partPayment !== undefined}
              onPress={() => setOpenSheet('partPayment')}
            />
          </ChipGroup>
        )}
      </View>
      {openSheet === 'customer' && (
        <CustomerPickerSheet
          canCreate
          onPick={(customerId) => onTermsChange({ paymentMethod: 'credit', customerId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'partPayment' && (
        <PartPaymentSheet
          partPayment={partPayment}
          total={total}
          onChange={onPartPaymentChange}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  hidden: { display: 'none' },
})
