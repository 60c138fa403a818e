// Revenue less expenses.

import { useTranslation } from 'react-i18next'
import { AmountRow, TotalRow } from '../../components/AmountRow'
import { Card } from '../../components/Card'
import type { Report } from '../../lib/domain/report'
import { useFormatter } from '../../lib/hooks/storeSession'

export function NetCard({ report: { revenue, expenses, net } }: { report: Report }) {
  const { t } = useTranslation()
  const { formatMoney, formatPlainMoney } = useFormatter()
  return (
    <Card variant="report">
      <AmountRow label={t('reports.revenue')} value={formatPlainMoney(revenue)} />
      <AmountRow label={t('reports.expenses')} value={formatPlainMoney(-expenses)} />
      <TotalRow
        label={t('reports.net')}
        value={formatMoney(net)}
        tone={net < 0 ? 'error' : undefined}
      />
    </Card>
  )
}
