import * as fc from 'fast-check'
import { buildStore } from '../../testing/factories'
import { sumBy } from './arithmetic'
import { buildHouseholdStatement, getRequiredBook } from './householdStatement'
import { buildHouseholdYear, getYearPeriod } from './householdYear'

const FLAT_YEAR = Array(4).fill({ goods: 400_000_000 })

function buildYear(quarterRevenues, { year = 2027, expectsRevenueAboveThreshold = false } = {}) {
  const priorRevenue = Object.fromEntries(
    quarterRevenues.map((revenue, index) => [
      `${year}-Q${index + 1}`,
      { goods: 0, food: 0, service: 0, ...revenue },
    ]),
  )
  const taxYears = { [year]: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold } }
  return buildHouseholdYear(buildStore({ priorRevenue, taxYears }), year, [])
}

function listQuarterStatements(householdYear, previousYearRevenue = 0) {
  return householdYear.quarters.map(({ period }) =>
    buildHouseholdStatement(householdYear, period, previousYearRevenue),
  )
}

test('charges each quarter the increase in year-to-date tax', () => {
  const statements = listQuarterStatements(buildYear(FLAT_YEAR))
  expect(statements.map(({ totalDue }) => totalDue)).toEqual([0, 0, 12_700_000, 5_400_000])
})

test('separates the VAT on earlier quarters in the crossing quarter only', () => {
  const [, , third, fourth] = listQuarterStatements(buildYear(FLAT_YEAR))
  expect(third.lines).toMatchObject([
    { vat: 4_000_000, earlierRevenue: 800_000_000, earlierVat: 8_000_000 },
  ])
  expect(fourth.lines).toMatchObject([{ vat: 4_000_000, earlierRevenue: 0, earlierVat: 0 }])
})

test('lists a category that earned only before the crossing quarter', () => {
  const [, second] = listQuarterStatements(
    buildYear([{ food: 100_000_000 }, { goods: 950_000_000 }]),
  )
  expect(second.lines[1]).toMatchObject({ taxCategory: 'food', revenue: 0, earlierVat: 3_000_000 })
})

test('charges VAT from the first quarter when the store expects to exceed the threshold', () => {
  const statements = listQuarterStatements(
    buildYear(FLAT_YEAR, { expectsRevenueAboveThreshold: true }),
  )
  expect(statements.map(({ totalDue }) => totalDue)).toEqual([
    4_000_000, 4_000_000, 4_700_000, 5_400_000,
  ])
})

test('requires S2a-HKD from the crossing quarter', () => {
  const books = listQuarterStatements(buildYear(FLAT_YEAR)).map(getRequiredBook)
  expect(books).toEqual(['S1a-HKD', 'S1a-HKD', 'S2a-HKD', 'S2a-HKD'])
})

test('accumulates the deduction up to its yearly limit', () => {
  const deductions = listQuarterStatements(buildYear(FLAT_YEAR)).map(
    ({ deductionUsed }) => deductionUsed,
  )
  expect(deductions).toEqual([400_000_000, 800_000_000, 1_000_000_000, 1_000_000_000])
})

test('reverses the PIT reduction in the quarter that exceeds 10 billion', () => {
  const [first, second] = listQuarterStatements(buildYear([{ goods: 9e9 }, { goods: 2e9 }]))
  expect([first.pitReduction, second.pitReduction]).toEqual([12_000_000, -12_000_000])
})

test('gives VAT and no PIT after a year above 3 billion', () => {
  const [, , third] = listQuarterStatements(buildYear(FLAT_YEAR), 3_000_000_001)
  expect(third).toMatchObject({
    lines: [{ pit: null }],
    totalPit: null,
    pitReduction: 0,
    totalDue: 12_000_000,
  })
})

test('gives PIT after a year of exactly 3 billion', () => {
  const [, , third] = listQuarterStatements(buildYear(FLAT_YEAR), 3_000_000_000)
  expect(third.totalPit).toBe(700_000)
})

test('has no statement for a year before 2026', () => {
  expect(listQuarterStatements(buildYear(FLAT_YEAR, { year: 2025 }))).toEqual([
    null,
    null,
    null,
    null,
  ])
})

test('charges the four quarters the same total as the year', () => {
  const amount = fc.oneof(fc.constant(0), fc.nat(400_000_000), fc.nat(2_000_000_000))
  const quarter = fc.record({ goods: amount, food: amount, service: amount })
  fc.assert(
    fc.property(fc.array(quarter, { minLength: 4, maxLength: 4 }), (quarterRevenues) => {
      const householdYear = buildYear(quarterRevenues)
      expect(sumBy(listQuarterStatements(householdYear), ({ totalDue }) => totalDue)).toBe(
        buildHouseholdStatement(householdYear, getYearPeriod(2027), 0).totalDue,
      )
    }),
  )
})
