// PLACEHOLDER
import type { Auth } from 'firebase/auth'
import type { Firestore } from 'firebase/firestore/lite'
import type { RemoteStore } from './remoteStoreTypes'

export function createRemoteStore(
  _clients: { auth: Auth; firestore: Firestore },
  _storeId: string,
): RemoteStore {
  return {}
}
