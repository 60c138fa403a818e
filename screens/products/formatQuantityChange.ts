// Formats a stock movement with its sign.

import type { Formatter } from '../../lib/i18n/formatter'

export function formatQuantityChange(
  { formatQuantity }: Formatter,
  qtyThousandths: number,
  unit: string,
): string {
  return `${qtyThousandths > 0 ? '+' : ''}${formatQuantity(qtyThousandths, unit)}`
}
