// The form schemas of the tax settings, shared with Store Setup.

import { z } from 'zod'
import { amountSchema, percentSchema, taxCategorySchema } from '../../lib/domain/fields'
import { taxYearSchema } from '../../lib/domain/store'
import { createOptionalMoneyTextSchema, percentTextSchema } from '../../lib/domain/textFields'

export const taxRatesTextSchema = z.record(taxCategorySchema, percentTextSchema.pipe(percentSchema))

export type TaxRateTexts = z.input<typeof taxRatesTextSchema>

const taxSettingsFieldsSchema = taxYearSchema.extend({ taxRates: taxRatesTextSchema.nullable() })

/** A household business's rates are hidden, so they are not validated and become null. */
export const taxSettingsSchema = z
  .transform((values: z.input<typeof taxSettingsFieldsSchema>) => ({
    ...values,
    taxRates: values.taxMethod === 'includedInPrice' ? values.taxRates : null,
  }))
  .pipe(taxSettingsFieldsSchema)

export const priorAmountTextSchema = createOptionalMoneyTextSchema('VND')
  .transform((amount) => amount ?? 0)
  .pipe(amountSchema)

/** The amounts of each quarter, keyed as in the store's `priorRevenue`. */
export const priorRevenueTextSchema = z.object({
  quarters: z.record(z.string(), z.record(taxCategorySchema, priorAmountTextSchema)),
})
