import { buildProduct, buildProductInput, createTestId, STAFF_ID } from '../../testing/factories'
import { openSyncedDevice, syncDevices, type LinkedDevice } from '../../testing/syncDevice'
import {
  buildInvoice,
  exhaustAttempts,
  getInvoice,
  getProduct,
  HOUR_MS,
  makeSale,
  saveInBulk,
} from '../../testing/syncFixtures'
import { SyncServer } from '../../testing/syncServer'
import { addProduct, sellProduct } from '../../testing/testStore'
import { saveProduct } from '../commands/products'
import { voidInvoice } from '../commands/sales'
import { retrySyncOps } from '../commands/syncIssues'
import { readFailedSyncOps, readSyncOps } from '../database/syncQueue'
import { FIRST_BACKOFF_MS } from './push'

let server: SyncServer
let device: LinkedDevice

beforeEach(async () => {
  server = new SyncServer()
  device = await openSyncedDevice(server)
})

async function listAttempts({ database }: LinkedDevice): Promise<number[]> {
  const ops = await database.read((reader) => readSyncOps(reader, 'normal', { limit: Infinity }))
  return ops.map(({ attempts }) => attempts)
}

async function makeRefusedSale(): Promise<string> {
  const invoiceId = createTestId()
  server.refusedIds.add(invoiceId)
  await makeSale(device, invoiceId)
  await device.engine.syncNow()
  return invoiceId
}

function listServerInvoiceIds(): string[] {
  return server.listRecords('invoice').map(({ id }) => id)
}

describe('sending', () => {
  test('a write starts a sync by itself', async () => {
    const invoiceId = await makeSale(device)
    await new Promise((resolve) =>
      device.engine.subscribe(() => device.engine.getStatus().isRunning || resolve(null)),
    )
    expect(listServerInvoiceIds()).toEqual([invoiceId])
  })

  test('a sale of a stock-tracked product is one write', async () => {
    const product = await addProduct(device, { onHandThousandths: 5000 })
    await device.engine.syncNow()
    server.usage.writeCount = 0
    await sellProduct(device, product)
    await device.engine.syncNow()
    expect(server.usage.writeCount).toBe(1)
  })

  test('several offline edits of a record are one write of the last', async () => {
    device.link.isOnline = false
    const { id } = await addProduct(device)
    await saveProduct(device, { id, input: buildProductInput({ price: 25000 }) })
    await device.engine.syncNow()
    device.link.isOnline = true
    await device.engine.syncNow()
    expect(server.usage.writeCount).toBe(1)
    expect(server.listRecords('product')).toMatchObject([{ price: 25000 }])
  })

  test('a sale made during a catalog import is sent before the rest of the import', async () => {
    const productCounts: number[] = []
    device.link.beforeRequest = async (name) => {
      if (name !== 'writeRecords') return
      if (productCounts.length === 0) await makeSale(device)
      if (listServerInvoiceIds().length === 0)
        productCounts.push(server.listRecords('product').length)
    }
    await saveInBulk(
      device,
      Array.from({ length: 200 }, () => buildProduct()),
    )
    await device.engine.syncNow()
    expect(productCounts).toEqual([0, 50])
    expect(server.listRecords('product')).toHaveLength(200)
  })
})

describe('failures that use no attempt', () => {
  test('an offline sale is Pending 1 after a restart', async () => {
    device.link.isOnline = false
    const invoiceId = await makeSale(device)
    await device.restart()
    expect(device.engine.getStatus().pendingCount).toBe(1)
    expect(await getInvoice(device, invoiceId)).not.toBeNull()
  })

  test('a week offline with 2,000 sales drains without any needing attention', async () => {
    device.link.isOnline = false
    for (let saleIndex = 0; saleIndex < 2000; saleIndex += 1) {
      await makeSale(device)
      server.advanceTime((7 * 24 * HOUR_MS) / 2000)
    }
    await device.engine.syncNow()
    expect(device.engine.getStatus()).toMatchObject({ isOffline: true, pendingCount: 2000 })
    device.link.isOnline = true
    await device.engine.syncNow()
    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 0 })
    expect(listServerInvoiceIds()).toHaveLength(2000)
  })

  test('an overloaded server ends the run', async () => {
    device.link.writeFaults.push(...Array(10).fill('overloaded'))
    await makeSale(device)
    await device.engine.syncNow()
    expect(device.engine.getStatus().runFailure).toBe('serverBusy')
    expect(await listAttempts(device)).toEqual([0])
  })

  test('a removed member keeps the sale and is told that access is denied', async () => {
    const staff = await openSyncedDevice(server, { role: 'staff' })
    server.roles.delete(STAFF_ID)
    await makeSale(staff)
    await exhaustAttempts(server, staff)
    expect(staff.engine.getStatus().blocker).toBe('accessDenied')
    expect(await listAttempts(staff)).toEqual([0])
  })

  test('the sales of a removed member are sent once the member is invited again', async () => {
    const staff = await openSyncedDevice(server, { role: 'staff' })
    server.roles.delete(STAFF_ID)
    const invoiceIds = [await makeSale(staff), await makeSale(staff)]
    await staff.engine.syncNow()
    server.roles.set(STAFF_ID, 'staff')
    await staff.engine.syncNow()
    expect(listServerInvoiceIds()).toEqual(invoiceIds)
    expect(staff.engine.getStatus().blocker).toBeNull()
  })

  test.each([null, STAFF_ID])('no request is sent while the current user is %s', async (userId) => {
    device.link.currentUserId = userId
    device.link.beforeRequest = jest.fn()
    await makeSale(device)
    await device.engine.syncNow()
    expect(device.link.beforeRequest).not.toHaveBeenCalled()
    expect(device.engine.getStatus()).toMatchObject({ blocker: 'signInRequired', pendingCount: 1 })
  })

  test('stop does not wait for a request that hangs', async () => {
    const requestStarted = new Promise((resolve) => {
      device.link.beforeRequest = () => new Promise(() => resolve(null))
    })
    await makeSale(device)
    await requestStarted
    await device.engine.stop()
    expect(await listAttempts(device)).toEqual([0])
  })
})

