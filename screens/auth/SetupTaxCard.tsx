// The tax part of Store Setup. A store that sells in VND first chooses its tax method.

import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { FormField } from '../../components/form/FormField'
import { MoneyField } from '../../components/form/NumberFields'
import { getYear } from '../../lib/domain/businessDate'
import { listStartedQuarters } from '../../lib/domain/householdYear'
import { FormatterProvider, useFormatter } from '../../lib/hooks/storeSession'
import { FieldGroup, TaxMethodField, ThresholdExpectationField } from '../tax/TaxFields'
import { TaxRateFields } from '../tax/TaxRateFields'
import { getSetupTaxMethod, type StoreSetupValues } from './storeSetupForm'

function HouseholdFields({ today }: { today: string }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const { control } = useFormContext<StoreSetupValues>()
  const category = t(`common.taxCategory.${useWatch({ control, name: 'category' })}`)
  const year = getYear(today)
  return (
    <>
      <FormField control={control} name="expectsRevenueAboveThreshold">
        {(field) => <ThresholdExpectationField {...field} year={year} />}
      </FormField>
      <FieldGroup
        name="priorRevenue"
        title={t('householdTax.priorRevenue')}
        hint={t('auth.setup.priorRevenueHint', { category })}
      >
        {listStartedQuarters(year, today).map((quarter, index) => (
          <FormField key={quarter.from} control={control} name={`priorRevenue.${index}`}>
            {(field) => <MoneyField {...field} isOptional label={formatPeriod(quarter)} />}
          </FormField>
        ))}
      </FieldGroup>
    </>
  )
}

export function SetupTaxCard({ timeZone, today }: { timeZone: string; today: string }) {
  const { t } = useTranslation()
  const { control } = useFormContext<StoreSetupValues>()
  const [currency, chosenMethod] = useWatch({ control, name: ['currency', 'taxMethod'] })
  const taxMethod = getSetupTaxMethod({ currency, taxMethod: chosenMethod })
  return (
    <Card>
      {currency === 'VND' && (
        <FormField control={control} name="taxMethod">
          {(field) => <TaxMethodField {...field} />}
        </FormField>
      )}
      {taxMethod === 'vietnamHousehold' && (
        <FormatterProvider currency={currency} timeZone={timeZone}>
          <HouseholdFields today={today} />
        </FormatterProvider>
      )}
      {taxMethod === 'includedInPrice' && <TaxRateFields hint={t('auth.setup.ratesHint')} />}
    </Card>
  )
}
