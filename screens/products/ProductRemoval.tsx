// Deletes a product, or archives one that has been sold, or restores an archived one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { useShowToast } from '../../components/Toast'
import { deleteProduct, setProductArchived } from '../../lib/commands/products'
import type { ProductView } from '../../lib/database/queries/products'
import { useCommand } from '../../lib/hooks/useCommand'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'

type ProductRemovalProps = { view: ProductView; onRemoved: () => void }

export function ProductRemoval({ view: { product, hasSales }, onRemoved }: ProductRemovalProps) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const isHistoryComplete = useIsHistoryComplete()
  const deletion = useCommand(deleteProduct)
  const archiving = useCommand(setProductArchived)
  const [isConfirming, setIsConfirming] = useState(false)
  const { id: productId, name, archived } = product

  // Until the history is complete, a product without sales may still turn out to have some.
  const removalKind = hasSales || !isHistoryComplete ? 'archive' : 'delete'
  const removal = removalKind === 'delete' ? deletion : archiving

  const removeProduct = () => {
    const onSuccess = () => {
      setIsConfirming(false)
      showToast(t(`products.${removalKind}.done`, { name }))
      onRemoved()
    }
    if (removalKind === 'delete') deletion.mutate(productId, { onSuccess })
    else archiving.mutate({ productId, archived: true }, { onSuccess })
  }
  const restoreProduct = () =>
    archiving.mutate(
      { productId, archived: false },
      { onSuccess: () => showToast(t('products.edit.restored', { name })) },
    )

  return (
    <>
      {archived && (
        <>
          <ErrorBanner error={archiving.error} />
          <Button
            variant="outlined"
            icon="restore"
            label={t('products.edit.restore')}
            isLoading={archiving.isPending}
            onPress={restoreProduct}
          />
        </>
      )}
      {(!archived || removalKind === 'delete') && (
        <Button
          variant="dangerOutlined"
          icon={removalKind === 'delete' ? 'trash-can-outline' : 'archive-outline'}
          label={t(`products.${removalKind}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t(`products.${removalKind}.title`, { name })}
          message={t(`products.${removalKind}.message`)}
          confirmLabel={t(`products.${removalKind}.confirm`)}
          isDestructive
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={removeProduct}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
