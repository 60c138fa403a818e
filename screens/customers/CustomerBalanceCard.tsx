// What a customer owes and for how long, with Call and Remind.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Button, ButtonRow } from '../../components/Button'
import { Card } from '../../components/Card'
import { HeroAmount } from '../../components/HeroAmount'
import { useShowToast } from '../../components/Toast'
import { countDaysBetween } from '../../lib/domain/businessDate'
import type { InvoiceView } from '../../lib/domain/receivables'
import type { CustomerAccount } from '../../lib/hooks/customers'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { useToday } from '../../lib/hooks/useToday'
import { describeError } from '../../lib/i18n/describeError'
import { useDevice } from '../../lib/services'
import { spacing } from '../../lib/theme/tokens'
import { buildReminderMessage } from './reminderMessage'

function useOpenInvoicesText(openInvoices: InvoiceView[]): string {
  const { t } = useTranslation()
  const today = useToday()
  const [oldest] = openInvoices
  if (!oldest) return t('customers.detail.nothingOwed')
  const countText = t('customers.detail.openInvoiceCount', { count: openInvoices.length })
  const ageInDays = countDaysBetween(oldest.invoice.businessDate, today)
  if (ageInDays <= 0) return countText
  return `${countText} · ${t('customers.detail.oldestAge', { count: ageInDays })}`
}

function CallButton({ phone }: { phone: string }) {
  const { t } = useTranslation()
  const { sharing } = useDevice()
  const showToast = useShowToast()
  const callCustomer = () =>
    sharing
      .callPhoneNumber(phone)
      .catch(() => showToast(t('customers.detail.callFailed', { phone })))
  return (
    <Button
      flex={1}
      variant="outlined"
      icon="phone-outline"
      label={t('customers.detail.call')}
      onPress={callCustomer}
    />
  )
}

function RemindButton({ customerName, balanceDue }: { customerName: string; balanceDue: number }) {
  const { t } = useTranslation()
  const { sharing } = useDevice()
  const formatter = useFormatter()
  const store = useStore()
  const date = useToday()
  const showToast = useShowToast()
  const isHistoryComplete = useIsHistoryComplete()
  const shareReminder = () =>
    sharing
      .shareText(buildReminderMessage(t, formatter, { store, customerName, balanceDue, date }))
      .catch((error: unknown) => showToast(describeError(t, error)))
  return (
    <Button
      flex={1}
      variant="outlined"
      icon="send-outline"
      label={t('customers.detail.remind')}
      disabled={!isHistoryComplete}
      onPress={shareReminder}
    />
  )
}

export function CustomerBalanceCard({ account }: { account: CustomerAccount }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const { customer, balanceDue, openInvoices } = account
  const openInvoicesText = useOpenInvoicesText(openInvoices)
  const hasPhone = customer.phone !== ''
  return (
    <Card style={styles.card}>
      <View style={styles.balance}>
        <View style={styles.heading}>
          <AppText tone="secondary">{t('customers.detail.owes')}</AppText>
          <AppText tone="secondary" selectable>
            {customer.phone}
          </AppText>
        </View>
        <HeroAmount>{formatMoney(balanceDue)}</HeroAmount>
        <AppText variant="caption" tone="secondary">
          {openInvoicesText}
        </AppText>
      </View>
      {(hasPhone || balanceDue > 0) && (
        <ButtonRow>
          {hasPhone && <CallButton phone={customer.phone} />}
          {balanceDue > 0 && <RemindButton customerName={customer.name} balanceDue={balanceDue} />}
        </ButtonRow>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  balance: { gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
