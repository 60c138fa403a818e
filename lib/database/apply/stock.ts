// Derives on-hand quantities, movement history and the low-stock count.

import { getMonth } from '../../domain/businessDate'
import { isLowStock, type StockMovement } from '../../domain/product'
import {
  getProductMovements,
  getStockMovementKey,
  isHistoryCompleteKey,
  productBuckets,
  stockBuckets,
  stockMovementIds,
  storeTotalsKey,
  type MovementRow,
  type StockLevel,
} from '../tables'
import { putRow } from '../timeline'
import type { Transaction } from '../transaction'

/** Collects the stock changes of one batch of records, so that low stock is judged on their sum. */
export class StockChanges {
  private readonly qtyChangesByProductId = new Map<string, number>()

  constructor(private readonly transaction: Transaction) {}

  markProductChanged(productId: string, qtyThousandths = 0): void {
    const qtyChange = this.qtyChangesByProductId.get(productId) ?? 0
    this.qtyChangesByProductId.set(productId, qtyChange + qtyThousandths)
  }

  async countInvoiceLine(productId: string): Promise<void> {
    const level = await this.editLevel(productId)
    level[1] += 1
  }

  async addMovement(productId: string, businessDate: string, row: MovementRow): Promise<void> {
    const [, , , qtyThousandths] = row
    const level = await this.editLevel(productId)
    level[0] += qtyThousandths
    this.markProductChanged(productId, qtyThousandths)
    await putRow(
      this.transaction,
      getProductMovements(productId),
      { partition: getMonth(businessDate) },
      row,
    )
  }

  async updateLowStock(): Promise<void> {
    const { transaction } = this
    for (const [productId, qtyChange] of this.qtyChangesByProductId) {
      const product = (await transaction.get(productBuckets.getKey(productId)))[productId]
      const [onHandThousandths = 0, , wasLow = 0] =
        (await transaction.get(stockBuckets.getKey(productId)))[productId] ?? []
      const isLow = product && isLowStock(product, onHandThousandths) ? 1 : 0
      if (isLow === wasLow) continue

      const level = await this.editLevel(productId)
      level[2] = isLow
      const totals = await transaction.edit(storeTotalsKey)
      totals.lowStockCount += isLow - wasLow
      const hasFallen = product && isLow && !isLowStock(product, onHandThousandths - qtyChange)
      if (hasFallen && (await transaction.get(isHistoryCompleteKey))) {
        transaction.events.push({
          type: 'stockBecameLow',
          productName: product.name,
          unit: product.unit,
          onHandThousandths,
        })
      }
    }
  }

  private async editLevel(productId: string): Promise<StockLevel> {
    const levels = await this.transaction.edit(stockBuckets.getKey(productId))
    return (levels[productId] ??= [0, 0, 0])
  }
}

export async function putStockMovement(
  transaction: Transaction,
  stockChanges: StockChanges,
  movement: StockMovement,
): Promise<void> {
  const { id, productId, businessDate, at, reason, qtyThousandths } = movement
  if (await transaction.get(getStockMovementKey(id))) return
  transaction.set(getStockMovementKey(id), movement)
  await putRow(transaction, stockMovementIds, { partition: getMonth(businessDate) }, id)
  await stockChanges.addMovement(productId, businessDate, [id, at, reason, qtyThousandths])
}
