// Fills a test store for reports.

import type { CommandContext } from '../lib/commands/context'
import { saveExpense } from '../lib/commands/expenses'
import { completeSale } from '../lib/commands/sales'
import type { Cart } from '../lib/domain/cart'
import type { ExpenseInput } from '../lib/domain/expense'
import type { TaxCategory } from '../lib/domain/fields'
import { buildCart, buildExpenseInput, buildSaleLine, createTestId } from './factories'
import { openTestStore } from './testStore'

export const HOUSEHOLD_FIELDS = { initialTaxMethod: 'vietnamHousehold' } as const

/** Returns the invoice id. */
export function addSale(
  context: CommandContext,
  businessDate: string,
  total: number,
  { taxCategory = 'goods', ...cart }: Partial<Cart> & { taxCategory?: TaxCategory } = {},
): Promise<string> {
  const lines = [buildSaleLine({ unitPrice: total, taxCategory })]
  return completeSale(context, { cart: buildCart({ lines, ...cart }), businessDate })
}

export function addExpense(context: CommandContext, input: Partial<ExpenseInput>): Promise<void> {
  return saveExpense(context, { id: createTestId(), input: buildExpenseInput(input) })
}

/** Sells 400 million of goods in each of the first three quarters of `year`. */
export async function crossThresholdInThirdQuarter(context: CommandContext, year: number) {
  for (const month of ['02', '05', '08']) await addSale(context, `${year}-${month}-15`, 400_000_000)
}

export async function openCrossingStore(fields = {}) {
  const context = await openTestStore({ store: { ...HOUSEHOLD_FIELDS, ...fields } })
  await crossThresholdInThirdQuarter(context, 2026)
  return context
}
