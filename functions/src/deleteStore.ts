// Deletes a store and all its records. A repeated call finishes an interrupted deletion.

import { HttpsError } from 'firebase-functions/https'
import { isSameStoreName } from '../../lib/domain/storeName'
import { callableInputSchemas, type CallableInput } from '../../lib/firebase/callableSchemas'
import { createRefusal, defineCallable, type Caller } from './defineCallable'
import { firestore, storesCollection } from './documents'
import { invitationsCollection } from './invitations'
import { deactivateMember, readCurrentMembers } from './members'

/** The longest timeout that a callable may have. A store can hold several 100,000 documents. */
const TIMEOUT_SECONDS = 3600

/** Ends every membership, so that no device writes during the deletion. Returns whether the store exists. */
function closeStore(
  { userId }: Caller,
  { storeId, storeName }: CallableInput<'deleteStore'>,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const store = await transaction.get(storesCollection.doc(storeId))
    if (!store.exists) return false
    // After an interrupted deletion the Owner is no longer an active member.
    if (store.get('ownerId') !== userId) {
      throw new HttpsError(
        'permission-denied',
        `user ${userId} is not the owner of store ${storeId}`,
      )
    }
    if (!isSameStoreName(storeName, store.get('name'))) {
      throw createRefusal('storeNameMismatch', `storeName is not the name of store ${storeId}`)
    }
    const members = await readCurrentMembers(transaction, storeId)
    const invitations = await transaction.get(invitationsCollection.where('storeId', '==', storeId))
    for (const member of members) deactivateMember(transaction, storeId, member, 'storeDeleted')
    for (const invitation of invitations.docs) transaction.delete(invitation.ref)
    return true
  })
}

export const deleteStore = defineCallable(
  callableInputSchemas.deleteStore,
  async (caller, input) => {
    if (!(await closeStore(caller, input))) return
    const store = storesCollection.doc(input.storeId)
    // The store document goes last, because a repeated call is authorized by its `ownerId`.
    for (const collection of await store.listCollections())
      await firestore.recursiveDelete(collection)
    await store.delete()
  },
  { timeoutSeconds: TIMEOUT_SECONDS },
)
