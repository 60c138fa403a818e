// Every kind of record that is synced, with its schema and its conflict rule.

import type { z } from 'zod'
import { draftSchema } from './cart'
import { customerSchema } from './customer'
import { expenseSchema } from './expense'
import { invoiceSchema, invoiceVoidSchema, paymentSchema, refundSchema } from './invoice'
import { productSchema, stockMovementSchema } from './product'
import { memberSchema, storeSchema } from './store'

export const recordSchemas = {
  store: storeSchema,
  member: memberSchema,
  product: productSchema,
  customer: customerSchema,
  expense: expenseSchema,
  draft: draftSchema,
  invoice: invoiceSchema,
  invoiceVoid: invoiceVoidSchema,
  payment: paymentSchema,
  refund: refundSchema,
  stockMovement: stockMovementSchema,
}

export type Entity = keyof typeof recordSchemas
export type RecordOf<Name extends Entity> = z.infer<(typeof recordSchemas)[Name]>

/** A record together with the name of its entity. */
export type EntityRecord<Name extends Entity = Entity> = {
  [Each in Name]: { entity: Each; record: RecordOf<Each> }
}[Name]

/** Members are written only by Cloud Functions. */
export type WritableEntity = Exclude<Entity, 'member'>

/** The Firestore collection of each entity under `stores/{storeId}`. */
export const COLLECTION_NAMES = {
  member: 'members',
  product: 'products',
  customer: 'customers',
  expense: 'expenses',
  draft: 'drafts',
  invoice: 'invoices',
  invoiceVoid: 'invoiceVoids',
  payment: 'payments',
  refund: 'refunds',
  stockMovement: 'stockMovements',
} as const satisfies Record<Exclude<Entity, 'store'>, string>

export type Version = { updatedAt: number; deviceId: string }

/** The last `updatedAt` wins, and the greater `deviceId` wins a tie. */
export function isNewerVersion(candidate: Version, other: Version): boolean {
  if (candidate.updatedAt !== other.updatedAt) return candidate.updatedAt > other.updatedAt
  return candidate.deviceId > other.deviceId
}

/** An edit made on a device with a slow clock must still win over the version that it edited. */
export function getNextUpdatedAt(now: number, previous: Version | null | undefined): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1)
}
