import type { expenses as english } from '../en/expenses'

export const expenses: typeof english = {
  title: 'Chi phí',
  add: 'Thêm khoản chi',
  empty: 'Tháng này chưa có khoản chi nào – hãy ghi khoản bạn đã chi',
  spent: 'Đã chi',
  newTitle: 'Khoản chi mới',
  editTitle: 'Khoản chi',
  category: 'Loại chi phí',
  method: 'Trả bằng',
  delete: {
    action: 'Xóa khoản chi',
    title: 'Xóa khoản chi này?',
    message: 'Khoản chi sẽ bị xóa khỏi báo cáo trên mọi máy.',
  },
}
