import { screen } from '@testing-library/react-native'
import { saveExpense } from '../../lib/commands/expenses'
import { buildExpenseInput } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton } from '../../testing/screenSteps'
import { actAsStaff, openTestStore } from '../../testing/testStore'

async function openStoreWithRent() {
  const context = await openTestStore()
  await saveExpense(context, { id: 'rent', input: buildExpenseInput({ amount: 500_000 }) })
  return context
}

test('an edited amount shows in the totals of the month', async () => {
  await renderScreen(await openStoreWithRent(), 'Expenses')
  await pressButton(/Rent/)
  await enterText('Amount', '650.000')
  await pressButton('Save')
  expect(await screen.findByLabelText('Rent 650,000')).toBeOnTheScreen()
})

test('a deleted expense leaves the list', async () => {
  await renderScreen(await openStoreWithRent(), 'Expenses')
  await pressButton(/Rent/)
  await pressButton('Delete expense')
  await pressButton('Delete')
  expect(await screen.findByText(/No expenses this month/)).toBeOnTheScreen()
})

test.each([
  ['', 'Enter an amount'],
  ['0', 'Enter an amount above 0'],
  ['11.5', /Enter an amount in digits/],
])('the amount %j shows an inline error', async (text, message) => {
  await renderScreen(await openTestStore(), 'ExpenseEdit')
  await enterText('Amount', text)
  await pressButton('Save')
  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('staff see the expense of another member read-only', async () => {
  await renderScreen(actAsStaff(await openStoreWithRent()), 'ExpenseEdit', {
    params: { expenseId: 'rent' },
  })
  await screen.findByText(/Someone else created this/)
  expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull()
})
