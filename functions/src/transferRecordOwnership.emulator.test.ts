import { COLLECTION_NAMES } from '../../lib/domain/records'
import type { TransferableEntity } from '../../lib/firebase/types'
import { readDocument, seedDocument } from '../../testing/emulatorDocuments'
import { buildRecord, type ClientEntity } from '../../testing/emulatorRecords'
import { addStaff, createEmulatorStore } from '../../testing/emulatorUsers'
import type { EmulatorStore, EmulatorUser } from '../../testing/emulatorUsers'

let store: EmulatorStore
let staff: EmulatorUser

beforeAll(async () => {
  store = await createEmulatorStore()
  staff = await addStaff(store)
})

async function seedStaffRecord(entity: ClientEntity) {
  const record = buildRecord(entity, staff.userId)
  const path = `stores/${store.storeId}/${COLLECTION_NAMES[entity]}/${record.id}`
  await seedDocument(path, record)
  return { record, path }
}

function transferRecord(caller: EmulatorUser, entity: ClientEntity, recordId: string) {
  return caller.backend.account.transferRecordOwnership({
    storeId: store.storeId,
    entity: entity as TransferableEntity,
    recordId,
  })
}

test.each(['product', 'customer', 'expense'] as const)(
  '%s: changes only ownerId and syncedAt',
  async (entity) => {
    const { record, path } = await seedStaffRecord(entity)
    const before = await readDocument(path)
    await transferRecord(store.owner, entity, record.id)
    const { syncedAt, ...after } = (await readDocument(path)) ?? {}
    expect(after).toEqual({ ...record, ownerId: store.owner.userId })
    expect(syncedAt.toMillis()).toBeGreaterThan(before?.syncedAt.toMillis())
  },
)

test('writes nothing for a repeated call', async () => {
  const { record, path } = await seedStaffRecord('product')
  await transferRecord(store.owner, 'product', record.id)
  const transferred = await readDocument(path)
  await transferRecord(store.owner, 'product', record.id)
  expect(await readDocument(path)).toEqual(transferred)
})

test('writes nothing for a missing record', async () => {
  await transferRecord(store.owner, 'product', 'missing')
  expect(await readDocument(`stores/${store.storeId}/products/missing`)).toBeUndefined()
})

test.each(['invoice', 'draft'] as const)('rejects the entity %s', async (entity) => {
  const { record } = await seedStaffRecord(entity)
  await expect(transferRecord(store.owner, entity, record.id)).rejects.toMatchObject({
    code: 'invalidRequest',
  })
})

test('rejects a caller who is staff', async () => {
  const { record } = await seedStaffRecord('product')
  await expect(transferRecord(await addStaff(store), 'product', record.id)).rejects.toMatchObject({
    code: 'permissionDenied',
  })
})

test('rejects the Owner of another store', async () => {
  const { record } = await seedStaffRecord('product')
  const { owner: otherOwner } = await createEmulatorStore()
  await expect(transferRecord(otherOwner, 'product', record.id)).rejects.toMatchObject({
    code: 'permissionDenied',
  })
})
