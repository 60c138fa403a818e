// Moves the app between its session states: sign-in, store setup, an open store and lost access.

import { Mutex } from 'async-mutex'
import type { NewStore } from '../domain/store'
import type { AuthUser, Membership } from '../firebase/types'
import { APP_STORAGE_NAME, type Services } from '../services'
import { buildSessionState } from './buildSessionState'
import { pushPendingChanges } from './pushPendingChanges'
import { SessionCache, type CachedSession } from './sessionCache'
import type { SessionState, StoreSession } from './sessionState'
import { StoreDatabases } from './storeDatabases'

export class SessionController {
  private state: SessionState = { phase: 'starting' }
  /** Null after a sign-out. Only the latest attempt may change the state. */
  private latestSignInAttempt: symbol | null = null
  private readonly listeners = new Set<() => void>()
  private readonly transitionMutex = new Mutex()
  private readonly cache: SessionCache
  private readonly databases: StoreDatabases

  constructor(private readonly services: Services) {
    this.cache = new SessionCache(services.openStorage(APP_STORAGE_NAME))
    this.databases = new StoreDatabases(services.openStorage, this.cache)
  }

  getState = (): SessionState => this.state

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Restores the cached session. It makes no network call. */
  start = async (): Promise<void> => {
    try {
      const cached = await this.cache.readSession()
      this.setState(await buildSessionState(this.services, this.databases, cached))
    } catch (error) {
      this.setState({ phase: 'startFailed', error })
    }
  }

  /** Does nothing if the user cancels the account chooser. */
  signIn = async (): Promise<void> => {
    const { backend, device } = this.services
    const idToken = await device.googleSignIn.requestIdToken()
    if (idToken === null) return
    const attempt = Symbol('sign-in attempt')
    this.latestSignInAttempt = attempt
    const user = await backend.auth.signInWithGoogle(idToken)
    if (this.latestSignInAttempt === null) return backend.auth.signOut()
    const membership = await this.fetchMembership(user)
    await this.enterSession({ user, membership }, () => this.latestSignInAttempt === attempt)
    if (this.state.phase === 'open') void this.state.session.syncEngine.syncNow()
  }

  signOut = async (): Promise<void> => {
    this.latestSignInAttempt = null
    await this.enterSession(null)
    await this.services.backend.auth.signOut()
    await this.services.device.googleSignIn.signOut()
  }

  /** Asks the server which store the user belongs to, and accepts an invitation if there is one. */
  refreshMembership = async (): Promise<void> => {
    const { state } = this
    const user = this.getUser()
    const membership = await this.fetchMembership(user)
    if (state.phase === 'noStore' && membership?.status !== 'active') return
    await this.enterSession({ user, membership }, () => this.state === state)
  }

  createStore = async (store: NewStore): Promise<void> => {
    const { state } = this
    const user = this.getUser()
    const membership = await this.services.backend.account.createStore(store)
    await this.enterSession({ user, membership }, () => this.state === state)
  }

  /** Goes on to Store Setup. Only a deleted store's database is erased, since it can never sync. */
  dismissEndedAccess = async (): Promise<void> => {
    const { state } = this
    if (state.phase !== 'accessEnded') return
    if (state.reason === 'storeDeleted')
      await this.databases.erase(state.user.userId, state.storeId)
    await this.enterSession({ user: state.user, membership: null }, () => this.state === state)
  }

  leaveStore = async (): Promise<void> => {
    const { state } = this
    const user = this.getUser()
    const { storeId, role, syncEngine } = this.getSession()
    await pushPendingChanges(syncEngine)
    await this.services.backend.account.removeMember({ storeId, memberId: user.userId })
    const membership = { storeId, role, status: 'removed' } as const
    await this.enterSession({ user, membership }, () => this.state === state)
  }

  deleteStore = async (storeName: string): Promise<void> => {
    const { state } = this
    const user = this.getUser()
    const { storeId } = this.getSession()
    await this.services.backend.account.deleteStore({ storeId, storeName })
    // A sync that was denied during the deletion may have ended the access already.
    const isStoreShown = () =>
      this.state === state || (this.state.phase === 'accessEnded' && this.state.user === user)
    await this.enterSession({ user, membership: null }, isStoreShown)
    await this.databases.erase(user.userId, storeId)
  }

  deleteAccount = async (): Promise<void> => {
    const { userId } = this.getUser()
    if (this.state.phase === 'open') await pushPendingChanges(this.state.session.syncEngine)
    await this.databases.assertAllSynced(userId)
    await this.services.backend.account.deleteAccount()
    await this.signOut()
    await this.databases.eraseAll(userId)
  }

  private getUser(): AuthUser {
    if (!('user' in this.state))
      throw new Error(`no user is signed in during phase ${this.state.phase}`)
    return this.state.user
  }

  private getSession(): StoreSession {
    if (this.state.phase !== 'open')
      throw new Error(`no store is open during phase ${this.state.phase}`)
    return this.state.session
  }

  private setState(state: SessionState): void {
    this.state = state
    for (const listener of this.listeners) listener()
  }

  private async fetchMembership({ userId }: AuthUser): Promise<Membership | null> {
    const { account } = this.services.backend
    const membership = await account.readMembership(userId)
    return membership?.status === 'active'
      ? membership
      : ((await account.linkInvitation()) ?? membership)
  }

  /**
   * Caches `cached` and shows its state. A store that is already open stays open.
   * `isStillValid` is false if another transition has made the server's response obsolete.
   */
  private enterSession(cached: CachedSession | null, isStillValid = () => true): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const previousState = this.state
      if (!isStillValid() || isOpenSession(previousState, cached)) return
      const state = await buildSessionState(this.services, this.databases, cached)
      try {
        await this.cache.writeSession(cached)
      } catch (error) {
        await stopSync(state)
        throw error
      }
      this.setState(state)
      await stopSync(previousState)
    })
  }
}

async function stopSync(state: SessionState): Promise<void> {
  if (state.phase === 'open') await state.session.syncEngine.stop()
}

function isOpenSession(state: SessionState, cached: CachedSession | null): boolean {
  return (
    state.phase === 'open' &&
    cached?.user.userId === state.user.userId &&
    cached.membership?.status === 'active' &&
    cached.membership.storeId === state.session.storeId
  )
}
