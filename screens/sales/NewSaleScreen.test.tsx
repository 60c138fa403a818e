import { screen, waitFor } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { storeCart } from '../../lib/commands/drafts'
import { completeSale } from '../../lib/commands/sales'
import { cartKey } from '../../lib/database/tables'
import { buildCart, buildSaleLine } from '../../testing/factories'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { renderScreen } from '../../testing/renderScreen'
import {
  completeSaleOnScreen,
  findCartTotal,
  findTile,
  pressTile,
  readCart,
  readSales,
} from '../../testing/saleScreens'
import { enterText, pressButton, pressButtonTwice, selectOption } from '../../testing/screenSteps'
import { addCustomer, addProduct, openTestStore } from '../../testing/testStore'

/** Opens New Sale with one Tea at 22,000 in the cart. */
async function renderSaleOfTea({ storeOptions, productOverrides } = {}) {
  const context = await openTestStore(storeOptions)
  await addProduct(context, { name: 'Tea', onHandThousandths: 5000, ...productOverrides })
  await addCustomer(context, { name: 'Cô Lan' })
  const { device } = await renderScreen(context, 'NewSale')
  await pressTile('Tea')
  return { context, device }
}

async function applyDiscount(fieldLabel, text) {
  await pressButton(/^Discount/)
  await selectOption(fieldLabel)
  await enterText(fieldLabel, text)
  await pressButton('Apply')
}

describe('the cart', () => {
  test('shows the quantity in the cart on the tile', async () => {
    await renderSaleOfTea()
    await pressButton('Add one Tea')
    expect(await findTile('Tea')).toHaveAccessibleName('Tea, 22,000, 5 left, 2 in cart')
  })

  test('gives haptic feedback for an added line', async () => {
    const { device } = await renderSaleOfTea()
    expect(device.haptics.playTap).toHaveBeenCalledTimes(1)
  })

  test('disables Complete once the last line is removed', async () => {
    await renderSaleOfTea()
    await pressButton('Remove one Tea')
    expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled()
  })

  test('sells an edited quantity, price and note', async () => {
    const { context } = await renderSaleOfTea()
    await pressButton('Edit Tea')
    await enterText('Quantity', '1,5')
    await enterText('Price', '20.000')
    await enterText('Note', 'less ice')
    await pressButton('Save')
    await findCartTotal('30,000')
    const { invoice } = await completeSaleOnScreen(context)
    expect(invoice.lines).toMatchObject([
      { qtyThousandths: 1500, unitPrice: 20000, note: 'less ice' },
    ])
  })

  test('shows an inline error for a zero quantity', async () => {
    await renderSaleOfTea()
    await pressButton('Edit Tea')
    await enterText('Quantity', '0')
    await pressButton('Save')
    expect(await screen.findByText('The quantity cannot be 0')).toBeOnTheScreen()
  })

  test('asks for the price of a product that has none', async () => {
    await renderSaleOfTea({ productOverrides: { price: null } })
    await enterText('Price', '15000')
    await pressButton('Add')
    expect(await findCartTotal('15,000')).toBeOnTheScreen()
  })

  test('warns about insufficient stock and still completes the sale', async () => {
    const { context } = await renderSaleOfTea({ productOverrides: { onHandThousandths: 1000 } })
    await pressTile('Tea')
    await screen.findByText('Only 1 in stock')
    expect((await completeSaleOnScreen(context)).status).toBe('paid')
  })

  test('shows the included tax', async () => {
    await renderSaleOfTea()
    expect(screen.getByLabelText('Tax included 2,000')).toBeOnTheScreen()
  })

  test('offers the lines that the collapsed cart hides', async () => {
    const context = await openTestStore()
    const lines = ['Tea', 'Rice', 'Milk'].map((nameSnapshot) => buildSaleLine({ nameSnapshot }))
    await storeCart(context, buildCart({ lines }))
    await renderScreen(context, 'NewSale')
    expect(await screen.findByText('Show all')).toBeOnTheScreen()
  })

  test('keeps its totals when it is expanded', async () => {
    await renderSaleOfTea()
    await pressButton('Show the whole cart')
    expect(await findCartTotal('22,000')).toBeOnTheScreen()
  })

  test('has no tax row in a household-tax store', async () => {
    await renderSaleOfTea({ storeOptions: { store: { initialTaxMethod: 'vietnamHousehold' } } })
    await findCartTotal('22,000')
    expect(screen.queryByText('Tax included')).toBeNull()
  })

  test('removes the stored cart when it is cleared', async () => {
    const { context } = await renderSaleOfTea()
    await pressButton('Clear cart')
    await pressButton('Clear')
    await waitFor(async () => expect(await readCart(context)).toBeNull())
  })

  test('mounts only the visible rows of an expanded cart of 1,000 lines', async () => {
    const context = await openTestStore()
    const lines = Array.from({ length: 1000 }, () => buildSaleLine({ nameSnapshot: 'Tea' }))
    await storeCart(context, buildCart({ lines }))
    await renderScreen(context, 'NewSale')
    await pressButton('Show the whole cart')
    expect((await screen.findAllByLabelText('Edit Tea')).length).toBeLessThan(50)
  })
})

