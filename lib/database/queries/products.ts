// Reads the catalog and stock levels. They are separate queries, so a sale does not rebuild the catalog.

import { normalizeBarcode } from '../../domain/barcode'
import type { Product } from '../../domain/product'
import { compareText, normalizeSearchText } from '../../domain/searchText'
import { productBuckets, stockBuckets, type Bucket, type StockLevel } from '../tables'
import type { Reader } from '../transaction'

export type CatalogItem = { product: Product; searchText: string }
export type StockView = { onHandThousandths: number; hasSales: boolean; isLow: boolean }
export type ProductView = StockView & { product: Product }
export type GetStock = (productId: string) => StockView

/** A cached bucket keeps its identity until it changes, so only changed buckets are normalized again. */
const itemsByBucket = new WeakMap<Bucket<Product>, CatalogItem[]>()

function getBucketItems(bucket: Bucket<Product>): CatalogItem[] {
  let items = itemsByBucket.get(bucket)
  if (!items) {
    items = Object.values(bucket).map((product) => ({
      product,
      searchText: normalizeSearchText(`${product.name} ${product.sku} ${product.barcode}`),
    }))
    itemsByBucket.set(bucket, items)
  }
  return items
}

function toStockView(
  [onHandThousandths, invoiceLineCount, isLow]: StockLevel = [0, 0, 0],
): StockView {
  return { onHandThousandths, hasSales: invoiceLineCount > 0, isLow: isLow === 1 }
}

/** A product that one device deleted while another sold it stays visible as archived. */
function toVisibleProduct(product: Product, { hasSales }: StockView): Product | null {
  if (!product.deleted) return product
  return hasSales ? { ...product, deleted: false, archived: true } : null
}

function sortByName(items: CatalogItem[]): CatalogItem[] {
  return items.sort((a, b) => compareText(a.searchText, b.searchText))
}

async function readAllItems(reader: Reader): Promise<CatalogItem[]> {
  return (await reader.getMany(productBuckets.listKeys())).flatMap(getBucketItems)
}

/** Returns the products that can be sold, by name. */
export async function readActiveProducts(reader: Reader): Promise<CatalogItem[]> {
  return sortByName(
    (await readAllItems(reader)).filter(({ product }) => !product.deleted && !product.archived),
  )
}

export async function readArchivedProducts(reader: Reader): Promise<CatalogItem[]> {
  const getStock = await readStockLevels(reader)
  const items = (await readAllItems(reader)).flatMap((item) => {
    if (!item.product.deleted && !item.product.archived) return []
    const product = toVisibleProduct(item.product, getStock(item.product.id))
    return product ? [{ ...item, product }] : []
  })
  return sortByName(items)
}

/** Returns a lookup of every product's stock at the time of the read. */
export async function readStockLevels(reader: Reader): Promise<GetStock> {
  const keys = stockBuckets.listKeys()
  const buckets = await reader.getMany(keys)
  const bucketsByName = new Map(keys.map(({ name }, index) => [name, buckets[index]]))
  return (productId) =>
    toStockView(bucketsByName.get(stockBuckets.getKey(productId).name)?.[productId])
}

export async function readProduct(reader: Reader, productId: string): Promise<ProductView | null> {
  const stored = (await reader.get(productBuckets.getKey(productId)))[productId]
  const stock = toStockView((await reader.get(stockBuckets.getKey(productId)))[productId])
  const product = stored && toVisibleProduct(stored, stock)
  return product ? { ...stock, product } : null
}

/** Filled by the first scan, so that opening the catalog does not pay for it. */
const codesByProduct = new WeakMap<Product, string[]>()

function getNormalizedCodes(product: Product): string[] {
  let codes = codesByProduct.get(product)
  if (!codes) {
    codes = [normalizeBarcode(product.barcode), normalizeBarcode(product.sku)]
    codesByProduct.set(product, codes)
  }
  return codes
}

/** Returns the products whose barcode or SKU is exactly `code`. */
export function findProductsByCode(items: readonly CatalogItem[], code: string): Product[] {
  const normalizedCode = normalizeBarcode(code)
  if (normalizedCode === '') return []
  return items
    .filter(({ product }) => getNormalizedCodes(product).includes(normalizedCode))
    .map(({ product }) => product)
}
