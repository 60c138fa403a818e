// Matches imported products with the catalog, and decides what an import adds and changes.

import { normalizeBarcode } from './barcode'
import { productInputSchema, type Product, type ProductInput } from './product'

export type ImportField = keyof ProductInput | 'archived'
export type ImportValues = Pick<Product, ImportField>

export type ImportedProduct = ImportValues & {
  rowNumber: number
  /** The opening stock, which only a new product takes. */
  onHandThousandths: number
  /** The fields that the row fills. The others hold defaults, and never overwrite a stored value. */
  providedFields: ImportField[]
}

export type ProductAddition = { productId: string; imported: ImportedProduct }
export type ProductUpdate = {
  existing: Product
  imported: ImportedProduct
  changedFields: ImportField[]
}

export type ImportPlan = {
  additions: ProductAddition[]
  updates: ProductUpdate[]
  unchangedCount: number
  /** New products for which the catalog has no room. */
  overflow: ImportedProduct[]
}

const IMPORT_FIELDS: ImportField[] = [...productInputSchema.keyof().options, 'archived']

/** Accents are significant in a name: `Bò` is beef and `Bơ` is butter. */
export function getMatchKeys(values: ImportValues) {
  return {
    allValues: JSON.stringify(IMPORT_FIELDS.map((field) => values[field])),
    sku: values.sku.toUpperCase(),
    barcode: normalizeBarcode(values.barcode),
    name: values.name.normalize('NFC').toLowerCase().replace(/\s+/g, ' '),
  }
}

/**
 * Pairs each row with at most one product, by SKU, then barcode, then name. Identical pairs are
 * taken first, so that products which share a code keep their own rows.
 */
function matchProducts(
  importedProducts: readonly ImportedProduct[],
  catalog: readonly Product[],
): Map<ImportedProduct, Product> {
  const matches = new Map<ImportedProduct, Product>()
  const unmatchedProducts = new Map(catalog.map((product) => [product, getMatchKeys(product)]))
  const unmatchedRows = new Map(importedProducts.map((row) => [row, getMatchKeys(row)]))

  for (const keyName of ['allValues', 'sku', 'barcode', 'name'] as const) {
    const candidatesByKey = new Map<string, Product[]>()
    for (const [product, { [keyName]: key }] of unmatchedProducts) {
      if (key === '') continue
      const candidates = candidatesByKey.get(key) ?? []
      candidates.push(product)
      candidatesByKey.set(key, candidates)
    }
    for (const [row, { [keyName]: key }] of unmatchedRows) {
      const product = candidatesByKey.get(key)?.shift()
      if (!product) continue
      matches.set(row, product)
      unmatchedRows.delete(row)
      unmatchedProducts.delete(product)
    }
  }
  return matches
}

/** `catalog` lists active products before archived ones, which makes them the preferred match. */
export function planImport(
  importedProducts: readonly ImportedProduct[],
  catalog: readonly Product[],
  { freeCapacity, createId }: { freeCapacity: number; createId: () => string },
): ImportPlan {
  const matches = matchProducts(importedProducts, catalog)
  const plan: ImportPlan = { additions: [], updates: [], unchangedCount: 0, overflow: [] }
  for (const imported of importedProducts) {
    const existing = matches.get(imported)
    if (existing) {
      const changedFields = imported.providedFields.filter(
        (field) => imported[field] !== existing[field],
      )
      if (changedFields.length > 0) plan.updates.push({ existing, imported, changedFields })
      else plan.unchangedCount += 1
    } else if (plan.additions.length < freeCapacity) {
      plan.additions.push({ productId: createId(), imported })
    } else plan.overflow.push(imported)
  }
  return plan
}

/** Returns the values of `base`, with `fields` taken from `imported`. */
export function mergeImportValues(
  base: ImportValues,
  imported: ImportValues,
  fields: readonly ImportField[],
): ImportValues {
  const entries = IMPORT_FIELDS.map((field) => [
    field,
    (fields.includes(field) ? imported : base)[field],
  ])
  return Object.fromEntries(entries) as ImportValues
}
