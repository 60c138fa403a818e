import { applyKeypadKey, BACKSPACE_KEY, listKeypadRows } from './keypadAmount'

it.each([
  ['appends three zeros', '45', '000', 'VND', '45000'],
  ['drops leading zeros', '0', '7', 'VND', '7'],
  ['deletes the last digit', '450', BACKSPACE_KEY, 'VND', '45'],
  ['starts a fraction with a zero', '', '.', 'USD', '0.'],
  ['ignores a second decimal separator', '1.2', '.', 'USD', '1.2'],
  ['ignores a third decimal in USD', '1.23', '0', 'USD', '1.23'],
  ['accepts a third decimal in KWD', '1.23', '4', 'KWD', '1.234'],
  ['ignores a digit above the amount limit', '999999999999', '9', 'VND', '999999999999'],
])('%s', (_, text, key, currency, expectedText) => {
  expect(applyKeypadKey(text, key, currency)).toBe(expectedText)
})

it.each([
  ['VND', '000'],
  ['USD', '.'],
])('gives %s the key %s', (currency, expectedKey) => {
  expect(listKeypadRows(currency).flat()).toContain(expectedKey)
})
