// What a spec or a screenshot file imports.

export { expect } from '@playwright/test'
export { readRecords as readServerRecords } from '../../dev/seed/storeDocuments'
export { captureScreen } from './captureScreen'
export { test } from './fixtures'
export type { TestDevice } from './testDevice'
export { createTestEmail } from './testStores'
