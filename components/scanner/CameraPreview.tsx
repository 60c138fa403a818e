// The live camera, with an aiming frame and a torch button.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { createHeldCodeFilter } from '../../lib/domain/heldCodes'
import { useDevice } from '../../lib/services'
import { colors, radius, spacing } from '../../lib/theme/tokens'
import { AppText } from '../AppText'
import { IconButton } from '../Button'

type CameraPreviewProps = {
  isActive: boolean
  onCode: (code: string) => void
  onError: () => void
}

export function CameraPreview({ isActive, onCode, onError }: CameraPreviewProps) {
  const { t } = useTranslation()
  const { ScannerView } = useDevice().scanner
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [filterNewCodes] = useState(createHeldCodeFilter)
  const reportNewCodes = (codes: string[]) => {
    for (const code of filterNewCodes(codes, performance.now())) onCode(code)
  }
  return (
    <>
      <View style={styles.preview}>
        {isActive && (
          <ScannerView isTorchOn={isTorchOn} onCodes={reportNewCodes} onError={onError} />
        )}
        <View style={styles.aimingFrame} />
        <View style={styles.torch}>
          <IconButton
            isFilled
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'sales.scanner.torchOff' : 'sales.scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <AppText variant="caption" tone="secondary" align="center">
        {t('sales.scanner.hint')}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  preview: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  aimingFrame: {
    position: 'absolute',
    inset: 60,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: spacing.sm, right: spacing.sm },
})
