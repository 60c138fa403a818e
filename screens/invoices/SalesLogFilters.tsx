// The filter chips of the Sales Log, with their sheets.

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChipBar } from '../../components/Chip'
import { OptionSheet } from '../../components/OptionSheet'
import type { Option } from '../../components/SegmentedControl'
import { PAYMENT_METHODS, type PaymentMethod } from '../../lib/domain/fields'
import { INVOICE_STATUSES, type InvoiceStatus } from '../../lib/domain/receivables'
import { useCustomerNames } from '../../lib/hooks/customerNames'
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet'
import { DateFilter, type DateSelection } from './DateFilter'

export type FilterSelection = {
  dates?: DateSelection
  status?: InvoiceStatus
  paymentMethod?: PaymentMethod
  customerId?: string
}

type FilterProps<Value> = { value: Value; onChange: (value: Value) => void }

function OptionFilter<Value>({
  title,
  options,
  value,
  onChange,
}: FilterProps<Value | undefined> & { title: string; options: Option<Value>[] }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

/** A draft is not an invoice, so that status opens the Drafts screen. */
function StatusFilter({ value, onChange }: FilterProps<InvoiceStatus | undefined>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const options: Option<InvoiceStatus | 'draft'>[] = [
    ...INVOICE_STATUSES.map((status) => ({
      value: status,
      label: t(`common.invoiceStatus.${status}`),
    })),
    {
      value: 'draft',
      label: t('invoices.filter.draft'),
      description: t('invoices.filter.draftHint'),
    },
  ]
  return (
    <OptionFilter
      title={t('invoices.filter.status')}
      options={options}
      value={value}
      onChange={(status) => (status === 'draft' ? navigation.navigate('Drafts') : onChange(status))}
    />
  )
}

function CustomerFilter({ value, onChange }: FilterProps<string | undefined>) {
  const { t } = useTranslation()
  const { data: customerNames } = useCustomerNames()
  const [isOpen, setIsOpen] = useState(false)
  const title = t('invoices.filter.customer')
  if (value !== undefined) {
    return (
      <Chip
        label={customerNames?.get(value) ?? title}
        icon="close"
        isSelected
        onPress={() => onChange(undefined)}
      />
    )
  }
  return (
    <>
      <Chip label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <CustomerPickerSheet onPick={onChange} onClose={() => setIsOpen(false)} />}
    </>
  )
}

export function SalesLogFilters({ value, onChange }: FilterProps<FilterSelection>) {
  const { t } = useTranslation()
  // A log that opens on a customer shows that chip first, where a narrow screen cannot hide it.
  const [isCustomerFirst] = useState(value.customerId !== undefined)
  const customerFilter = (
    <CustomerFilter
      value={value.customerId}
      onChange={(customerId) => onChange({ ...value, customerId })}
    />
  )
  return (
    <ChipBar>
      {isCustomerFirst && customerFilter}
      <DateFilter value={value.dates} onChange={(dates) => onChange({ ...value, dates })} />
      <StatusFilter value={value.status} onChange={(status) => onChange({ ...value, status })} />
      <OptionFilter
        title={t('invoices.filter.payment')}
        options={PAYMENT_METHODS.map((method) => ({
          value: method,
          label: t(`common.paymentMethod.${method}`),
        }))}
        value={value.paymentMethod}
        onChange={(paymentMethod) => onChange({ ...value, paymentMethod })}
      />
      {!isCustomerFirst && customerFilter}
    </ChipBar>
  )
}
