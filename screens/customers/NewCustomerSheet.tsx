// Creates a customer without leaving the current screen.

import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import type { CustomerInput } from '../../lib/domain/customer'
import { CustomerFields } from './CustomerFields'
import { useCustomerForm } from './useCustomerForm'

type NewCustomerSheetProps = {
  /** Prefills the phone field if it is a phone number, and the name field otherwise. */
  searchQuery: string
  onSaved: (customerId: string) => void
  onClose: () => void
}

const PHONE_NUMBER_PATTERN = /^\+?[\d .()-]+$/

function toInitialInput(text: string): CustomerInput {
  return PHONE_NUMBER_PATTERN.test(text) ? { name: '', phone: text } : { name: text, phone: '' }
}

export function NewCustomerSheet({ searchQuery, onSaved, onClose }: NewCustomerSheetProps) {
  const { t } = useTranslation()
  const { control, save, submit } = useCustomerForm({
    initialInput: toInitialInput(searchQuery.trim()),
    onSaved,
  })
  return (
    <Sheet
      title={t('customers.form.newTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('customers.picker.saveAndPick')}
          isLoading={save.isPending}
          onPress={submit}
        />
      }
    >
      <CustomerFields control={control} isNew />
      <ErrorBanner error={save.error} />
    </Sheet>
  )
}
