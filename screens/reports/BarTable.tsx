// A table of amounts, each with a bar in proportion to the largest.

import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { RowCard } from '../../components/Card'
import { Touchable } from '../../components/Touchable'
import { useFormatter } from '../../lib/hooks/storeSession'
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../lib/theme/tokens'
import { estimateColumnWidth } from './columnWidth'

type BarRow = { label: string; amount: number; onPress?: () => void }

export function BarTable({ rows }: { rows: BarRow[] }) {
  const { formatPlainMoney } = useFormatter()
  const { fontScale } = useWindowDimensions()
  const largestAmount = Math.max(1, ...rows.map(({ amount }) => amount))
  const labels = rows.map(({ label }) => label)
  const labelWidth = estimateColumnWidth(labels, fontScale) + spacing.sm
  const amountWidth = estimateColumnWidth([formatPlainMoney(largestAmount)], fontScale)

  const renderRow = ({ label, amount, onPress }: BarRow) => {
    const amountText = formatPlainMoney(amount)
    const rowProps = { 'aria-label': `${label} ${amountText}`, style: styles.row }
    const cells = (
      <>
        <AppText tone="secondary" style={[styles.label, { width: labelWidth }]}>
          {label}
        </AppText>
        <View style={styles.barArea}>
          <View
            style={[
              styles.bar,
              amount === largestAmount && styles.largestBar,
              { width: `${(amount / largestAmount) * 100}%` },
            ]}
          />
        </View>
        <AppText
          variant={amount === 0 ? 'body' : 'labelStrong'}
          tone={amount === 0 ? 'secondary' : 'primary'}
          align="right"
          isNumeric
          style={{ minWidth: amountWidth }}
        >
          {amountText}
        </AppText>
      </>
    )
    return onPress ? (
      <Touchable key={label} onPress={() => onPress()} {...rowProps}>
        {cells}
      </Touchable>
    ) : (
      <View key={label} accessible role="group" {...rowProps}>
        {cells}
      </View>
    )
  }

  return <RowCard style={styles.card}>{rows.map(renderRow)}</RowCard>
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.reportCard,
  },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  barArea: { flex: 1 },
  bar: { height: 10, borderRadius: 4, backgroundColor: colors.bar },
  largestBar: { backgroundColor: colors.primary },
})
