// What the app needs from Firebase.

import type { Member, NewStore, Role } from '../domain/store'
import type { RemoteStore } from './remoteStoreTypes'

export type AuthUser = { userId: string; email: string }

export type AuthClient = {
  signInWithGoogle(idToken: string): Promise<AuthUser>
  /** Resolves once the saved sign-in has been restored, to null if there is none. */
  getCurrentUser(): Promise<AuthUser | null>
  signOut(): Promise<void>
}

/** The document `users/{uid}`. */
export type Membership = {
  storeId: string
  role: Role
  status: 'active' | 'removed' | 'storeDeleted'
}

export type TransferableEntity = 'product' | 'customer' | 'expense'

/** Every method needs the network and rejects with a BackendError. */
export type AccountClient = {
  readMembership(userId: string): Promise<Membership | null>
  createStore(store: NewStore): Promise<Membership>
  /** Joins the store that invited the caller's e-mail. Resolves to the active membership, if any. */
  linkInvitation(): Promise<Membership | null>
  inviteStaff(input: { storeId: string; email: string }): Promise<Member>
  /** Removes a member, cancels an invite, or lets a staff member leave. */
  removeMember(input: { storeId: string; memberId: string }): Promise<Member>
  transferRecordOwnership(input: {
    storeId: string
    entity: TransferableEntity
    recordId: string
  }): Promise<void>
  deleteStore(input: { storeId: string; storeName: string }): Promise<void>
  deleteAccount(): Promise<void>
}

export type Backend = {
  auth: AuthClient
  account: AccountClient
  openRemoteStore(storeId: string): RemoteStore
}
