// Finds invoices of any date by number.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { RowCard, Section } from '../../components/Card'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { SearchField } from '../../components/SearchField'
import type { InvoiceView } from '../../lib/domain/receivables'
import { groupByBusinessDate } from '../../lib/domain/salesLogDays'
import { useCustomerNames } from '../../lib/hooks/customerNames'
import { useInvoicesByNumber } from '../../lib/hooks/invoices'
import { spacing } from '../../lib/theme/tokens'
import { InvoiceRow } from './InvoiceRow'
import { useFormatDay } from './useFormatDay'

function LookupResults({ text, views }: { text: string; views: InvoiceView[] }) {
  const { t } = useTranslation()
  const formatDay = useFormatDay('weekdayDate')
  const { data: customerNames } = useCustomerNames()
  if (!/\d/.test(text)) return <EmptyState icon="pound" message={t('invoices.log.lookupHint')} />
  if (views.length === 0) return <NoResultsState query={text} />
  return [...groupByBusinessDate(views)].map(([date, dayViews]) => (
    <Section key={date} title={formatDay(date)}>
      <RowCard>
        {dayViews.map((view) => (
          <InvoiceRow key={view.invoice.id} view={view} customerNames={customerNames} />
        ))}
      </RowCard>
    </Section>
  ))
}

export function InvoiceLookup() {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const query = useInvoicesByNumber(text)
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.search}>
        <SearchField
          label={t('invoices.log.invoiceNumber')}
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </View>
      <IncompleteHistoryBanner />
      <QueryContent query={query}>
        {(views) => <LookupResults text={text} views={views} />}
      </QueryContent>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  search: { flexDirection: 'row' },
})
