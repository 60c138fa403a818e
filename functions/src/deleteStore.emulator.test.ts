import { COLLECTION_NAMES } from '../../lib/domain/records'
import { readCollection, readDocument, seedDocument } from '../../testing/emulatorDocuments'
import { buildRecord, CLIENT_ENTITIES } from '../../testing/emulatorRecords'
import { addStaff, createEmulatorStore, signInNewUser } from '../../testing/emulatorUsers'
import type { EmulatorStore, EmulatorUser } from '../../testing/emulatorUsers'
import { buildNewStore } from '../../testing/factories'

const STORE_NAME = "Mai's Tạp Hóa"

let store: EmulatorStore
let storePath: string

beforeEach(async () => {
  store = await createEmulatorStore({ name: STORE_NAME })
  storePath = `stores/${store.storeId}`
})

function deleteStore(caller: EmulatorUser, storeName = STORE_NAME) {
  return caller.backend.account.deleteStore({ storeId: store.storeId, storeName })
}

test('deletes the documents of every collection', async () => {
  for (const entity of CLIENT_ENTITIES) {
    const record = buildRecord(entity, store.owner.userId)
    await seedDocument(`${storePath}/${COLLECTION_NAMES[entity]}/${record.id}`, record)
  }
  await deleteStore(store.owner)
  const collections = await Promise.all(
    Object.values(COLLECTION_NAMES).map((name) => readCollection(`${storePath}/${name}`)),
  )
  expect(collections.flat()).toEqual([])
})

test('accepts the name in another case, spacing, quote style and Unicode form', async () => {
  await deleteStore(store.owner, ' mai’s  tạp hóa '.normalize('NFD'))
  expect(await readDocument(storePath)).toBeUndefined()
})

test('marks the membership of staff storeDeleted', async () => {
  const { backend, userId } = await addStaff(store)
  await deleteStore(store.owner)
  expect(await backend.account.readMembership(userId)).toMatchObject({ status: 'storeDeleted' })
})

test('ends open invitations', async () => {
  const invitee = await signInNewUser()
  await store.owner.backend.account.inviteStaff({ storeId: store.storeId, email: invitee.email })
  await deleteStore(store.owner)
  expect(await invitee.backend.account.linkInvitation()).toBeNull()
})

test('lets the Owner create another store, which a repeated call keeps', async () => {
  const { account } = store.owner.backend
  await deleteStore(store.owner)
  const laterMembership = await account.createStore(buildNewStore())
  await deleteStore(store.owner)
  expect(await account.readMembership(store.owner.userId)).toEqual(laterMembership)
})

test('finishes a deletion that was interrupted after the memberships ended', async () => {
  const memberPath = `${storePath}/members/${store.owner.userId}`
  await seedDocument(memberPath, { ...(await readDocument(memberPath)), status: 'removed' })
  await deleteStore(store.owner)
  expect(await readDocument(storePath)).toBeUndefined()
})

test('rejects another name and keeps the store', async () => {
  await expect(deleteStore(store.owner, 'Mai')).rejects.toMatchObject({ code: 'storeNameMismatch' })
  expect(await readDocument(storePath)).toBeDefined()
})

test('rejects a caller who is staff', async () => {
  await expect(deleteStore(await addStaff(store))).rejects.toMatchObject({
    code: 'permissionDenied',
  })
})

test('rejects the Owner of another store', async () => {
  const { owner: otherOwner } = await createEmulatorStore({ name: STORE_NAME })
  await expect(deleteStore(otherOwner)).rejects.toMatchObject({ code: 'permissionDenied' })
})
