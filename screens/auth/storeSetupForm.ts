// The values of Store Setup, and the store that they describe.

import { z } from 'zod'
import { getYear } from '../../lib/domain/businessDate'
import { isCurrencyCode } from '../../lib/domain/currency'
import { amountSchema } from '../../lib/domain/fields'
import { getQuarter } from '../../lib/domain/period'
import {
  DEFAULT_INVOICE_PREFIX,
  newStoreSchema,
  taxMethodSchema,
  type NewStore,
} from '../../lib/domain/store'
import { createOptionalMoneyTextSchema } from '../../lib/domain/textFields'
import { taxRatesTextSchema } from '../tax/taxForms'

const NO_AMOUNTS = { goods: 0, food: 0, service: 0 }

export const storeSetupSchema = newStoreSchema
  .pick({ name: true, taxId: true, category: true, currency: true })
  .extend({
    taxMethod: taxMethodSchema.nullable(),
    taxRates: taxRatesTextSchema,
    expectsRevenueAboveThreshold: z.boolean(),
    /** One amount for each quarter of this year so far. */
    priorRevenue: z.array(createOptionalMoneyTextSchema('VND').pipe(amountSchema.nullable())),
  })
  .refine(({ currency, taxMethod }) => currency !== 'VND' || taxMethod !== null, {
    path: ['taxMethod'],
    error: 'taxMethodRequired',
    when: () => true,
  })

export type StoreSetupValues = z.input<typeof storeSetupSchema>
export type StoreSetup = z.output<typeof storeSetupSchema>

export function getDefaultSetupValues(
  currencyCode: string | null,
  today: string,
): StoreSetupValues {
  return {
    name: '',
    taxId: '',
    category: 'goods',
    currency: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : '',
    taxMethod: null,
    taxRates: { goods: '0', food: '0', service: '0' },
    expectsRevenueAboveThreshold: false,
    priorRevenue: Array.from({ length: getQuarter(today) }, () => ''),
  }
}

export function toNewStore(setup: StoreSetup, timeZone: string, today: string): NewStore {
  const { name, taxId, category, currency, taxRates, expectsRevenueAboveThreshold } = setup
  const store: NewStore = {
    name,
    taxId,
    address: '',
    phone: '',
    category,
    currency,
    timeZone,
    taxRates,
    invoicePrefix: DEFAULT_INVOICE_PREFIX,
    initialTaxMethod: 'includedInPrice',
    taxYears: {},
    priorRevenue: {},
    bankAccount: null,
  }
  if (currency !== 'VND' || setup.taxMethod !== 'vietnamHousehold') return store

  const year = getYear(today)
  const priorRevenueEntries = setup.priorRevenue.flatMap((amount, index) =>
    amount ? [[`${year}-Q${index + 1}`, { ...NO_AMOUNTS, [category]: amount }] as const] : [],
  )
  return {
    ...store,
    initialTaxMethod: 'vietnamHousehold',
    taxYears: { [year]: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold } },
    priorRevenue: Object.fromEntries(priorRevenueEntries),
  }
}
