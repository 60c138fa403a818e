// Asks before an action that is hard to undo.

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from './AppText'
import { ErrorBanner } from './Banner'
import { Button, ButtonRow } from './Button'
import { Sheet } from './Sheet'

type ConfirmSheetProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  isConfirmDisabled?: boolean
  error?: unknown
  onConfirm: () => void
  onClose: () => void
  children?: ReactNode
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation()
  const footer = (
    <ButtonRow>
      <Button
        flex={1}
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
      <Button
        flex={1}
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </ButtonRow>
  )
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText tone="secondary">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  )
}
