// Formats amounts, quantities and dates for one language, currency and time zone.

import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { vi } from 'date-fns/locale/vi'
import { parseISO } from 'date-fns/parseISO'
import { getBusinessDate, getYear } from '../domain/businessDate'
import { getMinorUnitDigits, toMajorUnits } from '../domain/currency'
import { getQuarter, type Period } from '../domain/period'
import type { Language } from './createI18n'

const CONVENTIONS = {
  en: {
    numberLocale: 'en-US',
    dateLocale: enGB,
    groupSeparator: ',',
    decimalSeparator: '.',
    quarterPrefix: 'Q',
    quarterSeparator: ' ',
    patterns: {
      date: 'd MMM yyyy',
      dayMonth: 'd MMM',
      weekday: 'EEE',
      weekdayLong: 'EEEE',
      weekdayDay: 'EEE d',
      weekdayDate: 'EEE d MMM',
      month: 'MMM',
      monthYear: 'MMMM yyyy',
    },
  },
  vi: {
    numberLocale: 'vi-VN',
    dateLocale: vi,
    groupSeparator: '.',
    decimalSeparator: ',',
    quarterPrefix: 'Quý ',
    quarterSeparator: '/',
    patterns: {
      date: 'dd/MM/yyyy',
      dayMonth: 'dd/MM',
      weekday: 'EEEEE',
      weekdayLong: 'EEEE',
      weekdayDay: 'EEEEE, dd',
      weekdayDate: 'EEEEE dd/MM',
      month: "'Tháng' M",
      monthYear: "'Tháng' M/yyyy",
    },
  },
}

export type DateStyle = keyof (typeof CONVENTIONS)['en']['patterns']
export type Formatter = ReturnType<typeof createFormatter>

const NO_BREAK_SPACE = '\u00a0'

function formatWithMinusSign(numberFormat: Intl.NumberFormat, value: number): string {
  return `${value < 0 ? '−' : ''}${numberFormat.format(Math.abs(value))}`
}

export function createFormatter(
  language: Language,
  { currency, timeZone }: { currency: string; timeZone: string },
) {
  const {
    numberLocale,
    dateLocale,
    groupSeparator,
    decimalSeparator,
    patterns,
    quarterPrefix,
    quarterSeparator,
  } = CONVENTIONS[language]
  const digits = getMinorUnitDigits(currency)
  const fractionDigits = { minimumFractionDigits: digits, maximumFractionDigits: digits }
  const amountFormat = new Intl.NumberFormat(numberLocale, fractionDigits)
  const moneyFormat = new Intl.NumberFormat(numberLocale, {
    style: 'currency',
    currency,
    ...fractionDigits,
  })
  const numberFormat = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 3 })
  const ungroupedFormat = new Intl.NumberFormat(numberLocale, {
    maximumFractionDigits: 3,
    useGrouping: false,
  })
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
  })

  /** Minor units without the currency sign: `88,000`. */
  const formatPlainMoney = (amount: number) =>
    formatWithMinusSign(amountFormat, toMajorUnits(amount, currency))
  /** A business date. */
  const formatDate = (date: string, style: DateStyle = 'date') =>
    format(parseISO(date), patterns[style], { locale: dateLocale })
  const formatTime = (epochMs: number) => timeFormat.format(epochMs)

  return {
    language,
    currency,
    currencySign: moneyFormat.format(0).replace(/[\d.,\s]/g, ''),
    groupSeparator,
    decimalSeparator,
    formatPlainMoney,
    formatDate,
    formatTime,
    /** Minor units with the currency sign: `88,000 ₫`. The đồng sign follows the amount in every language. */
    formatMoney: (amount: number) =>
      currency === 'VND'
        ? `${formatPlainMoney(amount)}${NO_BREAK_SPACE}₫`
        : formatWithMinusSign(moneyFormat, toMajorUnits(amount, currency)),
    formatNumber: (value: number) => formatWithMinusSign(numberFormat, value),
    /** Thousandths, without digit grouping, so that the text is also valid input. */
    formatQuantity: (qtyThousandths: number, unit = '') =>
      `${formatWithMinusSign(ungroupedFormat, qtyThousandths / 1000)}${unit && NO_BREAK_SPACE + unit}`,
    formatPercent: (percent: number) => `${numberFormat.format(percent)}%`,
    formatDateTime: (epochMs: number) =>
      `${formatDate(getBusinessDate(epochMs, timeZone))}, ${formatTime(epochMs)}`,
    formatPeriod: ({ type, from }: Period) => {
      if (type === 'quarter')
        return `${quarterPrefix}${getQuarter(from)}${quarterSeparator}${getYear(from)}`
      if (type === 'year') return String(getYear(from))
      return formatDate(from, type === 'month' ? 'monthYear' : 'date')
    },
  }
}
