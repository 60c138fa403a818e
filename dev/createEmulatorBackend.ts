// The app's Backend, connected to the emulators.

import { connectAuthEmulator, type Persistence } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore/lite'
import { connectFunctionsEmulator } from 'firebase/functions'
import { createBackend } from '../lib/firebase/createBackend'
import { createFirebaseClients } from '../lib/firebase/createFirebaseClients'
import type { Backend } from '../lib/firebase/types'
import { EMULATOR_PORTS, PROJECT_ID } from './emulators'

export function createEmulatorBackend(host: string, persistence: Persistence): Backend {
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence)
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  })
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore)
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions)
  return createBackend(clients)
}
