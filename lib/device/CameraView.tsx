// The camera preview that reads barcodes, through react-native-vision-camera.

import { useState, useSyncExternalStore } from 'react'
import { AppState, StyleSheet } from 'react-native'
import { Camera, useCameraDevice } from 'react-native-vision-camera'
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner'
import type { ScannerViewProps } from './types'

/** A new array would rebuild the camera session. QR codes on packaging hold links, not product codes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'code-93',
  'itf',
]

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

export function CameraView({ isTorchOn, onCodes, onError }: ScannerViewProps) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  const [isRunning, setIsRunning] = useState(false)
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const codes = barcodes.flatMap(({ rawValue }) => rawValue ?? [])
      if (codes.length > 0) onCodes(codes)
    },
    onError,
  })
  // Android rejects any torch mode, even `off`, without a torch or a running camera.
  const canSetTorch = hasTorch && isRunning
  const torchMode = isTorchOn ? 'on' : 'off'

  return (
    <Camera
      device="back"
      isActive={appState === 'active'}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      // The default SurfaceView of Android ignores its parent's clipping and transform.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}
