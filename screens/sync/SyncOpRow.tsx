// One change that waits to be sent: what it is, and when it was made.

import { useTranslation } from 'react-i18next'
import type { IconName } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import type { SyncOp } from '../../lib/database/syncQueue'
import type { Entity } from '../../lib/domain/records'
import { useFormatter } from '../../lib/hooks/storeSession'

export const ENTITY_ICONS: Record<Entity, IconName> = {
  store: 'storefront-outline',
  member: 'account-outline',
  product: 'tag-outline',
  customer: 'account-outline',
  expense: 'cash-multiple',
  draft: 'file-document-edit-outline',
  invoice: 'receipt-text-outline',
  invoiceVoid: 'cancel',
  payment: 'cash-plus',
  refund: 'cash-refund',
  stockMovement: 'package-variant-closed',
}

function getRecordName(op: SyncOp): string | null {
  if (op.entity === 'invoice') return op.record.number
  return op.entity === 'product' || op.entity === 'customer' ? op.record.name : null
}

function getRecordAmount({ record }: SyncOp): number | null {
  if ('total' in record) return record.total
  return 'amount' in record ? record.amount : null
}

export function SyncOpRow({ op }: { op: SyncOp }) {
  const { t } = useTranslation()
  const { formatDateTime, formatPlainMoney } = useFormatter()
  const entityName = t(`sync.entity.${op.entity}`)
  const time = formatDateTime(op.createdAt)
  const name = getRecordName(op)
  const amount = getRecordAmount(op)
  return (
    <ListRow
      icon={ENTITY_ICONS[op.entity]}
      title={name ?? entityName}
      subtitle={name ? `${entityName} · ${time}` : time}
      value={amount === null ? undefined : formatPlainMoney(amount)}
    />
  )
}
