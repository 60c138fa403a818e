// What Products shows when its filter or its search leaves no product.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import { useHasOwnerRole } from '../../lib/hooks/storeSession'
import { getPrefillParams } from './productSearch'

export type ProductFilter = 'all' | 'lowStock' | 'archived'

type ProductsEmptyStateProps = { filter: ProductFilter; query: string; onShowAll: () => void }

export function ProductsEmptyState({ filter, query, onShowAll }: ProductsEmptyStateProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasOwnerRole = useHasOwnerRole()
  const showAllAction = { label: t('products.list.showAll'), onPress: onShowAll }

  if (query.trim() !== '') {
    const createAction = {
      label: t('products.list.create'),
      onPress: () => navigation.navigate('ProductEdit', getPrefillParams(query)),
    }
    return <NoResultsState query={query} action={filter === 'all' ? createAction : showAllAction} />
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon={filter === 'lowStock' ? 'check-circle-outline' : 'archive-outline'}
        message={t(`products.list.empty.${filter}`)}
        action={showAllAction}
      />
    )
  }
  const importAction = {
    label: t('products.list.import'),
    onPress: () => navigation.navigate('CatalogImport'),
  }
  return (
    <EmptyState
      icon="tag-outline"
      message={t('products.list.empty.all')}
      action={hasOwnerRole ? importAction : undefined}
    />
  )
}
