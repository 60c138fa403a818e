// The Print and Share PDF buttons of an invoice, with their notices.

import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button, ButtonRow } from '../../components/Button'
import { useShowToast } from '../../components/Toast'
import { claimAutomaticPrint } from '../../lib/commands/printerSettings'
import type { InvoiceView } from '../../lib/domain/receivables'
import { useShareInvoicePdf } from '../../lib/hooks/invoiceDocument'
import { usePrintReceipt } from '../../lib/hooks/printer'
import { useCommand } from '../../lib/hooks/useCommand'
import { getPrintErrorCode } from '../../lib/printing/printError'
import { spacing } from '../../lib/theme/tokens'
import { describePrintError, PrintFailureSheet } from './PrintFailureSheet'

type InvoiceDocumentActionsProps = {
  view: InvoiceView
  /** The receipt then prints by itself, if the printer settings say so. */
  isJustCompleted: boolean
}

export function InvoiceDocumentActions({ view, isJustCompleted }: InvoiceDocumentActionsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useShowToast()
  const printJob = usePrintReceipt()
  const sharePdf = useShareInvoicePdf()
  const automaticPrint = useCommand(claimAutomaticPrint)
  const [shownError, setShownError] = useState<unknown>(null)

  const openPrinterSettings = () => {
    setShownError(null)
    navigation.navigate('PrinterSettings')
  }
  // A toast does not interrupt a seller who is counting change or has started the next sale.
  const showErrorToast = (error: unknown) => {
    const { title, cause } = describePrintError(t, error)
    showToast(`${title}. ${cause}`)
  }
  const printReceipt = async () => {
    setShownError(null)
    try {
      await printJob.mutateAsync(view)
    } catch (error) {
      if (!navigation.isFocused()) showErrorToast(error)
      else if (getPrintErrorCode(error) === 'noPrinter') openPrinterSettings()
      else setShownError(error)
    }
  }
  const printAutomatically = useEffectEvent(async () => {
    try {
      if (await automaticPrint.mutateAsync(view.invoice.id)) await printJob.mutateAsync(view)
    } catch (error) {
      showErrorToast(error)
    }
  })
  useEffect(() => {
    if (isJustCompleted) void printAutomatically()
  }, [isJustCompleted])

  return (
    <View style={styles.container}>
      {sharePdf.isError && (
        <Banner tone="error" icon="alert-circle-outline" message={t('printing.pdfFailed')} />
      )}
      <ButtonRow>
        <Button
          flex={1}
          variant="outlined"
          icon="printer-outline"
          label={t(printJob.isPending ? 'printing.printing' : 'printing.print')}
          isLoading={printJob.isPending}
          onPress={printReceipt}
        />
        <Button
          flex={1}
          variant="outlined"
          icon="export-variant"
          label={t('printing.sharePdf')}
          isLoading={sharePdf.isPending}
          onPress={() => sharePdf.mutate(view)}
        />
      </ButtonRow>
      {printJob.isSuccess && <Banner tone="success" icon="check" message={t('printing.sent')} />}
      {shownError !== null && (
        <PrintFailureSheet
          error={shownError}
          onRetry={printReceipt}
          onOpenPrinterSettings={openPrinterSettings}
          onClose={() => setShownError(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
})
