// The Tax Summary's table: category, revenue, rate and tax due, under the taxpayer's name.

import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText, type AppTextProps } from '../../components/AppText'
import { Card } from '../../components/Card'
import { sumBy } from '../../lib/domain/arithmetic'
import type { Report } from '../../lib/domain/report'
import type { TaxRow } from '../../lib/domain/taxSummary'
import { useFormatter } from '../../lib/hooks/storeSession'
import { describeTaxRow } from '../../lib/i18n/describeTaxSummary'
import { colors, spacing } from '../../lib/theme/tokens'
import { estimateColumnWidth } from './columnWidth'

type TableRow = { kind: 'header' | 'body' | 'total'; label: string; figures: string[] }

const CARD_INSET = 2 * (spacing.lg + spacing.xl)
const MIN_LABEL_WIDTH = 64
const ROW_TEXT = {
  header: { variant: 'caption', tone: 'secondary' },
  body: { variant: 'body' },
  total: { variant: 'labelStrong' },
} as const satisfies Record<TableRow['kind'], AppTextProps>

function useTableRows({ tax }: Report): TableRow[] {
  const { t } = useTranslation()
  const { formatPlainMoney, formatPercent } = useFormatter()
  const figureCount = tax.taxDue === null ? 1 : 3
  const formatFigures = ({
    revenue,
    rate,
    taxDue,
  }: Pick<TaxRow, 'revenue' | 'rate' | 'taxDue'>) => [
    revenue === null ? '' : formatPlainMoney(revenue),
    rate === null ? '' : formatPercent(rate),
    taxDue === null ? '' : formatPlainMoney(taxDue),
  ]
  const headers = [
    t('reports.columns.revenue'),
    t('reports.columns.rate'),
    t('reports.columns.taxDue'),
  ]
  const rows: TableRow[] = [
    { kind: 'header', label: t('reports.columns.category'), figures: headers },
    ...tax.rows.map((row) => ({
      kind: 'body' as const,
      label: describeTaxRow(t, row),
      figures: formatFigures(row),
    })),
    { kind: 'total', label: t('common.total'), figures: formatFigures({ ...tax, rate: null }) },
  ]
  return rows.map((row) => ({ ...row, figures: row.figures.slice(0, figureCount) }))
}

function TaxpayerHeading({ report: { store } }: { report: Report }) {
  const { t } = useTranslation()
  const details: string[] = [t('reports.amountsIn', { currency: useFormatter().currencySign })]
  if (store.taxId) details.unshift(t('reports.taxIdLine', { taxId: store.taxId }))
  return (
    <View>
      <AppText variant="title">{store.name}</AppText>
      <AppText variant="caption" tone="secondary">
        {details.join(' · ')}
      </AppText>
    </View>
  )
}

/** When the figures leave a label too little width, each label moves to a line above them. */
export function TaxTable({ report }: { report: Report }) {
  const { width, fontScale } = useWindowDimensions()
  const rows = useTableRows(report)
  const columnWidths = (rows[0]?.figures ?? []).map((_, index) =>
    estimateColumnWidth(
      rows.map(({ figures }) => figures[index] ?? ''),
      fontScale,
    ),
  )
  const labelWidth =
    width - CARD_INSET - sumBy(columnWidths, (columnWidth) => columnWidth + spacing.sm)
  const isStacked = report.tax.statement !== null || labelWidth < MIN_LABEL_WIDTH * fontScale

  return (
    <Card variant="report">
      <TaxpayerHeading report={report} />
      <View>
        {rows.map(({ kind, label, figures }, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={[label, ...figures].filter(Boolean).join(' ')}
            style={[styles[kind], isStacked ? styles.stacked : styles.inline]}
          >
            {!(isStacked && kind === 'header') && (
              <AppText {...ROW_TEXT[kind]} style={!isStacked && styles.label}>
                {label}
              </AppText>
            )}
            <View style={styles.figures}>
              {figures.map((figure, index) => (
                <AppText
                  key={index}
                  {...ROW_TEXT[kind]}
                  align="right"
                  isNumeric
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={[styles.figure, { width: columnWidths[index] }]}
                >
                  {figure}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  body: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  total: { paddingTop: spacing.md, borderTopWidth: 2, borderTopColor: colors.primary },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { gap: 2 },
  label: { flex: 1 },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  figure: { flexShrink: 1 },
})
