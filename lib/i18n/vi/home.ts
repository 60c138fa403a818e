import type { home as english } from '../en/home'

export const home: typeof english = {
  title: 'Trang chủ',
  revenue: 'Doanh thu hôm nay',
  noSales: 'Chưa có đơn nào',
  noSalesToday: 'Hôm nay chưa có đơn nào',
  up: 'Tăng',
  down: 'Giảm',
  comparison: 'so với giờ này {{weekday}} tuần trước',
  todayShort: 'Nay',
  invoiceCount: 'Số đơn',
  receivables: 'Khách còn nợ',
  lowStock_one: '{{count}} mặt hàng sắp hết',
  lowStock_other: '{{count}} mặt hàng sắp hết',
  addFirstProduct: 'Thêm mặt hàng đầu tiên',
  signInAgain: 'Đăng nhập lại để tiếp tục đồng bộ đơn hàng',
  quickSale: 'Nhanh',
  newSale: 'Bán hàng',
  destination: {
    SalesLog: 'Sổ bán hàng',
    Products: 'Hàng hóa',
    Expenses: 'Chi phí',
    Customers: 'Khách hàng',
    Reports: 'Báo cáo',
    Settings: 'Cài đặt',
  },
}
