// Records received, damaged or counted stock.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { useProduct } from '../../lib/hooks/catalog'
import type { ScreenProps } from '../../navigation/paramList'
import { StockAdjustForm } from './StockAdjustForm'
import { StockProductPicker } from './StockProductPicker'
import { useStockAdjustLabel } from './useStockAdjustLabel'

type ProductAdjustmentProps = {
  productId: string
  onChangeProduct: () => void
  onSaved: () => void
}

function ProductAdjustment({ productId, ...formProps }: ProductAdjustmentProps) {
  const { t } = useTranslation()
  const title = useStockAdjustLabel()
  const query = useProduct(productId)
  if (query.data) return <StockAdjustForm {...formProps} view={query.data} />
  const action = { label: t('products.adjust.chooseProduct'), onPress: formProps.onChangeProduct }
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState icon="tag-off-outline" message={t('products.notFound')} action={action} />
        )}
      </QueryContent>
    </Screen>
  )
}

export default function StockAdjustScreen({ navigation, route }: ScreenProps<'StockAdjust'>) {
  const title = useStockAdjustLabel()
  const initialProductId = route.params?.productId
  const [productId, setProductId] = useState(initialProductId)
  const showPicker = () => setProductId(undefined)

  if (productId === undefined) {
    return (
      <Screen title={title} layout="fill">
        <StockProductPicker onSelect={setProductId} />
      </Screen>
    )
  }
  // A delivery or a stocktake has many products, so saving returns to the picker that started it.
  return (
    <ProductAdjustment
      productId={productId}
      onChangeProduct={showPicker}
      onSaved={initialProductId === undefined ? showPicker : navigation.goBack}
    />
  )
}
