// Shows a query's loading state, its error, or its data.

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors, spacing } from '../lib/theme/tokens'
import { EmptyState } from './EmptyState'

type QueryState<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown }

export function LoadingState() {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.secondary}
      style={styles.loading}
    />
  )
}

export function QueryContent<Data>({
  query,
  children,
}: {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}) {
  const { t } = useTranslation()
  if (query.isError) {
    const action = { label: t('common.retry'), onPress: query.refetch }
    return (
      <EmptyState icon="alert-circle-outline" message={t('common.loadFailed')} action={action} />
    )
  }
  return query.data === undefined ? <LoadingState /> : children(query.data)
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xxxl },
})
