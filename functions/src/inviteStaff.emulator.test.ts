import { readCollection } from '../../testing/emulatorDocuments'
import { addStaff, createEmulatorStore, createTestEmail } from '../../testing/emulatorUsers'

test('creates an invited member with the e-mail trimmed and in lower case', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const member = await owner.backend.account.inviteStaff({ storeId, email: ' Nam@Example.ORG ' })
  expect(member).toMatchObject({
    email: 'nam@example.org',
    userId: null,
    role: 'staff',
    status: 'invited',
  })
})

test('creates one invited member for a repeated call', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const email = createTestEmail()
  await owner.backend.account.inviteStaff({ storeId, email })
  await owner.backend.account.inviteStaff({ storeId, email })
  const members = await readCollection(`stores/${storeId}/members`)
  expect(members.filter((member) => member.email === email)).toHaveLength(1)
})

test('rejects a malformed e-mail', async () => {
  const { storeId, owner } = await createEmulatorStore()
  await expect(owner.backend.account.inviteStaff({ storeId, email: 'nam' })).rejects.toMatchObject({
    code: 'invalidRequest',
  })
})

test('rejects the e-mail of an active member', async () => {
  const { storeId, owner } = await createEmulatorStore()
  await expect(
    owner.backend.account.inviteStaff({ storeId, email: owner.email }),
  ).rejects.toMatchObject({ code: 'alreadyInStore' })
})

test('rejects a caller who is staff', async () => {
  const store = await createEmulatorStore()
  const staff = await addStaff(store)
  await expect(
    staff.backend.account.inviteStaff({ storeId: store.storeId, email: createTestEmail() }),
  ).rejects.toMatchObject({ code: 'permissionDenied' })
})

test('rejects the Owner of another store', async () => {
  const { storeId } = await createEmulatorStore()
  const { owner: otherOwner } = await createEmulatorStore()
  await expect(
    otherOwner.backend.account.inviteStaff({ storeId, email: createTestEmail() }),
  ).rejects.toMatchObject({ code: 'permissionDenied' })
})
