// New Sale: pick products into a cart, choose the payment and complete the sale.

import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import type { CatalogItem } from '../../lib/database/queries/products'
import type { Cart } from '../../lib/domain/cart'
import { useCartEditor, useInitialCart } from '../../lib/hooks/cart'
import { useDraft } from '../../lib/hooks/drafts'
import { useSaleCatalog } from '../../lib/hooks/saleCatalog'
import type { ScreenProps } from '../../navigation/paramList'
import { CartPanel } from './CartPanel'
import { CheckoutDock } from './CheckoutDock'
import { DraftResumer } from './DraftResumer'
import { ProductBrowser } from './ProductBrowser'
import { ProductPrompts } from './ProductPrompts'
import { SaleActions } from './SaleActions'
import { useProductEntry, type ProductEntry } from './useProductEntry'

type NewSaleProps = ScreenProps<'NewSale'>
type SaleEditorProps = NewSaleProps & { initialCart: Cart; items: CatalogItem[] }

/** Adds the product of `route.params.addProductId` once the catalog lists it. */
function useAddCreatedProduct({ route, navigation, items }: SaleEditorProps, entry: ProductEntry) {
  const productId = route.params?.addProductId
  const addCreatedProduct = useEffectEvent((item: CatalogItem) => {
    navigation.setParams({ addProductId: undefined })
    entry.addProduct(item.product)
  })
  useEffect(() => {
    const item = productId && items.find(({ product }) => product.id === productId)
    if (item) addCreatedProduct(item)
  }, [items, productId])
}

function SaleEditor(props: SaleEditorProps) {
  const { route, navigation, initialCart, items } = props
  const { t } = useTranslation()
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible)
  const editor = useCartEditor(initialCart)
  const entry = useProductEntry(items, editor.editCart)
  const chosenDraft = useDraft(route.params?.draftId ?? null)
  useAddCreatedProduct(props, entry)
  const hasLines = editor.cart.lines.length > 0

  const dock = (
    <CheckoutDock
      // The part payment belongs to one sale, so the dock is remounted for the next.
      key={`${editor.cart.invoiceId}/${hasLines}`}
      editor={editor}
      isCompact={isKeyboardVisible}
      onCompleted={(invoiceId) =>
        navigation.replace('InvoiceDetail', { invoiceId, completedFrom: 'NewSale' })
      }
    />
  )
  return (
    <Screen title={t('sales.title')} layout="fill" actions={<SaleActions />} footer={dock}>
      {/* The key clears the search when the cart is saved as a draft, cleared or replaced. */}
      <ProductBrowser key={editor.cart.invoiceId} items={items} editor={editor} entry={entry} />
      {hasLines && (
        <CartPanel editor={editor} lastAdded={entry.lastAdded} isHidden={isKeyboardVisible} />
      )}
      <ProductPrompts entry={entry} />
      {chosenDraft && (
        <DraftResumer
          draft={chosenDraft}
          editor={editor}
          onFinished={() => navigation.setParams({ draftId: undefined })}
        />
      )}
    </Screen>
  )
}

export default function NewSaleScreen(props: NewSaleProps) {
  const { t } = useTranslation()
  const initialCart = useInitialCart()
  const catalog = useSaleCatalog()
  if (initialCart.data && catalog.data) {
    return <SaleEditor {...props} initialCart={initialCart.data} items={catalog.data} />
  }
  return (
    <Screen title={t('sales.title')} layout="fill">
      <QueryContent<unknown> query={initialCart.data ? catalog : initialCart}>
        {() => null}
      </QueryContent>
    </Screen>
  )
}
