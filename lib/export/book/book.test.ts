import { listSheetRows } from '../../../testing/exportedWorkbook'
import { addSale, openCrossingStore } from '../../../testing/reportFixtures'
import { exportHtml, exportWorkbook, listHtmlRows } from '../../../testing/runExport'
import { getPeriod } from '../../domain/period'

const THIRD_QUARTER = getPeriod('quarter', '2026-08-15')

describe('the books', () => {
  test('S1a-HKD lists prior revenue on its own row, then the days and the total', async () => {
    const priorRevenue = { '2026-Q1': { goods: 30_000_000, food: 20_000_000, service: 0 } }
    const request = { documentType: 'S1a-HKD', period: getPeriod('quarter', '2026-02-15') }
    expect(
      listSheetRows(await exportWorkbook(await openCrossingStore({ priorRevenue }), request)).slice(
        8,
        13,
      ),
    ).toEqual([
      ['Ngày tháng', 'Diễn giải', 'Số tiền'],
      ['A', 'B', '1'],
      ['Doanh thu quý 1 trước khi dùng Tillbook', 50_000_000],
      [new Date('2026-02-15'), 'Doanh thu bán hàng trong ngày', 400_000_000],
      ['Tổng cộng', 450_000_000],
    ])
  })

  test('S2a-HKD has a section for each category and the two tax totals', async () => {
    const context = await openCrossingStore()
    await addSale(context, '2026-09-01', 100_000_000, { taxCategory: 'service' })
    const workbook = await exportWorkbook(context, {
      documentType: 'S2a-HKD',
      period: THIRD_QUARTER,
    })
    expect(listSheetRows(workbook).slice(8, -4)).toEqual([
      ['Chứng từ', 'Diễn giải', 'Số tiền'],
      ['Số hiệu', 'Ngày, tháng'],
      ['A', 'B', 'C', '1'],
      ['1. Ngành nghề: Phân phối, cung cấp hàng hóa'],
      [new Date('2026-08-15'), 'Doanh thu bán hàng trong ngày', 400_000_000],
      ['Tổng cộng (1)', 400_000_000],
      ['Thuế GTGT', 4_000_000],
      ['Thuế GTGT trên doanh thu các quý trước', 8_000_000],
      ['Thuế TNCN', 1_500_000],
      ['2. Ngành nghề: Dịch vụ, xây dựng không bao thầu nguyên vật liệu'],
      [new Date('2026-09-01'), 'Doanh thu bán hàng trong ngày', 100_000_000],
      ['Tổng cộng (2)', 100_000_000],
      ['Thuế GTGT', 5_000_000],
      ['Thuế TNCN', 0],
      ['Thuế TNCN được giảm', -450_000],
      ['Tổng số thuế GTGT phải nộp', 17_000_000],
      ['Tổng số thuế TNCN phải nộp', 1_050_000],
    ])
  })

  test('S2a-HKD leaves PIT empty after a year above 3 billion', async () => {
    const context = await openCrossingStore({
      priorRevenue: { '2025-Q4': { goods: 4e9, food: 0, service: 0 } },
    })
    const markup = await exportHtml(context, { documentType: 'S2a-HKD', period: THIRD_QUARTER })
    expect(listHtmlRows(markup).at(-1)).toEqual(['Tổng số thuế TNCN phải nộp'])
  })

  test('a book’s PDF has Vietnamese dates and numbers when the app is in English', async () => {
    const markup = await exportHtml(await openCrossingStore(), {
      documentType: 'S1a-HKD',
      period: THIRD_QUARTER,
    })
    expect(listHtmlRows(markup)).toContainEqual([
      '15/08/2026',
      'Doanh thu bán hàng trong ngày',
      '400.000.000',
    ])
  })
})
