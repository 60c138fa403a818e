// Reads products and stock levels.

import { readActiveProducts, readProduct, readStockLevels } from '../database/queries/products'
import { useDatabaseQuery } from './useDatabaseQuery'

export { findProductsByCode } from '../database/queries/products'

export function useActiveProducts() {
  return useDatabaseQuery(['activeProducts'], readActiveProducts)
}

export function useStockLevels() {
  return useDatabaseQuery(['stockLevels'], readStockLevels)
}

export function useProduct(productId: string) {
  return useDatabaseQuery(['product', productId], (reader) => readProduct(reader, productId))
}
