export const expenses = {
  title: 'Expenses',
  add: 'Add expense',
  empty: 'No expenses this month – add what you spent',
  spent: 'Spent',
  newTitle: 'New expense',
  editTitle: 'Expense',
  category: 'Category',
  method: 'Paid by',
  delete: {
    action: 'Delete expense',
    title: 'Delete this expense?',
    message: 'It is removed from your reports on every phone.',
  },
}
