import { screen, waitFor } from '@testing-library/react-native'
import { createTestId, TEST_NOW } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton } from '../../testing/screenSteps'
import { openSyncedDevice } from '../../testing/syncDevice'
import { buildInvoice, exhaustAttempts, makeSale } from '../../testing/syncFixtures'
import { SyncServer } from '../../testing/syncServer'
import { openTestStore } from '../../testing/testStore'

async function renderWithStatus(syncStatus: object) {
  const mocks = await renderScreen(await openTestStore(), 'Sync', { syncStatus })
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull())
  return mocks
}

async function renderInvalidInvoice(role: 'owner' | 'staff') {
  const server = new SyncServer()
  server.putDocument('invoice', buildInvoice({ taxTotal: 1 }))
  await renderScreen(await openSyncedDevice(server, { role }), 'Sync')
  await screen.findByText('INV-K7MX-000001')
  return server
}

describe('the chip', () => {
  test.each([
    ['Synced', {}],
    ['Pending 2', { pendingCount: 2 }],
    ['Pending 1', { pendingCount: 1, isOffline: true }],
    ['Offline', { isOffline: true }],
    ['Syncing', { download: { receivedCount: 0, totalCount: 9 } }],
    ['Needs attention', { pendingCount: 1, attentionCount: 1 }],
    ['Update the app', { blocker: 'updateRequired' }],
  ])('shows %s for the status %j', async (name, syncStatus) => {
    await renderScreen(await openTestStore(), 'Home', { syncStatus })
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
  })

  test('opens the Sync screen', async () => {
    await renderScreen(await openTestStore(), 'Home')
    await pressButton('Synced')
    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen()
  })
})

test("shows the last sync in the store's time zone", async () => {
  await renderWithStatus({ lastSyncedAt: TEST_NOW })
  expect(await screen.findByText('Last synced 11 Jan 2027, 09:41')).toBeOnTheScreen()
})

test('Sync now starts a sync', async () => {
  const { syncEngine } = await renderWithStatus({})
  await pressButton('Sync now')
  expect(syncEngine.syncNow).toHaveBeenCalled()
})

test('explains that the app must be updated', async () => {
  await renderWithStatus({ blocker: 'updateRequired' })
  expect(await screen.findByText(/Update this app to receive its changes/)).toBeOnTheScreen()
})

test('shows the progress of the first download', async () => {
  const syncStatus = { download: { receivedCount: 1200, totalCount: 4800 } }
  await renderWithStatus(syncStatus)
  const progressBar = await screen.findByRole('progressbar', { name: /1,200 of 4,800/ })
  expect(progressBar).toHaveAccessibilityValue({ now: 25 })
})

test('lists a sale that waits to be sent', async () => {
  const context = await openTestStore()
  await makeSale(context)
  await renderScreen(context, 'Sync')
  expect(await screen.findByText(/^INV-.*-000001$/)).toBeOnTheScreen()
})

test('Retry sends a refused sale', async () => {
  const server = new SyncServer()
  const device = await openSyncedDevice(server)
  const invoiceId = createTestId()
  server.refusedIds.add(invoiceId)
  await makeSale(device, invoiceId)
  await exhaustAttempts(server, device)
  await renderScreen(device, 'Sync')
  await screen.findByText(/The server refused this five times/)
  server.refusedIds.clear()
  await pressButton('Retry')
  await waitFor(() => expect(screen.queryByText(/^INV-/)).toBeNull())
  expect(server.listRecords('invoice')).toHaveLength(1)
})

test('the Owner voids an invalid invoice', async () => {
  const server = await renderInvalidInvoice('owner')
  await pressButton('Void')
  await pressButton('Void sale')
  await waitFor(() => expect(screen.queryByText('INV-K7MX-000001')).toBeNull())
  expect(server.listRecords('invoiceVoid')).toHaveLength(1)
})

test('staff are not offered Void', async () => {
  await renderInvalidInvoice('staff')
  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull()
})
