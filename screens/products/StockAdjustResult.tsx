// The effect of an adjustment. It sits in the dock, so that it stays in view above the keyboard.

import { useTranslation } from 'react-i18next'
import { AmountRow, TotalRow } from '../../components/AmountRow'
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
    <>
      <AmountRow
        label={t('products.adjust.change')}
        value={formatQuantityChange(formatter, changeThousandths, unit)}
        tone={changeThousandths > 0 ? 'success' : 'primary'}
      />
      <TotalRow
        label={t('products.adjust.result')}
        value={formatter.formatQuantity(resultThousandths, unit)}
        tone={resultThousandths < 0 ? 'error' : 'primary'}
        hasRule={false}
      />
    </>
  )
}
