// The form schemas of the tax settings, shared with Store Setup.

import { z } from 'zod'
import { sumBy } from '../../lib/domain/arithmetic'
import { amountSchema, percentSchema } from '../../lib/domain/fields'
import type { Store } from '../../lib/domain/store'
import { createOptionalMoneyTextSchema, percentTextSchema } from '../../lib/domain/textFields'

const rateTextSchema = percentTextSchema.pipe(percentSchema)

export const taxRatesTextSchema = z.object({
  goods: rateTextSchema,
  food: rateTextSchema,
  service: rateTextSchema,
})

const priorAmountTextSchema = createOptionalMoneyTextSchema('VND')
  .transform((amount) => amount ?? 0)
  .pipe(amountSchema)

/** One entry for each quarter, starting with the first. */
export const priorRevenueTextSchema = z.object({
  quarters: z.array(
    z.object({
      goods: priorAmountTextSchema,
      food: priorAmountTextSchema,
      service: priorAmountTextSchema,
    }),
  ),
})

export function sumPriorRevenue(store: Store, year: number): number {
  const quarters = Object.entries(store.priorRevenue).filter(([key]) => key.startsWith(`${year}-`))
  return sumBy(quarters, ([, { goods, food, service }]) => goods + food + service)
}
