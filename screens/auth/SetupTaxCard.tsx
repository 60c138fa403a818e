// The tax part of Store Setup. A store that sells in VND first chooses its tax method.

import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { MoneyField, PercentField } from '../../components/form/NumberFields'
import { getYear } from '../../lib/domain/businessDate'
import { TAX_CATEGORIES } from '../../lib/domain/fields'
import { getQuarter } from '../../lib/domain/period'
import { FormatterProvider } from '../../lib/hooks/storeSession'
import { FieldGroup, TaxMethodField, ThresholdExpectationField } from '../tax/TaxFields'
import type { StoreSetup, StoreSetupValues } from './storeSetupForm'

type SetupTaxCardProps = {
  control: Control<StoreSetupValues, unknown, StoreSetup>
  timeZone: string
  today: string
}

function HouseholdFields({ control, timeZone, today }: SetupTaxCardProps) {
  const { t } = useTranslation()
  const year = getYear(today)
  return (
    <FormatterProvider currency="VND" timeZone={timeZone}>
      <FormField control={control} name="expectsRevenueAboveThreshold">
        {(field) => <ThresholdExpectationField {...field} year={year} />}
      </FormField>
      <FieldGroup
        title={t('settings.priorRevenue.heading')}
        hint={t('auth.setup.priorRevenueHint')}
      >
        {Array.from({ length: getQuarter(today) }, (_, index) => (
          <FormField key={index} control={control} name={`priorRevenue.${index}`}>
            {(field) => (
              <MoneyField
                {...field}
                isOptional
                label={t('settings.priorRevenue.quarter', { quarter: index + 1, year })}
              />
            )}
          </FormField>
        ))}
      </FieldGroup>
    </FormatterProvider>
  )
}

export function SetupTaxCard(props: SetupTaxCardProps) {
  const { t } = useTranslation()
  const { control } = props
  const [currency, chosenMethod] = useWatch({ control, name: ['currency', 'taxMethod'] })
  const taxMethod = currency === 'VND' ? chosenMethod : 'includedInPrice'
  return (
    <Card>
      {currency === 'VND' && (
        <FormField control={control} name="taxMethod">
          {(field) => <TaxMethodField {...field} />}
        </FormField>
      )}
      {taxMethod === 'vietnamHousehold' && <HouseholdFields {...props} />}
      {taxMethod === 'includedInPrice' && (
        <FieldGroup title={t('settings.tax.rates')} hint={t('auth.setup.ratesHint')}>
          {TAX_CATEGORIES.map((category) => (
            <FormField key={category} control={control} name={`taxRates.${category}`}>
              {(field) => <PercentField {...field} label={t(`common.taxCategory.${category}`)} />}
            </FormField>
          ))}
        </FieldGroup>
      )}
    </Card>
  )
}
