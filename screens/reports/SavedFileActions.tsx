// Share and Mail for files that were saved.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button, ButtonRow, IconButton } from '../../components/Button'
import { RowCard } from '../../components/Card'
import type { SavedFile } from '../../lib/device/types'
import { useMailFiles, useShareFile } from '../../lib/hooks/savedFiles'
import { spacing } from '../../lib/theme/tokens'
import { SavedFileRow } from './SavedFileRow'

type SavedFileActionsProps = {
  files: SavedFile[]
  /** The subject of the mail. */
  subject: string
}

/** Lists `files`. The share sheet takes one file, so each of several files has its own button. */
export function SavedFileActions({ files, subject }: SavedFileActionsProps) {
  const { t } = useTranslation()
  const share = useShareFile()
  const mail = useMailFiles()
  const onlyFile = files.length === 1 ? files[0] : undefined
  const hasNoMailApp = mail.data === 'noMailApp'

  return (
    <View style={styles.container}>
      <RowCard>
        {files.map((file) => (
          <SavedFileRow
            key={file.uri}
            file={file}
            trailing={
              !onlyFile && (
                <IconButton
                  icon="share-variant-outline"
                  label={t('reports.files.shareNamed', { name: file.name })}
                  disabled={share.isPending}
                  onPress={() => share.mutate(file)}
                />
              )
            }
          />
        ))}
      </RowCard>
      {hasNoMailApp && (
        <Banner tone="warning" icon="email-off-outline" message={t('reports.files.noMailApp')} />
      )}
      <ErrorBanner error={share.error ?? mail.error} />
      <ButtonRow>
        <Button
          flex={1}
          variant="outlined"
          icon="email-outline"
          label={t('reports.files.mail')}
          isLoading={mail.isPending}
          onPress={() =>
            mail.mutate({
              subject,
              body: t('reports.files.mailBody', { subject }),
              attachments: files,
            })
          }
        />
        {onlyFile && (
          <Button
            flex={1}
            icon="share-variant-outline"
            label={t('reports.files.share')}
            isLoading={share.isPending}
            onPress={() => share.mutate(onlyFile)}
          />
        )}
      </ButtonRow>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
})
