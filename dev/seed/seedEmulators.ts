// Creates the demo store of the Owner and Staff test logins, unless an earlier run left data.

import { TEST_LOGINS } from '../testLogins'
import { adminAuth } from './adminClients'
import { createDemoStore } from './demoStore'

const HISTORY_DAY_COUNT = 60

async function seedEmulators(): Promise<void> {
  const { users } = await adminAuth.listUsers(1)
  if (users.length > 0) {
    console.log('Restored the data of the last run. Delete .emulator-data for a new demo store.')
    return
  }
  const store = await createDemoStore({
    ownerEmail: TEST_LOGINS.owner.email,
    staffEmail: TEST_LOGINS.staff.email,
    dayCount: HISTORY_DAY_COUNT,
    getNow: Date.now,
  })
  await store.uploadRecords()
  console.log(`Seeded "${store.record.name}" with ${HISTORY_DAY_COUNT} days of sales.`)
}

void seedEmulators()
