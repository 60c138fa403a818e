// Form field schemas that turn typed text into numbers. Pipe each into the record's field schema:
// `createMoneyTextSchema(currency).pipe(positiveAmountSchema)`.

import { z } from 'zod'
import { parseMoneyInput, parsePercentInput, parseSignedQuantityInput } from './amountInput'

type Parser = (text: string) => number | null

function createOptionalNumberSchema(parseText: Parser, invalidMessage: string) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null
    const value = parseText(text)
    if (value === null) context.addIssue(invalidMessage)
    return value
  })
}

/** Empty text becomes null. */
export function createOptionalMoneyTextSchema(currency: string) {
  return createOptionalNumberSchema((text) => parseMoneyInput(text, currency), 'amountInvalid')
}

export function createMoneyTextSchema(currency: string) {
  return createOptionalMoneyTextSchema(currency).pipe(z.number('amountRequired'))
}

/** Empty text becomes null. Accepts a sign. */
export const optionalQuantityTextSchema = createOptionalNumberSchema(
  parseSignedQuantityInput,
  'quantityInvalid',
)

export const quantityTextSchema = optionalQuantityTextSchema.pipe(z.number('quantityRequired'))

export const percentTextSchema = createOptionalNumberSchema(
  parsePercentInput,
  'percentInvalid',
).pipe(z.number('percentInvalid'))
