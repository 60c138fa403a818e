// Business dates: calendar dates written `YYYY-MM-DD`, which sort as text and have no time zone.

const HOUR_MS = 3_600_000
export const DAY_MS = 24 * HOUR_MS

/** Both ends are included. */
export type DateRange = { from: string; to: string }

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>()

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone)
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
    formatsByTimeZone.set(timeZone, format)
  }
  return format
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormat(timeZone)
    return true
  } catch {
    return false
  }
}

export function getBusinessDate(epochMs: number, timeZone: string): string {
  // Hermes on iOS has no reliable formatToParts.
  const [month, day, year] = getDateFormat(timeZone).format(epochMs).split('/')
  return `${year}-${month}-${day}`
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index))
}

/** Returns `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7)
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4))
}

/** Returns the instant on `date` that has about the same time of day as `epochMs`. */
export function moveToBusinessDate(epochMs: number, date: string, timeZone: string): number {
  const moved = epochMs + countDaysBetween(getBusinessDate(epochMs, timeZone), date) * DAY_MS
  // A daylight saving change in between can carry the result over midnight.
  return moved + countDaysBetween(getBusinessDate(moved, timeZone), date) * HOUR_MS
}
