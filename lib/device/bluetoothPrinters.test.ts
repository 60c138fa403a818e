import { Linking, PermissionsAndroid, Platform } from 'react-native'
import { BleManager } from 'react-native-ble-plx'
import { createBluetoothPrinters } from './bluetoothPrinters'

jest.mock('react-native', () => ({
  Platform: {},
  Linking: { sendIntent: jest.fn() },
  PermissionsAndroid: {
    PERMISSIONS: {
      BLUETOOTH_SCAN: 'scan',
      BLUETOOTH_CONNECT: 'connect',
      ACCESS_FINE_LOCATION: 'location',
    },
    RESULTS: { GRANTED: 'granted' },
    requestMultiple: jest.fn(),
  },
}))
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(),
}))

function createPrinters({
  os = 'android',
  version = 34,
  states = ['PoweredOn'],
  permission = 'granted',
  mtu = 23,
} = {}) {
  jest.clearAllMocks()
  Object.assign(Platform, { OS: os, Version: version })
  PermissionsAndroid.requestMultiple.mockResolvedValue({ permission })
  const characteristic = { isWritableWithResponse: true, writeWithResponse: jest.fn() }
  const device = { mtu, services: async () => [{ characteristics: async () => [characteristic] }] }
  const manager = {
    onStateChange: (listener) => {
      queueMicrotask(() => states.forEach(listener))
      return { remove: jest.fn() }
    },
    connectToDevice: jest.fn(),
    requestConnectionPriorityForDevice: jest.fn(),
    discoverAllServicesAndCharacteristicsForDevice: async () => device,
    cancelDeviceConnection: jest.fn(async () => {}),
  }
  BleManager.mockReturnValue(manager)
  return { printers: createBluetoothPrinters(), manager, characteristic }
}

test('creates no manager before the first use', () => {
  createPrinters()
  expect(BleManager).not.toHaveBeenCalled()
})

test.each([
  [30, ['location']],
  [31, ['scan', 'connect']],
])('on Android API level %i requests %j', async (version, expectedPermissions) => {
  await createPrinters({ version }).printers.requestAvailability()
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions)
})

test('reports a denied Android permission', async () => {
  const { printers } = createPrinters({ permission: 'never_ask_again' })
  expect(await printers.requestAvailability()).toBe('permissionDenied')
})

test('shows the Android prompt when Bluetooth is off', async () => {
  await createPrinters({ states: ['PoweredOff'] }).printers.requestAvailability()
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.bluetooth.adapter.action.REQUEST_ENABLE')
})

test('waits for the answer to the iOS permission prompt', async () => {
  const { printers } = createPrinters({ os: 'ios', states: ['Unknown', 'Unauthorized'] })
  expect(await printers.requestAvailability()).toBe('permissionDenied')
})

test.each([
  [23, 20],
  [517, 182],
])('at an MTU of %i writes at most %i bytes', async (mtu, expectedSize) => {
  const connection = await createPrinters({ mtu }).printers.connect('printer', 1000)
  expect(connection.maxWriteSize).toBe(expectedSize)
})

test('writes bytes as base64', async () => {
  const { printers, characteristic } = createPrinters()
  const connection = await printers.connect('printer', 1000)
  await connection.write(Uint8Array.of(0x1b, 0x40))
  expect(characteristic.writeWithResponse).toHaveBeenCalledWith('G0A=')
})

test('cancels a connection attempt that times out', async () => {
  const { printers, manager } = createPrinters()
  manager.connectToDevice.mockReturnValue(new Promise(() => {}))
  await expect(printers.connect('printer', 1)).rejects.toMatchObject({ name: 'TimeoutError' })
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('printer')
})
