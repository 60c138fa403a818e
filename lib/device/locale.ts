// The system's language, currency and time zone, through expo-localization.

import { getCalendars, getLocales } from 'expo-localization'
import type { DeviceLocale } from './types'

export function getLocale(): DeviceLocale {
  const [{ languageCode, currencyCode }] = getLocales()
  const [{ timeZone }] = getCalendars()
  return { languageCode: languageCode ?? 'en', currencyCode, timeZone: timeZone ?? 'UTC' }
}
