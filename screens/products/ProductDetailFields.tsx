// The product form's name, price and tax fields.

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { SegmentedField, SwitchField } from '../../components/form/ChoiceFields'
import { FieldRow } from '../../components/form/FieldFrame'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { TextField } from '../../components/form/TextField'
import { useTaxCategoryOptions } from '../../components/form/useEnumOptions'
import type { ProductFieldsProps } from './productForm'

export function ProductDetailFields({ control, isReadOnly }: ProductFieldsProps) {
  const { t } = useTranslation()
  const taxCategoryOptions = useTaxCategoryOptions()
  const asksForPrice = useWatch({ control, name: 'asksForPrice' })
  return (
    <Card>
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('products.edit.name')} readOnly={isReadOnly} />}
      </FormField>
      {!asksForPrice && (
        <FormField control={control} name="price">
          {(field) => (
            <MoneyField
              {...field}
              label={t('products.edit.price')}
              hint={t('products.edit.priceHint')}
              readOnly={isReadOnly}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="asksForPrice">
        {(field) => (
          <SwitchField {...field} label={t('products.edit.asksForPrice')} disabled={isReadOnly} />
        )}
      </FormField>
      <FieldRow
        left={
          <FormField control={control} name="cost">
            {(field) => (
              <MoneyField {...field} label={t('products.edit.cost')} readOnly={isReadOnly} />
            )}
          </FormField>
        }
        right={
          <FormField control={control} name="unit">
            {(field) => (
              <TextField
                {...field}
                label={t('products.edit.unit')}
                placeholder={isReadOnly ? undefined : t('products.edit.unitPlaceholder')}
                autoCapitalize="none"
                readOnly={isReadOnly}
              />
            )}
          </FormField>
        }
      />
      <FormField control={control} name="taxCategory">
        {(field) => (
          <SegmentedField
            {...field}
            label={t('products.edit.taxCategory')}
            options={taxCategoryOptions}
            disabled={isReadOnly}
          />
        )}
      </FormField>
    </Card>
  )
}
