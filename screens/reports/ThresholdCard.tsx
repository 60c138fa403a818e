// Year-to-date revenue against the tax threshold.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { getYear } from '../../lib/domain/businessDate'
import type { HouseholdStatement } from '../../lib/domain/householdStatement'
import { calculateThresholdPercent, THRESHOLD_ALERT_PERCENT } from '../../lib/domain/householdYear'
import { getPeriod, type Period } from '../../lib/domain/period'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import { spacing } from '../../lib/theme/tokens'
import { ProgressRing } from './ProgressRing'

type ThresholdCardProps = { period: Period; statement: HouseholdStatement }

export function ThresholdCard({ period, statement }: ThresholdCardProps) {
  const { t } = useTranslation()
  const { formatMoney, formatDate } = useFormatter()
  const today = useToday()
  const { yearToDateRevenue, isLiable, rules } = statement
  const percent = calculateThresholdPercent(yearToDateRevenue, rules.threshold)
  const hasEnded = period.to < today
  const coversYear = !hasEnded || period.to === getPeriod('year', period.from).to

  const describeStatus = () => {
    if (yearToDateRevenue > rules.threshold) return t('householdTax.threshold.above')
    if (isLiable) return t('householdTax.threshold.expected')
    if (hasEnded) return t('householdTax.threshold.endedBelow')
    const amount = formatMoney(rules.threshold - yearToDateRevenue)
    return t('householdTax.threshold.below', { amount })
  }

  return (
    <Card variant="report">
      <View style={styles.row}>
        <ProgressRing
          label={t('householdTax.threshold.ringLabel')}
          percent={percent}
          tone={percent >= THRESHOLD_ALERT_PERCENT ? 'warning' : 'primary'}
        />
        <View style={styles.figures}>
          <AppText tone="secondary">
            {coversYear
              ? t('householdTax.threshold.title', { year: getYear(period.from) })
              : t('householdTax.threshold.titleUntil', { date: formatDate(period.to, 'dayMonth') })}
          </AppText>
          <AppText variant="total" isNumeric numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(yearToDateRevenue)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('householdTax.threshold.of', { threshold: formatMoney(rules.threshold) })}
          </AppText>
        </View>
      </View>
      <AppText>{describeStatus()}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, gap: 2 },
})
