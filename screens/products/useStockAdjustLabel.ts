// The name of Stock Adjust, which for staff only receives stock.

import { useTranslation } from 'react-i18next'
import { useHasOwnerRole } from '../../lib/hooks/storeSession'

export function useStockAdjustLabel(): string {
  const { t } = useTranslation()
  return t(useHasOwnerRole() ? 'products.adjust.title' : 'products.adjust.receiveTitle')
}
