import { Timestamp } from 'firebase/firestore/lite'
import { storeSchema } from '../../lib/domain/store'
import { readCollection, readDocument } from '../../testing/emulatorDocuments'
import { addStaff, createEmulatorStore, signInNewUser } from '../../testing/emulatorUsers'
import { buildNewStore } from '../../testing/factories'

test('writes a valid Store record that the caller owns', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const { syncedAt, ...store } = (await readDocument(`stores/${storeId}`)) ?? {}
  expect(storeSchema.parse(store)).toMatchObject({ ...buildNewStore(), ownerId: owner.userId })
  expect(syncedAt).toBeInstanceOf(Timestamp)
})

test('makes the caller the only member, with the role owner', async () => {
  const { storeId, owner } = await createEmulatorStore()
  expect(await readCollection(`stores/${storeId}/members`)).toMatchObject([
    { id: owner.userId, userId: owner.userId, email: owner.email, role: 'owner', status: 'active' },
  ])
})

test('lets another device of the caller find the store', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const { backend, userId } = await signInNewUser({ email: owner.email })
  expect(await backend.account.readMembership(userId)).toEqual({
    storeId,
    role: 'owner',
    status: 'active',
  })
})

test('creates one store for two concurrent calls', async () => {
  const { account } = (await signInNewUser()).backend
  const [first, second] = await Promise.all([
    account.createStore(buildNewStore()),
    account.createStore(buildNewStore()),
  ])
  expect(second).toEqual(first)
})

test('rejects an unlisted field such as plan', async () => {
  const { account } = (await signInNewUser()).backend
  const newStore = { ...buildNewStore(), plan: 'pro' }
  await expect(account.createStore(newStore)).rejects.toMatchObject({ code: 'invalidRequest' })
})

test('rejects active staff of a store', async () => {
  const staff = await addStaff(await createEmulatorStore())
  await expect(staff.backend.account.createStore(buildNewStore())).rejects.toMatchObject({
    code: 'alreadyInStore',
  })
})

test('accepts staff who have left their store', async () => {
  const store = await createEmulatorStore()
  const { backend, userId } = await addStaff(store)
  await backend.account.removeMember({ storeId: store.storeId, memberId: userId })
  expect(await backend.account.createStore(buildNewStore())).toMatchObject({ role: 'owner' })
})
