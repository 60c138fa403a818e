// The products with the most revenue in a period. They load after the rest of the report.

import { useTranslation } from 'react-i18next'
import { RowCard, Section } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { QueryContent } from '../../components/QueryContent'
import type { Period } from '../../lib/domain/period'
import { useReportBestSellers } from '../../lib/hooks/reports'
import { useFormatter } from '../../lib/hooks/storeSession'

export function BestSellers({ period }: { period: Period }) {
  const { t } = useTranslation()
  const { formatPlainMoney, formatQuantity } = useFormatter()
  const query = useReportBestSellers(period)
  if (query.data?.length === 0) return null
  return (
    <Section title={t('reports.bestSellers')}>
      <QueryContent query={query}>
        {(bestSellers) => (
          <RowCard>
            {bestSellers.map(({ productId, product, qtyThousandths, revenue }) => (
              <ListRow
                key={productId}
                title={product?.name ?? t('reports.unknownProduct')}
                subtitle={t('reports.quantitySold', {
                  quantity: formatQuantity(qtyThousandths, product?.unit),
                })}
                value={formatPlainMoney(revenue)}
              />
            ))}
          </RowCard>
        )}
      </QueryContent>
    </Section>
  )
}
