// Text fields for money, quantities and percentages. Their value is the typed text.

import { getMinorUnitDigits } from '../../lib/domain/currency'
import { useFormatter } from '../../lib/hooks/storeSession'
import { groupTypedAmount } from '../../lib/i18n/typedAmount'
import { TextField, type TextFieldProps } from './TextField'

export function MoneyField({ onChange, ...fieldProps }: TextFieldProps) {
  const formatter = useFormatter()
  return (
    <TextField
      inputMode={getMinorUnitDigits(formatter.currency) === 0 ? 'numeric' : 'decimal'}
      suffix={formatter.currencySign}
      selectTextOnFocus
      onChange={(text) => onChange(groupTypedAmount(fieldProps.value, text, formatter))}
      {...fieldProps}
    />
  )
}

export function QuantityField(fieldProps: TextFieldProps) {
  return <TextField inputMode="decimal" selectTextOnFocus {...fieldProps} />
}

export function PercentField(fieldProps: TextFieldProps) {
  return <TextField inputMode="decimal" suffix="%" selectTextOnFocus {...fieldProps} />
}
