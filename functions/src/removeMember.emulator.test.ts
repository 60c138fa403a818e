import { doc, getDoc } from 'firebase/firestore/lite'
import { addStaff, createEmulatorStore, signInNewUser } from '../../testing/emulatorUsers'
import type { EmulatorStore, EmulatorUser } from '../../testing/emulatorUsers'
import { buildNewStore } from '../../testing/factories'

let store: EmulatorStore
let staff: EmulatorUser

beforeEach(async () => {
  store = await createEmulatorStore()
  staff = await addStaff(store)
})

function removeMember(caller: EmulatorUser, memberId: string) {
  return caller.backend.account.removeMember({ storeId: store.storeId, memberId })
}

test('marks the membership of removed staff', async () => {
  await removeMember(store.owner, staff.userId)
  expect(await staff.backend.account.readMembership(staff.userId)).toMatchObject({
    status: 'removed',
  })
})

test('ends the access of removed staff to the store', async () => {
  await removeMember(store.owner, staff.userId)
  await expect(getDoc(doc(staff.clients.firestore, 'stores', store.storeId))).rejects.toMatchObject(
    {
      code: 'permission-denied',
    },
  )
})

test('lets staff leave', async () => {
  expect(await removeMember(staff, staff.userId)).toMatchObject({ status: 'removed' })
})

test('cancels an invitation', async () => {
  const invitee = await signInNewUser()
  const invitedMember = await store.owner.backend.account.inviteStaff({
    storeId: store.storeId,
    email: invitee.email,
  })
  await removeMember(store.owner, invitedMember.id)
  expect(await invitee.backend.account.linkInvitation()).toBeNull()
})

test('keeps a later membership of another store when the call is repeated', async () => {
  await removeMember(store.owner, staff.userId)
  const laterMembership = await staff.backend.account.createStore(buildNewStore())
  await removeMember(store.owner, staff.userId)
  expect(await staff.backend.account.readMembership(staff.userId)).toEqual(laterMembership)
})

test('rejects staff who remove another member', async () => {
  const otherStaff = await addStaff(store)
  await expect(removeMember(staff, otherStaff.userId)).rejects.toMatchObject({
    code: 'permissionDenied',
  })
})

test('rejects the Owner of another store', async () => {
  const { owner: otherOwner } = await createEmulatorStore()
  await expect(removeMember(otherOwner, staff.userId)).rejects.toMatchObject({
    code: 'permissionDenied',
  })
})

test('rejects the Owner leaving', async () => {
  await expect(removeMember(store.owner, store.owner.userId)).rejects.toMatchObject({
    code: 'ownerHasStore',
  })
})

test('rejects an unknown memberId', async () => {
  await expect(removeMember(store.owner, 'unknown')).rejects.toMatchObject({
    code: 'invalidRequest',
  })
})
