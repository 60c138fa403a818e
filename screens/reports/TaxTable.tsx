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
import { colors, spacing, textStyles } from '../../lib/theme/tokens'
import { estimateColumnWidth } from './columnWidth'

type TableRow = { kind: 'header' | 'body' | 'total'; label: string; figures: string[] }
/** `figureScale` is below 1 when the figures must shrink to fit the card. */
type TableLayout = { columnWidths: number[]; isStacked: boolean; figureScale: number }

const CARD_INSET = 2 * (spacing.lg + spacing.xl)
const MIN_LABEL_WIDTH = 72
/** The width of the header's small proportional letters, relative to the figures' digits. */
const HEADER_WIDTH_RATIO = 0.8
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
    {
      kind: 'total',
      label: t('reports.shortTotal'),
      figures: formatFigures({ ...tax, rate: null }),
    },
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

/** Labels move above their figures when they are long or the figures leave too little width. */
function useTableLayout(rows: TableRow[], hasLongLabels: boolean): TableLayout {
  const { width, fontScale } = useWindowDimensions()
  const columnWidths = (rows[0]?.figures ?? []).map((header, index) => {
    const texts = rows.slice(1).map(({ figures }) => figures[index] ?? '')
    const headerWidth = estimateColumnWidth([header], fontScale) * HEADER_WIDTH_RATIO
    return Math.max(headerWidth, estimateColumnWidth(texts, fontScale))
  })
  const availableWidth = width - CARD_INSET - columnWidths.length * spacing.sm
  const figuresWidth = sumBy(columnWidths, (columnWidth) => columnWidth)
  const figureScale = Math.min(1, availableWidth / figuresWidth)
  return {
    columnWidths: columnWidths.map((columnWidth) => columnWidth * figureScale),
    isStacked: hasLongLabels || availableWidth - figuresWidth < MIN_LABEL_WIDTH * fontScale,
    figureScale,
  }
}

function TaxTableRow({ row, layout }: { row: TableRow; layout: TableLayout }) {
  const { kind, label, figures } = row
  const { columnWidths, isStacked, figureScale } = layout
  const fontSize = textStyles[ROW_TEXT[kind].variant].fontSize * figureScale
  const isStackedBody = isStacked && kind === 'body'
  const renderFigure = (figure: string, index: number) => {
    const isLast = index === figures.length - 1
    return (
      <AppText
        key={index}
        {...ROW_TEXT[kind]}
        {...(isStackedBody && (isLast ? ROW_TEXT.total : { tone: 'secondary' }))}
        align={isStacked && index === 0 && !isLast ? 'left' : 'right'}
        isNumeric
        style={{ fontSize, minWidth: columnWidths[index] }}
      >
        {figure}
      </AppText>
    )
  }
  return (
    <View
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
      <View style={styles.figures}>{figures.map(renderFigure)}</View>
    </View>
  )
}

export function TaxTable({ report }: { report: Report }) {
  const rows = useTableRows(report)
  const layout = useTableLayout(rows, report.tax.statement !== null)
  return (
    <Card variant="report">
      <TaxpayerHeading report={report} />
      <View>
        {rows.map((row, index) => (
          <TaxTableRow key={index} row={row} layout={layout} />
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
})
