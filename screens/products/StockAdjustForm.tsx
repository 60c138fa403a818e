// The second step of Stock Adjust: the reason and the quantity for one product.

import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ErrorBanner, IncompleteHistoryBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { PickerField, SegmentedField } from '../../components/form/ChoiceFields'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { FormField } from '../../components/form/FormField'
import { QuantityField } from '../../components/form/NumberFields'
import { TextField } from '../../components/form/TextField'
import { Screen } from '../../components/Screen'
import { useShowToast } from '../../components/Toast'
import { adjustStock } from '../../lib/commands/stock'
import type { ProductView } from '../../lib/database/queries/products'
import { quantitySchema } from '../../lib/domain/fields'
import { STOCK_ADJUSTMENT_REASONS, stockMovementSchema } from '../../lib/domain/product'
import { calculateStockChange } from '../../lib/domain/stockAdjustment'
import { quantityTextSchema } from '../../lib/domain/textFields'
import { useFormatter, useHasOwnerRole } from '../../lib/hooks/storeSession'
import { useCommand, useNewRecordId } from '../../lib/hooks/useCommand'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { StockAdjustResult } from './StockAdjustResult'
import { useStockAdjustLabel } from './useStockAdjustLabel'

type StockAdjustFormProps = { view: ProductView; onChangeProduct: () => void; onSaved: () => void }

const enteredQuantitySchema = quantityTextSchema.pipe(quantitySchema)
const formSchema = z
  .object({
    reason: stockMovementSchema.shape.reason,
    quantity: enteredQuantitySchema,
    note: stockMovementSchema.shape.note,
  })
  .refine(({ reason, quantity }) => reason === 'count' || quantity !== 0, {
    path: ['quantity'],
    error: 'quantityZero',
  })

export function StockAdjustForm({
  view: liveView,
  onChangeProduct,
  onSaved,
}: StockAdjustFormProps) {
  const { t } = useTranslation()
  const { formatQuantity } = useFormatter()
  const showToast = useShowToast()
  const title = useStockAdjustLabel()
  const hasOwnerRole = useHasOwnerRole()
  const isHistoryComplete = useIsHistoryComplete()
  const movementId = useNewRecordId()
  const adjustment = useCommand(adjustStock)
  // Once saved, the live quantity includes the change, so the screen keeps the earlier one.
  const [savedView, setSavedView] = useState<ProductView | null>(null)
  const view = savedView ?? liveView
  const { product, onHandThousandths } = view

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: 'receive' as const, quantity: '', note: '' },
  })
  const [reason, quantityText, noteText] = useWatch({
    control,
    name: ['reason', 'quantity', 'note'],
  })
  const { data: enteredQuantity } = enteredQuantitySchema.safeParse(quantityText)
  const changeThousandths =
    enteredQuantity === undefined
      ? 0
      : calculateStockChange(reason, enteredQuantity, onHandThousandths)

  const submitAdjustment = handleSubmit(({ note }) => {
    const onSuccess = () => {
      const quantity = formatQuantity(onHandThousandths + changeThousandths, product.unit)
      showToast(t('products.adjust.saved', { name: product.name, quantity }))
      setSavedView(view)
    }
    // A count that equals the recorded quantity needs no movement.
    if (changeThousandths === 0) return onSuccess()
    adjustment.mutate(
      { id: movementId, productId: product.id, reason, qtyThousandths: changeThousandths, note },
      { onSuccess },
    )
  })

  const reasonOptions = STOCK_ADJUSTMENT_REASONS.filter(
    (value) => value !== 'count' || isHistoryComplete,
  ).map((value) => ({ value, label: t(`common.movementReason.${value}`) }))
  const footer = (
    <>
      <StockAdjustResult view={view} changeThousandths={changeThousandths} />
      <ErrorBanner error={adjustment.error} />
      <Button
        label={t('common.save')}
        isLoading={adjustment.isPending}
        onPress={submitAdjustment}
      />
    </>
  )
  return (
    <Screen title={title} footer={footer}>
      <IncompleteHistoryBanner />
      <Card>
        <PickerField
          label={t('products.adjust.product')}
          text={product.name}
          hint={t('products.adjust.current', {
            quantity: formatQuantity(onHandThousandths, product.unit),
          })}
          onPress={onChangeProduct}
        />
        {hasOwnerRole && (
          <FormField control={control} name="reason">
            {(field) => (
              <SegmentedField
                {...field}
                label={t('products.adjust.reason')}
                options={reasonOptions}
              />
            )}
          </FormField>
        )}
        <FormField control={control} name="quantity">
          {(field) => (
            <QuantityField
              {...field}
              label={t(`products.adjust.quantity.${reason}`)}
              suffix={product.unit}
              autoFocus
            />
          )}
        </FormField>
        <FormField control={control} name="note">
          {(field) => <TextField {...field} label={t('common.note')} isOptional />}
        </FormField>
      </Card>
      <DiscardGuard
        isDirty={quantityText !== '' || noteText !== ''}
        isSaved={savedView !== null}
        onSaved={onSaved}
      />
    </Screen>
  )
}
