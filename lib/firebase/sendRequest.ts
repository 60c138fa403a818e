// Gives a Firebase call a timeout and one error type.

import pTimeout from 'p-timeout'
import { toBackendError } from './toBackendError'

const DEFAULT_TIMEOUT_MS = 30_000

/** Rejects with a BackendError. After a timeout the server may still complete the request. */
export async function sendRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(startRequest(), { milliseconds: timeoutMs })
  } catch (error) {
    throw toBackendError(error)
  }
}
