// The product form's name, price and tax fields.

import { useRef } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { Card } from '../../components/Card'
import { SegmentedField, SwitchField } from '../../components/form/ChoiceFields'
import { FieldRow } from '../../components/form/FieldFrame'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { TextField } from '../../components/form/TextField'
import { useTaxCategoryOptions } from '../../components/form/useEnumOptions'
import type { ProductFieldsProps } from './productForm'

type ProductDetailFieldsProps = ProductFieldsProps & {
  autoFocusField?: 'name' | 'price'
  /** Called by the price keyboard's Done key. */
  onSubmitPrice?: () => void
}

export function ProductDetailFields({
  control,
  isReadOnly,
  autoFocusField,
  onSubmitPrice,
}: ProductDetailFieldsProps) {
  const { t } = useTranslation()
  const taxCategoryOptions = useTaxCategoryOptions()
  const asksForPrice = useWatch({ control, name: 'asksForPrice' })
  const priceInputRef = useRef<TextInput>(null)
  return (
    <Card>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('products.edit.name')}
            readOnly={isReadOnly}
            autoFocus={autoFocusField === 'name'}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => priceInputRef.current?.focus()}
          />
        )}
      </FormField>
      {!asksForPrice && (
        <FormField control={control} name="price">
          {(field) => (
            <MoneyField
              {...field}
              label={t('products.edit.price')}
              hint={t('products.edit.priceHint')}
              readOnly={isReadOnly}
              ref={priceInputRef}
              autoFocus={autoFocusField === 'price'}
              enterKeyHint="done"
              onSubmitEditing={onSubmitPrice}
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
