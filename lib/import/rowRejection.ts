// Why a row is not imported.

import type { ColumnField } from './columns'

export type RejectionReason =
  | 'missingName'
  | 'missingPrice'
  | 'invalidAmount'
  | 'excessDecimals'
  | 'invalidQuantity'
  | 'ambiguousQuantity'
  | 'invalidChoice'
  | 'damagedCode'
  | 'textTooLong'
  | 'numberTooLarge'
  | 'extraCells'
  | 'duplicateRow'
  | 'totalRow'
  | 'ambiguousMatch'
  | 'catalogFull'

export type RejectedRow = {
  rowNumber: number
  name: string
  reason: RejectionReason
  field?: ColumnField
  /** The text of the faulty cell. For `duplicateRow`, the number of the earlier row. */
  value?: string
}

/** Thrown while a row is read. It rejects that row and no other. */
export class RowError extends Error {
  constructor(readonly fault: Pick<RejectedRow, 'reason' | 'field' | 'value'>) {
    super(`row rejected: ${JSON.stringify(fault)}`)
    this.name = 'RowError'
  }
}
