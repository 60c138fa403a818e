// What a user does in the sync simulation. Each action that succeeds is also entered in the model.

import { deleteCustomer, saveCustomer } from '../lib/commands/customers'
import { deleteExpense, saveExpense } from '../lib/commands/expenses'
import { recordPayment, recordRefund, takeBackPayment } from '../lib/commands/payments'
import { deleteProduct, saveProduct } from '../lib/commands/products'
import { completeSale, voidInvoice } from '../lib/commands/sales'
import { adjustStock } from '../lib/commands/stock'
import { readStoredVersion } from '../lib/database/apply/applyRecords'
import { readProduct } from '../lib/database/queries/products'
import { getInvoiceKey } from '../lib/database/tables'
import { createRandomId } from '../lib/domain/randomText'
import type { EntityRecord } from '../lib/domain/records'
import { buildCart, buildExpenseInput, buildProductInput, buildSaleLine } from './factories'
import type { SyncDevice } from './syncDevice'
import type { SyncModel } from './syncModel'

/** `choice` picks the record and `size`, from 1 to 9, the amount. */
export type ActionInput = { device: SyncDevice; model: SyncModel; choice: number; size: number }

export const EDITABLE_IDS = {
  product: ['product0', 'product1', 'product2'],
  customer: ['customer0', 'customer1'],
  expense: ['expense0', 'expense1'],
}

export type EditableEntity = keyof typeof EDITABLE_IDS

export function readVersion(device: SyncDevice, entity: EditableEntity, id: string) {
  return device.read((reader) =>
    readStoredVersion(reader, { entity, record: { id } } as EntityRecord),
  )
}

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length]
}

function pickId(entity: EditableEntity, choice: number): string {
  return pickItem(EDITABLE_IDS[entity], choice) as string
}

async function editRecord(
  { device, model, choice }: ActionInput,
  entity: EditableEntity,
  runCommand: (id: string) => Promise<void>,
): Promise<void> {
  const id = pickId(entity, choice)
  // The read is queued directly behind the commit, so no pull can come between the two.
  const [, version] = await Promise.all([runCommand(id), readVersion(device, entity, id)])
  if (version) model.versions.push({ ...version, id })
}

async function sellProduct({ device, model, choice, size }: ActionInput, isCredit: boolean) {
  const productId = pickId('product', choice)
  if (!(await device.read((reader) => readProduct(reader, productId)))) return
  const customerId = isCredit ? pickId('customer', size) : null
  const line = { productId, tracksStock: true, qtyThousandths: size * 1000, unitPrice: 1000 }
  const cart = buildCart({
    invoiceId: createRandomId(device.getRandomBytes),
    lines: [buildSaleLine(line)],
    paymentMethod: isCredit ? 'credit' : 'cash',
    customerId,
  })
  const id = await completeSale(device, { cart })
  model.sales.push({ id, productId, qty: size, total: size * 1000, customerId })
}

async function refundPayment(
  { device, model, choice }: ActionInput,
  runCommand: (payment: { groupId: string; invoiceId: string }) => Promise<void>,
): Promise<void> {
  const payment = pickItem(model.payments, choice)
  if (!payment) return
  const [, { refunds }] = await Promise.all([
    runCommand({ groupId: payment.id.replace(/-0$/, ''), invoiceId: payment.invoiceId }),
    device.read((reader) => reader.get(getInvoiceKey(payment.invoiceId))),
  ])
  model.refundCandidates.push(...refunds)
}

/** An action that the device's current data does not allow rejects with a RuleError. */
export const USER_ACTIONS = {
  sellForCash: (input) => sellProduct(input, false),
  sellOnCredit: (input) => sellProduct(input, true),
  async payDebt({ device, model, choice, size }) {
    const creditSales = model.sales.filter(({ customerId }) => customerId !== null)
    const sale = pickItem(creditSales, choice)
    if (!sale) return
    const groupId = createRandomId(device.getRandomBytes)
    const amount = Math.min(sale.total, size * 700)
    await recordPayment(device, { groupId, target: { invoiceId: sale.id }, amount, method: 'cash' })
    model.payments.push({ id: `${groupId}-0`, invoiceId: sale.id, amount })
  },
  async voidSale({ device, model, choice }) {
    const sale = pickItem(model.sales, choice)
    if (!sale) return
    await voidInvoice(device, { invoiceId: sale.id, reason: `Mistake ${choice}` })
    model.voidedIds.add(sale.id)
  },
  takeBackPayment: (input) =>
    refundPayment(input, ({ groupId }) => takeBackPayment(input.device, groupId)),
  returnRefundDue: (input) =>
    refundPayment(input, ({ invoiceId }) =>
      recordRefund(input.device, { invoiceId, method: 'cash' }),
    ),
  async receiveStock({ device, model, choice, size }) {
    const id = createRandomId(device.getRandomBytes)
    const productId = pickId('product', choice)
    const qtyThousandths = size * 1000
    await adjustStock(device, { id, productId, qtyThousandths, reason: 'receive', note: '' })
    model.stockAdjustments.push({ productId, qty: size })
  },
  saveProduct: (input) =>
    editRecord(input, 'product', (id) =>
      saveProduct(input.device, { id, input: buildProductInput({ price: input.size }) }),
    ),
  saveCustomer: (input) =>
    editRecord(input, 'customer', (id) =>
      saveCustomer(input.device, { id, input: { name: `Customer ${input.size}`, phone: '' } }),
    ),
  saveExpense: (input) =>
    editRecord(input, 'expense', (id) =>
      saveExpense(input.device, { id, input: buildExpenseInput({ amount: input.size }) }),
    ),
  deleteProduct: (input) => editRecord(input, 'product', (id) => deleteProduct(input.device, id)),
  deleteCustomer: (input) =>
    editRecord(input, 'customer', (id) => deleteCustomer(input.device, id)),
  deleteExpense: (input) => editRecord(input, 'expense', (id) => deleteExpense(input.device, id)),
} satisfies Record<string, (input: ActionInput) => Promise<void>>
