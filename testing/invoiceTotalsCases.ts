// Sale lines with their exact totals, in minor units.

export const INVOICE_TOTALS_CASES = [
  {
    name: 'tax is included in the price',
    lines: [{ qtyThousandths: 2000, unitPrice: 22000, taxRate: 10 }],
    discount: 0,
    expected: {
      subtotal: 44000,
      taxTotal: 4000,
      total: 44000,
      lines: [{ lineTotal: 44000, discountShare: 0, taxAmount: 4000 }],
    },
  },
  {
    name: 'a half minor unit rounds up',
    lines: [{ qtyThousandths: 950, unitPrice: 230, taxRate: 0 }],
    discount: 0,
    expected: {
      subtotal: 219,
      taxTotal: 0,
      total: 219,
      lines: [{ lineTotal: 219, discountShare: 0, taxAmount: 0 }],
    },
  },
  {
    name: 'a weighed quantity has no floating-point error',
    lines: [{ qtyThousandths: 1255, unitPrice: 22900, taxRate: 10 }],
    discount: 0,
    expected: {
      subtotal: 28740,
      taxTotal: 2613,
      total: 28740,
      lines: [{ lineTotal: 28740, discountShare: 0, taxAmount: 2613 }],
    },
  },
  {
    name: 'discount shares sum to the discount',
    lines: [
      { qtyThousandths: 1000, unitPrice: 10000, taxRate: 10 },
      { qtyThousandths: 1000, unitPrice: 10000, taxRate: 10 },
      { qtyThousandths: 1000, unitPrice: 10000, taxRate: 10 },
    ],
    discount: 1000,
    expected: {
      subtotal: 30000,
      taxTotal: 2637,
      total: 29000,
      lines: [
        { lineTotal: 10000, discountShare: 334, taxAmount: 879 },
        { lineTotal: 10000, discountShare: 333, taxAmount: 879 },
        { lineTotal: 10000, discountShare: 333, taxAmount: 879 },
      ],
    },
  },
  {
    name: 'a full discount leaves no tax',
    lines: [{ qtyThousandths: 1000, unitPrice: 1300, taxRate: 10 }],
    discount: 1300,
    expected: {
      subtotal: 1300,
      taxTotal: 0,
      total: 0,
      lines: [{ lineTotal: 1300, discountShare: 1300, taxAmount: 0 }],
    },
  },
  {
    name: 'a discount spans two rates',
    lines: [
      { qtyThousandths: 2000, unitPrice: 35000, taxRate: 8 },
      { qtyThousandths: 1000, unitPrice: 22000, taxRate: 10 },
    ],
    discount: 4000,
    expected: {
      subtotal: 92000,
      taxTotal: 6873,
      total: 88000,
      lines: [
        { lineTotal: 70000, discountShare: 3043, taxAmount: 4960 },
        { lineTotal: 22000, discountShare: 957, taxAmount: 1913 },
      ],
    },
  },
  {
    name: 'a rate has three decimals',
    lines: [{ qtyThousandths: 1000, unitPrice: 2400, taxRate: 8.875 }],
    discount: 0,
    expected: {
      subtotal: 2400,
      taxTotal: 196,
      total: 2400,
      lines: [{ lineTotal: 2400, discountShare: 0, taxAmount: 196 }],
    },
  },
  {
    name: 'a free item has a zero subtotal',
    lines: [{ qtyThousandths: 1000, unitPrice: 0, taxRate: 10 }],
    discount: 0,
    expected: {
      subtotal: 0,
      taxTotal: 0,
      total: 0,
      lines: [{ lineTotal: 0, discountShare: 0, taxAmount: 0 }],
    },
  },
  {
    name: 'intermediate products exceed 2^53',
    lines: [
      { qtyThousandths: 3000, unitPrice: 987654321, taxRate: 10 },
      { qtyThousandths: 1000, unitPrice: 123456789, taxRate: 5 },
    ],
    discount: 333333333,
    expected: {
      subtotal: 3086419752,
      taxTotal: 245513334,
      total: 2753086419,
      lines: [
        { lineTotal: 2962962963, discountShare: 320000000, taxAmount: 240269360 },
        { lineTotal: 123456789, discountShare: 13333333, taxAmount: 5243974 },
      ],
    },
  },
]
