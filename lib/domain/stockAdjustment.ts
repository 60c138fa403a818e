// Turns the quantity that a user enters in Stock Adjust into a signed movement.

import type { StockAdjustmentReason } from './product'

/** For `count`, `enteredThousandths` is the counted quantity. Otherwise it is the size of the change. */
export function calculateStockChange(
  reason: StockAdjustmentReason,
  enteredThousandths: number,
  onHandThousandths: number,
): number {
  switch (reason) {
    case 'receive':
      return enteredThousandths
    case 'damage':
      return -enteredThousandths
    case 'count':
      return enteredThousandths - onHandThousandths
  }
}
