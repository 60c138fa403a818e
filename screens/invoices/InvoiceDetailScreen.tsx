// One invoice, with everything that can be done to it. Also the last step of a sale.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button, ButtonRow } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { getUnrefundedAmount, type InvoiceView } from '../../lib/domain/receivables'
import { useInvoice } from '../../lib/hooks/invoices'
import { useFormatter, useHasOwnerRole } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import type { ScreenProps } from '../../navigation/paramList'
import { TransferQr } from '../bank/TransferQr'
import { PaymentSheet } from '../customers/payments/PaymentSheet'
import { RefundSheet } from '../customers/payments/RefundSheet'
import { PrintButton } from '../printer/PrintButton'
import { CashReceived } from './CashReceived'
import { InvoiceCard } from './InvoiceCard'
import { InvoiceCustomerCard } from './InvoiceCustomerCard'
import { InvoiceMenu } from './InvoiceMenu'
import { InvoicePayments } from './InvoicePayments'
import { SharePdfButton } from './SharePdfButton'

type Settlement = 'payment' | 'refund'

/** Returns what the user can record on the invoice. Only the Owner records a refund. */
function getSettlement(view: InvoiceView, hasOwnerRole: boolean): Settlement | null {
  if (view.balanceDue > 0) return 'payment'
  return view.refundDue > 0 && hasOwnerRole ? 'refund' : null
}

/** Returns what is paid by transfer at the counter: the total, or a credit sale's part payment. */
function getTransferAmount({ invoice, payments, refunds }: InvoiceView): number {
  if (invoice.paymentMethod === 'transfer') return invoice.total
  const partPayment = payments.find(({ groupId }) => groupId === invoice.id)
  return partPayment?.method === 'transfer' ? getUnrefundedAmount(partPayment, refunds) : 0
}

function InvoiceNotices({ view: { invoiceVoid, balanceDue, refundDue } }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatter()
  const isHistoryComplete = useIsHistoryComplete()
  return (
    <>
      {invoiceVoid && (
        <Banner
          tone="error"
          icon="cancel"
          message={t('invoices.detail.voided', {
            time: formatDateTime(invoiceVoid.voidedAt),
            reason: invoiceVoid.reason,
          })}
        />
      )}
      {!isHistoryComplete && (balanceDue > 0 || refundDue > 0) && (
        <Banner icon="cloud-download-outline" message={t('customers.payment.waitsForDownload')} />
      )}
    </>
  )
}

function InvoiceDetail({ view, onNextSale }: { view: InvoiceView; onNextSale?: () => void }) {
  const { t } = useTranslation()
  const hasOwnerRole = useHasOwnerRole()
  const isHistoryComplete = useIsHistoryComplete()
  const [openSheet, setOpenSheet] = useState<Settlement | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const { invoice } = view
  const isJustCompleted = onNextSale !== undefined
  const isTakingMoney = isJustCompleted && view.status !== 'void' && invoice.total > 0
  const settlement = getSettlement(view, hasOwnerRole)

  const printButton = <PrintButton view={view} isJustCompleted={isJustCompleted} />
  const settlementButton = settlement && (
    <Button
      flex={1}
      variant={isJustCompleted ? 'outlined' : 'primary'}
      label={t(`customers.${settlement}.record`)}
      disabled={!isHistoryComplete}
      onPress={() => setOpenSheet(settlement)}
    />
  )
  // Right after a sale Print is docked, so that it needs no scrolling while the customer waits.
  const footer = isJustCompleted ? (
    <>
      {isTakingMoney && invoice.paymentMethod === 'cash' && <CashReceived total={invoice.total} />}
      <ButtonRow>
        {printButton}
        <Button flex={2} icon="plus" label={t('invoices.detail.nextSale')} onPress={onNextSale} />
      </ButtonRow>
    </>
  ) : (
    settlementButton && <ButtonRow>{settlementButton}</ButtonRow>
  )

  return (
    <Screen
      title={t('invoices.detail.title')}
      leadingAction={isJustCompleted ? 'close' : 'back'}
      actions={hasOwnerRole && <InvoiceMenu view={view} />}
      footer={footer}
    >
      <InvoiceNotices view={view} />
      {isTakingMoney && <TransferQr amount={getTransferAmount(view)} memo={invoice.number} />}
      <InvoiceCard view={view} />
      <InvoiceCustomerCard view={view} />
      <ButtonRow>
        {isJustCompleted ? settlementButton : printButton}
        <SharePdfButton view={view} />
      </ButtonRow>
      <InvoicePayments view={view} />
      {openSheet === 'payment' && (
        <PaymentSheet
          target={{ invoiceId: invoice.id }}
          balanceDue={view.balanceDue}
          transferMemo={invoice.number}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'refund' && <RefundSheet view={view} onClose={closeSheet} />}
    </Screen>
  )
}

export default function InvoiceDetailScreen({ navigation, route }: ScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation()
  const { invoiceId, completedFrom } = route.params
  const query = useInvoice(invoiceId)
  if (query.data && !query.isError) {
    const startNextSale = completedFrom && (() => navigation.replace(completedFrom))
    return <InvoiceDetail view={query.data} onNextSale={startNextSale} />
  }
  return (
    <Screen title={t('invoices.detail.title')} leadingAction={completedFrom ? 'close' : 'back'}>
      <QueryContent query={query}>
        {() => <EmptyState icon="receipt-text-outline" message={t('invoices.detail.notFound')} />}
      </QueryContent>
    </Screen>
  )
}
