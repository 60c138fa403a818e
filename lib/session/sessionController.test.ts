import { buildCart, OWNER_ID } from '../../testing/factories'
import { createMockServices } from '../../testing/mockServices'
import { SyncLink } from '../../testing/syncLink'
import { STORE_ID, SyncServer } from '../../testing/syncServer'
import { completeSale } from '../commands/sales'
import { SessionController } from './sessionController'

const USER = { userId: OWNER_ID, email: 'mai@example.com' }
const MEMBERSHIP = { storeId: STORE_ID, role: 'owner', status: 'active' }

function createServices(membership) {
  const services = createMockServices()
  const link = new SyncLink(new SyncServer(), OWNER_ID)
  const { auth, openRemoteStore } = link.createBackend()
  Object.assign(services.backend, { openRemoteStore })
  Object.assign(services.backend.auth, auth)
  services.backend.auth.signInWithGoogle.mockResolvedValue(USER)
  services.backend.account.readMembership.mockResolvedValue(membership)
  return { services, link, account: services.backend.account }
}

async function startApp(services) {
  const controller = new SessionController(services)
  await controller.start()
  return controller
}

async function signInAndSellOffline() {
  const fixture = createServices(MEMBERSHIP)
  const controller = await startApp(fixture.services)
  await controller.signIn()
  const { session } = controller.getState()
  await session.syncEngine.syncNow()
  fixture.link.isOnline = false
  await completeSale(session, { cart: buildCart() })
  return { ...fixture, controller }
}

test('a user without a store goes to Store Setup', async () => {
  const controller = await startApp(createServices(null).services)
  await controller.signIn()
  expect(controller.getState()).toEqual({ phase: 'noStore', user: USER })
})

test('an invitation is linked at sign-in', async () => {
  const { services, account } = createServices(null)
  account.linkInvitation.mockResolvedValue({ ...MEMBERSHIP, role: 'staff' })
  const controller = await startApp(services)
  await controller.signIn()
  expect(controller.getState()).toMatchObject({ phase: 'open', session: { role: 'staff' } })
})

test('cancelling the account chooser stays on Sign-in', async () => {
  const { services } = createServices(MEMBERSHIP)
  services.device.googleSignIn.requestIdToken.mockResolvedValue(null)
  const controller = await startApp(services)
  await controller.signIn()
  expect(controller.getState().phase).toBe('signedOut')
})

test('a cached session opens its store while Firebase never answers', async () => {
  const { services, account } = await signInAndSellOffline()
  const waitForever = () => new Promise(() => {})
  services.backend.auth.getCurrentUser = waitForever
  account.readMembership.mockImplementation(waitForever)
  const { session } = (await startApp(services)).getState()
  expect(session.syncEngine.getStatus()).toMatchObject({ isCatalogReady: true, pendingCount: 1 })
})

test('losing the membership keeps the unsynced changes', async () => {
  const { controller, account } = await signInAndSellOffline()
  account.readMembership.mockResolvedValue({ ...MEMBERSHIP, status: 'removed' })
  await controller.refreshMembership()
  expect(controller.getState()).toMatchObject({
    phase: 'accessEnded',
    reason: 'removed',
    unsyncedCount: 1,
  })
})

test('deleting the account waits for unsynced changes', async () => {
  const { controller, account } = await signInAndSellOffline()
  await expect(controller.deleteAccount()).rejects.toMatchObject({ code: 'unsyncedChanges' })
  expect(account.deleteAccount).not.toHaveBeenCalled()
})

test('deleting the store erases its database', async () => {
  const { controller, services } = await signInAndSellOffline()
  await controller.deleteStore('name')
  expect(await services.openStorage(`store-${OWNER_ID}-${STORE_ID}`).getAllKeys()).toEqual([])
})

test('storage that cannot be read fails the start', async () => {
  const { services } = createServices(MEMBERSHIP)
  jest.spyOn(services.openStorage('app'), 'getMany').mockRejectedValue(new Error('disk failure'))
  expect((await startApp(services)).getState().phase).toBe('startFailed')
})
