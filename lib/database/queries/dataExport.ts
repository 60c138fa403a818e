// The reads that only the data export needs.

import type { Product } from '../../domain/product'
import {
  expenseIds,
  openingBalanceIds,
  paymentLog,
  productBuckets,
  salesMonthsKey,
  stockMovementIds,
} from '../tables'
import { listPartitions } from '../timeline'
import type { Reader } from '../transaction'

/** Returns the months that have a dated record of any kind, oldest first. */
export async function readRecordMonths(reader: Reader): Promise<string[]> {
  const months = new Set([
    ...(await reader.get(salesMonthsKey)),
    ...(await listPartitions(reader, openingBalanceIds)),
    ...(await listPartitions(reader, paymentLog)),
    ...(await listPartitions(reader, stockMovementIds)),
    ...(await listPartitions(reader, expenseIds)),
  ])
  return [...months].sort()
}

/** Maps ids to products, deleted ones included. */
export async function readProductsById(reader: Reader): Promise<Map<string, Product>> {
  const buckets = await reader.getMany(productBuckets.listKeys())
  return new Map(buckets.flatMap((bucket) => Object.entries(bucket)))
}
