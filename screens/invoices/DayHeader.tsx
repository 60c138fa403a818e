// The heading of one day of the Sales Log, with its count and revenue.

import { useTranslation } from 'react-i18next'
import { SectionHeader } from '../../components/Card'
import type { DayTotals } from '../../lib/domain/salesLogDays'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useFormatDay } from './useFormatDay'

/** Shows only the date while `totals` is unknown. */
export function DayHeader({ date, totals }: { date: string; totals?: DayTotals | null }) {
  const { t } = useTranslation()
  const { formatMoney, formatNumber } = useFormatter()
  const formatDay = useFormatDay('weekdayDate')
  if (!totals) return <SectionHeader title={formatDay(date)} />

  const { saleCount, voidCount, revenue } = totals
  const titleParts = [
    formatDay(date),
    saleCount > 0 &&
      t('invoices.log.saleCount', { count: saleCount, formattedCount: formatNumber(saleCount) }),
    voidCount > 0 && t('invoices.log.voidCount', { formattedCount: formatNumber(voidCount) }),
  ]
  return (
    <SectionHeader
      title={titleParts.filter(Boolean).join(' · ')}
      trailingText={saleCount > 0 ? formatMoney(revenue) : undefined}
    />
  )
}
