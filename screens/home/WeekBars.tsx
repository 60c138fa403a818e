// The revenue of the last seven days as bars. A bar opens its day's report.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Touchable } from '../../components/Touchable'
import { useIsShortWindow } from '../../components/useIsShortWindow'
import type { DatedSummary } from '../../lib/database/queries/summaries'
import { useFormatter } from '../../lib/hooks/storeSession'
import { colors, MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens'

const MAX_BAR_HEIGHT = { regular: 64, compact: 32 }
const MIN_BAR_HEIGHT = 3

export function WeekBars({ week }: { week: DatedSummary[] }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { formatDate, formatMoney } = useFormatter()
  const maxBarHeight = MAX_BAR_HEIGHT[useIsShortWindow() ? 'compact' : 'regular']
  const maxRevenue = Math.max(1, ...week.map(({ revenue }) => revenue))
  return (
    <View style={styles.chart}>
      {week.map(({ date, revenue }, index) => {
        const isToday = index === week.length - 1
        const height = Math.max(MIN_BAR_HEIGHT, (maxBarHeight * revenue) / maxRevenue)
        return (
          <Touchable
            key={date}
            aria-label={`${formatDate(date, 'weekdayDate')}, ${formatMoney(revenue)}`}
            onPress={() => navigate('Reports', { periodType: 'day', date })}
            style={styles.column}
          >
            <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
            <AppText
              variant="caption"
              tone={isToday ? 'primary' : 'secondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isToday ? t('home.todayShort') : formatDate(date, 'weekday')}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { marginHorizontal: spacing.xs, borderRadius: 6, backgroundColor: colors.bar },
  todayBar: { backgroundColor: colors.primary },
})
