// The fields of the bank account form, and a preview of the code that they give.

import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Card, Section } from '../../components/Card'
import { SelectField } from '../../components/form/ChoiceFields'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import type { BankAccount } from '../../lib/domain/store'
import { bankAccountFormSchema, buildTransferRequest, listBanks } from '../../lib/domain/vietQr'
import { TransferCode } from './TransferCode'

type FieldsProps = { control: Control<BankAccount> }

const BANK_OPTIONS = listBanks().map(({ bin, shortName, code, name }) => ({
  value: bin,
  label: shortName,
  description: `${code} · ${name}`,
}))

export function BankAccountFields({ control }: FieldsProps) {
  const { t } = useTranslation()
  return (
    <Card>
      <AppText tone="secondary">{t('bankTransfer.account.explanation')}</AppText>
      <FormField control={control} name="bankBin">
        {(field) => (
          <SelectField
            {...field}
            label={t('bankTransfer.account.bank')}
            placeholder={t('bankTransfer.account.chooseBank')}
            options={BANK_OPTIONS}
          />
        )}
      </FormField>
      <FormField control={control} name="accountNumber">
        {(field) => (
          <TextField
            {...field}
            label={t('bankTransfer.account.accountNumber')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="accountName">
        {(field) => (
          <TextField
            {...field}
            label={t('bankTransfer.account.accountName')}
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FormField>
    </Card>
  )
}

/** Renders nothing until the fields are valid. */
export function BankAccountPreview({ control }: FieldsProps) {
  const { t } = useTranslation()
  const { data: account } = bankAccountFormSchema.safeParse(useWatch({ control }))
  if (!account) return null
  return (
    <Section title={t('bankTransfer.account.preview')}>
      <Card>
        <TransferCode request={buildTransferRequest(account, null, '')} />
        <AppText variant="caption" tone="secondary" align="center">
          {t('bankTransfer.account.previewHint')}
        </AppText>
      </Card>
    </Section>
  )
}
