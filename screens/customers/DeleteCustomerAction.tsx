// Deletes a customer after asking, or says why the customer cannot be deleted.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { useShowToast } from '../../components/Toast'
import { deleteCustomer } from '../../lib/commands/customers'
import type { CustomerView } from '../../lib/database/queries/customers'
import { useCommand } from '../../lib/hooks/useCommand'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'

type DeleteCustomerActionProps = { view: CustomerView; onDeleted: () => void }

export function DeleteCustomerAction({ view, onDeleted }: DeleteCustomerActionProps) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const isHistoryComplete = useIsHistoryComplete()
  const command = useCommand(deleteCustomer)
  const [isConfirming, setIsConfirming] = useState(false)
  const { customer, balanceDue, refundDue } = view
  const hasBalance = balanceDue > 0 || refundDue > 0
  const isBlocked = hasBalance || !isHistoryComplete

  const finishDeletion = () => {
    setIsConfirming(false)
    showToast(t('customers.deletion.done'))
    onDeleted()
  }

  return (
    <>
      <Button
        variant="dangerOutlined"
        icon="trash-can-outline"
        label={t('customers.deletion.action')}
        disabled={isBlocked}
        onPress={() => setIsConfirming(true)}
      />
      {isBlocked && (
        <AppText variant="caption" tone="secondary" align="center">
          {t(`customers.deletion.${hasBalance ? 'blockedByBalance' : 'blockedByDownload'}`)}
        </AppText>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('customers.deletion.title', { name: customer.name })}
          message={t('customers.deletion.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          isLoading={command.isPending}
          error={command.error}
          onConfirm={() => command.mutate(customer.id, { onSuccess: finishDeletion })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
