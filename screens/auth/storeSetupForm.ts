// The values of Store Setup, and the store that they describe.

import { z } from 'zod'
import { getYear } from '../../lib/domain/businessDate'
import { isCurrencyCode } from '../../lib/domain/currency'
import { mapCategories } from '../../lib/domain/fields'
import { listStartedQuarters } from '../../lib/domain/householdYear'
import { getPeriodCode } from '../../lib/domain/period'
import {
  DEFAULT_INVOICE_PREFIX,
  newStoreSchema,
  taxMethodSchema,
  type NewStore,
  type TaxMethod,
} from '../../lib/domain/store'
import { priorAmountTextSchema, taxRatesTextSchema } from '../tax/taxForms'

const DEFAULT_TAX_RATES = { goods: '0', food: '0', service: '0' }

const fieldsSchema = newStoreSchema
  .pick({ name: true, taxId: true, category: true, currency: true })
  .extend({
    taxMethod: taxMethodSchema
      .nullable()
      .pipe(z.enum(taxMethodSchema.options, 'taxMethodRequired')),
    taxRates: taxRatesTextSchema,
    expectsRevenueAboveThreshold: z.boolean(),
    /** One amount for each quarter of this year so far. */
    priorRevenue: z.array(priorAmountTextSchema),
  })

export type StoreSetupValues = z.input<typeof fieldsSchema>
type StoreSetup = z.output<typeof fieldsSchema>

/** Only a store that sells in VND has a choice. Null until it has chosen. */
export function getSetupTaxMethod({
  currency,
  taxMethod,
}: Pick<StoreSetupValues, 'currency' | 'taxMethod'>): TaxMethod | null {
  return currency === 'VND' ? taxMethod : 'includedInPrice'
}

function resetHiddenFields(values: StoreSetupValues): StoreSetupValues {
  const taxMethod = getSetupTaxMethod(values)
  return {
    ...values,
    taxMethod,
    taxRates: taxMethod === 'includedInPrice' ? values.taxRates : DEFAULT_TAX_RATES,
    priorRevenue: taxMethod === 'vietnamHousehold' ? values.priorRevenue : [],
  }
}

export const storeSetupSchema = z.transform(resetHiddenFields).pipe(fieldsSchema)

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
    taxRates: DEFAULT_TAX_RATES,
    expectsRevenueAboveThreshold: false,
    priorRevenue: listStartedQuarters(getYear(today), today).map(() => ''),
  }
}

/** Each amount is entered under the store's category. */
function toPriorRevenue(setup: StoreSetup, today: string): NewStore['priorRevenue'] {
  const entries = listStartedQuarters(getYear(today), today).flatMap((quarter, index) => {
    const amount = setup.priorRevenue[index]
    if (!amount) return []
    const amounts = mapCategories((category) => (category === setup.category ? amount : 0))
    return [[getPeriodCode(quarter), amounts] as const]
  })
  return Object.fromEntries(entries)
}

export function toNewStore(setup: StoreSetup, timeZone: string, today: string): NewStore {
  const { name, taxId, category, currency, taxRates, taxMethod } = setup
  const taxYear = { taxMethod, expectsRevenueAboveThreshold: setup.expectsRevenueAboveThreshold }
  return {
    name,
    taxId,
    address: '',
    phone: '',
    category,
    currency,
    timeZone,
    taxRates,
    invoicePrefix: DEFAULT_INVOICE_PREFIX,
    initialTaxMethod: taxMethod,
    taxYears: taxMethod === 'vietnamHousehold' ? { [getYear(today)]: taxYear } : {},
    priorRevenue: toPriorRevenue(setup, today),
    bankAccount: null,
  }
}
