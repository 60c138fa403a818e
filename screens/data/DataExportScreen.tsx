// Exports products, customers and one year's records as spreadsheet files.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card, RowCard, Section } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { SelectField } from '../../components/form/ChoiceFields'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { Sheet } from '../../components/Sheet'
import { getYear } from '../../lib/domain/businessDate'
import { useDataExport, useRecordYears } from '../../lib/hooks/dataExport'
import { useHasOwnerRole, useStore } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { useToday } from '../../lib/hooks/useToday'
import { SavedFileActions } from '../reports/SavedFileActions'

const CONTENTS = [
  { kind: 'products', icon: 'tag-outline' },
  { kind: 'customers', icon: 'account-multiple-outline' },
  { kind: 'records', icon: 'receipt-text-outline' },
] as const

function ExportContents({ year }: { year: number }) {
  const { t } = useTranslation()
  return (
    <Section title={t('dataExport.contents')}>
      <RowCard>
        {CONTENTS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`dataExport.${kind}.title`, { year })}
            subtitle={t(`dataExport.${kind}.description`)}
          />
        ))}
      </RowCard>
    </Section>
  )
}

export default function DataExportScreen() {
  const { t } = useTranslation()
  const store = useStore()
  const hasOwnerRole = useHasOwnerRole()
  const isHistoryComplete = useIsHistoryComplete()
  const currentYear = getYear(useToday())
  const yearsQuery = useRecordYears(currentYear)
  const [year, setYear] = useState(currentYear)
  const dataExport = useDataExport()

  if (!hasOwnerRole) {
    return (
      <Screen title={t('dataExport.title')}>
        <EmptyState icon="lock-outline" message={t('dataExport.ownerOnly')} />
      </Screen>
    )
  }
  const footer = dataExport.isPending ? (
    <ProgressBar label={t('dataExport.progress')} fraction={dataExport.progress} />
  ) : (
    <>
      <ErrorBanner error={dataExport.error} />
      <Button
        icon="tray-arrow-down"
        label={t('dataExport.action')}
        disabled={!isHistoryComplete}
        onPress={() => dataExport.mutate(year)}
      />
    </>
  )
  return (
    <Screen title={t('dataExport.title')} footer={footer}>
      {!isHistoryComplete && (
        <Banner icon="cloud-download-outline" message={t('dataExport.waitsForHistory')} />
      )}
      <QueryContent query={yearsQuery}>
        {(years) => (
          <Card>
            <AppText tone="secondary">{t('dataExport.intro')}</AppText>
            <SelectField
              label={t('dataExport.year')}
              options={years.map((value) => ({ value, label: String(value) }))}
              value={year}
              disabled={dataExport.isPending}
              onChange={setYear}
            />
          </Card>
        )}
      </QueryContent>
      <ExportContents year={year} />
      {dataExport.data && (
        <Sheet
          title={t('dataExport.saved', { count: dataExport.data.length })}
          onClose={dataExport.reset}
        >
          <SavedFileActions
            files={dataExport.data}
            subject={t('dataExport.subject', { store: store.name, year })}
          />
        </Sheet>
      )}
    </Screen>
  )
}
