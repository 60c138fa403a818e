// Reads the products that New Sale offers.

import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { pinBestSellers } from '../commands/bestSellers'
import {
  findProductsByCode,
  readArchivedProducts,
  type CatalogItem,
} from '../database/queries/products'
import { isCodeLike, moveBestSellersFirst } from '../domain/saleCatalog'
import { filterBySearchText } from '../domain/searchText'
import { useActiveProducts, useStockLevels } from './catalog'
import { useStoreSession } from './storeSession'
import { useDatabaseQuery } from './useDatabaseQuery'
import { useIsHistoryComplete } from './useSyncStatus'
import { useToday } from './useToday'

function useBestSellerIds() {
  const session = useStoreSession()
  const today = useToday()
  const isHistoryComplete = useIsHistoryComplete()
  return useQuery({
    queryKey: ['pinnedBestSellers', today, isHistoryComplete],
    queryFn: () => pinBestSellers(session),
    placeholderData: keepPreviousData,
  })
}

/** The active products, best sellers first. If those cannot be pinned, the order is by name. */
export function useSaleCatalog() {
  const { data: items, isError } = useActiveProducts()
  const { data: bestSellerIds, isPending } = useBestSellerIds()
  return useMemo(
    () => ({
      data: items && !isPending ? moveBestSellersFirst(items, bestSellerIds ?? []) : undefined,
      isError,
    }),
    [items, bestSellerIds, isPending, isError],
  )
}

/** Undefined during the first download, when a product would wrongly appear to be out of stock. */
export function useCompleteStockLevels() {
  const { data: getStock } = useStockLevels()
  return useIsHistoryComplete() ? getStock : undefined
}

/** Matches by text, or else by an equivalent barcode, which can differ in its leading zeros. */
export function searchCatalog(
  items: readonly CatalogItem[],
  query: string,
): readonly CatalogItem[] {
  const matches = filterBySearchText(items, query)
  if (matches.length > 0 || !isCodeLike(query)) return matches
  // The text filter is the cheaper of the two, and this runs on every keystroke.
  const candidates = filterBySearchText(items, query.trim().replace(/^0+/, ''))
  const products = findProductsByCode(candidates, query)
  return candidates.filter(({ product }) => products.includes(product))
}

/** `data` is null when no archived product has `code`. */
export function useArchivedProductByCode(code: string) {
  return useDatabaseQuery(
    ['archivedProductByCode', code],
    async (reader) => findProductsByCode(await readArchivedProducts(reader), code)[0] ?? null,
  )
}
