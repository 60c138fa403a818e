// Creates signed-in users and stores on the emulators. Each has a random id, so tests share no data.

import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite'
import { connectFunctionsEmulator } from 'firebase/functions'
import { emulators } from '../firebase.json'
import type { NewStore } from '../lib/domain/store'
import { createBackend } from '../lib/firebase/createBackend'
import { createFirebaseClients, type FirebaseClients } from '../lib/firebase/createFirebaseClients'
import type { AuthUser, Backend } from '../lib/firebase/types'
import { buildNewStore, createTestId } from './factories'

const FIREBASE_CONFIG = { projectId: 'demo-tillbook', apiKey: 'test-api-key' }

// The SDK logs every failed request, which many tests cause on purpose.
setLogLevel('silent')

export type EmulatorUser = AuthUser & { clients: FirebaseClients; backend: Backend }

export function createEmulatorClients(): FirebaseClients {
  const { auth, firestore, functions } = emulators
  const clients = createFirebaseClients(FIREBASE_CONFIG, inMemoryPersistence, createTestId())
  connectAuthEmulator(clients.auth, `http://${auth.host}:${auth.port}`, { disableWarnings: true })
  connectFirestoreEmulator(clients.firestore, firestore.host, firestore.port)
  connectFunctionsEmulator(clients.functions, functions.host, functions.port)
  return clients
}

/** The emulator applies no security rules to requests with the token `owner`. */
export function createAdminFirestore() {
  const firestore = getFirestore(initializeApp(FIREBASE_CONFIG, createTestId()))
  const { host, port } = emulators.firestore
  connectFirestoreEmulator(firestore, host, port, { mockUserToken: 'owner' })
  return firestore
}

export function createTestEmail(): string {
  return `${createTestId().toLowerCase()}@example.com`
}

/** Passing the `email` of an existing user signs that user in on another client. */
export async function signInNewUser({
  email = createTestEmail(),
  isEmailVerified = true,
} = {}): Promise<EmulatorUser> {
  const clients = createEmulatorClients()
  const backend = createBackend(clients)
  const idToken = JSON.stringify({ sub: email, email, email_verified: isEmailVerified })
  return { ...(await backend.auth.signInWithGoogle(idToken)), clients, backend }
}

export type EmulatorStore = { storeId: string; owner: EmulatorUser }

export async function createEmulatorStore(overrides?: Partial<NewStore>): Promise<EmulatorStore> {
  const owner = await signInNewUser()
  const { storeId } = await owner.backend.account.createStore(buildNewStore(overrides))
  return { storeId, owner }
}

export async function addStaff({ storeId, owner }: EmulatorStore): Promise<EmulatorUser> {
  const staff = await signInNewUser()
  await owner.backend.account.inviteStaff({ storeId, email: staff.email })
  await staff.backend.account.linkInvitation()
  return staff
}
