// Shows what an import will do before anything is written, and then runs it.

import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { RowCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { useCatalogImport, useImportPreview } from '../../lib/hooks/catalogImport'
import { ImportProgress } from './ImportProgress'
import { ImportResult } from './ImportResult'
import { PickedFileRow, type PickedFileProps } from './PickedFileRow'
import { PreviewList } from './PreviewList'
import { useCountOptions } from './useCountOptions'

export function PreviewStep({
  onChangeColumns,
  ...fileProps
}: PickedFileProps & { onChangeColumns: () => void }) {
  const { t } = useTranslation()
  const getCountOptions = useCountOptions()
  const previewQuery = useImportPreview(fileProps.catalog.table)
  const importing = useCatalogImport()
  const preview = previewQuery.data
  const writeCount = preview ? preview.plan.additions.length + preview.plan.updates.length : 0

  if (preview && importing.isSuccess) return <ImportResult preview={preview} />
  if (importing.isPending) {
    return <ImportProgress writtenCount={importing.writtenCount} totalCount={writeCount} />
  }

  const header = (
    <RowCard>
      <PickedFileRow {...fileProps} />
      <ListRow
        icon="table-column"
        title={t('catalogImport.columns.change')}
        hasChevron
        onPress={onChangeColumns}
      />
    </RowCard>
  )
  const footer = preview && (
    <>
      <ErrorBanner error={importing.error} />
      {writeCount > 0 ? (
        <Button
          label={t('catalogImport.preview.action', getCountOptions(writeCount))}
          onPress={() => importing.mutate(preview.plan)}
        />
      ) : (
        <Button
          variant="outlined"
          label={t('catalogImport.chooseAnother')}
          onPress={fileProps.onCloseFile}
        />
      )}
    </>
  )
  return (
    <Screen title={t('catalogImport.title')} layout="fill" footer={footer}>
      <QueryContent query={previewQuery}>
        {(data) => <PreviewList preview={data} header={header} />}
      </QueryContent>
    </Screen>
  )
}
