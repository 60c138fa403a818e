// Assembles the Device of a phone from its adapters.

import { reloadAppAsync } from 'expo'
import { getRandomBytes } from 'expo-crypto'
import { Linking, Platform } from 'react-native'
import { AndroidDatePicker } from './AndroidDatePicker'
import { createBluetoothPrinters } from './bluetoothPrinters'
import { files } from './files'
import { haptics } from './haptics'
import { installMarkers } from './installMarkers'
import { IosDatePicker } from './IosDatePicker'
import { getLocale } from './locale'
import { network } from './network'
import { createNotifications } from './notifications'
import { scanner } from './scanner'
import { secureStorage } from './secureStorage'
import { sharing } from './sharing'
import type { Device, GoogleSignIn } from './types'

/** `googleSignIn` is a parameter because it is the one adapter that needs build settings. */
export function createDevice(googleSignIn: GoogleSignIn): Device {
  return {
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    files,
    getLocale,
    getRandomBytes,
    googleSignIn,
    haptics,
    installMarkers,
    network,
    notifications: createNotifications(),
    openAppSettings: () => Linking.openSettings(),
    printers: createBluetoothPrinters(),
    restartApp: () => reloadAppAsync(),
    scanner,
    secureStorage,
    sharing,
  }
}
