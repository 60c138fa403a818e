// Saves and deletes expenses.

import { getExpenseKey } from '../database/tables'
import type { ExpenseInput } from '../domain/expense'
import type { CommandContext } from './context'
import { assertCanEditRecord, assertHistoryComplete, requireRecord } from './guards'
import { buildVersionFields, runCommand, saveChange } from './runCommand'

export function saveExpense(
  context: CommandContext,
  { id, input }: { id: string; input: ExpenseInput },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const previous = await scope.transaction.get(getExpenseKey(id))
    if (previous) assertCanEditRecord(scope, previous)
    const record = { ...input, id, ...buildVersionFields(scope, previous), deleted: false }
    await saveChange(scope, [{ entity: 'expense', record }])
  })
}

export function deleteExpense(context: CommandContext, expenseId: string): Promise<void> {
  return runCommand(context, async (scope) => {
    await assertHistoryComplete(scope.transaction, 'deleteExpense')
    const expense = requireRecord(
      await scope.transaction.get(getExpenseKey(expenseId)),
      `expense ${expenseId}`,
    )
    assertCanEditRecord(scope, expense)
    const record = { ...expense, ...buildVersionFields(scope, expense), deleted: true }
    await saveChange(scope, [{ entity: 'expense', record }])
  })
}
