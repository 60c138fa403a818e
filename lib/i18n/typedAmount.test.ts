import { parseMoneyInput } from '../domain/amountInput'
import { createFormatter } from './formatter'
import { groupTypedAmount } from './typedAmount'

/** Returns the field's text after `keys` are pressed one by one. `<` is the backspace key. */
function typeKeys(keys, language, currency, initialText = '') {
  const formatter = createFormatter(language, { currency, timeZone: 'UTC' })
  return [...keys].reduce(
    (text, key) => groupTypedAmount(text, key === '<' ? text.slice(0, -1) : text + key, formatter),
    initialText,
  )
}

test.each([
  ['en', '1,250,000'],
  ['vi', '1.250.000'],
])('typed digits are grouped in %s as %s', (language, expected) => {
  expect(typeKeys('1250000', language, 'VND')).toBe(expected)
})

test('the backspace key regroups the digits', () => {
  expect(typeKeys('1250000<<', 'vi', 'VND')).toBe('12.500')
})

describe.each(['en', 'vi'])('in %s', (language) => {
  test.each([
    ['11.000', 'VND', 11000],
    ['11,000', 'VND', 11000],
    ['1.250.000', 'VND', 1250000],
    ['1,250,000', 'VND', 1250000],
    ['11.5', 'VND', null],
    ['1234,5', 'USD', 123450],
    ['1234.5', 'USD', 123450],
    ['1,234.50', 'USD', 123450],
    ['1.234,50', 'USD', 123450],
    ['1,234,567.50', 'USD', 123456750],
    ['1.234.567,50', 'USD', 123456750],
    ['12.5', 'USD', 1250],
    ['1000', 'KWD', 1000000],
    ['1.250', 'KWD', 1250],
  ])('typing %s in %s key by key gives %j', (keys, currency, expected) => {
    expect(parseMoneyInput(typeKeys(keys, language, currency), currency)).toBe(expected)
  })
})

test.each([
  ['a pasted amount one character shorter is left as it is', 'vi', 'VND', '1.000', '11.5', '11.5'],
  ['a pasted decimal amount is left as it is', 'vi', 'USD', '1.000', '12.5', '12.5'],
  ['two digits that arrive together are grouped', 'en', 'VND', '1,234', '1,23456', '123,456'],
  [
    'a digit inserted before the decimals is grouped',
    'en',
    'USD',
    '1,234.50',
    '1,2345.50',
    '12,345.50',
  ],
  ['deleting the first digit keeps the zeros', 'en', 'VND', '1,000,000', ',000,000', '000000'],
])('%s', (_, language, currency, previousText, text, expected) => {
  const formatter = createFormatter(language, { currency, timeZone: 'UTC' })
  expect(groupTypedAmount(previousText, text, formatter)).toBe(expected)
})

test.each([
  ['en', '1,250.000'],
  ['vi', '1.250,000'],
])('deleting the three decimals of a saved amount in %s keeps its value', (language, savedText) => {
  expect(parseMoneyInput(typeKeys('<<<<', language, 'KWD', savedText), 'KWD')).toBe(1_250_000)
})