describe('lost responses', () => {
  test('a push whose response is lost leaves one invoice, stock 3 and nothing pending', async () => {
    const product = await addProduct(device, { onHandThousandths: 5000 })
    await device.engine.syncNow()
    device.link.writeFaults.push('lostResponse')
    await sellProduct(device, product, 2000)
    await device.engine.syncNow()
    expect(listServerInvoiceIds()).toHaveLength(1)
    expect((await getProduct(device, product.id))?.onHandThousandths).toBe(3000)
    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 0 })
  })

  test('a batch that committed just before the connection dropped is not written twice', async () => {
    device.link.isOnline = false
    await makeSale(device)
    await makeSale(device)
    await device.engine.syncNow()
    device.link.writeFaults.push('lostResponse')
    device.link.beforeRequest = (name) => (device.link.isOnline = name === 'writeRecords')
    await device.engine.syncNow()
    device.link.beforeRequest = () => (device.link.isOnline = true)
    await device.engine.syncNow()
    expect(server.usage.writeCount).toBe(2)
    expect(device.engine.getStatus().pendingCount).toBe(0)
  })
})

describe('failures that use an attempt', () => {
  test('a refused op is not sent again before its backoff ends', async () => {
    await makeRefusedSale()
    server.advanceTime(FIRST_BACKOFF_MS - 1)
    await device.engine.syncNow()
    expect(await listAttempts(device)).toEqual([1])
    server.advanceTime(1)
    await device.engine.syncNow()
    expect(await listAttempts(device)).toEqual([2])
  })

  test('a write that fails while reads succeed is a server error', async () => {
    device.link.writeFaults.push(...Array(5).fill('unreachable'))
    await makeSale(device)
    await exhaustAttempts(server, device)
    expect(await device.read(readFailedSyncOps)).toMatchObject([{ lastFailure: 'serverError' }])
  })

  test('one record refused five times needs attention, and the others of its batch sync', async () => {
    device.link.isOnline = false
    const firstId = await makeSale(device)
    await makeRefusedSale()
    const lastId = await makeSale(device)
    device.link.isOnline = true
    await exhaustAttempts(server, device)
    expect(device.engine.getStatus().attentionCount).toBe(1)
    expect(listServerInvoiceIds()).toEqual([firstId, lastId])
  })

  test('a record that needs attention is not sent again by itself', async () => {
    await makeRefusedSale()
    await exhaustAttempts(server, device)
    server.refusedIds.clear()
    await device.restart()
    await device.engine.syncNow()
    expect(listServerInvoiceIds()).toEqual([])
  })

  test('Retry sends a record that needs attention', async () => {
    const invoiceId = await makeRefusedSale()
    await exhaustAttempts(server, device)
    server.refusedIds.clear()
    await retrySyncOps(device, { lane: 'normal', sequence: 0 })
    await device.engine.syncNow()
    expect(listServerInvoiceIds()).toEqual([invoiceId])
    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 0 })
  })

  test('a void waits for its refused invoice', async () => {
    const invoiceId = await makeRefusedSale()
    server.refusedIds.clear()
    await voidInvoice(device, { invoiceId, reason: 'Wrong item' })
    await device.engine.syncNow()
    expect(server.listRecords('invoiceVoid')).toEqual([])
    server.advanceTime(FIRST_BACKOFF_MS)
    await device.engine.syncNow()
    expect(server.listRecords('invoiceVoid')).toHaveLength(1)
  })

  test('a sale does not wait for its refused product', async () => {
    device.link.isOnline = false
    const product = await addProduct(device)
    server.refusedIds.add(product.id)
    const invoiceId = await sellProduct(device, product)
    device.link.isOnline = true
    await syncDevices(device)
    expect(listServerInvoiceIds()).toEqual([invoiceId])
  })

  test("an invoice whose id another device's invoice has is kept and needs attention", async () => {
    const otherInvoice = buildInvoice()
    server.putDocument('invoice', otherInvoice)
    await makeSale(device, otherInvoice.id)
    await exhaustAttempts(server, device)
    expect(await device.read(readFailedSyncOps)).toMatchObject([{ lastFailure: 'idConflict' }])
  })
})
