// The form of a new or existing expense. Staff see another member's expense read-only.

import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button, IconButton } from '../../components/Button'
import { Card } from '../../components/Card'
import { Chip, ChipGroup } from '../../components/Chip'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { DateField, SegmentedField } from '../../components/form/ChoiceFields'
import { DiscardGuard } from '../../components/form/DiscardGuard'
import { FieldFrame } from '../../components/form/FieldFrame'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { TextField } from '../../components/form/TextField'
import { useTenderMethodOptions } from '../../components/form/useEnumOptions'
import { Screen } from '../../components/Screen'
import { deleteExpense, saveExpense } from '../../lib/commands/expenses'
import { canEditRecord } from '../../lib/commands/guards'
import {
  EXPENSE_CATEGORIES,
  expenseInputSchema,
  type Expense,
  type ExpenseCategory,
} from '../../lib/domain/expense'
import { createMoneyTextSchema } from '../../lib/domain/textFields'
import { useFormatter, useStoreSession } from '../../lib/hooks/storeSession'
import { useCommand, useNewRecordId } from '../../lib/hooks/useCommand'
import { useToday } from '../../lib/hooks/useToday'

type CategoryFieldProps = {
  value: ExpenseCategory
  onChange: (category: ExpenseCategory) => void
  disabled: boolean
}

function CategoryField({ value, onChange, disabled }: CategoryFieldProps) {
  const { t } = useTranslation()
  return (
    <FieldFrame label={t('expenses.category')}>
      <ChipGroup>
        {(disabled ? [value] : EXPENSE_CATEGORIES).map((category) => (
          <Chip
            key={category}
            label={t(`common.expenseCategory.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  )
}

function useExpenseForm(expense: Expense | null, today: string) {
  const { currency, formatPlainMoney } = useFormatter()
  return useForm({
    resolver: zodResolver(
      expenseInputSchema.extend({
        amount: createMoneyTextSchema(currency).pipe(expenseInputSchema.shape.amount),
      }),
    ),
    defaultValues: {
      amount: expense ? formatPlainMoney(expense.amount) : '',
      category: expense?.category ?? 'stock',
      date: expense?.date ?? today,
      method: expense?.method ?? 'cash',
      note: expense?.note ?? '',
    },
  })
}

export function ExpenseForm({ expense }: { expense: Expense | null }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const session = useStoreSession()
  const today = useToday()
  const newId = useNewRecordId()
  const methodOptions = useTenderMethodOptions()
  const save = useCommand(saveExpense)
  const deletion = useCommand(deleteExpense)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const { control, handleSubmit, formState } = useExpenseForm(expense, today)
  const id = expense?.id ?? newId
  const isReadOnly = expense !== null && !canEditRecord(session, expense)
  const showSavedMonth = () =>
    navigation.dispatch(
      StackActions.popTo('Expenses', { date: save.variables?.input.date ?? expense?.date }),
    )

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={handleSubmit((input) => save.mutate({ id, input }))}
      />
    </>
  )
  return (
    <Screen
      title={t(expense ? 'expenses.editTitle' : 'expenses.newTitle')}
      actions={
        expense &&
        !isReadOnly && (
          <IconButton
            icon="trash-can-outline"
            label={t('expenses.delete.action')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={!isReadOnly && footer}
    >
      {isReadOnly && <Banner icon="lock-outline" message={t('errors.rule.notRecordOwner')} />}
      <Card>
        <FormField control={control} name="amount">
          {(field) => (
            <MoneyField
              {...field}
              label={t('common.amount')}
              autoFocus={!expense}
              readOnly={isReadOnly}
            />
          )}
        </FormField>
        <FormField control={control} name="category">
          {(field) => <CategoryField {...field} disabled={isReadOnly} />}
        </FormField>
        <FormField control={control} name="date">
          {(field) => (
            <DateField
              {...field}
              label={t('common.date')}
              maximumDate={today}
              disabled={isReadOnly}
            />
          )}
        </FormField>
        <FormField control={control} name="method">
          {(field) => (
            <SegmentedField
              {...field}
              label={t('expenses.method')}
              options={methodOptions}
              disabled={isReadOnly}
            />
          )}
        </FormField>
        <FormField control={control} name="note">
          {(field) => (
            <TextField {...field} label={t('common.note')} isOptional readOnly={isReadOnly} />
          )}
        </FormField>
      </Card>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('expenses.delete.title')}
          message={t('expenses.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard
        isDirty={formState.isDirty}
        isSaved={save.isSuccess || deletion.isSuccess}
        onSaved={showSavedMonth}
      />
    </Screen>
  )
}
