// What an existing product shows above its form: its notices and the links to its stock.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Banner, IncompleteHistoryBanner } from '../../components/Banner'
import { RowCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import type { ProductView } from '../../lib/database/queries/products'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useStockAdjustLabel } from './useStockAdjustLabel'

export function ProductOverview({ view, isReadOnly }: { view: ProductView; isReadOnly: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatQuantity } = useFormatter()
  const adjustLabel = useStockAdjustLabel()
  const { id: productId, archived, tracksStock, unit } = view.product
  const quantity = formatQuantity(view.onHandThousandths, unit)
  return (
    <>
      {isReadOnly && <Banner icon="lock-outline" message={t('products.edit.readOnly')} />}
      {archived && <Banner icon="archive-outline" message={t('products.edit.isArchived')} />}
      {tracksStock && <IncompleteHistoryBanner />}
      {view.isLow && (
        <Banner
          tone="warning"
          icon="package-variant"
          message={t('products.edit.isLow', { quantity })}
        />
      )}
      {tracksStock && (
        <RowCard>
          {!archived && (
            <ListRow
              icon="plus-minus-variant"
              title={adjustLabel}
              subtitle={t('products.inStock', { quantity })}
              hasChevron
              onPress={() => navigation.navigate('StockAdjust', { productId })}
            />
          )}
          <ListRow
            icon="history"
            title={t('products.history.title')}
            hasChevron
            onPress={() => navigation.navigate('StockHistory', { productId })}
          />
        </RowCard>
      )}
    </>
  )
}
