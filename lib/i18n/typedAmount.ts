// Groups the digits of an amount while it is typed.

import { getMinorUnitDigits } from '../domain/currency'
import type { Formatter } from './formatter'

type Conventions = Pick<Formatter, 'currency' | 'groupSeparator' | 'decimalSeparator'>

function removeSeparators(text: string): string {
  return text.replace(/\D/g, '')
}

function insertSeparators(digits: string, separator: string): string {
  return digits.replace(/^0+(?=\d)/, '').replace(/\B(?=(\d{3})+$)/g, separator)
}

function isGroupedBy(text: string, separator: string): boolean {
  return text === insertSeparators(removeSeparators(text), separator)
}

/** With three decimals, `1,000` would be read as one unit, so digits are grouped by spaces. */
function getInputSeparator({ currency, groupSeparator }: Conventions): string {
  return getMinorUnitDigits(currency) >= 3 ? ' ' : groupSeparator
}

/** Returns the text that turns `shorterText` into `longerText` when inserted at one index. */
function findInsertedText(shorterText: string, longerText: string): string | null {
  let start = 0
  while (start < shorterText.length && shorterText[start] === longerText[start]) start += 1
  const end = start + longerText.length - shorterText.length
  const isInsertion = end > start && longerText.slice(end) === shorterText.slice(start)
  return isInsertion ? longerText.slice(start, end) : null
}

/** Returns `text` regrouped, or null unless digits were inserted or one character was deleted. */
function regroupEditedAmount(
  previousText: string,
  text: string,
  conventions: Conventions,
): string | null {
  const { currency, groupSeparator, decimalSeparator } = conventions
  const isDeletion = findInsertedText(text, previousText)?.length === 1
  if (!isDeletion && !/^\d+$/.test(findInsertedText(previousText, text) ?? '')) return null

  const splitAmount = (amountText: string) => {
    const index = getMinorUnitDigits(currency) > 0 ? amountText.indexOf(decimalSeparator) : -1
    return index === -1 ? [amountText] : [amountText.slice(0, index), amountText.slice(index)]
  }
  const [previousInteger = '', previousFraction] = splitAmount(previousText)
  const inputSeparator = getInputSeparator(conventions)
  // A saved amount is shown with the language's separator, and always with its decimals.
  const wasGrouped =
    isGroupedBy(previousInteger, inputSeparator) ||
    (previousFraction !== undefined && isGroupedBy(previousInteger, groupSeparator))
  if (!wasGrouped) return null

  const [integerText = '', fractionText = ''] = splitAmount(text)
  const digits = removeSeparators(integerText)
  // Leading zeros are kept after a deletion, so that the first digit of 1,000,000 can be replaced.
  if (isDeletion && digits.startsWith('0')) return digits + fractionText
  return insertSeparators(digits, inputSeparator) + fractionText
}

/**
 * Returns the text that the field shows after `previousText` was edited into `text`. Only group
 * separators are moved. Text with another separator that the user typed or pasted is left for
 * parseMoneyInput, so `11.5` never becomes 115.
 */
export function groupTypedAmount(
  previousText: string,
  text: string,
  conventions: Conventions,
): string {
  const { currency, groupSeparator } = conventions
  const inputSeparator = getInputSeparator(conventions)
  const regroupedText = regroupEditedAmount(previousText, text, conventions)
  if (regroupedText !== null) return regroupedText
  if (/^\d*$/.test(text)) return insertSeparators(text, inputSeparator)
  if (getMinorUnitDigits(currency) === 0 || text.slice(0, -1) !== previousText) return text

  // The keypad's decimal key follows the phone's region, and can equal the language's group separator.
  // That separator is kept as the only one until a third digit shows that it groups.
  if (isGroupedBy(previousText, inputSeparator) && text.endsWith(groupSeparator))
    return removeSeparators(previousText) + groupSeparator
  const isGroupCompleted = /^\d{4,}[.,]\d{3}$/.test(text) && text.includes(inputSeparator)
  return isGroupCompleted ? insertSeparators(removeSeparators(text), inputSeparator) : text
}
