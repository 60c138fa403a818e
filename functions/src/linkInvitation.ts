// Accepts the latest open invitation to the caller's verified e-mail, unless the caller has a store.

import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { defineCallable } from './defineCallable'
import { firestore } from './documents'
import { getInvitedMemberId, readInvitingStoreIds } from './invitations'
import { activateMember, deactivateMember, readActiveMembership, readMember } from './members'

export const linkInvitation = defineCallable(callableInputSchemas.linkInvitation, (caller) =>
  firestore.runTransaction(async (transaction) => {
    const membership = await readActiveMembership(transaction, caller.userId)
    if (membership) return membership
    for (const storeId of await readInvitingStoreIds(transaction, caller)) {
      const invitedMember = await readMember(transaction, storeId, getInvitedMemberId(caller.email))
      if (invitedMember?.status !== 'invited') continue
      deactivateMember(transaction, storeId, invitedMember)
      return activateMember(transaction, storeId, caller, 'staff')
    }
    return null
  }),
)
