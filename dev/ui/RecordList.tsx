// Lists what the app shared, mailed, dialled and notified, newest first.

import { Fragment } from 'react'
import { ListRow } from '../../components/ListRow'
import { useObservable } from '../observable'
import { openFile } from '../standIns/files'
import { records } from '../standIns/records'
import type { StandInRecord } from '../standIns/types'

function FileRow({ fileName }: { fileName: string }) {
  return (
    <ListRow
      icon="file-outline"
      title={fileName}
      hasChevron
      onPress={() => void openFile(fileName)}
    />
  )
}

function renderRecord(record: StandInRecord) {
  switch (record.type) {
    case 'shareFile':
      return <FileRow fileName={record.fileName} />
    case 'shareText':
      return <ListRow icon="share-variant-outline" title="Shared text" subtitle={record.text} />
    case 'mail':
      return (
        <>
          <ListRow icon="email-outline" title={record.subject} subtitle={record.body} />
          {record.fileNames.map((fileName) => (
            <FileRow key={fileName} fileName={fileName} />
          ))}
        </>
      )
    case 'call':
      return <ListRow icon="phone-outline" title={`Call to ${record.phoneNumber}`} />
    case 'notification':
      return <ListRow icon="bell-outline" title={record.title} subtitle={record.body} />
    case 'appSettings':
      return <ListRow icon="cog-outline" title="System settings opened" />
    case 'haptic':
      return null
  }
}

export function useVisibleRecords(): StandInRecord[] {
  return useObservable(records).filter((record) => record.type !== 'haptic')
}

export function RecordList() {
  return useVisibleRecords()
    .map((record, index) => <Fragment key={index}>{renderRecord(record)}</Fragment>)
    .reverse()
}
