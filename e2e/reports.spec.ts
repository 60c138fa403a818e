import { listSheetRows, loadWorkbook } from '../testing/exportedWorkbook'
import { addExpense, addSale } from '../testing/reportFixtures'
import { createTestEmail, expect, test } from './support'
import { pressButton } from './support/steps'

test.use({ startTime: Date.parse('2027-01-11T10:00+07:00') })

const STORE_FIELDS = {
  name: 'Quán Mai',
  taxId: '0101234567',
  taxRates: { goods: 10, food: 8, service: 5 },
}

test('a month exports to Excel with a row per category, its tax and net', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore({ fields: STORE_FIELDS })
  await addSale(store.owner, '2026-12-04', 220_000)
  await addSale(store.owner, '2026-12-31', 110_000)
  await addSale(store.owner, '2026-12-05', 108_000, { taxCategory: 'food' })
  await addSale(store.owner, '2027-01-01', 999_000)
  await addExpense(store.owner, { date: '2026-12-10', amount: 150_000 })
  const device = await openDevice(store)
  const { page } = device

  await pressButton(page, 'Reports')
  await pressButton(page, 'Previous period')
  await page.getByRole('tab', { name: 'Tax Summary' }).click()
  await expect(page.getByRole('group', { name: 'Total 438,000 38,000' })).toBeVisible()
  await pressButton(page, 'Export PDF or Excel')
  await page.getByRole('radio', { name: 'Excel' }).click()
  await pressButton(page, 'Export')
  await pressButton(page, 'Mail')

  const { fileNames } = await device.waitForRecord('mail')
  expect(fileNames).toEqual(['report_2026-12_Quan-Mai.xlsx'])
  const workbook = await loadWorkbook(await device.readFile(fileNames[0]))
  expect(listSheetRows(workbook).slice(2)).toEqual([
    ['Period', 'Taxpayer', 'Tax ID', 'Category', 'Revenue', 'Rate', 'Tax due'],
    ['December 2026', 'Quán Mai', '0101234567', 'Goods', 330_000, 0.1, 30_000],
    ['December 2026', 'Quán Mai', '0101234567', 'Food service', 108_000, 0.08, 8000],
    ['Total', 438_000, 38_000],
    ['Expenses', 150_000],
    ['Net', 288_000],
  ])
})

test('a PDF exported offline can be shared after a restart', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore({ fields: STORE_FIELDS })
  await addSale(store.owner, '2027-01-04', 220_000)
  const device = await openDevice(store)
  const { page } = device

  await device.goOffline()
  await pressButton(page, 'Reports')
  await pressButton(page, 'Export PDF or Excel')
  await expect(
    page.getByText('Sales from other phones were last received on 11 Jan 2027'),
  ).toBeVisible()
  await pressButton(page, 'Export')
  await expect(page.getByRole('dialog', { name: 'File saved' })).toBeVisible()
  await device.restart()
  await pressButton(page, 'Reports')
  await pressButton(page, 'Saved files')
  await page.getByRole('button', { name: 'report_2027-01_Quan-Mai.pdf' }).click()
  await pressButton(page, 'Share')

  const { fileName } = await device.waitForRecord('shareFile')
  expect(String(await device.readFile(fileName))).toContain('220,000')
})

test('the date picker opens the report of a day', async ({ createStore, openDevice }) => {
  const store = await createStore({ fields: STORE_FIELDS })
  await addSale(store.owner, '2026-11-20', 44_000)
  const device = await openDevice(store)
  const { page } = device

  await pressButton(page, 'Reports')
  await page.getByRole('radio', { name: 'Day' }).click()
  await pressButton(page, '11 Jan 2027')
  await device.pickDate('2026-11-20')

  await expect(page.getByRole('group', { name: 'Net cash 44,000' })).toBeVisible()
})

test('staff read reports and cannot export them', async ({ createStore, openDevice }) => {
  const store = await createStore({ fields: STORE_FIELDS })
  const staff = await store.addStaff(createTestEmail('nam'))
  await addSale(store.owner, '2027-01-04', 220_000)
  const { page } = await openDevice(store, { member: staff })

  await pressButton(page, 'Reports')

  await expect(page.getByRole('group', { name: 'Revenue 220,000' })).toBeVisible()
  await expect(page.getByRole('button', { name: /Export|Saved files/ })).toHaveCount(0)
})
