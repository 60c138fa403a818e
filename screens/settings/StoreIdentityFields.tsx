// The store's name, tax ID and category, which Store Setup and Settings share.

import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField } from '../../components/form/ChoiceFields'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { useTaxCategoryOptions } from '../../components/form/useEnumOptions'
import type { StoreSettings } from '../../lib/domain/store'

export function StoreIdentityFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<Pick<StoreSettings, 'name' | 'taxId' | 'category'>>()
  const categoryOptions = useTaxCategoryOptions()
  return (
    <>
      <FormField control={control} name="name">
        {(field) => (
          <TextField {...field} label={t('settings.store.name')} autoCapitalize="words" />
        )}
      </FormField>
      <FormField control={control} name="taxId">
        {(field) => (
          <TextField {...field} label={t('settings.store.taxId')} isOptional autoCorrect={false} />
        )}
      </FormField>
      <FormField control={control} name="category">
        {(field) => (
          <SegmentedField
            {...field}
            label={t('settings.store.category')}
            options={categoryOptions}
          />
        )}
      </FormField>
    </>
  )
}
