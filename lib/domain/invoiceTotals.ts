// Line totals, discount shares and included tax, in minor units.

import { multiplyDivide, sumBy } from './arithmetic'

type PricedLine = { qtyThousandths: number; unitPrice: number }
type TaxedLine = PricedLine & { taxRate: number }

export type LineTotals = { lineTotal: number; discountShare: number; taxAmount: number }
export type InvoiceTotals = {
  subtotal: number
  taxTotal: number
  total: number
  lines: LineTotals[]
}

export function calculateLineTotal(line: PricedLine): number {
  return multiplyDivide(line.qtyThousandths, line.unitPrice, 1000)
}

export function calculateSubtotal(lines: readonly PricedLine[]): number {
  return sumBy(lines, calculateLineTotal)
}

function calculateIncludedTax(amount: number, taxRate: number): number {
  const rateThousandths = Math.round(taxRate * 1000)
  return multiplyDivide(amount, rateThousandths, 100_000 + rateThousandths)
}

/** Spreads `discount` pro rata by largest remainder, with ties going to the earlier line. */
function spreadDiscount(lineTotals: number[], subtotal: number, discount: number): number[] {
  if (discount === 0) return lineTotals.map(() => 0)
  const shares = lineTotals.map((lineTotal) => {
    const numerator = BigInt(lineTotal) * BigInt(discount)
    return {
      amount: Number(numerator / BigInt(subtotal)),
      remainder: Number(numerator % BigInt(subtotal)),
    }
  })
  const unassignedAmount = discount - sumBy(shares, (share) => share.amount)
  const byRemainder = shares
    .map((share, index) => ({ share, index }))
    .sort((a, b) => b.share.remainder - a.share.remainder || a.index - b.index)
  for (const { share } of byRemainder.slice(0, unassignedAmount)) share.amount += 1
  return shares.map((share) => share.amount)
}

export function calculateInvoiceTotals(
  lines: readonly TaxedLine[],
  discount: number,
): InvoiceTotals {
  const lineTotals = lines.map(calculateLineTotal)
  const subtotal = sumBy(lineTotals, (lineTotal) => lineTotal)
  if (!Number.isInteger(discount) || discount < 0 || discount > subtotal) {
    throw new RangeError(`discount must be an integer from 0 to ${subtotal}, got ${discount}`)
  }
  const discountShares = spreadDiscount(lineTotals, subtotal, discount)
  const totalsByLine = lines.map((line, index) => {
    const lineTotal = lineTotals[index] ?? 0
    const discountShare = discountShares[index] ?? 0
    const taxAmount = calculateIncludedTax(lineTotal - discountShare, line.taxRate)
    return { lineTotal, discountShare, taxAmount }
  })
  return {
    subtotal,
    taxTotal: sumBy(totalsByLine, (line) => line.taxAmount),
    total: subtotal - discount,
    lines: totalsByLine,
  }
}
