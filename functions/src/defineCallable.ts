// Defines a callable that requires a signed-in caller and valid input.

import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https'
import { z } from 'zod'
import type { RefusalReason } from '../../lib/firebase/callableSchemas'

export type Caller = { userId: string; email: string; isEmailVerified: boolean }

export function defineCallable<Input, Output>(
  inputSchema: z.ZodType<Input>,
  handleCall: (caller: Caller, input: Input) => Promise<Output>,
  options: CallableOptions = {},
) {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'the request has no valid ID token')
    const input = inputSchema.safeParse(data)
    if (!input.success) throw new HttpsError('invalid-argument', z.prettifyError(input.error))
    const caller = {
      userId: auth.uid,
      email: auth.token.email?.toLowerCase() ?? '',
      isEmailVerified: auth.token.email_verified === true,
    }
    return handleCall(caller, input.data)
  })
}

/** Builds an error whose `reason` the app shows to the user. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError('failed-precondition', message, { reason })
}
