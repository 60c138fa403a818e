import { buildSheetData, buildXlsx, parseCsv, parseXlsx } from '../../testing/catalogFiles'

function parseBarcodeCell(barcode: number) {
  return parseXlsx(
    buildXlsx(
      buildSheetData([
        ['Name', 'Price', 'Barcode'],
        ['Tea', 1, barcode],
      ]),
    ),
  )
}

test.each([
  ['VND', '38.000', 38000],
  ['VND', '38,000 ₫', 38000],
  ['VND', '38000.0000', 38000],
  ['VND', '38000.000', 38000],
  ['VND', '1.250.000,00', 1_250_000],
  ['USD', '1 234,5', 123_450],
  ['KWD', '1.250', 1250],
])('reads the %s price %s as %d', async (currency, text, expected) => {
  expect((await parseCsv(`Name;Price\nTea;${text}`, currency)).products[0].price).toBe(expected)
})

test.each([
  ['prices group digits with a point', 'Tea;38.000;1.200\nRice;9.000;5', 'VND', 1_200_000],
  ['prices have a decimal point', 'Tea;3.50;1.200\nRice;9.00;5', 'USD', 1200],
  ['another quantity has a decimal comma', 'Tea;3;1.200\nRice;9;0,5', 'VND', 1_200_000],
  ['every quantity has three decimals', 'Tea;3;1.200\nRice;9;5.000', 'VND', 1200],
])(
  'reads the quantity 1.200 by the file’s convention when %s',
  async (_, rows, currency, expected) => {
    const { products } = await parseCsv(`Name;Price;Stock\n${rows}`, currency)
    expect(products[0].onHandThousandths).toBe(expected)
  },
)

test.each([
  ['missingName', ',5000,,1'],
  ['missingPrice', 'Tea,,,1'],
  ['invalidAmount', 'Tea,-5,,1'],
  ['excessDecimals', 'Tea,11.5,,1'],
  ['numberTooLarge', 'Tea,1000000000001,,1'],
  ['damagedCode', 'Tea,5000,8.93E+12,1'],
  ['invalidQuantity', 'Tea,5000,,many'],
  ['ambiguousQuantity', 'Tea,5000,,1.200'],
  ['textTooLong', `${'x'.repeat(121)},5000,,1`],
  ['extraCells', 'Tea,5,000,,1'],
  ['duplicateRow', 'RICE,5000,,1'],
])('rejects a row for %s with its number, and keeps the others', async (reason, row) => {
  expect(await parseCsv(`Name,Price,Barcode,Stock\nRice,9000,,5\n\n${row}`)).toMatchObject({
    products: [{ name: 'Rice' }],
    rejectedRows: [{ rowNumber: 4, reason }],
  })
})

test.each(['0042563008123', "'0042563008123", '"=""0042563008123"""', '0 042563 008123'])(
  'keeps the leading zeros of the barcode %s',
  async (text) => {
    const { products } = await parseCsv(`Name,Price,Barcode\nTea,1,${text}`)
    expect(products[0].barcode).toBe('0042563008123')
  },
)

test('restores the zero that a numeric cell dropped from a UPC-A', async () => {
  expect((await parseBarcodeCell(12345678905)).products[0].barcode).toBe('012345678905')
})

test('rejects a numeric barcode that was rounded to 8.93E+12', async () => {
  expect((await parseBarcodeCell(8.93e12)).rejectedRows).toMatchObject([{ reason: 'damagedCode' }])
})

test('tracks no stock for a list without quantities', async () => {
  expect((await parseCsv('Name,Price\nTea,1')).products[0].tracksStock).toBe(false)
})

test('keeps a name that looks like a formula or markup', async () => {
  const { products } = await parseCsv('Name,Price\n=1+1,1\n<b>Tea</b>,1')
  expect(products.map(({ name }) => name)).toEqual(['=1+1', '<b>Tea</b>'])
})
