import { Workbook } from 'exceljs'
import * as fc from 'fast-check'
import { parseXlsx } from '../../../testing/catalogFiles'
import { buildExpenseInput, createTestId } from '../../../testing/factories'
import {
  actAsStaff,
  addCustomer,
  addProduct,
  openTestStore,
  sellOnCredit,
  sellProduct,
} from '../../../testing/testStore'
import { importCatalog, planCatalogImport } from '../../commands/catalogImport'
import { saveExpense } from '../../commands/expenses'
import { recordPayment, takeBackPayment } from '../../commands/payments'
import { setProductArchived } from '../../commands/products'
import { voidInvoice } from '../../commands/sales'
import { readProductsById } from '../../database/queries/dataExport'
import { readStockLevels } from '../../database/queries/products'
import { readStore } from '../../database/queries/store'
import { createI18n } from '../../i18n/createI18n'
import { createFormatter } from '../../i18n/formatter'
import { exportStoreData } from './exportStoreData'

const TODAY = new Date('2027-01-11T00:00:00Z')
const INVOICE_NUMBER = expect.stringMatching(/^INV-/)

/** Returns the bytes of each file by its name, without the store's name. */
async function exportFiles(context, { language = 'en', ...options } = {}) {
  const bytesByName: Record<string, Uint8Array> = {}
  await exportStoreData(context, {
    year: 2027,
    t: createI18n(language).t,
    formatter: createFormatter(language, await context.database.read(readStore)),
    files: {
      saveExport: async (name, bytes) => (bytesByName[name.replace(/_[^_]+$/, '')] = bytes),
    },
    ...options,
  })
  return bytesByName
}

/** Reads with exceljs, which shares no code with the writer. Each row maps headers to values. */
async function readSheet(bytes: Uint8Array, sheetName: string) {
  const workbook = await new Workbook().xlsx.load(bytes)
  const [, headers, ...rows] = workbook.getWorksheet(sheetName).getSheetValues()
  return rows.map((cells) =>
    Object.fromEntries(Object.entries(cells).map(([index, value]) => [headers[index], value])),
  )
}

function listCatalogValues(context) {
  return context.database.read(async (reader) => {
    const getStock = await readStockLevels(reader)
    return [...(await readProductsById(reader)).values()]
      .map(({ id, deviceId, updatedAt, ...values }) =>
        JSON.stringify({ ...values, onHand: getStock(id).onHandThousandths }),
      )
      .sort()
  })
}

test('writes user text as text, never as a formula or a number', async () => {
  const context = await openTestStore()
  await addProduct(context, { name: '=1+1', sku: '<b>Tea</b>', barcode: '0101234567' })
  expect(await readSheet((await exportFiles(context)).products, 'Products')).toMatchObject([
    { Name: '=1+1', SKU: '<b>Tea</b>', Barcode: '0101234567' },
  ])
})

test('lists customers with their balances', async () => {
  const context = await openTestStore()
  await sellOnCredit(context, await addCustomer(context, { phone: '0901234567' }), 100_000)
  expect(await readSheet((await exportFiles(context)).customers, 'Customers')).toEqual([
    { Customer: 'Cô Lan', Phone: '0901234567', 'Balance due': 100_000, 'Refund due': 0 },
  ])
})

test('writes an invoice with its date, its local time and its totals', async () => {
  const context = await openTestStore()
  await sellProduct(context, await addProduct(context), 2000)
  expect(await readSheet((await exportFiles(context)).records_2027, 'Invoices')).toMatchObject([
    {
      Invoice: INVOICE_NUMBER,
      Date: TODAY,
      Time: '09:41',
      Status: 'Paid',
      'Tax included': 4000,
      Total: 44_000,
    },
  ])
})

test('writes lines in major units and whole quantities', async () => {
  const context = await openTestStore({ store: { currency: 'USD' } })
  await sellProduct(
    context,
    await addProduct(context, { name: 'Rice', sku: 'R', price: 250 }),
    1500,
  )
  expect(await readSheet((await exportFiles(context)).records_2027, 'Invoice lines')).toMatchObject(
    [
      {
        Product: 'Rice',
        SKU: 'R',
        Quantity: 1.5,
        'Unit price': 2.5,
        'Line total': 3.75,
        'Tax rate (%)': 10,
      },
    ],
  )
})

