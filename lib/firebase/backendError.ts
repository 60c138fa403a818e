// The error of a Firebase call, reduced to the cases that callers tell apart.

export type BackendErrorCode =
  /** No answer in time, no connection, or a failure that looks the same. */
  | 'unreachable'
  /** HTTP 429 or 503. */
  | 'overloaded'
  | 'unauthenticated'
  | 'permissionDenied'
  | 'invalidRequest'
  | 'signInRefused'
  | 'alreadyInStore'
  | 'storeNameMismatch'
  | 'ownerHasStore'

export class BackendError extends Error {
  constructor(
    readonly code: BackendErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options)
    this.name = 'BackendError'
  }
}
