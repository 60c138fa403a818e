import { buildCart, buildSaleLine, TEST_TODAY } from '../../testing/factories'
import { INVOICE_TOTALS_CASES } from '../../testing/invoiceTotalsCases'
import { createMemoryStorage } from '../../testing/memoryStorage'
import {
  actAsStaff,
  addCustomer,
  addProduct,
  openTestStore,
  sellProduct,
} from '../../testing/testStore'
import { Database } from '../database/database'
import { readDrafts } from '../database/queries/drafts'
import { readInvoice } from '../database/queries/invoices'
import { readProduct } from '../database/queries/products'
import { readDaySummary } from '../database/queries/summaries'
import { readPendingChangeCount } from '../database/syncQueue'
import { getBusinessDate } from '../domain/businessDate'
import { createCartFromDraft, createProductLine } from '../domain/cart'
import { saveDraft } from './drafts'
import { completeSale, voidInvoice } from './sales'
import { updateStoreSettings } from './storeSettings'

const getInvoice = ({ database }, id) => database.read((reader) => readInvoice(reader, id))
const getOnHand = async ({ database }, { id }) =>
  (await database.read((reader) => readProduct(reader, id))).onHandThousandths
const getSummary = ({ database }, date = TEST_TODAY) =>
  database.read((reader) => readDaySummary(reader, date))

