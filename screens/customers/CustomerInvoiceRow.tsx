// An invoice on which a balance or a refund is due. It opens Invoice Detail.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../components/ListRow'
import type { InvoiceView } from '../../lib/domain/receivables'
import { useFormatter } from '../../lib/hooks/storeSession'
import { InvoiceStatusBadge } from '../invoices/InvoiceStatusBadge'
import { useFormatDay } from '../invoices/useFormatDay'

export function CustomerInvoiceRow({ view }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatPlainMoney } = useFormatter()
  const formatDay = useFormatDay('dayMonth')
  const { invoice, status, balanceDue, refundDue } = view
  return (
    <ListRow
      title={invoice.kind === 'sale' ? invoice.number : t('common.openingBalance')}
      subtitle={`${formatDay(invoice.businessDate)} · ${formatPlainMoney(invoice.total)}`}
      value={formatPlainMoney(balanceDue || refundDue)}
      trailing={<InvoiceStatusBadge status={status} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  )
}
