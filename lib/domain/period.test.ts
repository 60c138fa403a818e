import { getNextPeriod, getPeriod, getPreviousPeriod } from './period'

test.each([
  ['day', '2028-02-10', '2028-02-10'],
  ['month', '2028-02-01', '2028-02-29'],
  ['quarter', '2028-01-01', '2028-03-31'],
  ['year', '2028-01-01', '2028-12-31'],
])('the %s of 10 February 2028 runs from %s to %s', (type, from, to) => {
  expect(getPeriod(type, '2028-02-10')).toEqual({ type, from, to })
})

test('the quarter before the first is the fourth of the previous year', () => {
  expect(getPreviousPeriod(getPeriod('quarter', '2027-01-11')).from).toBe('2026-10-01')
})

test('the month after December is January', () => {
  expect(getNextPeriod(getPeriod('month', '2026-12-31')).from).toBe('2027-01-01')
})
