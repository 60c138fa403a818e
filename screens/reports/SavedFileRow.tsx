// One saved file: its type, name, time and size.

import type { ReactNode } from 'react'
import { ListRow } from '../../components/ListRow'
import type { SavedFile } from '../../lib/device/types'
import { useFormatter } from '../../lib/hooks/storeSession'

type SavedFileRowProps = { file: SavedFile; trailing?: ReactNode; onPress?: () => void }

export function SavedFileRow({ file, trailing, onPress }: SavedFileRowProps) {
  const { formatDateTime, formatNumber } = useFormatter()
  const kilobyteCount = Math.ceil(file.byteCount / 1000)
  return (
    <ListRow
      icon={file.name.endsWith('.pdf') ? 'file-document-outline' : 'file-table-outline'}
      title={file.name}
      subtitle={`${formatDateTime(file.modifiedAt)} · ${formatNumber(kilobyteCount)} kB`}
      trailing={trailing}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  )
}
