// A month calendar in place of the platform's date picker.

import { addMonths } from 'date-fns/addMonths'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { getISODay } from 'date-fns/getISODay'
import { parseISO } from 'date-fns/parseISO'
import { startOfMonth } from 'date-fns/startOfMonth'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconButton } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { Touchable } from '../../components/Touchable'
import type { DatePickerProps } from '../../lib/device/types'
import { colors, MIN_TOUCH_SIZE, radius } from '../../lib/theme/tokens'

const COLUMN_WIDTH_PERCENT = 14.28
const MAX_WEEK_COUNT = 6
const MONDAY_TO_SUNDAY = eachDayOfInterval({
  start: parseISO('2024-01-01'),
  end: parseISO('2024-01-07'),
})

const toBusinessDate = (day: Date) => format(day, 'yyyy-MM-dd')

export function DatePicker({ title, date, maximumDate, onPick, onCancel }: DatePickerProps) {
  const { language } = useTranslation().i18n
  const [month, setMonth] = useState(() => startOfMonth(parseISO(date)))
  const isAfterMaximum = (day: Date) => !!maximumDate && toBusinessDate(day) > maximumDate

  const renderDay = (day: Date, index: number) => {
    const businessDate = toBusinessDate(day)
    const isSelected = businessDate === date
    const emptyColumnCount = index === 0 ? getISODay(day) - 1 : 0
    return (
      <Touchable
        key={businessDate}
        testID={`date-${businessDate}`}
        aria-label={day.toLocaleDateString(language, { dateStyle: 'long' })}
        disabled={isAfterMaximum(day)}
        onPress={() => onPick(businessDate)}
        style={[styles.column, { marginLeft: `${emptyColumnCount * COLUMN_WIDTH_PERCENT}%` }]}
      >
        <View style={[styles.day, isSelected && styles.selectedDay]}>
          <AppText variant="row" tone={isSelected ? 'onPrimary' : 'primary'}>
            {day.getDate()}
          </AppText>
        </View>
      </Touchable>
    )
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="title">
          {month.toLocaleDateString(language, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={isAfterMaximum(addMonths(month, 1))}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.header}>
        {MONDAY_TO_SUNDAY.map((day) => (
          <View key={day.getDay()} style={styles.column}>
            <AppText variant="captionStrong" tone="secondary">
              {day.toLocaleDateString(language, { weekday: 'short' })}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.days}>
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  days: {
    height: MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  column: { width: `${COLUMN_WIDTH_PERCENT}%`, alignItems: 'center' },
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedDay: { backgroundColor: colors.primary },
})
