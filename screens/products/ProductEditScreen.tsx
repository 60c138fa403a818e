// Creates or edits a product.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import type { ProductView } from '../../lib/database/queries/products'
import { useProduct } from '../../lib/hooks/catalog'
import type { ScreenProps } from '../../navigation/paramList'
import { ProductEditor } from './ProductEditor'

function ExistingProductEditor({
  productId,
  ...screenProps
}: ScreenProps<'ProductEdit'> & { productId: string }) {
  const { t } = useTranslation()
  const query = useProduct(productId)
  // The form outlives the product's deletion, so that it can leave the screen and keeps any edits.
  const [lastView, setLastView] = useState<ProductView | null>(null)
  if (query.data && query.data !== lastView) setLastView(query.data)

  if (lastView) return <ProductEditor {...screenProps} view={lastView} />
  return (
    <Screen title={t('products.edit.title')}>
      <QueryContent query={query}>
        {() => <EmptyState icon="tag-off-outline" message={t('products.notFound')} />}
      </QueryContent>
    </Screen>
  )
}

export default function ProductEditScreen(screenProps: ScreenProps<'ProductEdit'>) {
  const productId = screenProps.route.params?.productId
  return productId === undefined ? (
    <ProductEditor {...screenProps} view={null} />
  ) : (
    <ExistingProductEditor key={productId} {...screenProps} productId={productId} />
  )
}
