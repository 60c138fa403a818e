// Reads expenses.

import { readExpense, readExpenses } from '../database/queries/expenses'
import type { DateRange } from '../domain/businessDate'
import { useDatabaseQuery } from './useDatabaseQuery'

export function useExpenses(range: DateRange) {
  return useDatabaseQuery(['expenseList', range.from, range.to], (reader) =>
    readExpenses(reader, range),
  )
}

export function useExpense(expenseId: string) {
  return useDatabaseQuery(['expense', expenseId], (reader) => readExpense(reader, expenseId))
}
