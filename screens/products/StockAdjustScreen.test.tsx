import { fireEventAsync, screen } from '@testing-library/react-native'
import { readMovementPage } from '../../lib/database/queries/stockMovements'
import { renderScreen } from '../../testing/renderScreen'
import { enterText, pressButton, pressButtonTwice, selectOption } from '../../testing/screenSteps'
import { actAsStaff, addProduct, openTestStore } from '../../testing/testStore'

async function openAdjustment({ isStaff = false, syncStatus = {} } = {}) {
  const context = await openTestStore()
  const { id: productId } = await addProduct(context, { name: 'Rice', onHandThousandths: 10_000 })
  await renderScreen(isStaff ? actAsStaff(context) : context, 'StockAdjust', { syncStatus })
  await pressButton(/Rice/)
  await screen.findByLabelText('Quantity received')
  return async () => {
    const { items } = await context.database.read((reader) =>
      readMovementPage(reader, productId, null),
    )
    return items.map(({ reason, qtyThousandths }) => `${reason} ${qtyThousandths}`).sort()
  }
}

async function submitQuantity(reason: string, quantity: string) {
  await selectOption(reason)
  await enterText(/^Quantity/, quantity)
  await pressButtonTwice('Save')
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
    await submitQuantity(reason, quantity)
    await screen.findByText(`Rice: ${onHand} on hand`)
    expect(await listMovements()).toEqual(expected)
  },
)

test('blocks a received quantity of zero', async () => {
  await openAdjustment()
  await submitQuantity('Receive', '0')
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

describe('the product picker', () => {
  async function searchFor(text: string, options = {}) {
    const context = await openTestStore()
    await addProduct(context, { name: 'Rice', barcode: '8934567000017' })
    await renderScreen(context, 'StockAdjust', options)
    await screen.findByText('Rice')
    await enterText('Search name, SKU or barcode', text)
  }

  test('opens the product of a scanned code', async () => {
    await searchFor('8934567000017')
    await fireEventAsync(screen.getByRole('searchbox'), 'submitEditing')
    expect(await screen.findByLabelText('Quantity received')).toBeOnTheScreen()
  })

  test('offers to add a product with an unknown code', async () => {
    await searchFor('8934567000024')
    await pressButton('Add product')
    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('8934567000024')
  })

  test('says that quantities are incomplete during the first download', async () => {
    await searchFor('', { syncStatus: { download: {} } })
    expect(screen.getByText(/incomplete/)).toBeOnTheScreen()
  })
})
