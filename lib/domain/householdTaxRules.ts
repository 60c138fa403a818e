// The rates, thresholds and reductions of Vietnamese household business tax, by year.
// docs/vietnam-tax.md names their sources.

import type { TaxCategory } from './fields'

export type HouseholdTaxRules = {
  /** Yearly revenue up to and including this amount owes no tax. */
  threshold: number
  vatRates: Record<TaxCategory, number>
  pitRates: Record<TaxCategory, number>
  /** Yearly revenue that is exempt from personal income tax (PIT). */
  pitDeduction: number
  /** `percent` of PIT is waived while the year's revenue is at most `maxRevenue`. */
  pitReduction: { percent: number; maxRevenue: number } | null
  /** After a year with more revenue than this, PIT is due on profit, which is not calculated. */
  maxRevenueForPitOnRevenue: number
}

const RULES_2026: HouseholdTaxRules = {
  threshold: 1_000_000_000,
  vatRates: { goods: 1, service: 5, food: 3 },
  pitRates: { goods: 0.5, service: 2, food: 1.5 },
  pitDeduction: 1_000_000_000,
  pitReduction: { percent: 30, maxRevenue: 10_000_000_000 },
  maxRevenueForPitOnRevenue: 3_000_000_000,
}

/** Newest first. An entry applies until the `fromYear` of the entry above it. */
const RULES_BY_YEAR = [
  { fromYear: 2028, rules: { ...RULES_2026, pitReduction: null } },
  { fromYear: 2026, rules: RULES_2026 },
]

/** The categories in the order of their lines on form 01/CNKD. */
export const FORM_CATEGORIES: readonly TaxCategory[] = ['goods', 'service', 'food']

/** Each category's line on form 01/CNKD, in the form's own words. */
export const FORM_LINES: Record<TaxCategory, { code: string; name: string }> = {
  goods: { code: '(a)', name: 'Phân phối, cung cấp hàng hóa' },
  service: { code: '(b)', name: 'Dịch vụ, xây dựng không bao thầu nguyên vật liệu' },
  food: {
    code: '(d)',
    name: 'Sản xuất, vận tải, dịch vụ có gắn với hàng hóa, xây dựng có bao thầu nguyên vật liệu',
  },
}

/** Returns null for a year before the first entry. */
export function getHouseholdTaxRules(year: number): HouseholdTaxRules | null {
  return RULES_BY_YEAR.find(({ fromYear }) => fromYear <= year)?.rules ?? null
}
