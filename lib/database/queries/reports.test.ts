import { TEST_TODAY } from '../../../testing/factories'
import {
  addExpense,
  addSale,
  crossThresholdInThirdQuarter,
  HOUSEHOLD_FIELDS,
} from '../../../testing/reportFixtures'
import {
  addCustomer,
  addProduct,
  openTestStore,
  sellOnCredit,
  sellProduct,
} from '../../../testing/testStore'
import { recordPayment, recordRefund } from '../../commands/payments'
import { voidInvoice } from '../../commands/sales'
import { updateStoreSettings } from '../../commands/storeSettings'
import { getPeriod } from '../../domain/period'
import { listRevenueSeries } from '../../domain/report'
import { readBestSellers, readHouseholdOutlook, readReport } from './reports'

function loadReport({ database }, periodType, date = TEST_TODAY) {
  return database.read((reader) => readReport(reader, getPeriod(periodType, date)))
}

function loadOutlook({ database }, today) {
  return database.read((reader) => readHouseholdOutlook(reader, today))
}

async function listTablesRead({ database }, runQuery) {
  const tables = new Set()
  await database.read((reader) => {
    const getMany = (keys) => {
      for (const { table } of keys) tables.add(table)
      return reader.getMany(keys)
    }
    return runQuery({ getMany, get: async (key) => (await getMany([key]))[0] })
  })
  return [...tables]
}

function openHouseholdStore(goodsByQuarter = {}, fields = {}) {
  const priorRevenue = Object.fromEntries(
    Object.entries(goodsByQuarter).map(([quarter, goods]) => [
      quarter,
      { goods, food: 0, service: 0 },
    ]),
  )
  return openTestStore({ store: { ...HOUSEHOLD_FIELDS, priorRevenue, ...fields } })
}

describe('readReport', () => {
  test('counts only the sales of the period', async () => {
    const context = await openTestStore()
    await addSale(context, '2026-11-30', 1000)
    await addSale(context, '2026-12-01', 20_000)
    await addSale(context, '2026-12-31', 30_001)
    await addSale(context, '2027-01-01', 4000)
    expect(await loadReport(context, 'month', '2026-12-15')).toMatchObject({
      revenue: 50_001,
      invoiceCount: 2,
      averageSale: 25_001,
    })
  })

  test('excludes a void invoice', async () => {
    const context = await openTestStore()
    await voidInvoice(context, {
      invoiceId: await addSale(context, TEST_TODAY, 44_000),
      reason: 'Mistake',
    })
    expect(await loadReport(context, 'day')).toMatchObject({ revenue: 0, tax: { rows: [] } })
  })

  test('adds a tax row where a rate changed within the period', async () => {
    const context = await openTestStore()
    await addSale(context, '2027-01-04', 110_000)
    await updateStoreSettings(context, { taxRates: { goods: 8, food: 8, service: 5 } })
    await addSale(context, '2027-01-05', 108_000)
    expect((await loadReport(context, 'month')).tax.rows).toMatchObject([
      { taxCategory: 'goods', rate: 8, revenue: 108_000, taxDue: 8000 },
      { taxCategory: 'goods', rate: 10, revenue: 110_000, taxDue: 10_000 },
    ])
  })

  test('sums the day’s cash from cash sales, debts, refunds and expenses', async () => {
    const context = await openTestStore()
    const customerId = await addCustomer(context)
    await addSale(context, TEST_TODAY, 500_000)
    await addSale(context, TEST_TODAY, 70_000, { paymentMethod: 'transfer' })
    const invoiceId = await sellOnCredit(context, customerId, 40_000, '2027-01-02')
    await sellOnCredit(context, customerId, 100_000, '2027-01-03')
    await recordPayment(context, {
      groupId: 'payment',
      target: { customerId },
      amount: 90_000,
      method: 'cash',
    })
    await voidInvoice(context, { invoiceId, reason: 'Returned' })
    await recordRefund(context, { invoiceId, method: 'cash' })
    await addExpense(context, { amount: 30_000, method: 'cash' })
    await addExpense(context, { amount: 900_000, method: 'transfer' })
    expect((await loadReport(context, 'day')).cash).toEqual({
      sales: 500_000,
      debtsCollected: 90_000,
      refunds: 40_000,
      expenses: 30_000,
      total: 520_000,
    })
  })

  test('lists a year’s revenue by month from the first sale to the current month', async () => {
    const context = await openTestStore()
    await addSale(context, '2026-02-03', 1000)
    await addSale(context, '2026-02-28', 2000)
    const series = listRevenueSeries(await loadReport(context, 'year', '2026-01-01'), '2026-03-10')
    expect(series.map(({ amount }) => amount)).toEqual([3000, 0])
  })

  test('reads summaries and no invoices', async () => {
    const context = await openHouseholdStore()
    await addSale(context, TEST_TODAY, 1000)
    const tables = await listTablesRead(context, (reader) =>
      readReport(reader, getPeriod('year', TEST_TODAY)),
    )
    expect(tables).toEqual(['store', 'daySummary', 'monthSummary'])
  })
})

