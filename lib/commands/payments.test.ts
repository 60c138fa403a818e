import { createTestId, TEST_NOW, TEST_TODAY } from '../../testing/factories'
import { actAsStaff, addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'
import { readCustomer } from '../database/queries/customers'
import { readInvoice } from '../database/queries/invoices'
import { readDaySummary } from '../database/queries/summaries'
import { DAY_MS } from '../domain/businessDate'
import { recordPayment, recordRefund, takeBackPayment } from './payments'
import { voidInvoice } from './sales'

async function openDebt(options?) {
  const context = await openTestStore(options)
  const customerId = await addCustomer(context)
  const invoiceId = await sellOnCredit(context, customerId, 100_000)
  const read = (query, id) => context.database.read((reader) => query(reader, id))
  return {
    context,
    customerId,
    invoiceId,
    pay: (amount, input = {}) =>
      recordPayment(context, {
        groupId: createTestId(),
        target: { invoiceId },
        amount,
        method: 'cash',
        ...input,
      }),
    getInvoice: (id = invoiceId) => read(readInvoice, id),
    getCustomer: () => read(readCustomer, customerId),
    getSummary: (date = TEST_TODAY) => read(readDaySummary, date),
  }
}

test('a part payment makes the invoice partially paid', async () => {
  const { pay, getInvoice } = await openDebt()
  await pay(40_000)
  expect(await getInvoice()).toMatchObject({
    status: 'partially_paid',
    paidAmount: 40_000,
    balanceDue: 60_000,
  })
})

test('paying the balance in full leaves exactly 0', async () => {
  const { pay, getCustomer } = await openDebt()
  await pay(33_333)
  await pay((await getCustomer()).balanceDue)
  expect((await getCustomer()).balanceDue).toBe(0)
})

test('rejects a payment above the remaining balance', async () => {
  const { pay } = await openDebt()
  await pay(40_000)
  await expect(pay(60_001)).rejects.toMatchObject({ code: 'paymentAboveBalance' })
})

test('a payment saved twice counts once', async () => {
  const { pay, getCustomer } = await openDebt()
  await Promise.all([pay(40_000, { groupId: 'group' }), pay(40_000, { groupId: 'group' })])
  expect((await getCustomer()).balanceDue).toBe(60_000)
})

test('a payment on the customer settles the oldest invoice first', async () => {
  const { context, customerId, pay, getInvoice } = await openDebt()
  const olderId = await sellOnCredit(context, customerId, 30_000, '2026-11-05')
  await pay(50_000, { target: { customerId } })
  expect([(await getInvoice(olderId)).balanceDue, (await getInvoice()).balanceDue]).toEqual([
    0, 80_000,
  ])
})

test('a payment counts on the day it is received', async () => {
  const { context, customerId, pay, getSummary } = await openDebt()
  await pay(30_000, {
    target: { invoiceId: await sellOnCredit(context, customerId, 30_000, '2026-11-05') },
  })
  expect((await getSummary()).paymentsByMethod).toEqual({ cash: 30_000 })
})

test('a payment waits for the first download', async () => {
  const { pay } = await openDebt({ isHistoryComplete: false })
  await expect(pay(1000)).rejects.toMatchObject({ code: 'historyIncomplete' })
})

test('taking back a payment reopens every invoice that it settled', async () => {
  const { context, customerId, pay, getCustomer } = await openDebt()
  await sellOnCredit(context, customerId, 30_000, '2026-11-05')
  await pay(50_000, { groupId: 'group', target: { customerId } })
  await takeBackPayment(context, 'group')
  expect((await getCustomer()).balanceDue).toBe(130_000)
})

test('a payment taken back later leaves the cash of the day it was entered', async () => {
  const { context, pay, getSummary } = await openDebt()
  await pay(40_000, { groupId: 'group' })
  await takeBackPayment({ ...context, getNow: () => TEST_NOW + DAY_MS }, 'group')
  expect((await getSummary()).paymentsByMethod).toEqual({})
})

test('staff cannot take back a payment', async () => {
  const { context, pay } = await openDebt()
  await pay(40_000, { groupId: 'group' })
  await expect(takeBackPayment(actAsStaff(context), 'group')).rejects.toMatchObject({
    code: 'ownerOnly',
  })
})

test('voiding an invoice makes its payments a refund due', async () => {
  const { context, invoiceId, pay, getCustomer } = await openDebt()
  await pay(40_000)
  await voidInvoice(context, { invoiceId, reason: 'Returned' })
  expect(await getCustomer()).toMatchObject({ balanceDue: 0, refundDue: 40_000 })
})

test('recording a refund clears the refund due and counts as money returned', async () => {
  const { context, invoiceId, pay, getCustomer, getSummary } = await openDebt()
  await pay(40_000)
  await voidInvoice(context, { invoiceId, reason: 'Returned' })
  await recordRefund(context, { invoiceId, method: 'transfer' })
  expect((await getCustomer()).refundDue).toBe(0)
  expect((await getSummary()).refundsByMethod).toEqual({ transfer: 40_000 })
})
