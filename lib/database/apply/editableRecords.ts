// Stores products, customers, expenses and drafts, with the totals and indexes that they affect.

import { getMonth } from '../../domain/businessDate'
import type { Draft } from '../../domain/cart'
import type { Customer } from '../../domain/customer'
import { addExpenseToSummary, type Sign } from '../../domain/daySummary'
import type { Expense } from '../../domain/expense'
import type { Product } from '../../domain/product'
import {
  customerBuckets,
  draftIdsKey,
  expenseIds,
  getDaySummaryKey,
  getDraftKey,
  getExpenseKey,
  productBuckets,
  storeTotalsKey,
} from '../tables'
import { putRow } from '../timeline'
import type { Transaction } from '../transaction'
import type { StockChanges } from './stock'

export async function putProduct(
  transaction: Transaction,
  stockChanges: StockChanges,
  product: Product,
): Promise<void> {
  const products = await transaction.edit(productBuckets.getKey(product.id))
  const totals = await transaction.edit(storeTotalsKey)
  if (products[product.id]?.deleted === false) totals.productCount -= 1
  if (!product.deleted) totals.productCount += 1
  products[product.id] = product
  stockChanges.markProductChanged(product.id)
}

export async function putCustomer(transaction: Transaction, customer: Customer): Promise<void> {
  const customers = await transaction.edit(customerBuckets.getKey(customer.id))
  customers[customer.id] = customer
}

async function countExpense(
  transaction: Transaction,
  expense: Expense | null,
  sign: Sign,
): Promise<void> {
  if (!expense || expense.deleted) return
  addExpenseToSummary(await transaction.edit(getDaySummaryKey(expense.date)), expense, sign)
}

export async function putExpense(transaction: Transaction, expense: Expense): Promise<void> {
  const previous = await transaction.get(getExpenseKey(expense.id))
  await countExpense(transaction, previous, -1)
  await countExpense(transaction, expense, 1)
  const month = getMonth(expense.date)
  if (!previous || getMonth(previous.date) !== month) {
    await putRow(transaction, expenseIds, { partition: month }, expense.id)
  }
  transaction.set(getExpenseKey(expense.id), expense)
}

export async function putDraft(transaction: Transaction, draft: Draft): Promise<void> {
  const otherIds = (await transaction.get(draftIdsKey)).filter((id) => id !== draft.id)
  transaction.set(draftIdsKey, draft.deleted ? otherIds : [...otherIds, draft.id].sort())
  transaction.set(getDraftKey(draft.id), draft)
}
