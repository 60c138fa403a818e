// Steps that the sync tests share.

import type { CommandContext } from '../lib/commands/context'
import { runCommand, saveChanges } from '../lib/commands/runCommand'
import { completeSale } from '../lib/commands/sales'
import { readInvoice } from '../lib/database/queries/invoices'
import { readProduct } from '../lib/database/queries/products'
import { readDaySummary } from '../lib/database/queries/summaries'
import { MAX_SYNC_ATTEMPTS } from '../lib/database/syncQueue'
import type { Invoice } from '../lib/domain/invoice'
import { formatInvoiceNumber } from '../lib/domain/invoiceNumber'
import type { Product } from '../lib/domain/product'
import { buildCart, buildSaleLine, createTestId, OWNER_ID, TEST_NOW, TEST_TODAY } from './factories'
import type { SyncDevice } from './syncDevice'
import type { SyncServer } from './syncServer'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS

/** A cash sale of 22,000 made on another device. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  const totals = { taxRate: 10, lineTotal: 22000, discountShare: 0, taxAmount: 2000 }
  return {
    formatVersion: 1,
    id: createTestId(),
    ownerId: OWNER_ID,
    deviceId: 'otherDevice',
    kind: 'sale',
    number: formatInvoiceNumber('INV', 'K7MX', 1),
    createdAt: TEST_NOW,
    businessDate: TEST_TODAY,
    customerId: null,
    paymentMethod: 'cash',
    subtotal: 22000,
    discount: 0,
    taxTotal: 2000,
    total: 22000,
    lines: [{ ...buildSaleLine(), ...totals }],
    ...overrides,
  }
}

/** Stores `invoiceCount` invoices a second apart and lets a day pass. Returns them oldest first. */
export function addInvoiceHistory(server: SyncServer, invoiceCount: number): Invoice[] {
  const invoices = Array.from({ length: invoiceCount }, () => buildInvoice())
  for (const invoice of invoices) {
    server.putDocument('invoice', invoice)
    server.advanceTime(1000)
  }
  server.advanceTime(24 * HOUR_MS)
  return invoices
}

/** Completes a cash sale of 22,000 and returns its invoice id. */
export function makeSale(context: CommandContext, invoiceId = createTestId()): Promise<string> {
  return completeSale(context, { cart: buildCart({ invoiceId }) })
}

/** Saves `products` as a catalog import does. */
export function saveInBulk(context: CommandContext, products: Product[]): Promise<void> {
  return runCommand(context, (scope) => {
    const records = products.map((product) => ({
      entity: 'product' as const,
      record: { ...product, ...scope.authorFields },
    }))
    return saveChanges(scope, [records], 'bulk')
  })
}

/** Syncs once for each attempt that an op has, waiting out the backoff in between. */
export async function exhaustAttempts(server: SyncServer, device: SyncDevice): Promise<void> {
  for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
    await device.engine.syncNow()
    server.advanceTime(HOUR_MS)
  }
}

export function getInvoice({ database }: CommandContext, invoiceId: string) {
  return database.read((reader) => readInvoice(reader, invoiceId))
}

export function getProduct({ database }: CommandContext, productId: string) {
  return database.read((reader) => readProduct(reader, productId))
}

export async function getInvoiceCount({ database }: CommandContext, date = TEST_TODAY) {
  return (await database.read((reader) => readDaySummary(reader, date))).invoiceCount
}
