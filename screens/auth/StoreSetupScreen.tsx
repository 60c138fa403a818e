// Creates the signed-in user's store, or leads a staff member to their invitation.

import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppBar } from '../../components/AppBar'
import { ErrorBanner } from '../../components/Banner'
import { Button, IconButton } from '../../components/Button'
import { Card, RowCard } from '../../components/Card'
import { SelectField } from '../../components/form/ChoiceFields'
import { FormErrorSummary } from '../../components/form/FormErrorSummary'
import { FormField } from '../../components/form/FormField'
import { ListRow } from '../../components/ListRow'
import { ScreenFrame } from '../../components/ScreenFrame'
import { getBusinessDate } from '../../lib/domain/businessDate'
import { listCurrencies } from '../../lib/domain/currency'
import type { NewStore } from '../../lib/domain/store'
import { useDevice } from '../../lib/services'
import { StoreIdentityFields } from '../settings/StoreIdentityFields'
import { AccountSheet } from './AccountSheet'
import { InviteCheckSheet } from './InviteCheckSheet'
import { SetupTaxCard } from './SetupTaxCard'
import { getDefaultSetupValues, storeSetupSchema, toNewStore } from './storeSetupForm'

type StoreSetupScreenProps = {
  email: string
  createStore: (store: NewStore) => Promise<void>
  checkForInvite: () => Promise<void>
}

export default function StoreSetupScreen({
  email,
  createStore,
  checkForInvite,
}: StoreSetupScreenProps) {
  const { t } = useTranslation()
  const [{ currencyCode, timeZone }] = useState(useDevice().getLocale)
  const [today] = useState(() => getBusinessDate(Date.now(), timeZone))
  const [currencyOptions] = useState(() =>
    listCurrencies().map(({ code, name }) => ({ value: code, label: `${code} · ${name}` })),
  )
  const [openSheet, setOpenSheet] = useState<'invite' | 'account' | null>(null)
  const creation = useMutation({ mutationFn: createStore })
  const form = useForm({
    resolver: zodResolver(storeSetupSchema),
    defaultValues: getDefaultSetupValues(currencyCode, today),
  })
  const { control, handleSubmit, formState } = form
  const submit = handleSubmit((setup) => creation.mutate(toNewStore(setup, timeZone, today)))

  const header = (
    <AppBar
      caption={t('auth.signIn.appName')}
      title={t('auth.setup.title')}
      actions={
        <IconButton
          icon="account-circle-outline"
          label={t('settings.account')}
          onPress={() => setOpenSheet('account')}
        />
      }
    />
  )
  const footer = (
    <>
      <FormErrorSummary errors={formState.errors} />
      <ErrorBanner error={creation.error} />
      <Button label={t('auth.setup.create')} isLoading={creation.isPending} onPress={submit} />
    </>
  )
  return (
    <ScreenFrame header={header} footer={footer}>
      <RowCard>
        <ListRow
          icon="badge-account-horizontal-outline"
          title={t('auth.invite.title')}
          subtitle={t('auth.invite.subtitle')}
          hasChevron
          onPress={() => setOpenSheet('invite')}
        />
      </RowCard>
      <FormProvider {...form}>
        <Card>
          <StoreIdentityFields />
          <FormField control={control} name="currency">
            {(field) => (
              <SelectField
                {...field}
                label={t('settings.store.currency')}
                placeholder={t('validation.currencyRequired')}
                hint={t('auth.setup.currencyHint')}
                options={currencyOptions}
              />
            )}
          </FormField>
        </Card>
        <SetupTaxCard timeZone={timeZone} today={today} />
      </FormProvider>
      {openSheet === 'invite' && (
        <InviteCheckSheet
          email={email}
          checkForInvite={checkForInvite}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'account' && <AccountSheet email={email} onClose={() => setOpenSheet(null)} />}
    </ScreenFrame>
  )
}
