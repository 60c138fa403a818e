// Builds the state of a cached session from local data, without the network.

import { ensureDeviceIdentity } from '../commands/deviceIdentity'
import { readPendingChangeCount } from '../database/syncQueue'
import { storeKey } from '../database/tables'
import type { AuthUser, Membership } from '../firebase/types'
import type { Services } from '../services'
import { openSyncEngine } from '../sync/openSyncEngine'
import type { CachedSession } from './sessionCache'
import type { SessionState, StoreSession } from './sessionState'
import type { StoreDatabases } from './storeDatabases'

async function openStoreSession(
  { backend, device }: Services,
  databases: StoreDatabases,
  { userId, email }: AuthUser,
  { storeId, role }: Membership,
): Promise<StoreSession> {
  const context = {
    database: await databases.open(userId, storeId),
    userId,
    role,
    getNow: () => Date.now(),
    getRandomBytes: device.getRandomBytes,
  }
  await ensureDeviceIdentity(context, device)
  const syncEngine = await openSyncEngine({ ...context, backend, storeId })
  return { ...context, storeId, email, syncEngine }
}

/** The caller must stop the sync engine of an `open` state. */
export async function buildSessionState(
  services: Services,
  databases: StoreDatabases,
  cached: CachedSession | null,
): Promise<SessionState> {
  if (!cached) return { phase: 'signedOut' }
  const { user, membership } = cached
  if (!membership) return { phase: 'noStore', user }
  const { storeId, status } = membership
  if (status === 'active') {
    const session = await openStoreSession(services, databases, user, membership)
    return { phase: 'open', user, session }
  }

  const database = await databases.open(user.userId, storeId)
  const store = await database.read((reader) => reader.get(storeKey))
  if (!store) return { phase: 'noStore', user }
  return {
    phase: 'accessEnded',
    user,
    reason: status,
    storeId,
    storeName: store.name,
    unsyncedCount: await database.read(readPendingChangeCount),
  }
}
