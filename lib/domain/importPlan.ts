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
  /** Rows that match several products equally well, and so update none. */
  ambiguous: ImportedProduct[]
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

type MatchKeys = ReturnType<typeof getMatchKeys>
type Candidate = { product: Product; keys: MatchKeys }

/** Two items with one name are different products if their SKUs or their barcodes differ. */
function haveDifferentCodes(a: MatchKeys, b: MatchKeys): boolean {
  return (['sku', 'barcode'] as const).some(
    (code) => a[code] !== '' && b[code] !== '' && a[code] !== b[code],
  )
}

/** Narrows products that share a key by the row's other keys, and then to the active ones. */
function narrowCandidates(candidates: Candidate[], rowKeys: MatchKeys): Candidate[] {
  const preferences = [
    ({ keys }: Candidate) => rowKeys.barcode !== '' && keys.barcode === rowKeys.barcode,
    ({ keys }: Candidate) => keys.name === rowKeys.name,
    ({ product }: Candidate) => !product.archived,
  ]
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    candidates,
  )
}

function groupCandidates(candidates: Iterable<Candidate>, keyName: keyof MatchKeys) {
  const groups = new Map<string, Set<Candidate>>()
  for (const candidate of candidates) {
    const key = candidate.keys[keyName]
    if (key !== '') groups.set(key, (groups.get(key) ?? new Set<Candidate>()).add(candidate))
  }
  return groups
}

/**
 * Pairs each row with at most one product, by SKU, then barcode, then name. Identical pairs are
 * taken first, so that products which share a code keep their own rows.
 */
function matchProducts(importedProducts: readonly ImportedProduct[], catalog: readonly Product[]) {
  const matches = new Map<ImportedProduct, Product | 'ambiguous'>()
  const unmatched = new Set(catalog.map((product) => ({ product, keys: getMatchKeys(product) })))
  const rows = importedProducts.map((row) => ({ row, rowKeys: getMatchKeys(row) }))

  for (const keyName of ['allValues', 'sku', 'barcode', 'name'] as const) {
    const groups = groupCandidates(unmatched, keyName)
    for (const { row, rowKeys } of rows) {
      const group = groups.get(rowKeys[keyName])
      if (!group || matches.has(row)) continue
      const [best, secondBest] = narrowCandidates(
        [...group].filter(({ keys }) => keyName !== 'name' || !haveDifferentCodes(keys, rowKeys)),
        rowKeys,
      )
      if (!best) continue
      if (secondBest && keyName !== 'allValues') {
        matches.set(row, 'ambiguous')
        continue
      }
      matches.set(row, best.product)
      group.delete(best)
      unmatched.delete(best)
    }
  }
  return matches
}

export function planImport(
  importedProducts: readonly ImportedProduct[],
  catalog: readonly Product[],
  { freeCapacity, createId }: { freeCapacity: number; createId: () => string },
): ImportPlan {
  const matches = matchProducts(importedProducts, catalog)
  const plan: ImportPlan = {
    additions: [],
    updates: [],
    unchangedCount: 0,
    overflow: [],
    ambiguous: [],
  }
  for (const imported of importedProducts) {
    const existing = matches.get(imported)
    if (existing === 'ambiguous') {
      plan.ambiguous.push(imported)
    } else if (existing) {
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
