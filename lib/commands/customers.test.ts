import { actAsStaff, addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'
import { readCustomers } from '../database/queries/customers'
import { readDaySummary } from '../database/queries/summaries'
import { addOpeningBalance, deleteCustomer, saveCustomer } from './customers'

test('an opening balance is owed and is not revenue', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await addOpeningBalance(context, {
    customerId,
    invoiceId: 'debt',
    amount: 250_000,
    businessDate: '2026-12-01',
  })
  expect((await context.database.read(readCustomers))[0].balanceDue).toBe(250_000)
  expect(
    (await context.database.read((reader) => readDaySummary(reader, '2026-12-01'))).revenue,
  ).toBe(0)
})

test('a customer without a balance can be deleted', async () => {
  const context = await openTestStore()
  await deleteCustomer(context, await addCustomer(context))
  expect(await context.database.read(readCustomers)).toEqual([])
})

test('a customer with a balance cannot be deleted', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await sellOnCredit(context, customerId, 1000)
  await expect(deleteCustomer(context, customerId)).rejects.toMatchObject({
    code: 'customerHasBalance',
  })
})

test('a deleted customer stays listed when a credit sale to them arrives', async () => {
  const context = await openTestStore()
  const customerId = await addCustomer(context)
  await deleteCustomer(context, customerId)
  await sellOnCredit(context, customerId, 1000)
  expect(await context.database.read(readCustomers)).toMatchObject([
    { customer: { id: customerId }, balanceDue: 1000 },
  ])
})

test('staff cannot edit a customer that the Owner created', async () => {
  const context = await openTestStore()
  const edit = saveCustomer(actAsStaff(context), {
    id: await addCustomer(context),
    input: { name: 'Lan', phone: '' },
  })
  await expect(edit).rejects.toMatchObject({ code: 'notRecordOwner' })
})
