// Reads amounts and quantities from cells, with either decimal separator.

import { parseMoneyInput } from '../domain/amountInput'
import { getMinorUnitDigits } from '../domain/currency'
import { parseDongShorthand } from './amountShorthand'
import { getCellText, type Cell } from './sheet'

export type DecimalSeparator = '.' | ','

/** `1.200` and `1,200` are either twelve hundred or one point two. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/
const NEGATIVE_PATTERN = /^[-−–]\s*(.+)$|^\((.+)\)$|^(.+)-$/

function getOtherSeparator(separator: string): DecimalSeparator {
  return separator === '.' ? ',' : '.'
}

/** NFKC turns no-break spaces and full-width digits into plain ones. */
function getNumberText(cell: Cell): string {
  return getCellText(cell).normalize('NFKC').replace(/’/g, "'").replace(/^['+]/, '')
}

/** Returns the digits and separators of a text cell, without a sign or a currency. */
function getDigits(cell: Cell): string {
  return typeof cell === 'number' ? '' : getNumberText(cell).replace(/^[^\d.,]+|\D+$/g, '')
}

/** Returns the decimal separator that the first unambiguous cell shows, or null. */
export function findDecimalSeparator(cells: readonly Cell[]): DecimalSeparator | null {
  for (const cell of cells) {
    const digits = getDigits(cell)
    if (AMBIGUOUS_PATTERN.test(digits)) continue
    const [, , groupSeparator, decimalSeparator] = NUMBER_PATTERN.exec(digits) ?? []
    if (decimalSeparator === '.' || decimalSeparator === ',') return decimalSeparator
    if (groupSeparator === '.' || groupSeparator === ',') return getOtherSeparator(groupSeparator)
  }
  return null
}

/** In an amount, `38.000` groups digits, which implies that the decimal separator is the comma. */
export function inferSeparatorFromAmounts(cells: readonly Cell[]): DecimalSeparator | null {
  for (const cell of cells) {
    const groupSeparator = AMBIGUOUS_PATTERN.exec(getDigits(cell))?.[1]
    if (groupSeparator) return getOtherSeparator(groupSeparator)
  }
  return null
}

export function isAmbiguousNumber(cell: Cell): boolean {
  return AMBIGUOUS_PATTERN.test(getDigits(cell))
}

/** `decimalSeparator` decides only the ambiguous form. */
function parseUnsignedNumber(text: string, decimalSeparator: string | null): number | null {
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(text)?.[1]
  if (ambiguousSeparator) {
    return Number(text.replace(/[.,]/, ambiguousSeparator === decimalSeparator ? '.' : ''))
  }
  const match = text === '' ? null : NUMBER_PATTERN.exec(text)
  if (!match) return null
  const [, integerText = '', groupSeparator, fractionSeparator, fractionText = '0'] = match
  if (groupSeparator && groupSeparator === fractionSeparator) return null
  return Number(`${integerText.replace(/\D/g, '')}.${fractionText}`)
}

/** Removes binary noise: 19.99 × 100 is 1998.9999999999998. */
function scaleNumber(value: number, digits: number): number {
  return Number((value * 10 ** digits).toPrecision(14))
}

type AmountFormat = {
  currency: string
  decimalSeparator: DecimalSeparator | null
  /** 1000 for a column that is in thousands. */
  multiplier: number
}

function parseAmountText(
  text: string,
  { currency, decimalSeparator }: AmountFormat,
): number | null {
  if (decimalSeparator === null && AMBIGUOUS_PATTERN.test(text)) {
    return parseMoneyInput(text, currency)
  }
  const value = parseUnsignedNumber(text, decimalSeparator)
  if (value === null) return parseMoneyInput(text, currency)
  return scaleNumber(value, getMinorUnitDigits(currency))
}

/** Returns minor units, with a fraction if the cell has more decimals than the currency, or null. */
export function parseAmountCell(cell: Cell, format: AmountFormat): number | null {
  const { currency, multiplier } = format
  if (typeof cell === 'number') {
    return cell < 0 ? null : scaleNumber(cell * multiplier, getMinorUnitDigits(currency))
  }
  const text = getNumberText(cell)
  const amount = parseAmountText(text, format)
  if (amount !== null) return scaleNumber(amount * multiplier, 0)
  return currency === 'VND' ? parseDongShorthand(text) : null
}

/** Returns signed thousandths, or null. */
export function parseQuantityCell(
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
): number | null {
  if (typeof cell === 'number') return Math.round(scaleNumber(cell, 3))
  const text = getNumberText(cell)
  const negativeText = NEGATIVE_PATTERN.exec(text)?.slice(1).find(Boolean)
  const magnitude = parseUnsignedNumber(negativeText ?? text, decimalSeparator)
  if (magnitude === null) return null
  const thousandths = Math.round(scaleNumber(magnitude, 3))
  return negativeText && thousandths > 0 ? -thousandths : thousandths
}
