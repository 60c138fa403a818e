// One year of a household business: its revenue by quarter, and the filings that follow from it.

import { addDays, getYear } from './businessDate'
import {
  addCategoryAmounts,
  sumCategories,
  sumRevenueByCategory,
  type CategoryAmounts,
} from './categoryAmounts'
import type { DaySummary } from './daySummary'
import { isLiableForTax, type HouseholdTaxInput } from './householdTax'
import { getHouseholdTaxRules } from './householdTaxRules'
import { getPeriod, getPeriodCode, listPeriods, type Period } from './period'
import { getTaxYear, type Store } from './store'

export type HouseholdYear = {
  year: number
  expectsRevenueAboveThreshold: boolean
  /** `revenue` is what the app recorded plus what the Owner entered. */
  quarters: { period: Period; revenue: CategoryAmounts }[]
}

/** For a quarter this is form 01/CNKD. For a year it is the notice of the year's revenue. */
export type Filing = { period: Period; dueDate: string }

export type ThresholdAlert = { revenue: number; threshold: number }

export type HouseholdOutlook = {
  nextFiling: Filing | null
  /** This year's revenue, once it is near or above the threshold. */
  thresholdAlert: ThresholdAlert | null
}

export const THRESHOLD_ALERT_PERCENT = 80

export function getYearPeriod(year: number): Period {
  return getPeriod('year', `${year}-01-01`)
}

export function listStartedQuarters(year: number, today: string): Period[] {
  return listPeriods('quarter', getYearPeriod(year)).filter(({ from }) => from <= today)
}

export function usesHouseholdTax(store: Store, year: number): boolean {
  return getTaxYear(store, year).taxMethod === 'vietnamHousehold'
}

/** Statutory tax exists for quarters and years. A day or a month belongs to its quarter. */
export function getTaxPeriod(period: Period): Period {
  return period.type === 'year' ? period : getPeriod('quarter', period.from)
}

/** Returns the revenue that the Owner entered for the quarters that lie wholly in `period`. */
export function getPriorRevenue(store: Store, period: Period): CategoryAmounts {
  return addCategoryAmounts(
    listPeriods('quarter', period)
      .filter(({ from, to }) => period.from <= from && to <= period.to)
      .flatMap((quarter) => store.priorRevenue[getPeriodCode(quarter)] ?? []),
  )
}

export function buildHouseholdYear(
  store: Store,
  year: number,
  days: readonly (DaySummary & { date: string })[],
): HouseholdYear {
  const quarters = listPeriods('quarter', getYearPeriod(year)).map((period) => {
    const quarterDays = days.filter(({ date }) => period.from <= date && date <= period.to)
    const revenue = addCategoryAmounts([
      sumRevenueByCategory(quarterDays),
      getPriorRevenue(store, period),
    ])
    return { period, revenue }
  })
  const { expectsRevenueAboveThreshold } = getTaxYear(store, year)
  return { year, expectsRevenueAboveThreshold, quarters }
}

/** Returns the tax input of the quarters that end on or before `date`. */
export function getYearToDateInput(
  { quarters, ...settings }: HouseholdYear,
  date: string,
): HouseholdTaxInput {
  const endedQuarters = quarters.filter(({ period }) => period.to <= date)
  return {
    ...settings,
    revenueByCategory: addCategoryAmounts(endedQuarters.map(({ revenue }) => revenue)),
  }
}

export function getYearRevenue({ quarters }: HouseholdYear): number {
  return sumCategories(addCategoryAmounts(quarters.map(({ revenue }) => revenue)))
}

/** A filing is due on the last day of the month after its period. */
export function getDueDate(period: Period): string {
  return getPeriod('month', addDays(period.to, 1)).to
}

/** Returns the year's filings, earliest first, assuming no further revenue. */
function listFilings(householdYear: HouseholdYear): Filing[] {
  if (!getHouseholdTaxRules(householdYear.year)) return []
  const liableQuarters = householdYear.quarters
    .map(({ period }) => period)
    .filter(({ to }) => isLiableForTax(getYearToDateInput(householdYear, to)))
  const periods = liableQuarters.length > 0 ? liableQuarters : [getYearPeriod(householdYear.year)]
  return periods.map((period) => ({ period, dueDate: getDueDate(period) }))
}

/** Returns the household tax years whose filings can fall due on or after `today`, oldest first. */
export function listOpenTaxYears(store: Store, today: string): number[] {
  const year = getYear(today)
  return [year - 1, year].filter(
    (openYear) => usesHouseholdTax(store, openYear) && today <= getDueDate(getYearPeriod(openYear)),
  )
}

function getThresholdAlert(householdYear: HouseholdYear): ThresholdAlert | null {
  const rules = getHouseholdTaxRules(householdYear.year)
  const revenue = getYearRevenue(householdYear)
  if (!rules || revenue * 100 < rules.threshold * THRESHOLD_ALERT_PERCENT) return null
  return { revenue, threshold: rules.threshold }
}

/** `openYears` holds the years of `listOpenTaxYears`. */
export function buildHouseholdOutlook(openYears: HouseholdYear[], today: string): HouseholdOutlook {
  const currentYear = openYears.find(({ year }) => year === getYear(today))
  return {
    nextFiling: openYears.flatMap(listFilings).find(({ dueDate }) => dueDate >= today) ?? null,
    thresholdAlert: currentYear ? getThresholdAlert(currentYear) : null,
  }
}

/** Rounds down, so that 100 is never shown below the threshold. */
export function calculateThresholdPercent(revenue: number, threshold: number): number {
  return Math.floor((revenue * 100) / threshold)
}
