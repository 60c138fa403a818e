// The customer's contact details, the link to all their sales and the entry of an opening balance.

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RowCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import type { Customer } from '../../lib/domain/customer'
import { OpeningBalanceSheet } from './OpeningBalanceSheet'

export function CustomerLinks({ customer }: { customer: Customer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <RowCard>
        <ListRow
          icon="receipt-text-outline"
          title={t('customers.detail.allSales')}
          hasChevron
          onPress={() => navigation.navigate('SalesLog', { customerId: customer.id })}
        />
        {!customer.deleted && (
          <ListRow
            icon="notebook-outline"
            title={t('customers.openingBalance.add')}
            subtitle={t('customers.openingBalance.shortHint')}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ListRow icon="account-outline" title={customer.name} subtitle={customer.phone} />
      </RowCard>
      {isSheetOpen && (
        <OpeningBalanceSheet customerId={customer.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}
