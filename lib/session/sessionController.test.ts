import { buildCart, OWNER_ID } from '../../testing/factories'
import { createMockServices } from '../../testing/mockServices'
import { SyncLink } from '../../testing/syncLink'
import { STORE_ID, SyncServer } from '../../testing/syncServer'
import { completeSale } from '../commands/sales'
import { StorageWriteError } from '../database/database'
import { SessionController } from './sessionController'

const USER = { userId: OWNER_ID, email: 'mai@example.com' }
const MEMBERSHIP = { storeId: STORE_ID, role: 'owner', status: 'active' }

function createServices(membership) {
  const services = createMockServices()
  const link = new SyncLink(new SyncServer(), OWNER_ID)
  const { auth, openRemoteStore } = link.createBackend()
  Object.assign(services.backend, { openRemoteStore })
  Object.assign(services.backend.auth, { getCurrentUser: auth.getCurrentUser })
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

/** Makes the next call of `mock` wait. `respond` resolves it, once the call has been made. */
function deferNextCall(mock) {
  const resolver = new Promise((onCalled) =>
    mock.mockImplementationOnce(() => new Promise(onCalled)),
  )
  return { called: resolver, respond: async (result) => (await resolver)(result) }
}

async function signOutDuringSignIn() {
  const { controller, services } = await signInAndSellOffline()
  const response = deferNextCall(services.backend.auth.signInWithGoogle)
  const signingIn = controller.signIn()
  await response.called
  await controller.signOut()
  services.backend.auth.signOut.mockClear()
  await response.respond(USER)
  await signingIn
  return { controller, auth: services.backend.auth }
}

describe('a sign-in that ends after a sign-out', () => {
  test('does not open the store again', async () => {
    const { controller } = await signOutDuringSignIn()
    expect(controller.getState().phase).toBe('signedOut')
  })

  test('is signed out of Firebase', async () => {
    const { auth } = await signOutDuringSignIn()
    expect(auth.signOut).toHaveBeenCalled()
  })
})

test('a store created after a sign-out is not opened', async () => {
  const { services, account } = createServices(null)
  const controller = await startApp(services)
  await controller.signIn()
  const response = deferNextCall(account.createStore)
  const creation = controller.createStore({})
  await controller.signOut()
  await response.respond(MEMBERSHIP)
  await creation
  expect(controller.getState().phase).toBe('signedOut')
})

test('deleting the store ends in Store Setup while a denied sync checks the membership', async () => {
  const { controller, account } = await signInAndSellOffline()
  account.readMembership.mockResolvedValue({ ...MEMBERSHIP, status: 'storeDeleted' })
  const phases = []
  controller.subscribe(() => phases.push(controller.getState().phase))
  await Promise.all([controller.deleteStore('name'), controller.refreshMembership()])
  expect(phases).toEqual(['noStore'])
})

test('a slow store deletion leaves a store that was created meanwhile open', async () => {
  const { controller, account } = await signInAndSellOffline()
  const response = deferNextCall(account.deleteStore)
  const deletion = controller.deleteStore('name')
  account.readMembership.mockResolvedValue({ ...MEMBERSHIP, status: 'storeDeleted' })
  await controller.refreshMembership()
  await controller.dismissEndedAccess()
  account.createStore.mockResolvedValue({ ...MEMBERSHIP, storeId: 'newStore' })
  await controller.createStore({})
  await response.respond()
  await deletion
  expect(controller.getState()).toMatchObject({ phase: 'open', session: { storeId: 'newStore' } })
})

test('a sign-out that cannot be stored rejects with a storage error', async () => {
  const { controller, services } = await signInAndSellOffline()
  jest.spyOn(services.openStorage('app'), 'setMany').mockRejectedValue(new Error('disk full'))
  await expect(controller.signOut()).rejects.toBeInstanceOf(StorageWriteError)
})

test('a sign-in whose database cannot be opened is not cached', async () => {
  const { services } = createServices(MEMBERSHIP)
  const storage = services.openStorage(`store-${OWNER_ID}-${STORE_ID}`)
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('disk failure'))
  await expect((await startApp(services)).signIn()).rejects.toThrow('disk failure')
  expect((await startApp(services)).getState().phase).toBe('signedOut')
})
