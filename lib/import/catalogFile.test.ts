import { Workbook } from 'exceljs'
import { buildSheetData, buildXlsx, parseCsv, parseXlsx } from '../../testing/catalogFiles'

describe('KiotViet', () => {
  const file = buildXlsx(
    buildSheetData([
      [
        'Loại hàng',
        'Mã hàng',
        'Mã vạch',
        'Tên hàng',
        'Giá bán',
        'Giá vốn',
        'Tồn kho',
        'ĐVT',
        'Thuộc tính',
      ],
      ['Hàng hóa', 'SP1', '0012345678905', 'Dầu ăn', 38000, 29166.6667, 24, 'chai', ''],
      ['Hàng hóa', 'SP2', '', 'Dép', 45000, 0, 6, 'đôi', 'MÀU:Đỏ|CỠ:40'],
      ['Hàng hóa', 'SP3', '', 'Dép', 45000, 0, -2, 'đôi', 'MÀU:Xanh|CỠ:40'],
      ['Dịch vụ', 'DV1', '', 'Giao hàng', 10000, 0, 0, '', ''],
    ]),
  )

  test('reads numbers that have its own number format', async () => {
    expect((await parseXlsx(file)).products[0]).toMatchObject({
      price: 38000,
      cost: 29167,
      onHandThousandths: 24_000,
    })
  })

  test('names variants after their attributes', async () => {
    const names = (await parseXlsx(file)).products.map(({ name }) => name)
    expect(names).toEqual(['Dầu ăn', 'Dép (Đỏ, 40)', 'Dép (Xanh, 40)', 'Giao hàng'])
  })

  test('tracks no stock for a service', async () => {
    expect((await parseXlsx(file)).products[3]).toMatchObject({
      tracksStock: false,
      taxCategory: 'service',
    })
  })

  test('tells apart rows of one product by their unit', async () => {
    const { products } = await parseCsv(
      'Mã hàng,Tên hàng,Giá bán,ĐVT\nA,Bia,16000,lon\nB,Bia,360000,thùng',
    )
    expect(products.map(({ name }) => name)).toEqual(['Bia (lon)', 'Bia (thùng)'])
  })
})

describe.each([
  [
    'English',
    'Handle,SKU,Name,Option 1 value,Cost,Barcode,Track stock,Price [Bar],In stock [Bar],Low stock [Bar]',
  ],
  [
    'Russian',
    'Ссылка,Артикул,Название,Значение опции 1,Себестоимость,Штрихкод,Учёт,Цена [Bar],В наличии [Bar],Мало [Bar]',
  ],
])('Loyverse with %s headers', (_, header) => {
  const text = [
    header,
    'latte,1,Latte,Small,1.10,,N,3.50,,',
    'latte,2,,Large,1.40,,N,4.25,,',
    'beans,3,Beans,,9.00,042563008123,Y,18.00,50.000,5.000',
    'cups,4,Cups,,0.10,,Y,variable,-2.000,',
  ].join('\n')

  test('gives a variant row the name of its handle', async () => {
    expect((await parseCsv(text, 'USD')).products[1]).toMatchObject({
      name: 'Latte (Large)',
      sku: '2',
      price: 425,
    })
  })

  test('reads 50.000 in stock as fifty', async () => {
    expect((await parseCsv(text, 'USD')).products[2]).toMatchObject({
      barcode: '042563008123',
      onHandThousandths: 50_000,
      lowStockAtThousandths: 5000,
    })
  })

  test('imports a variable price as an open price, and keeps negative stock', async () => {
    expect((await parseCsv(text, 'USD')).products[3]).toMatchObject({
      price: null,
      onHandThousandths: -2000,
    })
  })
})

test('finds the columns of a full Loyverse export in another language', async () => {
  const { products } = await parseCsv(
    [
      'Α,Β,Γ,Δ,Ε,Ζ,Η 1,Θ 1,Η 2,Θ 2,Η 3,Θ 3,Κ,Λ,Μ,Ν,Ξ,Ο [s],Π [s],Ρ [s],Σ [s]',
      'tea,10,Tea,Drinks,,N,Size,L,Ice,None,,,1.00,4006381333931,,,Y,Y,2.50,7.000,2.000',
    ].join('\n'),
    'EUR',
  )
  expect(products).toMatchObject([
    {
      name: 'Tea (L, None)',
      cost: 100,
      barcode: '4006381333931',
      price: 250,
      onHandThousandths: 7000,
    },
  ])
})

