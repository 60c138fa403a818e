import { getPresetRange } from './salesLogDays'

test.each([
  ['today', '2027-01-01', '2027-01-01', '2027-01-01'],
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['thisWeek', '2027-01-11', '2027-01-11', '2027-01-11'],
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
] as const)('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toMatchObject({ from, to })
})