describe('the discount', () => {
  test.each([
    ['Amount', '2.000', '20,000'],
    ['Percentage', '12,5', '19,250'],
  ])('applies the %s %s', async (fieldLabel, text, expectedTotal) => {
    await renderSaleOfTea()
    await applyDiscount(fieldLabel, text)
    expect(await findCartTotal(expectedTotal)).toBeOnTheScreen()
  })

  test('rejects an amount above the subtotal', async () => {
    await renderSaleOfTea()
    await applyDiscount('Amount', '22001')
    expect(await screen.findByText('The discount is more than the subtotal.')).toBeOnTheScreen()
  })

  test('shows an error when a removed unit leaves the discount above the subtotal', async () => {
    await renderSaleOfTea()
    await pressTile('Tea')
    await applyDiscount('Amount', '30000')
    await findCartTotal('14,000')
    await pressButton('Remove one Tea')
    expect(await screen.findByText('The discount is more than the subtotal.')).toBeOnTheScreen()
  })
})

describe('Complete', () => {
  test.each(['Cash', 'Transfer', 'Card'])('records the payment method %s', async (label) => {
    const { context } = await renderSaleOfTea()
    await selectOption(label)
    expect((await completeSaleOnScreen(context)).invoice.paymentMethod).toBe(label.toLowerCase())
  })

  test('writes one invoice when it is pressed twice', async () => {
    const { context } = await renderSaleOfTea()
    await pressButtonTwice('Complete')
    await screen.findByRole('button', { name: 'Next sale' })
    expect(await readSales(context)).toHaveLength(1)
  })

  test('opens the next sale with an empty cart', async () => {
    const { context } = await renderSaleOfTea()
    await completeSaleOnScreen(context)
    await pressButton('Next sale')
    expect(await findTile('Tea')).toHaveAccessibleName('Tea, 22,000, 4 left')
  })

  test('requires a customer for a credit sale', async () => {
    await renderSaleOfTea()
    await selectOption('On credit')
    await pressButton('Close')
    await pressButton('Complete')
    expect(await screen.findByText('Choose a customer to sell on credit.')).toBeOnTheScreen()
  })

  test('records a part payment on a credit sale', async () => {
    const { context } = await renderSaleOfTea()
    await selectOption('On credit')
    await pressButton(/Cô Lan/)
    await pressButton('Part payment')
    await enterText('Paid now', '10000')
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Pays 10,000 ₫' })
    expect(await completeSaleOnScreen(context)).toMatchObject({
      status: 'partially_paid',
      paidAmount: 10000,
    })
  })

  test('rejects a part payment above the total', async () => {
    await renderSaleOfTea()
    await selectOption('On credit')
    await pressButton(/Cô Lan/)
    await pressButton('Part payment')
    await enterText('Paid now', '22001')
    await pressButton('Save')
    expect(await screen.findByText('This is more than the total.')).toBeOnTheScreen()
  })

  test('keeps the cart when the write fails', async () => {
    const storage = createMemoryStorage()
    const { context } = await renderSaleOfTea({ storeOptions: { storage } })
    await waitFor(async () => expect(await readCart(context)).not.toBeNull())
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'))
    await pressButton('Complete')
    await screen.findByText(/could not be saved/)
    expect((await completeSaleOnScreen(context)).invoice.total).toBe(22000)
  })
})

describe('the stored cart', () => {
  test('is restored when New Sale opens again', async () => {
    const { context } = await renderSaleOfTea()
    screen.unmount()
    await renderScreen(context, 'NewSale')
    expect(await findCartTotal('22,000')).toBeOnTheScreen()
  })

  test('becomes a new invoice when a backup restored the id of a completed one', async () => {
    const context = await openTestStore()
    const cart = buildCart()
    await completeSale(context, { cart })
    await context.database.commit(async (transaction) => transaction.set(cartKey, cart))
    await renderScreen(context, 'NewSale')
    await completeSaleOnScreen(context)
    expect(await readSales(context)).toHaveLength(2)
  })
})

describe('with the keyboard open', () => {
  const selectClosedState = useKeyboardState.getMockImplementation()
  beforeEach(() =>
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 })),
  )
  afterEach(() => useKeyboardState.mockImplementation(selectClosedState))

  test('replaces the cart panel with its total', async () => {
    await renderSaleOfTea()
    await screen.findByRole('button', { name: '22,000 ₫' })
    expect(screen.queryByRole('button', { name: 'Edit Tea' })).toBeNull()
  })

  test('completes the sale', async () => {
    const { context } = await renderSaleOfTea()
    expect((await completeSaleOnScreen(context)).invoice.total).toBe(22000)
  })
})
