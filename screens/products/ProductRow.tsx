// One product of the catalog, with its price and its stock.

import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { ListRow } from '../../components/ListRow'
import type { StockView } from '../../lib/database/queries/products'
import type { ProductInput } from '../../lib/domain/product'
import { useFormatter } from '../../lib/hooks/storeSession'

type ProductRowProps = {
  product: ProductInput
  stock: Omit<StockView, 'hasSales'>
  onPress?: () => void
}

function StockLabel({ product, stock }: Omit<ProductRowProps, 'onPress'>) {
  const { t } = useTranslation()
  const quantity = useFormatter().formatQuantity(stock.onHandThousandths, product.unit)
  if (stock.isLow && stock.onHandThousandths === 0)
    return <Badge tone="warning" label={t('products.outOfStock')} />
  if (stock.isLow) return <Badge tone="warning" label={t('products.lowStock', { quantity })} />
  const label = t('products.inStock', { quantity })
  if (stock.onHandThousandths < 0) return <Badge tone="error" label={label} />
  return (
    <AppText variant="caption" tone="secondary" isNumeric>
      {label}
    </AppText>
  )
}

export function ProductRow({ product, stock, onPress }: ProductRowProps) {
  const { t } = useTranslation()
  const { formatPlainMoney } = useFormatter()
  const { name, sku, barcode, price, tracksStock } = product
  return (
    <ListRow
      title={name}
      subtitle={[sku, barcode].filter(Boolean).join(' · ')}
      value={price === null ? t('products.openPrice') : formatPlainMoney(price)}
      valueTone={price === null ? 'secondary' : 'primary'}
      trailing={tracksStock && <StockLabel product={product} stock={stock} />}
      onPress={onPress}
    />
  )
}
