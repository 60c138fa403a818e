// The revenue of one year that was earned before the store used the app.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Card, Section } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { getYear } from '../../lib/domain/businessDate'
import { TAX_CATEGORIES } from '../../lib/domain/fields'
import { getQuarter } from '../../lib/domain/period'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { SettingsFormScreen } from '../settings/SettingsFormScreen'
import { priorRevenueTextSchema } from './taxForms'

export default function PriorRevenueScreen({ route }: ScreenProps<'PriorRevenue'>) {
  const { year } = route.params
  const { t } = useTranslation()
  const { priorRevenue } = useStore()
  const { formatPlainMoney } = useFormatter()
  const today = useToday()
  const quarterIndexes = [0, 1, 2, 3].slice(0, year === getYear(today) ? getQuarter(today) : 4)
  const getQuarterKey = (index: number) => `${year}-Q${index + 1}`
  const toText = (amount = 0) => (amount === 0 ? '' : formatPlainMoney(amount))
  const form = useForm({
    resolver: zodResolver(priorRevenueTextSchema),
    defaultValues: {
      quarters: quarterIndexes.map((index) => {
        const amounts = priorRevenue[getQuarterKey(index)]
        return {
          goods: toText(amounts?.goods),
          food: toText(amounts?.food),
          service: toText(amounts?.service),
        }
      }),
    },
  })

  return (
    <SettingsFormScreen
      title={t('settings.priorRevenue.title', { year })}
      form={form}
      toChanges={({ quarters }) => ({
        priorRevenue: {
          ...priorRevenue,
          ...Object.fromEntries(quarters.map((amounts, index) => [getQuarterKey(index), amounts])),
        },
      })}
    >
      <Banner message={t('settings.priorRevenue.explanation')} />
      {quarterIndexes.map((index) => (
        <Section
          key={index}
          title={t('settings.priorRevenue.quarter', { quarter: index + 1, year })}
        >
          <Card>
            {TAX_CATEGORIES.map((category) => (
              <FormField
                key={category}
                control={form.control}
                name={`quarters.${index}.${category}`}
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
