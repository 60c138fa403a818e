// The payments of one invoice, newest first.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RowCard, Section } from '../../components/Card'
import type { InvoiceView } from '../../lib/domain/receivables'
import { PaymentDetailSheet } from '../customers/payments/PaymentDetailSheet'
import { PaymentRow } from '../customers/payments/PaymentRow'

export function InvoicePayments({ view: { payments, refunds } }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const [openGroupId, setOpenGroupId] = useState<string | null>(null)
  if (payments.length === 0) return null
  return (
    <Section title={t('customers.payment.listTitle')}>
      <RowCard>
        {[...payments].reverse().map((payment) => (
          <PaymentRow
            key={payment.id}
            parts={[{ payment, refunds }]}
            onPress={() => setOpenGroupId(payment.groupId)}
          />
        ))}
      </RowCard>
      {openGroupId !== null && (
        <PaymentDetailSheet groupId={openGroupId} onClose={() => setOpenGroupId(null)} />
      )}
    </Section>
  )
}
