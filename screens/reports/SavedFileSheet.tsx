// Shares, mails or deletes one saved file.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { Sheet } from '../../components/Sheet'
import type { SavedFile } from '../../lib/device/types'
import { useDeleteSavedFile } from '../../lib/hooks/savedFiles'
import { SavedFileActions } from './SavedFileActions'

export function SavedFileSheet({ file, onClose }: { file: SavedFile; onClose: () => void }) {
  const { t } = useTranslation()
  const deletion = useDeleteSavedFile()
  const [isConfirming, setIsConfirming] = useState(false)

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('reports.files.deleteTitle')}
        message={t('reports.files.deleteMessage', { name: file.name })}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(file, { onSuccess: onClose })}
        onClose={() => setIsConfirming(false)}
      />
    )
  }
  return (
    <Sheet title={t('reports.files.sheetTitle')} onClose={onClose}>
      <SavedFileActions files={[file]} subject={file.name} />
      <Button
        variant="dangerOutlined"
        icon="trash-can-outline"
        label={t('reports.files.delete')}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  )
}
