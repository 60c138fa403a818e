import type { householdTax as english } from '../en/householdTax'

export const householdTax: typeof english = {
  rows: {
    vat: 'Thuế GTGT',
    earlierVat: 'Thuế GTGT các quý trước',
    pit: 'Thuế TNCN',
    pitReduction: 'Giảm thuế TNCN',
    pitReductionReversal: 'Nộp lại thuế TNCN đã giảm',
  },
  totalDue: 'Thuế phải nộp {{period}}',
  vatDue: 'Thuế GTGT phải nộp {{period}}',
  threshold: {
    title: 'Doanh thu năm {{year}}',
    titleUntil: 'Từ đầu năm đến {{date}}',
    ringLabel: 'Doanh thu so với ngưỡng chịu thuế',
    of: 'Ngưỡng {{threshold}}',
    below: 'Chưa phải nộp thuế. Còn {{amount}} nữa mới tới ngưỡng của năm.',
    endedBelow: 'Doanh thu chưa vượt ngưỡng nên không phải nộp thuế.',
    expected: 'Bạn dự kiến vượt ngưỡng nên khai và nộp thuế GTGT theo quý.',
    above: 'Doanh thu đã vượt ngưỡng nên bạn khai và nộp thuế theo quý.',
  },
  filing: {
    next: 'Hạn khai tiếp theo: {{date}}',
    quarter: 'Tờ khai 01/CNKD {{period}}',
    year: 'Thông báo doanh thu năm {{period}}',
  },
  declaration: {
    title: 'Số liệu cho tờ khai 01/CNKD',
    dueDate: 'Hạn nộp',
    line: 'Nhóm ngành nghề',
    revenue: '[11] Doanh thu',
    vat: '[14] Thuế GTGT',
    pit: '[17] Thuế TNCN',
    earlierQuarters: 'Các quý trước trong năm',
    deductionUsed: 'Doanh thu đã được trừ trong năm',
  },
  seeQuarter: 'Xem thuế {{period}}',
  settings: 'Cài đặt thuế',
  priorRevenue: 'Doanh thu trước khi dùng Tillbook',
  notesTitle: 'Lưu ý về số liệu',
  notes: {
    perQuarter: 'Thuế được tính theo quý. Kỳ này thuộc {{period}}.',
    noRules: 'Tillbook không có quy định thuế của năm {{year}} nên chỉ hiện doanh thu.',
    priorRevenue:
      'Số liệu thuế đã gồm {{amount}} doanh thu trước khi dùng Tillbook. Dòng Còn lại không tính khoản này.',
    exempt: 'Doanh thu cả năm từ {{threshold}} trở xuống không phải nộp thuế GTGT và thuế TNCN.',
    pitBase:
      'Thuế TNCN tính trên doanh thu còn lại sau khi trừ {{deduction}} mỗi năm, trừ vào nhóm có tỷ lệ cao nhất trước.',
    earlierVat:
      'Quy định chưa nói rõ quý vượt ngưỡng có phải nộp thuế GTGT cho các quý trước hay không. Khoản này được tính vào và ghi thành dòng riêng. Bạn nên hỏi lại cơ quan thuế.',
    pitOnProfit:
      'Doanh thu năm trước trên {{limit}} nên thuế TNCN tính trên lợi nhuận, dùng sổ S2b đến S2e. Tillbook không tính khoản này và chỉ hiện thuế GTGT.',
    notCovered:
      'Chưa tính: thuế TNCN trên lợi nhuận (sổ S2b đến S2e), thuế sàn thương mại điện tử đã khấu trừ và mức giảm thuế GTGT tạm thời năm 2026.',
    eInvoices:
      'Khi vượt ngưỡng, bạn phải xuất hóa đơn điện tử có mã của cơ quan thuế. Hóa đơn in từ Tillbook không thay thế được.',
  },
  notice: {
    quarterDue: 'Nộp tờ khai 01/CNKD {{period}} chậm nhất ngày {{date}}',
    yearDue: 'Thông báo doanh thu năm {{period}} cho cơ quan thuế chậm nhất ngày {{date}}',
    nearThreshold: 'Doanh thu năm nay đã đạt {{percent}} ngưỡng chịu thuế {{threshold}}',
    aboveThreshold: 'Doanh thu năm nay đã vượt {{threshold}}. Bạn cần khai thuế theo quý.',
  },
  books: {
    'S1a-HKD': 'Sổ doanh thu {{period}}, cho hộ chưa phải nộp thuế.',
    'S2a-HKD': 'Sổ doanh thu và thuế {{period}}, cho hộ khai thuế theo quý.',
    required: 'Đây là sổ cửa hàng bạn cần ghi.',
    notRequired: 'Kỳ này cửa hàng bạn cần ghi sổ {{book}}.',
  },
}
