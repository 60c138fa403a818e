// Maps the errors of Auth, Firestore Lite and Functions to BackendError.

import { FirebaseError } from 'firebase/app'
import { BackendError, type BackendErrorCode } from './backendError'
import { refusalSchema } from './callableSchemas'

/** Firestore's status codes. Functions use the same with the prefix `functions/`. */
const CODES_BY_STATUS: Record<string, BackendErrorCode> = {
  'resource-exhausted': 'overloaded',
  unavailable: 'overloaded',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidRequest',
  'failed-precondition': 'invalidRequest',
  'out-of-range': 'invalidRequest',
  'not-found': 'invalidRequest',
  'already-exists': 'invalidRequest',
}

const CODES_BY_AUTH_CODE: Record<string, BackendErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/internal-error': 'unreachable',
  'auth/too-many-requests': 'overloaded',
  'auth/quota-exceeded': 'overloaded',
  // Auth builds the code of an HTTP 500 or 503 from the server's message, with its full stop.
  'auth/internal-error-encountered.': 'unreachable',
  'auth/the-service-is-currently-unavailable.': 'overloaded',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
}

/** Without a connection Firestore Lite reports `unknown` and Functions `internal`, as for HTTP 500. */
function getErrorCode(error: unknown): BackendErrorCode {
  if (!(error instanceof FirebaseError)) return 'unreachable'
  if (error.code.startsWith('auth/')) return CODES_BY_AUTH_CODE[error.code] ?? 'signInRefused'
  const refusal = refusalSchema.safeParse('details' in error ? error.details : null)
  if (refusal.success) return refusal.data.reason
  return CODES_BY_STATUS[error.code.replace('functions/', '')] ?? 'unreachable'
}

/** A timeout, like any other failure without a definite answer from the server, is `unreachable`. */
export function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) return error
  const message = error instanceof Error ? error.message : String(error)
  return new BackendError(getErrorCode(error), message, { cause: error })
}