describe('readReport of a household business', () => {
  test('has a VAT row, an earlier VAT row, a PIT row and the reduction in the crossing quarter', async () => {
    const context = await openHouseholdStore()
    await crossThresholdInThirdQuarter(context, 2026)
    expect((await loadReport(context, 'quarter', '2026-08-15')).tax.rows).toMatchObject([
      { kind: 'vat', revenue: 400_000_000, rate: 1, taxDue: 4_000_000 },
      { kind: 'earlierVat', revenue: 800_000_000, rate: 1, taxDue: 8_000_000 },
      { kind: 'pit', revenue: 200_000_000, rate: 0.5, taxDue: 1_000_000 },
      { kind: 'pitReduction', rate: 30, taxDue: -300_000 },
    ])
  })

  test('gives a month revenue and no tax', async () => {
    const context = await openHouseholdStore({ '2026-Q3': 2e9 })
    await addSale(context, '2026-08-15', 50_000)
    expect((await loadReport(context, 'month', '2026-08-15')).tax).toMatchObject({
      revenue: 50_000,
      taxDue: null,
    })
  })

  test('counts prior revenue in the tax figures and not in net', async () => {
    const context = await openHouseholdStore({ '2026-Q3': 1_100_000_000 })
    await addSale(context, '2026-08-15', 100_000_000)
    expect(await loadReport(context, 'quarter', '2026-08-15')).toMatchObject({
      net: 100_000_000,
      tax: { revenue: 1_200_000_000, taxDue: 12_700_000 },
    })
  })

  test('omits PIT when last year’s recorded and entered revenue together exceed 3 billion', async () => {
    const context = await openHouseholdStore({ '2026-Q1': 2e9, '2027-Q1': 1_200_000_000 })
    await addSale(context, '2026-12-31', 1_000_000_001)
    const { tax } = await loadReport(context, 'quarter')
    expect(tax.rows).toMatchObject([{ kind: 'vat', taxDue: 12_000_000 }])
  })

  test('gives a year before 2026 revenue and no tax', async () => {
    const context = await openHouseholdStore({ '2025-Q2': 2e9 })
    expect((await loadReport(context, 'year', '2025-01-01')).tax).toMatchObject({
      revenue: 2e9,
      taxDue: null,
    })
  })

  test('keeps an earlier year’s figures when the tax method changes', async () => {
    const context = await openTestStore()
    await addSale(context, '2026-06-01', 110_000)
    await updateStoreSettings(context, {
      taxYears: { 2027: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: false } },
    })
    expect((await loadReport(context, 'year', '2026-01-01')).tax.taxDue).toBe(10_000)
  })
})

describe('readHouseholdOutlook', () => {
  test.each([
    ['last year’s revenue notice in January', {}, '2027-01-31', 'year', '2027-01-31'],
    ['this year’s revenue notice from February', {}, '2027-02-01', 'year', '2028-01-31'],
    ['the fourth quarter in January', { '2026-Q2': 2e9 }, '2027-01-11', 'quarter', '2027-01-31'],
    [
      'the crossing quarter',
      { '2027-Q1': 9e8, '2027-Q2': 2e8 },
      '2027-04-20',
      'quarter',
      '2027-07-31',
    ],
    [
      'the ended quarter on its due date',
      { '2027-Q1': 2e9 },
      '2027-04-30',
      'quarter',
      '2027-04-30',
    ],
  ])('gives as the next filing %s', async (_, goodsByQuarter, today, type, dueDate) => {
    const { nextFiling } = await loadOutlook(await openHouseholdStore(goodsByQuarter), today)
    expect(nextFiling).toMatchObject({ period: { type }, dueDate })
  })

  test('files from the first quarter when the store expects to exceed the threshold', async () => {
    const taxYears = { 2027: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: true } }
    const { nextFiling } = await loadOutlook(
      await openHouseholdStore({}, { taxYears }),
      '2027-02-01',
    )
    expect(nextFiling.dueDate).toBe('2027-04-30')
  })

  test.each([
    [799_999_999, null],
    [800_000_000, { revenue: 800_000_000, threshold: 1_000_000_000 }],
  ])('alerts from 80%% of the threshold: revenue %d', async (revenue, expectedAlert) => {
    const context = await openHouseholdStore({ '2027-Q1': revenue })
    expect((await loadOutlook(context, TEST_TODAY)).thresholdAlert).toEqual(expectedAlert)
  })

  test('reads no day summary for a store whose prices include tax', async () => {
    const tables = await listTablesRead(await openTestStore(), (reader) =>
      readHouseholdOutlook(reader, TEST_TODAY),
    )
    expect(tables).toEqual(['store'])
  })
})

test('readBestSellers orders products by revenue', async () => {
  const context = await openTestStore()
  await sellProduct(context, await addProduct(context, { name: 'Tea', price: 5000 }), 3000)
  await sellProduct(context, await addProduct(context, { name: 'Rice', price: 160_000 }))
  const bestSellers = await context.database.read((reader) =>
    readBestSellers(reader, getPeriod('year', TEST_TODAY)),
  )
  expect(bestSellers.map(({ product, revenue }) => [product.name, revenue])).toEqual([
    ['Rice', 160_000],
    ['Tea', 15_000],
  ])
})
