import { fireEventAsync, screen } from '@testing-library/react-native'
import { readCustomers } from '../../lib/database/queries/customers'
import { renderScreen } from '../../testing/renderScreen'
import { addProduct, openTestStore } from '../../testing/testStore'

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }))

async function startNewCustomer(searchQuery) {
  const context = await openTestStore()
  await addProduct(context)
  await renderScreen(context, 'NewSale')
  await pressButton(/^Bánh mì thịt/)
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'On credit' }))
  await fireEventAsync.changeText(await screen.findByLabelText('Search name or phone'), searchQuery)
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
