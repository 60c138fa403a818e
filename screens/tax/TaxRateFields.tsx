// The tax rate of each category, for a form that has `taxRates`.

import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '../../components/form/FormField'
import { PercentField } from '../../components/form/NumberFields'
import { TAX_CATEGORIES } from '../../lib/domain/fields'
import { FieldGroup } from './TaxFields'
import type { TaxRateTexts } from './taxForms'

export function TaxRateFields({ hint }: { hint: string }) {
  const { t } = useTranslation()
  const { control } = useFormContext<{ taxRates: TaxRateTexts }>()
  return (
    <FieldGroup name="taxRates" title={t('settings.tax.rates')} hint={hint}>
      {TAX_CATEGORIES.map((category) => (
        <FormField key={category} control={control} name={`taxRates.${category}`}>
          {(field) => <PercentField {...field} label={t(`common.taxCategory.${category}`)} />}
        </FormField>
      ))}
    </FieldGroup>
  )
}
