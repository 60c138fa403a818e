// Bluetooth LE printers, through react-native-ble-plx.

import { fromByteArray } from 'base64-js'
import pTimeout from 'p-timeout'
import { Linking, PermissionsAndroid, Platform } from 'react-native'
import { BleManager, ConnectionPriority, State, type Characteristic } from 'react-native-ble-plx'
import { selectPrintCharacteristic } from './printCharacteristic'
import type { BluetoothAvailability, BluetoothPrinters, PrinterConnection } from './printerTypes'

const ANDROID_12_API_LEVEL = 31
const REQUEST_ENABLE_ACTION = 'android.bluetooth.adapter.action.REQUEST_ENABLE'
/** Android 14 negotiates 517 whatever is requested, which is more than small printers accept. */
const MAX_MTU = 185
const ATT_HEADER_SIZE = 3
/** A write without response has no flow control, so it is paced to the speed of a printer. */
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20
/** Lets the last writes leave the system's buffer, which disconnecting discards. */
const DISCONNECT_DELAY_MS = 500

/** The states that are not listed are transient. */
const AVAILABILITY_BY_STATE: Partial<Record<State, BluetoothAvailability>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  const results = await PermissionsAndroid.requestMultiple(
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  )
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED)
}

/** On iOS the state is Unknown until the user has answered the permission prompt. */
function waitForAvailability(manager: BleManager): Promise<BluetoothAvailability> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const availability = AVAILABILITY_BY_STATE[state]
      if (!availability) return
      subscription.remove()
      resolve(availability)
    }, true)
  })
}

async function writeChunk(characteristic: Characteristic, bytes: Uint8Array): Promise<void> {
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(fromByteArray(bytes))
  } else {
    await characteristic.writeWithoutResponse(fromByteArray(bytes))
    await waitForDelay(UNACKNOWLEDGED_WRITE_DELAY_MS)
  }
}

async function openConnection(manager: BleManager, deviceId: string): Promise<PrinterConnection> {
  await manager.connectToDevice(deviceId, { requestMTU: MAX_MTU })
  await manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
  // iOS negotiates the MTU after connecting, so it is read from the result of the discovery.
  const device = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId)
  const services = await device.services()
  const characteristics = await Promise.all(services.map((service) => service.characteristics()))
  const characteristic = selectPrintCharacteristic(characteristics.flat())
  if (!characteristic) throw new Error(`device ${deviceId} has no writable characteristic`)
  return {
    maxWriteSize: Math.min(device.mtu, MAX_MTU) - ATT_HEADER_SIZE,
    write: (bytes) => writeChunk(characteristic, bytes),
    async disconnect() {
      await waitForDelay(DISCONNECT_DELAY_MS)
      await device.cancelConnection()
    },
  }
}

export function createBluetoothPrinters(): BluetoothPrinters {
  // Creating the manager shows iOS's permission and power prompts, so it waits for the first use.
  let manager: BleManager | undefined
  const getManager = () => (manager ??= new BleManager())

  return {
    async requestAvailability() {
      if (Platform.OS !== 'android') return waitForAvailability(getManager())
      if (!(await requestAndroidPermissions(Platform.Version))) return 'permissionDenied'
      const availability = await waitForAvailability(getManager())
      // BleManager.enable() shows no prompt, and does nothing from Android 12 on.
      if (availability === 'poweredOff') await Linking.sendIntent(REQUEST_ENABLE_ACTION)
      return availability
    },

    startScan(onFound, onError) {
      // Many printers advertise no service UUID, so the scan has no filter.
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name
          if (error) onError(error)
          else if (device && name) onFound({ deviceId: device.id, name })
        })
        .catch(onError)
      return () => void getManager().stopDeviceScan()
    },

    async connect(deviceId, timeoutMs) {
      try {
        return await pTimeout(openConnection(getManager(), deviceId), { milliseconds: timeoutMs })
      } catch (error) {
        // Cancelling rejects when the attempt has already ended.
        await getManager()
          .cancelDeviceConnection(deviceId)
          .catch(() => {})
        throw error
      }
    },
  }
}
