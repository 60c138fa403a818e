// Who may create, update, delete and read in each collection. Every test tries all seven actors.

import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore'
import { COLLECTION_NAMES } from './lib/domain/records'
import { buildRecord, CLIENT_ENTITIES, EDITABLE_ENTITIES } from './testing/emulatorRecords'
import type { ClientEntity } from './testing/emulatorRecords'
import { buildMember, listAllowedActors, setUpRulesStore } from './testing/emulatorRules'
import type { Actor } from './testing/emulatorRules'
import { buildStore, createTestId, TEST_NOW } from './testing/factories'

const { store, storePath, getFirestore, getRecordPath, seedDocument, writeDocument } =
  setUpRulesStore()

const ACTIVE_MEMBERS = ['owner', 'staff', 'otherStaff']
const OWNER_ONLY_ENTITIES: ClientEntity[] = ['invoiceVoid', 'refund']
const MEMBER_ENTITIES = CLIENT_ENTITIES.filter((entity) => !OWNER_ONLY_ENTITIES.includes(entity))
const APPEND_ONLY_ENTITIES = CLIENT_ENTITIES.filter((entity) => !EDITABLE_ENTITIES.includes(entity))

const listReaders = (path: string) =>
  listAllowedActors((actor) => getDoc(doc(getFirestore(actor), path)))
const listCollectionReaders = (path: string) =>
  listAllowedActors((actor) => getDocs(collection(getFirestore(actor), path)))
const listDeleters = (path: string) =>
  listAllowedActors((actor) => deleteDoc(doc(getFirestore(actor), path)))

function listCreators(entity: ClientEntity, overrides?: object) {
  return listAllowedActors((actor) => {
    const record = buildRecord(entity, actor, overrides)
    return writeDocument(actor, getRecordPath(entity, record.id), record)
  })
}

async function seedRecord(entity: ClientEntity, ownerId: Actor) {
  const record = buildRecord(entity, ownerId)
  const path = getRecordPath(entity, record.id)
  await seedDocument(path, record)
  return { record, path }
}

describe.each(CLIENT_ENTITIES)('%s', (entity) => {
  test('only active members get it', async () => {
    const { path } = await seedRecord(entity, 'staff')
    expect(await listReaders(path)).toEqual(ACTIVE_MEMBERS)
  })

  test('only active members list it', async () => {
    const path = `${storePath}/${COLLECTION_NAMES[entity]}`
    expect(await listCollectionReaders(path)).toEqual(ACTIVE_MEMBERS)
  })

  test('nobody deletes it', async () => {
    const { path } = await seedRecord(entity, 'staff')
    expect(await listDeleters(path)).toEqual([])
  })

  test('nobody creates it with a forged ownerId', async () => {
    expect(await listCreators(entity, { ownerId: 'someoneElse' })).toEqual([])
  })
})

test.each(MEMBER_ENTITIES)('%s: only active members create it', async (entity) => {
  expect(await listCreators(entity)).toEqual(ACTIVE_MEMBERS)
})

test.each(OWNER_ONLY_ENTITIES)('%s: only the Owner creates it', async (entity) => {
  expect(await listCreators(entity)).toEqual(['owner'])
})

test.each(['damage', 'count'])('only the Owner creates a %s movement', async (reason) => {
  expect(await listCreators('stockMovement', { reason, qtyThousandths: -1000 })).toEqual(['owner'])
})

test.each(APPEND_ONLY_ENTITIES)('%s: not even its author updates it', async (entity) => {
  const updaters = await listAllowedActors(async (actor) => {
    const { record, path } = await seedRecord(entity, actor)
    await writeDocument(actor, path, { ...record, deviceId: 'device-z' })
  })
  expect(updaters).toEqual([])
})

