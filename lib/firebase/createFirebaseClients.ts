// Initializes the Firebase app and the three clients that share its sign-in.

import { initializeApp, type FirebaseOptions } from 'firebase/app'
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth'
import { getFirestore, type Firestore } from 'firebase/firestore/lite'
import { getFunctions, type Functions } from 'firebase/functions'

export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions }

/** Each signed-in user of one process needs a distinct `appName`. */
export function createFirebaseClients(
  config: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(config, appName)
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  }
}
