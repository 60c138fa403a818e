// The Expense record.

import { z } from 'zod'
import {
  businessDateSchema,
  createTextSchema,
  editableRecordFields,
  positiveAmountSchema,
  tenderMethodSchema,
} from './fields'
import { MAX_NOTE_LENGTH } from './limits'

export const EXPENSE_CATEGORIES = ['rent', 'stock', 'wages', 'utilities', 'other'] as const

export const expenseInputSchema = z.strictObject({
  date: businessDateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: positiveAmountSchema,
  method: tenderMethodSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
})

export const expenseSchema = expenseInputSchema.extend(editableRecordFields)

export type ExpenseInput = z.infer<typeof expenseInputSchema>
export type Expense = z.infer<typeof expenseSchema>
export type ExpenseCategory = Expense['category']
