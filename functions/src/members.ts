// Reads and writes Member records and the `users/{uid}` documents that mirror them.

import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'
import { FORMAT_VERSION } from '../../lib/domain/fields'
import { memberSchema, type Member, type Role } from '../../lib/domain/store'
import type { Membership } from '../../lib/firebase/types'
import type { Caller } from './defineCallable'
import { addSyncedAt, getStoreCollection, usersCollection } from './documents'

function parseMember(snapshot: DocumentSnapshot): Member {
  return memberSchema.strip().parse(snapshot.data())
}

export async function readMember(
  transaction: Transaction,
  storeId: string,
  memberId: string,
): Promise<Member | null> {
  const snapshot = await transaction.get(getStoreCollection(storeId, 'member').doc(memberId))
  return snapshot.exists ? parseMember(snapshot) : null
}

/** Returns the invited and the active members. */
export async function readCurrentMembers(
  transaction: Transaction,
  storeId: string,
): Promise<Member[]> {
  const { docs } = await transaction.get(getStoreCollection(storeId, 'member'))
  return docs.map(parseMember).filter(({ status }) => status !== 'removed')
}

export async function readActiveMembership(
  transaction: Transaction,
  userId: string,
): Promise<Membership | null> {
  const snapshot = await transaction.get(usersCollection.doc(userId))
  const membership = snapshot.data() as Membership | undefined
  return membership?.status === 'active' ? membership : null
}

export async function assertStoreOwner(
  transaction: Transaction,
  storeId: string,
  { userId }: Caller,
): Promise<void> {
  const member = await readMember(transaction, storeId, userId)
  if (member?.status !== 'active' || member.role !== 'owner') {
    throw new HttpsError('permission-denied', `user ${userId} is not the owner of store ${storeId}`)
  }
}

export function writeMember(
  transaction: Transaction,
  storeId: string,
  fields: Omit<Member, 'formatVersion' | 'updatedAt'>,
): Member {
  const member: Member = { ...fields, formatVersion: FORMAT_VERSION, updatedAt: Date.now() }
  transaction.set(getStoreCollection(storeId, 'member').doc(member.id), addSyncedAt(member))
  return member
}

/** The member's id is the user's id, which is where the security rules read it. */
export function activateMember(
  transaction: Transaction,
  storeId: string,
  { userId, email }: Caller,
  role: Role,
): Membership {
  const membership: Membership = { storeId, role, status: 'active' }
  writeMember(transaction, storeId, { id: userId, userId, email, role, status: 'active' })
  transaction.set(usersCollection.doc(userId), membership)
  return membership
}

/** Ends an invitation or an active membership. The record stays, so that devices pull the change. */
export function deactivateMember(
  transaction: Transaction,
  storeId: string,
  member: Member,
  membershipStatus: 'removed' | 'storeDeleted' = 'removed',
): Member {
  if (member.userId !== null) {
    const membership: Membership = { storeId, role: member.role, status: membershipStatus }
    transaction.set(usersCollection.doc(member.userId), membership)
  }
  return writeMember(transaction, storeId, { ...member, status: 'removed' })
}
