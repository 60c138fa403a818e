import { buildProduct } from '../../testing/factories'
import { isCodeLike, moveBestSellersFirst } from './saleCatalog'

function orderIds(productIds, bestSellerIds) {
  const items = productIds.map((id) => ({ product: buildProduct({ id }) }))
  return moveBestSellersFirst(items, bestSellerIds).map(({ product }) => product.id)
}

it('puts best sellers first in their rank order', () => {
  expect(orderIds(['a', 'b', 'c', 'd'], ['d', 'b'])).toEqual(['d', 'b', 'a', 'c'])
})

it('skips a best seller that is no longer in the catalog', () => {
  expect(orderIds(['a'], ['archived'])).toEqual(['a'])
})

it.each(['8934563138165', 'SP-001', ' 12345678 '])('treats "%s" as a code', (text) => {
  expect(isCodeLike(text)).toBe(true)
})

it.each(['7up', 'bia 333', 'sữa180', ''])('does not treat "%s" as a code', (text) => {
  expect(isCodeLike(text)).toBe(false)
})
