// The store's name, contact details, time zone and invoice prefix.

import { zodResolver } from '@hookform/resolvers/zod'
import timeZoneNames from '@vvo/tzdb/time-zones-names.json'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { SelectField } from '../../components/form/ChoiceFields'
import { FieldFrame } from '../../components/form/FieldFrame'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { storeSettingsSchema } from '../../lib/domain/store'
import { useStore } from '../../lib/hooks/storeSession'
import { SettingsFormScreen } from './SettingsFormScreen'
import { StoreIdentityFields } from './StoreIdentityFields'

const storeDetailsSchema = storeSettingsSchema
  .pick({ name: true, taxId: true, address: true, phone: true, category: true, timeZone: true })
  .extend({
    invoicePrefix: z.string().trim().toUpperCase().pipe(storeSettingsSchema.shape.invoicePrefix),
  })

/** The current zone comes first. A phone may report it by an alias that the list lacks. */
function listTimeZoneOptions(currentTimeZone: string) {
  return [...new Set([currentTimeZone, ...timeZoneNames])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }))
}

export default function StoreSettingsScreen() {
  const { t } = useTranslation()
  const { name, taxId, address, phone, category, timeZone, invoicePrefix, currency } = useStore()
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(timeZone))
  const form = useForm({
    resolver: zodResolver(storeDetailsSchema),
    defaultValues: { name, taxId, address, phone, category, timeZone, invoicePrefix },
  })
  const { control } = form

  return (
    <SettingsFormScreen
      title={t('settings.store.title')}
      form={form}
      toChanges={(details) => details}
    >
      <Card>
        <StoreIdentityFields />
        <FormField control={control} name="address">
          {(field) => <TextField {...field} label={t('settings.store.address')} isOptional />}
        </FormField>
        <FormField control={control} name="phone">
          {(field) => (
            <TextField {...field} label={t('settings.store.phone')} isOptional inputMode="tel" />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="invoicePrefix">
          {(field) => (
            <TextField
              {...field}
              label={t('settings.store.invoicePrefix')}
              hint={t('settings.store.invoicePrefixHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </FormField>
        <FormField control={control} name="timeZone">
          {(field) => (
            <SelectField
              {...field}
              label={t('settings.store.timeZone')}
              hint={t('settings.store.timeZoneHint')}
              options={timeZoneOptions}
            />
          )}
        </FormField>
        <FieldFrame label={t('settings.store.currency')} hint={t('settings.store.currencyHint')}>
          <AppText variant="row">{currency}</AppText>
        </FieldFrame>
      </Card>
    </SettingsFormScreen>
  )
}
