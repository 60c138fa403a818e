// Calendar periods: a day, a month, a quarter or a year.

import { addDays, getMonth, getYear, type DateRange } from './businessDate'

export const PERIOD_TYPES = ['day', 'month', 'quarter', 'year'] as const

export type PeriodType = (typeof PERIOD_TYPES)[number]
export type Period = DateRange & { type: PeriodType }

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 }

function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1
}

function getFirstDate(year: number, monthIndex: number): string {
  return new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, 10)
}

/** Returns 1 to 4. */
export function getQuarter(date: string): number {
  return Math.floor(getMonthIndex(date) / 3) + 1
}

/** Returns the period of `type` that contains `date`. */
export function getPeriod(type: PeriodType, date: string): Period {
  if (type === 'day') return { type, from: date, to: date }
  const monthCount = MONTH_COUNTS[type]
  const firstMonthIndex = getMonthIndex(date) - (getMonthIndex(date) % monthCount)
  return {
    type,
    from: getFirstDate(getYear(date), firstMonthIndex),
    to: addDays(getFirstDate(getYear(date), firstMonthIndex + monthCount), -1),
  }
}

/** Returns `2027-01-11`, `2027-01`, `2027-Q1` or `2027`. */
export function getPeriodCode({ type, from }: Period): string {
  const year = String(getYear(from))
  return { day: from, month: getMonth(from), quarter: `${year}-Q${getQuarter(from)}`, year }[type]
}

export function getPreviousPeriod(period: Period): Period {
  return getPeriod(period.type, addDays(period.from, -1))
}

export function getNextPeriod(period: Period): Period {
  return getPeriod(period.type, addDays(period.to, 1))
}

/** Returns the periods of `type` that overlap `range`, oldest first. */
export function listPeriods(type: PeriodType, range: DateRange): Period[] {
  const periods = []
  for (
    let period = getPeriod(type, range.from);
    period.from <= range.to;
    period = getNextPeriod(period)
  ) {
    periods.push(period)
  }
  return periods
}
