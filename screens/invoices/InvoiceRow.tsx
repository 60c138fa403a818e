// One invoice of the Sales Log. It opens Invoice Detail.

import { useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../components/ListRow'
import type { Invoice } from '../../lib/domain/invoice'
import type { InvoiceView } from '../../lib/domain/receivables'
import { useFormatter } from '../../lib/hooks/storeSession'
import { METHOD_ICONS } from './invoiceAppearance'
import { InvoiceStatusBadge } from './InvoiceStatusBadge'

type InvoiceRowProps = {
  view: InvoiceView
  /** With these, an invoice that has a customer is titled by the customer and not by its lines. */
  customerNames?: ReadonlyMap<string, string>
}

function describeLines(t: TFunction, { lines }: Invoice): string {
  const [firstLine] = lines
  if (!firstLine) return t('common.openingBalance')
  const name = firstLine.nameSnapshot || firstLine.note || t('common.quickSale')
  return lines.length > 1 ? `${name}\u00a0+${lines.length - 1}` : name
}

export function InvoiceRow({ view: { invoice, status }, customerNames }: InvoiceRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatPlainMoney, formatTime } = useFormatter()
  const customerName = invoice.customerId && customerNames?.get(invoice.customerId)
  return (
    <ListRow
      icon={status === 'void' ? 'cancel' : METHOD_ICONS[invoice.paymentMethod]}
      title={customerName || describeLines(t, invoice)}
      subtitle={
        invoice.kind === 'sale'
          ? `${formatTime(invoice.createdAt)} · ${invoice.number}`
          : invoice.number
      }
      value={formatPlainMoney(invoice.total)}
      isValueStruckOut={status === 'void'}
      trailing={<InvoiceStatusBadge status={status} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  )
}
