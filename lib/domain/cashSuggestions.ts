// The amounts of cash that a customer is likely to hand over.

import { getMinorUnitDigits } from './currency'

const MAX_SUGGESTION_COUNT = 2
/** A banknote is not suggested for a total that needs more of it than this. */
const MAX_BANKNOTE_COUNT = 8

/** In major units, smallest first. */
const DEFAULT_BANKNOTES = [1, 5, 10, 20, 50, 100]
const BANKNOTES_BY_CURRENCY: Record<string, number[]> = {
  GBP: [1, 5, 10, 20, 50],
  IDR: [5000, 10_000, 20_000, 50_000, 100_000],
  INR: [10, 20, 50, 100, 200, 500],
  JPY: [1000, 5000, 10_000],
  KHR: [1000, 5000, 10_000, 20_000, 50_000, 100_000],
  KRW: [1000, 5000, 10_000, 50_000],
  LAK: [5000, 10_000, 20_000, 50_000, 100_000],
  PHP: [20, 50, 100, 200, 500, 1000],
  THB: [20, 50, 100, 500, 1000],
  VND: [10_000, 20_000, 50_000, 100_000, 200_000, 500_000],
}

/** Several notes of 20 or 200 are rarely handed over together, so these count only singly. */
function isLikelyBanknote(banknote: number, total: number): boolean {
  const maxCount = String(banknote).startsWith('2') ? 1 : MAX_BANKNOTE_COUNT
  return banknote * maxCount >= total
}

/** Returns amounts above `total`, smallest first. `total` and the amounts are minor units. */
export function listCashSuggestions(total: number, currency: string): number[] {
  const amounts = (BANKNOTES_BY_CURRENCY[currency] ?? DEFAULT_BANKNOTES)
    .map((banknote) => banknote * 10 ** getMinorUnitDigits(currency))
    .filter((banknote) => isLikelyBanknote(banknote, total))
    .map((banknote) => Math.ceil(total / banknote) * banknote)
    .filter((amount) => amount > total)
  return [...new Set(amounts)].sort((a, b) => a - b).slice(0, MAX_SUGGESTION_COUNT)
}
