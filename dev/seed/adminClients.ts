// firebase-admin, connected to the emulators.

import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulators'

// firebase-admin reads the emulators' addresses only from the environment.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`
process.env.METADATA_SERVER_DETECTION = 'none'

const app = initializeApp({ projectId: PROJECT_ID }, 'seed')

export const adminAuth = getAuth(app)
export const adminFirestore = getFirestore(app)
