// Parses money, quantities and percentages as people type them, with either decimal separator.

import { getMinorUnitDigits } from './currency'

/** Groups of three digits, or Indian grouping (1,00,000), joined by one kind of separator. */
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/

function toScaledInteger(integerPart: string, fractionPart: string, digits: number): number | null {
  if (integerPart === '' && fractionPart === '') return null
  if (/[1-9]/.test(fractionPart.slice(digits))) return null
  const value = Number(integerPart + fractionPart.slice(0, digits).padEnd(digits, '0'))
  return Number.isSafeInteger(value) ? value : null
}

function removeCurrencyMarks(text: string, currency: string): string {
  const currencyNames = currency === 'VND' ? 'VND|VNĐ|đồng|dong|đ|d' : currency
  const mark = `(?:\\p{Sc}|[A-Z]{1,2}\\$|${currencyNames})`
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(new RegExp(`^\\s*${mark}|${mark}\\s*$`, 'iu'), '')
    .replace(/’/g, "'")
    .trim()
}

function parseInteger(text: string): string | null {
  if (/^\d*$/.test(text)) return text
  return GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/\D/g, '') : null
}

/** `11.00` and `11.0000` in đồng, and `1000.000` in dollars, may be a digit group with a slip in it. */
function isMistypedGroup(integerText: string, fractionPart: string, digits: number): boolean {
  if (fractionPart.length <= digits) return false
  return fractionPart.length === 3 || /^[1-9]\d{0,2}$/.test(integerText)
}

/**
 * Returns minor units, or null when `text` is not a non-negative amount in `currency`.
 * A single separator before three digits groups them, unless the currency has three decimals.
 */
export function parseMoneyInput(text: string, currency: string): number | null {
  const digits = getMinorUnitDigits(currency)
  const amountText = removeCurrencyMarks(text, currency)
  const hasThreeDecimals = digits >= 3 && /^\d+[.,]\d{3}$/.test(amountText)
  const wholeAmount = hasThreeDecimals ? null : parseInteger(amountText)
  if (wholeAmount !== null) return toScaledInteger(wholeAmount, '', digits)

  const [, integerText = '', separator, fractionPart = ''] = DECIMAL_PATTERN.exec(amountText) ?? []
  if (separator === undefined || integerText.includes(separator)) return null
  if (isMistypedGroup(integerText, fractionPart, digits)) return null
  const integerPart = parseInteger(integerText)
  return integerPart === null ? null : toScaledInteger(integerPart, fractionPart, digits)
}

/** Returns thousandths, or null. A quantity has no sign and no digit grouping. */
export function parseQuantityInput(text: string): number | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.normalize('NFKC').trim())
  return match && toScaledInteger(match[1] ?? '', match[2] ?? '', 3)
}

/** As parseQuantityInput, with an optional leading sign. */
export function parseSignedQuantityInput(text: string): number | null {
  const magnitude = parseQuantityInput(text.replace(/^\s*[-−+]/, ''))
  return magnitude && /^\s*[-−]/.test(text) ? -magnitude : magnitude
}

/** Returns a percentage with up to three decimals, or null. */
export function parsePercentInput(text: string): number | null {
  const thousandths = parseQuantityInput(text.replace(/%\s*$/, ''))
  return thousandths === null ? null : thousandths / 1000
}
