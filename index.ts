// The production entry point: builds the services of the phone and hands them to App.

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'
import App from './App'
import { createDevice } from './lib/device/createDevice'
import { createGoogleSignIn } from './lib/device/googleSignIn'
import { openStorage } from './lib/device/openStorage'
import { createBackend } from './lib/firebase/createBackend'
import { createFirebaseClients } from './lib/firebase/createFirebaseClients'
import { createSecurePersistence } from './lib/firebase/createSecurePersistence'
import { readBuildSettings } from './lib/firebase/readBuildSettings'
import type { Services } from './lib/services'

const { firebaseConfig, googleClientIds } = readBuildSettings()
const device = createDevice(createGoogleSignIn(googleClientIds))
const clients = createFirebaseClients(firebaseConfig, createSecurePersistence(device.secureStorage))
const services: Services = {
  openStorage,
  backend: createBackend(clients),
  device,
}

// App hides the splash screen when its first screen is ready.
void preventAutoHideAsync()
registerRootComponent(() => createElement(App, { services }))
