// The address of the Firebase emulators.

import firebaseConfig from '../firebase.json'

export const PROJECT_ID = 'demo-tillbook'
export const LOOPBACK_HOST = '127.0.0.1'

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
}
