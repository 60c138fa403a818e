import {
  parseMoneyInput,
  parsePercentInput,
  parseQuantityInput,
  parseSignedQuantityInput,
} from './amountInput'

test.each([
  ['11.000', 'VND', 11000],
  ['11,000', 'VND', 11000],
  ['11 000', 'VND', 11000],
  ['11.000 ₫', 'VND', 11000],
  ['11.000\u00a0₫', 'VND', 11000],
  ['11000đ', 'VND', 11000],
  [' 1.250.000 vnd ', 'VND', 1250000],
  ['11000.00', 'VND', 11000],
  ['１１０００', 'VND', 11000],
  ['0', 'VND', 0],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'USD', 123450],
  ['1234,5', 'USD', 123450],
  ['$1,234', 'USD', 123400],
  ['12,50 US$', 'USD', 1250],
  ['11.000 dong', 'VND', 11000],
  ['\u200e11.000', 'VND', 11000],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  ["1'234.50", 'CHF', 123450],
  ['1,00,000.50', 'INR', 10000050],
  ['1.250', 'KWD', 1250],
  ['1,000.250', 'KWD', 1000250],
])('reads %j in %s as %d minor units', (text, currency, expected) => {
  expect(parseMoneyInput(text, currency)).toBe(expected)
})

test.each([
  ['11.5', 'VND'],
  ['11.50', 'VND'],
  ['11.00', 'VND'],
  ['11.0', 'VND'],
  ['11.0000', 'VND'],
  ['1000.000', 'VND'],
  ['1.2.3', 'USD'],
  ['0.125', 'USD'],
  ['1,23,4', 'USD'],
  ['abc', 'USD'],
  ['-5', 'USD'],
  ['1e3', 'USD'],
  ['', 'USD'],
  ['.', 'USD'],
  ['9'.repeat(20), 'USD'],
])('rejects %j as an amount in %s', (text, currency) => {
  expect(parseMoneyInput(text, currency)).toBeNull()
})

test.each([
  ['1,5', 1500],
  ['1.5', 1500],
  ['1.000', 1000],
  [' 2 ', 2000],
  ['.255', 255],
])('reads the quantity %j as %d thousandths', (text, expected) => {
  expect(parseQuantityInput(text)).toBe(expected)
})

test.each(['', 'abc', '-5', '1,000.5', '1 000', '0.0001'])('rejects the quantity %j', (text) => {
  expect(parseQuantityInput(text)).toBeNull()
})

test.each(['-2,5', '−2.5'])('reads the sign of the quantity %j', (text) => {
  expect(parseSignedQuantityInput(text)).toBe(-2500)
})

test('reads a percentage with its sign', () => {
  expect(parsePercentInput('8,875 %')).toBe(8.875)
})
