import { buildCart, buildProduct, buildSaleLine } from '../../testing/factories'
import {
  addProductUnit,
  changePaymentMethod,
  countItems,
  removeLine,
  stepLineQuantity,
  sumQuantitiesByProduct,
  updateLine,
} from './cartEdits'
import { MAX_AMOUNT, MAX_INVOICE_LINES, MAX_QTY_THOUSANDTHS } from './limits'

const product = buildProduct({ price: 22000 })

function buildProductCart(lineOverrides = {}) {
  return buildCart({ lines: [buildSaleLine({ productId: product.id, ...lineOverrides })] })
}

function buildFullCart() {
  const otherLines = Array.from({ length: MAX_INVOICE_LINES - 1 }, () => buildSaleLine())
  return buildCart({ lines: [buildSaleLine({ productId: product.id }), ...otherLines] })
}

describe('addProductUnit', () => {
  it('increments the line of the same product and price', () => {
    expect(addProductUnit(buildProductCart(), product, 22000).lines).toMatchObject([
      { qtyThousandths: 2000 },
    ])
  })

  it.each([
    ['a note', { note: 'less ice' }],
    ['a changed price', { unitPrice: 20000 }],
  ])('appends a line when the existing line has %s', (_, lineOverrides) => {
    expect(addProductUnit(buildProductCart(lineOverrides), product, 22000).lines).toHaveLength(2)
  })

  it('keeps the identity of the other lines', () => {
    const cart = buildCart()
    expect(addProductUnit(cart, product, 22000).lines[0]).toBe(cart.lines[0])
  })

  it('rejects a line beyond the line limit', () => {
    expect(() => addProductUnit(buildFullCart(), buildProduct(), 1)).toThrow(
      expect.objectContaining({ code: 'tooManyLines' }),
    )
  })

  it('increments an existing line at the line limit', () => {
    expect(addProductUnit(buildFullCart(), product, 22000).lines[0].qtyThousandths).toBe(2000)
  })
})

describe('stepLineQuantity', () => {
  it('keeps the fraction of a decimal quantity', () => {
    const cart = stepLineQuantity(buildProductCart({ qtyThousandths: 1500 }), 0, -1)
    expect(cart.lines[0].qtyThousandths).toBe(500)
  })

  it.each([1000, 500])('removes a line of %d thousandths when decremented', (qtyThousandths) => {
    expect(stepLineQuantity(buildProductCart({ qtyThousandths }), 0, -1).lines).toEqual([])
  })

  it('rejects a quantity above the limit', () => {
    const cart = buildProductCart({ qtyThousandths: MAX_QTY_THOUSANDTHS })
    expect(() => stepLineQuantity(cart, 0, 1)).toThrow('quantityTooLarge')
  })
})

it('rejects a line change that takes the subtotal above the amount limit', () => {
  const changes = { qtyThousandths: MAX_QTY_THOUSANDTHS, unitPrice: MAX_AMOUNT }
  expect(() => updateLine(buildCart(), 0, changes)).toThrow('amountTooLarge')
})

it('resets the discount and the draft when the last line is removed', () => {
  const cart = buildCart({ discount: { type: 'percent', value: 10 }, draftId: 'draft' })
  expect(removeLine(cart, 0)).toMatchObject({ discount: { value: 0 }, draftId: null })
})

it('drops the customer when a credit sale changes to cash', () => {
  expect(changePaymentMethod({ paymentMethod: 'credit', customerId: 'lan' }, 'cash')).toEqual({
    paymentMethod: 'cash',
    customerId: null,
  })
})

it('sums the quantity of a product over its lines', () => {
  const lines = [1000, 1500].map((qtyThousandths) =>
    buildSaleLine({ productId: 'rice', qtyThousandths }),
  )
  expect(sumQuantitiesByProduct(lines)).toEqual(new Map([['rice', 2500]]))
})

it('counts a fractional quantity as one item', () => {
  const lines = [3000, 2500].map((qtyThousandths) => buildSaleLine({ qtyThousandths }))
  expect(countItems(lines)).toBe(4)
})
