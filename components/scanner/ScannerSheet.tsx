// A sheet that reads barcodes with the camera, or takes a typed code when it cannot.

import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../../lib/services'
import { Button } from '../Button'
import { Sheet } from '../Sheet'
import { CameraPreview } from './CameraPreview'
import { TypedCodeForm } from './TypedCodeForm'

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed'

type ScannerSheetProps = {
  onCode: (code: string) => void
  onClose: () => void
  footer?: ReactNode
}

/** Stays open until the caller unmounts it. A held code is reported once. */
export function ScannerSheet({ onCode, onClose, footer }: ScannerSheetProps) {
  const { t } = useTranslation()
  const { scanner, openAppSettings } = useDevice()
  const isFocused = useIsFocused()
  const [status, setStatus] = useState<CameraStatus>('requesting')

  useEffect(() => {
    scanner.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    )
  }, [scanner])

  // The sheet closes, so that opening it again reads the changed permission.
  const openSettings = () => {
    onClose()
    void openAppSettings()
  }

  return (
    <Sheet title={t('sales.scanner.title')} onClose={onClose} footer={footer}>
      {status === 'denied' || status === 'failed' ? (
        <TypedCodeForm onCode={onCode} />
      ) : (
        <CameraPreview
          isActive={status === 'granted' && isFocused}
          onCode={onCode}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'denied' && (
        <Button variant="outlined" label={t('sales.scanner.openSettings')} onPress={openSettings} />
      )}
    </Sheet>
  )
}
