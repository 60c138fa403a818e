import { readCollection, readDocument } from '../../testing/emulatorDocuments'
import { addStaff, createEmulatorStore, signInNewUser } from '../../testing/emulatorUsers'
import { buildNewStore } from '../../testing/factories'

test('deletes the Auth user, so the same e-mail signs in as a new user', async () => {
  const { backend, email, userId } = await signInNewUser()
  await backend.account.deleteAccount()
  expect((await signInNewUser({ email })).userId).not.toBe(userId)
})

test('ends the membership of staff', async () => {
  const store = await createEmulatorStore()
  const { backend, userId } = await addStaff(store)
  await backend.account.deleteAccount()
  expect(await readDocument(`users/${userId}`)).toBeUndefined()
  expect(await readDocument(`stores/${store.storeId}/members/${userId}`)).toMatchObject({
    status: 'removed',
  })
})

test('erases the e-mail from a store that the user left earlier', async () => {
  const store = await createEmulatorStore()
  const { backend, email, userId } = await addStaff(store)
  await backend.account.removeMember({ storeId: store.storeId, memberId: userId })
  await backend.account.deleteAccount()
  const documents = [
    ...(await readCollection(`stores/${store.storeId}/members`)),
    ...(await readCollection('invitations')),
  ]
  expect(documents.filter((document) => document.email === email)).toEqual([])
})

test('succeeds for a repeated call', async () => {
  const { account } = (await signInNewUser()).backend
  await account.deleteAccount()
  await expect(account.deleteAccount()).resolves.toBeNull()
})

test('rejects the Owner of a store', async () => {
  const { owner } = await createEmulatorStore()
  await expect(owner.backend.account.deleteAccount()).rejects.toMatchObject({
    code: 'ownerHasStore',
  })
})

test('accepts an Owner who has deleted the store', async () => {
  const { storeId, owner } = await createEmulatorStore()
  await owner.backend.account.deleteStore({ storeId, storeName: buildNewStore().name })
  await owner.backend.account.deleteAccount()
  expect(await readDocument(`users/${owner.userId}`)).toBeUndefined()
})
