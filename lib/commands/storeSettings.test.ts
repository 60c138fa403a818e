import { openTestStore } from '../../testing/testStore'
import { updateStoreSettings } from './storeSettings'

test('staff cannot change settings', async () => {
  await expect(
    updateStoreSettings(await openTestStore({ role: 'staff' }), { name: 'Mine' }),
  ).rejects.toMatchObject({ code: 'ownerOnly' })
})

test('household tax is rejected for a store that sells in dollars', async () => {
  const context = await openTestStore({ store: { currency: 'USD' } })
  const taxYears = { 2027: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: false } }
  await expect(updateStoreSettings(context, { taxYears })).rejects.toMatchObject({
    code: 'householdTaxNeedsVnd',
  })
})
