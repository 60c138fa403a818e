// Lets the Owner remove staff or cancel an invitation, and lets staff leave.

import { HttpsError } from 'firebase-functions/https'
import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { createRefusal, defineCallable } from './defineCallable'
import { firestore } from './documents'
import { assertStoreOwner, deactivateMember, readMember } from './members'

export const removeMember = defineCallable(
  callableInputSchemas.removeMember,
  (caller, { storeId, memberId }) =>
    firestore.runTransaction(async (transaction) => {
      if (memberId !== caller.userId) await assertStoreOwner(transaction, storeId, caller)
      const member = await readMember(transaction, storeId, memberId)
      if (!member) {
        throw new HttpsError('invalid-argument', `store ${storeId} has no member ${memberId}`)
      }
      if (member.role === 'owner') {
        throw createRefusal('ownerHasStore', `member ${memberId} is the owner of store ${storeId}`)
      }
      // The user may since have joined another store, whose membership must not be overwritten.
      if (member.status === 'removed') return member
      return deactivateMember(transaction, storeId, member)
    }),
)
