import { getPeriod } from '../domain/period'
import { createFormatter } from './formatter'

const VIETNAM = { currency: 'VND', timeZone: 'Asia/Ho_Chi_Minh' }

test.each([
  ['en', '1,250,000\u00a0₫'],
  ['vi', '1.250.000\u00a0₫'],
])('đồng in %s are written %s', (language, expected) => {
  expect(createFormatter(language, VIETNAM).formatMoney(1_250_000)).toBe(expected)
})

test('dollars keep their two decimals', () => {
  expect(createFormatter('en', { ...VIETNAM, currency: 'USD' }).formatMoney(-123_450)).toBe(
    '−$1,234.50',
  )
})

test.each([
  ['en', '11 Jan 2027, 09:41'],
  ['vi', '11/01/2027, 09:41'],
])('an instant in %s is written %s in the time zone of the store', (language, expected) => {
  expect(createFormatter(language, VIETNAM).formatDateTime(Date.parse('2027-01-11T02:41Z'))).toBe(
    expected,
  )
})

test('a quarter is named in Vietnamese', () => {
  expect(createFormatter('vi', VIETNAM).formatPeriod(getPeriod('quarter', '2027-08-01'))).toBe(
    'Quý 3/2027',
  )
})
