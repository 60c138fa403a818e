// The customer of an invoice, and what is paid and due on a credit invoice.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountRow, TotalRow } from '../../components/AmountRow'
import { RowCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import type { InvoiceView } from '../../lib/domain/receivables'
import { useCustomerNames } from '../../lib/hooks/customerNames'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'

export function InvoiceCustomerCard({ view }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney, formatPlainMoney } = useFormatter()
  const { data: customerNames } = useCustomerNames()
  const { invoice, paidAmount, balanceDue, refundDue } = view
  const { customerId } = invoice
  if (customerId === null) return null
  return (
    <RowCard>
      <ListRow
        icon="account-outline"
        title={customerNames?.get(customerId) ?? t('invoices.detail.customer')}
        hasChevron
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
      {invoice.paymentMethod === 'credit' && (
        <View style={styles.amounts}>
          <AmountRow label={t('invoices.detail.paid')} value={formatPlainMoney(paidAmount)} />
          <TotalRow
            hasRule={false}
            label={refundDue > 0 ? t('customers.refund.due') : t('invoices.detail.balanceDue')}
            value={formatMoney(refundDue || balanceDue)}
            tone={refundDue > 0 || balanceDue > 0 ? 'warning' : 'primary'}
          />
        </View>
      )}
    </RowCard>
  )
}

const styles = StyleSheet.create({
  amounts: { gap: spacing.sm, padding: spacing.lg },
})
