// The icons and status colours of invoices and payments.

import type { IconName } from '../../components/Icon'
import type { PaymentMethod } from '../../lib/domain/fields'
import type { InvoiceStatus } from '../../lib/domain/receivables'
import type { StatusTone } from '../../lib/theme/tokens'

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-multiple',
  transfer: 'bank-outline',
  card: 'credit-card-outline',
  credit: 'clock-outline',
}

export const STATUS_TONES = {
  paid: 'success',
  credit: 'warning',
  partially_paid: 'warning',
  void: 'error',
} as const satisfies Record<InvoiceStatus, StatusTone>
