// Assembles a Device from the browser's stand-ins.

import type { BluetoothPrinters } from '../../lib/device/printerTypes'
import type {
  Device,
  InstallMarkers,
  Notifications,
  SecureStorage,
  Sharing,
} from '../../lib/device/types'
import { testGoogleSignIn } from '../ui/AccountChooser'
import { DatePicker } from './DatePicker'
import { files } from './files'
import { network } from './network'
import { addRecord } from './records'
import { scanner } from './scanner'
import { settings } from './settings'

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
}

const installMarkers: InstallMarkers = {
  hasMarker: async (name) => localStorage.getItem(`marker.${name}`) !== null,
  createMarker: async (name) => localStorage.setItem(`marker.${name}`, ''),
}

const sharing: Sharing = {
  shareFile: async (file) => addRecord({ type: 'shareFile', fileName: file.name }),
  shareText: async (text) => addRecord({ type: 'shareText', text }),
  canSendMail: async () => settings.getValue().hasMailApp,
  composeMail: async ({ subject, body, attachments }) =>
    addRecord({ type: 'mail', subject, body, fileNames: attachments.map((file) => file.name) }),
  callPhoneNumber: async (phoneNumber) => addRecord({ type: 'call', phoneNumber }),
}

const notifications: Notifications = {
  requestPermission: async () => !settings.getValue().areNotificationsDenied,
  showNotification: async ({ title, body }) => addRecord({ type: 'notification', title, body }),
}

export function getLanguageCode(): string {
  return settings.getValue().languageCode ?? new Intl.Locale(navigator.language).language
}

export function createBrowserDevice(printers: BluetoothPrinters): Device {
  return {
    DatePicker,
    files,
    getLocale: () => ({
      languageCode: getLanguageCode(),
      // A browser has no currency setting, so the stand-in is a device in Vietnam.
      currencyCode: 'VND',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    googleSignIn: testGoogleSignIn,
    haptics: {
      playTap: () => addRecord({ type: 'haptic', effect: 'tap' }),
      playSuccess: () => addRecord({ type: 'haptic', effect: 'success' }),
      playWarning: () => addRecord({ type: 'haptic', effect: 'warning' }),
    },
    installMarkers,
    network,
    notifications,
    openAppSettings: async () => addRecord({ type: 'appSettings' }),
    printers,
    restartApp: async () => location.reload(),
    scanner,
    secureStorage,
    sharing,
  }
}
