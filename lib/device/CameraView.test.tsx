import { act, render } from '@testing-library/react-native'
import { Camera, useCameraDevice, type CameraDevice } from 'react-native-vision-camera'
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner'
import { CameraView } from './CameraView'

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}))
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}))

const getCameraProps = () => jest.mocked(Camera).mock.lastCall?.[0]

function renderCameraView({ hasTorch = true, onCodes = jest.fn() } = {}) {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch } as CameraDevice)
  render(<CameraView isTorchOn onCodes={onCodes} onError={jest.fn()} />)
}

test('reports the codes that could be decoded', () => {
  const onCodes = jest.fn()
  renderCameraView({ onCodes })
  const barcodes = [{ rawValue: undefined }, { rawValue: '8934563138165' }] as Barcode[]
  jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0].onBarcodeScanned(barcodes)
  expect(onCodes).toHaveBeenCalledWith(['8934563138165'])
})

test('sets the torch only once the camera runs', () => {
  renderCameraView()
  expect(getCameraProps()?.torchMode).toBeUndefined()
  act(() => getCameraProps()?.onStarted?.())
  expect(getCameraProps()?.torchMode).toBe('on')
})

test('sets no torch mode on a camera without a torch', () => {
  renderCameraView({ hasTorch: false })
  act(() => getCameraProps()?.onStarted?.())
  expect(getCameraProps()?.torchMode).toBeUndefined()
})
