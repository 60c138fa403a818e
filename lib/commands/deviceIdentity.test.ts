import { randomBytes } from 'node:crypto'
import { buildCart } from '../../testing/factories'
import { createMemoryInstallMarkers, createMemorySecureStorage } from '../../testing/memoryDevice'
import { createMemoryStorage } from '../../testing/memoryStorage'
import { openTestStore } from '../../testing/testStore'
import { applyRecords } from '../database/apply/applyRecords'
import { Database } from '../database/database'
import { readInvoice } from '../database/queries/invoices'
import { splitInvoiceNumber } from '../domain/invoiceNumber'
import { ensureDeviceIdentity, readDeviceIdentity } from './deviceIdentity'
import { completeSale } from './sales'

function createInstallation() {
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    installMarkers: createMemoryInstallMarkers(),
  }
}

async function startAndGetCode(installation) {
  const database = await Database.open(installation.storage)
  await ensureDeviceIdentity({ database, getRandomBytes: randomBytes }, installation)
  return (await database.read(readDeviceIdentity)).deviceCode
}

test('a restart keeps the device code', async () => {
  const installation = createInstallation()
  expect(await startAndGetCode(installation)).toBe(await startAndGetCode(installation))
})

test.each(['storage', 'secureStorage', 'installMarkers'])(
  'the device code changes when %s is missing',
  async (part) => {
    const installation = createInstallation()
    const firstCode = await startAndGetCode(installation)
    expect(await startAndGetCode({ ...installation, [part]: createInstallation()[part] })).not.toBe(
      firstCode,
    )
  },
)

test('the device code changes when a downloaded invoice shows another device using it', async () => {
  const context = await openTestStore()
  const sell = async () => {
    const id = await completeSale(context, { cart: buildCart() })
    return (await context.database.read((reader) => readInvoice(reader, id))).invoice
  }
  const first = await sell()
  const record = { ...first, id: 'other', deviceId: 'otherDevice' }
  await context.database.commit((transaction) =>
    applyRecords(transaction, [{ entity: 'invoice', record }]),
  )
  expect(splitInvoiceNumber((await sell()).number).deviceCode).not.toBe(
    splitInvoiceNumber(first.number).deviceCode,
  )
})
