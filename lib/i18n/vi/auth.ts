import type { auth as english } from '../en/auth'

export const auth: typeof english = {
  signIn: {
    appName: 'Tillbook',
    tagline: 'Bán hàng trong vài giây.\nSổ sách tự cập nhật.',
    benefit: {
      offline: 'Mất mạng vẫn bán được',
      debts: 'Biết ai nợ, nợ bao nhiêu',
      reports: 'Có sẵn báo cáo thuế PDF, Excel',
    },
    action: 'Tiếp tục với Google',
    pending: 'Đang đăng nhập…',
    slow: 'Đăng nhập lâu hơn bình thường. Thử lại',
  },
  setup: {
    title: 'Tạo cửa hàng',
    create: 'Tạo cửa hàng',
    currencyHint: 'Sau này không đổi được loại tiền.',
    ratesHint: 'Giá bán đã gồm thuế này. Không thu thuế thì để 0.',
    priorRevenueHint:
      'Số này được tính thuế theo nhóm {{category}}. Bạn có thể sửa hoặc chia theo nhóm thuế sau trong Cài đặt.',
  },
  invite: {
    title: 'Tôi là nhân viên',
    subtitle: 'Vào cửa hàng nơi bạn làm việc',
    message: 'Nhờ chủ cửa hàng mở Cài đặt, chọn Nhân viên rồi mời địa chỉ email này:',
    check: 'Kiểm tra lời mời',
    notFound: 'Chưa có lời mời nào cho địa chỉ này.',
  },
  preparing: {
    title: 'Đang chuẩn bị cửa hàng',
    message: 'Đang tải hàng hóa và khách hàng. Tải xong là bạn bán được ngay.',
    offline: 'Máy này cần có mạng một lần để tải cửa hàng. Hãy kết nối rồi thử lại.',
  },
  removed: {
    title: 'Bạn không còn làm ở {{storeName}}',
    message: 'Muốn quay lại, hãy nhờ chủ cửa hàng mời lại {{email}}.',
    unsynced_one:
      'Còn {{count}} thay đổi chưa đồng bộ. Máy vẫn giữ và sẽ đồng bộ khi bạn được mời lại.',
    unsynced_other:
      'Còn {{count}} thay đổi chưa đồng bộ. Máy vẫn giữ và sẽ đồng bộ khi bạn được mời lại.',
    dismiss: 'Tạo cửa hàng của tôi',
  },
  storeDeleted: {
    title: '{{storeName}} đã bị xóa',
    message:
      'Chủ cửa hàng đã xóa cửa hàng cùng toàn bộ sổ sách. Bấm Tiếp tục sẽ xóa dữ liệu đó khỏi máy này.',
    unsynced_one: 'Có {{count}} thay đổi trên máy này chưa kịp gửi trước khi cửa hàng bị xóa.',
    unsynced_other: 'Có {{count}} thay đổi trên máy này chưa kịp gửi trước khi cửa hàng bị xóa.',
    dismiss: 'Tiếp tục',
  },
  failure: {
    title: 'Tillbook gặp sự cố',
    message: 'Mọi thứ bạn đã lưu vẫn còn trên máy.',
    restart: 'Mở lại',
  },
}
