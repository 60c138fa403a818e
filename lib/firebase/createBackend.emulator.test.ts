import { createEmulatorClients, signInNewUser } from '../../testing/emulatorUsers'
import { createBackend } from './createBackend'

afterEach(() => jest.restoreAllMocks())

function disconnectNetwork(): void {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'))
}

test('returns the signed-in user', async () => {
  const { backend, userId, email } = await signInNewUser()
  expect(await backend.auth.getCurrentUser()).toEqual({ userId, email })
})

test('returns no user after sign-out', async () => {
  const { backend } = await signInNewUser()
  await backend.auth.signOut()
  expect(await backend.auth.getCurrentUser()).toBeNull()
})

test('rejects an invalid Google ID token as signInRefused', async () => {
  const { auth } = createBackend(createEmulatorClients())
  await expect(auth.signInWithGoogle('invalid')).rejects.toMatchObject({ code: 'signInRefused' })
})

test('returns no membership for a new user', async () => {
  const { backend, userId } = await signInNewUser()
  expect(await backend.account.readMembership(userId)).toBeNull()
})

test('rejects a read as unreachable without a network', async () => {
  const { backend, userId } = await signInNewUser()
  disconnectNetwork()
  await expect(backend.account.readMembership(userId)).rejects.toMatchObject({
    code: 'unreachable',
  })
})

test('rejects a callable as unreachable without a network', async () => {
  const { backend } = await signInNewUser()
  disconnectNetwork()
  await expect(backend.account.linkInvitation()).rejects.toMatchObject({ code: 'unreachable' })
})
