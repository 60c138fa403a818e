// The server-only index from an e-mail address to each store that has ever invited it.
// Whether an invitation is still open is the status of its Member record.

import { createHash } from 'node:crypto'
import type { Transaction } from 'firebase-admin/firestore'
import type { Caller } from './defineCallable'
import { firestore } from './documents'

export const invitationsCollection = firestore.collection('invitations')

/** Deriving the id from `email` makes a repeated invitation write the same Member record. */
export function getInvitedMemberId(email: string): string {
  return `invite-${createHash('sha256').update(email).digest('hex').slice(0, 32)}`
}

export function getInvitationReference(storeId: string, email: string) {
  return invitationsCollection.doc(`${storeId}-${getInvitedMemberId(email)}`)
}

/** Returns the latest invitation first, and none for an unverified address. */
export async function readInvitingStoreIds(
  transaction: Transaction,
  { email, isEmailVerified }: Caller,
): Promise<string[]> {
  if (!isEmailVerified) return []
  const { docs } = await transaction.get(invitationsCollection.where('email', '==', email))
  return docs
    .sort((first, second) => second.get('invitedAt') - first.get('invitedAt'))
    .map((invitation) => invitation.get('storeId'))
}
