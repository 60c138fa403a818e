import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { updatePrinterSettings } from '../../lib/commands/printerSettings'
import { readPrinterSettings } from '../../lib/database/queries/printerSettings'
import { SCAN_DURATION_MS } from '../../lib/hooks/usePrinterScan'
import { createMockConnection } from '../../testing/mockPrinter'
import { printOnPaper } from '../../testing/printedPaper'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton, selectOption } from '../../testing/screenSteps'
import { openTestStore } from '../../testing/testStore'

const printer = { deviceId: 'printer', name: 'PT-210' }

async function openSettings(settings = {}) {
  const context = await openTestStore()
  await updatePrinterSettings(context, settings)
  const { device } = await renderScreen(context, 'PrinterSettings')
  return {
    printers: device.printers,
    readSettings: () => context.database.read(readPrinterSettings),
  }
}

/** Returns the scan's callbacks and its stop function. */
async function startScan(printers) {
  const stopScan = jest.fn()
  printers.startScan.mockReturnValue(stopScan)
  await pressButton('Scan for printers')
  await waitFor(() => expect(printers.startScan).toHaveBeenCalled())
  const [onFound, onError] = printers.startScan.mock.lastCall
  return { onFound, onError, stopScan }
}

afterEach(() => jest.useRealTimers())

test('saves the printer that the user picks', async () => {
  const { printers, readSettings } = await openSettings()
  const { onFound } = await startScan(printers)
  act(() => onFound(printer))
  await pressButton(/PT-210/)
  await screen.findByRole('button', { name: 'Print test page' })
  expect((await readSettings()).printer).toEqual(printer)
})

test('lists a printer once however often it advertises', async () => {
  const { onFound } = await startScan((await openSettings()).printers)
  act(() => [printer, printer].forEach(onFound))
  expect(screen.getAllByText('PT-210')).toHaveLength(1)
})

test('stops scanning when the sheet closes', async () => {
  const { stopScan } = await startScan((await openSettings()).printers)
  await pressButton('Close')
  await waitFor(() => expect(stopScan).toHaveBeenCalledTimes(1))
})

test('says that only Bluetooth LE printers work when a scan finds none', async () => {
  jest.useFakeTimers()
  await startScan((await openSettings()).printers)
  await act(() => jest.advanceTimersByTimeAsync(SCAN_DURATION_MS))
  expect(screen.getByText(/^Only Bluetooth LE printers work/)).toBeOnTheScreen()
})

test('says so when the scan fails', async () => {
  const { onError } = await startScan((await openSettings()).printers)
  act(() => onError(new Error('location services are disabled')))
  expect(screen.getByText(/^The scan did not work/)).toBeOnTheScreen()
})

test('scans again once Bluetooth is on', async () => {
  const { printers } = await openSettings()
  printers.requestAvailability.mockResolvedValueOnce('poweredOff')
  await pressButton('Scan for printers')
  await pressButton('Scan again')
  await waitFor(() => expect(printers.startScan).toHaveBeenCalledTimes(1))
})

test('prints the test page at the chosen width', async () => {
  const { printers } = await openSettings({ printer })
  const connection = createMockConnection()
  printers.connect.mockResolvedValue(connection)
  await selectOption('80 mm')
  await pressButton('Print test page')
  await screen.findByText('Sent to the printer')
  expect(printOnPaper(connection.chunks).width).toBe(576)
})

test('forgets the printer after a confirmation', async () => {
  const { readSettings } = await openSettings({ printer })
  await pressButton('Forget')
  await screen.findByText('Forget PT-210?')
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Forget' }).at(-1))
  await screen.findByRole('button', { name: 'Scan for printers' })
  expect((await readSettings()).printer).toBeNull()
})
