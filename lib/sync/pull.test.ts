import { buildProduct } from '../../testing/factories'
import { openSyncedDevice, syncDevices, type LinkedDevice } from '../../testing/syncDevice'
import {
  addInvoiceHistory,
  buildInvoice,
  getInvoice,
  getInvoiceCount,
  getProduct,
  HOUR_MS,
  makeSale,
  MINUTE_MS,
} from '../../testing/syncFixtures'
import { SyncServer } from '../../testing/syncServer'
import { setInvalidDocumentState, voidInvalidInvoice } from '../commands/syncIssues'
import { readInvalidDocuments } from '../database/invalidDocuments'
import { OVERLAP_MS } from './serverClock'

let server: SyncServer
let device: LinkedDevice

beforeEach(async () => {
  server = new SyncServer()
  device = await openSyncedDevice(server)
})

/** Returns how many documents the poll returned. */
async function pollAfter(delayMs: number, poller = device): Promise<number> {
  server.advanceTime(delayMs)
  server.usage.readCount = 0
  await poller.engine.syncNow()
  return server.usage.readCount
}

/** Lets `poller` read one invoice, and then commits another whose request came earlier. */
async function commitLateInvoice(poller: LinkedDevice): Promise<string> {
  const requestMicros = server.nowMicros
  server.advanceTime(MINUTE_MS)
  server.putDocument('invoice', buildInvoice())
  await poller.engine.syncNow()
  await pollAfter(3 * MINUTE_MS, poller)
  const lateInvoice = buildInvoice()
  server.putDocument('invoice', lateInvoice, requestMicros)
  return lateInvoice.id
}

describe('paging', () => {
  test('pulls documents that share one syncedAt across several pages', async () => {
    for (let index = 0; index < 120; index += 1) server.putDocument('invoice', buildInvoice())
    await device.engine.syncNow()
    expect(await getInvoiceCount(device)).toBe(120)
  })

  test('pulls a sale that was made offline a day before it synced', async () => {
    const seller = await openSyncedDevice(server, { role: 'staff' })
    seller.link.isOnline = false
    const invoiceId = await makeSale(seller)
    await seller.engine.syncNow()
    await pollAfter(24 * HOUR_MS)
    seller.link.isOnline = true
    await syncDevices(seller, device)
    expect(await getInvoice(device, invoiceId)).not.toBeNull()
  })
})

describe('overlap', () => {
  test.each([-12, 0, 12])(
    'pulls a write that commits late when the wall clock is %i hours ahead',
    async (hours) => {
      const poller = await openSyncedDevice(server, { clockOffsetMs: hours * HOUR_MS })
      const invoiceId = await commitLateInvoice(poller)
      await pollAfter(HOUR_MS, poller)
      expect(await getInvoice(poller, invoiceId)).not.toBeNull()
    },
  )

  test('pulls a write that commits late while the app is closed', async () => {
    const invoiceId = await commitLateInvoice(device)
    await device.restart()
    await pollAfter(HOUR_MS)
    expect(await getInvoice(device, invoiceId)).not.toBeNull()
  })

  test('the pull after a local write does not move the cursor past a late write', async () => {
    const invoiceId = await commitLateInvoice(device)
    server.putDocument('invoice', buildInvoice())
    server.advanceTime(2 * HOUR_MS)
    await makeSale(device)
    await syncDevices(device)
    expect(await getInvoice(device, invoiceId)).not.toBeNull()
  })

  test('an idle poll returns no documents once the window has been read after it closed', async () => {
    server.putDocument('invoice', buildInvoice())
    await device.engine.syncNow()
    expect(await pollAfter(OVERLAP_MS)).toBeGreaterThan(0)
    expect(await pollAfter(MINUTE_MS)).toBe(0)
  })

  test('a device that is only opened briefly also reaches idle polls without documents', async () => {
    server.putDocument('invoice', buildInvoice())
    await device.engine.syncNow()
    server.advanceTime(2 * HOUR_MS)
    await device.restart()
    await device.engine.syncNow()
    await device.restart()
    expect(await pollAfter(0)).toBe(0)
  })
})

