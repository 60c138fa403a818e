// A camera whose view holds a typed code.

import { useEffect, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import type { Scanner, ScannerViewProps } from '../../lib/device/types'
import { colors, radius, spacing, textStyles } from '../../lib/theme/tokens'
import { createObservable, useObservable } from '../observable'
import { settings } from './settings'

const FRAME_INTERVAL_MS = 100

export const heldCode = createObservable<string | null>(null)

function CodeControls({ isHeld }: { isHeld: boolean }) {
  const [text, setText] = useState('')
  const toggleCode = () => heldCode.setValue(isHeld ? null : text.trim() || null)
  return (
    <View style={styles.controls}>
      <TextInput
        aria-label="Code to hold"
        placeholder="Type a code"
        value={text}
        onChangeText={setText}
        onSubmitEditing={toggleCode}
        style={[textStyles.body, styles.input]}
      />
      <Touchable onPress={toggleCode} style={styles.button}>
        <AppText variant="labelStrong">{isHeld ? 'Take away' : 'Hold'}</AppText>
      </Touchable>
    </View>
  )
}

function ScannerView({ isTorchOn, onCodes }: ScannerViewProps) {
  const code = useObservable(heldCode)
  const { isPanelHidden } = useObservable(settings)
  const [reportedCode, setReportedCode] = useState<string | null>(null)

  useEffect(() => {
    const timer = setInterval(() => {
      if (code !== null) onCodes([code])
      setReportedCode(code)
    }, FRAME_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [code, onCodes])
  useEffect(() => () => heldCode.setValue(null), [])

  return (
    <View testID="camera" style={[styles.view, isTorchOn && styles.torchOn]}>
      {reportedCode !== null && (
        <View testID="camera-code" style={styles.label}>
          <Icon name="barcode" size={56} />
          <AppText variant="caption">{reportedCode}</AppText>
        </View>
      )}
      {!isPanelHidden && <CodeControls isHeld={code !== null} />}
    </View>
  )
}

export const scanner: Scanner = {
  requestPermission: async () => !settings.getValue().isCameraDenied,
  ScannerView,
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  torchOn: { backgroundColor: colors.secondary },
  label: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minWidth: 0, padding: spacing.sm },
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
})
