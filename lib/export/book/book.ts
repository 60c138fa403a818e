// The content of books S1a-HKD and S2a-HKD (Circular 152/2025/TT-BTC), which is always Vietnamese.

import { getYear } from '../../domain/businessDate'
import {
  sumCategories,
  sumRevenueByCategory,
  type CategoryAmounts,
} from '../../domain/categoryAmounts'
import type { BookForm, HouseholdStatement, StatementLine } from '../../domain/householdStatement'
import { FORM_LINES } from '../../domain/householdTaxRules'
import { getPriorRevenue } from '../../domain/householdYear'
import { getQuarter, listPeriods, type Period } from '../../domain/period'
import type { Report } from '../../domain/report'

export type BookRow = {
  style: 'entry' | 'heading' | 'subtotal' | 'total'
  date?: string
  description: string
  amount: number | null
}

export type Book = {
  form: BookForm
  taxpayerLines: string[]
  formLines: [name: string, ...source: string[]]
  title: string
  subtitleLines: string[]
  unitLine: string
  rows: BookRow[]
  /** Explains a figure that is left empty. */
  note: string | null
  signature: { date: string; titleLines: string[]; hint: string }
}

const BLANK = '…'.repeat(12)

function describePeriod({ type, from }: Period): string {
  return type === 'year' ? `Năm ${getYear(from)}` : `Quý ${getQuarter(from)} năm ${getYear(from)}`
}

/** Lists each quarter's revenue from before the app, and then its days that have revenue. */
function listEntries(
  { store, period, days }: Report,
  selectAmount: (revenue: CategoryAmounts) => number,
): BookRow[] {
  return listPeriods('quarter', period)
    .flatMap((quarter): BookRow[] => [
      {
        style: 'entry',
        description: `Doanh thu quý ${getQuarter(quarter.from)} trước khi dùng Tillbook`,
        amount: selectAmount(getPriorRevenue(store, quarter)),
      },
      ...days
        .filter(({ date }) => quarter.from <= date && date <= quarter.to)
        .map((day) => ({
          style: 'entry' as const,
          date: day.date,
          description: 'Doanh thu bán hàng trong ngày',
          amount: selectAmount(sumRevenueByCategory([day])),
        })),
    ])
    .filter(({ amount }) => amount !== 0)
}

function listS1aRows(report: Report): BookRow[] {
  return [
    ...listEntries(report, sumCategories),
    { style: 'total', description: 'Tổng cộng', amount: report.tax.revenue },
  ]
}

function buildSubtotal(description: string, amount: number | null): BookRow {
  return { style: 'subtotal', description, amount }
}

function listSectionRows(report: Report, line: StatementLine, sectionNumber: number): BookRow[] {
  const heading = `${sectionNumber}. Ngành nghề: ${FORM_LINES[line.taxCategory].name}`
  const earlierVatRow = buildSubtotal('Thuế GTGT trên doanh thu các quý trước', line.earlierVat)
  return [
    { style: 'heading', description: heading, amount: null },
    ...listEntries(report, (revenue) => revenue[line.taxCategory]),
    buildSubtotal(`Tổng cộng (${sectionNumber})`, line.revenue),
    buildSubtotal('Thuế GTGT', line.vat),
    ...(line.earlierRevenue > 0 ? [earlierVatRow] : []),
    buildSubtotal('Thuế TNCN', line.pit),
  ]
}

function listS2aRows(report: Report, statement: HouseholdStatement): BookRow[] {
  const { lines, pitReduction, totalVat, totalPit } = statement
  const reductionRow = buildSubtotal(
    pitReduction > 0 ? 'Thuế TNCN được giảm' : 'Nộp lại thuế TNCN đã giảm',
    -pitReduction,
  )
  return [
    ...lines.flatMap((line, index) => listSectionRows(report, line, index + 1)),
    ...(pitReduction === 0 ? [] : [reductionRow]),
    { style: 'total', description: 'Tổng số thuế GTGT phải nộp', amount: totalVat },
    { style: 'total', description: 'Tổng số thuế TNCN phải nộp', amount: totalPit },
  ]
}

export function buildBook(form: BookForm, report: Report): Book {
  const { store, period, tax } = report
  if (!tax.statement) {
    throw new RangeError(
      `${form} requires a household tax statement; ${period.type} ${period.from} has none`,
    )
  }
  const isS2a = form === 'S2a-HKD'
  return {
    form,
    taxpayerLines: [
      `HỘ, CÁ NHÂN KINH DOANH: ${store.name}`,
      `Địa chỉ: ${store.address || BLANK}`,
      `Mã số thuế: ${store.taxId || BLANK}`,
    ],
    formLines: [
      `Mẫu số ${form}`,
      '(Kèm theo Thông tư số 152/2025/TT-BTC',
      'ngày 31 tháng 12 năm 2025 của Bộ trưởng',
      'Bộ Tài chính)',
    ],
    title: 'SỔ DOANH THU BÁN HÀNG HÓA, DỊCH VỤ',
    subtitleLines: [
      `Địa điểm kinh doanh: ${store.address || BLANK}`,
      `Kỳ kê khai: ${describePeriod(period)}`,
    ],
    unitLine: 'Đơn vị tính: đồng',
    rows: isS2a ? listS2aRows(report, tax.statement) : listS1aRows(report),
    note:
      isS2a && tax.statement.totalPit === null
        ? 'Thuế TNCN tính trên thu nhập tính thuế (sổ S2b-HKD đến S2e-HKD) nên không ghi trong sổ này.'
        : null,
    signature: {
      date: 'Ngày … tháng … năm …',
      titleLines: ['NGƯỜI ĐẠI DIỆN HỘ KINH DOANH/', 'CÁ NHÂN KINH DOANH'],
      hint: isS2a
        ? '(Ký, ghi rõ họ tên và đóng dấu (nếu có))'
        : '(Ký, ghi rõ họ tên, đóng dấu (nếu có))',
    },
  }
}
