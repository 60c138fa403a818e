// Builds valid inputs and records for tests.

import { randomBytes } from 'node:crypto'
import { createEmptyCart, type Cart } from '../lib/domain/cart'
import type { ExpenseInput } from '../lib/domain/expense'
import { FORMAT_VERSION } from '../lib/domain/fields'
import type { SaleLine } from '../lib/domain/invoice'
import type { Product, ProductInput } from '../lib/domain/product'
import { createRandomId } from '../lib/domain/randomText'
import type { NewStore, Store } from '../lib/domain/store'

/** 09:41 on Monday 11 January 2027 in Ho Chi Minh City. */
export const TEST_NOW = Date.parse('2027-01-11T02:41:00Z')
export const TEST_TODAY = '2027-01-11'
export const OWNER_ID = 'owner'
export const STAFF_ID = 'staff'

const authorFields = {
  formatVersion: FORMAT_VERSION,
  ownerId: OWNER_ID,
  deviceId: 'device',
} as const

export function createTestId(): string {
  return createRandomId(randomBytes)
}

export function buildNewStore(overrides: Partial<NewStore> = {}): NewStore {
  return {
    name: "Mai's Corner Shop",
    taxId: '0101234567',
    address: '',
    phone: '',
    category: 'goods',
    currency: 'VND',
    timeZone: 'Asia/Ho_Chi_Minh',
    taxRates: { goods: 10, food: 8, service: 5 },
    invoicePrefix: 'INV',
    initialTaxMethod: 'includedInPrice',
    taxYears: {},
    priorRevenue: {},
    bankAccount: null,
    ...overrides,
  }
}

export function buildStore(overrides: Partial<Store> = {}): Store {
  return {
    ...buildNewStore(),
    ...authorFields,
    id: 'store',
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  }
}

export function buildProductInput(overrides: Partial<ProductInput> = {}): ProductInput {
  return {
    name: 'Bánh mì thịt',
    sku: '',
    barcode: '',
    unit: '',
    price: 22000,
    cost: null,
    taxCategory: 'goods',
    tracksStock: true,
    lowStockAtThousandths: 0,
    ...overrides,
  }
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...buildProductInput(),
    ...authorFields,
    id: createTestId(),
    archived: false,
    updatedAt: 1,
    deleted: false,
    ...overrides,
  }
}

export function buildSaleLine(overrides: Partial<SaleLine> = {}): SaleLine {
  return {
    productId: null,
    nameSnapshot: 'Bánh mì thịt',
    unit: '',
    qtyThousandths: 1000,
    unitPrice: 22000,
    taxCategory: 'goods',
    tracksStock: false,
    note: '',
    ...overrides,
  }
}

export function buildCart(overrides: Partial<Cart> = {}): Cart {
  return { ...createEmptyCart(createTestId()), lines: [buildSaleLine()], ...overrides }
}

export function buildExpenseInput(overrides: Partial<ExpenseInput> = {}): ExpenseInput {
  return {
    date: TEST_TODAY,
    category: 'rent',
    amount: 500_000,
    method: 'cash',
    note: '',
    ...overrides,
  }
}
