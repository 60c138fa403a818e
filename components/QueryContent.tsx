// Shows a query's loading state, its error, or its data.

import { useQueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors, spacing } from '../lib/theme/tokens'
import { EmptyState } from './EmptyState'

type QueryState<Data> = { data: Data | undefined; isError: boolean }

export function LoadingState() {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.secondary}
      style={styles.loading}
    />
  )
}

function LoadErrorState() {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  // A screen's other queries, such as its stock levels, usually failed for the same reason.
  const retryFailedQueries = () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    })
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: retryFailedQueries }}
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
  if (query.isError) return <LoadErrorState />
  return query.data === undefined ? <LoadingState /> : children(query.data)
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xxxl },
})
