// Chooses the first and last date of the Sales Log.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { DateField } from '../../components/form/ChoiceFields'
import { Sheet } from '../../components/Sheet'
import type { DateRange } from '../../lib/domain/businessDate'
import { useToday } from '../../lib/hooks/useToday'

type DateRangeSheetProps = {
  initialRange?: DateRange
  onApply: (range: DateRange) => void
  onClose: () => void
}

/** Moving one date past the other moves both, so the range is never empty. */
export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation()
  const today = useToday()
  const [{ from, to }, setRange] = useState(initialRange ?? { from: today, to: today })
  const applyRange = () => {
    onApply({ from, to })
    onClose()
  }
  return (
    <Sheet
      title={t('invoices.filter.customDates')}
      onClose={onClose}
      footer={<Button label={t('invoices.filter.apply')} onPress={applyRange} />}
    >
      <DateField
        label={t('invoices.filter.from')}
        value={from}
        maximumDate={today}
        onChange={(date) => setRange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label={t('invoices.filter.to')}
        value={to}
        maximumDate={today}
        onChange={(date) => setRange({ from: date < from ? date : from, to: date })}
      />
    </Sheet>
  )
}
