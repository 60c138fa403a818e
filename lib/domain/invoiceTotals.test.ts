import * as fc from 'fast-check'
import { INVOICE_TOTALS_CASES } from '../../testing/invoiceTotalsCases'
import { sumBy } from './arithmetic'
import { calculateInvoiceTotals, calculateSubtotal } from './invoiceTotals'

const SEED = { seed: 20270111, numRuns: 500 }

const lineArbitrary = fc.record({
  qtyThousandths: fc.integer({ min: 1, max: 500_000 }),
  unitPrice: fc.integer({ min: 0, max: 50_000_000 }),
  taxRate: fc.integer({ min: 0, max: 100_000 }).map((thousandths) => thousandths / 1000),
})

const saleArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 30 }).chain((lines) =>
  fc.record({
    lines: fc.constant(lines),
    discount: fc.integer({ min: 0, max: calculateSubtotal(lines) }),
  }),
)

function checkTotals(assertTotals) {
  fc.assert(
    fc.property(saleArbitrary, (sale) =>
      assertTotals(calculateInvoiceTotals(sale.lines, sale.discount), sale),
    ),
    SEED,
  )
}

test.each(INVOICE_TOTALS_CASES)('$name', ({ lines, discount, expected }) => {
  expect(calculateInvoiceTotals(lines, discount)).toEqual(expected)
})

test.each([-1, 1001, 0.5])('rejects the discount %d on a subtotal of 1000', (discount) => {
  const lines = [{ qtyThousandths: 1000, unitPrice: 1000, taxRate: 0 }]
  expect(() => calculateInvoiceTotals(lines, discount)).toThrow(RangeError)
})

test('the discounted lines of any sale sum to its total', () => {
  checkTotals(({ lines, total }) => {
    expect(sumBy(lines, (line) => line.lineTotal - line.discountShare)).toBe(total)
  })
})

test('each discount share is within one minor unit of pro rata', () => {
  checkTotals(({ lines, subtotal }, { discount }) => {
    for (const { lineTotal, discountShare } of lines) {
      expect(Math.abs(discountShare - (lineTotal / (subtotal || 1)) * discount)).toBeLessThan(1.001)
    }
  })
})

test('each line tax is the nearest minor unit to the included tax', () => {
  checkTotals(({ lines }, sale) => {
    lines.forEach(({ lineTotal, discountShare, taxAmount }, index) => {
      const { taxRate } = sale.lines[index]
      expect(
        Math.abs(taxAmount - ((lineTotal - discountShare) * taxRate) / (100 + taxRate)),
      ).toBeLessThan(0.501)
    })
  })
})
