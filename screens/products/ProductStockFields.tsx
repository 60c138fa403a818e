// The product form's stock fields.

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Card, Section } from '../../components/Card'
import { SwitchField } from '../../components/form/ChoiceFields'
import { FormField } from '../../components/form/FormField'
import { QuantityField } from '../../components/form/NumberFields'
import { useHasOwnerRole } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import type { ProductFieldsProps } from './productForm'

export function ProductStockFields({
  control,
  isReadOnly,
  isNew,
}: ProductFieldsProps & { isNew: boolean }) {
  const { t } = useTranslation()
  const hasOwnerRole = useHasOwnerRole()
  const isHistoryComplete = useIsHistoryComplete()
  const tracksStock = useWatch({ control, name: 'tracksStock' })
  // Changing the quantity of an existing product is a stock count.
  const canChangeOnHand = isNew || (hasOwnerRole && isHistoryComplete)
  return (
    <Section title={t('products.edit.stock')}>
      <Card>
        <FormField control={control} name="tracksStock">
          {(field) => (
            <SwitchField
              {...field}
              label={t('products.edit.tracksStock')}
              hint={t('products.edit.tracksStockHint')}
              disabled={isReadOnly}
            />
          )}
        </FormField>
        {tracksStock && (
          <>
            <FormField control={control} name="onHand">
              {(field) => (
                <QuantityField
                  {...field}
                  label={t('products.onHand')}
                  placeholder="0"
                  readOnly={!canChangeOnHand}
                />
              )}
            </FormField>
            <FormField control={control} name="lowStockAt">
              {(field) => (
                <QuantityField
                  {...field}
                  label={t('products.edit.lowStockAt')}
                  placeholder={t('products.edit.lowStockAtPlaceholder')}
                  readOnly={isReadOnly}
                />
              )}
            </FormField>
          </>
        )}
        {tracksStock && !isNew && !isHistoryComplete && (
          <AppText variant="caption" tone="secondary">
            {t('products.edit.countWaits')}
          </AppText>
        )}
      </Card>
    </Section>
  )
}
