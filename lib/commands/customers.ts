// Saves and deletes customers, and enters debts from before the app.

import { readCustomer } from '../database/queries/customers'
import { readInvoice } from '../database/queries/invoices'
import { moveToBusinessDate } from '../domain/businessDate'
import type { CustomerInput } from '../domain/customer'
import { positiveAmountSchema } from '../domain/fields'
import type { Invoice } from '../domain/invoice'
import { RuleError } from '../domain/ruleError'
import type { CommandContext } from './context'
import { takeInvoiceNumber } from './deviceIdentity'
import {
  assertCanEditRecord,
  assertHistoryComplete,
  assertNotInFuture,
  requireRecord,
} from './guards'
import {
  buildVersionFields,
  runCommand,
  saveChange,
  type CommandScope,
  type WritableRecord,
} from './runCommand'

/** `invoiceId` is created when the form opens, so that saving it twice enters one debt. */
export type OpeningBalanceInput = { invoiceId: string; amount: number; businessDate: string }

async function buildOpeningBalance(
  scope: CommandScope,
  customerId: string,
  { invoiceId, amount, businessDate }: OpeningBalanceInput,
): Promise<WritableRecord[]> {
  const { transaction, store } = scope
  if (await readInvoice(transaction, invoiceId)) return []
  assertNotInFuture(businessDate, scope.today)
  const record: Invoice = {
    ...scope.authorFields,
    id: invoiceId,
    kind: 'openingBalance',
    number: await takeInvoiceNumber(transaction, store.invoicePrefix, scope.getRandomBytes),
    createdAt: moveToBusinessDate(scope.now, businessDate, store.timeZone),
    businessDate,
    customerId,
    paymentMethod: 'credit',
    subtotal: positiveAmountSchema.parse(amount),
    discount: 0,
    taxTotal: 0,
    total: amount,
    lines: [],
  }
  return [{ entity: 'invoice', record }]
}

export function saveCustomer(
  context: CommandContext,
  {
    id,
    input,
    openingBalance,
  }: { id: string; input: CustomerInput; openingBalance?: OpeningBalanceInput },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const previous = (await readCustomer(scope.transaction, id))?.customer
    if (previous) assertCanEditRecord(scope, previous)
    const record = { ...input, id, ...buildVersionFields(scope, previous), deleted: false }
    const debts = openingBalance ? await buildOpeningBalance(scope, id, openingBalance) : []
    await saveChange(scope, [{ entity: 'customer', record }, ...debts])
  })
}

export function addOpeningBalance(
  context: CommandContext,
  { customerId, ...input }: OpeningBalanceInput & { customerId: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    requireRecord(await readCustomer(scope.transaction, customerId), `customer ${customerId}`)
    await saveChange(scope, await buildOpeningBalance(scope, customerId, input))
  })
}

export function deleteCustomer(context: CommandContext, customerId: string): Promise<void> {
  return runCommand(context, async (scope) => {
    await assertHistoryComplete(scope.transaction, 'deleteCustomer')
    const { customer, balanceDue, refundDue } = requireRecord(
      await readCustomer(scope.transaction, customerId),
      `customer ${customerId}`,
    )
    assertCanEditRecord(scope, customer)
    if (balanceDue > 0 || refundDue > 0) {
      throw new RuleError(
        'customerHasBalance',
        `customer ${customerId} has balanceDue ${balanceDue} and refundDue ${refundDue}`,
      )
    }
    const record = { ...customer, ...buildVersionFields(scope, customer), deleted: true }
    await saveChange(scope, [{ entity: 'customer', record }])
  })
}
