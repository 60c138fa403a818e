// A reference model of household tax for 2026 onwards. It shares no code with lib/domain.

type CategoryRevenue = { goods: number; food: number; service: number }
type ModelYear = {
  year: number
  quarters: CategoryRevenue[]
  expectsRevenueAboveThreshold: boolean
  previousYearRevenue: number
}

const BILLION = 1_000_000_000
/** Rates in thousandths, highest PIT rate first. */
const RATES = [
  { category: 'service', vat: 50, pit: 20 },
  { category: 'food', vat: 30, pit: 15 },
  { category: 'goods', vat: 10, pit: 5 },
] as const

const applyRate = (amount: number, thousandths: number) =>
  Math.floor((amount * thousandths + 500) / 1000)

function sumRevenue(quarters: CategoryRevenue[]): number {
  return quarters.reduce((sum, { goods, food, service }) => sum + goods + food + service, 0)
}

function calculateYearToDate(model: ModelYear, quarterCount: number) {
  const quarters = model.quarters.slice(0, quarterCount)
  const revenue = sumRevenue(quarters)
  const tax = { revenue, vat: 0, pit: 0 }
  if (revenue <= BILLION && !model.expectsRevenueAboveThreshold) return tax
  let deduction = BILLION
  for (const { category, vat, pit } of RATES) {
    const amount = quarters.reduce((sum, quarter) => sum + quarter[category], 0)
    tax.vat += applyRate(amount, vat)
    tax.pit += applyRate(Math.max(0, amount - deduction), pit)
    deduction = Math.max(0, deduction - amount)
  }
  if (model.year <= 2027 && revenue <= 10 * BILLION) tax.pit -= applyRate(tax.pit, 300)
  return tax
}

/** Quarters are numbered from 1, and both are included. `pit` is null when it is due on profit. */
export function calculateModelTax(model: ModelYear, firstQuarter: number, lastQuarter: number) {
  const start = calculateYearToDate(model, firstQuarter - 1)
  const end = calculateYearToDate(model, lastQuarter)
  const vat = end.vat - start.vat
  const pit = model.previousYearRevenue > 3 * BILLION ? null : end.pit - start.pit
  return { revenue: end.revenue - start.revenue, vat, pit, totalDue: vat + (pit ?? 0) }
}
