// One amount for each tax category.

import { sumBy } from './arithmetic'
import type { DaySummary } from './daySummary'
import { mapCategories, TAX_CATEGORIES, type TaxCategory } from './fields'

export type CategoryAmounts = Record<TaxCategory, number>

export function addCategoryAmounts(addends: readonly CategoryAmounts[]): CategoryAmounts {
  return mapCategories((category) => sumBy(addends, (addend) => addend[category]))
}

export function sumCategories(amounts: CategoryAmounts): number {
  return sumBy(TAX_CATEGORIES, (category) => amounts[category])
}

export function sumRevenueByCategory(summaries: readonly DaySummary[]): CategoryAmounts {
  const amounts = mapCategories(() => 0)
  for (const { taxGroups } of summaries) {
    for (const { taxCategory, revenue } of taxGroups) amounts[taxCategory] += revenue
  }
  return amounts
}
