// The on-hand quantity before and after an adjustment.

import { useTranslation } from 'react-i18next'
import { AmountRow, TotalRow } from '../../components/AmountRow'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import type { ProductView } from '../../lib/database/queries/products'
import { useFormatter } from '../../lib/hooks/storeSession'
import { formatQuantityChange } from './formatQuantityChange'

type StockAdjustResultProps = { view: ProductView; changeThousandths: number }

export function StockAdjustResult({ view, changeThousandths }: StockAdjustResultProps) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { unit } = view.product
  const resultThousandths = view.onHandThousandths + changeThousandths
  return (
    <Card variant="report">
      <AmountRow
        label={t('products.adjust.current')}
        value={formatter.formatQuantity(view.onHandThousandths, unit)}
      />
      <AmountRow
        label={t('products.adjust.change')}
        value={formatQuantityChange(formatter, changeThousandths, unit)}
        tone={changeThousandths > 0 ? 'success' : 'primary'}
      />
      <TotalRow
        label={t('products.adjust.result')}
        value={formatter.formatQuantity(resultThousandths, unit)}
      />
      {changeThousandths < 0 && resultThousandths < 0 && (
        <Banner tone="warning" icon="alert-outline" message={t('products.adjust.belowZero')} />
      )}
    </Card>
  )
}
