// The date filter of the Sales Log: a preset or a custom range.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../components/Chip'
import { OptionSheet } from '../../components/OptionSheet'
import type { Option } from '../../components/SegmentedControl'
import { getYear, type DateRange } from '../../lib/domain/businessDate'
import { DATE_PRESETS, type DatePreset } from '../../lib/domain/salesLogDays'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import { DateRangeSheet } from './DateRangeSheet'

export type DateSelection = DatePreset | DateRange | undefined

type DateFilterProps = { value: DateSelection; onChange: (value: DateSelection) => void }
type DateOption = DatePreset | 'custom' | undefined

export function DateFilter({ value, onChange }: DateFilterProps) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useToday()
  const [isOptionSheetOpen, setIsOptionSheetOpen] = useState(false)
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false)
  const isCustom = typeof value === 'object'
  const options: Option<DateOption>[] = [
    { value: undefined, label: t('invoices.filter.allDates') },
    ...DATE_PRESETS.map((preset) => ({
      value: preset,
      label: t(`invoices.filter.datePreset.${preset}`),
    })),
    { value: 'custom', label: t('invoices.filter.customDates') },
  ]

  const formatRange = ({ from, to }: DateRange) => {
    const style = getYear(from) === getYear(today) ? 'dayMonth' : 'date'
    if (from === to) return formatDate(from, style)
    return `${formatDate(from, style)} – ${formatDate(to, style)}`
  }
  const label = isCustom
    ? formatRange(value)
    : t(value ? `invoices.filter.datePreset.${value}` : 'invoices.filter.allDates')

  return (
    <>
      <Chip
        label={label}
        isSelected={value !== undefined}
        onPress={() => setIsOptionSheetOpen(true)}
      />
      {isOptionSheetOpen && (
        <OptionSheet<DateOption>
          title={t('invoices.filter.dates')}
          options={options}
          value={isCustom ? 'custom' : value}
          onChange={(option) =>
            option === 'custom' ? setIsRangeSheetOpen(true) : onChange(option)
          }
          onClose={() => setIsOptionSheetOpen(false)}
        />
      )}
      {isRangeSheetOpen && (
        <DateRangeSheet
          initialRange={isCustom ? value : undefined}
          onApply={onChange}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </>
  )
}
