// The options of a plural translation that shows its count with digit grouping.

import { useFormatter } from '../../lib/hooks/storeSession'

export function useCountOptions() {
  const { formatNumber } = useFormatter()
  return (count: number) => ({ count, formattedCount: formatNumber(count) })
}
