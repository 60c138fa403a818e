// Saves the cart as a draft, with an optional label.

import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { Sheet } from '../../components/Sheet'
import { saveDraft } from '../../lib/commands/drafts'
import { draftSchema, type Cart } from '../../lib/domain/cart'
import { useDraft } from '../../lib/hooks/drafts'
import { useCommand } from '../../lib/hooks/useCommand'

const labelFormSchema = draftSchema.pick({ label: true })

type SaveDraftSheetProps = {
  cart: Cart
  title: string
  message?: string
  saveLabel: string
  /** A further button under the save button. */
  secondaryAction?: ReactNode
  onSaved: () => void
  onClose: () => void
}

export function SaveDraftSheet({
  cart,
  title,
  message,
  saveLabel,
  secondaryAction,
  onSaved,
  onClose,
}: SaveDraftSheetProps) {
  const { t } = useTranslation()
  const { mutate, isPending, error } = useCommand(saveDraft)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: useDraft(cart.draftId)?.label ?? '' },
  })
  const submitDraft = handleSubmit(({ label }) => mutate({ cart, label }, { onSuccess: onSaved }))
  const footer = (
    <>
      <Button label={saveLabel} isLoading={isPending} onPress={submitDraft} />
      {secondaryAction}
    </>
  )
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message !== undefined && <AppText tone="secondary">{message}</AppText>}
      <FormField control={control} name="label">
        {(field) => (
          <TextField
            {...field}
            label={t('sales.drafts.label')}
            isOptional
            placeholder={t('sales.drafts.labelPlaceholder')}
            onSubmitEditing={() => submitDraft()}
          />
        )}
      </FormField>
      <ErrorBanner error={error} />
    </Sheet>
  )
}
