// One line of the cart: its name, unit price, quantity stepper and total.

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconButton } from '../../components/Button'
import { Touchable } from '../../components/Touchable'
import type { SaleLine } from '../../lib/domain/invoice'
import { calculateLineTotal } from '../../lib/domain/invoiceTotals'
import { useFormatter } from '../../lib/hooks/storeSession'
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../lib/theme/tokens'

type CartLineRowProps = {
  line: SaleLine
  lineIndex: number
  /** The stock on hand when the cart holds more than that, and otherwise null. */
  insufficientStockThousandths: number | null
  onEdit: (lineIndex: number) => void
  onStep: (lineIndex: number, unitCount: number) => void
}

function useStockWarning(onHandThousandths: number | null, unit: string): string | null {
  const { t } = useTranslation()
  const { formatQuantity } = useFormatter()
  if (onHandThousandths === null) return null
  return onHandThousandths > 0
    ? t('sales.line.aboveStock', { quantity: formatQuantity(onHandThousandths, unit) })
    : t('sales.line.noStock')
}

export const CartLineRow = memo(function CartLineRow({
  line,
  lineIndex,
  insufficientStockThousandths,
  onEdit,
  onStep,
}: CartLineRowProps) {
  const { t } = useTranslation()
  const { formatPlainMoney, formatQuantity } = useFormatter()
  const { nameSnapshot: name, unit, note } = line
  const price = formatPlainMoney(line.unitPrice)
  const priceText = unit
    ? t('sales.line.perUnit', { price, unit })
    : t('sales.line.each', { price })
  const details = note ? `${priceText} · ${note}` : priceText
  const stockWarning = useStockWarning(insufficientStockThousandths, unit)
  const editLine = () => onEdit(lineIndex)
  return (
    // The quantity and the total also open the line. Assistive technology uses the inner button.
    <Pressable accessible={false} tabIndex={-1} onPress={editLine} style={styles.row}>
      <Touchable
        aria-label={t('sales.line.edit', { name })}
        accessibilityHint={stockWarning ? `${details}, ${stockWarning}` : details}
        onPress={editLine}
        style={styles.description}
      >
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {details}
        </AppText>
        {stockWarning && (
          <AppText variant="captionStrong" tone="warning">
            {stockWarning}
          </AppText>
        )}
      </Touchable>
      <View style={styles.figures}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={t('sales.line.decrease', { name })}
            onPress={() => onStep(lineIndex, -1)}
          />
          <AppText variant="title" align="center" isNumeric style={styles.quantity}>
            {formatQuantity(line.qtyThousandths)}
          </AppText>
          <IconButton
            icon="plus"
            label={t('sales.line.increase', { name })}
            onPress={() => onStep(lineIndex, 1)}
          />
        </View>
        <AppText variant="rowStrong" align="right" isNumeric style={styles.total}>
          {formatPlainMoney(calculateLineTotal(line))}
        </AppText>
      </View>
    </Pressable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  description: { flexGrow: 1, flexBasis: 112, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  quantity: { minWidth: 20 },
  total: { minWidth: 68 },
})
