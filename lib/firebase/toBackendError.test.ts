import { FirebaseError } from 'firebase/app'
import { FunctionsError } from 'firebase/functions'
import { BackendError } from './backendError'
import { toBackendError } from './toBackendError'

test.each([
  ['auth/network-request-failed', 'unreachable'],
  ['auth/too-many-requests', 'overloaded'],
  ['auth/internal-error-encountered.', 'unreachable'],
  ['auth/the-service-is-currently-unavailable.', 'overloaded'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/invalid-credential', 'signInRefused'],
  ['auth/user-disabled', 'signInRefused'],
  ['unknown', 'unreachable'],
  ['resource-exhausted', 'overloaded'],
  ['unavailable', 'overloaded'],
  ['permission-denied', 'permissionDenied'],
  ['invalid-argument', 'invalidRequest'],
  ['functions/internal', 'unreachable'],
  ['functions/deadline-exceeded', 'unreachable'],
  ['functions/unauthenticated', 'unauthenticated'],
])('maps %s to %s', (firebaseCode, expectedCode) => {
  expect(toBackendError(new FirebaseError(firebaseCode, 'failed')).code).toBe(expectedCode)
})

test('maps the refusal of a callable to its reason', () => {
  const error = new FunctionsError('failed-precondition', 'failed', { reason: 'ownerHasStore' })
  expect(toBackendError(error).code).toBe('ownerHasStore')
})

test('maps a refusal with an unknown reason by its status', () => {
  const error = new FunctionsError('failed-precondition', 'failed', { reason: 'newReason' })
  expect(toBackendError(error).code).toBe('invalidRequest')
})

test('keeps the original error as the cause', () => {
  const error = new TypeError('Network request failed')
  expect(toBackendError(error).cause).toBe(error)
})

test('returns a BackendError unchanged', () => {
  const error = new BackendError('overloaded', 'HTTP 429')
  expect(toBackendError(error)).toBe(error)
})
