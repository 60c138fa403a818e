// The products and customers of the demo store.

import type { TaxCategory } from '../../lib/domain/fields'
import type { ProductInput } from '../../lib/domain/product'

export type DemoProduct = {
  input: ProductInput
  /** The relative frequency with which the product is sold. */
  salesWeight: number
}

type Row = [name: string, unit: string, price: number, cost: number, salesWeight: number]

const PACKAGED_GOODS: Row[] = [
  ['Nước suối Lavie 500ml', 'chai', 6000, 4000, 8],
  ['Coca-Cola 320ml', 'lon', 11000, 8500, 6],
  ['Trà xanh Không Độ 455ml', 'chai', 12000, 8800, 4],
  ['Sting dâu 330ml', 'chai', 12000, 8700, 4],
  ['Bia Saigon Special 330ml', 'lon', 16000, 13200, 5],
  ['Bia Tiger 330ml', 'lon', 18000, 15000, 3],
  ['Sữa tươi Vinamilk 180ml', 'hộp', 9000, 7200, 6],
  ['Sữa chua Vinamilk có đường', 'hộp', 7000, 5500, 4],
  ['Sữa đặc Ông Thọ 380g', 'lon', 28000, 23500, 2],
  ['Mì Hảo Hảo tôm chua cay', 'gói', 4500, 3600, 9],
  ['Mì Omachi sườn hầm', 'gói', 9000, 7300, 3],
  ['Nước mắm Nam Ngư 500ml', 'chai', 38000, 31000, 2],
  ['Nước tương Maggi 300ml', 'chai', 21000, 17000, 1],
  ['Tương ớt Chin-su 250g', 'chai', 16000, 12500, 2],
  ['Dầu ăn Tường An 1L', 'chai', 52000, 45000, 2],
  ['Đường Biên Hòa 1kg', 'gói', 29000, 24500, 2],
  ['Hạt nêm Knorr 400g', 'gói', 39000, 33000, 1],
  ['Cà phê G7 3in1 18 gói', 'hộp', 58000, 49000, 1],
  ['Bánh Chocopie 6 cái', 'hộp', 35000, 28000, 2],
  ['Snack Oishi tôm cay', 'gói', 6000, 4400, 4],
  ['Xúc xích Vissan 175g', 'gói', 22000, 17500, 2],
  ['Bột giặt Omo 770g', 'túi', 45000, 38000, 1],
  ['Nước rửa chén Sunlight 750g', 'chai', 32000, 26500, 1],
  ['Kem đánh răng P/S 180g', 'tuýp', 34000, 27000, 1],
  ['Giấy vệ sinh Pulppy 10 cuộn', 'lốc', 89000, 74000, 1],
]

const LOOSE_GOODS: Row[] = [
  ['Gạo ST25', 'kg', 36000, 29000, 3],
  ['Trứng gà', 'quả', 3500, 2700, 5],
  ['Đậu phộng', 'kg', 65000, 52000, 1],
]

const MADE_TO_ORDER: Row[] = [
  ['Cà phê sữa đá', 'ly', 22000, 8000, 10],
  ['Cà phê đen', 'ly', 18000, 6000, 6],
  ['Bạc xỉu', 'ly', 25000, 9500, 4],
  ['Trà tắc', 'ly', 15000, 4500, 5],
  ['Trà đào cam sả', 'ly', 30000, 12000, 3],
  ['Nước mía', 'ly', 12000, 4000, 4],
  ['Bánh mì thịt', 'ổ', 22000, 13000, 8],
  ['Bánh bao', 'cái', 18000, 12000, 3],
]

/** Returns a valid EAN-13 with Vietnam's prefix 893. */
function createBarcode(itemNumber: number): string {
  const digits = `8930001${String(itemNumber).padStart(5, '0')}`
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  )
  return `${digits}${(10 - (sum % 10)) % 10}`
}

type Group = { skuPrefix: string; taxCategory: TaxCategory; hasBarcode: boolean }

function buildDemoProducts(rows: Row[], { skuPrefix, taxCategory, hasBarcode }: Group) {
  const tracksStock = taxCategory === 'goods'
  return rows.map(([name, unit, price, cost, salesWeight], index) => ({
    salesWeight,
    input: {
      name,
      unit,
      price,
      cost,
      taxCategory,
      tracksStock,
      sku: `${skuPrefix}${String(index + 1).padStart(3, '0')}`,
      barcode: hasBarcode ? createBarcode(index + 1) : '',
      lowStockAtThousandths: tracksStock ? 6000 : 0,
    },
  }))
}

export const DEMO_PRODUCTS: DemoProduct[] = [
  ...buildDemoProducts(PACKAGED_GOODS, { skuPrefix: 'TH', taxCategory: 'goods', hasBarcode: true }),
  ...buildDemoProducts(LOOSE_GOODS, { skuPrefix: 'HK', taxCategory: 'goods', hasBarcode: false }),
  ...buildDemoProducts(MADE_TO_ORDER, { skuPrefix: 'PC', taxCategory: 'food', hasBarcode: false }),
]

/** A stock count at the end of the history leaves these products low, in thousandths. */
export const LOW_STOCK_COUNTS: Record<string, number> = {
  'Dầu ăn Tường An 1L': 2000,
  'Sữa tươi Vinamilk 180ml': 4000,
  'Bia Tiger 330ml': 0,
}

export const DEMO_CUSTOMERS = [
  { name: 'Cô Lan', phone: '0903 555 012', openingBalance: 450_000 },
  { name: 'Anh Tuấn xe ôm', phone: '0918 555 347', openingBalance: 0 },
  { name: 'Chị Hồng tiệm tóc', phone: '0987 555 620', openingBalance: 0 },
  { name: 'Chú Bảy', phone: '', openingBalance: 0 },
  { name: 'Quán cơm Bà Tư', phone: '0934 555 781', openingBalance: 0 },
]
