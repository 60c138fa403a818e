// The household tax due for a period, and the store's next filing.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconCircle } from '../../components/Icon'
import type { HouseholdStatement } from '../../lib/domain/householdStatement'
import type { Filing } from '../../lib/domain/householdYear'
import type { Period } from '../../lib/domain/period'
import { useHouseholdOutlook } from '../../lib/hooks/reports'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { HeroCard } from './HeroCard'

function NextFiling({ filing: { period, dueDate } }: { filing: Filing }) {
  const { t } = useTranslation()
  const { formatDate, formatPeriod } = useFormatter()
  const filingType = period.type === 'year' ? 'year' : 'quarter'
  return (
    <View accessible style={styles.filing}>
      <IconCircle name="calendar-clock-outline" />
      <View style={styles.texts}>
        <AppText variant="label">
          {t('householdTax.filing.next', { date: formatDate(dueDate) })}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t(`householdTax.filing.${filingType}`, { period: formatPeriod(period) })}
        </AppText>
      </View>
    </View>
  )
}

export function TaxDueCard({
  period,
  statement,
}: {
  period: Period
  statement: HouseholdStatement
}) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const nextFiling = useHouseholdOutlook().data?.nextFiling
  const labelKey = statement.totalPit === null ? 'vatDue' : 'totalDue'
  return (
    <HeroCard
      label={t(`householdTax.${labelKey}`, { period: formatPeriod(period) })}
      amount={statement.totalDue}
    >
      {nextFiling && <NextFiling filing={nextFiling} />}
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  filing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
})
