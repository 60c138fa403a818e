// Lets the Owner invite an e-mail address as staff.

import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { createRefusal, defineCallable } from './defineCallable'
import { firestore } from './documents'
import { getInvitationReference, getInvitedMemberId } from './invitations'
import { assertStoreOwner, readCurrentMembers, writeMember } from './members'

export const inviteStaff = defineCallable(
  callableInputSchemas.inviteStaff,
  (caller, { storeId, email }) =>
    firestore.runTransaction(async (transaction) => {
      await assertStoreOwner(transaction, storeId, caller)
      const members = await readCurrentMembers(transaction, storeId)
      if (members.some((member) => member.email === email && member.status === 'active')) {
        throw createRefusal('alreadyInStore', `email is an active member of store ${storeId}`)
      }
      const invitation = { storeId, email, invitedAt: Date.now() }
      transaction.set(getInvitationReference(storeId, email), invitation)
      return writeMember(transaction, storeId, {
        id: getInvitedMemberId(email),
        userId: null,
        email,
        role: 'staff',
        status: 'invited',
      })
    }),
)
