import { buildProduct } from '../../testing/factories'
import { LinkedDevice, openSyncedDevice } from '../../testing/syncDevice'
import {
  addInvoiceHistory,
  buildInvoice,
  getInvoice,
  getInvoiceCount,
  getProduct,
  makeSale,
} from '../../testing/syncFixtures'
import { SyncServer } from '../../testing/syncServer'
import { readIsHistoryComplete } from '../database/queries/store'
import type { SyncStatus } from './types'

const PAGE_SIZE = 10
const INVOICE_COUNT = 35

let server: SyncServer

beforeEach(() => {
  server = new SyncServer()
  server.maxPageSize = PAGE_SIZE
})

/** Runs `action` once, before the first request that follows the first page of history. */
function runAfterFirstPage(device: LinkedDevice, action: () => unknown): void {
  let hasRun = false
  device.link.beforeRequest = async () => {
    if (hasRun || (await getInvoiceCount(device)) < PAGE_SIZE) return
    hasRun = true
    await action()
  }
}

async function openInterruptedDevice(): Promise<LinkedDevice> {
  const device = await LinkedDevice.install(server)
  runAfterFirstPage(device, () => (device.link.isOnline = false))
  await device.engine.syncNow()
  return device
}

test('a new store has its catalog and its history at the same moment', async () => {
  const device = await LinkedDevice.install(server)
  const statuses: SyncStatus[] = []
  device.engine.subscribe(() => statuses.push(device.engine.getStatus()))
  await device.engine.syncNow()
  expect(statuses.find(({ isCatalogReady }) => isCatalogReady)?.download).toBeNull()
})

test('the catalog is not ready before its last page', async () => {
  for (let index = 0; index < 25; index += 1) server.putDocument('product', buildProduct())
  const device = await LinkedDevice.install(server)
  device.link.beforeRequest = () => (device.link.isOnline = server.usage.readCount < 20)
  await device.engine.syncNow()
  expect(device.engine.getStatus()).toMatchObject({ isCatalogReady: false, isOffline: true })
})

test('the catalog is ready while the history is still incomplete', async () => {
  const product = buildProduct()
  server.putDocument('product', product)
  addInvoiceHistory(server, INVOICE_COUNT)
  const device = await openInterruptedDevice()
  expect(device.engine.getStatus().isCatalogReady).toBe(true)
  expect(await getProduct(device, product.id)).not.toBeNull()
  expect(await device.read(readIsHistoryComplete)).toBe(false)
})

test('the newest invoices arrive first', async () => {
  const invoices = addInvoiceHistory(server, INVOICE_COUNT)
  const device = await openInterruptedDevice()
  expect(await getInvoice(device, invoices.at(-1)!.id)).not.toBeNull()
  expect(await getInvoice(device, invoices[0]!.id)).toBeNull()
})

test('the progress survives a restart', async () => {
  addInvoiceHistory(server, INVOICE_COUNT)
  const device = await openInterruptedDevice()
  await device.restart()
  expect(device.engine.getStatus().download).toEqual({
    receivedCount: PAGE_SIZE,
    totalCount: INVOICE_COUNT,
  })
})

test('an interrupted download resumes without reading a document twice', async () => {
  addInvoiceHistory(server, INVOICE_COUNT)
  const device = await openInterruptedDevice()
  await device.restart()
  device.link.isOnline = true
  server.usage.readCount = 0
  await device.engine.syncNow()
  expect(server.usage.readCount).toBe(INVOICE_COUNT - PAGE_SIZE)
  expect(await getInvoiceCount(device)).toBe(INVOICE_COUNT)
  expect(await device.read(readIsHistoryComplete)).toBe(true)
})

test('a sale made during the download is sent before the download ends', async () => {
  addInvoiceHistory(server, INVOICE_COUNT)
  const device = await LinkedDevice.install(server)
  let downloadAtWrite
  runAfterFirstPage(device, async () => {
    await makeSale(device)
    device.link.beforeRequest = (name) => {
      if (name === 'writeRecords') downloadAtWrite = device.engine.getStatus().download
    }
  })
  await device.engine.syncNow()
  expect(downloadAtWrite).toMatchObject({ totalCount: INVOICE_COUNT })
})

test("another device's new sale arrives before the download ends", async () => {
  addInvoiceHistory(server, INVOICE_COUNT)
  const device = await LinkedDevice.install(server)
  const newInvoice = buildInvoice()
  runAfterFirstPage(device, () => {
    server.putDocument('invoice', newInvoice)
    void device.engine.syncNow()
    device.link.beforeRequest = async () =>
      (device.link.isOnline = !(await getInvoice(device, newInvoice.id)))
  })
  await device.engine.syncNow()
  expect(await getInvoice(device, newInvoice.id)).not.toBeNull()
  expect(device.engine.getStatus().download).not.toBeNull()
})

describe('a storage write that fails', () => {
  /** Returns false if the sync made fewer than `failingIndex + 1` writes. */
  async function syncWithFailingWrite(device: LinkedDevice, failingIndex: number) {
    const { storage } = device
    const { setMany } = storage
    let writeCount = 0
    storage.setMany = (entries) =>
      writeCount++ >= failingIndex ? Promise.reject(new Error('disk full')) : setMany(entries)
    await device.engine.syncNow()
    storage.setMany = setMany
    return writeCount > failingIndex
  }

  test('at any point of a download keeps the records and their progress together', async () => {
    addInvoiceHistory(server, INVOICE_COUNT)
    for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex += 1) {
      const device = await LinkedDevice.install(server)
      hasFailed = await syncWithFailingWrite(device, failingIndex)
      await device.restart()
      const { receivedCount = INVOICE_COUNT } = device.engine.getStatus().download ?? {}
      expect(await getInvoiceCount(device)).toBe(receivedCount)
      await device.engine.syncNow()
      expect(await getInvoiceCount(device)).toBe(INVOICE_COUNT)
    }
  })

  test('at any point of a pull keeps whole pages and loses no document', async () => {
    const device = await openSyncedDevice(server)
    const backupEntries = new Map(device.storage.entries)
    addInvoiceHistory(server, 3 * PAGE_SIZE)
    for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex += 1) {
      await device.reinstall(backupEntries)
      hasFailed = await syncWithFailingWrite(device, failingIndex)
      await device.restart()
      expect((await getInvoiceCount(device)) % PAGE_SIZE).toBe(0)
      await device.engine.syncNow()
      expect(await getInvoiceCount(device)).toBe(3 * PAGE_SIZE)
    }
  })
})
