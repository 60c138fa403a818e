// One payment and the invoices that it settled. The Owner can take it back.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountRow } from '../../../components/AmountRow'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Divider } from '../../../components/Card'
import { HeroAmount } from '../../../components/HeroAmount'
import { QueryContent } from '../../../components/QueryContent'
import { Sheet } from '../../../components/Sheet'
import type { PaymentView } from '../../../lib/database/queries/payments'
import { calculatePaymentTotals } from '../../../lib/domain/paymentTotals'
import { usePaymentGroup } from '../../../lib/hooks/payments'
import { useFormatter, useHasOwnerRole } from '../../../lib/hooks/storeSession'
import { spacing } from '../../../lib/theme/tokens'
import { RefundBadge } from './RefundBadge'
import { TakeBackSheet } from './TakeBackSheet'

function PaymentParts({ parts }: { parts: PaymentView[] }) {
  const { t } = useTranslation()
  const { formatDateTime, formatMoney, formatPlainMoney } = useFormatter()
  const totals = calculatePaymentTotals(parts)
  const [firstPart] = parts
  if (!firstPart) return null
  const { method, paidAt } = firstPart.payment
  return (
    <>
      <View style={styles.summary}>
        <HeroAmount>{formatMoney(totals.amount)}</HeroAmount>
        <AppText tone="secondary">
          {`${t(`common.paymentMethod.${method}`)} · ${formatDateTime(paidAt)}`}
        </AppText>
        <RefundBadge totals={totals} />
      </View>
      <Divider />
      {parts.map(({ payment, invoiceNumber }) => (
        <AmountRow
          key={payment.id}
          label={invoiceNumber ?? t('customers.payment.unknownInvoice')}
          value={formatPlainMoney(payment.amount)}
        />
      ))}
    </>
  )
}

export function PaymentDetailSheet({ groupId, onClose }: { groupId: string; onClose: () => void }) {
  const { t } = useTranslation()
  const hasOwnerRole = useHasOwnerRole()
  const query = usePaymentGroup(groupId)
  const [isTakingBack, setIsTakingBack] = useState(false)
  const parts = query.data ?? []
  const { unrefundedAmount } = calculatePaymentTotals(parts)

  if (isTakingBack) {
    return (
      <TakeBackSheet
        groupId={groupId}
        amount={unrefundedAmount}
        invoiceCount={parts.length}
        onClose={onClose}
      />
    )
  }
  const takeBackButton = hasOwnerRole && unrefundedAmount > 0 && (
    <Button
      variant="dangerOutlined"
      icon="undo"
      label={t('customers.payment.takeBack')}
      onPress={() => setIsTakingBack(true)}
    />
  )
  return (
    <Sheet title={t('customers.payment.title')} onClose={onClose} footer={takeBackButton}>
      <QueryContent query={query}>{() => <PaymentParts parts={parts} />}</QueryContent>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
})
