// Saved Files: the exports on this device, newest first.

import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardSegment } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { listContentStyle } from '../../components/ScreenFrame'
import type { SavedFile } from '../../lib/device/types'
import { useSavedFiles } from '../../lib/hooks/savedFiles'
import { useHasOwnerRole } from '../../lib/hooks/storeSession'
import { SavedFileRow } from './SavedFileRow'
import { SavedFileSheet } from './SavedFileSheet'

function NoFilesState() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const action = {
    label: t('reports.files.backToReports'),
    onPress: () => navigation.navigate('Reports', undefined, { pop: true }),
  }
  return <EmptyState icon="folder-outline" message={t('reports.files.empty')} action={action} />
}

function SavedFileList() {
  const query = useSavedFiles()
  const [openFile, setOpenFile] = useState<SavedFile | null>(null)
  const renderFiles = (files: SavedFile[]) =>
    files.length === 0 ? (
      <NoFilesState />
    ) : (
      <FlashList
        data={files}
        keyExtractor={({ uri }) => uri}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === files.length - 1}>
            <SavedFileRow file={item} onPress={() => setOpenFile(item)} />
          </CardSegment>
        )}
        contentContainerStyle={listContentStyle}
      />
    )
  return (
    <>
      <QueryContent query={query}>{renderFiles}</QueryContent>
      {openFile && <SavedFileSheet file={openFile} onClose={() => setOpenFile(null)} />}
    </>
  )
}

export default function SavedFilesScreen() {
  const { t } = useTranslation()
  const isOwner = useHasOwnerRole()
  return (
    <Screen title={t('reports.files.title')} layout="fill">
      {isOwner ? (
        <SavedFileList />
      ) : (
        <EmptyState icon="lock-outline" message={t('reports.files.ownerOnly')} />
      )}
    </Screen>
  )
}