describe.each(EDITABLE_ENTITIES)('editable %s', (entity) => {
  const listUpdaters = (getOwnerIds: (actor: Actor) => { stored: Actor; written: Actor }) =>
    listAllowedActors(async (actor) => {
      const { stored, written } = getOwnerIds(actor)
      const { record, path } = await seedRecord(entity, stored)
      await writeDocument(actor, path, { ...record, ownerId: written, updatedAt: TEST_NOW + 1 })
    })

  test('only its author updates it', async () => {
    expect(await listUpdaters(() => ({ stored: 'staff', written: 'staff' }))).toEqual(['staff'])
  })

  test('nobody takes it over by writing their own ownerId', async () => {
    expect(await listUpdaters((actor) => ({ stored: 'staff', written: actor }))).toEqual(['staff'])
  })

  test('its author cannot give it to another user', async () => {
    expect(await listUpdaters(() => ({ stored: 'staff', written: 'owner' }))).toEqual([])
  })

  test('an author who is not an active member cannot update it', async () => {
    const updaters = await listUpdaters((actor) => ({ stored: actor, written: actor }))
    expect(updaters).toEqual(ACTIVE_MEMBERS)
  })
})

describe('store', () => {
  test('only active members get it', async () => {
    expect(await listReaders(storePath)).toEqual(ACTIVE_MEMBERS)
  })

  test('only active members poll it by id and syncedAt', async () => {
    const filters = [where('id', '==', store.id), where('syncedAt', '>', new Date(0))]
    const readers = await listAllowedActors((actor) =>
      getDocs(query(collection(getFirestore(actor), 'stores'), ...filters)),
    )
    expect(readers).toEqual(ACTIVE_MEMBERS)
  })

  test('nobody lists all stores', async () => {
    expect(await listCollectionReaders('stores')).toEqual([])
  })

  test('nobody creates it', async () => {
    const creators = await listAllowedActors((actor) => {
      const id = createTestId()
      return writeDocument(actor, `stores/${id}`, buildStore({ id, ownerId: actor }))
    })
    expect(creators).toEqual([])
  })

  test('only the Owner updates it', async () => {
    const updaters = await listAllowedActors(async (actor) => {
      await seedDocument(storePath, store)
      await writeDocument(actor, storePath, { ...store, ownerId: actor, updatedAt: TEST_NOW })
    })
    expect(updaters).toEqual(['owner'])
  })

  test('nobody deletes it', async () => {
    expect(await listDeleters(storePath)).toEqual([])
  })
})

describe('member', () => {
  const staffPath = getRecordPath('member', 'staff')

  test('only active members get it', async () => {
    expect(await listReaders(staffPath)).toEqual(ACTIVE_MEMBERS)
  })

  test('only active members list it', async () => {
    expect(await listCollectionReaders(`${storePath}/members`)).toEqual(ACTIVE_MEMBERS)
  })

  test('nobody creates it', async () => {
    const creators = await listAllowedActors((actor) =>
      writeDocument(actor, getRecordPath('member', 'newStaff'), buildMember('newStaff')),
    )
    expect(creators).toEqual([])
  })

  test('nobody writes their own role', async () => {
    const writers = await listAllowedActors((actor) =>
      writeDocument(actor, getRecordPath('member', actor), buildMember(actor, 'owner')),
    )
    expect(writers).toEqual([])
  })

  test('nobody deletes it', async () => {
    expect(await listDeleters(staffPath)).toEqual([])
  })
})

describe.each([
  { path: 'users/staff', collectionPath: 'users', expectedReaders: ['staff'] },
  { path: 'invitations/invitation', collectionPath: 'invitations', expectedReaders: [] },
  { path: 'plans/pro', collectionPath: 'plans', expectedReaders: [] },
])('$path', ({ path, collectionPath, expectedReaders }) => {
  const fields = { storeId: store.id, role: 'staff', status: 'active' }
  beforeAll(() => seedDocument(path, fields))

  test(`its readers are [${expectedReaders}]`, async () => {
    expect(await listReaders(path)).toEqual(expectedReaders)
  })

  test('nobody lists its collection', async () => {
    expect(await listCollectionReaders(collectionPath)).toEqual([])
  })

  test('nobody creates a document with their own id in its collection', async () => {
    const creators = await listAllowedActors((actor) =>
      writeDocument(actor, `${collectionPath}/${actor}`, fields),
    )
    expect(creators).toEqual([])
  })

  test('nobody updates it', async () => {
    const updaters = await listAllowedActors((actor) =>
      writeDocument(actor, path, { ...fields, role: 'owner' }),
    )
    expect(updaters).toEqual([])
  })

  test('nobody deletes it', async () => {
    expect(await listDeleters(path)).toEqual([])
  })
})
