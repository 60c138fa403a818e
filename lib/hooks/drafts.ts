// Reads drafts.

import { readDrafts } from '../database/queries/drafts'
import type { Draft } from '../domain/cart'
import { useDatabaseQuery } from './useDatabaseQuery'

export function useDrafts() {
  return useDatabaseQuery(['drafts'], readDrafts)
}

/** Returns undefined while loading, and for a draft that does not exist. */
export function useDraft(draftId: string | null): Draft | undefined {
  return useDrafts().data?.find(({ id }) => id === draftId)
}
