// Home's notices for a household business: a filing due this month, and revenue near the threshold.

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { getMonth } from '../../lib/domain/businessDate'
import {
  calculateThresholdPercent,
  listOpenTaxYears,
  type Filing,
  type ThresholdAlert,
} from '../../lib/domain/householdYear'
import { useHouseholdOutlook } from '../../lib/hooks/reports'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { useToday } from '../../lib/hooks/useToday'

function FilingBanner({ filing: { period, dueDate } }: { filing: Filing }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate, formatPeriod } = useFormatter()
  const noticeKey = period.type === 'year' ? 'yearDue' : 'quarterDue'
  return (
    <Banner
      tone="warning"
      icon="calendar-clock-outline"
      message={t(`householdTax.notice.${noticeKey}`, {
        period: formatPeriod(period),
        date: formatDate(dueDate),
      })}
      onPress={() =>
        navigation.navigate('Reports', { tab: 'tax', periodType: period.type, date: period.to })
      }
    />
  )
}

function ThresholdBanner({ alert: { revenue, threshold } }: { alert: ThresholdAlert }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney, formatPercent } = useFormatter()
  const isAbove = revenue > threshold
  return (
    <Banner
      tone={isAbove ? 'neutral' : 'warning'}
      icon="chart-donut"
      message={t(`householdTax.notice.${isAbove ? 'aboveThreshold' : 'nearThreshold'}`, {
        percent: formatPercent(calculateThresholdPercent(revenue, threshold)),
        threshold: formatMoney(threshold),
      })}
      onPress={() => navigation.navigate('Reports', { tab: 'tax', periodType: 'quarter' })}
    />
  )
}

function HouseholdBanners({ today }: { today: string }) {
  // Home stays mounted under the sale screens, and must not read a year again after each sale.
  const { data: outlook } = useHouseholdOutlook({ enabled: useIsFocused() })
  if (!outlook) return null
  const { nextFiling, thresholdAlert } = outlook
  return (
    <>
      {nextFiling && getMonth(nextFiling.dueDate) === getMonth(today) && (
        <FilingBanner filing={nextFiling} />
      )}
      {thresholdAlert && <ThresholdBanner alert={thresholdAlert} />}
    </>
  )
}

/** Renders nothing and reads nothing for other stores, and during the first download. */
export function HouseholdTaxNotice() {
  const store = useStore()
  const today = useToday()
  const isHistoryComplete = useIsHistoryComplete()
  if (!isHistoryComplete || listOpenTaxYears(store, today).length === 0) return null
  return <HouseholdBanners today={today} />
}
