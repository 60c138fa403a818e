// Reads drafts and the unfinished cart.

import type { Cart, Draft } from '../../domain/cart'
import { cartKey, draftIdsKey, getDraftKey } from '../tables'
import type { Reader } from '../transaction'

export async function readDraft(reader: Reader, draftId: string): Promise<Draft | null> {
  const draft = await reader.get(getDraftKey(draftId))
  return draft?.deleted ? null : draft
}

/** Returns every member's drafts, newest first. */
export async function readDrafts(reader: Reader): Promise<Draft[]> {
  const drafts = await reader.getMany((await reader.get(draftIdsKey)).map(getDraftKey))
  return drafts.filter((draft) => draft !== null).sort((a, b) => b.updatedAt - a.updatedAt)
}

export function readStoredCart(reader: Reader): Promise<Cart | null> {
  return reader.get(cartKey)
}
