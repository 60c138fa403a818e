import { buildStore } from '../../testing/factories'
import { getLineTaxRates, getTaxYear } from './store'

const store = buildStore({
  initialTaxMethod: 'includedInPrice',
  taxYears: { 2027: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: true } },
})

test('a change of tax method leaves earlier years as they were', () => {
  expect(getTaxYear(store, 2026).taxMethod).toBe('includedInPrice')
})

test('a change of tax method carries into later years', () => {
  expect(getTaxYear(store, 2029).taxMethod).toBe('vietnamHousehold')
})

test('a household business has no tax in its prices', () => {
  expect(getLineTaxRates(store, '2027-03-01')).toEqual({ goods: 0, food: 0, service: 0 })
})