describe('Square', () => {
  const text = [
    'Token,Item Name,Variation Name,Unit and Precision,SKU,Description,GTIN,Price,Archived,Current Quantity Shop,Price Shop',
    'T1,Cake,Slice,,A1,Rich,,8.95,N,4,',
    'T2,Cookies,Regular,Pound 1.000,A2,,,,Y,,24.00',
  ].join('\n')

  test('names a variation after its item', async () => {
    expect((await parseCsv(text, 'USD')).products[0]).toMatchObject({
      name: 'Cake (Slice)',
      price: 895,
      onHandThousandths: 4000,
    })
  })

  test('takes the location’s price when there is no default price', async () => {
    expect((await parseCsv(text, 'USD')).products[1]).toMatchObject({
      name: 'Cookies',
      price: 2400,
      unit: 'Pound',
      archived: true,
    })
  })
})

describe('the form of a CSV file', () => {
  test.each([
    ['semicolons and decimal commas', 'Name;Price\nTea;1,50\nOven;1.250,00'],
    ['tabs', 'Name\tPrice\nTea\t1.50\nOven\t1,250.00'],
    ['a byte-order mark and CRLF', '\ufeffName,Price\r\nTea,1.50\r\nOven,1250\r\n'],
    ['title rows', 'Price list, 2027\nPrinted today, by Mai\n\nName;Price\nTea;1,5\nOven;1250'],
    ['empty rows', 'Name,Price\n\nTea,1.50\n,\nOven,1250\n\n'],
    ['header case and spacing', ' ITEM_NAME , selling price (USD)\nTea,1.50\nOven,1250'],
    ['currency signs', 'Name,Price\nTea,$1.50\nOven,"$1,250.00"'],
    ['a units row', 'Name,Price\n,(USD)\nTea,1.50\nOven,1250'],
    ['a repeated header', 'Name,Price\nTea,1.50\nName,Price\nOven,1250'],
    ['a total row', 'Name,Price\nTea,1.50\nOven,1250\nTotal,1251.50'],
  ])('is read alike with %s', async (_, text) => {
    expect(await parseCsv(text, 'USD')).toMatchObject({
      products: [
        { name: 'Tea', price: 150 },
        { name: 'Oven', price: 125_000 },
      ],
      rejectedRows: [],
    })
  })

  test('keeps every row and row number of a file that spans several chunks', async () => {
    const rows = Array.from(
      { length: 20_000 },
      (_, index) => `"Trà ""sữa"", ${index}\nlớn",${index}`,
    )
    const { products } = await parseCsv(['Name,Price', ...rows].join('\n'))
    expect(products.map(({ name, price, rowNumber }) => `${rowNumber} ${name} ${price}`)).toEqual(
      rows.map((_, index) => `${index + 2} Trà "sữa", ${index} lớn ${index}`),
    )
  })
})

test('reads shared and rich text from the first worksheet that holds a catalog', async () => {
  const workbook = new Workbook()
  workbook.addWorksheet('Notes').addRows([['Read me'], ['first']])
  const sheet = workbook.addWorksheet('Items')
  sheet.getRow(3).values = ['Name', undefined, 'Price']
  sheet.getRow(5).values = [{ richText: [{ text: 'Tea ' }, { text: '& milk' }] }, undefined, 19.99]
  const { products } = await parseXlsx(new Uint8Array(await workbook.xlsx.writeBuffer()), 'USD')
  expect(products).toMatchObject([{ rowNumber: 5, name: 'Tea & milk', price: 1999 }])
})

describe('a full Loyverse export in Spanish', () => {
  const text = [
    'Handle,REF,Nombre,Opción 1 nombre,Opción 1 valor,Precio por defecto,Coste,Codigo de barras,REF del componente,Cantidad del componente,Seguir el Inventario,Disponible [S],Precio [S],En inventario [S],Existencias bajas [S]',
    'menu,1,Menú,,,2.50,1.00,,7,1.000,N,Y,,,',
    ',,,,,,,,8,2.000,,,,,',
  ].join('\n')

  test('takes the default price when the shop has none', async () => {
    expect((await parseCsv(text, 'EUR')).products).toMatchObject([{ price: 250 }])
  })

  test('skips the component rows of a composite item', async () => {
    expect((await parseCsv(text, 'EUR')).rejectedRows).toEqual([])
  })
})
