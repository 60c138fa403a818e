import * as fc from 'fast-check'
import { listSheetRows, loadWorkbook } from '../../testing/exportedWorkbook'
import { calculateModelTax } from '../../testing/householdTaxModel'
import { addSale } from '../../testing/reportFixtures'
import { runExport } from '../../testing/runExport'
import { openTestStore } from '../../testing/testStore'
import { updateStoreSettings } from '../commands/storeSettings'
import { readReport } from '../database/queries/reports'
import { getPeriod } from '../domain/period'

const RUN_COUNT = Number(process.env.TAX_RUNS ?? 10)
const QUARTER_DATES = ['03-31', '04-01', '09-30', '12-31']

const amounts = fc.oneof(
  { weight: 4, arbitrary: fc.constant(0) },
  { weight: 4, arbitrary: fc.noBias(fc.integer({ min: 1, max: 200_000_000 })) },
  fc.constantFrom(250_000_000, 1_000_000_000, 3_000_000_000),
)
const quarterRevenues = fc.array(fc.record({ goods: amounts, food: amounts, service: amounts }), {
  minLength: 4,
  maxLength: 4,
})
const scenarios = fc.record({
  year: fc.integer({ min: 2026, max: 2028 }),
  recorded: quarterRevenues,
  entered: fc.oneof(fc.constant([]), quarterRevenues),
  previousYearSale: fc.constantFrom(1, 1_500_000_000),
  previousYearEntered: fc.constantFrom(0, 1_500_000_000, 1_500_000_001),
  expectsRevenueAboveThreshold: fc.boolean(),
  initialTaxMethod: fc.constantFrom('includedInPrice', 'vietnamHousehold'),
  quarter: fc.option(fc.integer({ min: 1, max: 4 })),
})

/** Sells under the initial method, and then chooses household tax for `year` alone. */
async function openScenarioStore(scenario) {
  const { year, initialTaxMethod, expectsRevenueAboveThreshold } = scenario
  const getNow = () => Date.parse('2029-06-01')
  const context = await openTestStore({ store: { initialTaxMethod }, getNow })
  await addSale(context, `${year - 1}-12-31`, scenario.previousYearSale)
  for (const [index, revenue] of scenario.recorded.entries()) {
    for (const [taxCategory, amount] of Object.entries(revenue)) {
      if (amount) await addSale(context, `${year}-${QUARTER_DATES[index]}`, amount, { taxCategory })
    }
  }
  await updateStoreSettings(context, {
    taxYears: {
      [year]: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold },
      [year + 1]: { taxMethod: 'includedInPrice', expectsRevenueAboveThreshold: false },
    },
    priorRevenue: Object.fromEntries([
      [`${year - 1}-Q1`, { goods: 0, food: scenario.previousYearEntered, service: 0 }],
      ...scenario.entered.map((revenue, index) => [`${year}-Q${index + 1}`, revenue]),
    ]),
  })
  return context
}

function calculateExpectedTax(scenario) {
  const { recorded, entered, quarter } = scenario
  const quarters = recorded.map(({ goods, food, service }, index) => ({
    goods: goods + (entered[index]?.goods ?? 0),
    food: food + (entered[index]?.food ?? 0),
    service: service + (entered[index]?.service ?? 0),
  }))
  const previousYearRevenue = scenario.previousYearSale + scenario.previousYearEntered
  const model = { ...scenario, quarters, previousYearRevenue }
  return calculateModelTax(model, quarter ?? 1, quarter ?? 4)
}

function checkScenarios(assertScenario) {
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const { year, quarter } = scenario
    const date = `${year}-${QUARTER_DATES[(quarter ?? 1) - 1]}`
    const period = getPeriod(quarter ? 'quarter' : 'year', date)
    await assertScenario(await openScenarioStore(scenario), period, calculateExpectedTax(scenario))
  })
  return fc.assert(property, { seed: 2027, numRuns: RUN_COUNT })
}

async function exportRows(context, documentType, period) {
  const { bytes } = await runExport(context, { documentType, period })
  return listSheetRows(await loadWorkbook(bytes))
}

const findAmounts = (rows, label) => rows.find(([text]) => text === label).slice(1)
const sumLastCells = (rows) => rows.reduce((sum, cells) => sum + cells.at(-1), 0)
const listEntries = (rows) => rows.filter((cells) => /^Doanh thu /.test(cells.at(-2)))

test('the report on screen has the model’s tax', () =>
  checkScenarios(async (context, period, expected) => {
    const { tax } = await context.database.read((reader) => readReport(reader, period))
    const { totalVat: vat, totalPit: pit } = tax.statement
    expect({ revenue: tax.revenue, vat, pit, totalDue: tax.taxDue }).toEqual(expected)
  }))

test('the rows and the total of the report workbook have the model’s tax', () =>
  checkScenarios(async (context, period, { revenue, totalDue }) => {
    const rows = await exportRows(context, 'report', period)
    expect(sumLastCells(rows.filter((cells) => cells.includes('0101234567')))).toBe(totalDue)
    expect(findAmounts(rows, 'Total')).toEqual([revenue, totalDue])
  }))

test('the entries and the total of S1a-HKD have the model’s revenue', () =>
  checkScenarios(async (context, period, { revenue }) => {
    const rows = await exportRows(context, 'S1a-HKD', period)
    expect(sumLastCells(listEntries(rows))).toBe(revenue)
    expect(findAmounts(rows, 'Tổng cộng')).toEqual([revenue])
  }))

test('S2a-HKD has the model’s revenue, VAT and PIT', () =>
  checkScenarios(async (context, period, { revenue, vat, pit }) => {
    const rows = await exportRows(context, 'S2a-HKD', period)
    expect(sumLastCells(listEntries(rows))).toBe(revenue)
    expect(findAmounts(rows, 'Tổng số thuế GTGT phải nộp')).toEqual([vat])
    expect(findAmounts(rows, 'Tổng số thuế TNCN phải nộp')).toEqual(pit === null ? [] : [pit])
  }))
