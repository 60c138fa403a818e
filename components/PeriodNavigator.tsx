// Steps to the previous or next period. Its title opens the date picker.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getNextPeriod, getPeriod, getPreviousPeriod, type Period } from '../lib/domain/period'
import { useFormatter } from '../lib/hooks/storeSession'
import { useToday } from '../lib/hooks/useToday'
import { useDevice } from '../lib/services'
import { MIN_TOUCH_SIZE, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { IconButton } from './Button'
import { Touchable } from './Touchable'

export function PeriodNavigator({
  period,
  onChange,
}: {
  period: Period
  onChange: (period: Period) => void
}) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const { DatePicker } = useDevice()
  const today = useToday()
  const [isPicking, setIsPicking] = useState(false)
  const pickDate = (date: string) => {
    setIsPicking(false)
    onChange(getPeriod(period.type, date))
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousPeriod')}
        onPress={() => onChange(getPreviousPeriod(period))}
      />
      <Touchable
        accessibilityHint={t('common.chooseDate')}
        onPress={() => setIsPicking(true)}
        style={styles.title}
      >
        <AppText variant="total" align="center">
          {formatPeriod(period)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('common.nextPeriod')}
        disabled={period.to >= today}
        onPress={() => onChange(getNextPeriod(period))}
      />
      {isPicking && (
        <DatePicker
          title={t('common.chooseDate')}
          date={period.from}
          maximumDate={today}
          onPick={pickDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.xs },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
