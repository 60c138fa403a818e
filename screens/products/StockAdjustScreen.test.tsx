import { fireEvent, screen } from '@testing-library/react-native'
import { readMovementPage } from '../../lib/database/queries/stockMovements'
import { renderScreen } from '../../testing/renderScreen'
import { actAsStaff, addProduct, openTestStore } from '../../testing/testStore'

async function openAdjustment({ isStaff = false, syncStatus = {} } = {}) {
  const context = await openTestStore()
  const { id: productId } = await addProduct(context, { name: 'Rice', onHandThousandths: 10_000 })
  await renderScreen(isStaff ? actAsStaff(context) : context, 'StockAdjust', { syncStatus })
  fireEvent.press(await screen.findByRole('button', { name: /Rice/ }))
  await screen.findByLabelText('Quantity received')
  return async () => {
    const { items } = await context.database.read((reader) =>
      readMovementPage(reader, productId, null),
    )
    return items.map(({ reason, qtyThousandths }) => `${reason} ${qtyThousandths}`).sort()
  }
}

function submitQuantity(reason: string, quantity: string) {
  fireEvent.press(screen.getByRole('radio', { name: reason }))
  fireEvent.changeText(screen.getByLabelText(/^Quantity/), quantity)
  const saveButton = screen.getByRole('button', { name: 'Save' })
  fireEvent.press(saveButton)
  fireEvent.press(saveButton)
}

test.each([
  ['Receive', '2,5', '12.5', ['receive 10000', 'receive 2500']],
  ['Damage', '2', '8', ['damage -2000', 'receive 10000']],
  ['Count correction', '7', '7', ['count -3000', 'receive 10000']],
  ['Count correction', '0', '0', ['count -10000', 'receive 10000']],
  ['Count correction', '10', '10', ['receive 10000']],
])(
  '%s of %s on a stock of 10, saved twice, leaves %s',
  async (reason, quantity, onHand, expected) => {
    const listMovements = await openAdjustment()
    submitQuantity(reason, quantity)
    await screen.findByText(`Rice: ${onHand} on hand`)
    expect(await listMovements()).toEqual(expected)
  },
)

test('blocks a received quantity of zero', async () => {
  await openAdjustment()
  submitQuantity('Receive', '0')
  expect(await screen.findByText('The quantity cannot be 0')).toBeOnTheScreen()
})

test('offers staff no reason but receiving', async () => {
  await openAdjustment({ isStaff: true })
  expect(screen.queryByRole('radio')).toBeNull()
})

test('offers no count during the first download', async () => {
  await openAdjustment({ syncStatus: { download: {} } })
  expect(screen.queryByRole('radio', { name: 'Count correction' })).toBeNull()
})
