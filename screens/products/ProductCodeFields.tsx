// The product form's barcode and SKU, each with a warning when another product uses the code.

import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Card, Section } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { TextField, type TextFieldProps } from '../../components/form/TextField'
import { findProductsByCode, useActiveProducts } from '../../lib/hooks/catalog'
import type { ProductFieldsProps } from './productForm'
import { ScanButton } from './ScanButton'

function CodeField({ productId, ...fieldProps }: TextFieldProps & { productId: string }) {
  const { t } = useTranslation()
  const { data: items } = useActiveProducts()
  const code = useDeferredValue(fieldProps.value)
  const otherProduct = useMemo(
    () => findProductsByCode(items ?? [], code).find(({ id }) => id !== productId),
    [items, code, productId],
  )
  return (
    <>
      <TextField {...fieldProps} autoCapitalize="characters" autoCorrect={false} />
      {otherProduct && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('products.edit.codeInUse', { name: otherProduct.name })}
        />
      )}
    </>
  )
}

export function ProductCodeFields({
  control,
  isReadOnly,
  productId,
}: ProductFieldsProps & { productId: string }) {
  const { t } = useTranslation()
  return (
    <Section title={t('products.edit.codes')}>
      <Card>
        <FormField control={control} name="barcode">
          {(field) => (
            <CodeField
              {...field}
              productId={productId}
              label={t('products.edit.barcode')}
              readOnly={isReadOnly}
              trailing={!isReadOnly && <ScanButton onCode={field.onChange} />}
            />
          )}
        </FormField>
        <FormField control={control} name="sku">
          {(field) => (
            <CodeField
              {...field}
              productId={productId}
              label={t('products.edit.sku')}
              readOnly={isReadOnly}
            />
          )}
        </FormField>
      </Card>
    </Section>
  )
}
