// Reads expenses.

import { getMonth, type DateRange } from '../../domain/businessDate'
import type { Expense } from '../../domain/expense'
import { compareText } from '../../domain/searchText'
import { expenseIds, getExpenseKey } from '../tables'
import { listPartitions, readPartition } from '../timeline'
import type { Reader } from '../transaction'

export async function readExpense(reader: Reader, expenseId: string): Promise<Expense | null> {
  const expense = await reader.get(getExpenseKey(expenseId))
  return expense?.deleted ? null : expense
}

/** Returns the expenses dated in `range`, newest first. */
export async function readExpenses(reader: Reader, { from, to }: DateRange): Promise<Expense[]> {
  const ids = new Set<string>()
  for (const month of await listPartitions(reader, expenseIds)) {
    if (month < getMonth(from) || month > getMonth(to)) continue
    for (const id of await readPartition(reader, expenseIds, month)) ids.add(id)
  }
  return (await reader.getMany([...ids].map(getExpenseKey)))
    .filter((expense) => expense !== null)
    .filter(({ deleted, date }) => !deleted && date >= from && date <= to)
    .sort(
      (a, b) => compareText(b.date, a.date) || b.updatedAt - a.updatedAt || compareText(a.id, b.id),
    )
}
