// Bank Account: the account that VietQR codes pay into.

import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { EmptyState } from '../../components/EmptyState'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { Screen } from '../../components/Screen'
import { useShowToast } from '../../components/Toast'
import { updateStoreSettings } from '../../lib/commands/storeSettings'
import type { BankAccount } from '../../lib/domain/store'
import { bankAccountFormSchema, supportsVietQr } from '../../lib/domain/vietQr'
import { useHasOwnerRole, useStore } from '../../lib/hooks/storeSession'
import { useCommand } from '../../lib/hooks/useCommand'
import { BankAccountFields, BankAccountPreview } from './BankAccountFields'

const EMPTY_ACCOUNT: BankAccount = { bankBin: '', accountNumber: '', accountName: '' }

function RemoveAccountButton({ onRemove }: { onRemove: () => void }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const removeAccount = () => {
    setIsConfirming(false)
    onRemove()
  }
  return (
    <>
      <Button
        variant="dangerOutlined"
        label={t('bankTransfer.account.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('bankTransfer.account.removeTitle')}
          message={t('bankTransfer.account.removeMessage')}
          confirmLabel={t('bankTransfer.account.removeConfirm')}
          isDestructive
          onConfirm={removeAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

function BankAccountForm() {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const savedAccount = useStore().bankAccount
  const update = useCommand(updateStoreSettings)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bankAccountFormSchema),
    defaultValues: savedAccount ?? EMPTY_ACCOUNT,
  })
  const saveAccount = (bankAccount: BankAccount | null) => {
    const message = t(bankAccount ? 'bankTransfer.account.saved' : 'bankTransfer.account.removed')
    update.mutate({ bankAccount }, { onSuccess: () => showToast(message) })
  }

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        onPress={handleSubmit(saveAccount)}
      />
    </>
  )
  return (
    <Screen title={t('bankTransfer.account.title')} footer={footer}>
      <BankAccountFields control={control} />
      <BankAccountPreview control={control} />
      {savedAccount && <RemoveAccountButton onRemove={() => saveAccount(null)} />}
      <DiscardGuard isDirty={formState.isDirty} isSaved={update.isSuccess} />
    </Screen>
  )
}

export default function BankAccountScreen() {
  const { t } = useTranslation()
  const hasOwnerRole = useHasOwnerRole()
  const store = useStore()
  if (hasOwnerRole && supportsVietQr(store)) return <BankAccountForm />
  return (
    <Screen title={t('bankTransfer.account.title')}>
      <EmptyState
        icon="bank-outline"
        message={t(hasOwnerRole ? 'bankTransfer.account.vndOnly' : 'errors.rule.ownerOnly')}
      />
    </Screen>
  )
}
