// A store on the emulators. It is filled by running the app's commands on databases in memory.

import { randomBytes } from 'node:crypto'
import type { CommandContext } from '../../lib/commands/context'
import { ensureDeviceIdentity } from '../../lib/commands/deviceIdentity'
import { applyRecords } from '../../lib/database/apply/applyRecords'
import { Database } from '../../lib/database/database'
import { readSyncOps, removeSyncOp } from '../../lib/database/syncQueue'
import { isHistoryCompleteKey } from '../../lib/database/tables'
import { DAY_MS } from '../../lib/domain/businessDate'
import { FORMAT_VERSION } from '../../lib/domain/fields'
import type { EntityRecord } from '../../lib/domain/records'
import type { Role, Store } from '../../lib/domain/store'
import type { Membership } from '../../lib/firebase/types'
import { buildStore, createTestId } from '../../testing/factories'
import { createMemoryInstallMarkers, createMemorySecureStorage } from '../../testing/memoryDevice'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { adminAuth, adminFirestore } from './adminClients'
import { writeRecords } from './storeDocuments'

/** One member's device. It can be passed to any command. */
export type SeedDevice = CommandContext & { email: string; storeId: string }

export type SeedStore = {
  record: Store
  owner: SeedDevice
  /** Adds an active staff member. */
  addStaff(email: string): Promise<SeedDevice>
  /** Applies each device's new records on the other devices. */
  exchangeRecords(): Promise<void>
  /** Writes the records that the emulator does not have yet. */
  uploadRecords(): Promise<void>
}

type SeedStoreOptions = { ownerEmail: string; fields?: Partial<Store>; getNow: () => number }

async function openSeedDevice(member: Omit<SeedDevice, 'database' | 'getRandomBytes'>) {
  const database = await Database.open(createMemoryStorage())
  const device: SeedDevice = { ...member, database, getRandomBytes: randomBytes }
  await ensureDeviceIdentity(device, {
    secureStorage: createMemorySecureStorage(),
    installMarkers: createMemoryInstallMarkers(),
  })
  await database.commit(async (transaction) => transaction.set(isHistoryCompleteKey, true))
  return device
}

function takeQueuedRecords({ database }: SeedDevice): Promise<EntityRecord[]> {
  return database.commit(async (transaction) => {
    const ops = [
      ...(await readSyncOps(transaction, 'normal', { limit: Infinity })),
      ...(await readSyncOps(transaction, 'bulk', { limit: Infinity })),
    ]
    for (const op of ops) await removeSyncOp(transaction, op)
    return ops
  })
}

function applyOnDevice({ database }: SeedDevice, records: EntityRecord[]) {
  return database.commit((transaction) => applyRecords(transaction, records))
}

export async function createSeedStore({
  ownerEmail,
  fields,
  getNow,
}: SeedStoreOptions): Promise<SeedStore> {
  const storeId = createTestId()
  const ownerId = createTestId()
  const createdAt = getNow()
  const record = buildStore({ createdAt, updatedAt: createdAt, ...fields, id: storeId, ownerId })
  const devices: SeedDevice[] = []
  const records: EntityRecord[] = [{ entity: 'store', record }]
  let uploadedCount = 0

  async function addMember(userId: string, email: string, role: Role): Promise<SeedDevice> {
    const membership: Membership = { storeId, role, status: 'active' }
    await adminAuth.createUser({ uid: userId, email, emailVerified: true })
    await adminFirestore.collection('users').doc(userId).set(membership)
    const member = { id: userId, userId, email, role, updatedAt: getNow() }
    records.push({
      entity: 'member',
      record: { ...member, formatVersion: FORMAT_VERSION, status: 'active' },
    })
    const device = await openSeedDevice({ userId, email, role, storeId, getNow })
    await applyOnDevice(device, records)
    devices.push(device)
    return device
  }

  async function exchangeRecords(): Promise<void> {
    for (const source of devices) {
      const newRecords = await takeQueuedRecords(source)
      records.push(...newRecords)
      for (const target of devices) if (target !== source) await applyOnDevice(target, newRecords)
    }
  }

  async function uploadRecords(): Promise<void> {
    await exchangeRecords()
    const newRecords = records.slice(uploadedCount)
    // The first upload is history, so it lies outside the overlap that each pull reads again.
    const firstSyncedAt = uploadedCount === 0 ? Date.now() - DAY_MS : undefined
    uploadedCount = records.length
    await writeRecords(storeId, newRecords, firstSyncedAt)
  }

  return {
    record,
    owner: await addMember(ownerId, ownerEmail, 'owner'),
    addStaff: (email) => addMember(createTestId(), email, 'staff'),
    exchangeRecords,
    uploadRecords,
  }
}
