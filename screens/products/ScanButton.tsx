// A button that opens the camera and reports the first code that it reads.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components/Button'
import { ScannerSheet } from '../../components/scanner/ScannerSheet'

type ScanButtonProps = { isFilled?: boolean; onCode: (code: string) => void }

export function ScanButton({ isFilled, onCode }: ScanButtonProps) {
  const { t } = useTranslation()
  const [isScanning, setIsScanning] = useState(false)
  const acceptCode = (code: string) => {
    setIsScanning(false)
    onCode(code)
  }
  return (
    <>
      <IconButton
        icon="barcode-scan"
        label={t('products.list.scan')}
        isFilled={isFilled}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <ScannerSheet onCode={acceptCode} onClose={() => setIsScanning(false)} />}
    </>
  )
}
