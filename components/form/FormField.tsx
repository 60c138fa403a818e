// Binds a field component to react-hook-form and translates its validation error.

import type { ReactNode } from 'react'
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { describeValidationIssue } from '../../lib/i18n/describeError'

type BoundProps<Value> = { value: Value; onChange: (value: Value) => void; errorMessage?: string }

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>
  name: Name
  children: (boundProps: BoundProps<FieldPathValue<Values, Name>>) => ReactNode
}

/** `<FormField control={control} name="price">{(field) => <MoneyField {...field} label={…} />}</FormField>` */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const errorMessage = fieldState.error && describeValidationIssue(t, fieldState.error.message)
  return children({ value: field.value, onChange: field.onChange, errorMessage })
}
