// The order of products on the sale grid, and how its search text is interpreted.

import type { Product } from './product'

/** Moves the items of `productIds` to the front, in that order. The others keep their order. */
export function moveBestSellersFirst<Item extends { product: Product }>(
  items: readonly Item[],
  productIds: readonly string[],
): Item[] {
  const bestSellers = new Map<string, Item | null>(productIds.map((id) => [id, null]))
  const otherItems: Item[] = []
  for (const item of items) {
    if (bestSellers.has(item.product.id)) bestSellers.set(item.product.id, item)
    else otherItems.push(item)
  }
  return [...bestSellers.values()].filter((item) => item !== null).concat(otherItems)
}

/** True for one word of ASCII with at least three digits: a barcode or SKU, and not `7up`. */
export function isCodeLike(text: string): boolean {
  return /^[!-~]+$/.test(text.trim()) && text.replace(/\D/g, '').length >= 3
}
