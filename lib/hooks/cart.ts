// The cart of New Sale: restored from storage, edited in memory, and stored after each edit.

import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { storeCart } from '../commands/drafts'
import { readStoredCart } from '../database/queries/drafts'
import { getYear } from '../domain/businessDate'
import {
  calculateCartTotals,
  createCartFromDraft,
  createEmptyCart,
  type Cart,
  type Draft,
} from '../domain/cart'
import { createRandomId } from '../domain/randomText'
import { getLineTaxRates, getTaxYear } from '../domain/store'
import { useStore, useStoreSession } from './storeSession'
import { useNewRecordId } from './useCommand'
import { useToday } from './useToday'

/** Returns false, and leaves the cart unchanged, when `applyEdit` throws. */
export type EditCart = (applyEdit: (cart: Cart) => Cart) => boolean
export type CartEditor = ReturnType<typeof useCartEditor>

/**
 * Reads the stored cart once per mount. It gets a new `invoiceId`, because a restored backup can
 * hold the id of an invoice that has since been completed.
 */
export function useInitialCart() {
  const { database } = useStoreSession()
  const invoiceId = useNewRecordId()
  return useQuery({
    queryKey: ['initialCart', invoiceId],
    queryFn: async (): Promise<Cart> => {
      const storedCart = await database.read(readStoredCart)
      return storedCart ? { ...storedCart, invoiceId } : createEmptyCart(invoiceId)
    },
    gcTime: 0,
  })
}

export function useCartEditor(initialCart: Cart) {
  const session = useStoreSession()
  const [cart, setCart] = useState(initialCart)
  const [error, setError] = useState<unknown>(null)
  // One camera frame can cause several edits before the next render.
  const latestCart = useRef(initialCart)

  useEffect(() => {
    storeCart(session, cart).catch(setError)
  }, [session, cart])

  const editCart = useCallback<EditCart>((applyEdit) => {
    try {
      latestCart.current = applyEdit(latestCart.current)
    } catch (editError) {
      setError(editError)
      return false
    }
    setCart(latestCart.current)
    setError(null)
    return true
  }, [])

  const createInvoiceId = () => createRandomId(session.getRandomBytes)
  return {
    cart,
    /** The last edit that was rejected or could not be stored. */
    error,
    editCart,
    clearCart: () => editCart(() => createEmptyCart(createInvoiceId())),
    resumeDraft: (draft: Draft) => editCart(() => createCartFromDraft(draft, createInvoiceId())),
  }
}

export function useCartTotals({ lines, discount }: Pick<Cart, 'lines' | 'discount'>) {
  const store = useStore()
  const today = useToday()
  return useMemo(
    () => ({
      ...calculateCartTotals({ lines, discount }, getLineTaxRates(store, today)),
      isTaxIncluded: getTaxYear(store, getYear(today)).taxMethod === 'includedInPrice',
    }),
    [lines, discount, store, today],
  )
}
