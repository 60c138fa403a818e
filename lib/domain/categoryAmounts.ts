// One amount for each tax category.

import { sumBy } from './arithmetic'
import type { DaySummary } from './daySummary'
import { TAX_CATEGORIES, type TaxCategory } from './fields'

export type CategoryAmounts = Record<TaxCategory, number>

export function buildCategoryAmounts(
  getAmount: (category: TaxCategory) => number,
): CategoryAmounts {
  return { goods: getAmount('goods'), food: getAmount('food'), service: getAmount('service') }
}

export function addCategoryAmounts(addends: readonly CategoryAmounts[]): CategoryAmounts {
  return buildCategoryAmounts((category) => sumBy(addends, (addend) => addend[category]))
}

export function sumCategories(amounts: CategoryAmounts): number {
  return sumBy(TAX_CATEGORIES, (category) => amounts[category])
}

export function sumRevenueByCategory(summaries: readonly DaySummary[]): CategoryAmounts {
  const amounts = buildCategoryAmounts(() => 0)
  for (const { taxGroups } of summaries) {
    for (const { taxCategory, revenue } of taxGroups) amounts[taxCategory] += revenue
  }
  return amounts
}
