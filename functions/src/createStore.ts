// Creates a store with the caller as its Owner. A repeated call returns the same store.

import { FORMAT_VERSION } from '../../lib/domain/fields'
import type { Store } from '../../lib/domain/store'
import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { createRefusal, defineCallable } from './defineCallable'
import { addSyncedAt, firestore, storesCollection } from './documents'
import { activateMember, readActiveMembership } from './members'

export const createStore = defineCallable(callableInputSchemas.createStore, (caller, newStore) =>
  firestore.runTransaction(async (transaction) => {
    const membership = await readActiveMembership(transaction, caller.userId)
    if (membership?.role === 'owner') return membership
    if (membership) {
      throw createRefusal(
        'alreadyInStore',
        `user ${caller.userId} is staff of store ${membership.storeId}`,
      )
    }
    const reference = storesCollection.doc()
    const now = Date.now()
    const store: Store = {
      ...newStore,
      formatVersion: FORMAT_VERSION,
      id: reference.id,
      ownerId: caller.userId,
      deviceId: 'server',
      createdAt: now,
      updatedAt: now,
    }
    transaction.create(reference, addSyncedAt(store))
    return activateMember(transaction, store.id, caller, 'owner')
  }),
)
