// Exports a period: choose the document and format, watch the progress, then share or mail the file.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { SegmentedField } from '../../components/form/ChoiceFields'
import { ProgressBar } from '../../components/ProgressBar'
import { QueryContent } from '../../components/QueryContent'
import { Sheet } from '../../components/Sheet'
import { BOOK_FORMS, getRequiredBook, type BookForm } from '../../lib/domain/householdStatement'
import { getTaxPeriod } from '../../lib/domain/householdYear'
import type { Period } from '../../lib/domain/period'
import { RuleError } from '../../lib/domain/ruleError'
import {
  EXPORT_FORMATS,
  type DocumentType,
  type ExportFormat,
  type ExportRequest,
} from '../../lib/export/exportDocument'
import { useDocumentExport, useReport } from '../../lib/hooks/reports'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { SavedFileActions } from './SavedFileActions'
import { StaleSyncBanner } from './StaleSyncBanner'

type DocumentFieldProps = {
  request: ExportRequest
  requiredBook: BookForm
  disabled: boolean
  onChange: (documentType: DocumentType) => void
}

function DocumentField({
  request: { documentType, period },
  requiredBook,
  ...fieldProps
}: DocumentFieldProps) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const describeBook = (form: BookForm) =>
    [
      t(`householdTax.books.${form}`, { period: formatPeriod(period) }),
      form === requiredBook
        ? t('householdTax.books.required')
        : t('householdTax.books.notRequired', { book: requiredBook }),
    ].join(' ')
  return (
    <SegmentedField<DocumentType>
      label={t('reports.export.document')}
      hint={documentType === 'report' ? t('reports.export.reportHint') : describeBook(documentType)}
      options={[
        { value: 'report', label: t('reports.export.report') },
        ...BOOK_FORMS.map((form) => ({ value: form, label: form })),
      ]}
      value={documentType}
      {...fieldProps}
    />
  )
}

function ExportError({ error }: { error: Error | null }) {
  const { t } = useTranslation()
  if (error === null || error instanceof RuleError) return <ErrorBanner error={error} />
  return <Banner tone="error" icon="alert-circle-outline" message={t('reports.export.failed')} />
}

export function ExportSheet({ period, onClose }: { period: Period; onClose: () => void }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const store = useStore()
  const { mutation, progress } = useDocumentExport()
  const [format, setFormat] = useState<ExportFormat>('pdf')
  const [chosenType, setChosenType] = useState<DocumentType | null>(null)

  // A book covers a quarter or a year, so it is preselected only when `period` is one.
  const taxPeriod = getTaxPeriod(period)
  const taxReport = useReport(taxPeriod)
  const statement = taxReport.data?.tax.statement
  const requiredBook = statement ? getRequiredBook(statement) : null
  const preselectedBook = period.type === taxPeriod.type ? requiredBook : null
  const documentType = chosenType ?? preselectedBook ?? 'report'
  const request = { documentType, format, period: documentType === 'report' ? period : taxPeriod }

  if (mutation.isSuccess) {
    const documentName = documentType === 'report' ? t('reports.document.title') : documentType
    const subject = [documentName, formatPeriod(request.period), store.name].join(' – ')
    return (
      <Sheet title={t('reports.export.saved')} onClose={onClose}>
        <AppText tone="secondary">{t('reports.export.savedHint')}</AppText>
        <SavedFileActions files={[mutation.data]} subject={subject} />
      </Sheet>
    )
  }

  const footer = (
    <Button
      icon="tray-arrow-down"
      label={t('reports.export.submit')}
      isLoading={mutation.isPending}
      disabled={!taxReport.data}
      onPress={() => mutation.mutate(request)}
    />
  )
  return (
    <Sheet
      title={t('reports.export.title', { period: formatPeriod(request.period) })}
      onClose={onClose}
      footer={footer}
    >
      <QueryContent query={taxReport}>
        {() =>
          requiredBook && (
            <DocumentField
              request={request}
              requiredBook={requiredBook}
              disabled={mutation.isPending}
              onChange={setChosenType}
            />
          )
        }
      </QueryContent>
      <SegmentedField
        label={t('reports.export.format')}
        hint={requiredBook ? undefined : t('reports.export.reportHint')}
        options={EXPORT_FORMATS.map((value) => ({
          value,
          label: t(`reports.export.formats.${value}`),
        }))}
        value={format}
        disabled={mutation.isPending}
        onChange={setFormat}
      />
      <StaleSyncBanner />
      {mutation.isPending && (
        <ProgressBar label={t('reports.export.progress')} fraction={progress} />
      )}
      <ExportError error={mutation.error} />
    </Sheet>
  )
}