test('lists the movements of receipts, sales and voids', async () => {
  const context = await openTestStore()
  const invoiceId = await sellProduct(
    context,
    await addProduct(context, { onHandThousandths: 5000 }),
    2000,
  )
  await voidInvoice(context, { invoiceId, reason: 'Mistake' })
  expect(
    await readSheet((await exportFiles(context)).records_2027, 'Stock movements'),
  ).toMatchObject([
    { Reason: 'Receive', Quantity: 5 },
    { Reason: 'Sale', Quantity: -2, Invoice: INVOICE_NUMBER },
    { Reason: 'Void', Quantity: 2, Invoice: INVOICE_NUMBER },
  ])
})

test('writes a payment that was taken back as a negative amount', async () => {
  const context = await openTestStore()
  const invoiceId = await sellOnCredit(context, await addCustomer(context), 100_000)
  const groupId = createTestId()
  await recordPayment(context, { groupId, target: { invoiceId }, amount: 40_000, method: 'cash' })
  await takeBackPayment(context, groupId)
  expect(await readSheet((await exportFiles(context)).records_2027, 'Payments')).toMatchObject([
    { Type: 'Payment', Customer: 'Cô Lan', Amount: 40_000 },
    { Type: 'Taken back', Amount: -40_000 },
  ])
})

test('includes only the chosen year', async () => {
  const context = await openTestStore()
  for (const date of ['2026-12-31', '2027-01-01']) {
    await saveExpense(context, {
      id: createTestId(),
      input: buildExpenseInput({ date, note: date }),
    })
  }
  expect(
    await readSheet((await exportFiles(context, { year: 2026 })).records_2026, 'Expenses'),
  ).toMatchObject([{ Category: 'Rent', Amount: 500_000, Note: '2026-12-31' }])
})

test('splits a long year into files at the end of a month', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  for (const date of ['2026-03-01', '2026-03-31', '2026-04-01'])
    await sellOnCredit(context, customerId, 1000, date)
  const files = await exportFiles(context, { year: 2026, rowsPerFile: 1 })
  expect(await readSheet(files['records_2026-part1'], 'Invoices')).toHaveLength(2)
  expect(await readSheet(files['records_2026-part2'], 'Invoices')).toHaveLength(1)
})

test('rejects an export by staff', async () => {
  await expect(exportFiles(actAsStaff(await openTestStore()))).rejects.toMatchObject({
    code: 'ownerOnly',
  })
})

test('waits for the first download', async () => {
  const context = await openTestStore({ isHistoryComplete: false })
  await expect(exportFiles(context)).rejects.toMatchObject({ code: 'historyIncomplete' })
})

describe.each([
  ['en', 'USD'],
  ['vi', 'VND'],
  ['en', 'KWD'],
])('a catalog exported in %s with prices in %s', (language, currency) => {
  const codeArbitrary = fc.constantFrom('', '007', '8.93E+12', "'12", '-', 'N/A', '1 234')
  const amountArbitrary = fc.option(fc.integer({ min: 0, max: 1e12 }))
  const productArbitrary = fc.record({
    name: fc.oneof(
      fc.constantFrom('Tea', 'Total', 'Name', '=1+1', 'a_x0041_b', 'two  spaces', 'a\u0001\r\nb'),
      fc
        .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
        .filter((name) => name.trim() !== ''),
    ),
    sku: codeArbitrary,
    barcode: codeArbitrary,
    unit: fc.constantFrom('', 'kg', '-'),
    price: amountArbitrary,
    cost: amountArbitrary,
    taxCategory: fc.constantFrom('goods', 'food', 'service'),
    tracksStock: fc.boolean(),
    lowStockAtThousandths: fc.nat(1e9),
    onHandThousandths: fc.integer({ min: -1e9, max: 1e9 }),
    archived: fc.boolean(),
  })

  test('imports into an empty store unchanged, and a second time without effect', () =>
    fc.assert(
      fc.asyncProperty(fc.array(productArbitrary, { minLength: 1 }), async (inputs) => {
        const source = await openTestStore({ store: { currency } })
        for (const { archived, ...input } of inputs) {
          await setProductArchived(source, {
            productId: (await addProduct(source, input)).id,
            archived,
          })
        }
        const { products } = await parseXlsx(
          (await exportFiles(source, { language })).products,
          currency,
        )
        const target = await openTestStore({ store: { currency } })
        await importCatalog(target, { plan: await planCatalogImport(target, products) })

        expect(await listCatalogValues(target)).toEqual(await listCatalogValues(source))
        expect((await planCatalogImport(target, products)).unchangedCount).toBe(inputs.length)
      }),
      { seed: 7, numRuns: 20 },
    ))
})
