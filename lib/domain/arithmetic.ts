// Exact integer arithmetic for money and quantities.

/** Returns `value × multiplier / divisor` for non-negative integers, rounded half-up. */
export function multiplyDivide(value: number, multiplier: number, divisor: number): number {
  return Number(
    (2n * BigInt(value) * BigInt(multiplier) + BigInt(divisor)) / (2n * BigInt(divisor)),
  )
}

/** Returns `percent` of `amount`, rounded half-up. `percent` has at most three decimals. */
export function calculatePercentage(amount: number, percent: number): number {
  return multiplyDivide(amount, Math.round(percent * 1000), 100_000)
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0
  for (const item of items) sum += getValue(item)
  return sum
}

/** Adds `amount` to `totals[key]`. A zero total is removed, so equal totals have equal keys. */
export function addToTotal<Key extends string>(
  totals: Partial<Record<Key, number>>,
  key: Key,
  amount: number,
): void {
  const total = (totals[key] ?? 0) + amount
  if (total === 0) delete totals[key]
  else totals[key] = total
}
