// The empty state of a period without sales.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import type { Period } from '../../lib/domain/period'
import { useToday } from '../../lib/hooks/useToday'

/** Offers a sale only if one made now would belong to `period`. */
export function NoSalesState({ period }: { period: Period }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const action = { label: t('reports.newSale'), onPress: () => navigation.navigate('NewSale') }
  return (
    <EmptyState
      icon="chart-bar"
      message={t('reports.noSales')}
      action={period.to >= today ? action : undefined}
    />
  )
}
