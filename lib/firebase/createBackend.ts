// The Backend on Firebase Auth, Firestore Lite and Cloud Functions.

import { GoogleAuthProvider, signInWithCredential, type Auth, type User } from 'firebase/auth'
import { doc, getDoc } from 'firebase/firestore/lite'
import { httpsCallable } from 'firebase/functions'
import type { CallableInput, CallableName } from './callableSchemas'
import type { FirebaseClients } from './createFirebaseClients'
import { createRemoteStore } from './createRemoteStore'
import { sendRequest } from './sendRequest'
import type { AccountClient, AuthClient, AuthUser, Backend, Membership } from './types'

/** Allows for a cold start of the function. */
const CALLABLE_TIMEOUT_MS = 60_000

function toAuthUser({ uid, email }: User): AuthUser {
  return { userId: uid, email: email ?? '' }
}

function createAuthClient(auth: Auth): AuthClient {
  return {
    async signInWithGoogle(idToken) {
      const { user } = await sendRequest(() =>
        signInWithCredential(auth, GoogleAuthProvider.credential(idToken)),
      )
      return toAuthUser(user)
    },
    async getCurrentUser() {
      await auth.authStateReady()
      return auth.currentUser && toAuthUser(auth.currentUser)
    },
    signOut: () => auth.signOut(),
  }
}

function createAccountClient({ firestore, functions }: FirebaseClients): AccountClient {
  async function callFunction<Name extends CallableName, Output>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<Output> {
    const callable = httpsCallable<CallableInput<Name>, Output>(functions, name)
    const { data } = await sendRequest(() => callable(input), CALLABLE_TIMEOUT_MS)
    return data
  }

  return {
    async readMembership(userId) {
      const snapshot = await sendRequest(() => getDoc(doc(firestore, 'users', userId)))
      return snapshot.exists() ? (snapshot.data() as Membership) : null
    },
    createStore: (store) => callFunction('createStore', store),
    linkInvitation: () => callFunction('linkInvitation', null),
    inviteStaff: (input) => callFunction('inviteStaff', input),
    removeMember: (input) => callFunction('removeMember', input),
    transferRecordOwnership: (input) => callFunction('transferRecordOwnership', input),
    deleteStore: (input) => callFunction('deleteStore', input),
    deleteAccount: () => callFunction('deleteAccount', null),
  }
}

export function createBackend(clients: FirebaseClients): Backend {
  return {
    auth: createAuthClient(clients.auth),
    account: createAccountClient(clients),
    openRemoteStore: (storeId) => createRemoteStore(clients, storeId),
  }
}
