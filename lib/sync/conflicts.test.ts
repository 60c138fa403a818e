import { buildProductInput, OWNER_ID } from '../../testing/factories'
import { openSyncedDevice, syncDevices, type LinkedDevice } from '../../testing/syncDevice'
import {
  getInvoice,
  getProduct,
  HOUR_MS,
  makeSale,
  MINUTE_MS,
  saveInBulk,
} from '../../testing/syncFixtures'
import { SyncServer } from '../../testing/syncServer'
import { addProduct } from '../../testing/testStore'
import { saveProduct } from '../commands/products'
import { voidInvoice } from '../commands/sales'
import { BackendError } from '../firebase/backendError'

let server: SyncServer
let owner: LinkedDevice
let staff: LinkedDevice

beforeEach(async () => {
  server = new SyncServer()
  owner = await openSyncedDevice(server)
  staff = await openSyncedDevice(server, { role: 'staff' })
})

async function addSharedProduct(author: LinkedDevice) {
  const product = await addProduct(author)
  await syncDevices(author, owner, staff)
  return product
}

async function savePrice(device: LinkedDevice, id: string, price: number): Promise<void> {
  server.advanceTime(MINUTE_MS)
  await saveProduct(device, { id, input: buildProductInput({ price }) })
  await device.engine.syncNow()
}

async function getPrice(device: LinkedDevice, id: string) {
  return (await getProduct(device, id))?.product.price
}

function reconnect(device: LinkedDevice): Promise<void> {
  device.link.isOnline = true
  return device.engine.syncNow()
}

describe('edits', () => {
  test('a newer edit on the server replaces an offline edit', async () => {
    const { id } = await addSharedProduct(owner)
    const secondOwner = await openSyncedDevice(server)
    owner.link.isOnline = false
    await savePrice(owner, id, 1000)
    await savePrice(secondOwner, id, 2000)
    await reconnect(owner)
    expect(await getPrice(owner, id)).toBe(2000)
    expect(owner.engine.getStatus().pendingCount).toBe(0)
  })

  test('an edit on a device whose clock is hours slow wins over the version that it edited', async () => {
    const { id } = await addSharedProduct(owner)
    const slowDevice = await openSyncedDevice(server, { clockOffsetMs: -5 * HOUR_MS })
    await savePrice(slowDevice, id, 1000)
    await owner.engine.syncNow()
    expect(await getPrice(owner, id)).toBe(1000)
  })

  test("the first void to reach the server replaces another device's void", async () => {
    const invoiceId = await makeSale(owner)
    await owner.engine.syncNow()
    const secondOwner = await openSyncedDevice(server)
    owner.link.isOnline = false
    await voidInvoice(owner, { invoiceId, reason: 'Voided offline' })
    await voidInvoice(secondOwner, { invoiceId, reason: 'Voided online' })
    await secondOwner.engine.syncNow()
    await reconnect(owner)
    expect((await getInvoice(owner, invoiceId))?.invoiceVoid?.reason).toBe('Voided online')
    expect(owner.engine.getStatus().pendingCount).toBe(0)
  })
})

describe('ownership', () => {
  test("the Owner's edit of a staff member's product transfers it first", async () => {
    const { id } = await addSharedProduct(staff)
    await savePrice(owner, id, 1000)
    expect(server.listRecords('product')).toMatchObject([{ ownerId: OWNER_ID, price: 1000 }])
  })

  test("the Owner's copy replaces a newer offline edit by the previous owner", async () => {
    const { id } = await addSharedProduct(staff)
    staff.link.isOnline = false
    await savePrice(owner, id, 1000)
    await savePrice(staff, id, 2000)
    await reconnect(staff)
    expect(await getPrice(staff, id)).toBe(1000)
    expect(staff.engine.getStatus().pendingCount).toBe(0)
  })

  test("the Owner's edit is kept while the transfer fails", async () => {
    const { id } = await addSharedProduct(staff)
    owner.link.beforeRequest = (name) => {
      if (name === 'transferRecordOwnership') throw new BackendError('unreachable', 'HTTP 500')
    }
    await savePrice(owner, id, 1000)
    expect(await getPrice(owner, id)).toBe(1000)
    expect(owner.engine.getStatus().pendingCount).toBe(1)
  })

  test("the Owner's edit wins when it overtakes the import that holds the transfer", async () => {
    const product = await addSharedProduct(staff)
    owner.link.isOnline = false
    await saveInBulk(owner, [{ ...product, price: 1000, updatedAt: product.updatedAt + 1 }])
    await savePrice(owner, product.id, 2000)
    await reconnect(owner)
    expect(server.listRecords('product')).toMatchObject([{ ownerId: OWNER_ID, price: 2000 }])
  })
})

describe('invoice numbers', () => {
  async function makeSyncedSale(): Promise<void> {
    await makeSale(owner)
    await owner.engine.syncNow()
  }

  function countInvoiceNumbers(): number {
    return new Set(server.listRecords('invoice').map(({ number }) => number)).size
  }

  test('a reinstall repeats no number', async () => {
    await makeSyncedSale()
    await owner.reinstall()
    await owner.engine.syncNow()
    await makeSyncedSale()
    expect(countInvoiceNumbers()).toBe(2)
  })

  test('a restored backup repeats no number, even when it sells before its first pull', async () => {
    await makeSyncedSale()
    const backupEntries = new Map(owner.storage.entries)
    await makeSyncedSale()
    await owner.reinstall(backupEntries)
    await makeSyncedSale()
    expect(countInvoiceNumbers()).toBe(3)
  })

  test('a restored backup does not send again a sale that synced after the backup', async () => {
    owner.link.isOnline = false
    await makeSyncedSale()
    const backupEntries = new Map(owner.storage.entries)
    await reconnect(owner)
    await owner.reinstall(backupEntries)
    await owner.engine.syncNow()
    expect(server.usage.writeCount).toBe(1)
    expect(owner.engine.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 0 })
  })
})
