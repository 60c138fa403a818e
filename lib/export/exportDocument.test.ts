import { ValueType } from 'exceljs'
import { listSheetRows } from '../../testing/exportedWorkbook'
import { TEST_TODAY } from '../../testing/factories'
import { addExpense, addSale, openCrossingStore } from '../../testing/reportFixtures'
import { exportHtml, exportWorkbook, listHtmlRows, runExport } from '../../testing/runExport'
import { actAsStaff, addCustomer, openTestStore } from '../../testing/testStore'
import { voidInvoice } from '../commands/sales'
import { getPeriod } from '../domain/period'

const STORE_NAME = "Mai's Corner Shop"
const THIRD_QUARTER = getPeriod('quarter', '2026-08-15')
const HEADING_ROW_COUNT = 3

async function openStoreWithSales() {
  const context = await openTestStore()
  await addSale(context, '2027-01-04', 220_000)
  await addSale(context, '2027-01-05', 108_000, { taxCategory: 'food' })
  await addExpense(context, { amount: 100_000, note: 'January' })
  return context
}

describe('exportDocument', () => {
  test('rejects a staff member', async () => {
    await expect(runExport(actAsStaff(await openTestStore()))).rejects.toMatchObject({
      code: 'ownerOnly',
    })
  })

  test('rejects during the first download', async () => {
    await expect(
      runExport(await openTestStore({ isHistoryComplete: false })),
    ).rejects.toMatchObject({ code: 'historyIncomplete' })
  })

  test.each([
    ['day', 'report_2027-01-11_Mais-Corner-Shop.xlsx'],
    ['month', 'report_2027-01_Mais-Corner-Shop.xlsx'],
    ['quarter', 'report_2027-Q1_Mais-Corner-Shop.xlsx'],
    ['year', 'report_2027_Mais-Corner-Shop.xlsx'],
  ])('names the file of a %s', async (periodType, expectedName) => {
    const { name } = await runExport(await openTestStore(), {
      period: getPeriod(periodType, TEST_TODAY),
    })
    expect(name).toBe(expectedName)
  })

  test('reports progress that never decreases', async () => {
    const { onProgress } = await runExport(await openStoreWithSales())
    const fractions = onProgress.mock.calls.flat()
    expect(fractions.length).toBeGreaterThan(30)
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b))
  })
})

describe('a sale made during an export', () => {
  /** Sells on the first of the month as soon as the export has read that day. */
  async function sellDuringExport() {
    const context = await openStoreWithSales()
    const onProgress = jest.fn()
    const progressAtSale = new Promise((resolve) =>
      onProgress.mockImplementationOnce(async () => {
        await addSale(context, '2027-01-01', 5000)
        resolve(onProgress.mock.calls.length)
      }),
    )
    const workbook = await exportWorkbook(context, {}, onProgress)
    return { workbook, readDayCount: await progressAtSale }
  }

  test('does not wait for the rest of the month to be read', async () => {
    expect((await sellDuringExport()).readDayCount).toBeLessThan(31)
  })

  test('is in both the sales log and its total', async () => {
    const rows = listSheetRows((await sellDuringExport()).workbook, 1).slice(HEADING_ROW_COUNT)
    expect(rows.map((cells) => cells.at(-1))).toEqual([5000, 220_000, 108_000, 333_000])
  })
})

