// Deletes the caller's account and erases its e-mail address. Records that it wrote stay in their store.

import { FirebaseAuthError, getAuth } from 'firebase-admin/auth'
import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { createRefusal, defineCallable, type Caller } from './defineCallable'
import { firestore, usersCollection } from './documents'
import { getInvitationReference, getInvitedMemberId, readInvitingStoreIds } from './invitations'
import { readActiveMembership, readMember, writeMember } from './members'

function eraseMemberships(caller: Caller): Promise<void> {
  const { userId, email } = caller
  return firestore.runTransaction(async (transaction) => {
    const membership = await readActiveMembership(transaction, userId)
    if (membership?.role === 'owner') {
      throw createRefusal('ownerHasStore', `user ${userId} owns store ${membership.storeId}`)
    }
    const storeIds = new Set(await readInvitingStoreIds(transaction, caller))
    if (membership) storeIds.add(membership.storeId)

    const storeMembers = []
    for (const storeId of storeIds) {
      for (const memberId of [userId, getInvitedMemberId(email)]) {
        const member = await readMember(transaction, storeId, memberId)
        if (member) storeMembers.push({ storeId, member })
      }
    }
    for (const { storeId, member } of storeMembers) {
      writeMember(transaction, storeId, { ...member, email: '', status: 'removed' })
    }
    for (const storeId of storeIds) transaction.delete(getInvitationReference(storeId, email))
    transaction.delete(usersCollection.doc(userId))
  })
}

export const deleteAccount = defineCallable(callableInputSchemas.deleteAccount, async (caller) => {
  await eraseMemberships(caller)
  try {
    await getAuth().deleteUser(caller.userId)
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found'
    if (!isAlreadyDeleted) throw error
  }
})
