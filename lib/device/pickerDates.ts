// Converts between `YYYY-MM-DD` and the instants of the native date pickers, in the device's time zone.

import { endOfDay } from 'date-fns/endOfDay'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

export function toPickerValue(date: string): Date {
  return parseISO(date)
}

export function toPickerMaximum(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : endOfDay(parseISO(date))
}

export function fromPickerValue(value: Date): string {
  return lightFormat(value, 'yyyy-MM-dd')
}
