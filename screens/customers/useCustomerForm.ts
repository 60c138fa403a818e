// The state and the Save action of the customer form.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { saveCustomer } from '../../lib/commands/customers'
import { customerInputSchema, type CustomerInput } from '../../lib/domain/customer'
import { amountSchema, businessDateSchema } from '../../lib/domain/fields'
import { createOptionalMoneyTextSchema } from '../../lib/domain/textFields'
import { useStore } from '../../lib/hooks/storeSession'
import { useCommand, useNewRecordId } from '../../lib/hooks/useCommand'
import { useToday } from '../../lib/hooks/useToday'

type CustomerFormOptions = {
  /** Absent for a new customer. */
  customerId?: string
  initialInput: CustomerInput
  onSaved?: (customerId: string, input: CustomerInput) => void
}

export type CustomerFormControl = ReturnType<typeof useCustomerForm>['control']

function createFormSchema(currency: string) {
  return customerInputSchema.extend({
    openingAmount: createOptionalMoneyTextSchema(currency).pipe(amountSchema.nullable()),
    openingDate: businessDateSchema,
  })
}

export function useCustomerForm({ customerId, initialInput, onSaved }: CustomerFormOptions) {
  const { currency } = useStore()
  const today = useToday()
  const newCustomerId = useNewRecordId()
  const invoiceId = useNewRecordId()
  const save = useCommand(saveCustomer)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(currency)),
    defaultValues: { ...initialInput, openingAmount: '', openingDate: today },
  })

  const submit = handleSubmit(({ openingAmount, openingDate, ...input }) => {
    const id = customerId ?? newCustomerId
    const openingBalance = openingAmount
      ? { invoiceId, amount: openingAmount, businessDate: openingDate }
      : undefined
    save.mutate({ id, input, openingBalance }, { onSuccess: () => onSaved?.(id, input) })
  })

  return { control, isDirty: formState.isDirty, save, submit }
}
