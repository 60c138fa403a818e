import { screen } from '@testing-library/react-native'
import { readCustomers } from '../../lib/database/queries/customers'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton, selectOption } from '../../testing/screenSteps'
import { addProduct, openTestStore } from '../../testing/testStore'

async function startNewCustomer(searchQuery) {
  const context = await openTestStore()
  await addProduct(context)
  await renderScreen(context, 'NewSale')
  await pressButton(/^Bánh mì thịt/)
  await selectOption('On credit')
  await enterText('Search name or phone', searchQuery)
  await pressButton('New customer')
  return context
}

test('a customer created from the search text is chosen for the sale', async () => {
  const { database } = await startNewCustomer('Chị Hoa ')

  await pressButton('Save and choose')

  expect(await screen.findByRole('button', { name: /Chị Hoa/ })).toBeOnTheScreen()
  expect(await database.read(readCustomers)).toMatchObject([{ customer: { name: 'Chị Hoa' } }])
})

test('a searched phone number prefills the phone field', async () => {
  await startNewCustomer('0912 345 678')

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('0912 345 678')
})
