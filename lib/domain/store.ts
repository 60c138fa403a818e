// The Store record, its settings and its members.

import { z } from 'zod'
import { getYear, isTimeZone } from './businessDate'
import { isCurrencyCode } from './currency'
import {
  amountSchema,
  createTextSchema,
  FORMAT_VERSION,
  idSchema,
  nameSchema,
  percentSchema,
  recordFields,
  taxCategorySchema,
  timestampSchema,
  type TaxCategory,
} from './fields'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PHONE_LENGTH, MAX_TAX_ID_LENGTH } from './limits'

export const DEFAULT_INVOICE_PREFIX = 'INV'

export const taxMethodSchema = z.enum(['includedInPrice', 'vietnamHousehold'])
const yearKeySchema = z.string().regex(/^\d{4}$/)
const quarterKeySchema = z.string().regex(/^\d{4}-Q[1-4]$/)

export const taxYearSchema = z.strictObject({
  taxMethod: taxMethodSchema,
  expectsRevenueAboveThreshold: z.boolean(),
})

export const bankAccountSchema = z.strictObject({
  bankBin: z.string().regex(/^\d{6}$/, 'bankRequired'),
  accountNumber: z.string().regex(/^[A-Za-z0-9]{1,19}$/, 'accountNumberInvalid'),
  accountName: createTextSchema(MAX_NAME_LENGTH),
})

/** The fields that the Owner can change. */
export const storeSettingsSchema = z.strictObject({
  name: nameSchema,
  taxId: createTextSchema(MAX_TAX_ID_LENGTH),
  address: createTextSchema(MAX_NOTE_LENGTH),
  phone: createTextSchema(MAX_PHONE_LENGTH),
  category: taxCategorySchema,
  timeZone: z.string().max(64).refine(isTimeZone, 'timeZoneInvalid'),
  taxRates: z.record(taxCategorySchema, percentSchema),
  invoicePrefix: z.string().regex(/^[A-Z0-9]{1,8}$/, 'prefixInvalid'),
  /** Each entry applies from its year until the year of the next entry. */
  taxYears: z.record(yearKeySchema, taxYearSchema),
  /** Revenue earned before the store used the app, keyed by the quarter's getPeriodCode. */
  priorRevenue: z.record(quarterKeySchema, z.record(taxCategorySchema, amountSchema)),
  bankAccount: bankAccountSchema.nullable(),
})

/** The input of the `createStore` function. `currency` and `initialTaxMethod` never change. */
export const newStoreSchema = storeSettingsSchema.extend({
  currency: z.string().refine(isCurrencyCode, 'currencyRequired'),
  /** Applies to the years before the first entry of `taxYears`. */
  initialTaxMethod: taxMethodSchema,
})

export const storeSchema = newStoreSchema.extend({
  ...recordFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

const roleSchema = z.enum(['owner', 'staff'])
const memberStatusSchema = z.enum(['invited', 'active', 'removed'])
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('emailInvalid').max(254, 'emailInvalid'))

/** Written only by Cloud Functions. `userId` is null until the invitee signs in. */
export const memberSchema = z.strictObject({
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  userId: idSchema.nullable(),
  email: z.string(),
  role: roleSchema,
  status: memberStatusSchema,
  updatedAt: timestampSchema,
})

export type TaxMethod = z.infer<typeof taxMethodSchema>
export type TaxYear = z.infer<typeof taxYearSchema>
export type BankAccount = z.infer<typeof bankAccountSchema>
export type StoreSettings = z.infer<typeof storeSettingsSchema>
export type NewStore = z.infer<typeof newStoreSchema>
export type Store = z.infer<typeof storeSchema>
export type Role = z.infer<typeof roleSchema>
export type Member = z.infer<typeof memberSchema>
export type TaxRates = Record<TaxCategory, number>

export function getTaxYear(store: Store, year: number): TaxYear {
  const startYears = Object.keys(store.taxYears)
    .map(Number)
    .filter((startYear) => startYear <= year)
  return (
    store.taxYears[Math.max(...startYears)] ?? {
      taxMethod: store.initialTaxMethod,
      expectsRevenueAboveThreshold: false,
    }
  )
}

/** The rates of invoice lines on `businessDate`. A household business has no tax in its prices. */
export function getLineTaxRates(store: Store, businessDate: string): TaxRates {
  const { taxMethod } = getTaxYear(store, getYear(businessDate))
  return taxMethod === 'includedInPrice' ? store.taxRates : { goods: 0, food: 0, service: 0 }
}
