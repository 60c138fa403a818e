// Edits the quantity, price and note of one cart line, or removes the line.

import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useRef } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { ErrorBanner } from '../../components/Banner'
import { Button, ButtonRow } from '../../components/Button'
import { FieldRow } from '../../components/form/FieldFrame'
import { FormField } from '../../components/form/FormField'
import { MoneyField, QuantityField } from '../../components/form/NumberFields'
import { TextField, type TextFieldProps } from '../../components/form/TextField'
import { Sheet } from '../../components/Sheet'
import { removeLine, updateLine } from '../../lib/domain/cartEdits'
import type { SaleLine } from '../../lib/domain/invoice'
import { createLineFormSchema } from '../../lib/domain/saleForms'
import type { CartEditor } from '../../lib/hooks/cart'
import { useFormatter } from '../../lib/hooks/storeSession'

type LineSheetProps = { line: SaleLine; lineIndex: number; editor: CartEditor; onClose: () => void }

/** Calls `focus`, because iOS ignores `selectTextOnFocus` for a field that has `autoFocus`. */
function FocusedQuantityField(fieldProps: TextFieldProps) {
  const input = useRef<TextInput>(null)
  useEffect(() => input.current?.focus(), [])
  return <QuantityField {...fieldProps} ref={input} />
}

export function LineSheet({ line, lineIndex, editor, onClose }: LineSheetProps) {
  const { t } = useTranslation()
  const { currency, formatPlainMoney, formatQuantity } = useFormatter()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLineFormSchema(currency)),
    defaultValues: {
      qtyThousandths: formatQuantity(line.qtyThousandths),
      unitPrice: formatPlainMoney(line.unitPrice),
      note: line.note,
    },
  })
  const saveLine = handleSubmit((changes) => {
    if (editor.editCart((cart) => updateLine(cart, lineIndex, changes))) onClose()
  })
  const deleteLine = () => {
    onClose()
    // By identity, so that a repeated tap does not remove the line that moved into `lineIndex`.
    editor.editCart((cart) => removeLine(cart, cart.lines.indexOf(line)))
  }
  const footer = (
    <ButtonRow>
      <Button
        flex={1}
        variant="dangerOutlined"
        label={t('sales.line.remove')}
        onPress={deleteLine}
      />
      <Button flex={2} label={t('common.save')} onPress={saveLine} />
    </ButtonRow>
  )
  return (
    <Sheet title={line.nameSnapshot} onClose={onClose} footer={footer}>
      <FieldRow
        left={
          <FormField control={control} name="qtyThousandths">
            {(field) => (
              <FocusedQuantityField
                {...field}
                label={t('sales.line.quantity')}
                suffix={line.unit}
              />
            )}
          </FormField>
        }
        right={
          <FormField control={control} name="unitPrice">
            {(field) => <MoneyField {...field} label={t('sales.line.price')} />}
          </FormField>
        }
      />
      <FormField control={control} name="note">
        {(field) => (
          <TextField
            {...field}
            label={t('common.note')}
            isOptional
            placeholder={t('sales.line.notePlaceholder')}
            onSubmitEditing={() => saveLine()}
          />
        )}
      </FormField>
      {formState.isSubmitted && <ErrorBanner error={editor.error} />}
    </Sheet>
  )
}
