import type { bankTransfer as english } from '../en/bankTransfer'

export const bankTransfer: typeof english = {
  scanToPay: 'Quét mã để chuyển khoản',
  codeLabel: 'Mã VietQR',
  memo: 'Nội dung: {{memo}}',
  unconfirmed: 'Tillbook không biết tiền đã về hay chưa. Hãy xem trong ứng dụng ngân hàng.',
  account: {
    title: 'Ngân hàng',
    explanation:
      'Khách quét mã VietQR là có sẵn số tiền. Mã hiện khi khách chuyển khoản và trên hóa đơn còn nợ.',
    bank: 'Ngân hàng',
    chooseBank: 'Chọn ngân hàng',
    accountNumber: 'Số tài khoản',
    accountName: 'Chủ tài khoản',
    preview: 'Kiểm tra mã',
    previewHint: 'Quét thử bằng ứng dụng ngân hàng xem có hiện đúng tên bạn không.',
    saved: 'Đã lưu tài khoản',
    remove: 'Xóa tài khoản ngân hàng',
    removeTitle: 'Xóa tài khoản ngân hàng này?',
    removeMessage: 'Đơn bán và hóa đơn sẽ không hiện mã VietQR nữa.',
    removeConfirm: 'Xóa',
    removed: 'Đã xóa tài khoản ngân hàng',
    vndOnly: 'VietQR chỉ dùng cho cửa hàng bán bằng VND.',
  },
}
