import { createDiscountFormSchema, createLineFormSchema } from './saleForms'

describe('the line form', () => {
  const schema = createLineFormSchema('VND')
  const validValues = { qtyThousandths: '1', unitPrice: '1000', note: '' }

  it('parses a decimal comma and a grouped price', () => {
    expect(schema.parse({ qtyThousandths: '1,5', unitPrice: '11.000 ₫', note: '' })).toMatchObject({
      qtyThousandths: 1500,
      unitPrice: 11000,
    })
  })

  it.each([
    [{ qtyThousandths: '0' }, 'quantityZero'],
    [{ qtyThousandths: '-1' }, 'quantityInvalid'],
    [{ qtyThousandths: '1000001' }, 'quantityTooLarge'],
    [{ unitPrice: '-5' }, 'amountInvalid'],
    [{ unitPrice: '11.5' }, 'amountInvalid'],
    [{ note: 'x'.repeat(101) }, 'textTooLong'],
  ])('rejects %j with %s', (values, expectedMessage) => {
    expect(schema.safeParse({ ...validValues, ...values }).error.issues[0].message).toBe(
      expectedMessage,
    )
  })
})

describe('the discount form', () => {
  const schema = createDiscountFormSchema('VND')

  it.each(['amount', 'percent'])('parses an empty %s as 0', (type) => {
    expect(schema.parse({ type, value: ' ' })).toEqual({ type, value: 0 })
  })

  it('rejects a percentage above 100', () => {
    expect(() => schema.parse({ type: 'percent', value: '101' })).toThrow('percentInvalid')
  })
})
