// Reads the store and its members.

import type { Member, Store } from '../../domain/store'
import { compareText } from '../../domain/searchText'
import { isHistoryCompleteKey, membersKey, storeKey, storeTotalsKey } from '../tables'
import type { Reader } from '../transaction'

export async function readStore(reader: Reader): Promise<Store> {
  const store = await reader.get(storeKey)
  if (!store) throw new Error('the store record has not been downloaded')
  return store
}

export async function readMembers(reader: Reader): Promise<Member[]> {
  return Object.values(await reader.get(membersKey)).sort((a, b) => compareText(a.email, b.email))
}

export function readStoreTotals(reader: Reader) {
  return reader.get(storeTotalsKey)
}

export function readIsHistoryComplete(reader: Reader): Promise<boolean> {
  return reader.get(isHistoryCompleteKey)
}
