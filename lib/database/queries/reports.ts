// Reads reports. They use summaries and never invoices, so their cost grows with days only.

import { getYear, type DateRange } from '../../domain/businessDate'
import { buildHouseholdStatement, type HouseholdStatement } from '../../domain/householdStatement'
import {
  buildHouseholdOutlook,
  buildHouseholdYear,
  getYearRevenue,
  listOpenTaxYears,
  usesHouseholdTax,
  type HouseholdOutlook,
  type HouseholdYear,
} from '../../domain/householdYear'
import type { Period } from '../../domain/period'
import type { Product } from '../../domain/product'
import { buildReport, type Report } from '../../domain/report'
import { compareText } from '../../domain/searchText'
import type { Store } from '../../domain/store'
import type { Reader } from '../transaction'
import { readProduct } from './products'
import { readStore } from './store'
import {
  readDaySummaries,
  readMonthSummaries,
  readProductSales,
  type ProductSalesTotal,
} from './summaries'

/** `product` is null while its record has not reached this device. */
export type BestSeller = ProductSalesTotal & { product: Product | null }

const BEST_SELLER_COUNT = 10

async function readHouseholdYear(
  reader: Reader,
  store: Store,
  year: number,
): Promise<HouseholdYear> {
  return buildHouseholdYear(store, year, await readMonthSummaries(reader, year))
}

async function readHouseholdStatement(
  reader: Reader,
  store: Store,
  period: Period,
): Promise<HouseholdStatement | null> {
  const year = getYear(period.from)
  const isTaxPeriod = period.type === 'quarter' || period.type === 'year'
  if (!isTaxPeriod || !usesHouseholdTax(store, year)) return null
  const householdYear = await readHouseholdYear(reader, store, year)
  const previousYear = await readHouseholdYear(reader, store, year - 1)
  return buildHouseholdStatement(householdYear, period, getYearRevenue(previousYear))
}

export async function readReport(reader: Reader, period: Period): Promise<Report> {
  const store = await readStore(reader)
  const days = await readDaySummaries(reader, period)
  return buildReport(store, period, days, await readHouseholdStatement(reader, store, period))
}

/** Reads no summary for a store that does not use household tax. */
export async function readHouseholdOutlook(
  reader: Reader,
  today: string,
): Promise<HouseholdOutlook> {
  const store = await readStore(reader)
  const openYears = []
  for (const year of listOpenTaxYears(store, today)) {
    openYears.push(await readHouseholdYear(reader, store, year))
  }
  return buildHouseholdOutlook(openYears, today)
}

/** Returns the products with the most revenue in `range`, highest first. */
export async function readBestSellers(reader: Reader, range: DateRange): Promise<BestSeller[]> {
  const topSales = (await readProductSales(reader, range))
    .sort((a, b) => b.revenue - a.revenue || compareText(a.productId, b.productId))
    .slice(0, BEST_SELLER_COUNT)
  const bestSellers = []
  for (const sales of topSales) {
    const view = await readProduct(reader, sales.productId)
    bestSellers.push({ ...sales, product: view?.product ?? null })
  }
  return bestSellers
}
