// One customer: the balance, credit invoices and payments.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner, IncompleteHistoryBanner } from '../../components/Banner'
import { Button, IconButton } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { canEditRecord } from '../../lib/commands/guards'
import { useCustomerAccount } from '../../lib/hooks/customers'
import { useStoreSession } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { CustomerBalanceCard } from './CustomerBalanceCard'
import { CustomerLedger } from './CustomerLedger'
import { CustomerLinks } from './CustomerLinks'
import { CustomerUnavailable } from './CustomerUnavailable'
import { PaymentSheet } from './payments/PaymentSheet'

export default function CustomerDetailScreen({ navigation, route }: ScreenProps<'CustomerDetail'>) {
  const { t } = useTranslation()
  const { customerId } = route.params
  const session = useStoreSession()
  const isHistoryComplete = useIsHistoryComplete()
  const query = useCustomerAccount(customerId)
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false)
  if (!query.data || query.isError) return <CustomerUnavailable query={query} />

  const account = query.data
  const { customer, balanceDue } = account
  const editButton = !customer.deleted && canEditRecord(session, customer) && (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('CustomerEdit', { customerId })}
    />
  )
  const paymentButton = balanceDue > 0 && (
    <Button
      label={t('customers.payment.record')}
      disabled={!isHistoryComplete}
      onPress={() => setIsPaymentSheetOpen(true)}
    />
  )
  const header = (
    <View style={styles.header}>
      <IncompleteHistoryBanner />
      {customer.deleted && <Banner message={t('customers.detail.deleted')} />}
      <CustomerBalanceCard account={account} />
      <CustomerLinks customer={customer} />
    </View>
  )

  return (
    <Screen title={customer.name} layout="fill" actions={editButton} footer={paymentButton}>
      <CustomerLedger account={account} header={header} />
      {isPaymentSheetOpen && (
        <PaymentSheet
          target={{ customerId }}
          balanceDue={balanceDue}
          transferMemo={customer.name}
          onClose={() => setIsPaymentSheetOpen(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
})
