// What a finished import did.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card, Divider } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Screen } from '../../components/Screen'
import type { ImportPreview } from '../../lib/hooks/catalogImport'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'

export function ImportResult({ preview: { plan, rejectedRows } }: { preview: ImportPreview }) {
  const { t } = useTranslation()
  const navigation = useNavigation<ScreenProps<'CatalogImport'>['navigation']>()
  const { formatNumber } = useFormatter()
  const footer = (
    <Button label={t('catalogImport.done.action')} onPress={() => navigation.popTo('Products')} />
  )
  return (
    <Screen title={t('catalogImport.title')} leadingAction="close" footer={footer}>
      <Card variant="report">
        <View style={styles.heading}>
          <Icon name="check-circle-outline" size={48} tone="success" />
          <AppText variant="total" role="heading">
            {t('catalogImport.done.heading')}
          </AppText>
        </View>
        <Divider />
        <AmountRow
          label={t('catalogImport.done.added')}
          value={formatNumber(plan.additions.length)}
        />
        <AmountRow
          label={t('catalogImport.done.updated')}
          value={formatNumber(plan.updates.length)}
        />
        <AmountRow
          label={t('catalogImport.done.unchanged')}
          value={formatNumber(plan.unchangedCount)}
        />
        <AmountRow
          label={t('catalogImport.done.rejected')}
          value={formatNumber(rejectedRows.length)}
          tone={rejectedRows.length > 0 ? 'warning' : 'primary'}
        />
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
})
