import { readDocument } from '../../testing/emulatorDocuments'
import { addStaff, createEmulatorStore, signInNewUser } from '../../testing/emulatorUsers'
import type { EmulatorStore } from '../../testing/emulatorUsers'

function inviteEmail({ storeId, owner }: EmulatorStore, email: string) {
  return owner.backend.account.inviteStaff({ storeId, email })
}

test('returns null without an invitation', async () => {
  const user = await signInNewUser()
  expect(await user.backend.account.linkInvitation()).toBeNull()
})

test('makes the invitee active staff, whatever the case of the invited e-mail', async () => {
  const store = await createEmulatorStore()
  const user = await signInNewUser()
  await inviteEmail(store, user.email.toUpperCase())
  expect(await user.backend.account.linkInvitation()).toEqual({
    storeId: store.storeId,
    role: 'staff',
    status: 'active',
  })
})

test('marks the accepted invitation removed, with a later syncedAt', async () => {
  const store = await createEmulatorStore()
  const user = await signInNewUser()
  const path = `stores/${store.storeId}/members/${(await inviteEmail(store, user.email)).id}`
  const before = await readDocument(path)
  await user.backend.account.linkInvitation()
  const after = await readDocument(path)
  expect(after?.status).toBe('removed')
  expect(after?.syncedAt.toMillis()).toBeGreaterThan(before?.syncedAt.toMillis())
})

test('returns the same membership for a repeated call', async () => {
  const store = await createEmulatorStore()
  const staff = await addStaff(store)
  expect(await staff.backend.account.linkInvitation()).toMatchObject({ storeId: store.storeId })
})

test('ignores an invitation to an unverified e-mail', async () => {
  const user = await signInNewUser({ isEmailVerified: false })
  await inviteEmail(await createEmulatorStore(), user.email)
  expect(await user.backend.account.linkInvitation()).toBeNull()
})

test('does not move a member out of their store', async () => {
  const { storeId, owner } = await createEmulatorStore()
  await inviteEmail(await createEmulatorStore(), owner.email)
  expect(await owner.backend.account.linkInvitation()).toMatchObject({ storeId, role: 'owner' })
})

test('accepts the latest of two invitations', async () => {
  const user = await signInNewUser()
  await inviteEmail(await createEmulatorStore(), user.email)
  const latestStore = await createEmulatorStore()
  await inviteEmail(latestStore, user.email)
  expect(await user.backend.account.linkInvitation()).toMatchObject({
    storeId: latestStore.storeId,
  })
})

test('does not let removed staff rejoin by their old invitation', async () => {
  const store = await createEmulatorStore()
  const staff = await addStaff(store)
  await store.owner.backend.account.removeMember({ storeId: store.storeId, memberId: staff.userId })
  expect(await staff.backend.account.linkInvitation()).toBeNull()
})

test('lets removed staff rejoin by a new invitation', async () => {
  const store = await createEmulatorStore()
  const staff = await addStaff(store)
  await store.owner.backend.account.removeMember({ storeId: store.storeId, memberId: staff.userId })
  await inviteEmail(store, staff.email)
  expect(await staff.backend.account.linkInvitation()).toMatchObject({ status: 'active' })
})
