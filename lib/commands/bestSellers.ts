// Fixes the day's order of best sellers, so that the sale grid does not move while it is in use.

import { readIsHistoryComplete } from '../database/queries/store'
import { readProductSales } from '../database/queries/summaries'
import { bestSellersKey } from '../database/tables'
import { addDays } from '../domain/businessDate'
import { compareText } from '../domain/searchText'
import type { CommandContext } from './context'
import { runCommand } from './runCommand'

const RECENT_DAY_COUNT = 7
const BEST_SELLER_COUNT = 24

/** Returns the ids of the products sold most in the days before today, and keeps them for the day. */
export function pinBestSellers(context: CommandContext): Promise<string[]> {
  return runCommand(context, async ({ transaction, today }) => {
    const pinned = await transaction.get(bestSellersKey)
    if (pinned.date === today) return pinned.productIds
    const sales = await readProductSales(transaction, {
      from: addDays(today, -RECENT_DAY_COUNT),
      to: addDays(today, -1),
    })
    const productIds = sales
      .sort((a, b) => b.qtyThousandths - a.qtyThousandths || compareText(a.productId, b.productId))
      .slice(0, BEST_SELLER_COUNT)
      .map(({ productId }) => productId)
    if (await readIsHistoryComplete(transaction))
      transaction.set(bestSellersKey, { date: today, productIds })
    return productIds
  })
}
