// The barcode scanner. The camera libraries load on first use, not at start-up.

import { lazy, Suspense } from 'react'
import type { Scanner, ScannerViewProps } from './types'

const LazyCameraView = lazy(async () => ({ default: (await import('./CameraView')).CameraView }))

function ScannerView(props: ScannerViewProps) {
  return (
    <Suspense>
      <LazyCameraView {...props} />
    </Suspense>
  )
}

export const scanner: Scanner = {
  async requestPermission() {
    const { VisionCamera } = await import('react-native-vision-camera')
    if (VisionCamera.cameraPermissionStatus === 'authorized') return true
    return VisionCamera.requestCameraPermission()
  },
  ScannerView,
}
