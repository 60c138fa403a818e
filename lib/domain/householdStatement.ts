// The household tax of a quarter or a year: the year-to-date tax at its end, less that at its start.

import { calculatePercentage, sumBy } from './arithmetic'
import { addDays } from './businessDate'
import { sumCategories } from './categoryAmounts'
import type { TaxCategory } from './fields'
import { calculateHouseholdTax, calculatePitBase, isLiableForTax } from './householdTax'
import { FORM_CATEGORIES, getHouseholdTaxRules, type HouseholdTaxRules } from './householdTaxRules'
import { getYearToDateInput, type HouseholdYear } from './householdYear'
import type { Period } from './period'

export type StatementLine = {
  taxCategory: TaxCategory
  revenue: number
  vat: number
  /** In the quarter that crosses the threshold: the earlier quarters' revenue, and its VAT. */
  earlierRevenue: number
  earlierVat: number
  /** The revenue that PIT applies to, after the deduction. */
  pitBase: number
  /** Before the reduction. Null when PIT is due on profit. */
  pit: number | null
}

export type HouseholdStatement = {
  rules: HouseholdTaxRules
  yearToDateRevenue: number
  /** As at the end of the period. */
  isLiable: boolean
  /** The categories that have revenue or tax, in the order of form 01/CNKD. */
  lines: StatementLine[]
  /** Negative in the period in which revenue outgrows the reduction, which is then taken back. */
  pitReduction: number
  /** From 1 January. */
  deductionUsed: number
  totalVat: number
  /** After the reduction. Null when PIT is due on profit. */
  totalPit: number | null
  totalDue: number
}

export const BOOK_FORMS = ['S1a-HKD', 'S2a-HKD'] as const

export type BookForm = (typeof BOOK_FORMS)[number]

export function getRequiredBook({ isLiable }: HouseholdStatement): BookForm {
  return isLiable ? 'S2a-HKD' : 'S1a-HKD'
}

export function getPitReductionKind({ pitReduction }: HouseholdStatement) {
  return pitReduction > 0 ? 'pitReduction' : 'pitReductionReversal'
}

/** `period` is a quarter or the whole of `householdYear`. Returns null for a year without rules. */
export function buildHouseholdStatement(
  householdYear: HouseholdYear,
  period: Period,
  previousYearRevenue: number,
): HouseholdStatement | null {
  const rules = getHouseholdTaxRules(householdYear.year)
  if (!rules) return null
  const start = getYearToDateInput(householdYear, addDays(period.from, -1))
  const end = getYearToDateInput(householdYear, period.to)
  const startTax = calculateHouseholdTax(start)
  const endTax = calculateHouseholdTax(end)
  const startPitBase = calculatePitBase(rules, start.revenueByCategory)
  const endPitBase = calculatePitBase(rules, end.revenueByCategory)
  const isLiable = isLiableForTax(end)
  const crossesThreshold = isLiable && !isLiableForTax(start)
  const isPitOnProfit = previousYearRevenue > rules.maxRevenueForPitOnRevenue

  const lines = FORM_CATEGORIES.map((category): StatementLine => {
    const earlierRevenue = crossesThreshold ? start.revenueByCategory[category] : 0
    const earlierVat = calculatePercentage(earlierRevenue, rules.vatRates[category])
    return {
      taxCategory: category,
      revenue: end.revenueByCategory[category] - start.revenueByCategory[category],
      vat: endTax.vatByCategory[category] - startTax.vatByCategory[category] - earlierVat,
      earlierRevenue,
      earlierVat,
      pitBase: endPitBase[category] - startPitBase[category],
      pit: isPitOnProfit ? null : endTax.pitByCategory[category] - startTax.pitByCategory[category],
    }
  }).filter(({ revenue, earlierRevenue, pit }) => revenue > 0 || earlierRevenue > 0 || !!pit)

  const yearToDateRevenue = sumCategories(end.revenueByCategory)
  const pitReduction = isPitOnProfit ? 0 : endTax.pitReduction - startTax.pitReduction
  const totalVat = sumBy(lines, ({ vat, earlierVat }) => vat + earlierVat)
  const totalPit = isPitOnProfit ? null : sumBy(lines, ({ pit }) => pit ?? 0) - pitReduction
  return {
    rules,
    yearToDateRevenue,
    isLiable,
    lines,
    pitReduction,
    deductionUsed: yearToDateRevenue - sumCategories(endPitBase),
    totalVat,
    totalPit,
    totalDue: totalVat + (totalPit ?? 0),
  }
}
