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
import { assertCatalogHasRoom, buildProductRecords } from './products'
import { runCommand, saveChanges, type CommandScope, type WritableRecord } from './runCommand'

const PRODUCTS_PER_COMMIT = 50

export type CatalogImportInput = {
  plan: ImportPlan
  onProgress?: (writtenCount: number) => void
  /** Stops the import after the current commit. What was written stays. */
  signal?: AbortSignal
}

type ProductWrite = {
  isAddition: boolean
  bucketName: string
  /** Returns no record when the product already has the imported values. */
  buildRecords(scope: CommandScope): Promise<WritableRecord[]>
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

async function buildImportRecords(
  scope: CommandScope,
  id: string,
  { archived, ...input }: ImportValues,
  onHandThousandths?: number,
): Promise<WritableRecord[]> {
  const records = await buildProductRecords(scope, { id, input, onHandThousandths })
  return records.map((entry) =>
    entry.entity === 'product' ? { ...entry, record: { ...entry.record, archived } } : entry,
  )
}

async function buildAddition(scope: CommandScope, { productId, imported }: ProductAddition) {
  if (await readProduct(scope.transaction, productId)) return []
  const { rowNumber, providedFields, onHandThousandths, ...values } = imported
  return buildImportRecords(scope, productId, values, onHandThousandths)
}

/** Merges into the product as it is now, which another device can have changed since the preview. */
async function buildUpdate(
  scope: CommandScope,
  { existing, imported, changedFields }: ProductUpdate,
) {
  const product = (await readProduct(scope.transaction, existing.id))?.product
  if (!product || changedFields.every((field) => product[field] === imported[field])) return []
  return buildImportRecords(scope, product.id, mergeImportValues(product, imported, changedFields))
}

/** Sorted by storage bucket, so that a commit rewrites a few buckets and not the whole catalog. */
function listWrites({ additions, updates }: ImportPlan): ProductWrite[] {
  return [
    ...additions.map((addition) => ({
      isAddition: true,
      bucketName: productBuckets.getKey(addition.productId).name,
      buildRecords: (scope: CommandScope) => buildAddition(scope, addition),
    })),
    ...updates.map((update) => ({
      isAddition: false,
      bucketName: productBuckets.getKey(update.existing.id).name,
      buildRecords: (scope: CommandScope) => buildUpdate(scope, update),
    })),
  ].sort((a, b) => compareText(a.bucketName, b.bucketName))
}

/** Saves `writes` as one batch, which needs a few storage reads and not one for each product. */
async function saveWrites(scope: CommandScope, writes: ProductWrite[]): Promise<void> {
  const changes = []
  let addedCount = 0
  for (const { isAddition, buildRecords } of writes) {
    const records = await buildRecords(scope)
    if (records.length === 0) continue
    changes.push(records)
    if (isAddition) addedCount += 1
  }
  await assertCatalogHasRoom(scope, addedCount)
  await saveChanges(scope, changes, 'bulk')
}

export async function importCatalog(
  context: CommandContext,
  { plan, onProgress, signal }: CatalogImportInput,
): Promise<void> {
  assertOwnerRole(context, 'importCatalog')
  const writes = listWrites(plan)
  for (let start = 0; start < writes.length && !signal?.aborted; start += PRODUCTS_PER_COMMIT) {
    const chunk = writes.slice(start, start + PRODUCTS_PER_COMMIT)
    await runCommand(context, (scope) => saveWrites(scope, chunk))
    onProgress?.(start + chunk.length)
    await yieldToEventLoop()
  }
}
