// Reads the ways in which a price list shortens amounts: `38k` in a cell, or `(x1000)` in a header.

import { normalizeSearchText } from '../domain/searchText'

/** `38k`, `38,5 nghìn`, and `1tr2`, whose last digits are the fraction. */
const SHORTHAND_PATTERN = /^(\d+)(?:[.,](\d{1,2}))? ?(k|nghin|ngan|tr|trieu)(\d|\d{3})?$/
const THOUSANDS_LABEL_PATTERN =
  /[(:x×] ?(?:nghin|ngan|(?:in )?thousands?|1[.,]?000(?![\d.,]))|\((?:k|'?000)\)/
/** A title row such as `ĐVT: 1.000đ` gives the unit of every amount in the table. */
const UNIT_NOTE_PATTERN = /^\(?(?:dvt|don vi(?: tinh| tien)?|unit) ?:/

/** Returns the amount in đồng, or null when `text` is not shorthand. */
export function parseDongShorthand(text: string): number | null {
  const match = SHORTHAND_PATTERN.exec(normalizeSearchText(text))
  if (!match) return null
  const [, integerText, leadingFraction, suffix = '', trailingFraction] = match
  if (leadingFraction && trailingFraction) return null
  const exponent = suffix.startsWith('tr') ? 6 : 3
  return Number(`${integerText}.${leadingFraction ?? trailingFraction ?? 0}e${exponent}`)
}

/** Returns 1000 when `header` or one of `titles` says that amounts are in thousands, or else 1. */
export function findAmountMultiplier(header: string, titles: readonly string[]): number {
  const unitNotes = titles.map(normalizeSearchText).filter((text) => UNIT_NOTE_PATTERN.test(text))
  const labels = [normalizeSearchText(header), ...unitNotes]
  return labels.some((label) => THOUSANDS_LABEL_PATTERN.test(label)) ? 1000 : 1
}

/** An English spreadsheet stores `38.000` as 38, so a đồng price under 1,000 has probably lost its zeros. */
export function isImplausiblePrice(price: number | null, currency: string): boolean {
  return currency === 'VND' && price !== null && price > 0 && price < 1000
}
