import { doc, Timestamp, writeBatch } from 'firebase/firestore/lite'
import {
  addStaff,
  createAdminFirestore,
  createEmulatorStore,
  signInNewUser,
  type EmulatorUser,
} from '../../testing/emulatorUsers'
import { buildProductInput, TEST_NOW } from '../../testing/factories'
import { assertConverged } from '../../testing/syncAssertions'
import { syncDevices } from '../../testing/syncDevice'
import { openEmulatorDevice } from '../../testing/syncEmulatorDevice'
import {
  buildInvoice,
  getInvoiceCount,
  getProduct,
  HOUR_MS,
  makeSale,
} from '../../testing/syncFixtures'
import { SyncModel } from '../../testing/syncModel'
import { sampleSteps, tryUserAction } from '../../testing/syncSimulation'
import { addProduct, sellProduct } from '../../testing/testStore'
import { saveProduct } from '../commands/products'
import { updateStoreSettings } from '../commands/storeSettings'
import { readStore } from '../database/queries/store'
import { BackendError } from '../firebase/backendError'
import type { RemoteStore } from '../firebase/remoteStoreTypes'
import { DOWNLOAD_PAGE_SIZE } from './download'
import { OVERLAP_MS } from './serverClock'

/** Returns `user` with a backend that counts documents and can fail requests. */
function instrumentUser(user: EmulatorUser) {
  const link = { isOnline: true, losesResponses: false, writeCount: 0, readCount: 0 }
  const failIf = (hasFailed: boolean) => {
    if (hasFailed) throw new BackendError('unreachable', 'injected network failure')
  }
  const openRemoteStore = (storeId: string): RemoteStore => {
    const remoteStore = user.backend.openRemoteStore(storeId)
    return {
      ...remoteStore,
      async writeRecords(records) {
        failIf(!link.isOnline)
        await remoteStore.writeRecords(records)
        link.writeCount += records.length
        failIf(link.losesResponses)
      },
      async readDocument(entity, id) {
        failIf(!link.isOnline)
        return remoteStore.readDocument(entity, id)
      },
      async readPage(query) {
        failIf(!link.isOnline)
        const page = await remoteStore.readPage(query)
        link.readCount += page.documents.length
        return page
      },
    }
  }
  return { userId: user.userId, backend: { ...user.backend, openRemoteStore }, link }
}

test('a sale is one Firestore write', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const user = instrumentUser(owner)
  const device = await openEmulatorDevice(storeId, user)
  const product = await addProduct(device, { onHandThousandths: 5000 })
  await device.engine.syncNow()
  user.link.writeCount = 0
  await sellProduct(device, product)
  await device.engine.syncNow()
  expect(user.link.writeCount).toBe(1)
})

test('an idle poll returns no documents', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const user = instrumentUser(owner)
  let monotonicMs = 0
  const device = await openEmulatorDevice(storeId, user, { getMonotonicMs: () => monotonicMs })
  await makeSale(device)
  await device.engine.syncNow()
  monotonicMs += OVERLAP_MS
  await device.engine.syncNow()
  user.link.readCount = 0
  await device.engine.syncNow()
  expect(user.link.readCount).toBe(0)
})

test('changed store settings reach another device', async () => {
  const store = await createEmulatorStore()
  const owner = await openEmulatorDevice(store.storeId, store.owner)
  const staff = await openEmulatorDevice(store.storeId, await addStaff(store), { role: 'staff' })
  await updateStoreSettings(owner, { name: 'Tạp hóa Mai' })
  await syncDevices(owner, staff)
  expect((await staff.read(readStore)).name).toBe('Tạp hóa Mai')
})

