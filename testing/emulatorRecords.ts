// Builds a valid record of each entity that a client writes under a store.

import { FORMAT_VERSION } from '../lib/domain/fields'
import type { Entity, RecordOf } from '../lib/domain/records'
import {
  buildExpenseInput,
  buildProductInput,
  buildSaleLine,
  createTestId,
  TEST_NOW,
  TEST_TODAY,
} from './factories'

export type ClientEntity = Exclude<Entity, 'store' | 'member'>
type AuthorField = 'formatVersion' | 'id' | 'ownerId' | 'deviceId'

const editableFields = { updatedAt: TEST_NOW, deleted: false }
const settlementFields = {
  invoiceId: 'invoice',
  invoiceBusinessDate: TEST_TODAY,
  customerId: 'customer',
  amount: 10_000,
  method: 'cash',
} as const

const FIELDS_BY_ENTITY: { [Name in ClientEntity]: Omit<RecordOf<Name>, AuthorField> } = {
  product: { ...buildProductInput(), ...editableFields, archived: false },
  customer: { name: 'Chị Lan', phone: '', ...editableFields },
  expense: { ...buildExpenseInput(), ...editableFields },
  draft: {
    ...editableFields,
    label: 'Table 4',
    lines: [buildSaleLine()],
    discount: { type: 'percent', value: 12.5 },
    paymentMethod: 'cash',
    customerId: null,
  },
  invoice: {
    kind: 'sale',
    number: 'INV-K7MX-000001',
    createdAt: TEST_NOW,
    businessDate: TEST_TODAY,
    customerId: null,
    paymentMethod: 'cash',
    subtotal: 22_000,
    discount: 0,
    taxTotal: 2000,
    total: 22_000,
    lines: [
      { ...buildSaleLine(), taxRate: 10, lineTotal: 22_000, discountShare: 0, taxAmount: 2000 },
    ],
  },
  invoiceVoid: {
    invoiceBusinessDate: TEST_TODAY,
    reason: 'Wrong item',
    voidedAt: TEST_NOW,
    voidedDate: TEST_TODAY,
  },
  payment: { ...settlementFields, groupId: 'group', paidAt: TEST_NOW, paidDate: TEST_TODAY },
  refund: {
    ...settlementFields,
    paymentId: 'payment',
    reason: 'mistake',
    refundedAt: TEST_NOW,
    refundedDate: TEST_TODAY,
  },
  stockMovement: {
    productId: 'product',
    qtyThousandths: 5000,
    reason: 'receive',
    note: '',
    at: TEST_NOW,
    businessDate: TEST_TODAY,
  },
}

export const CLIENT_ENTITIES = Object.keys(FIELDS_BY_ENTITY) as ClientEntity[]
export const EDITABLE_ENTITIES: ClientEntity[] = ['product', 'customer', 'expense', 'draft']

/** `overrides` may hold invalid values, for tests of the rules. */
export function buildRecord(entity: ClientEntity, ownerId: string, overrides: object = {}) {
  return {
    ...FIELDS_BY_ENTITY[entity],
    formatVersion: FORMAT_VERSION,
    id: createTestId(),
    ownerId,
    deviceId: 'device-m',
    ...overrides,
  }
}