describe('invalid documents', () => {
  async function pullInvalidInvoice() {
    const invoice = buildInvoice({ taxTotal: 1 })
    server.putDocument('invoice', invoice)
    await device.engine.syncNow()
    const [document] = await device.read(readInvalidDocuments)
    return { invoice, document: document! }
  }

  test('an invalid invoice needs attention, and the pull goes on', async () => {
    server.putDocument('invoice', buildInvoice({ id: 'a', taxTotal: 1 }))
    server.putDocument('invoice', buildInvoice({ id: 'b' }))
    await device.engine.syncNow()
    expect(await device.read(readInvalidDocuments)).toMatchObject([{ entity: 'invoice', id: 'a' }])
    expect(await getInvoiceCount(device)).toBe(1)
  })

  test("the Owner's void clears an invalid invoice on every device", async () => {
    const { document } = await pullInvalidInvoice()
    const staff = await openSyncedDevice(server, { role: 'staff' })
    expect(staff.engine.getStatus().attentionCount).toBe(1)
    await voidInvalidInvoice(device, { document, reason: 'Invalid' })
    await syncDevices(device, staff)
    expect(device.engine.getStatus().attentionCount).toBe(0)
    expect(staff.engine.getStatus().attentionCount).toBe(0)
  })

  test('staff cannot void an invalid invoice', async () => {
    const { document } = await pullInvalidInvoice()
    const staff = await openSyncedDevice(server, { role: 'staff' })
    await expect(voidInvalidInvoice(staff, { document, reason: 'Invalid' })).rejects.toMatchObject({
      code: 'ownerOnly',
    })
  })

  test('a valid version clears an invalid product', async () => {
    const product = buildProduct()
    server.putDocument('product', { ...product, name: '' })
    await device.engine.syncNow()
    server.advanceTime(1)
    server.putDocument('product', product)
    await device.engine.syncNow()
    expect(device.engine.getStatus().attentionCount).toBe(0)
  })

  test('Retry reads again an invalid document that the cursor has passed', async () => {
    const { invoice, document } = await pullInvalidInvoice()
    const syncedAtMicros = server.nowMicros
    await pollAfter(HOUR_MS)
    server.putDocument('invoice', { ...invoice, taxTotal: 2000 }, syncedAtMicros)
    await setInvalidDocumentState(device, { ...document, state: 'rereadRequested' })
    await device.engine.syncNow()
    expect(await getInvoice(device, invoice.id)).not.toBeNull()
  })

  test('a dismissed document is not listed again when the overlap is read', async () => {
    server.putDocument('payment', { id: 'a' })
    await device.engine.syncNow()
    await setInvalidDocumentState(device, { entity: 'payment', id: 'a', state: 'dismissed' })
    await device.engine.syncNow()
    expect(device.engine.getStatus().attentionCount).toBe(0)
  })
})

describe('a newer format', () => {
  test('asks for an update', async () => {
    server.putDocument('product', { ...buildProduct(), formatVersion: 2 })
    await device.engine.syncNow()
    expect(device.engine.getStatus()).toMatchObject({
      blocker: 'updateRequired',
      attentionCount: 0,
    })
  })

  test('is not skipped', async () => {
    const product = buildProduct()
    const syncedAtMicros = server.nowMicros
    server.putDocument('product', { ...product, formatVersion: 2 })
    server.advanceTime(MINUTE_MS)
    server.putDocument('product', buildProduct())
    await pollAfter(2 * HOUR_MS)
    server.putDocument('product', product, syncedAtMicros)
    await device.engine.syncNow()
    expect(await getProduct(device, product.id)).not.toBeNull()
  })

  test("does not hold back this device's sales", async () => {
    server.putDocument('product', { ...buildProduct(), formatVersion: 2 })
    await device.engine.syncNow()
    await makeSale(device)
    await device.engine.syncNow()
    expect(server.listRecords('invoice')).toHaveLength(1)
  })
})

test('a pull that cannot be stored says so', async () => {
  addInvoiceHistory(server, 1)
  device.storage.setMany = () => Promise.reject(new Error('disk full'))
  await device.engine.syncNow()
  expect(device.engine.getStatus().runFailure).toBe('storageFull')
})
