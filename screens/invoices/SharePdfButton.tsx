// The button that shares an invoice as a PDF. It belongs in a ButtonRow.

import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { useShowToast } from '../../components/Toast'
import type { InvoiceView } from '../../lib/domain/receivables'
import { useShareInvoicePdf } from '../../lib/hooks/invoiceDocument'

export function SharePdfButton({ view }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const { mutate, isPending } = useShareInvoicePdf()
  return (
    <Button
      flex={1}
      variant="outlined"
      icon="export-variant"
      label={t('printing.sharePdf')}
      isLoading={isPending}
      onPress={() => mutate(view, { onError: () => showToast(t('printing.pdfFailed')) })}
    />
  )
}
