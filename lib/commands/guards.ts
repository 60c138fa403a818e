// Checks that reject a command before it stages anything.

import { readIsHistoryComplete } from '../database/queries/store'
import type { Reader } from '../database/transaction'
import { RuleError } from '../domain/ruleError'
import type { CommandContext } from './context'

type Actor = Pick<CommandContext, 'userId' | 'role'>

export function assertOwnerRole({ role }: Actor, action: string): void {
  if (role !== 'owner')
    throw new RuleError('ownerOnly', `${action} requires role owner, got ${role}`)
}

/** Staff edit their own products, customers and expenses. The Owner edits any, and then owns it. */
export function canEditRecord({ userId, role }: Actor, record: { ownerId: string }): boolean {
  return role === 'owner' || record.ownerId === userId
}

export function assertCanEditRecord(actor: Actor, record: { id: string; ownerId: string }): void {
  if (!canEditRecord(actor, record)) {
    throw new RuleError(
      'notRecordOwner',
      `record ${record.id} is owned by ${record.ownerId}, not ${actor.userId}`,
    )
  }
}

export function requireRecord<Found>(found: Found | null, description: string): Found {
  if (found === null) throw new RuleError('recordNotFound', `${description} does not exist`)
  return found
}

export async function assertHistoryComplete(reader: Reader, action: string): Promise<void> {
  if (!(await readIsHistoryComplete(reader))) {
    throw new RuleError('historyIncomplete', `${action} requires the first download to have ended`)
  }
}

export function assertNotInFuture(date: string, today: string): void {
  if (date > today) throw new RuleError('dateInFuture', `date ${date} is after today, ${today}`)
}
