import { calculateHouseholdTax } from './householdTax'

const NO_AMOUNTS = { goods: 0, food: 0, service: 0 }

function calculateTax(revenue, { year = 2027, expectsRevenueAboveThreshold = false } = {}) {
  const revenueByCategory = { ...NO_AMOUNTS, ...revenue }
  return calculateHouseholdTax({ year, revenueByCategory, expectsRevenueAboveThreshold })
}

function buildTax({ vat = {}, pit = {}, pitReduction = 0, totalDue = 0 } = {}) {
  return {
    vatByCategory: { ...NO_AMOUNTS, ...vat },
    pitByCategory: { ...NO_AMOUNTS, ...pit },
    pitReduction,
    totalDue,
  }
}

test('exempts revenue at the threshold', () => {
  expect(calculateTax({ goods: 1_000_000_000 })).toEqual(buildTax())
})

test('charges VAT on all revenue from one đồng above the threshold', () => {
  expect(calculateTax({ goods: 1_000_000_001 }).totalDue).toBe(10_000_000)
})

test('charges PIT only on the revenue above the deduction', () => {
  expect(calculateTax({ goods: 1_200_000_000 })).toEqual(
    buildTax({
      vat: { goods: 12_000_000 },
      pit: { goods: 1_000_000 },
      pitReduction: 300_000,
      totalDue: 12_700_000,
    }),
  )
})

test('takes the deduction from the highest PIT rate first', () => {
  expect(calculateTax({ goods: 900_000_000, food: 600_000_000, service: 100_000_000 })).toEqual(
    buildTax({
      vat: { goods: 9_000_000, food: 18_000_000, service: 5_000_000 },
      pit: { goods: 3_000_000 },
      pitReduction: 900_000,
      totalDue: 34_100_000,
    }),
  )
})

test('charges VAT below the threshold when the store expects to exceed it', () => {
  expect(calculateTax({ food: 400_000_000 }, { expectsRevenueAboveThreshold: true })).toEqual(
    buildTax({ vat: { food: 12_000_000 }, totalDue: 12_000_000 }),
  )
})

test('reduces PIT at exactly 10 billion', () => {
  expect(calculateTax({ goods: 10_000_000_000 }).pitReduction).toBe(13_500_000)
})

test('ends the PIT reduction above 10 billion', () => {
  expect(calculateTax({ goods: 10_000_000_001 })).toEqual(
    buildTax({ vat: { goods: 100_000_000 }, pit: { goods: 45_000_000 }, totalDue: 145_000_000 }),
  )
})

test('ends the PIT reduction after 2027', () => {
  expect(calculateTax({ goods: 1_200_000_000 }, { year: 2028 })).toEqual(
    buildTax({ vat: { goods: 12_000_000 }, pit: { goods: 1_000_000 }, totalDue: 13_000_000 }),
  )
})

test('charges nothing for a year before 2026', () => {
  expect(calculateTax({ goods: 5_000_000_000 }, { year: 2025 })).toEqual(buildTax())
})
