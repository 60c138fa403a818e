// An invoice laid out as a receipt: its summary, lines and totals.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { AmountRow, TotalRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { getYear } from '../../lib/domain/businessDate'
import type { Invoice } from '../../lib/domain/invoice'
import type { InvoiceView } from '../../lib/domain/receivables'
import { getTaxYear } from '../../lib/domain/store'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { colors, spacing } from '../../lib/theme/tokens'
import { InvoiceLines } from './InvoiceLines'
import { InvoiceSummary } from './InvoiceSummary'

/** Drawn with SVG, because iOS does not dash a border that has only one side. */
function DashedRule() {
  return (
    <Svg height={1} width="100%">
      <Line
        x1={0}
        x2="100%"
        y1={0.5}
        y2={0.5}
        stroke={colors.controlBorder}
        strokeDasharray="4 3"
      />
    </Svg>
  )
}

function TaxRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation()
  const { formatPercent, formatPlainMoney } = useFormatter()
  const [taxRate = 0, ...otherTaxRates] = new Set(invoice.lines.map((line) => line.taxRate))
  const label =
    otherTaxRates.length === 0
      ? t('invoices.detail.taxIncludedAtRate', { rate: formatPercent(taxRate) })
      : t('invoices.detail.taxIncluded')
  return <AmountRow label={label} value={formatPlainMoney(invoice.taxTotal)} />
}

function InvoiceTotals({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation()
  const { formatMoney, formatPlainMoney } = useFormatter()
  const { taxMethod } = getTaxYear(useStore(), getYear(invoice.businessDate))
  return (
    <View style={styles.section}>
      <AmountRow label={t('invoices.detail.subtotal')} value={formatPlainMoney(invoice.subtotal)} />
      {invoice.discount > 0 && (
        <AmountRow
          label={t('invoices.detail.discount')}
          value={formatPlainMoney(-invoice.discount)}
        />
      )}
      {taxMethod === 'includedInPrice' && <TaxRow invoice={invoice} />}
      <TotalRow label={t('common.total')} value={formatMoney(invoice.total)} />
    </View>
  )
}

export function InvoiceCard({ view }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const { invoice } = view
  return (
    <Card style={styles.card}>
      <InvoiceSummary view={view} />
      <DashedRule />
      {invoice.kind === 'sale' ? (
        <>
          <InvoiceLines lines={invoice.lines} />
          <InvoiceTotals invoice={invoice} />
        </>
      ) : (
        <View style={styles.section}>
          <AppText variant="row">{t('common.openingBalance')}</AppText>
          <AppText tone="secondary">{t('invoices.detail.openingBalanceNote')}</AppText>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  section: { gap: spacing.sm, padding: spacing.lg },
})
