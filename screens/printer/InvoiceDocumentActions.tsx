// The Print and Share PDF buttons of an invoice, with their notices.

import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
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
import { hasPrintErrorCode } from '../../lib/printing/printError'
import { spacing } from '../../lib/theme/tokens'
import { describePrintError, PrintNotice } from './PrintNotice'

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
  const openPrinterSettings = () => navigation.navigate('PrinterSettings')

  // A failure also gets a toast when its notice may be out of view.
  const printReceipt = async () => {
    try {
      await printJob.mutateAsync(view)
    } catch (error) {
      if (!navigation.isFocused()) {
        showToast(describePrintError(t, error))
      } else if (hasPrintErrorCode(error, 'noPrinter')) {
        printJob.reset()
        openPrinterSettings()
      }
    }
  }
  const printAutomatically = useEffectEvent(async () => {
    try {
      if (await automaticPrint.mutateAsync(view.invoice.id)) await printJob.mutateAsync(view)
    } catch (error) {
      showToast(describePrintError(t, error))
    }
  })
  useEffect(() => {
    if (isJustCompleted) void printAutomatically()
  }, [isJustCompleted])

  return (
    <View style={styles.container}>
      <PrintNotice job={printJob} onOpenPrinterSettings={openPrinterSettings} />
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
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
})
