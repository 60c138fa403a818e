// The Revenue tab: totals, revenue over time or the day's cash, payment methods and best sellers.

import { useTranslation } from 'react-i18next'
import { AmountRow, Statistic, StatisticRow, TotalRow } from '../../components/AmountRow'
import { Card, Section } from '../../components/Card'
import type { Period } from '../../lib/domain/period'
import { listRevenueSeries, type CashSummary, type Report } from '../../lib/domain/report'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import { BarTable } from './BarTable'
import { BestSellers } from './BestSellers'
import { HeroCard } from './HeroCard'
import { NoSalesState } from './NoSalesState'
import { ReportContent } from './ReportContent'

type OpenPeriod = (period: Period) => void

const SERIES_DATE_STYLES = {
  day: 'date',
  month: 'weekdayDay',
  quarter: 'dayMonth',
  year: 'month',
} as const

function RevenueCard({ report }: { report: Report }) {
  const { t } = useTranslation()
  const { formatMoney, formatNumber } = useFormatter()
  return (
    <HeroCard label={t('reports.revenue')} amount={report.revenue}>
      <StatisticRow>
        <Statistic label={t('reports.invoices')} value={formatNumber(report.invoiceCount)} />
        <Statistic label={t('reports.averageSale')} value={formatMoney(report.averageSale)} />
      </StatisticRow>
      {report.discount > 0 && (
        <AmountRow label={t('reports.discounts')} value={formatMoney(report.discount)} />
      )}
    </HeroCard>
  )
}

function CashCard({ cash }: { cash: CashSummary }) {
  const { t } = useTranslation()
  const { formatMoney, formatPlainMoney } = useFormatter()
  return (
    <Section title={t('reports.cash.title')}>
      <Card variant="report">
        <AmountRow label={t('reports.cash.sales')} value={formatPlainMoney(cash.sales)} />
        <AmountRow
          label={t('reports.cash.debtsCollected')}
          value={formatPlainMoney(cash.debtsCollected)}
        />
        <AmountRow label={t('reports.cash.refunds')} value={formatPlainMoney(-cash.refunds)} />
        <AmountRow label={t('reports.cash.expenses')} value={formatPlainMoney(-cash.expenses)} />
        <TotalRow label={t('reports.cash.total')} value={formatMoney(cash.total)} />
      </Card>
    </Section>
  )
}

function RevenueSeries({ report, onOpenPeriod }: { report: Report; onOpenPeriod: OpenPeriod }) {
  const { formatDate } = useFormatter()
  const today = useToday()
  const rows = listRevenueSeries(report, today).map(({ key: period, amount }) => ({
    label: formatDate(period.from, SERIES_DATE_STYLES[report.period.type]),
    amount,
    onPress: () => onOpenPeriod(period),
  }))
  return <BarTable rows={rows} />
}

function PaymentMethods({ report }: { report: Report }) {
  const { t } = useTranslation()
  const rows = report.revenueByMethod.map(({ key, amount }) => ({
    label: t(`common.paymentMethod.${key}`),
    amount,
  }))
  return rows.length === 0 ? null : (
    <Section title={t('reports.byPaymentMethod')}>
      <BarTable rows={rows} />
    </Section>
  )
}

export function RevenueTab({ period, onOpenPeriod }: { period: Period; onOpenPeriod: OpenPeriod }) {
  return (
    <ReportContent period={period}>
      {(report) => {
        const isDay = period.type === 'day'
        const hasDayCash = isDay && Object.values(report.cash).some((amount) => amount !== 0)
        if (report.invoiceCount === 0 && !hasDayCash) return <NoSalesState period={period} />
        return (
          <>
            <RevenueCard report={report} />
            {isDay ? (
              <CashCard cash={report.cash} />
            ) : (
              <RevenueSeries report={report} onOpenPeriod={onOpenPeriod} />
            )}
            <PaymentMethods report={report} />
            <BestSellers period={period} />
          </>
        )
      }}
    </ReportContent>
  )
}
