// Creates a store that belongs to one test, with its own users.

import { createDemoStore, type DemoStore } from '../../dev/seed/demoStore'
import { createSeedStore } from '../../dev/seed/seedStore'
import type { Store } from '../../lib/domain/store'
import { createTestId } from '../../testing/factories'

const DEFAULT_DEMO_DAY_COUNT = 7

export type StoreOptions = { fields?: Partial<Store> }
export type DemoStoreOptions = StoreOptions & { dayCount?: number }

/** Returns an address that no other test uses. */
export function createTestEmail(name = 'user'): string {
  return `${name}.${createTestId().slice(0, 8).toLowerCase()}@example.com`
}

export function createEmptyTestStore(getNow: () => number, { fields }: StoreOptions = {}) {
  return createSeedStore({ ownerEmail: createTestEmail('mai'), fields, getNow })
}

export function createDemoTestStore(
  getNow: () => number,
  { fields, dayCount = DEFAULT_DEMO_DAY_COUNT }: DemoStoreOptions = {},
): Promise<DemoStore> {
  return createDemoStore({
    ownerEmail: createTestEmail('mai'),
    staffEmail: createTestEmail('nam'),
    dayCount,
    fields,
    getNow,
  })
}
