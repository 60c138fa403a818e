import { act, screen } from '@testing-library/react-native'
import { TEST_NOW, TEST_TODAY } from '../../testing/factories'
import { renderScreen } from '../../testing/renderScreen'
import {
  addExpense,
  addSale,
  crossThresholdInThirdQuarter,
  HOUSEHOLD_FIELDS,
} from '../../testing/reportFixtures'
import { pressButton, selectOption } from '../../testing/screenSteps'
import { actAsStaff, openTestStore } from '../../testing/testStore'

const EXPORT_ACTION = 'Export PDF or Excel'

async function exportPdf() {
  await pressButton(EXPORT_ACTION)
  await pressButton('Export')
}

async function renderCrossingStore(params) {
  const context = await openTestStore({ store: HOUSEHOLD_FIELDS })
  await crossThresholdInThirdQuarter(context, 2026)
  return renderScreen(context, 'Reports', { params: { tab: 'tax', ...params } })
}

describe('periods', () => {
  test('steps to the previous month', async () => {
    const context = await openTestStore()
    await addSale(context, '2026-12-05', 44_000)
    await renderScreen(context, 'Reports')
    await pressButton('Previous period')
    expect(await screen.findByLabelText('Revenue 44,000 ₫')).toBeOnTheScreen()
  })

  test('opens a day with its cash from the day’s bar', async () => {
    const context = await openTestStore()
    await addSale(context, '2027-01-05', 44_000)
    await renderScreen(context, 'Reports')
    await pressButton('Tue 5 44,000')
    expect(await screen.findByLabelText('Net cash 44,000 ₫')).toBeOnTheScreen()
  })

  test('shows the cash of a day that has an expense and no sale', async () => {
    const context = await openTestStore()
    await addExpense(context, { amount: 30_000 })
    await renderScreen(context, 'Reports', { params: { periodType: 'day' } })
    expect(await screen.findByLabelText('Net cash −30,000 ₫')).toBeOnTheScreen()
  })

  test('includes a sale that arrives while the report is open', async () => {
    const context = await openTestStore()
    await renderScreen(context, 'Reports')
    await screen.findByText('No sales in this period')
    await act(() => addSale(context, TEST_TODAY, 44_000))
    expect(await screen.findByLabelText('Revenue 44,000 ₫')).toBeOnTheScreen()
  })
})

describe('export', () => {
  test('is hidden from staff', async () => {
    await renderScreen(actAsStaff(await openTestStore()), 'Reports')
    await screen.findByText('No sales in this period')
    expect(screen.queryByRole('button', { name: EXPORT_ACTION })).toBeNull()
  })

  test('is disabled during the first download', async () => {
    const syncStatus = { download: { receivedCount: 1, totalCount: null } }
    await renderScreen(await openTestStore({ isHistoryComplete: false }), 'Reports', { syncStatus })
    await screen.findByText('No sales in this period')
    expect(screen.getByRole('button', { name: EXPORT_ACTION })).toBeDisabled()
  })

  test.each([
    ['offline', { isOffline: true, lastSyncedAt: TEST_NOW }, '09:41'],
    ['an hour after the last sync', { lastSyncedAt: TEST_NOW - 3_600_000 }, '08:41'],
  ])('says when other devices’ sales were last received: %s', async (_, syncStatus, time) => {
    await renderScreen(await openTestStore(), 'Reports', { syncStatus })
    await pressButton(EXPORT_ACTION)
    expect(
      await screen.findByText(new RegExp(`last received on 11 Jan 2027, ${time}`)),
    ).toBeOnTheScreen()
  })

  test('has no sync warning just after a sync', async () => {
    await renderScreen(await openTestStore(), 'Reports', { syncStatus: { lastSyncedAt: TEST_NOW } })
    await pressButton(EXPORT_ACTION)
    await screen.findByRole('radio', { name: 'Excel' })
    expect(screen.queryByText(/other phones/)).toBeNull()
  })

  test('can be repeated after a failed save', async () => {
    const { device } = await renderScreen(await openTestStore(), 'Reports')
    device.files.saveExport.mockRejectedValueOnce(new Error('ENOSPC'))
    await exportPdf()
    await screen.findByText(/could not be saved/)
    await pressButton('Export')
    expect(await screen.findByText('report_2027-01_Mais-Corner-Shop.pdf')).toBeOnTheScreen()
  })

  test('offers Share on a device without a mail app', async () => {
    const { device } = await renderScreen(await openTestStore(), 'Reports')
    device.sharing.canSendMail.mockResolvedValue(false)
    await exportPdf()
    await pressButton('Mail')
    expect(await screen.findByText(/no mail app set up. Use Share/)).toBeOnTheScreen()
    expect(device.sharing.composeMail).not.toHaveBeenCalled()
  })
})

describe('a household business', () => {
  test('is sent from a month to the tax of its quarter', async () => {
    await renderCrossingStore({ periodType: 'month', date: '2026-08-15' })
    await pressButton(/See the tax for Q3 2026/)
    expect(await screen.findByLabelText('Tax due for Q3 2026 12,700,000 ₫')).toBeOnTheScreen()
  })

  test('sees the PIT reduction in the tax table and among the figures of form 01/CNKD', async () => {
    await renderCrossingStore({ periodType: 'quarter', date: '2026-08-15' })
    expect(await screen.findAllByLabelText(/^PIT reduction .*−300,000$/)).toHaveLength(2)
  })

  test.each([
    ['quarter', '2026-05-15', 'S1a-HKD'],
    ['quarter', '2026-08-15', 'S2a-HKD'],
    ['year', '2026-05-15', 'S2a-HKD'],
    ['month', '2026-08-15', 'Report'],
  ])('preselects for the %s of %s the document %s', async (periodType, date, name) => {
    await renderCrossingStore({ periodType, date })
    await pressButton(EXPORT_ACTION)
    expect(await screen.findByRole('radio', { name })).toBeChecked()
  })

  test('exports the quarter’s book from a month', async () => {
    await renderCrossingStore({ periodType: 'month', date: '2026-08-15' })
    await pressButton(EXPORT_ACTION)
    await selectOption('S2a-HKD')
    await pressButton('Export')
    expect(await screen.findByText('S2a-HKD_2026-Q3_Mais-Corner-Shop.pdf')).toBeOnTheScreen()
  })
})
