// The name and phone fields of the customer form.

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { normalizeSearchText } from '../../lib/domain/searchText'
import { useCustomers } from '../../lib/hooks/customers'
import type { CustomerFormControl } from './useCustomerForm'

type CustomerFieldsProps = { control: CustomerFormControl; isNew: boolean }

function useIsNameInUse(name: string): boolean {
  const { data: views = [] } = useCustomers()
  const searchText = normalizeSearchText(name)
  return views.some(
    (view) =>
      view.searchText.startsWith(searchText) &&
      normalizeSearchText(view.customer.name) === searchText,
  )
}

export function CustomerFields({ control, isNew }: CustomerFieldsProps) {
  const { t } = useTranslation()
  const isNameInUse = useIsNameInUse(useWatch({ control, name: 'name' }))
  return (
    <>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('customers.form.name')}
            hint={isNew && isNameInUse ? t('customers.form.duplicateName') : undefined}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={isNew}
          />
        )}
      </FormField>
      <FormField control={control} name="phone">
        {(field) => (
          <TextField {...field} label={t('customers.form.phone')} isOptional inputMode="tel" />
        )}
      </FormField>
    </>
  )
}
