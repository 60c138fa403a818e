// iOS's calendar in a sheet. Done confirms, because choosing a month or year also changes the value.

import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { colors } from '../theme/tokens'
import { fromPickerValue, toPickerMaximum, toPickerValue } from './pickerDates'
import type { DatePickerProps } from './types'

export function IosDatePicker({ title, date, maximumDate, onPick, onCancel }: DatePickerProps) {
  const { t, i18n } = useTranslation()
  const [value, setValue] = useState(() => toPickerValue(date))
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onPick(fromPickerValue(value))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        maximumDate={toPickerMaximum(maximumDate)}
        onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        locale={i18n.language}
        accentColor={colors.primary}
        style={styles.calendar}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
})
