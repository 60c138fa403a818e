// The Customer record.

import { z } from 'zod'
import { createTextSchema, editableRecordFields, nameSchema } from './fields'
import { MAX_PHONE_LENGTH } from './limits'

export const customerInputSchema = z.strictObject({
  name: nameSchema,
  phone: createTextSchema(MAX_PHONE_LENGTH),
})

export const customerSchema = customerInputSchema.extend(editableRecordFields)

export type CustomerInput = z.infer<typeof customerInputSchema>
export type Customer = z.infer<typeof customerSchema>
