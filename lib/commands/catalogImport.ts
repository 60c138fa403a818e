// Plans a catalog import, and writes it in small commits on the bulk sync lane.

import { readActiveProducts, readArchivedProducts, readProduct } from '../database/queries/products'
import { readStoreTotals } from '../database/queries/store'
import { productBuckets } from '../database/tables'
import {
  mergeImportValues,
  planImport,
  type ImportedProduct,
  type ImportPlan,
  type ImportValues,
  type ProductAddition,
  type ProductUpdate,
} from '../domain/importPlan'
import { MAX_PRODUCTS } from '../domain/limits'
import { createRandomId } from '../domain/randomText'
import { compareText } from '../domain/searchText'
import { yieldToEventLoop } from '../yieldToEventLoop'
import type { CommandContext } from './context'
import { assertOwnerRole } from './guards'
import { buildProductRecords } from './products'
import { runCommand, saveChange, type CommandScope } from './runCommand'

const PRODUCTS_PER_COMMIT = 50

export type CatalogImportInput = {
  plan: ImportPlan
  onProgress?: (writtenCount: number) => void
  /** Stops the import after the current commit. What was written stays. */
  signal?: AbortSignal
}

/** Writes nothing. The plan holds the new products' ids, so running it twice adds each one once. */
export async function planCatalogImport(
  context: CommandContext,
  products: readonly ImportedProduct[],
): Promise<ImportPlan> {
  const { items, productCount } = await context.database.read(async (reader) => ({
    items: [...(await readActiveProducts(reader)), ...(await readArchivedProducts(reader))],
    productCount: (await readStoreTotals(reader)).productCount,
  }))
  return planImport(
    products,
    items.map(({ product }) => product),
    {
      freeCapacity: MAX_PRODUCTS - productCount,
      createId: () => createRandomId(context.getRandomBytes),
    },
  )
}

async function saveImportValues(
  scope: CommandScope,
  id: string,
  { archived, ...input }: ImportValues,
  onHandThousandths?: number,
): Promise<void> {
  const records = await buildProductRecords(scope, { id, input, onHandThousandths })
  const recordsWithState = records.map((entry) =>
    entry.entity === 'product' ? { ...entry, record: { ...entry.record, archived } } : entry,
  )
  await saveChange(scope, recordsWithState, 'bulk')
}

async function addProduct(scope: CommandScope, { productId, imported }: ProductAddition) {
  const { transaction } = scope
  if (await readProduct(transaction, productId)) return
  const { rowNumber, providedFields, onHandThousandths, ...values } = imported
  await saveImportValues(scope, productId, values, onHandThousandths)
}

/** Merges into the product as it is now, which another device can have changed since the preview. */
async function updateProduct(
  scope: CommandScope,
  { existing, imported, changedFields }: ProductUpdate,
) {
  const product = (await readProduct(scope.transaction, existing.id))?.product
  if (!product || changedFields.every((field) => product[field] === imported[field])) return
  await saveImportValues(scope, product.id, mergeImportValues(product, imported, changedFields))
}

/** Sorted by storage bucket, so that a commit rewrites a few buckets and not the whole catalog. */
function listWrites({ additions, updates }: ImportPlan) {
  return [
    ...additions.map((addition) => ({
      bucketName: productBuckets.getKey(addition.productId).name,
      stage: (scope: CommandScope) => addProduct(scope, addition),
    })),
    ...updates.map((update) => ({
      bucketName: productBuckets.getKey(update.existing.id).name,
      stage: (scope: CommandScope) => updateProduct(scope, update),
    })),
  ].sort((a, b) => compareText(a.bucketName, b.bucketName))
}

export async function importCatalog(
  context: CommandContext,
  { plan, onProgress, signal }: CatalogImportInput,
): Promise<void> {
  assertOwnerRole(context, 'importCatalog')
  const writes = listWrites(plan)
  for (let start = 0; start < writes.length && !signal?.aborted; start += PRODUCTS_PER_COMMIT) {
    const chunk = writes.slice(start, start + PRODUCTS_PER_COMMIT)
    await runCommand(context, async (scope) => {
      for (const { stage } of chunk) await stage(scope)
    })
    onProgress?.(start + chunk.length)
    await yieldToEventLoop()
  }
}
