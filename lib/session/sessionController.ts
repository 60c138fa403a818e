// Moves the app between its session states: sign-in, store setup, an open store and lost access.

import { Mutex } from 'async-mutex'
import { ensureDeviceIdentity } from '../commands/deviceIdentity'
import { readPendingChangeCount } from '../database/syncQueue'
import { storeKey } from '../database/tables'
import { RuleError } from '../domain/ruleError'
import type { NewStore } from '../domain/store'
import type { AuthUser, Membership } from '../firebase/types'
import { APP_STORAGE_NAME, type Services } from '../services'
import { openSyncEngine } from '../sync/openSyncEngine'
import { SessionCache, type CachedSession } from './sessionCache'
import type { SessionState, StoreSession } from './sessionState'
import { StoreDatabases } from './storeDatabases'

export class SessionController {
  private state: SessionState = { phase: 'starting' }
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
      this.setState(await this.buildState(await this.cache.readSession()))
    } catch (error) {
      this.setState({ phase: 'startFailed', error })
    }
  }

  /** Does nothing if the user cancels the account chooser. */
  signIn = async (): Promise<void> => {
    const idToken = await this.services.device.googleSignIn.requestIdToken()
    if (idToken === null) return
    const user = await this.services.backend.auth.signInWithGoogle(idToken)
    await this.enter({ user, membership: await this.fetchMembership(user) })
    if (this.state.phase === 'open') void this.state.session.syncEngine.syncNow()
  }

  signOut = async (): Promise<void> => {
    await this.enter(null)
    await this.services.backend.auth.signOut()
    await this.services.device.googleSignIn.signOut()
  }

  /** Asks the server which store the user belongs to, and accepts an invitation if there is one. */
  refreshMembership = async (): Promise<void> => {
    const stateBefore = this.state
    const user = this.getUser()
    const membership = await this.fetchMembership(user)
    const hasNoNewStore = stateBefore.phase === 'noStore' && membership?.status !== 'active'
    if (this.state === stateBefore && !hasNoNewStore) await this.enter({ user, membership })
  }

  createStore = async (store: NewStore): Promise<void> => {
    const user = this.getUser()
    await this.enter({ user, membership: await this.services.backend.account.createStore(store) })
  }

  /** Goes on to Store Setup. Only a deleted store's database is erased, since it can never sync. */
  dismissEndedAccess = async (): Promise<void> => {
    const { state } = this
    if (state.phase !== 'accessEnded') return
    if (state.reason === 'storeDeleted')
      await this.databases.erase(state.user.userId, state.storeId)
    await this.enter({ user: state.user, membership: null })
  }

  leaveStore = async (memberId: string): Promise<void> => {
    const user = this.getUser()
    const { storeId, role } = this.getSession()
    await this.pushPendingChanges()
    await this.services.backend.account.removeMember({ storeId, memberId })
    await this.enter({ user, membership: { storeId, role, status: 'removed' } })
  }

  deleteStore = async (storeName: string): Promise<void> => {
    const user = this.getUser()
    const { storeId } = this.getSession()
    await this.services.backend.account.deleteStore({ storeId, storeName })
    await this.enter({ user, membership: null })
    await this.databases.erase(user.userId, storeId)
  }

  deleteAccount = async (): Promise<void> => {
    const { userId } = this.getUser()
    await this.pushPendingChanges()
    const storeIds = await this.databases.listStoreIds(userId)
    for (const storeId of storeIds) {
      const database = await this.databases.open(userId, storeId)
      const unsyncedCount = await database.read(readPendingChangeCount)
      if (unsyncedCount > 0)
        throw new RuleError(
          'unsyncedChanges',
          `store ${storeId} has ${unsyncedCount} unsynced changes`,
        )
    }
    await this.services.backend.account.deleteAccount()
    await this.signOut()
    for (const storeId of storeIds) await this.databases.erase(userId, storeId)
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

  private async pushPendingChanges(): Promise<void> {
    if (this.state.phase !== 'open') return
    const { syncEngine } = this.state.session
    if (syncEngine.getStatus().pendingCount > 0) await syncEngine.syncNow()
  }

  private async fetchMembership({ userId }: AuthUser): Promise<Membership | null> {
    const { account } = this.services.backend
    const membership = await account.readMembership(userId)
    return membership?.status === 'active'
      ? membership
      : ((await account.linkInvitation()) ?? membership)
  }

  /** Caches `cached` and shows its state. A store that is already open stays open. */
  private enter(cached: CachedSession | null): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const openSession = this.state.phase === 'open' ? this.state.session : null
      if (openSession && isSameSession(openSession, cached)) return
      await this.cache.writeSession(cached)
      const state = await this.buildState(cached)
      this.setState(state)
      await openSession?.syncEngine.stop()
    })
  }

  private async buildState(cached: CachedSession | null): Promise<SessionState> {
    if (!cached) return { phase: 'signedOut' }
    const { user, membership } = cached
    if (!membership) return { phase: 'noStore', user }
    const { storeId, status } = membership
    if (status === 'active')
      return { phase: 'open', user, session: await this.openSession(user, membership) }

    const database = await this.databases.open(user.userId, storeId)
    const store = await database.read((reader) => reader.get(storeKey))
    if (!store) return { phase: 'noStore', user }
    const unsyncedCount = await database.read(readPendingChangeCount)
    return {
      phase: 'accessEnded',
      user,
      reason: status,
      storeId,
      storeName: store.name,
      unsyncedCount,
    }
  }

  private async openSession(
    { userId, email }: AuthUser,
    { storeId, role }: Membership,
  ): Promise<StoreSession> {
    const { backend, device } = this.services
    const database = await this.databases.open(userId, storeId)
    const context = {
      database,
      userId,
      role,
      getNow: () => Date.now(),
      getRandomBytes: device.getRandomBytes,
    }
    await ensureDeviceIdentity(context, device)
    return {
      ...context,
      storeId,
      email,
      syncEngine: await openSyncEngine({ ...context, backend, storeId }),
    }
  }
}

function isSameSession(session: StoreSession, cached: CachedSession | null): boolean {
  return (
    cached?.user.userId === session.userId &&
    cached.membership?.status === 'active' &&
    cached.membership.storeId === session.storeId
  )
}
