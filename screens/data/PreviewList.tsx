// What an import will add, update and reject, one kind at a time.

import { FlashList } from '@shopify/flash-list'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { CardSegment } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { listContentStyle } from '../../components/ScreenFrame'
import { SegmentedControl } from '../../components/SegmentedControl'
import type { ProductAddition, ProductUpdate } from '../../lib/domain/importPlan'
import type { ImportPreview } from '../../lib/hooks/catalogImport'
import { useFormatter } from '../../lib/hooks/storeSession'
import { isImplausiblePrice } from '../../lib/import/amountShorthand'
import type { RejectedRow } from '../../lib/import/rowRejection'
import { spacing } from '../../lib/theme/tokens'
import { ProductRow } from '../products/ProductRow'
import { RejectionRow, UpdatedProductRow } from './PreviewRows'
import { useCountOptions } from './useCountOptions'

type PreviewItem = ProductAddition | ProductUpdate | RejectedRow

const TABS = ['added', 'updated', 'rejected'] as const

function PreviewRow({ item }: { item: PreviewItem }) {
  if ('reason' in item) return <RejectionRow {...item} />
  if ('existing' in item) return <UpdatedProductRow {...item} />
  const { onHandThousandths } = item.imported
  return <ProductRow product={item.imported} stock={{ onHandThousandths, isLow: false }} />
}

export function PreviewList({ preview, header }: { preview: ImportPreview; header: ReactNode }) {
  const { t } = useTranslation()
  const { currency, formatNumber } = useFormatter()
  const getCountOptions = useCountOptions()
  const { plan, rejectedRows } = preview
  const itemsByTab = { added: plan.additions, updated: plan.updates, rejected: rejectedRows }
  const [tab, setTab] = useState(TABS.find((value) => itemsByTab[value].length > 0) ?? 'added')
  const items: PreviewItem[] = itemsByTab[tab]
  const lowPriceCount = [...plan.additions, ...plan.updates].filter(({ imported }) =>
    isImplausiblePrice(imported.price, currency),
  ).length

  const listHeader = (
    <View style={styles.header}>
      {header}
      {lowPriceCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('catalogImport.preview.lowPrices', getCountOptions(lowPriceCount))}
        />
      )}
      {rejectedRows.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('catalogImport.preview.rejectedNotice', getCountOptions(rejectedRows.length))}
          onPress={() => setTab('rejected')}
        />
      )}
      <SegmentedControl
        surface="page"
        label={t('catalogImport.preview.label')}
        options={TABS.map((value) => ({
          value,
          label: `${t(`catalogImport.preview.tab.${value}`)} · ${formatNumber(itemsByTab[value].length)}`,
        }))}
        value={tab}
        onChange={setTab}
      />
      {plan.unchangedCount > 0 && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('catalogImport.preview.unchanged', getCountOptions(plan.unchangedCount))}
        </AppText>
      )}
    </View>
  )
  return (
    <FlashList
      data={items}
      getItemType={() => tab}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <PreviewRow item={item} />
        </CardSegment>
      )}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <EmptyState icon="check" message={t(`catalogImport.preview.empty.${tab}`)} />
      }
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
})
