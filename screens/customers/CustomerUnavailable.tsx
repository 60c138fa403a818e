// The screen of a customer that is loading, failed to load or is not in the database.

import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import type { useCustomerAccount } from '../../lib/hooks/customers'

export function CustomerUnavailable({ query }: { query: ReturnType<typeof useCustomerAccount> }) {
  const { t } = useTranslation()
  return (
    <Screen title={t('customers.detail.title')}>
      <QueryContent query={query}>
        {() => <EmptyState icon="account-outline" message={t('customers.detail.notFound')} />}
      </QueryContent>
    </Screen>
  )
}
