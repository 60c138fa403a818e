import { screen, waitFor } from '@testing-library/react-native'
import { updatePrinterSettings } from '../../lib/commands/printerSettings'
import { completeSale } from '../../lib/commands/sales'
import { buildCart } from '../../testing/factories'
import { createMockConnection } from '../../testing/mockPrinter'
import { createMockServices } from '../../testing/mockServices'
import { printOnPaper, showsText } from '../../testing/printedPaper'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton } from '../../testing/screenSteps'
import { addCustomer, openTestStore } from '../../testing/testStore'

async function openInvoice({
  settings = {},
  completedFrom = undefined,
  availability = 'ready',
} = {}) {
  const context = await openTestStore()
  await updatePrinterSettings(context, {
    printer: { deviceId: 'printer', name: 'PT-210' },
    ...settings,
  })
  const customerId = await addCustomer(context)
  const invoiceId = await completeSale(context, { cart: buildCart({ customerId }) })
  const services = createMockServices()
  const connection = createMockConnection()
  services.device.printers.connect.mockResolvedValue(connection)
  services.device.printers.requestAvailability.mockResolvedValue(availability)
  await renderScreen(context, 'InvoiceDetail', { params: { invoiceId, completedFrom }, services })
  return { device: services.device, connection }
}

test('prints the receipt with the name of the customer', async () => {
  const { connection } = await openInvoice()
  await pressButton('Print')
  await screen.findByText('Sent to the printer')
  expect(showsText(printOnPaper(connection.chunks), 'Cô Lan')).toBe(true)
})

test('says that the print was skipped when Bluetooth is off', async () => {
  await openInvoice({ availability: 'poweredOff' })
  await pressButton('Print')
  expect(await screen.findByRole('heading', { name: 'Print skipped' })).toBeOnTheScreen()
  expect(screen.getByText(/^Bluetooth is off/)).toBeOnTheScreen()
})

test('prints on a second try after the printer stopped part-way', async () => {
  const { connection } = await openInvoice()
  connection.write.mockRejectedValueOnce(new Error('disconnected'))
  await pressButton('Print')
  await screen.findByRole('heading', { name: 'Print incomplete' })
  await pressButton('Try again')
  expect(await screen.findByText('Sent to the printer')).toBeOnTheScreen()
})

test('reports a skipped automatic print in a toast', async () => {
  await openInvoice({
    settings: { printsAfterSale: true },
    completedFrom: 'NewSale',
    availability: 'poweredOff',
  })
  expect(await screen.findByText(/^Print skipped\. Bluetooth is off/)).toBeOnTheScreen()
})

test('leads to the system settings when the permission is denied', async () => {
  const { device } = await openInvoice({ availability: 'permissionDenied' })
  await pressButton('Print')
  await pressButton('Open settings')
  expect(device.openAppSettings).toHaveBeenCalled()
})

test('opens Printer Settings when no printer is saved', async () => {
  await openInvoice({ settings: { printer: null } })
  await pressButton('Print')
  expect(await screen.findByRole('button', { name: 'Scan for printers' })).toBeOnTheScreen()
})

test('prints by itself after a sale when that is set', async () => {
  await openInvoice({ settings: { printsAfterSale: true }, completedFrom: 'NewSale' })
  expect(await screen.findByText('Sent to the printer')).toBeOnTheScreen()
})

test('goes on printing after Next sale', async () => {
  const { device, connection } = await openInvoice({ completedFrom: 'NewSale' })
  let finishConnecting
  device.printers.connect.mockReturnValue(new Promise((resolve) => (finishConnecting = resolve)))
  await pressButton('Print')
  await pressButton('Next sale')
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull())
  finishConnecting(connection)
  await waitFor(() => expect(connection.disconnect).toHaveBeenCalled())
  expect(showsText(printOnPaper(connection.chunks), 'Thank you!')).toBe(true)
})

test('reports a print that fails after Next sale', async () => {
  const { device } = await openInvoice({ completedFrom: 'NewSale' })
  let failConnecting
  device.printers.connect.mockReturnValue(new Promise((_, reject) => (failConnecting = reject)))
  await pressButton('Print')
  await waitFor(() => expect(device.printers.connect).toHaveBeenCalled())
  await pressButton('Next sale')
  failConnecting(new Error('timeout'))
  expect(await screen.findByText(/^Print skipped\. The printer did not answer/)).toBeOnTheScreen()
})
