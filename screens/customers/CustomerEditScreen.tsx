// Adds a customer, with an optional opening balance, or edits or deletes one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DateField } from '../../components/form/ChoiceFields'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { Screen } from '../../components/Screen'
import { useShowToast } from '../../components/Toast'
import type { CustomerView } from '../../lib/database/queries/customers'
import { useCustomerAccount } from '../../lib/hooks/customers'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { CustomerFields } from './CustomerFields'
import { CustomerUnavailable } from './CustomerUnavailable'
import { DeleteCustomerAction } from './DeleteCustomerAction'
import { useCustomerForm } from './useCustomerForm'

type Navigation = ScreenProps<'CustomerEdit'>['navigation']

function NewCustomerForm() {
  const { t } = useTranslation()
  const today = useToday()
  const showToast = useShowToast()
  const { control, isDirty, save, submit } = useCustomerForm({
    initialInput: { name: '', phone: '' },
    onSaved: (_customerId, { name }) => showToast(t('customers.form.added', { name })),
  })
  return (
    <Screen
      title={t('customers.form.newTitle')}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={submit} />}
    >
      <ErrorBanner error={save.error} />
      <Card>
        <CustomerFields control={control} isNew />
      </Card>
      <Card>
        <FormField control={control} name="openingAmount">
          {(field) => (
            <MoneyField
              {...field}
              label={t('common.openingBalance')}
              hint={t('customers.openingBalance.hint')}
              isOptional
            />
          )}
        </FormField>
        <FormField control={control} name="openingDate">
          {(field) => (
            <DateField {...field} label={t('customers.openingBalance.date')} maximumDate={today} />
          )}
        </FormField>
      </Card>
      <DiscardGuard isDirty={isDirty} isSaved={save.isSuccess} />
    </Screen>
  )
}

function EditCustomerForm({ view, navigation }: { view: CustomerView; navigation: Navigation }) {
  const { t } = useTranslation()
  const [isDeleted, setIsDeleted] = useState(false)
  const { id, name, phone } = view.customer
  const { control, isDirty, save, submit } = useCustomerForm({
    customerId: id,
    initialInput: { name, phone },
  })
  return (
    <Screen
      title={t('customers.form.editTitle')}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={submit} />}
    >
      <ErrorBanner error={save.error} />
      <Card>
        <CustomerFields control={control} isNew={false} />
      </Card>
      <DeleteCustomerAction view={view} onDeleted={() => setIsDeleted(true)} />
      <DiscardGuard
        isDirty={isDirty}
        isSaved={save.isSuccess || isDeleted}
        // Deleting also leaves Customer Detail, which is under this screen.
        onSaved={() => navigation.pop(isDeleted ? 2 : 1)}
      />
    </Screen>
  )
}

function EditCustomer({ customerId, navigation }: { customerId: string; navigation: Navigation }) {
  const query = useCustomerAccount(customerId)
  if (!query.data) return <CustomerUnavailable query={query} />
  return <EditCustomerForm view={query.data} navigation={navigation} />
}

export default function CustomerEditScreen({ navigation, route }: ScreenProps<'CustomerEdit'>) {
  const customerId = route.params?.customerId
  if (customerId === undefined) return <NewCustomerForm />
  return <EditCustomer customerId={customerId} navigation={navigation} />
}
