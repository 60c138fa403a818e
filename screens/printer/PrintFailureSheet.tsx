// Says why a print job failed, and offers what helps.

import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { getPrintErrorCode } from '../../lib/printing/printError'
import { useDevice } from '../../lib/services'

type PrintFailureSheetProps = {
  error: unknown
  onRetry: () => void
  /** Offered when the saved printer cannot be reached. */
  onOpenPrinterSettings?: () => void
  onClose: () => void
}

export function describePrintError(t: TFunction, error: unknown): { title: string; cause: string } {
  const code = getPrintErrorCode(error)
  return {
    title: t(code === 'interrupted' ? 'printing.incomplete' : 'printing.skipped'),
    cause: t(`printing.failure.${code}`),
  }
}

export function PrintFailureSheet({
  error,
  onRetry,
  onOpenPrinterSettings,
  onClose,
}: PrintFailureSheetProps) {
  const { t } = useTranslation()
  const { openAppSettings } = useDevice()
  const code = getPrintErrorCode(error)
  const { title, cause } = describePrintError(t, error)
  const footer = (
    <>
      {code === 'permissionDenied' && (
        <Button variant="outlined" label={t('printing.openSettings')} onPress={openAppSettings} />
      )}
      {code === 'unreachable' && onOpenPrinterSettings && (
        <Button
          variant="outlined"
          label={t('printing.openPrinterSettings')}
          onPress={onOpenPrinterSettings}
        />
      )}
      {code !== 'unsupported' && <Button label={t('common.retry')} onPress={onRetry} />}
    </>
  )
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Banner tone="warning" icon="printer-off-outline" message={cause} />
    </Sheet>
  )
}
