// The rows of the Tax Summary: category, revenue, rate and tax due.

import { sumBy } from './arithmetic'
import { getYear } from './businessDate'
import { addCategoryAmounts, sumCategories, sumRevenueByCategory } from './categoryAmounts'
import { addToTaxGroups, type DaySummary, type TaxGroup } from './daySummary'
import { TAX_CATEGORIES, type TaxCategory } from './fields'
import {
  getPitReductionKind,
  type HouseholdStatement,
  type StatementLine,
} from './householdStatement'
import type { HouseholdTaxRules } from './householdTaxRules'
import { getPriorRevenue, usesHouseholdTax } from './householdYear'
import type { Period } from './period'
import type { Store, TaxMethod } from './store'

export type HouseholdTaxKind = 'vat' | 'earlierVat' | 'pit'

/** A null figure does not apply to the row, or is not calculated. */
export type TaxRow = { revenue: number | null; rate: number | null; taxDue: number | null } & (
  | { kind: 'category' | HouseholdTaxKind; taxCategory: TaxCategory }
  | { kind: 'pitReduction' | 'pitReductionReversal' }
)

export type TaxSummary = {
  taxMethod: TaxMethod
  rows: TaxRow[]
  /** The period's revenue, `priorRevenue` included. */
  revenue: number
  priorRevenue: number
  /** Null for a household business in a day, in a month and in a year without rules. */
  taxDue: number | null
  statement: HouseholdStatement | null
}

function buildIncludedTaxSummary(days: readonly DaySummary[]): TaxSummary {
  const groups: TaxGroup[] = []
  for (const group of days.flatMap(({ taxGroups }) => taxGroups)) addToTaxGroups(groups, group)
  return {
    taxMethod: 'includedInPrice',
    rows: groups.map(({ taxCategory, revenue, taxRate, taxAmount }) => ({
      kind: 'category',
      taxCategory,
      revenue,
      rate: taxRate,
      taxDue: taxAmount,
    })),
    revenue: sumBy(groups, ({ revenue }) => revenue),
    priorRevenue: 0,
    taxDue: sumBy(groups, ({ taxAmount }) => taxAmount),
    statement: null,
  }
}

function listLineRows(line: StatementLine, rules: HouseholdTaxRules): TaxRow[] {
  const { taxCategory, earlierRevenue, earlierVat, pitBase, pit } = line
  const rate = rules.vatRates[taxCategory]
  const rows: TaxRow[] = [
    { kind: 'vat', taxCategory, revenue: line.revenue, rate, taxDue: line.vat },
  ]
  if (earlierRevenue > 0)
    rows.push({
      kind: 'earlierVat',
      taxCategory,
      revenue: earlierRevenue,
      rate,
      taxDue: earlierVat,
    })
  if (pit !== null) {
    const pitRate = rules.pitRates[taxCategory]
    rows.push({ kind: 'pit', taxCategory, revenue: pitBase, rate: pitRate, taxDue: pit })
  }
  return rows
}

function listStatementRows(statement: HouseholdStatement): TaxRow[] {
  const { lines, rules, pitReduction } = statement
  const rows = lines.flatMap((line) => listLineRows(line, rules))
  if (rules.pitReduction && pitReduction !== 0) {
    const kind = getPitReductionKind(statement)
    rows.push({ kind, revenue: null, rate: rules.pitReduction.percent, taxDue: -pitReduction })
  }
  return rows
}

export function buildTaxSummary(
  store: Store,
  period: Period,
  days: readonly DaySummary[],
  statement: HouseholdStatement | null,
): TaxSummary {
  if (!usesHouseholdTax(store, getYear(period.from))) return buildIncludedTaxSummary(days)
  const priorRevenue = getPriorRevenue(store, period)
  const revenueByCategory = addCategoryAmounts([sumRevenueByCategory(days), priorRevenue])
  const revenueRows = TAX_CATEGORIES.filter((category) => revenueByCategory[category] > 0).map(
    (taxCategory): TaxRow => ({
      kind: 'category',
      taxCategory,
      revenue: revenueByCategory[taxCategory],
      rate: null,
      taxDue: null,
    }),
  )
  return {
    taxMethod: 'vietnamHousehold',
    rows: statement ? listStatementRows(statement) : revenueRows,
    revenue: sumCategories(revenueByCategory),
    priorRevenue: sumCategories(priorRevenue),
    taxDue: statement?.totalDue ?? null,
    statement,
  }
}
