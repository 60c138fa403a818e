// Reads the store's staff, and invites and removes members through Cloud Functions.

import { useMutation } from '@tanstack/react-query'
import { applyRecords } from '../database/apply/applyRecords'
import { readMembers } from '../database/queries/store'
import type { Member } from '../domain/store'
import { useServices } from '../services'
import { useStoreSession } from './storeSession'
import { useDatabaseQuery } from './useDatabaseQuery'

/** Active staff and open invitations. */
export function useStaff() {
  return useDatabaseQuery(['staff'], async (reader) =>
    (await readMembers(reader)).filter(
      ({ role, status }) => role === 'staff' && status !== 'removed',
    ),
  )
}

/** Stores the member that the function returns, so that the list changes before the next pull. */
function useMemberMutation(callFunction: (argument: string) => Promise<Member>) {
  const { database } = useStoreSession()
  return useMutation({
    mutationFn: async (argument: string) => {
      const record = await callFunction(argument)
      await database.commit((transaction) =>
        applyRecords(transaction, [{ entity: 'member', record }]),
      )
    },
  })
}

export function useInviteStaff() {
  const { account } = useServices().backend
  const { storeId } = useStoreSession()
  return useMemberMutation((email) => account.inviteStaff({ storeId, email }))
}

export function useRemoveMember() {
  const { account } = useServices().backend
  const { storeId } = useStoreSession()
  return useMemberMutation((memberId) => account.removeMember({ storeId, memberId }))
}
