// The error of an action that a business rule rejects. Screens translate its code.

export type RuleErrorCode =
  | 'ownerOnly'
  | 'notRecordOwner'
  | 'recordNotFound'
  | 'historyIncomplete'
  | 'emptyCart'
  | 'tooManyLines'
  | 'tooManyProducts'
  | 'discountAboveSubtotal'
  | 'customerRequired'
  | 'dateInFuture'
  | 'paymentAboveBalance'
  | 'nothingToRefund'
  | 'productHasSales'
  | 'stockNotTracked'
  | 'customerHasBalance'
  | 'householdTaxNeedsVnd'
  | 'unsyncedChanges'

export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    message: string,
  ) {
    super(message)
    this.name = 'RuleError'
  }
}
