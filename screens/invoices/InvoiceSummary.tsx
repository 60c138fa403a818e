// The top of an invoice: its total, status, number and time.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { HeroAmount } from '../../components/HeroAmount'
import { Icon, type IconName } from '../../components/Icon'
import type { InvoiceStatus, InvoiceView } from '../../lib/domain/receivables'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { STATUS_TONES } from './invoiceAppearance'

const STATUS_ICONS: Record<InvoiceStatus, IconName> = {
  paid: 'check-circle-outline',
  credit: 'clock-outline',
  partially_paid: 'clock-outline',
  void: 'cancel',
}

export function InvoiceSummary({ view }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const { formatDate, formatDateTime, formatMoney } = useFormatter()
  const { invoice, status, balanceDue } = view
  const isVoid = status === 'void'
  const statusDetail =
    balanceDue > 0
      ? t('invoices.detail.amountDue', { amount: formatMoney(balanceDue) })
      : t(`common.paymentMethod.${invoice.paymentMethod}`)
  const badgeLabel = `${t(`common.invoiceStatus.${status}`)} · ${statusDetail}`
  const dateText =
    invoice.kind === 'sale' ? formatDateTime(invoice.createdAt) : formatDate(invoice.businessDate)
  return (
    <View style={styles.summary}>
      <Icon name={STATUS_ICONS[status]} size={44} tone={STATUS_TONES[status]} />
      <HeroAmount tone={isVoid ? 'secondary' : 'primary'} style={isVoid && styles.struckOut}>
        {formatMoney(invoice.total)}
      </HeroAmount>
      <Badge label={badgeLabel} tone={STATUS_TONES[status]} />
      <AppText variant="caption" tone="secondary" align="center" selectable style={styles.number}>
        {`${invoice.number} · ${dateText}`}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2, padding: spacing.lg },
  struckOut: { textDecorationLine: 'line-through' },
  number: { marginTop: spacing.sm },
})
