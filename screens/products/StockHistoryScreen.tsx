// One product's stock movements, newest first, in one card per day.

import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card, CardSegment, SectionHeader } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { HeroAmount } from '../../components/HeroAmount'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { listContentStyle } from '../../components/ScreenFrame'
import type { ProductView } from '../../lib/database/queries/products'
import { getBusinessDate } from '../../lib/domain/businessDate'
import { useProduct, useStockMovements } from '../../lib/hooks/catalog'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { StockMovementRow } from './StockMovementRow'
import { useStockAdjustLabel } from './useStockAdjustLabel'

function OnHandHeader({ view: { product, onHandThousandths, isLow } }: { view: ProductView }) {
  const { t } = useTranslation()
  const { formatQuantity } = useFormatter()
  return (
    <View style={styles.header}>
      <IncompleteHistoryBanner />
      <Card variant="report" style={styles.onHand}>
        <AppText variant="title">{product.name}</AppText>
        <HeroAmount tone={isLow ? 'warning' : 'primary'}>
          {formatQuantity(onHandThousandths, product.unit)}
        </HeroAmount>
        <AppText variant="caption" tone="secondary">
          {t('products.onHand')}
        </AppText>
      </Card>
    </View>
  )
}

function MovementList({ view }: { view: ProductView }) {
  const { t } = useTranslation()
  const { timeZone } = useStore()
  const { formatDate } = useFormatter()
  const today = useToday()
  const query = useStockMovements(view.product.id)
  const getDate = (index: number) => {
    const movement = query.data?.[index]
    return movement && getBusinessDate(movement.at, timeZone)
  }
  return (
    <QueryContent query={query}>
      {(movements) => (
        <FlashList
          data={movements}
          renderItem={({ item, index }) => {
            const date = getBusinessDate(item.at, timeZone)
            const isFirst = date !== getDate(index - 1)
            return (
              <View style={isFirst && styles.day}>
                {isFirst && (
                  <SectionHeader title={date === today ? t('common.today') : formatDate(date)} />
                )}
                <CardSegment isFirst={isFirst} isLast={date !== getDate(index + 1)}>
                  <StockMovementRow movement={item} unit={view.product.unit} />
                </CardSegment>
              </View>
            )
          }}
          ListHeaderComponent={<OnHandHeader view={view} />}
          ListEmptyComponent={<EmptyState icon="history" message={t('products.history.empty')} />}
          onEndReached={() => {
            if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
          }}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </QueryContent>
  )
}

export default function StockHistoryScreen({ navigation, route }: ScreenProps<'StockHistory'>) {
  const { t } = useTranslation()
  const adjustLabel = useStockAdjustLabel()
  const { productId } = route.params
  const query = useProduct(productId)
  const product = query.data?.product
  const footer = product?.tracksStock && !product.archived && (
    <Button
      icon="plus-minus-variant"
      label={adjustLabel}
      onPress={() => navigation.navigate('StockAdjust', { productId })}
    />
  )
  return (
    <Screen title={t('products.history.title')} layout="fill" footer={footer}>
      <QueryContent query={query}>
        {(view) =>
          view ? (
            <MovementList view={view} />
          ) : (
            <EmptyState icon="tag-off-outline" message={t('products.notFound')} />
          )
        }
      </QueryContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  onHand: { gap: spacing.xs },
  day: { paddingTop: spacing.md },
})
