// The Owner's tax settings: the method from this year on, and the rates of later sales.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card, RowCard, Section } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { ListRow } from '../../components/ListRow'
import { getYear } from '../../lib/domain/businessDate'
import { sumCategories } from '../../lib/domain/categoryAmounts'
import { mapCategories } from '../../lib/domain/fields'
import { getPriorRevenue, getYearPeriod } from '../../lib/domain/householdYear'
import { getTaxYear } from '../../lib/domain/store'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { SettingsFormScreen } from '../settings/SettingsFormScreen'
import { TaxMethodField, ThresholdExpectationField } from './TaxFields'
import { taxSettingsSchema } from './taxForms'
import { TaxRateFields } from './TaxRateFields'

export default function TaxSettingsScreen({ navigation }: ScreenProps<'TaxSettings'>) {
  const { t } = useTranslation()
  const store = useStore()
  const { formatMoney, formatNumber } = useFormatter()
  const year = getYear(useToday())
  const form = useForm({
    resolver: zodResolver(taxSettingsSchema),
    defaultValues: {
      ...getTaxYear(store, year),
      taxRates: mapCategories((category) => formatNumber(store.taxRates[category])),
    },
  })
  const { control } = form
  const isHousehold = useWatch({ control, name: 'taxMethod' }) === 'vietnamHousehold'

  return (
    <SettingsFormScreen
      title={t('settings.tax.title')}
      form={form}
      toChanges={({ taxRates, ...taxYear }) => ({
        taxRates: taxRates ?? store.taxRates,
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
        <Section title={t('householdTax.priorRevenue')}>
          <RowCard>
            {[year, year - 1].map((listedYear) => (
              <ListRow
                key={listedYear}
                title={String(listedYear)}
                value={formatMoney(
                  sumCategories(getPriorRevenue(store, getYearPeriod(listedYear))),
                )}
                hasChevron
                onPress={() => navigation.navigate('PriorRevenue', { year: listedYear })}
              />
            ))}
          </RowCard>
        </Section>
      ) : (
        <Card>
          <TaxRateFields hint={t('settings.tax.ratesHint')} />
        </Card>
      )}
    </SettingsFormScreen>
  )
}
