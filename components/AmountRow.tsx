// Labelled figures: a line of a statement, its total, and a statistic.

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, spacing, type Tone } from '../lib/theme/tokens'
import { AppText } from './AppText'

type FigureProps = { label: string; value: string; tone?: Tone }

export function AmountRow({ label, value, tone }: FigureProps) {
  return (
    <View accessible aria-label={`${label} ${value}`} role="group" style={styles.row}>
      <AppText tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="labelStrong" tone={tone} isNumeric>
        {value}
      </AppText>
    </View>
  )
}

export function TotalRow({
  label,
  value,
  tone,
  hasRule = true,
}: FigureProps & { hasRule?: boolean }) {
  return (
    <View
      accessible
      aria-label={`${label} ${value}`}
      role="group"
      style={[styles.row, hasRule && styles.rule]}
    >
      <AppText variant="total" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="total" tone={tone} isNumeric>
        {value}
      </AppText>
    </View>
  )
}

export function Statistic({ label, value, tone }: FigureProps) {
  return (
    <View accessible aria-label={`${label} ${value}`} role="group" style={styles.statistic}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant="total" tone={tone} isNumeric>
        {value}
      </AppText>
    </View>
  )
}

/** Statistics side by side. A long one moves to its own line. */
export function StatisticRow({ children }: { children: ReactNode }) {
  return <View style={styles.statistics}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
  rule: { paddingTop: spacing.md, borderTopWidth: 2, borderTopColor: colors.primary },
  statistic: { flexGrow: 1, minWidth: '40%', gap: 2 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})
