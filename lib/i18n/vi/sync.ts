import type { sync as english } from '../en/sync'

export const sync: typeof english = {
  title: 'Đồng bộ',
  chipHint: 'Mở chi tiết đồng bộ',
  state: {
    synced: 'Đã đồng bộ',
    pending: 'Chờ gửi {{count}}',
    offline: 'Mất mạng',
    syncing: 'Đang đồng bộ',
    needsAttention: 'Cần xử lý',
    updateRequired: 'Cần cập nhật',
  },
  summary: {
    synced: 'Sổ sách trên máy này đã được sao lưu đầy đủ lên đám mây.',
    pending: 'Các thay đổi mới đã lưu trên máy và đang được gửi đi.',
    syncing: 'Đang tải sổ sách của cửa hàng. Bạn vẫn bán hàng được.',
    offline: 'Cứ bán bình thường. Mọi thứ được lưu trên máy và sẽ tự gửi khi có mạng.',
    needsAttention: 'Có vài mục chưa đồng bộ được. Các mục khác vẫn đồng bộ bình thường.',
    updateRequired:
      'Một máy khác đang dùng Tillbook bản mới hơn. Hãy cập nhật ứng dụng để nhận thay đổi từ máy đó. Bạn vẫn bán hàng được và không mất dữ liệu.',
    accessDenied:
      'Bạn không còn quyền vào cửa hàng này. Các thay đổi chưa gửi vẫn nằm trên máy và sẽ được gửi nếu chủ cửa hàng mời lại.',
    signInRequired:
      'Hãy đăng nhập lại để đồng bộ. Các thay đổi chưa gửi vẫn nằm trên máy và sẽ được gửi ngay sau đó.',
    serverBusy: 'Máy chủ đang bận. Dữ liệu không mất, Tillbook sẽ thử lại sau một phút.',
    storageFull: 'Máy không lưu được dữ liệu vừa nhận. Hãy dọn bớt bộ nhớ rồi đồng bộ lại.',
    unexpected:
      'Lần đồng bộ vừa rồi chưa xong. Dữ liệu không mất, Tillbook sẽ thử lại sau một phút.',
  },
  lastSync: 'Đồng bộ lần cuối: {{time}}',
  neverSynced: 'Chưa đồng bộ xong lần nào',
  syncNow: 'Đồng bộ ngay',
  download: {
    preparing: 'Đang chuẩn bị tải sổ sách cũ',
    progress: 'Đang tải sổ sách cũ: {{received}}/{{total}}',
    paused: 'Tạm dừng ở {{received}}/{{total}}. Có mạng sẽ tải tiếp.',
    hint: 'Bạn bán hàng được ngay. Tồn kho, công nợ và báo cáo chưa đầy đủ cho đến khi tải xong.',
  },
  attentionTitle: 'Chưa đồng bộ được',
  waitingTitle: 'Đang chờ gửi',
  listTruncated: 'Đang hiện {{count}} mục đầu tiên',
  retry: 'Thử lại',
  retryAll: 'Thử lại tất cả',
  dismiss: 'Bỏ qua',
  entity: {
    store: 'Cài đặt cửa hàng',
    member: 'Nhân viên',
    product: 'Mặt hàng',
    customer: 'Khách hàng',
    expense: 'Khoản chi',
    draft: 'Đơn tạm',
    invoice: 'Đơn bán',
    invoiceVoid: 'Hủy đơn',
    payment: 'Thu nợ',
    refund: 'Trả lại tiền',
    stockMovement: 'Điều chỉnh kho',
  },
  reason: {
    refused: 'Máy chủ đã từ chối mục này năm lần. Mục này vẫn được lưu trên máy.',
    serverError: 'Máy chủ gặp lỗi năm lần khi lưu mục này. Mục này vẫn được lưu trên máy.',
    idConflict: 'Một máy khác đã gửi bản khác của mục này. Bản của bạn vẫn được lưu trên máy.',
    invalid: 'Mục này gửi từ máy khác nhưng có thông tin không hợp lệ nên chưa được ghi vào sổ.',
    askOwnerToVoid: 'Chủ cửa hàng có thể hủy đơn này.',
  },
  voidInvoice: {
    action: 'Hủy đơn',
    title: 'Hủy đơn này?',
    message:
      'Đơn sẽ không tính vào doanh thu, tồn kho và không còn hiện ở đây trên mọi máy. Nếu đã bán thật, hãy nhập lại đơn.',
    confirm: 'Hủy đơn',
    reason: 'Thông tin đơn không hợp lệ',
  },
}
