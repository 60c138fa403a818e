// The app in a browser, with a stand-in for each part of the device.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { browserLocalPersistence } from 'firebase/auth'
import { StyleSheet, View } from 'react-native'
import App from '../App'
import type { Services } from '../lib/services'
import { colors } from '../lib/theme/tokens'
import { createEmulatorBackend } from './createEmulatorBackend'
import { LOOPBACK_HOST } from './emulators'
import { createBrowserDevice } from './standIns/createBrowserDevice'
import { readFileAsBase64 } from './standIns/files'
import { interceptFetch } from './standIns/network'
import { createPrinterStandIn } from './standIns/printer'
import { records } from './standIns/records'
import { heldCode } from './standIns/scanner'
import { updateSettings } from './standIns/settings'
import { AccountChooser } from './ui/AccountChooser'
import { DevPanel } from './ui/DevPanel'

interceptFetch()
window.standIns = {
  updateSettings,
  holdCode: heldCode.setValue,
  listRecords: records.getValue,
  readFileAsBase64,
}

const { printers, PrinterPanel } = createPrinterStandIn()
const device = createBrowserDevice(printers)
const services: Services = {
  openStorage: createAsyncStorage,
  backend: createEmulatorBackend(LOOPBACK_HOST, browserLocalPersistence),
  device,
}

export default function BrowserRoot() {
  return (
    <View style={styles.window}>
      <View style={styles.screen}>
        <App services={services} />
        <AccountChooser />
        <DevPanel>
          <PrinterPanel />
        </DevPanel>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.primary },
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: 430,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
})
