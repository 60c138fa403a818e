import { addDays, getBusinessDate, moveToBusinessDate } from './businessDate'

test('a sale at 17:30 UTC on 31 December is on 1 January in Ho Chi Minh City', () => {
  expect(getBusinessDate(Date.parse('2026-12-31T17:30Z'), 'Asia/Ho_Chi_Minh')).toBe('2027-01-01')
})

test('a sale at 03:00 UTC on 1 January is on 31 December in Chicago', () => {
  expect(getBusinessDate(Date.parse('2027-01-01T03:00Z'), 'America/Chicago')).toBe('2026-12-31')
})

test('adding a day crosses a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29')
})

test('an instant just after midnight moves to the chosen day across a daylight saving change', () => {
  const summerInstant = Date.parse('2027-07-01T00:10+01:00')
  const moved = moveToBusinessDate(summerInstant, '2027-01-15', 'Europe/London')
  expect(getBusinessDate(moved, 'Europe/London')).toBe('2027-01-15')
})
