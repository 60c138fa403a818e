// Says that no product on sale has a code, and offers to create one or to open the archived one.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { ErrorBanner } from '../../components/Banner'
import { Button, IconButton } from '../../components/Button'
import { useArchivedProductByCode } from '../../lib/hooks/saleCatalog'
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../lib/theme/tokens'
import { useOpenProductForm } from './useOpenProductForm'

type UnknownCodeNoticeProps = {
  code: string
  onDismiss: () => void
  /** Called before another screen opens. */
  onNavigate: () => void
}

export function UnknownCodeNotice({ code, onDismiss, onNavigate }: UnknownCodeNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openProductForm = useOpenProductForm()
  const { data: archivedProduct, error } = useArchivedProductByCode(code)
  if (archivedProduct === undefined) return <ErrorBanner error={error} />

  const openProduct = () => {
    onNavigate()
    if (archivedProduct) navigation.navigate('ProductEdit', { productId: archivedProduct.id })
    else openProductForm({ barcode: code })
  }
  return (
    <View style={styles.notice}>
      <View style={styles.messageRow}>
        <AppText role="alert" variant="label" tone="warning" numberOfLines={4} style={styles.text}>
          {archivedProduct
            ? t('sales.code.archived', { name: archivedProduct.name })
            : t('sales.code.unknown', { code })}
        </AppText>
        <IconButton
          icon="close"
          tone="warning"
          label={t('sales.code.dismiss')}
          onPress={onDismiss}
        />
      </View>
      <Button
        variant="outlined"
        label={t(archivedProduct ? 'sales.code.openProduct' : 'sales.catalog.createProduct')}
        onPress={openProduct}
        style={styles.action}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningSurface,
  },
  messageRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, marginRight: spacing.md },
})
