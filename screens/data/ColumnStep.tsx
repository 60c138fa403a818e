// Lets the user say which column of the file holds which product field.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card, RowCard } from '../../components/Card'
import { SelectField } from '../../components/form/ChoiceFields'
import { FormErrorSummary } from '../../components/form/FormErrorSummary'
import { Screen } from '../../components/Screen'
import type { CatalogTable } from '../../lib/import/catalogTable'
import {
  ASSIGNABLE_FIELDS,
  findMappingErrors,
  type AssignableField,
  type ColumnMapping,
} from '../../lib/import/columns'
import { getCellText } from '../../lib/import/sheet'
import { PickedFileRow, type PickedFileProps } from './PickedFileRow'

const NO_COLUMN = -1
const SAMPLE_ROW_COUNT = 50
const EXAMPLE_COUNT = 2
const MAX_EXAMPLE_LENGTH = 40

function listExamples({ rows }: CatalogTable, column: number): string {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => getCellText(cells[column]).slice(0, MAX_EXAMPLE_LENGTH))
    .filter(Boolean)
    .slice(0, EXAMPLE_COUNT)
    .join(' · ')
}

export function ColumnStep({
  onAssigned,
  ...fileProps
}: PickedFileProps & { onAssigned: (mapping: ColumnMapping) => void }) {
  const { t } = useTranslation()
  const { table } = fileProps.catalog
  const [mapping, setMapping] = useState(table.mapping)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const errors = findMappingErrors(mapping)
  const shownErrors = isSubmitted ? errors : {}

  const options = useMemo(
    () => [
      { value: NO_COLUMN, label: t('catalogImport.columns.none'), description: '' },
      ...table.headers.map((header, column) => ({
        value: column,
        label: header || t('catalogImport.columns.numbered', { number: column + 1 }),
        description: listExamples(table, column),
      })),
    ],
    [t, table],
  )
  const submitMapping = () => {
    setIsSubmitted(true)
    if (Object.keys(errors).length === 0) onAssigned(mapping)
  }
  const renderField = (field: AssignableField) => {
    const column = mapping[field]?.[0] ?? NO_COLUMN
    const values = options.find(({ value }) => value === column)?.description
    const error = shownErrors[field]
    return (
      <SelectField
        key={field}
        label={t(`catalogImport.field.${field}`)}
        hint={values ? t('catalogImport.columns.example', { values }) : undefined}
        errorMessage={error && t(`catalogImport.columns.${error}`)}
        options={options}
        value={column}
        onChange={(value) =>
          setMapping({ ...mapping, [field]: value === NO_COLUMN ? undefined : [value] })
        }
      />
    )
  }

  const footer = (
    <>
      <FormErrorSummary errors={shownErrors} />
      <Button label={t('catalogImport.columns.preview')} onPress={submitMapping} />
    </>
  )
  return (
    <Screen title={t('catalogImport.title')} footer={footer}>
      <RowCard>
        <PickedFileRow {...fileProps} />
      </RowCard>
      <Card>
        <AppText tone="secondary">{t('catalogImport.columns.message')}</AppText>
        {ASSIGNABLE_FIELDS.map(renderField)}
      </Card>
    </Screen>
  )
}
