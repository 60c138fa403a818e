// Reads products, stock levels and stock movements.

import { useEffect, useEffectEvent } from 'react'
import {
  readActiveProducts,
  readArchivedProducts,
  readProduct,
  readStockLevels,
} from '../database/queries/products'
import { readMovementPage } from '../database/queries/stockMovements'
import type { DatabaseEvent } from '../database/transaction'
import { useStoreSession } from './storeSession'
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery'

export { findProductsByCode } from '../database/queries/products'

export type LowStockEvent = Extract<DatabaseEvent, { type: 'stockBecameLow' }>

export function useActiveProducts({ enabled = true } = {}) {
  return useDatabaseQuery(['activeProducts'], readActiveProducts, { enabled })
}

export function useArchivedProducts({ enabled }: { enabled: boolean }) {
  return useDatabaseQuery(['archivedProducts'], readArchivedProducts, { enabled })
}

export function useStockLevels({ enabled = true } = {}) {
  return useDatabaseQuery(['stockLevels'], readStockLevels, { enabled })
}

export function useProduct(productId: string) {
  return useDatabaseQuery(['product', productId], (reader) => readProduct(reader, productId))
}

export function useStockMovements(productId: string) {
  return usePagedDatabaseQuery(['stockMovements', productId], (reader, cursor) =>
    readMovementPage(reader, productId, cursor),
  )
}

/** Calls `listener` once for each commit that takes products down to their low-stock threshold. */
export function useLowStockListener(listener: (events: LowStockEvent[]) => void): void {
  const { database } = useStoreSession()
  const notifyListener = useEffectEvent(listener)
  useEffect(
    () =>
      database.subscribe(({ events }) => {
        const lowStockEvents = events.filter((event) => event.type === 'stockBecameLow')
        if (lowStockEvents.length > 0) notifyListener(lowStockEvents)
      }),
    [database],
  )
}
