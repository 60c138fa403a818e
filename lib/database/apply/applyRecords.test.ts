import * as fc from 'fast-check'
import {
  buildExpenseInput,
  buildProductInput,
  createTestId,
  TEST_NOW,
} from '../../../testing/factories'
import { addCustomer, addProduct, openTestStore, sellProduct } from '../../../testing/testStore'
import { deleteExpense, saveExpense } from '../../commands/expenses'
import { recordPayment, recordRefund, takeBackPayment } from '../../commands/payments'
import { saveProduct } from '../../commands/products'
import { voidInvoice } from '../../commands/sales'
import { adjustStock } from '../../commands/stock'
import { addDays, DAY_MS } from '../../domain/businessDate'
import { RuleError } from '../../domain/ruleError'
import { readCustomers, readOpenInvoices } from '../queries/customers'
import { readExpenses } from '../queries/expenses'
import { readCustomerPaymentPage } from '../queries/payments'
import { readProduct } from '../queries/products'
import { readSalesLogPage } from '../queries/salesLog'
import { readMovementPage } from '../queries/stockMovements'
import { readStoreTotals } from '../queries/store'
import { readDaySummaries, readProductSales } from '../queries/summaries'
import { readSyncOps } from '../syncQueue'
import { applyRecords } from './applyRecords'

const RANGE = { from: '2026-12-01', to: '2027-01-11' }

const pick = (items, number) => items[number % items.length] ?? 'missing'

const ACTIONS = {
  sell: async (context, state, number) => {
    const cart = number % 3 === 0 ? {} : { paymentMethod: 'credit', customerId: state.customerId }
    state.invoiceIds.push(
      await sellProduct(context, pick(state.products, number), 1000 + number, cart),
    )
  },
  pay: (context, { customerId }, number) =>
    recordPayment(context, {
      groupId: `group${number % 5}`,
      target: { customerId },
      amount: 1 + number * 40,
      method: 'cash',
    }),
  takeBack: (context, _, number) => takeBackPayment(context, `group${number % 5}`),
  void: (context, { invoiceIds }, number) =>
    voidInvoice(context, { invoiceId: pick(invoiceIds, number), reason: 'Test' }),
  refund: (context, { invoiceIds }, number) =>
    recordRefund(context, { invoiceId: pick(invoiceIds, number), method: 'cash' }),
  receive: (context, { products }, number) =>
    adjustStock(context, {
      id: createTestId(),
      productId: pick(products, number).id,
      reason: 'receive',
      qtyThousandths: 1 + number,
      note: '',
    }),
  editProduct: (context, { products }, number) =>
    saveProduct(context, {
      id: pick(products, number).id,
      input: buildProductInput({ lowStockAtThousandths: number * 5 }),
    }),
  saveExpense: (context, _, number) =>
    saveExpense(context, {
      id: `expense${number % 3}`,
      input: buildExpenseInput({ date: addDays(RANGE.from, number % 40) }),
    }),
  deleteExpense: (context, _, number) => deleteExpense(context, `expense${number % 3}`),
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('sell', ...Object.keys(ACTIONS)),
  number: fc.nat(999),
  daysAgo: fc.nat(30),
})

async function runSteps(steps) {
  const context = await openTestStore()
  const products = [
    await addProduct(context, { onHandThousandths: 4000 }),
    await addProduct(context),
  ]
  const state = { products, customerId: await addCustomer(context), invoiceIds: [] }
  for (const [index, { action, number, daysAgo }] of steps.entries()) {
    const getNow = () => TEST_NOW - daysAgo * DAY_MS + index
    await ACTIONS[action]({ ...context, getNow }, state, number).catch((error) => {
      if (!(error instanceof RuleError)) throw error
    })
  }
  const records = await context.database.read((reader) =>
    readSyncOps(reader, 'normal', { limit: Infinity }),
  )
  return { database: context.database, state, records }
}

function readDerivedData(database, { products, customerId }) {
  return database.read(async (reader) => ({
    totals: await readStoreTotals(reader),
    summaries: await readDaySummaries(reader, RANGE),
    productSales: new Set(await readProductSales(reader, RANGE)),
    log: await readSalesLogPage(reader, {}, null),
    voids: await readSalesLogPage(reader, { statuses: ['void'] }, null),
    customers: await readCustomers(reader),
    openInvoices: await readOpenInvoices(reader, customerId),
    payments: await readCustomerPaymentPage(reader, customerId, null),
    expenses: await readExpenses(reader, RANGE),
    products: [
      await readProduct(reader, products[0].id),
      await readProduct(reader, products[1].id),
    ],
    movements: await readMovementPage(reader, products[0].id, null),
  }))
}

test('a rebuild from the records, in any order and with repeats, equals the incremental result', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
    fc.gen(),
    async (steps, generate) => {
      const { database, state, records } = await runSteps(steps)
      const repeated = [...records, ...records]
      const shuffled = generate(fc.shuffledSubarray, repeated, { minLength: repeated.length })

      const rebuilt = (await openTestStore()).database
      for (let start = 0; start < shuffled.length; start += 7) {
        await rebuilt.commit((transaction) =>
          applyRecords(transaction, shuffled.slice(start, start + 7)),
        )
      }
      expect(await readDerivedData(rebuilt, state)).toEqual(await readDerivedData(database, state))
    },
  )
  await fc.assert(property, { seed: 20270111, numRuns: 60 })
})
