// The things that happen in the demo store besides sales.

import type { CommandContext } from '../../lib/commands/context'
import { saveCustomer } from '../../lib/commands/customers'
import { saveDraft } from '../../lib/commands/drafts'
import { saveExpense } from '../../lib/commands/expenses'
import { recordPayment } from '../../lib/commands/payments'
import { adjustStock, type StockAdjustment } from '../../lib/commands/stock'
import { readCustomer } from '../../lib/database/queries/customers'
import { readProduct } from '../../lib/database/queries/products'
import { sumBy } from '../../lib/domain/arithmetic'
import type { ExpenseInput } from '../../lib/domain/expense'
import type { Product } from '../../lib/domain/product'
import { buildCart, createTestId } from '../../testing/factories'
import { addProduct } from '../../testing/testStore'
import { DEMO_CUSTOMERS, DEMO_PRODUCTS, LOW_STOCK_COUNTS } from './demoCatalog'
import { drawProductLines, type SalesSource } from './demoSales'

const FULL_STOCK_THOUSANDTHS = 48_000
const REORDER_AT_THOUSANDTHS = 24_000
const DELIVERY_THOUSANDTHS = 48_000

/** Keyed by the day of the month. */
const MONTHLY_EXPENSES: Record<number, Omit<ExpenseInput, 'date'>> = {
  1: { category: 'rent', amount: 4_000_000, method: 'transfer', note: 'Tiền thuê mặt bằng' },
  5: { category: 'wages', amount: 3_500_000, method: 'cash', note: 'Lương Nam' },
  10: { category: 'utilities', amount: 860_000, method: 'transfer', note: 'Tiền điện' },
  18: { category: 'utilities', amount: 220_000, method: 'transfer', note: 'Internet' },
  24: { category: 'other', amount: 180_000, method: 'cash', note: 'Túi và ly nhựa' },
}

export async function addCatalog(owner: CommandContext) {
  const products: Product[] = []
  const weightedProducts: Product[] = []
  for (const { input, salesWeight } of DEMO_PRODUCTS) {
    const product = await addProduct(owner, { ...input, onHandThousandths: FULL_STOCK_THOUSANDTHS })
    products.push(product)
    weightedProducts.push(...Array<Product>(salesWeight).fill(product))
  }
  return { stockedProducts: products.filter((product) => product.tracksStock), weightedProducts }
}

/** Returns the customer ids. */
export async function addCustomers(owner: CommandContext, businessDate: string) {
  const customerIds: string[] = []
  for (const { openingBalance: amount, ...input } of DEMO_CUSTOMERS) {
    const id = createTestId()
    const openingBalance =
      amount > 0 ? { invoiceId: createTestId(), amount, businessDate } : undefined
    await saveCustomer(owner, { id, input, openingBalance })
    customerIds.push(id)
  }
  return customerIds
}

async function readOnHand({ database }: CommandContext, product: Product): Promise<number> {
  const view = await database.read((reader) => readProduct(reader, product.id))
  return view?.onHandThousandths ?? 0
}

export function addMovement(
  context: CommandContext,
  product: Product,
  movement: Pick<StockAdjustment, 'reason' | 'qtyThousandths' | 'note'>,
): Promise<void> {
  return adjustStock(context, { ...movement, id: createTestId(), productId: product.id })
}

function addExpense(context: CommandContext, input: ExpenseInput): Promise<void> {
  return saveExpense(context, { id: createTestId(), input })
}

/** Receives the products that are running out, and records what they cost. */
export async function receiveDelivery(owner: CommandContext, products: Product[], date: string) {
  const receivedProducts: Product[] = []
  for (const product of products) {
    if ((await readOnHand(owner, product)) > REORDER_AT_THOUSANDTHS) continue
    await addMovement(owner, product, {
      reason: 'receive',
      qtyThousandths: DELIVERY_THOUSANDTHS,
      note: 'Đại lý Minh Phát',
    })
    receivedProducts.push(product)
  }
  const amount = sumBy(receivedProducts, ({ cost }) => ((cost ?? 0) * DELIVERY_THOUSANDTHS) / 1000)
  if (amount === 0) return
  await addExpense(owner, {
    date,
    amount,
    category: 'stock',
    method: 'transfer',
    note: 'Minh Phát',
  })
}

export async function addMonthlyExpense(owner: CommandContext, date: string): Promise<void> {
  const expense = MONTHLY_EXPENSES[Number(date.slice(-2))]
  if (expense) await addExpense(owner, { ...expense, date })
}

/** Takes about half of the customer's balance, in round notes. */
export async function takePartPayment(owner: CommandContext, customerId: string): Promise<void> {
  const view = await owner.database.read((reader) => readCustomer(reader, customerId))
  const amount = Math.floor((view?.balanceDue ?? 0) / 2 / 10_000) * 10_000
  if (amount === 0) return
  const target = { customerId }
  await recordPayment(owner, { groupId: createTestId(), target, amount, method: 'cash' })
}

export async function countLowStock(owner: CommandContext, products: Product[]): Promise<void> {
  for (const product of products) {
    const countedThousandths = LOW_STOCK_COUNTS[product.name]
    if (countedThousandths === undefined) continue
    const qtyThousandths = countedThousandths - (await readOnHand(owner, product))
    if (qtyThousandths === 0) continue
    await addMovement(owner, product, { reason: 'count', qtyThousandths, note: 'Kiểm kho' })
  }
}

export function addDraft(context: CommandContext, source: SalesSource, label: string) {
  return saveDraft(context, { cart: buildCart({ lines: drawProductLines(source) }), label })
}
