import { listSheetRows, loadWorkbook } from '../testing/exportedWorkbook'
import { addSale, HOUSEHOLD_FIELDS } from '../testing/reportFixtures'
import { expect, test, type TestDevice } from './support'
import { getFigure, pressButton } from './support/steps'

test.use({ language: 'vi', startTime: Date.parse('2027-09-20T10:00+07:00') })

/** Exports the open period's preselected book, which must be `form`, and returns the file's bytes. */
async function exportBook(device: TestDevice, form: string, format: string, fileName: string) {
  const { page } = device
  await pressButton(page, 'Xuất PDF hoặc Excel')
  await expect(page.getByRole('radio', { name: form })).toBeChecked()
  await page.getByRole('radio', { name: format }).click()
  await pressButton(page, 'Xuất tệp')
  await expect(page.getByText(fileName)).toBeVisible()
  await pressButton(page, 'Đóng')
  return device.readFile(fileName)
}

test('a store crosses the threshold in its third quarter and exports both books', async ({
  createStore,
  openDevice,
  t,
}) => {
  const priorRevenue = { '2027-Q1': { goods: 400_000_000, food: 0, service: 0 } }
  const store = await createStore({
    fields: { ...HOUSEHOLD_FIELDS, name: 'Tạp hóa Mai', priorRevenue },
  })
  await addSale(store.owner, '2027-05-15', 400_000_000)
  await addSale(store.owner, '2027-07-10', 150_000_000)
  const device = await openDevice(store)
  const { page } = device

  await test.step('a sale takes revenue from 95% to above the threshold', async () => {
    await expect(page.getByRole('button', { name: 'đã đạt 95%' })).toBeVisible()
    await pressButton(page, t('home.quickSale'))
    for (const key of ['2', '5', '0', '000', '000']) await pressButton(page, key)
    await pressButton(page, t('sales.complete'))
    await expect(page.getByText(/INV-/).first()).toBeVisible()
    await page.getByRole('button', { name: /^(Quay lại|Đóng)$/ }).click()
    await page.getByRole('button', { name: 'đã vượt 1.000.000.000' }).click()
    await expect(getFigure(page, 'Thuế phải nộp Quý 3/2027', '12.700.000 ₫')).toBeVisible()
    await expect(page.getByText('Hạn khai tiếp theo: 31/10/2027')).toBeVisible()
  })

  await test.step('the third quarter exports S2a-HKD', async () => {
    const bytes = await exportBook(device, 'S2a-HKD', 'Excel', 'S2a-HKD_2027-Q3_Tap-hoa-Mai.xlsx')
    expect(listSheetRows(await loadWorkbook(bytes)).slice(11, -4)).toEqual([
      ['1. Ngành nghề: Phân phối, cung cấp hàng hóa'],
      [new Date('2027-07-10'), 'Doanh thu bán hàng trong ngày', 150_000_000],
      [new Date('2027-09-20'), 'Doanh thu bán hàng trong ngày', 250_000_000],
      ['Tổng cộng (1)', 400_000_000],
      ['Thuế GTGT', 4_000_000],
      ['Thuế GTGT trên doanh thu các quý trước', 8_000_000],
      ['Thuế TNCN', 1_000_000],
      ['Thuế TNCN được giảm', -300_000],
      ['Tổng số thuế GTGT phải nộp', 12_000_000],
      ['Tổng số thuế TNCN phải nộp', 700_000],
    ])
  })

  await test.step('the second quarter owes nothing and exports S1a-HKD', async () => {
    await pressButton(page, t('common.previousPeriod'))
    await expect(getFigure(page, 'Thuế phải nộp Quý 2/2027', '0 ₫')).toBeVisible()
    const bytes = await exportBook(device, 'S1a-HKD', 'PDF', 'S1a-HKD_2027-Q2_Tap-hoa-Mai.pdf')
    const text = String(bytes).replace(/(<[^>]+>|\s)+/g, ' ')
    expect(text).toContain('Kỳ kê khai: Quý 2 năm 2027')
    expect(text).toContain(
      '15/05/2027 Doanh thu bán hàng trong ngày 400.000.000 Tổng cộng 400.000.000',
    )
  })
})
