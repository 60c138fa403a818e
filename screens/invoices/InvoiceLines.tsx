// An invoice's lines. A long invoice shows its first lines, and all of them in a virtualised sheet.

import { FlashList } from '@shopify/flash-list'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Divider } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { Sheet } from '../../components/Sheet'
import type { InvoiceLine } from '../../lib/domain/invoice'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'

const MAX_INLINE_LINE_COUNT = 20

function LineRow({ line }: { line: InvoiceLine }) {
  const { t } = useTranslation()
  const { formatPlainMoney, formatQuantity } = useFormatter()
  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <AppText variant="row">{line.nameSnapshot || t('common.quickSale')}</AppText>
        {line.note !== '' && <AppText variant="caption">{line.note}</AppText>}
        <AppText variant="caption" tone="secondary">
          {`${formatQuantity(line.qtyThousandths, line.unit)} × ${formatPlainMoney(line.unitPrice)}`}
        </AppText>
      </View>
      <AppText variant="row" isNumeric>
        {formatPlainMoney(line.lineTotal)}
      </AppText>
    </View>
  )
}

export function InvoiceLines({ lines }: { lines: InvoiceLine[] }) {
  const { t } = useTranslation()
  const lineCount = useFormatter().formatNumber(lines.length)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      {lines.slice(0, MAX_INLINE_LINE_COUNT).map((line, index) => (
        <Fragment key={index}>
          <LineRow line={line} />
          <Divider />
        </Fragment>
      ))}
      {lines.length > MAX_INLINE_LINE_COUNT && (
        <>
          <ListRow
            title={t('invoices.detail.showAllLines', { lineCount })}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
          <Divider />
        </>
      )}
      {isSheetOpen && (
        <Sheet
          title={t('invoices.detail.allLines', { lineCount })}
          layout="fill"
          onClose={() => setIsSheetOpen(false)}
        >
          <FlashList
            data={lines}
            renderItem={({ item }) => <LineRow line={item} />}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // A long amount moves to its own line and leaves the name the full width.
  texts: { flexGrow: 1, flexBasis: '55%', gap: 2 },
})
