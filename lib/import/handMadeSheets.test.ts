// Price lists as shopkeepers write them by hand.

import { parseCsv } from '../../testing/catalogFiles'

async function listPrices(text: string) {
  return (await parseCsv(text)).products.map(({ price }) => price)
}

describe('shortened amounts', () => {
  test.each([
    ['38k', 38_000],
    ['38 K', 38_000],
    ['38,5k', 38_500],
    ['38k5', 38_500],
    ['38 nghìn', 38_000],
    ['1tr2', 1_200_000],
    ['1.25 triệu', 1_250_000],
  ])('reads the price %s as %d đồng', async (text, expected) => {
    expect(await listPrices(`Tên;Giá\nTrà;${text}`)).toEqual([expected])
  })

  test.each(['1tr50', '1.200k', '1,5k5', '38kg'])('rejects the unclear price %s', async (text) => {
    const { rejectedRows } = await parseCsv(`Tên;Giá\nTrà;${text}`)
    expect(rejectedRows).toMatchObject([{ reason: 'invalidAmount', value: text }])
  })

  test.each([
    'Tên;Giá (nghìn đồng)',
    'Tên;Giá bán (x1000)',
    'Tên;Giá (1.000đ)',
    'Tên;Giá\n;(1.000đ)',
    'Bảng giá\nĐVT: 1.000đ\nTên;Giá',
  ])('reads prices in thousands under %j', async (header) => {
    const prices = await listPrices(`${header}\nTrà;25\nSữa;12,5\nBia;18k`)
    expect(prices).toEqual([25_000, 12_500, 18_000])
  })

  test.each(['Tạp hóa Kim Ngân (1000 món)\nTên;Giá', 'Name;Price [Kim Ngân]'])(
    'takes no unit from the store’s name in %j',
    async (header) => {
      expect(await listPrices(`${header}\nTrà;5000`)).toEqual([5000])
    },
  )
})

describe('several price columns', () => {
  test.each([
    'Tên;Giá bán (sỉ);Giá bán (lẻ)',
    'Name;Price (cost);Price (retail)',
    'Name;Price (wholesale);Price',
    'Tên;Giá;\n;Nhập;Bán',
  ])('takes the retail price under %j', async (header) => {
    expect(await listPrices(`${header}\nTrà;1000;1500`)).toEqual([1500])
  })

  test.each(['Tên;Giá (nhỏ);Giá (lớn);', 'Tên;Giá;Tên;Giá'])(
    'leaves the choice to the user under %j',
    async (header) => {
      await expect(parseCsv(`${header}\nTrà;1000;1500;2000`)).rejects.toMatchObject({
        code: 'columnsNotRecognized',
      })
    },
  )
})

describe('total rows', () => {
  test.each(['Cộng', 'TỔNG CỘNG:', 'Tổng cộng (1 mặt hàng)'])(
    'skips a final “%s”',
    async (label) => {
      expect(await parseCsv(`STT;Tên;Giá\n1;Trà;5000\n;${label};5000`)).toMatchObject({
        products: [{ name: 'Trà' }],
        rejectedRows: [],
      })
    },
  )

  test('rejects a total that other rows follow', async () => {
    expect(await parseCsv('Tên;Giá\nTrà;5000\nTổng cộng;5000\nSữa;9000')).toMatchObject({
      products: [{ name: 'Trà' }, { name: 'Sữa' }],
      rejectedRows: [{ rowNumber: 3, reason: 'totalRow' }],
    })
  })

  test.each(['Total;T1', 'Total Quartz;', 'Công;'])('keeps the product “%s”', async (cells) => {
    expect(await listPrices(`Tên;Mã hàng;Giá\n${cells};5000`)).toEqual([5000])
  })
})

test('reads the stock 1.200 as twelve hundred despite one mistyped price', async () => {
  const { products } = await parseCsv('Tên;Giá;Tồn\nTrà;38.000;1.200\nMuối;38.5;2')
  expect(products).toMatchObject([{ onHandThousandths: 1_200_000 }])
})

test.each(['0', 'Không có'])('reads the barcode “%s” as none', async (text) => {
  const { products } = await parseCsv(`Tên;Giá;Mã vạch\nTrà;1;${text}\nSữa;2;${text}`)
  expect(products).toMatchObject([{ barcode: '' }, { barcode: '' }])
})

test('keeps the first barcode of a list', async () => {
  const { products } = await parseCsv('Tên;Giá;Mã vạch\nTrà;1;8934567000017, 8934567000024')
  expect(products[0].barcode).toBe('8934567000017')
})
