// Two kinds of row in the import preview: a changed product and a rejected row.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import type { ImportField, ImportValues, ProductUpdate } from '../../lib/domain/importPlan'
import { useFormatter } from '../../lib/hooks/storeSession'
import type { RejectedRow } from '../../lib/import/rowRejection'
import { spacing, type StatusTone } from '../../lib/theme/tokens'

type DetailRowProps = { name: string; rowNumber: number; tone: StatusTone; lines: string[] }

function DetailRow({ name, rowNumber, tone, lines }: DetailRowProps) {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="row" numberOfLines={2} style={styles.name}>
          {name || t('catalogImport.preview.noName')}
        </AppText>
        <Badge tone={tone} label={t('catalogImport.preview.row', { rowNumber })} />
      </View>
      {lines.map((line) => (
        <AppText key={line} tone="secondary" numberOfLines={5}>
          {line}
        </AppText>
      ))}
    </View>
  )
}

export function UpdatedProductRow({ existing, imported, changedFields }: ProductUpdate) {
  const { t } = useTranslation()
  const { formatPlainMoney, formatQuantity } = useFormatter()
  const formatValue = (values: ImportValues, field: ImportField): string => {
    switch (field) {
      case 'price':
        return values.price === null ? t('products.openPrice') : formatPlainMoney(values.price)
      case 'cost':
        return values.cost === null
          ? t('catalogImport.preview.noValue')
          : formatPlainMoney(values.cost)
      case 'lowStockAtThousandths':
        return formatQuantity(values[field])
      case 'taxCategory':
        return t(`common.taxCategory.${values[field]}`)
      case 'tracksStock':
      case 'archived':
        return t(values[field] ? 'dataExport.value.yes' : 'dataExport.value.no')
      default:
        return values[field] || t('catalogImport.preview.noValue')
    }
  }
  const lines = changedFields.map((field) => {
    const label = t(
      `catalogImport.field.${field === 'lowStockAtThousandths' ? 'lowStockAt' : field}`,
    )
    return `${label}: ${formatValue(existing, field)} → ${formatValue(imported, field)}`
  })
  return (
    <DetailRow name={existing.name} rowNumber={imported.rowNumber} tone="neutral" lines={lines} />
  )
}

export function RejectionRow({ rowNumber, name, reason, field, value }: RejectedRow) {
  const { t } = useTranslation()
  const { currency } = useFormatter()
  const message = t(`catalogImport.rejection.${reason}`, {
    field: field && t(`catalogImport.field.${field}`),
    value,
    currency,
  })
  return <DetailRow name={name} rowNumber={rowNumber} tone="error" lines={[message]} />
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
})
