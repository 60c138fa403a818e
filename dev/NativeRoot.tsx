// The app in a development build: the real device, with test logins and the emulators.

import Constants from 'expo-constants'
import App from '../App'
import { createDevice } from '../lib/device/createDevice'
import { openStorage } from '../lib/device/openStorage'
import { createSecurePersistence } from '../lib/firebase/createSecurePersistence'
import type { Services } from '../lib/services'
import { createEmulatorBackend } from './createEmulatorBackend'
import { AccountChooser, testGoogleSignIn } from './ui/AccountChooser'

/** The emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  const hostUri = Constants.expoConfig?.hostUri
  if (!hostUri) throw new Error('expoConfig.hostUri is missing; load the app from `npm run dev`')
  return new URL(`http://${hostUri}`).hostname
}

const device = createDevice(testGoogleSignIn)
const services: Services = {
  openStorage,
  backend: createEmulatorBackend(getEmulatorHost(), createSecurePersistence(device.secureStorage)),
  device,
}

export default function NativeRoot() {
  return (
    <>
      <App services={services} />
      <AccountChooser />
    </>
  )
}
