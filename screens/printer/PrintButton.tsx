// The button that prints an invoice's receipt, with its notices. It belongs in a ButtonRow.

import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { useShowToast } from '../../components/Toast'
import { claimAutomaticPrint } from '../../lib/commands/printerSettings'
import type { InvoiceView } from '../../lib/domain/receivables'
import { usePrintReceipt } from '../../lib/hooks/printer'
import { useCommand } from '../../lib/hooks/useCommand'
import { getPrintErrorCode } from '../../lib/printing/printError'
import { describePrintError, PrintFailureSheet } from './PrintFailureSheet'

type PrintButtonProps = {
  view: InvoiceView
  /** The receipt then prints by itself, if the printer settings say so. */
  isJustCompleted: boolean
}

export function PrintButton({ view, isJustCompleted }: PrintButtonProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useShowToast()
  const printJob = usePrintReceipt()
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
    await printJob.mutateAsync(view)
    showToast(t('printing.sent'))
  }
  const printOnRequest = async () => {
    setShownError(null)
    try {
      await printReceipt()
    } catch (error) {
      if (!navigation.isFocused()) showErrorToast(error)
      else if (getPrintErrorCode(error) === 'noPrinter') openPrinterSettings()
      else setShownError(error)
    }
  }
  const printAutomatically = useEffectEvent(async () => {
    try {
      if (await automaticPrint.mutateAsync(view.invoice.id)) await printReceipt()
    } catch (error) {
      showErrorToast(error)
    }
  })
  useEffect(() => {
    if (isJustCompleted) void printAutomatically()
  }, [isJustCompleted])

  return (
    <>
      <Button
        flex={1}
        variant="outlined"
        icon="printer-outline"
        label={t('printing.print')}
        isLoading={printJob.isPending}
        onPress={printOnRequest}
      />
      {shownError !== null && (
        <PrintFailureSheet
          error={shownError}
          onRetry={printOnRequest}
          onOpenPrinterSettings={openPrinterSettings}
          onClose={() => setShownError(null)}
        />
      )}
    </>
  )
}