test("the Owner's edit of a staff member's product reaches the staff member", async () => {
  const store = await createEmulatorStore()
  const owner = await openEmulatorDevice(store.storeId, store.owner)
  const staff = await openEmulatorDevice(store.storeId, await addStaff(store), { role: 'staff' })
  const { id } = await addProduct(staff)
  await syncDevices(staff, owner)
  await saveProduct(owner, { id, input: buildProductInput({ price: 1000 }) })
  await syncDevices(owner, staff)
  expect((await getProduct(staff, id))?.product).toMatchObject({
    price: 1000,
    ownerId: owner.userId,
  })
})

test('a removed member is denied access and keeps the unsent sale', async () => {
  const store = await createEmulatorStore()
  const { storeId, owner } = store
  const staff = await openEmulatorDevice(storeId, await addStaff(store), { role: 'staff' })
  await owner.backend.account.removeMember({ storeId, memberId: staff.userId })
  await makeSale(staff)
  await staff.engine.syncNow()
  expect(staff.engine.getStatus()).toMatchObject({ blocker: 'accessDenied', pendingCount: 1 })
})

test('a new device downloads a history that spans pages within one syncedAt', async () => {
  const { storeId, owner } = await createEmulatorStore()
  const firestore = createAdminFirestore()
  const batch = writeBatch(firestore)
  const syncedAt = Timestamp.fromMillis(Date.now() - 24 * HOUR_MS)
  for (let index = 0; index < DOWNLOAD_PAGE_SIZE + 20; index += 1) {
    const invoice = buildInvoice()
    batch.set(doc(firestore, 'stores', storeId, 'invoices', invoice.id), { ...invoice, syncedAt })
  }
  await batch.commit()
  const device = await openEmulatorDevice(storeId, owner)
  expect(await getInvoiceCount(device)).toBe(DOWNLOAD_PAGE_SIZE + 20)
})

test('concurrent writers during a pull lose nothing', async () => {
  const writerCount = 8
  const writesPerWriter = 15
  const { storeId, owner } = await createEmulatorStore()
  const reader = await openEmulatorDevice(storeId, owner)
  const remoteStore = owner.backend.openRemoteStore(storeId)
  const writeInvoices = async () => {
    for (let index = 0; index < writesPerWriter; index += 1) {
      const record = buildInvoice({ ownerId: owner.userId })
      await remoteStore.writeRecords([{ entity: 'invoice', record }])
    }
  }
  let isWriting = true
  const writers = Promise.all(Array.from({ length: writerCount }, writeInvoices)).finally(
    () => (isWriting = false),
  )
  while (isWriting) await reader.engine.syncNow()
  await writers
  await reader.engine.syncNow()
  expect(await getInvoiceCount(reader)).toBe(writerCount * writesPerWriter)
})

test('three devices converge on the reference model under partitions and lost responses', async () => {
  const store = await createEmulatorStore()
  const users = [store.owner, await signInNewUser(store.owner), await addStaff(store)]
  const members = await Promise.all(
    users.map(async (emulatorUser, index) => {
      const user = instrumentUser(emulatorUser)
      const getNow = () => TEST_NOW + (index - 1) * 5 * HOUR_MS
      const role = index === 2 ? 'staff' : 'owner'
      return { ...user, device: await openEmulatorDevice(store.storeId, user, { role, getNow }) }
    }),
  )
  const devices = members.map(({ device }) => device)
  const model = new SyncModel()
  for (const [choice, device] of devices.entries()) {
    await tryUserAction('saveProduct', { device, model, choice, size: 1 })
  }
  await syncDevices(...devices)

  for (const { deviceIndex, action, choice, size } of sampleSteps(60)) {
    const { device, link } = members[deviceIndex]!
    link.isOnline = size > 3
    link.losesResponses = size > 7
    await device.engine.syncNow()
    await tryUserAction(action, { device, model, choice, size })
    await device.engine.syncNow()
  }
  for (const { link } of members) link.isOnline = true
  await syncDevices(...devices)

  const newDevice = await openEmulatorDevice(store.storeId, store.owner)
  await assertConverged([newDevice, ...devices], model, { from: '2027-01-10', to: '2027-01-12' })
})
