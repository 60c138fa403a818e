// Saves, archives and deletes products.

import { readProduct } from '../database/queries/products'
import { readStoreTotals } from '../database/queries/store'
import { productBuckets } from '../database/tables'
import { MAX_PRODUCTS } from '../domain/limits'
import type { Product, ProductInput } from '../domain/product'
import { createRandomId } from '../domain/randomText'
import { RuleError } from '../domain/ruleError'
import type { CommandContext } from './context'
import { assertCanEditRecord, assertHistoryComplete, requireRecord } from './guards'
import {
  buildVersionFields,
  runCommand,
  saveChange,
  type CommandScope,
  type WritableRecord,
} from './runCommand'
import { buildStockMovement } from './stock'

export type SaveProductInput = {
  id: string
  input: ProductInput
  /** Give it only if the user changed the field. The difference is appended as a movement. */
  onHandThousandths?: number
}

export async function assertCatalogHasRoom(scope: CommandScope, addedCount: number): Promise<void> {
  const { productCount } = await readStoreTotals(scope.transaction)
  if (addedCount > 0 && productCount + addedCount > MAX_PRODUCTS) {
    throw new RuleError(
      'tooManyProducts',
      `adding ${addedCount} products to ${productCount} exceeds the limit of ${MAX_PRODUCTS}`,
    )
  }
}

/** Returns the product record and, if its on-hand quantity changes, the movement for the difference. */
export async function buildProductRecords(
  scope: CommandScope,
  { id, input, onHandThousandths }: SaveProductInput,
): Promise<WritableRecord[]> {
  const previous = await readProduct(scope.transaction, id)
  // Unlike `previous`, this is also set when another device deleted the product during the edit.
  const stored = (await scope.transaction.get(productBuckets.getKey(id)))[id]
  if (stored) assertCanEditRecord(scope, stored)
  if (!previous) await assertCatalogHasRoom(scope, 1)
  const record: Product = {
    ...input,
    id,
    archived: previous?.product.archived ?? false,
    ...buildVersionFields(scope, stored),
    deleted: false,
  }
  const records: WritableRecord[] = [{ entity: 'product', record }]
  if (!input.tracksStock || onHandThousandths === undefined) return records
  const qtyThousandths = onHandThousandths - (previous?.onHandThousandths ?? 0)
  if (qtyThousandths === 0) return records

  if (previous) await assertHistoryComplete(scope.transaction, 'a stock count')
  const reason = !previous && qtyThousandths > 0 ? 'receive' : 'count'
  const movementId = createRandomId(scope.getRandomBytes)
  return [
    ...records,
    buildStockMovement(scope, { id: movementId, productId: id, reason, qtyThousandths, note: '' }),
  ]
}

export function saveProduct(context: CommandContext, input: SaveProductInput): Promise<void> {
  return runCommand(context, async (scope) =>
    saveChange(scope, await buildProductRecords(scope, input)),
  )
}

function updateProduct(
  scope: CommandScope,
  product: Product,
  changes: Partial<Product>,
): Promise<void> {
  assertCanEditRecord(scope, product)
  const record = { ...product, ...changes, ...buildVersionFields(scope, product) }
  return saveChange(scope, [{ entity: 'product', record }])
}

export function setProductArchived(
  context: CommandContext,
  { productId, archived }: { productId: string; archived: boolean },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { product } = requireRecord(
      await readProduct(scope.transaction, productId),
      `product ${productId}`,
    )
    await updateProduct(scope, product, { archived })
  })
}

export function deleteProduct(context: CommandContext, productId: string): Promise<void> {
  return runCommand(context, async (scope) => {
    await assertHistoryComplete(scope.transaction, 'deleteProduct')
    const { product, hasSales } = requireRecord(
      await readProduct(scope.transaction, productId),
      `product ${productId}`,
    )
    if (hasSales) throw new RuleError('productHasSales', `product ${productId} appears on invoices`)
    await updateProduct(scope, product, { deleted: true })
  })
}
