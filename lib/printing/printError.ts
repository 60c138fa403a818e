// The error of a print job. Screens translate its code.

import type { BluetoothAvailability } from '../device/printerTypes'

/** `interrupted` is the only code with which part of the job may have been printed. */
export type PrintErrorCode =
  Exclude<BluetoothAvailability, 'ready'> | 'noPrinter' | 'unreachable' | 'interrupted'

export class PrintError extends Error {
  constructor(
    readonly code: PrintErrorCode,
    options?: ErrorOptions,
  ) {
    super(`print job failed with code ${code}`, options)
    this.name = 'PrintError'
  }
}

export function getPrintErrorCode(error: unknown): PrintErrorCode | 'unexpected' {
  return error instanceof PrintError ? error.code : 'unexpected'
}
