// Compares the devices of the sync simulation with each other and with the reference model.

import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'
import { readStockLevels } from '../lib/database/queries/products'
import { readDayInvoices } from '../lib/database/queries/salesLog'
import { readStoreTotals } from '../lib/database/queries/store'
import { readDaySummaries } from '../lib/database/queries/summaries'
import { balanceBuckets } from '../lib/database/tables'
import { sumBy } from '../lib/domain/arithmetic'
import type { DateRange } from '../lib/domain/businessDate'
import { EDITABLE_IDS, readVersion, type EditableEntity } from './syncActions'
import type { SyncDevice } from './syncDevice'
import type { SyncModel } from './syncModel'

async function readBooks(device: SyncDevice, dateRange: DateRange) {
  const versions = []
  for (const entity of Object.keys(EDITABLE_IDS) as EditableEntity[]) {
    for (const id of EDITABLE_IDS[entity]) {
      versions.push({ id, version: await readVersion(device, entity, id) })
    }
  }
  const derivedData = await device.read(async (reader) => {
    const summaries = await readDaySummaries(reader, dateRange)
    const invoices = []
    for (const { date } of summaries) invoices.push(...(await readDayInvoices(reader, date)))
    const getStock = await readStockLevels(reader)
    const balances = []
    for (const id of EDITABLE_IDS.customer) {
      const balance = (await reader.get(balanceBuckets.getKey(id)))[id]
      balances.push(balance ?? { balanceDue: 0, refundDue: 0 })
    }
    return {
      summaries,
      invoices: invoices.sort((a, b) => (a.invoice.id < b.invoice.id ? -1 : 1)),
      onHands: EDITABLE_IDS.product.map((id) => getStock(id).onHandThousandths / 1000),
      balances,
      totals: await readStoreTotals(reader),
    }
  })
  return { versions, ...derivedData }
}

type Books = Awaited<ReturnType<typeof readBooks>>

function assertEachSaleExistsOnce({ invoices }: Books, model: SyncModel): void {
  assert.deepEqual(
    invoices.map(({ invoice }) => invoice.id),
    model.sales.map(({ id }) => id).sort(),
  )
  assert.equal(new Set(invoices.map(({ invoice }) => invoice.number)).size, invoices.length)
}

function assertFiguresMatch(books: Books, model: SyncModel): void {
  const refunds = books.invoices.flatMap((view) => view.refunds)
  assert.deepEqual(
    new Set(refunds.map(({ id }) => id)),
    new Set(model.refundCandidates.map(({ id }) => id)),
  )
  assert.equal(
    sumBy(books.summaries, ({ revenue }) => revenue),
    model.getRevenue(),
  )
  assert.deepEqual(
    books.onHands,
    EDITABLE_IDS.product.map((id) => model.getOnHand(id)),
  )
  assert.deepEqual(
    books.balances,
    EDITABLE_IDS.customer.map((id) => model.getBalance(id, refunds)),
  )
}

function assertLastEditsWon({ versions }: Books, model: SyncModel, storeOwnerId: string): void {
  for (const { id, version } of versions) {
    const candidates = model.listPossibleWinners(id, storeOwnerId)
    const isExpected = version
      ? candidates.some((candidate) => isDeepStrictEqual(candidate, version))
      : candidates.length === 0
    assert.ok(isExpected, `${JSON.stringify(version)} is not one of ${JSON.stringify(candidates)}`)
  }
}

/** `devices` starts with one of the Owner's. `dateRange` must hold every business date in use. */
export async function assertConverged(
  devices: [SyncDevice, ...SyncDevice[]],
  model: SyncModel,
  dateRange: DateRange,
): Promise<void> {
  const books = await readBooks(devices[0], dateRange)
  for (const device of devices) {
    const { pendingCount, attentionCount, download, runFailure } = device.engine.getStatus()
    assert.deepEqual([pendingCount, attentionCount, download, runFailure], [0, 0, null, null])
    assert.deepEqual(await readBooks(device, dateRange), books)
  }
  assertEachSaleExistsOnce(books, model)
  assertFiguresMatch(books, model)
  assertLastEditsWon(books, model, devices[0].userId)
}
