// Turns a tapped product or an entered code into a cart line, or into a question for the seller.

import { useCallback, useState } from 'react'
import type { CatalogItem } from '../../lib/database/queries/products'
import { addProductUnit } from '../../lib/domain/cartEdits'
import type { Product } from '../../lib/domain/product'
import type { EditCart } from '../../lib/hooks/cart'
import { findProductsByCode } from '../../lib/hooks/catalog'
import { useDevice } from '../../lib/services'

export type AddedUnit = { product: Product; unitPrice: number }
export type ProductEntry = ReturnType<typeof useProductEntry>

export function useProductEntry(items: readonly CatalogItem[], editCart: EditCart) {
  const { haptics } = useDevice()
  const [lastAdded, setLastAdded] = useState<AddedUnit | null>(null)
  const [unknownCode, setUnknownCode] = useState<string | null>(null)
  const [productToPrice, setProductToPrice] = useState<Product | null>(null)
  const [productChoices, setProductChoices] = useState<Product[] | null>(null)

  const addAtPrice = useCallback(
    (product: Product, unitPrice: number) => {
      setUnknownCode(null)
      if (editCart((cart) => addProductUnit(cart, product, unitPrice))) {
        setLastAdded({ product, unitPrice })
        haptics.playTap()
      } else {
        haptics.playWarning()
      }
    },
    [editCart, haptics],
  )

  const addProduct = useCallback(
    (product: Product) => {
      if (product.price === null) setProductToPrice(product)
      else addAtPrice(product, product.price)
    },
    [addAtPrice],
  )

  const enterCode = (code: string) => {
    // The camera keeps running under an open question.
    if (productToPrice || productChoices) return
    const products = findProductsByCode(items, code)
    if (products.length > 1) {
      setProductChoices(products)
      haptics.playWarning()
    } else if (products[0]) {
      addProduct(products[0])
    } else {
      setUnknownCode(code.trim())
      haptics.playWarning()
    }
  }

  return {
    lastAdded,
    unknownCode,
    productToPrice,
    productChoices,
    addAtPrice,
    addProduct,
    enterCode,
    dismissUnknownCode: () => setUnknownCode(null),
    dismissPricePrompt: () => setProductToPrice(null),
    dismissProductChoices: () => setProductChoices(null),
  }
}
