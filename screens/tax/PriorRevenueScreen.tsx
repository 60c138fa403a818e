// The revenue of one year that was earned before the store used the app.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Card, Section } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { mapCategories, TAX_CATEGORIES } from '../../lib/domain/fields'
import { getPriorRevenue, listStartedQuarters } from '../../lib/domain/householdYear'
import { getPeriodCode, type Period } from '../../lib/domain/period'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { SettingsFormScreen } from '../settings/SettingsFormScreen'
import { priorRevenueTextSchema } from './taxForms'

export default function PriorRevenueScreen({ route }: ScreenProps<'PriorRevenue'>) {
  const { year } = route.params
  const { t } = useTranslation()
  const store = useStore()
  const { formatPeriod, formatPlainMoney } = useFormatter()
  const quarters = listStartedQuarters(year, useToday())
  const formatAmounts = (quarter: Period) => {
    const amounts = getPriorRevenue(store, quarter)
    return mapCategories((category) =>
      amounts[category] === 0 ? '' : formatPlainMoney(amounts[category]),
    )
  }
  const form = useForm({
    resolver: zodResolver(priorRevenueTextSchema),
    defaultValues: {
      quarters: Object.fromEntries(
        quarters.map((quarter) => [getPeriodCode(quarter), formatAmounts(quarter)]),
      ),
    },
  })

  return (
    <SettingsFormScreen
      title={t('settings.priorRevenue.title', { year })}
      form={form}
      toChanges={(values) => ({ priorRevenue: { ...store.priorRevenue, ...values.quarters } })}
    >
      <Banner message={t('settings.priorRevenue.explanation')} />
      {quarters.map((quarter) => (
        <Section key={quarter.from} title={formatPeriod(quarter)}>
          <Card>
            {TAX_CATEGORIES.map((category) => (
              <FormField
                key={category}
                control={form.control}
                name={`quarters.${getPeriodCode(quarter)}.${category}`}
              >
                {(field) => (
                  <MoneyField
                    {...field}
                    label={t(`common.taxCategory.${category}`)}
                    placeholder="0"
                  />
                )}
              </FormField>
            ))}
          </Card>
        </Section>
      ))}
    </SettingsFormScreen>
  )
}
