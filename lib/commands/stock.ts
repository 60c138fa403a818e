// Adjusts stock by appending movements.

import { readProduct } from '../database/queries/products'
import { getStockMovementKey } from '../database/tables'
import type { StockMovement } from '../domain/product'
import { RuleError } from '../domain/ruleError'
import type { CommandContext } from './context'
import { assertHistoryComplete, assertOwnerRole, requireRecord } from './guards'
import { runCommand, saveChange, type CommandScope, type WritableRecord } from './runCommand'

/** `qtyThousandths` is signed. `id` is created when the form opens, so that saving twice adjusts once. */
export type StockAdjustment = Pick<
  StockMovement,
  'id' | 'productId' | 'reason' | 'qtyThousandths' | 'note'
>

export function buildStockMovement(
  scope: CommandScope,
  adjustment: StockAdjustment,
): WritableRecord {
  if (adjustment.reason !== 'receive') assertOwnerRole(scope, `a ${adjustment.reason} movement`)
  return {
    entity: 'stockMovement',
    record: { ...scope.authorFields, ...adjustment, at: scope.now, businessDate: scope.today },
  }
}

export function adjustStock(context: CommandContext, adjustment: StockAdjustment): Promise<void> {
  return runCommand(context, async (scope) => {
    const { transaction } = scope
    const { id, productId, reason } = adjustment
    if (await transaction.get(getStockMovementKey(id))) return
    const { product } = requireRecord(
      await readProduct(transaction, productId),
      `product ${productId}`,
    )
    if (!product.tracksStock)
      throw new RuleError('stockNotTracked', `product ${productId} has tracksStock false`)
    if (reason === 'count') await assertHistoryComplete(transaction, 'a stock count')
    await saveChange(scope, [buildStockMovement(scope, adjustment)])
  })
}
