import { openTestStore } from '../../testing/testStore'
import { claimAutomaticPrint, updatePrinterSettings } from './printerSettings'

const printer = { deviceId: 'printer', name: 'PT-210' }

test('changes only the local printerSettings table', async () => {
  const context = await openTestStore({ role: 'staff' })
  const listener = jest.fn()
  context.database.subscribe(listener)
  await updatePrinterSettings(context, { printer })
  expect(listener.mock.calls).toEqual([[{ tables: new Set(['printerSettings']), events: [] }]])
})

test('grants the automatic print of a sale once', async () => {
  const context = await openTestStore()
  await updatePrinterSettings(context, { printer, printsAfterSale: true })
  const claims = await Promise.all(['a', 'a', 'b'].map((id) => claimAutomaticPrint(context, id)))
  expect(claims).toEqual([true, false, true])
})

test.each([
  ['while the setting is off', { printer, printsAfterSale: false }],
  ['without a printer', { printer: null, printsAfterSale: true }],
])('grants no automatic print %s', async (_, settings) => {
  const context = await openTestStore()
  await updatePrinterSettings(context, settings)
  expect(await claimAutomaticPrint(context, 'a')).toBe(false)
})
