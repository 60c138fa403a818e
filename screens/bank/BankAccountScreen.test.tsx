import { screen } from '@testing-library/react-native'
import { readStore } from '../../lib/database/queries/store'
import { TEST_BANK_ACCOUNT } from '../../testing/invoiceDocuments'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton } from '../../testing/screenSteps'
import { openTestStore } from '../../testing/testStore'

/** Returns the function that reads the stored account. */
async function openBankAccount(options = {}) {
  const context = await openTestStore(options)
  await renderScreen(context, 'BankAccount')
  return async () => (await context.database.read(readStore)).bankAccount
}

test('saves the bank and the account number without its spaces', async () => {
  const readAccount = await openBankAccount()
  await pressButton('Bank: Choose a bank')
  await pressButton(/^ACB/)
  await enterText('Account number', '257 678 859')
  await pressButton('Save')
  await screen.findByText('Bank account saved')
  expect(await readAccount()).toEqual({ ...TEST_BANK_ACCOUNT, accountName: '' })
})

test('shows an error for each missing field', async () => {
  await openBankAccount()
  await pressButton('Save')
  const alerts = await screen.findAllByRole('alert')
  expect(alerts.map((alert) => alert.props.children)).toEqual([
    'Choose a bank',
    'Enter the account number: up to 19 digits or letters',
  ])
})

test('removes the account after a confirmation', async () => {
  const readAccount = await openBankAccount({ store: { bankAccount: TEST_BANK_ACCOUNT } })
  await pressButton('Remove bank account')
  await pressButton('Remove')
  await screen.findByText('Bank account removed')
  expect(await readAccount()).toBeNull()
})

test.each([
  ['staff', { role: 'staff' }, 'Only the Owner can do this.'],
  ['a USD store', { store: { currency: 'USD' } }, 'VietQR is only for stores that sell in VND.'],
])('explains why %s gets no form', async (_, options, expectedMessage) => {
  await openBankAccount(options)
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})
