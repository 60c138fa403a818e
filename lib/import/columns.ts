// Recognises which column holds which product field.

import { normalizeSearchText } from '../domain/searchText'
import { getCellText, type Cell } from './sheet'

/** The fields that the user can assign, in the order shown. */
export const ASSIGNABLE_FIELDS = [
  'name',
  'price',
  'variant',
  'sku',
  'barcode',
  'unit',
  'cost',
  'onHand',
  'lowStockAt',
  'tracksStock',
] as const

export type AssignableField = (typeof ASSIGNABLE_FIELDS)[number]
export type ColumnField =
  AssignableField | 'handle' | 'itemType' | 'taxCategory' | 'archived' | 'isActive'

/** The values of all `variant` columns are joined. For `price`, the first filled column applies. */
export type ColumnMapping = Partial<Record<ColumnField, number[]>>
export type CatalogLayout = 'tillbook' | 'loyverse' | 'square' | 'kiotViet' | 'other'

/** Header keys as `toHeaderKey` writes them, best first. A trailing `*` matches any ending. */
const HEADER_KEYS: Record<ColumnField, string> = {
  name: `itemname productname name tenhang tenhanghoa tensanpham tenmathang tenmon tensp ten
    producttitle title product products item items sanpham hanghoa mathang mon nombre nom nome nama
    itemdescription productdescription description`,
  price: `giabansauthue priceincltax priceincvat sellingprice retailprice price saleprice salesprice
    sellprice unitprice defaultprice giaban giabanle dongiaban giale dongia gia giatien precio prix
    preco harga pricevnd priceusd priceeur pricegbp giabanvnd`,
  variant: `variationname variantname variation variant option#value optionvalue# thuoctinh phienban
    tenphienban phanloai giatrithuoctinh# size`,
  sku: `sku mahang masku masanpham mahanghoa masp mamon itemcode productcode stockcode skucode
    itemnumber ref reference code ma`,
  barcode: `barcode mavach gtin ean ean# upc upcean eanupc barcodes mabarcode codigodebarras codebarres`,
  unit: `unit units donvitinh dvt donvi unitofmeasure uom unitandprecision`,
  cost: `cost giavon defaultunitcost costprice unitcost gianhap giamua dongianhap purchaseprice
    buyingprice coste costo cout custo`,
  onHand: `onhand instock tonkho currentquantity* stock stockonhand quantityonhand qtyonhand
    quantityinstock stockquantity currentstock openingstock soluongton slton tondauky ton quantity qty
    inventory soluong sl`,
  lowStockAt: `lowstockalertat lowstock baosaphetkhicon tonnhonhat stockalertcount* tontoithieu
    dinhmucton lowstockat lowstockthreshold reorderlevel reorderpoint minstock minimumstock`,
  tracksStock: `trackstock tracksstock trackinventory theodoitonkho theodoikho quanlytonkho`,
  handle: `handle`,
  itemType: `loaihang itemtype`,
  taxCategory: `taxcategory nhomthue`,
  archived: `archived ngungban`,
  isActive: `dangkinhdoanh`,
}

const RETAIL_QUALIFIER_PATTERN = /^(?:retail|sell|sale|le|ban(?!si|buon))/

/** Ignores case, accents, spacing and punctuation. Every number becomes `#`. */
export function toHeaderKey(cell: Cell | undefined): string {
  return normalizeSearchText(getCellText(cell))
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/\d+/g, '#')
}

/** `Price [My shop]` and `Giá bán (VNĐ)` are also read without their qualifier. */
function listHeaderKeys(cell: Cell | undefined): string[] {
  return [toHeaderKey(cell), toHeaderKey(getCellText(cell).replace(/[[(].*/s, ''))]
}

function findColumns(keysByColumn: string[][], expectedKey: string): number[] {
  const isMatch = (key: string) =>
    expectedKey.endsWith('*') ? key.startsWith(expectedKey.slice(0, -1)) : key === expectedKey
  return keysByColumn.flatMap((keys, index) => (keys.some(isMatch) ? [index] : []))
}

/**
 * Picks one of several columns that share `key`, such as `Price (wholesale)` and `Price (retail)`.
 * Returns none when the headers do not decide, so that the user assigns the column.
 */
function choosePriceColumn(keysByColumn: string[][], columns: number[], key: string): number[] {
  const filterColumns = (isMatch: (fullKey: string) => boolean) =>
    columns.filter((column) => isMatch(keysByColumn[column]?.[0] ?? ''))
  const candidateLists = [
    columns,
    filterColumns((fullKey) => fullKey === key),
    filterColumns((fullKey) => RETAIL_QUALIFIER_PATTERN.test(fullKey.slice(key.length))),
  ]
  return candidateLists.find(({ length }) => length === 1) ?? []
}

export function recognizeColumns(header: readonly Cell[]): ColumnMapping {
  const keysByColumn = Array.from(header, listHeaderKeys)
  // Loyverse repeats its price column for each shop, and the first shop's applies.
  const isLoyverse = findColumns(keysByColumn, 'handle').length > 0
  const mapping: ColumnMapping = {}
  for (const field of Object.keys(HEADER_KEYS) as ColumnField[]) {
    for (const expectedKey of HEADER_KEYS[field].split(/\s+/)) {
      const columns = findColumns(keysByColumn, expectedKey)
      if (columns.length === 0) continue
      const hasPriceChoice = field === 'price' && !isLoyverse
      const chosenColumns = hasPriceChoice
        ? choosePriceColumn(keysByColumn, columns, expectedKey)
        : columns.slice(0, field === 'variant' ? undefined : 1)
      if (chosenColumns.length > 0) mapping[field] = chosenColumns
      break
    }
  }
  // Square has `Price <location>` beside `Price`, and Loyverse `Default price` beside `Price [shop]`.
  const fallbackKey = mapping.handle ? 'defaultprice' : 'price*'
  if (mapping.price && (mapping.handle || isSquareHeader(header))) {
    mapping.price = [...new Set([...mapping.price, ...findColumns(keysByColumn, fallbackKey)])]
  }
  return mapping
}

export function countRecognizedColumns(header: readonly Cell[]): number {
  return Object.keys(recognizeColumns(header)).length
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return mapping.name !== undefined && mapping.price !== undefined
}

/** Returns the fields that lack a required column, or that share a column with another field. */
export function findMappingErrors(mapping: ColumnMapping) {
  const errors: Partial<Record<AssignableField, 'required' | 'inUse'>> = {}
  const usedColumns = new Set<number>()
  for (const field of ASSIGNABLE_FIELDS) {
    const column = mapping[field]?.[0]
    if (column === undefined) {
      if (field === 'name' || field === 'price') errors[field] = 'required'
    } else if (field !== 'barcode' && usedColumns.has(column)) {
      // One code column can serve as both the SKU and the barcode.
      errors[field] = 'inUse'
    } else usedColumns.add(column)
  }
  return errors
}

function isSquareHeader(header: readonly Cell[]): boolean {
  return header.some((cell) => toHeaderKey(cell) === 'variationname')
}

export function recognizeLayout(header: readonly Cell[], mapping: ColumnMapping): CatalogLayout {
  if (mapping.taxCategory && mapping.tracksStock && mapping.archived) return 'tillbook'
  if (mapping.handle && mapping.tracksStock) return 'loyverse'
  if (isSquareHeader(header)) return 'square'
  const keys = header.map(toHeaderKey)
  return keys.includes('loaihang') && keys.includes('mahang') ? 'kiotViet' : 'other'
}
