// An invoice's status in its colour.

import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import type { InvoiceStatus } from '../../lib/domain/receivables'
import { STATUS_TONES } from './invoiceAppearance'

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }) {
  const { t } = useTranslation()
  return <Badge label={t(`common.invoiceStatus.${status}`)} tone={STATUS_TONES[status]} />
}
