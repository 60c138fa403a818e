// The amount entered on the Quick Sale keypad, as ungrouped text with `.` as its decimal separator.

import { parseMoneyInput } from './amountInput'
import { getMinorUnitDigits } from './currency'
import { MAX_AMOUNT } from './limits'

export const DECIMAL_KEY = '.'
export const BACKSPACE_KEY = 'backspace'

/** Returns the keys by row. A currency without decimals has `000` in place of the decimal key. */
export function listKeypadRows(currency: string): string[][] {
  return [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [getMinorUnitDigits(currency) === 0 ? '000' : DECIMAL_KEY, '0', BACKSPACE_KEY],
  ]
}

/** Returns `text` unchanged when `key` would add an extra decimal or exceed MAX_AMOUNT. */
export function applyKeypadKey(text: string, key: string, currency: string): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1)
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '')
  const [, fraction = '', extraFraction] = nextText.split(DECIMAL_KEY)
  if (extraFraction !== undefined || fraction.length > getMinorUnitDigits(currency)) return text
  const amount = parseMoneyInput(nextText, currency)
  return amount !== null && amount <= MAX_AMOUNT ? nextText : text
}
