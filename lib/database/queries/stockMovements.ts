// Reads stock movements.

import type { MovementReason, StockMovement } from '../../domain/product'
import {
  getInvoiceKey,
  getProductMovements,
  getStockMovementKey,
  stockMovementIds,
} from '../tables'
import { listPartitions, readPartition } from '../timeline'
import type { Reader } from '../transaction'
import { readRowPage, type Page, type PageCursor } from './paging'

export type MovementView = {
  reason: MovementReason
  qtyThousandths: number
  at: number
  /** Set for `sale` and `void`. */
  invoice: { id: string; number: string } | null
  note: string
}

/** Returns one product's movements, newest first. */
export async function readMovementPage(
  reader: Reader,
  productId: string,
  cursor: PageCursor | null,
): Promise<Page<MovementView>> {
  const timeline = getProductMovements(productId)
  const { items: rows, nextCursor } = await readRowPage(
    {
      partitionLists: [() => listPartitions(reader, timeline)],
      readRows: (month) => readPartition(reader, timeline, month),
    },
    cursor,
  )
  // Each refId exists in exactly one of the two tables.
  const entries = await reader.getMany(rows.map(([refId]) => getInvoiceKey(refId)))
  const adjustments = await reader.getMany(rows.map(([refId]) => getStockMovementKey(refId)))
  const items = rows.map(([, at, reason, qtyThousandths], index) => {
    const invoice = entries[index]?.invoice
    return {
      reason,
      qtyThousandths,
      at,
      invoice: invoice ? { id: invoice.id, number: invoice.number } : null,
      note: adjustments[index]?.note ?? '',
    }
  })
  return { items, nextCursor }
}

/** Returns the `receive`, `damage` and `count` movements of `month`, oldest first. */
export async function readMonthAdjustments(
  reader: Reader,
  month: string,
): Promise<StockMovement[]> {
  const ids = await readPartition(reader, stockMovementIds, month)
  const movements = await reader.getMany(ids.map(getStockMovementKey))
  return movements.filter((movement) => movement !== null).sort((a, b) => a.at - b.at)
}
