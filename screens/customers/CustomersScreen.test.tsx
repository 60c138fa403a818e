import { screen } from '@testing-library/react-native'
import { readCustomers } from '../../lib/database/queries/customers'
import { readDaySummary } from '../../lib/database/queries/summaries'
import { TEST_TODAY } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton, pressButtonTwice } from '../../testing/screenSteps'
import { addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'

async function renderTwoDebtors() {
  const context = await openTestStore()
  await sellOnCredit(context, await addCustomer(context, { name: 'Anh Tuấn' }), 100_000)
  const customerId = await addCustomer(context, { name: 'Cô Lan', phone: '0912 345 678' })
  await sellOnCredit(context, customerId, 560_000)
  await renderScreen(context, 'Customers')
  await screen.findByText('Cô Lan')
}

async function renderNewCustomerForm() {
  const context = await openTestStore()
  await renderScreen(context, 'Customers')
  await pressButton('Add customer')
  return context
}

describe('the list', () => {
  test('puts the highest balance first', async () => {
    await renderTwoDebtors()

    const names = screen.getAllByText(/Cô Lan|Anh Tuấn/).map((text) => text.props.children)
    expect(names).toEqual(['Cô Lan', 'Anh Tuấn'])
  })

  test('shows the total owed', async () => {
    await renderTwoDebtors()

    expect(screen.getByText('660,000 ₫')).toBeOnTheScreen()
  })

  test.each(['co lan', '0912345678'])('is searched by "%s"', async (query) => {
    await renderTwoDebtors()

    await enterText('Search name or phone', query)

    expect(screen.getByText('Cô Lan')).toBeOnTheScreen()
    expect(screen.queryByText('Anh Tuấn')).toBeNull()
  })
})

describe('adding a customer', () => {
  test('requires a name', async () => {
    await renderNewCustomerForm()

    await pressButton('Save')

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
  })

  test('an opening balance is owed and is not revenue', async () => {
    const { database } = await renderNewCustomerForm()

    await enterText('Name', 'Chị Hoa')
    await enterText('Opening balance', '250.000')
    await pressButton('Save')

    expect(await screen.findByText('250,000 ₫')).toBeOnTheScreen()
    expect((await database.read((reader) => readDaySummary(reader, TEST_TODAY))).revenue).toBe(0)
  })

  test('Save tapped twice adds one customer with one debt', async () => {
    const { database } = await renderNewCustomerForm()
    await enterText('Name', 'Chị Hoa')
    await enterText('Opening balance', '250000')

    await pressButtonTwice('Save')

    await screen.findByText('Chị Hoa added')
    expect(await database.read(readCustomers)).toMatchObject([{ balanceDue: 250_000 }])
  })

  test('points out a name that is in use', async () => {
    await renderTwoDebtors()
    await pressButton('Add customer')

    await enterText('Name', 'co lan ')

    expect(await screen.findByText('You already have a customer with this name')).toBeOnTheScreen()
  })

  test('asks before typed text is discarded', async () => {
    await renderNewCustomerForm()
    await enterText('Name', 'Chị Hoa')

    await pressButton('Back')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})

describe('editing a customer', () => {
  test('shows the new name after Save', async () => {
    await renderTwoDebtors()
    await pressButton(/Anh Tuấn/)
    await pressButton('Edit')

    await enterText('Name', 'Chú Tuấn')
    await pressButton('Save')

    expect(await screen.findByRole('heading', { name: 'Chú Tuấn' })).toBeOnTheScreen()
  })

  test('a customer with a balance cannot be deleted', async () => {
    await renderTwoDebtors()
    await pressButton(/Cô Lan/)

    await pressButton('Edit')

    expect(await screen.findByRole('button', { name: 'Delete customer' })).toBeDisabled()
  })

  test('deleting a customer without a balance returns to the list', async () => {
    const context = await openTestStore()
    await addCustomer(context)
    await renderScreen(context, 'Customers')
    await pressButton(/Cô Lan/)
    await pressButton('Edit')

    await pressButton('Delete customer')
    await pressButton('Delete')

    expect(await screen.findByText(/^No customers yet/)).toBeOnTheScreen()
  })
})
