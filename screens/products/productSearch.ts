// Searches the catalog by words or by an exact code.

import type { CatalogItem } from '../../lib/database/queries/products'
import { filterBySearchText } from '../../lib/domain/searchText'
import { findProductsByCode } from '../../lib/hooks/catalog'

const BARCODE_PATTERN = /^\d{8,14}$/

function isBarcodeQuery(query: string): boolean {
  return BARCODE_PATTERN.test(query.trim())
}

/** A scanned barcode can have more leading zeros than the stored one, which a word search misses. */
export function searchCatalog(
  items: readonly CatalogItem[],
  query: string,
): readonly CatalogItem[] {
  const matches = filterBySearchText(items, query)
  if (matches.length > 0 || !isBarcodeQuery(query)) return matches
  const products = new Set(findProductsByCode(items, query))
  return items.filter(({ product }) => products.has(product))
}

/** The Product Edit parameters that prefill a new product from a search without results. */
export function getPrefillParams(query: string): { name?: string; barcode?: string } {
  return isBarcodeQuery(query) ? { barcode: query.trim() } : { name: query.trim() }
}
