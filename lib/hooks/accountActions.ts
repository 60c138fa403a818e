// The actions that renew or end the signed-in user's access to a store.

import { createContext, useContext } from 'react'

/** Each rejects with an error that describeError can translate, and changes the screen on success. */
export type AccountActions = {
  /** Renews an expired sign-in. The store stays open if the same account is chosen. */
  signIn(): Promise<void>
  /** Keeps the store's database, with its unsynced changes, for the next sign-in. */
  signOut(): Promise<void>
  leaveStore(): Promise<void>
  deleteStore(typedStoreName: string): Promise<void>
  deleteAccount(): Promise<void>
}

const AccountActionsContext = createContext<AccountActions | null>(null)

export const AccountActionsProvider = AccountActionsContext.Provider

export function useAccountActions(): AccountActions {
  const actions = useContext(AccountActionsContext)
  if (!actions) throw new Error('useAccountActions must be called inside AccountActionsProvider')
  return actions
}
