import type { settings as english } from '../en/settings'

export const settings: typeof english = {
  title: 'Cài đặt',
  storeSection: 'Cửa hàng',
  deviceSection: 'Máy này',
  account: 'Tài khoản',
  bankAccount: 'Tài khoản ngân hàng',
  bankAccountHint: 'Hiện mã QR cho khách chuyển khoản',
  exportData: 'Xuất toàn bộ dữ liệu',
  exportDataHint: 'Sổ sách của bạn dưới dạng Excel',
  printer: 'Máy in',
  sync: 'Đồng bộ',
  language: 'Ngôn ngữ',
  store: {
    title: 'Thông tin cửa hàng',
    name: 'Tên cửa hàng',
    taxId: 'Mã số thuế',
    address: 'Địa chỉ',
    phone: 'Số điện thoại',
    category: 'Ngành kinh doanh',
    currency: 'Loại tiền',
    currencyHint: 'Đã chọn khi tạo cửa hàng, không đổi được.',
    invoicePrefix: 'Tiền tố số hóa đơn',
    invoicePrefixHint: 'Phần đầu của số hóa đơn, áp dụng cho các đơn mới.',
    timeZone: 'Múi giờ',
    timeZoneHint: 'Quyết định đơn mới được tính vào ngày nào.',
  },
  tax: {
    title: 'Thuế',
    method: 'Bạn nộp thuế thế nào?',
    methodHint: 'Thay đổi áp dụng từ năm {{year}} trở đi. Hóa đơn cũ giữ nguyên.',
    vietnamHousehold: {
      title: 'Hộ kinh doanh',
      description:
        'Nộp theo tỷ lệ trên doanh thu, từ 1 tỷ ₫ một năm trở xuống thì không phải nộp. Hóa đơn không ghi thuế.',
    },
    includedInPrice: {
      title: 'Giá bán đã gồm thuế',
      description: 'Bạn đặt thuế suất cho từng nhóm thuế. Hóa đơn ghi tiền thuế của mỗi đơn.',
    },
    expectsAboveThreshold: 'Dự kiến doanh thu {{year}} trên 1 tỷ ₫',
    expectsAboveThresholdHint: 'Khi đó bạn khai thuế hằng quý ngay từ quý 1.',
    rates: 'Thuế suất',
    ratesHint: 'Giá bán đã gồm thuế này. Thuế suất mới chỉ áp dụng cho các đơn sau.',
  },
  priorRevenue: {
    title: 'Doanh thu {{year}}',
    explanation:
      'Chỉ nhập doanh thu chưa có trong Tillbook. Số này được tính vào thuế và ghi thành dòng riêng trong sổ.',
  },
  staff: {
    title: 'Nhân viên',
    hint: 'Mời người bán hàng cùng bạn',
    permissions:
      'Nhân viên được bán hàng, thu nợ và nhập hàng; không được hủy đơn, đổi cài đặt hay xuất báo cáo.',
    empty: 'Chưa có nhân viên – hãy mời người bán cùng bạn',
    invite: 'Mời nhân viên',
    confirmInvite: 'Mời',
    email: 'Email',
    emailHint:
      'Tài khoản Google của nhân viên. Ứng dụng không gửi thư: hãy nhắc họ đăng nhập Tillbook bằng tài khoản này.',
    needsNetwork: 'Cần có mạng để mời nhân viên.',
    active: 'Đang làm',
    invited: 'Đã mời – chờ đăng nhập',
    keep: 'Giữ lại',
    cancelInvite: {
      title: 'Hủy lời mời này?',
      message: '{{email}} sẽ không vào được cửa hàng.',
      action: 'Hủy lời mời',
    },
    remove: {
      title: 'Xóa nhân viên này?',
      message:
        '{{email}} sẽ không vào được cửa hàng nữa. Các đơn đã đồng bộ vẫn còn trong sổ. Hãy nhắc họ đồng bộ trước, kẻo các đơn mới nhất còn nằm trên máy của họ.',
      action: 'Xóa',
    },
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất?',
    message: 'Bạn cần có mạng để đăng nhập lại.',
    unsynced_one:
      'Còn {{count}} thay đổi chưa đồng bộ. Máy vẫn giữ và sẽ đồng bộ khi bạn đăng nhập lại.',
    unsynced_other:
      'Còn {{count}} thay đổi chưa đồng bộ. Máy vẫn giữ và sẽ đồng bộ khi bạn đăng nhập lại.',
  },
  leave: {
    action: 'Rời cửa hàng',
    title: 'Rời {{name}}?',
    message:
      'Các đơn bạn bán vẫn còn trong sổ của cửa hàng. Bạn chỉ quay lại được khi chủ cửa hàng mời lại.',
  },
  deleteStore: {
    action: 'Xóa cửa hàng',
    title: 'Xóa cửa hàng này?',
    message:
      'Toàn bộ hóa đơn, hàng hóa, khách hàng và chi phí sẽ bị xóa vĩnh viễn trên mọi máy. Hãy xuất dữ liệu trước nếu còn cần để khai thuế.',
    hint: 'Gõ “{{name}}” để xác nhận.',
  },
  deleteAccount: {
    action: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Tài khoản Tillbook của bạn sẽ bị xóa vĩnh viễn. Các đơn bạn bán khi làm nhân viên vẫn còn trong sổ của cửa hàng đó.',
  },
}
