// Groups the digits of an amount while it is typed.

import { getMinorUnitDigits } from '../domain/currency'
import type { Formatter } from './formatter'

type Conventions = Pick<Formatter, 'currency' | 'groupSeparator'>

function groupDigits(digits: string, { currency, groupSeparator }: Conventions): string {
  // With three decimals, `1,000` would be read as one unit.
  const separator = getMinorUnitDigits(currency) >= 3 ? ' ' : groupSeparator
  return digits.replace(/^0+(?=\d)/, '').replace(/\B(?=(\d{3})+$)/g, separator)
}

function isGroupedInteger(text: string, conventions: Conventions): boolean {
  return text === groupDigits(text.replace(/\D/g, ''), conventions)
}

function listSeparators(text: string): string {
  return text.replace(/\d/g, '')
}

/**
 * Returns the text that the field shows after `previousText` was edited into `text`. Only the
 * separators that this function inserted are moved. Text with a separator that the user typed or
 * pasted is left for parseMoneyInput, so `11.5` never becomes 115.
 */
export function groupTypedAmount(
  previousText: string,
  text: string,
  conventions: Conventions,
): string {
  const wasGrouped = isGroupedInteger(previousText, conventions)
  const isKeystroke = Math.abs(text.length - previousText.length) === 1
  const hasOnlyOwnSeparators =
    wasGrouped && isKeystroke && listSeparators(previousText).includes(listSeparators(text))
  if (/^\d*$/.test(text) || hasOnlyOwnSeparators)
    return groupDigits(text.replace(/\D/g, ''), conventions)

  if (getMinorUnitDigits(conventions.currency) === 0 || text.slice(0, -1) !== previousText)
    return text

  // The keypad's decimal key follows the phone's region, and can equal the language's group separator.
  // That separator is kept as the only one until a third digit shows that it groups.
  const { groupSeparator } = conventions
  if (wasGrouped && text.endsWith(groupSeparator))
    return previousText.replace(/\D/g, '') + groupSeparator
  const isGroupCompleted = /^\d{4,}[.,]\d{3}$/.test(text) && text.includes(groupSeparator)
  const hasThreeDecimals = getMinorUnitDigits(conventions.currency) >= 3
  return isGroupCompleted && !hasThreeDecimals
    ? groupDigits(text.replace(/\D/g, ''), conventions)
    : text
}
