// The translated options of the domain's enumerations.

import { useTranslation } from 'react-i18next'
import { TAX_CATEGORIES, TENDER_METHODS } from '../../lib/domain/fields'

export function useTaxCategoryOptions() {
  const { t } = useTranslation()
  return TAX_CATEGORIES.map((value) => ({ value, label: t(`common.taxCategory.${value}`) }))
}

export function useTenderMethodOptions() {
  const { t } = useTranslation()
  return TENDER_METHODS.map((value) => ({ value, label: t(`common.paymentMethod.${value}`) }))
}
