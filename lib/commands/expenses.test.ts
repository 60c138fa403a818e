import { buildExpenseInput } from '../../testing/factories'
import { actAsStaff, openTestStore } from '../../testing/testStore'
import { readExpenses } from '../database/queries/expenses'
import { readDaySummary } from '../database/queries/summaries'
import { getPeriod } from '../domain/period'
import { deleteExpense, saveExpense } from './expenses'

const listMonth = ({ database }, date) =>
  database.read((reader) => readExpenses(reader, getPeriod('month', date)))
const saveOn = (context, date) =>
  saveExpense(context, { id: 'expense', input: buildExpenseInput({ date }) })

test('an expense dated 1 January keeps its date in a store at UTC−6', async () => {
  const context = await openTestStore({ store: { timeZone: 'America/Chicago' } })
  await saveOn(context, '2027-01-01')
  expect(await listMonth(context, '2027-01-01')).toMatchObject([{ date: '2027-01-01' }])
})

test('an expense moved to another month and back is listed once, in its own month', async () => {
  const context = await openTestStore()
  for (const date of ['2027-01-05', '2026-12-05', '2027-01-06']) await saveOn(context, date)
  expect([
    (await listMonth(context, '2026-12-01')).length,
    (await listMonth(context, '2027-01-01')).length,
  ]).toEqual([0, 1])
})

test('a deleted expense leaves the summary of its day', async () => {
  const context = await openTestStore()
  await saveOn(context, '2027-01-05')
  await deleteExpense(context, 'expense')
  expect(
    (await context.database.read((reader) => readDaySummary(reader, '2027-01-05')))
      .expensesByCategory,
  ).toEqual({})
})

test('staff cannot delete an expense of the Owner', async () => {
  const context = await openTestStore()
  await saveOn(context, '2027-01-05')
  await expect(deleteExpense(actAsStaff(context), 'expense')).rejects.toMatchObject({
    code: 'notRecordOwner',
  })
})
