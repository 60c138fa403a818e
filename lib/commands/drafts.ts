// Saves and discards drafts, and keeps the unfinished cart across restarts.

import { readDraft } from '../database/queries/drafts'
import { readInvoice } from '../database/queries/invoices'
import { cartKey, getDraftKey } from '../database/tables'
import type { Cart, Draft } from '../domain/cart'
import { RuleError } from '../domain/ruleError'
import type { CommandContext } from './context'
import {
  buildVersionFields,
  runCommand,
  saveChange,
  type CommandScope,
  type WritableRecord,
} from './runCommand'

function assertOwnDraft({ userId }: CommandScope, draft: Draft): void {
  if (draft.ownerId !== userId) {
    throw new RuleError(
      'notRecordOwner',
      `draft ${draft.id} is owned by ${draft.ownerId}, not ${userId}`,
    )
  }
}

export function buildDraftTombstone(scope: CommandScope, draft: Draft): WritableRecord {
  return {
    entity: 'draft',
    record: { ...draft, ...buildVersionFields(scope, draft), lines: [], deleted: true },
  }
}

/** Saves `cart` as a draft, replacing the draft that it resumes, and clears the stored cart. */
export function saveDraft(
  context: CommandContext,
  { cart, label }: { cart: Cart; label: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { lines, discount, paymentMethod, customerId } = cart
    if (lines.length === 0) throw new RuleError('emptyCart', 'cart.lines is empty')
    // Deriving a new draft's id from the cart makes a repeated save update one draft.
    const id = cart.draftId ?? `draft-${cart.invoiceId}`
    const previous = await scope.transaction.get(getDraftKey(id))
    if (previous) assertOwnDraft(scope, previous)
    const record = {
      ...buildVersionFields(scope, previous),
      id,
      label,
      lines,
      discount,
      paymentMethod,
      customerId,
      deleted: false,
    }
    await saveChange(scope, [{ entity: 'draft', record }])
    scope.transaction.remove(cartKey)
  })
}

export function discardDraft(context: CommandContext, draftId: string): Promise<void> {
  return runCommand(context, async (scope) => {
    const draft = await readDraft(scope.transaction, draftId)
    if (!draft) return
    assertOwnDraft(scope, draft)
    await saveChange(scope, [buildDraftTombstone(scope, draft)])
  })
}

/** Keeps `cart` on this device. An empty or completed cart is removed. */
export function storeCart({ database }: CommandContext, cart: Cart): Promise<void> {
  return database.commit(async (transaction) => {
    const isFinished =
      cart.lines.length === 0 || (await readInvoice(transaction, cart.invoiceId)) !== null
    transaction.set(cartKey, isFinished ? null : cart)
  })
}
