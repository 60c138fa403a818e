import { listCashSuggestions } from './cashSuggestions'

test.each([
  [88_000, 'VND', [100_000, 200_000]],
  [6000, 'VND', [10_000, 20_000]],
  [22_000, 'VND', [30_000, 50_000]],
  [127_000, 'VND', [150_000, 200_000]],
  [1234, 'USD', [1500, 2000]],
  [640, 'JPY', [1000, 5000]],
])('rounds %d %s up to whole banknotes', (total, currency, expected) => {
  expect(listCashSuggestions(total, currency)).toEqual(expected)
})

test('does not suggest the exact total', () => {
  expect(listCashSuggestions(100_000, 'VND')).toEqual([200_000, 500_000])
})

test('suggests nothing for a total far above the largest banknote', () => {
  expect(listCashSuggestions(25_300_000, 'VND')).toEqual([])
})
