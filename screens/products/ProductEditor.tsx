// The form of a new or an existing product.

import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { FormErrorSummary } from '../../components/form/FormErrorSummary'
import { Screen } from '../../components/Screen'
import { useShowToast } from '../../components/Toast'
import { canEditRecord } from '../../lib/commands/guards'
import { saveProduct } from '../../lib/commands/products'
import type { ProductView } from '../../lib/database/queries/products'
import { useFormatter, useStore, useStoreSession } from '../../lib/hooks/storeSession'
import { useCommand, useNewRecordId } from '../../lib/hooks/useCommand'
import type { ScreenProps } from '../../navigation/paramList'
import { useRequestAlertPermission } from './LowStockAlerts'
import { ProductCodeFields } from './ProductCodeFields'
import { ProductDetailFields } from './ProductDetailFields'
import {
  createNewProductValues,
  createProductFormSchema,
  toProductFormValues,
  type ProductFormOutput,
} from './productForm'
import { ProductOverview } from './ProductOverview'
import { ProductRemoval } from './ProductRemoval'
import { ProductStockFields } from './ProductStockFields'

/** `view` is null for a new product. */
type ProductEditorProps = ScreenProps<'ProductEdit'> & { view: ProductView | null }

export function ProductEditor({ view, navigation, route: { params = {} } }: ProductEditorProps) {
  const { t } = useTranslation()
  const session = useStoreSession()
  const { currency, category } = useStore()
  const formatter = useFormatter()
  const showToast = useShowToast()
  const requestAlertPermission = useRequestAlertPermission()
  const newProductId = useNewRecordId()
  const saving = useCommand(saveProduct)
  const [isRemoved, setIsRemoved] = useState(false)

  const productId = view?.product.id ?? newProductId
  const isReadOnly = view !== null && !canEditRecord(session, view.product)
  const allowsNegativeStock = view !== null || session.role === 'owner'
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProductFormSchema(currency, { allowsNegativeStock })),
    // Untouched fields follow the database, which a sale or Stock Adjust can change meanwhile.
    values: view ? toProductFormValues(view, formatter) : createNewProductValues(category, params),
    resetOptions: { keepDirtyValues: true },
  })
  const { dirtyFields, errors } = formState

  const submitProduct = ({ input, onHandThousandths }: ProductFormOutput) =>
    saving.mutate(
      {
        id: productId,
        input,
        onHandThousandths: dirtyFields.onHand ? onHandThousandths : undefined,
      },
      {
        onSuccess: () => {
          if (!params.returnsToSale) showToast(t('products.edit.saved', { name: input.name }))
          if (input.lowStockAtThousandths > 0) void requestAlertPermission()
        },
      },
    )
  const submitForm = handleSubmit(submitProduct)

  const firstEmptyField = params.name ? 'price' : 'name'
  const newTitle = params.returnsToSale ? 'products.edit.createTitle' : 'products.edit.newTitle'
  const footer = !isReadOnly && (
    <>
      <FormErrorSummary errors={errors} />
      <ErrorBanner error={saving.error} />
      <Button
        label={t('common.save')}
        isLoading={saving.isPending || saving.isSuccess}
        onPress={submitForm}
      />
    </>
  )
  return (
    <Screen title={t(view ? 'products.edit.title' : newTitle)} footer={footer}>
      {view && <ProductOverview view={view} isReadOnly={isReadOnly} />}
      {params.barcode && !dirtyFields.barcode ? (
        <Banner
          icon="barcode"
          message={t('products.edit.newBarcode', { barcode: params.barcode })}
        />
      ) : null}
      <ProductDetailFields
        control={control}
        isReadOnly={isReadOnly}
        autoFocusField={view ? undefined : firstEmptyField}
        onSubmitPrice={params.returnsToSale ? submitForm : undefined}
      />
      <ProductStockFields control={control} isReadOnly={isReadOnly} isNew={!view} />
      <ProductCodeFields control={control} isReadOnly={isReadOnly} productId={productId} />
      {view && !isReadOnly && <ProductRemoval view={view} onRemoved={() => setIsRemoved(true)} />}
      <DiscardGuard
        isDirty={Object.keys(dirtyFields).length > 0}
        isSaved={saving.isSuccess || isRemoved}
        onSaved={
          params.returnsToSale
            ? () => navigation.popTo('NewSale', { addProductId: productId })
            : undefined
        }
      />
    </Screen>
  )
}