describe('completeSale', () => {
  test.each(INVOICE_TOTALS_CASES)(
    'keeps its totals after reopening: $name',
    async ({ lines, discount, expected }) => {
      const rates = [...new Set(lines.map(({ taxRate }) => taxRate))]
      const storage = createMemoryStorage()
      const context = await openTestStore({
        storage,
        store: { taxRates: { goods: rates[0], food: rates[1] ?? 0, service: 0 } },
      })
      const saleLines = lines.map(({ taxRate, ...line }) =>
        buildSaleLine({ ...line, taxCategory: taxRate === rates[0] ? 'goods' : 'food' }),
      )
      const id = await completeSale(context, {
        cart: buildCart({ lines: saleLines, discount: { type: 'amount', value: discount } }),
      })

      const { invoice } = await getInvoice({ database: await Database.open(storage) }, id)
      expect(invoice).toMatchObject(expected)
    },
  )

  test('lowers the stock of a tracked product', async () => {
    const context = await openTestStore()
    const product = await addProduct(context, { onHandThousandths: 5000 })
    await sellProduct(context, product, 2000)
    expect(await getOnHand(context, product)).toBe(3000)
  })

  test('lets stock go negative', async () => {
    const context = await openTestStore()
    const product = await addProduct(context, { onHandThousandths: 1000 })
    await sellProduct(context, product, 3000)
    expect(await getOnHand(context, product)).toBe(-2000)
  })

  test('moves no stock for a product that does not track it', async () => {
    const context = await openTestStore()
    const product = await addProduct(context, { tracksStock: false })
    await sellProduct(context, product)
    expect(await getOnHand(context, product)).toBe(0)
  })

  test('writes one invoice and one movement when called twice with one cart', async () => {
    const context = await openTestStore()
    const product = await addProduct(context, { onHandThousandths: 5000 })
    const cart = buildCart({ lines: [createProductLine(product, 22000)] })
    await Promise.all([completeSale(context, { cart }), completeSale(context, { cart })])
    expect((await getSummary(context)).invoiceCount).toBe(1)
    expect(await getOnHand(context, product)).toBe(4000)
  })

  test('numbers invoices in sequence', async () => {
    const context = await openTestStore()
    await completeSale(context, { cart: buildCart() })
    const id = await completeSale(context, { cart: buildCart() })
    expect((await getInvoice(context, id)).invoice.number).toMatch(/^INV-[A-Z2-9]{4}-000002$/)
  })

  test('rounds a percentage discount half-up', async () => {
    const context = await openTestStore()
    const cart = buildCart({
      lines: [buildSaleLine({ unitPrice: 1005 })],
      discount: { type: 'percent', value: 10 },
    })
    expect(
      (await getInvoice(context, await completeSale(context, { cart }))).invoice.discount,
    ).toBe(101)
  })

  test('counts a credit sale with a part payment as one pending change', async () => {
    const context = await openTestStore()
    const cart = buildCart({ paymentMethod: 'credit', customerId: await addCustomer(context) })
    const countBefore = await context.database.read(readPendingChangeCount)
    await completeSale(context, { cart, partPayment: { amount: 2000, method: 'cash' } })
    expect(await context.database.read(readPendingChangeCount)).toBe(countBefore + 1)
  })

  test('deletes the draft that the cart resumed', async () => {
    const context = await openTestStore()
    await saveDraft(context, { cart: buildCart(), label: 'Table 4' })
    const [draft] = await context.database.read(readDrafts)
    await completeSale(context, { cart: createCartFromDraft(draft, 'invoice') })
    expect(await context.database.read(readDrafts)).toEqual([])
  })

  test('gives a backdated sale both its time and its date on the chosen day', async () => {
    const context = await openTestStore()
    const { invoice } = await getInvoice(
      context,
      await completeSale(context, { cart: buildCart(), businessDate: '2026-12-30' }),
    )
    expect([invoice.businessDate, getBusinessDate(invoice.createdAt, 'Asia/Ho_Chi_Minh')]).toEqual([
      '2026-12-30',
      '2026-12-30',
    ])
  })

  test('applies a changed rate to later sales only', async () => {
    const context = await openTestStore()
    await completeSale(context, { cart: buildCart() })
    await updateStoreSettings(context, { taxRates: { goods: 8, food: 8, service: 8 } })
    await completeSale(context, { cart: buildCart() })
    expect(
      (await getSummary(context)).taxGroups.map(({ taxRate, taxAmount }) => [taxRate, taxAmount]),
    ).toEqual([
      [8, 1630],
      [10, 2000],
    ])
  })

  test.each([
    ['emptyCart', { cart: buildCart({ lines: [] }) }],
    ['tooManyLines', { cart: buildCart({ lines: Array(1001).fill(buildSaleLine()) }) }],
    ['discountAboveSubtotal', { cart: buildCart({ discount: { type: 'amount', value: 22001 } }) }],
    ['customerRequired', { cart: buildCart({ paymentMethod: 'credit' }) }],
    ['dateInFuture', { cart: buildCart(), businessDate: '2027-01-12' }],
    [
      'paymentAboveBalance',
      {
        cart: buildCart({ paymentMethod: 'credit', customerId: 'c' }),
        partPayment: { amount: 22001, method: 'cash' },
      },
    ],
  ])('rejects with %s', async (code, input) => {
    await expect(completeSale(await openTestStore(), input)).rejects.toMatchObject({ code })
  })

  test.each([
    ['quantityZero', { qtyThousandths: 0 }],
    ['amountTooLarge', { qtyThousandths: 2000, unitPrice: 1e12 }],
  ])('rejects a line with %s', async (message, line) => {
    await expect(
      completeSale(await openTestStore(), { cart: buildCart({ lines: [buildSaleLine(line)] }) }),
    ).rejects.toThrow(message)
  })

  test('rejects a sale that staff backdate', async () => {
    const sale = completeSale(await openTestStore({ role: 'staff' }), {
      cart: buildCart(),
      businessDate: '2027-01-10',
    })
    await expect(sale).rejects.toMatchObject({ code: 'ownerOnly' })
  })
})

describe('voidInvoice', () => {
  async function sellTwoOfFive() {
    const context = await openTestStore()
    const product = await addProduct(context, { onHandThousandths: 5000 })
    return {
      context,
      product,
      input: { invoiceId: await sellProduct(context, product, 2000), reason: 'Wrong item' },
    }
  }

  test('restores the stock once, however often it is called', async () => {
    const { context, product, input } = await sellTwoOfFive()
    await Promise.all([voidInvoice(context, input), voidInvoice(context, input)])
    expect(await getOnHand(context, product)).toBe(5000)
  })

  test('removes the sale from the summary of its day', async () => {
    const { context, input } = await sellTwoOfFive()
    await voidInvoice(context, input)
    expect(await getSummary(context)).toEqual(await getSummary(context, '2000-01-01'))
  })

  test('requires a reason', async () => {
    const { context, input } = await sellTwoOfFive()
    await expect(voidInvoice(context, { ...input, reason: '  ' })).rejects.toThrow('reasonRequired')
  })

  test('is rejected for staff', async () => {
    const { context, input } = await sellTwoOfFive()
    await expect(voidInvoice(actAsStaff(context), input)).rejects.toMatchObject({
      code: 'ownerOnly',
    })
  })
})
