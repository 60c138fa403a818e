// The Owner's tax settings: the method from this year on, and the rates of later sales.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Card, RowCard, Section } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { PercentField } from '../../components/form/NumberFields'
import { ListRow } from '../../components/ListRow'
import { getYear } from '../../lib/domain/businessDate'
import { TAX_CATEGORIES } from '../../lib/domain/fields'
import { getTaxYear, taxMethodSchema } from '../../lib/domain/store'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { SettingsFormScreen } from '../settings/SettingsFormScreen'
import { FieldGroup, TaxMethodField, ThresholdExpectationField } from './TaxFields'
import { sumPriorRevenue, taxRatesTextSchema } from './taxForms'

const taxSettingsSchema = z.object({
  taxMethod: taxMethodSchema,
  expectsRevenueAboveThreshold: z.boolean(),
  taxRates: taxRatesTextSchema,
})

export default function TaxSettingsScreen({ navigation }: ScreenProps<'TaxSettings'>) {
  const { t } = useTranslation()
  const store = useStore()
  const { formatMoney, formatNumber } = useFormatter()
  const year = getYear(useToday())
  const { goods, food, service } = store.taxRates
  const form = useForm({
    resolver: zodResolver(taxSettingsSchema),
    defaultValues: {
      ...getTaxYear(store, year),
      taxRates: {
        goods: formatNumber(goods),
        food: formatNumber(food),
        service: formatNumber(service),
      },
    },
  })
  const { control } = form
  const isHousehold = useWatch({ control, name: 'taxMethod' }) === 'vietnamHousehold'

  return (
    <SettingsFormScreen
      title={t('settings.tax.title')}
      form={form}
      toChanges={({ taxRates, ...taxYear }) => ({
        taxRates,
        taxYears: { ...store.taxYears, [year]: taxYear },
      })}
    >
      {store.currency === 'VND' && (
        <Card>
          <FormField control={control} name="taxMethod">
            {(field) => <TaxMethodField {...field} hint={t('settings.tax.methodHint', { year })} />}
          </FormField>
          {isHousehold && (
            <FormField control={control} name="expectsRevenueAboveThreshold">
              {(field) => <ThresholdExpectationField {...field} year={year} />}
            </FormField>
          )}
        </Card>
      )}
      {isHousehold ? (
        <Section title={t('settings.priorRevenue.heading')}>
          <RowCard>
            {[year, year - 1].map((listedYear) => (
              <ListRow
                key={listedYear}
                title={String(listedYear)}
                value={formatMoney(sumPriorRevenue(store, listedYear))}
                hasChevron
                onPress={() => navigation.navigate('PriorRevenue', { year: listedYear })}
              />
            ))}
          </RowCard>
        </Section>
      ) : (
        <Card>
          <FieldGroup title={t('settings.tax.rates')} hint={t('settings.tax.ratesHint')}>
            {TAX_CATEGORIES.map((category) => (
              <FormField key={category} control={control} name={`taxRates.${category}`}>
                {(field) => <PercentField {...field} label={t(`common.taxCategory.${category}`)} />}
              </FormField>
            ))}
          </FieldGroup>
        </Card>
      )}
    </SettingsFormScreen>
  )
}
