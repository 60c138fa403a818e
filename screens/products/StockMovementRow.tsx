// One movement of a product's stock. A sale or a void opens its invoice.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { IconName } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import type { MovementView } from '../../lib/database/queries/stockMovements'
import type { MovementReason } from '../../lib/domain/product'
import { useFormatter } from '../../lib/hooks/storeSession'
import { formatQuantityChange } from './formatQuantityChange'

const REASON_ICONS: Record<MovementReason, IconName> = {
  sale: 'receipt-text-outline',
  void: 'cancel',
  receive: 'truck-outline',
  damage: 'package-variant-remove',
  count: 'clipboard-check-outline',
}

export function StockMovementRow({ movement, unit }: { movement: MovementView; unit: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { reason, qtyThousandths, at, invoice, note } = movement
  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      title={t(`common.movementReason.${reason}`)}
      subtitle={[formatter.formatTime(at), invoice?.number, note].filter(Boolean).join(' · ')}
      value={formatQuantityChange(formatter, qtyThousandths, unit)}
      valueTone={qtyThousandths > 0 ? 'success' : 'primary'}
      onPress={
        invoice ? () => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }) : undefined
      }
    />
  )
}
