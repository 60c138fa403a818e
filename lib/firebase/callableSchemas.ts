// The contract between the app and its Cloud Functions, which bundle this file.

import { z } from 'zod'
import { idSchema } from '../domain/fields'
import { emailSchema, newStoreSchema } from '../domain/store'

export const callableInputSchemas = {
  createStore: newStoreSchema,
  inviteStaff: z.strictObject({ storeId: idSchema, email: emailSchema }),
  linkInvitation: z.null(),
  removeMember: z.strictObject({ storeId: idSchema, memberId: idSchema }),
  transferRecordOwnership: z.strictObject({
    storeId: idSchema,
    entity: z.enum(['product', 'customer', 'expense']),
    recordId: idSchema,
  }),
  deleteStore: z.strictObject({ storeId: idSchema, storeName: z.string().max(1000) }),
  deleteAccount: z.null(),
}

/** The `details` of a `failed-precondition` error. */
export const refusalSchema = z.object({
  reason: z.enum(['alreadyInStore', 'storeNameMismatch', 'ownerHasStore']),
})

export type CallableName = keyof typeof callableInputSchemas
export type CallableInput<Name extends CallableName> = z.infer<(typeof callableInputSchemas)[Name]>
export type RefusalReason = z.infer<typeof refusalSchema>['reason']
