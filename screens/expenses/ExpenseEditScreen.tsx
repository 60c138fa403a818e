// Adds, edits or deletes an expense.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import type { Expense } from '../../lib/domain/expense'
import { useExpense } from '../../lib/hooks/expenses'
import type { ScreenProps } from '../../navigation/paramList'
import { ExpenseForm } from './ExpenseForm'

function ExistingExpenseForm({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation()
  const query = useExpense(expenseId)
  // The form keeps the expense as it was opened, so that it outlives the deletion and can leave.
  const [expense, setExpense] = useState<Expense | null>(null)
  if (!expense && query.data) setExpense(query.data)

  if (expense) return <ExpenseForm expense={expense} />
  return (
    <Screen title={t('expenses.editTitle')}>
      <QueryContent query={query}>
        {() => <EmptyState icon="cash-remove" message={t('errors.rule.recordNotFound')} />}
      </QueryContent>
    </Screen>
  )
}

export default function ExpenseEditScreen({ route }: ScreenProps<'ExpenseEdit'>) {
  const expenseId = route.params?.expenseId
  return expenseId === undefined ? (
    <ExpenseForm expense={null} />
  ) : (
    <ExistingExpenseForm expenseId={expenseId} />
  )
}
