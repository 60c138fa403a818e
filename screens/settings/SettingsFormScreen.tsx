// A screen whose form changes some of the store's settings.

import type { ReactNode } from 'react'
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { FormErrorSummary } from '../../components/form/FormErrorSummary'
import { Screen } from '../../components/Screen'
import { updateStoreSettings } from '../../lib/commands/storeSettings'
import type { StoreSettings } from '../../lib/domain/store'
import { useCommand } from '../../lib/hooks/useCommand'

type SettingsFormScreenProps<Values extends FieldValues, Output> = {
  title: string
  form: UseFormReturn<Values, unknown, Output>
  toChanges: (output: Output) => Partial<StoreSettings>
  children: ReactNode
}

export function SettingsFormScreen<Values extends FieldValues, Output>({
  title,
  form,
  toChanges,
  children,
}: SettingsFormScreenProps<Values, Output>) {
  const { t } = useTranslation()
  const { errors, isDirty } = useFormState({ control: form.control })
  const update = useCommand(updateStoreSettings)
  const footer = (
    <>
      <FormErrorSummary errors={errors} />
      <ErrorBanner error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        onPress={form.handleSubmit((output) => update.mutate(toChanges(output)))}
      />
    </>
  )
  return (
    <Screen title={title} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardGuard isDirty={isDirty} isSaved={update.isSuccess} />
    </Screen>
  )
}
