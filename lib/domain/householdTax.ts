// The VAT and personal income tax (PIT) of a Vietnamese household business on year-to-date revenue.

import { calculatePercentage } from './arithmetic'
import { sumCategories, type CategoryAmounts } from './categoryAmounts'
import { mapCategories, TAX_CATEGORIES } from './fields'
import { getHouseholdTaxRules, type HouseholdTaxRules } from './householdTaxRules'

export type HouseholdTaxInput = {
  year: number
  /** From 1 January. */
  revenueByCategory: CategoryAmounts
  expectsRevenueAboveThreshold: boolean
}

export type HouseholdTax = {
  vatByCategory: CategoryAmounts
  /** Before `pitReduction`. */
  pitByCategory: CategoryAmounts
  pitReduction: number
  totalDue: number
}

/** A liable store owes VAT on all of the year's revenue, keeps book S2a-HKD and files each quarter. */
export function isLiableForTax(input: HouseholdTaxInput): boolean {
  const rules = getHouseholdTaxRules(input.year)
  if (!rules) return false
  return (
    input.expectsRevenueAboveThreshold || sumCategories(input.revenueByCategory) > rules.threshold
  )
}

/** Returns the revenue left after the deduction, which goes to the highest PIT rate first. */
export function calculatePitBase(
  { pitDeduction, pitRates }: HouseholdTaxRules,
  revenueByCategory: CategoryAmounts,
): CategoryAmounts {
  const pitBase = { ...revenueByCategory }
  let remainingDeduction = pitDeduction
  for (const category of [...TAX_CATEGORIES].sort((a, b) => pitRates[b] - pitRates[a])) {
    const deduction = Math.min(remainingDeduction, pitBase[category])
    pitBase[category] -= deduction
    remainingDeduction -= deduction
  }
  return pitBase
}

function applyRates(amounts: CategoryAmounts, rates: CategoryAmounts): CategoryAmounts {
  return mapCategories((category) => calculatePercentage(amounts[category], rates[category]))
}

function getReductionPercent({ pitReduction }: HouseholdTaxRules, revenue: number): number {
  return pitReduction && revenue <= pitReduction.maxRevenue ? pitReduction.percent : 0
}

/** Every amount is 0 for a store that is not liable and for a year without rules. */
export function calculateHouseholdTax(input: HouseholdTaxInput): HouseholdTax {
  const { year, revenueByCategory } = input
  const rules = getHouseholdTaxRules(year)
  if (!rules || !isLiableForTax(input)) {
    return {
      vatByCategory: mapCategories(() => 0),
      pitByCategory: mapCategories(() => 0),
      pitReduction: 0,
      totalDue: 0,
    }
  }
  const vatByCategory = applyRates(revenueByCategory, rules.vatRates)
  const pitByCategory = applyRates(calculatePitBase(rules, revenueByCategory), rules.pitRates)
  const pit = sumCategories(pitByCategory)
  const pitReduction = calculatePercentage(
    pit,
    getReductionPercent(rules, sumCategories(revenueByCategory)),
  )
  const totalDue = sumCategories(vatByCategory) + pit - pitReduction
  return { vatByCategory, pitByCategory, pitReduction, totalDue }
}
