// Opens all of a customer's sales, and the entry of an opening balance.

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChipGroup } from '../../components/Chip'
import type { Customer } from '../../lib/domain/customer'
import { OpeningBalanceSheet } from './OpeningBalanceSheet'

export function CustomerLinks({ customer }: { customer: Customer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <ChipGroup>
      <Chip
        icon="format-list-bulleted"
        label={t('customers.detail.allSales')}
        onPress={() => navigation.navigate('SalesLog', { customerId: customer.id })}
      />
      {!customer.deleted && (
        <Chip
          icon="plus"
          label={t('customers.openingBalance.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OpeningBalanceSheet customerId={customer.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </ChipGroup>
  )
}
