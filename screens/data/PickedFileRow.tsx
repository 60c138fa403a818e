// The chosen file: its name, its origin and its length.

import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import type { PickedCatalog } from '../../lib/hooks/catalogImport'
import { useCountOptions } from './useCountOptions'

export type PickedFileProps = { catalog: PickedCatalog; onCloseFile: () => void }

export function PickedFileRow({ catalog: { fileName, table }, onCloseFile }: PickedFileProps) {
  const { t } = useTranslation()
  const getCountOptions = useCountOptions()
  const rowCountText = t('catalogImport.rowCount', getCountOptions(table.rows.length))
  return (
    <ListRow
      icon="file-table-outline"
      title={fileName}
      subtitle={`${t(`catalogImport.layout.${table.layout}`)} · ${rowCountText}`}
      trailing={
        <IconButton
          icon="close"
          tone="secondary"
          label={t('catalogImport.chooseAnother')}
          onPress={onCloseFile}
        />
      }
    />
  )
}
