// Android's date dialog. The library's component would reopen it whenever a callback changes.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import { fromPickerValue, toPickerMaximum, toPickerValue } from './pickerDates'
import type { DatePickerProps } from './types'

export function AndroidDatePicker({ date, maximumDate, onPick, onCancel }: DatePickerProps) {
  const handlePick = useEffectEvent((value: Date) => onPick(fromPickerValue(value)))
  const handleCancel = useEffectEvent(onCancel)

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerValue(date),
      maximumDate: toPickerMaximum(maximumDate),
      onValueChange: (_event, value) => handlePick(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    })
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [date, maximumDate])

  return null
}
