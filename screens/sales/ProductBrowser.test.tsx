import { act, fireEventAsync, screen, within } from '@testing-library/react-native'
import { setProductArchived } from '../../lib/commands/products'
import { completeSale } from '../../lib/commands/sales'
import { createProductLine } from '../../lib/domain/cart'
import * as productRules from '../../lib/domain/product'
import { buildCart } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import {
  detectCodes,
  findCartTotal,
  findTile,
  getScannerProps,
  openScanner,
  pressTile,
} from '../../testing/saleScreens'
import { enterText, pressButton } from '../../testing/screenSteps'
import { addProduct, openTestStore } from '../../testing/testStore'

const SEARCH_LABEL = 'Search name, SKU or barcode'
const COFFEE_BARCODE = '042563008123'
const UNKNOWN_BARCODE = '8934563138165'

async function openCatalog() {
  const context = await openTestStore()
  const stock = { onHandThousandths: 9000 }
  const coffee = await addProduct(context, {
    name: 'Cà phê sữa đá',
    barcode: COFFEE_BARCODE,
    price: 25000,
    ...stock,
  })
  const tea = await addProduct(context, { name: 'Tea', sku: 'T1', price: 10000, ...stock })
  return { context, coffee, tea }
}

async function renderCatalog() {
  return renderScreen((await openCatalog()).context, 'NewSale')
}

async function submitSearch(text) {
  await enterText(SEARCH_LABEL, text)
  await fireEventAsync(screen.getByLabelText(SEARCH_LABEL), 'submitEditing', {
    nativeEvent: { text },
  })
}

function listTileNames() {
  return screen
    .getAllByLabelText(/^[^,]+, \d+,000/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0])
}

describe('the grid', () => {
  test('offers to add a product when the catalog is empty', async () => {
    await renderScreen(await openTestStore(), 'NewSale')
    expect(await screen.findByRole('button', { name: 'Add product' })).toBeOnTheScreen()
  })

  test('lists the best sellers of earlier days first', async () => {
    const { context, tea } = await openCatalog()
    const cart = buildCart({ lines: [createProductLine(tea, 10000)] })
    await completeSale(context, { cart, businessDate: '2027-01-10' })
    await renderScreen(context, 'NewSale')
    await findTile('Tea')
    expect(listTileNames()).toEqual(['Tea', 'Cà phê sữa đá'])
  })

  test('renders only the pressed tile again when a line is added', async () => {
    await renderCatalog()
    await screen.findAllByLabelText(/9 left/)
    // Each render of a tile that has stock calls isLowStock once.
    const isLowStock = jest.spyOn(productRules, 'isLowStock')
    await pressTile('Tea')
    await findCartTotal('10,000')
    expect(isLowStock.mock.calls.map(([product]) => product.name)).toEqual(['Tea'])
    isLowStock.mockRestore()
  })
})

describe('search', () => {
  test.each(['ca phe sua da', `0${COFFEE_BARCODE}`])('finds a product by "%s"', async (query) => {
    await renderCatalog()
    await enterText(SEARCH_LABEL, query)
    await findTile('Cà phê sữa đá')
    expect(listTileNames()).toEqual(['Cà phê sữa đá'])
  })

  test('offers to create a product with the name that has no results', async () => {
    await renderCatalog()
    await enterText(SEARCH_LABEL, 'Soy milk')
    await pressButton('Create product')
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Soy milk')
  })

  test('adds the product of an exact SKU on Enter and clears the field', async () => {
    await renderCatalog()
    await submitSearch('t1')
    await findCartTotal('10,000')
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('')
  })

  test('keeps the results of a partial code on Enter', async () => {
    await renderCatalog()
    await submitSearch('04256')
    await findTile('Cà phê sữa đá')
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('04256')
  })

  test('offers to create a product for an unknown code on Enter', async () => {
    await renderCatalog()
    await submitSearch(UNKNOWN_BARCODE)
    await screen.findByText(`No product has the code ${UNKNOWN_BARCODE}`)
    await pressButton('Create product')
    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(UNKNOWN_BARCODE)
  })
})

describe('the scanner', () => {
  test('counts a held code once', async () => {
    const { device } = await renderCatalog()
    const { onCodes } = await openScanner(device)
    await act(async () => {
      for (let frame = 0; frame < 3; frame++) onCodes([COFFEE_BARCODE])
    })
    expect(screen.getByText('Added Cà phê sữa đá · 1 in cart')).toBeOnTheScreen()
  })

  test('adds both products of one frame', async () => {
    const { device } = await renderCatalog()
    await openScanner(device)
    await detectCodes(device, `0${COFFEE_BARCODE}`, 'T1')
    await pressButton('Done')
    expect(await findCartTotal('35,000')).toBeOnTheScreen()
  })

  test('turns the torch on', async () => {
    const { device } = await renderCatalog()
    await openScanner(device)
    await pressButton('Turn torch on')
    expect(getScannerProps(device).isTorchOn).toBe(true)
  })

  test('asks which product a shared code means', async () => {
    const { context } = await openCatalog()
    await addProduct(context, { name: 'Cà phê đen', barcode: COFFEE_BARCODE })
    const { device } = await renderScreen(context, 'NewSale')
    await openScanner(device)
    await detectCodes(device, COFFEE_BARCODE)
    const choices = await screen.findByLabelText('Which product is it?')
    await fireEventAsync.press(within(choices).getByRole('button', { name: 'Cà phê đen' }))
    expect(await screen.findByText('Added Cà phê đen · 1 in cart')).toBeOnTheScreen()
  })

  test('says that the product of a code is archived', async () => {
    const { context, coffee } = await openCatalog()
    await setProductArchived(context, { productId: coffee.id, archived: true })
    const { device } = await renderScreen(context, 'NewSale')
    await openScanner(device)
    await detectCodes(device, COFFEE_BARCODE)
    expect(await screen.findByText(/^Cà phê sữa đá is archived/)).toBeOnTheScreen()
  })

  test('unmounts the camera before Create product opens', async () => {
    const { device } = await renderCatalog()
    await openScanner(device)
    await detectCodes(device, UNKNOWN_BARCODE)
    await pressButton('Create product')
    await screen.findByLabelText('Barcode')
    expect(screen.UNSAFE_queryByType(device.scanner.ScannerView)).toBeNull()
  })

  test('takes a typed code when the permission is denied', async () => {
    const { device } = await renderCatalog()
    device.scanner.requestPermission.mockResolvedValue(false)
    await pressButton('Scan barcode')
    await screen.findByText('Scan unavailable – type the code')
    await enterText('Code', 'T1')
    await pressButton('Use code')
    expect(await screen.findByText('Added Tea · 1 in cart')).toBeOnTheScreen()
  })

  test('says that scanning is unavailable after a camera error', async () => {
    const { device } = await renderCatalog()
    const { onError } = await openScanner(device)
    await act(async () => onError(new Error('no back camera')))
    expect(screen.getByText('Scan unavailable – type the code')).toBeOnTheScreen()
  })
})

test('a tile shows no stock during the first download', async () => {
  const { context } = await openCatalog()
  await renderScreen(context, 'NewSale', { syncStatus: { download: {} } })
  expect(await findTile('Tea')).toHaveAccessibleName('Tea, 10,000')
})

test('saving a draft clears the search for the next customer', async () => {
  await renderCatalog()
  await enterText(SEARCH_LABEL, 'tea')
  await pressTile('Tea')
  await pressButton('Save draft')
  await pressButton('Save')
  expect(await findTile('Cà phê sữa đá')).toBeOnTheScreen()
})
