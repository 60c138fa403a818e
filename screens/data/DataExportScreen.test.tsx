import { screen } from '@testing-library/react-native'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton } from '../../testing/screenSteps'
import { actAsStaff, addCustomer, openTestStore, sellOnCredit } from '../../testing/testStore'

test('saves the files of the chosen year', async () => {
  const context = await openTestStore({ store: { name: 'Mai' } })
  await sellOnCredit(context, await addCustomer(context), 1000, '2026-05-01')
  const { device } = await renderScreen(context, 'DataExport')
  await pressButton('Year: 2027')
  await pressButton('2026')
  await pressButton('Export')
  await screen.findByText('3 files saved on this phone')
  expect(device.files.saveExport.mock.calls.map(([name]) => name)).toEqual([
    'products_Mai.xlsx',
    'customers_Mai.xlsx',
    'records_2026_Mai.xlsx',
  ])
})

test('says so when a file cannot be saved', async () => {
  const { device } = await renderScreen(await openTestStore(), 'DataExport')
  device.files.saveExport.mockRejectedValue(new Error('disk full'))
  await pressButton('Export')
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen()
})

test('waits for the first download', async () => {
  await renderScreen(await openTestStore(), 'DataExport', { syncStatus: { download: {} } })
  expect(await screen.findByRole('button', { name: 'Export' })).toBeDisabled()
})

test('offers staff no export', async () => {
  await renderScreen(actAsStaff(await openTestStore()), 'DataExport')
  await screen.findByText(/Only the Owner can export/)
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull()
})
