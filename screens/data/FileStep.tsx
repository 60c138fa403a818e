// The first step of an import: what it does, and the button that picks the file.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { RowCard } from '../../components/Card'
import { IconCircle } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { usePickCatalog, type PickedCatalog } from '../../lib/hooks/catalogImport'
import { CatalogFileError } from '../../lib/import/sheet'
import { colors, spacing } from '../../lib/theme/tokens'

const FACTS = [
  { name: 'sources', icon: 'swap-horizontal' },
  { name: 'preview', icon: 'eye-outline' },
  { name: 'stock', icon: 'refresh' },
] as const

function FileErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation()
  const message =
    error instanceof CatalogFileError
      ? t(`catalogImport.fileError.${error.code}`, { rowNumber: error.details.rowNumber })
      : t('catalogImport.fileError.unreadable')
  return <Banner tone="error" icon="alert-circle-outline" message={message} />
}

export function FileStep({ onPicked }: { onPicked: (catalog: PickedCatalog) => void }) {
  const { t } = useTranslation()
  const picking = usePickCatalog()
  const pickFile = () =>
    picking.mutate(undefined, { onSuccess: (catalog) => catalog && onPicked(catalog) })
  const footer = (
    <>
      {picking.error && <FileErrorBanner error={picking.error} />}
      <Button
        icon="folder-open-outline"
        label={t(picking.isPending ? 'catalogImport.reading' : 'catalogImport.chooseFile')}
        isLoading={picking.isPending}
        onPress={pickFile}
      />
    </>
  )
  return (
    <Screen title={t('catalogImport.title')} footer={footer}>
      <View style={styles.intro}>
        <IconCircle name="file-table-outline" size={64} surface={colors.track} />
        <AppText variant="total" role="heading" align="center">
          {t('catalogImport.intro.heading')}
        </AppText>
        <AppText tone="secondary" align="center">
          {t('catalogImport.intro.message')}
        </AppText>
      </View>
      <RowCard>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`catalogImport.intro.${name}`)}
            subtitle={t(`catalogImport.intro.${name}Detail`)}
          />
        ))}
      </RowCard>
    </Screen>
  )
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
})