describe('the report workbook', () => {
  test('starts with the template columns, a row per category, expenses and net', async () => {
    expect(listSheetRows(await exportWorkbook(await openStoreWithSales())).slice(2)).toEqual([
      ['Period', 'Taxpayer', 'Tax ID', 'Category', 'Revenue', 'Rate', 'Tax due'],
      ['January 2027', STORE_NAME, '0101234567', 'Goods', 220_000, 0.1, 20_000],
      ['January 2027', STORE_NAME, '0101234567', 'Food service', 108_000, 0.08, 8000],
      ['Total', 328_000, 28_000],
      ['Expenses', 100_000],
      ['Net', 228_000],
    ])
  })

  test('logs a month by invoice, with real dates and times', async () => {
    const [firstRow] = listSheetRows(await exportWorkbook(await openStoreWithSales()), 1).slice(
      HEADING_ROW_COUNT,
    )
    expect(firstRow).toEqual([
      new Date('2027-01-04'),
      new Date('1899-12-30T09:41Z'),
      expect.stringMatching(/^INV-/),
      'Cash',
      'Paid',
      0,
      20_000,
      220_000,
    ])
  })

  test('logs a quarter by day', async () => {
    const context = await openStoreWithSales()
    await addSale(context, '2027-01-04', 110_000)
    const workbook = await exportWorkbook(context, { period: getPeriod('quarter', TEST_TODAY) })
    expect(listSheetRows(workbook, 1).slice(HEADING_ROW_COUNT)).toEqual([
      [new Date('2027-01-04'), 2, 0, 30_000, 330_000],
      [new Date('2027-01-05'), 1, 0, 8000, 108_000],
      ['Total', 3, 0, 38_000, 438_000],
    ])
  })

  test('logs a void invoice without amounts', async () => {
    const context = await openTestStore()
    await voidInvoice(context, {
      invoiceId: await addSale(context, TEST_TODAY, 5000),
      reason: 'Mistake',
    })
    expect(listSheetRows(await exportWorkbook(context), 1)[HEADING_ROW_COUNT].at(-1)).toBe('Void')
  })

  test('lists the expenses', async () => {
    expect(
      listSheetRows(await exportWorkbook(await openStoreWithSales()), 2).slice(HEADING_ROW_COUNT),
    ).toEqual([
      [new Date(TEST_TODAY), 'Rent', 'Cash', 'January', 100_000],
      ['Total', 100_000],
    ])
  })

  test('keeps text that looks like a formula as a text cell', async () => {
    const context = await openTestStore()
    await addExpense(context, { note: '=1+1' })
    const { type, value, numFmt } = (await exportWorkbook(context))
      .getWorksheet('Expenses')
      .getCell('D4')
    expect({ type, value, numFmt }).toEqual({ type: ValueType.String, value: '=1+1', numFmt: '@' })
  })

  test.each(['a \uffff b', 'code_x0041_'])('keeps the note %j as it is', async (note) => {
    const context = await openTestStore()
    await addExpense(context, { note })
    expect((await exportWorkbook(context)).getWorksheet('Expenses').getCell('D4').value).toBe(note)
  })

  test('writes dollars with two decimals', async () => {
    const context = await openTestStore({ store: { currency: 'USD' } })
    await addSale(context, TEST_TODAY, 123_450)
    const { value, numFmt } = (await exportWorkbook(context)).worksheets[0].getCell('E4')
    expect({ value, numFmt }).toEqual({ value: 1234.5, numFmt: '#,##0.00' })
  })

  test('freezes the header of every sheet', async () => {
    const { worksheets } = await exportWorkbook(await openStoreWithSales())
    expect(worksheets.map(({ views }) => views[0])).toMatchObject(
      Array(3).fill({ state: 'frozen', ySplit: HEADING_ROW_COUNT }),
    )
  })

  test('adds the figures of form 01/CNKD to a quarter that is filed', async () => {
    const workbook = await exportWorkbook(await openCrossingStore(), { period: THIRD_QUARTER })
    expect(listSheetRows(workbook, 3).slice(HEADING_ROW_COUNT)).toEqual([
      ['(a) Phân phối, cung cấp hàng hóa', 400_000_000, 4_000_000, 1_000_000],
      ['(a) Earlier quarters of this year', 800_000_000, 8_000_000],
      ['PIT reduction', -300_000],
      ['Total', 12_000_000, 700_000],
      ['Deduction used this year: 1,000,000,000\u00a0₫'],
    ])
  })
})

describe('the report PDF', () => {
  test('has the same tax figures as the workbook', async () => {
    const rows = listHtmlRows(await exportHtml(await openStoreWithSales()))
    expect(rows.slice(1, 6).map((cells) => cells.slice(-3))).toEqual([
      ['220,000', '10%', '20,000'],
      ['108,000', '8%', '8,000'],
      ['Total', '328,000', '28,000'],
      ['Expenses', '100,000'],
      ['Net', '228,000'],
    ])
  })

  test('escapes markup in a customer’s name', async () => {
    const context = await openTestStore()
    await addSale(context, TEST_TODAY, 5000, {
      customerId: await addCustomer(context, { name: '<b>Tea</b>' }),
    })
    expect(await exportHtml(context)).toContain('&#60;b&#62;Tea&#60;/b&#62;')
  })

  test('repeats the header of a sales log that fills two pages', async () => {
    const context = await openTestStore()
    for (let count = 0; count < 50; count++) await addSale(context, TEST_TODAY, 5000)
    const headerRows = listHtmlRows(await exportHtml(context)).filter((cells) =>
      cells.includes('Invoice'),
    )
    expect(headerRows).toHaveLength(2)
  })
})
