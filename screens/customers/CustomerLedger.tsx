// A customer's balance, open invoices and paged payments, as one virtualised list.

import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CardSegment, SectionHeader } from '../../components/Card'
import { LoadingState, QueryContent } from '../../components/QueryContent'
import { listContentStyle } from '../../components/ScreenFrame'
import type { PaymentGroup } from '../../lib/database/queries/paymentGroups'
import type { InvoiceView } from '../../lib/domain/receivables'
import type { CustomerAccount } from '../../lib/hooks/customers'
import { useCustomerPaymentGroups } from '../../lib/hooks/payments'
import { spacing } from '../../lib/theme/tokens'
import { CustomerInvoiceRow } from './CustomerInvoiceRow'
import { PaymentDetailSheet } from './payments/PaymentDetailSheet'
import { PaymentRow } from './payments/PaymentRow'

type Row =
  | { type: 'invoice'; key: string; view: InvoiceView }
  | { type: 'payment'; key: string; parts: PaymentGroup }

type ListItem =
  { type: 'title'; key: string; title: string } | (Row & { isFirst: boolean; isLast: boolean })

function buildSection(title: string, rows: Row[]): ListItem[] {
  if (rows.length === 0) return []
  return [
    { type: 'title', key: title, title },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]
}

/** `views` is oldest first, and the rows are newest first. */
function buildInvoiceRows(views: InvoiceView[]): Row[] {
  return views.map((view): Row => ({ type: 'invoice', key: view.invoice.id, view })).reverse()
}

function buildPaymentRows(groups: PaymentGroup[] = []): Row[] {
  return groups.map((parts) => ({ type: 'payment', key: parts[0].payment.id, parts }))
}

type CustomerLedgerProps = { account: CustomerAccount; header: ReactElement }

export function CustomerLedger({ account, header }: CustomerLedgerProps) {
  const { t } = useTranslation()
  const payments = useCustomerPaymentGroups(account.customer.id)
  const [openGroupId, setOpenGroupId] = useState<string | null>(null)
  const items: ListItem[] = [
    ...buildSection(t('customers.refund.due'), buildInvoiceRows(account.invoicesWithRefundDue)),
    ...buildSection(t('customers.detail.creditInvoices'), buildInvoiceRows(account.openInvoices)),
    ...buildSection(t('customers.payment.listTitle'), buildPaymentRows(payments.data)),
  ]

  const renderRow = (row: Row) => {
    if (row.type === 'invoice') return <CustomerInvoiceRow view={row.view} />
    const [{ payment, invoiceNumber }] = row.parts
    const count = row.parts.length
    return (
      <PaymentRow
        parts={row.parts}
        invoiceText={count > 1 ? t('customers.payment.invoiceCount', { count }) : invoiceNumber}
        onPress={() => setOpenGroupId(payment.groupId)}
      />
    )
  }

  const renderItem = ({ item }: { item: ListItem }) => {
    if (item.type === 'title') return <SectionHeader title={item.title} />
    return (
      <View style={item.isLast && styles.sectionEnd}>
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {renderRow(item)}
        </CardSegment>
      </View>
    )
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        ListFooterComponent={
          <QueryContent query={payments}>
            {() => payments.isFetchingNextPage && <LoadingState />}
          </QueryContent>
        }
        onEndReached={() =>
          payments.hasNextPage && payments.fetchNextPage({ cancelRefetch: false })
        }
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
      />
      {openGroupId !== null && (
        <PaymentDetailSheet groupId={openGroupId} onClose={() => setOpenGroupId(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: spacing.md },
})
