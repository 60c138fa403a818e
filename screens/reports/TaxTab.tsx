// The Tax Summary tab. A household business also sees its threshold, its filings and their notes.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { Card, RowCard, Section } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { getYear } from '../../lib/domain/businessDate'
import { getHouseholdTaxRules } from '../../lib/domain/householdTaxRules'
import { getTaxPeriod } from '../../lib/domain/householdYear'
import type { Period } from '../../lib/domain/period'
import { getDeclaration, type Report } from '../../lib/domain/report'
import { useFormatter, useHasOwnerRole } from '../../lib/hooks/storeSession'
import { listTaxNotes } from '../../lib/i18n/describeTaxSummary'
import { DeclarationCard } from './DeclarationCard'
import { NetCard } from './NetCard'
import { NoSalesState } from './NoSalesState'
import { ReportContent } from './ReportContent'
import { TaxDueCard } from './TaxDueCard'
import { TaxTable } from './TaxTable'
import { ThresholdCard } from './ThresholdCard'

type OpenPeriod = (period: Period) => void

function QuarterLink({ period, onOpenPeriod }: { period: Period; onOpenPeriod: OpenPeriod }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const quarter = getTaxPeriod(period)
  return getHouseholdTaxRules(getYear(period.from)) ? (
    <Banner
      icon="calendar-range-outline"
      message={t('householdTax.seeQuarter', { period: formatPeriod(quarter) })}
      onPress={() => onOpenPeriod(quarter)}
    />
  ) : null
}

function TaxNotes({ report }: { report: Report }) {
  const { t } = useTranslation()
  const notes = listTaxNotes(t, useFormatter(), report)
  return (
    <Section title={t('householdTax.notesTitle')}>
      <Card variant="report">
        {notes.map((note) => (
          <AppText key={note} tone="secondary">
            {note}
          </AppText>
        ))}
      </Card>
    </Section>
  )
}

function TaxSettingsLinks({ year }: { year: number }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowCard>
      <ListRow
        icon="history"
        title={t('householdTax.priorRevenue')}
        hasChevron
        onPress={() => navigation.navigate('PriorRevenue', { year })}
      />
      <ListRow
        icon="cog-outline"
        title={t('householdTax.settings')}
        hasChevron
        onPress={() => navigation.navigate('TaxSettings')}
      />
    </RowCard>
  )
}

function HouseholdSummary({ report, onOpenPeriod }: { report: Report; onOpenPeriod: OpenPeriod }) {
  const isOwner = useHasOwnerRole()
  const { period, tax } = report
  const declaration = getDeclaration(report)
  return (
    <>
      {tax.statement ? (
        <>
          <ThresholdCard period={period} statement={tax.statement} />
          <TaxDueCard period={period} statement={tax.statement} />
        </>
      ) : (
        <QuarterLink period={period} onOpenPeriod={onOpenPeriod} />
      )}
      {tax.rows.length > 0 && <TaxTable report={report} />}
      {declaration && <DeclarationCard period={period} statement={declaration} />}
      <NetCard report={report} />
      <TaxNotes report={report} />
      {isOwner && <TaxSettingsLinks year={getYear(period.from)} />}
    </>
  )
}

export function TaxTab({ period, onOpenPeriod }: { period: Period; onOpenPeriod: OpenPeriod }) {
  return (
    <ReportContent period={period}>
      {(report) => {
        if (report.tax.taxMethod === 'vietnamHousehold')
          return <HouseholdSummary report={report} onOpenPeriod={onOpenPeriod} />
        if (report.invoiceCount === 0 && report.expenses === 0)
          return <NoSalesState period={period} />
        return (
          <>
            <TaxTable report={report} />
            <NetCard report={report} />
          </>
        )
      }}
    </ReportContent>
  )
}
