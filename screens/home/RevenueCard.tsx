// Today's revenue, how it compares, the week's bars, and what customers owe.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Statistic, StatisticRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { Card, Divider } from '../../components/Card'
import { HeroAmount } from '../../components/HeroAmount'
import { Icon } from '../../components/Icon'
import type { HomeFigures } from '../../lib/database/queries/home'
import { useRevenueLastWeek } from '../../lib/hooks/home'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { SyncChip } from '../sync/SyncChip'
import { WeekBars } from './WeekBars'

function WeekComparison({ revenue, today }: { revenue: number; today: string }) {
  const { t } = useTranslation()
  const { formatDate, formatPercent } = useFormatter()
  const { data: revenueLastWeek } = useRevenueLastWeek(today)
  if (!revenueLastWeek) return null
  const percent = Math.round((100 * (revenue - revenueLastWeek)) / revenueLastWeek)
  const direction = percent < 0 ? 'down' : 'up'
  const tone = percent < 0 ? 'warning' : 'success'
  const change = formatPercent(Math.abs(percent))
  const comparison = t('home.comparison', { weekday: formatDate(today, 'weekdayLong') })
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`home.${direction}`)} ${change} ${comparison}`}
      style={styles.comparison}
    >
      <Icon name={direction === 'up' ? 'triangle' : 'triangle-down'} size={11} tone={tone} />
      <AppText variant="captionStrong" tone={tone}>
        {change}
      </AppText>
      <AppText variant="caption" tone="secondary" style={styles.flexible}>
        {comparison}
      </AppText>
    </View>
  )
}

export function RevenueCard({ figures, today }: { figures: HomeFigures; today: string }) {
  const { t } = useTranslation()
  const { formatMoney, formatNumber } = useFormatter()
  const { revenue, invoiceCount, receivables, week } = figures
  const hasRecentSales = week.some((day) => day.invoiceCount > 0)
  return (
    <Card variant="report" style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText tone="secondary" style={styles.flexible}>
            {t('home.revenue')}
          </AppText>
          <SyncChip />
        </View>
        <View accessible role="group" aria-label={`${t('home.revenue')} ${formatMoney(revenue)}`}>
          <HeroAmount>{formatMoney(revenue)}</HeroAmount>
        </View>
        {invoiceCount > 0 ? (
          <WeekComparison revenue={revenue} today={today} />
        ) : (
          <AppText tone="secondary">
            {t(hasRecentSales ? 'home.noSalesToday' : 'home.noSales')}
          </AppText>
        )}
      </View>
      {hasRecentSales && <WeekBars week={week} />}
      <Divider />
      <StatisticRow>
        <Statistic label={t('home.invoiceCount')} value={formatNumber(invoiceCount)} />
        <Statistic label={t('home.receivables')} value={formatMoney(receivables)} />
      </StatisticRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
})
