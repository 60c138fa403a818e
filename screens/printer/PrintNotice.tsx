// The outcome of a print job.

import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { hasPrintErrorCode, PrintError } from '../../lib/printing/printError'
import { useDevice } from '../../lib/services'

type PrintNoticeProps = {
  job: { isSuccess: boolean; error: unknown }
  /** Offered when the saved printer cannot be reached. */
  onOpenPrinterSettings?: () => void
}

export function describePrintError(t: TFunction, error: unknown): string {
  return t(`printing.failure.${error instanceof PrintError ? error.code : 'unexpected'}`)
}

export function PrintNotice({ job, onOpenPrinterSettings }: PrintNoticeProps) {
  const { t } = useTranslation()
  const { openAppSettings } = useDevice()
  const { isSuccess, error } = job
  if (isSuccess) return <Banner tone="success" icon="check" message={t('printing.sent')} />
  if (!error) return null

  const getRemedy = () => {
    if (hasPrintErrorCode(error, 'permissionDenied')) return openAppSettings
    return hasPrintErrorCode(error, 'unreachable') ? onOpenPrinterSettings : undefined
  }
  return (
    <Banner
      tone="warning"
      icon="printer-off-outline"
      message={describePrintError(t, error)}
      onPress={getRemedy()}
    />
  )
}
