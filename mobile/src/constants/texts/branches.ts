import type { PayoutMode } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

export const branchTexts = defineTexts({
  en: {
    subtitle: 'Revenue side by side, and where it is paid',
    emptyTitle: 'No branches yet',
    emptyHint: 'The provider adds a branch and gives it its merchant ID. Ask in the live chat.',
    headOffice: 'Head office',
    activeHint:
      'An inactive branch keeps its history and payouts, and a payment that still arrives is recorded.',
    name: 'Name',
    nameMissing: 'Enter a name.',
    bank: 'Bank',
    account: 'Bank account',
    holder: 'Account holder',
    netOf: (amount: string) => `Net ${amount}`,
    seeDashboard: 'See its dashboard',
    saved: 'Branch saved',
    payoutMode: 'Payout mode',
    modes: { per_branch: 'Per branch', hq_aggregate: 'Aggregated at head office' } satisfies Record<
      PayoutMode,
      string
    >,
    modeHints: {
      per_branch: 'Each branch gets its own payout every day, to its own account.',
      hq_aggregate: 'All branches are added up into one payout a day, to the head office’s account.',
    },
    confirmTitle: 'Change the payout mode?',
    confirmNote: (day: string) => `This applies from ${day}. Until midnight you can withdraw it.`,
    confirm: 'Change from tomorrow',
    pending: (mode: string, day: string) => `Pending: “${mode}” from ${day}`,
    untilThen: (mode: string) => `Until then, payouts stay “${mode}”.`,
    withdraw: 'Withdraw the change',
  },
  vi: {
    subtitle: 'So sánh doanh thu và chọn nơi nhận tiền',
    emptyTitle: 'Chưa có chi nhánh',
    emptyHint: 'Nhà cung cấp sẽ tạo chi nhánh và cấp mã MID. Hãy nhắn cho bộ phận hỗ trợ.',
    headOffice: 'Trụ sở chính',
    activeHint: 'Chi nhánh tạm ngừng vẫn giữ lịch sử và quyết toán. Giao dịch phát sinh vẫn được ghi nhận.',
    name: 'Tên chi nhánh',
    nameMissing: 'Hãy nhập tên.',
    bank: 'Ngân hàng',
    account: 'Tài khoản ngân hàng',
    holder: 'Chủ tài khoản',
    netOf: (amount) => `Thực nhận ${amount}`,
    seeDashboard: 'Xem tổng quan chi nhánh',
    saved: 'Đã lưu chi nhánh',
    payoutMode: 'Hình thức quyết toán',
    modes: { per_branch: 'Theo từng chi nhánh', hq_aggregate: 'Gộp về trụ sở' },
    modeHints: {
      per_branch: 'Mỗi ngày, từng chi nhánh nhận một khoản riêng vào tài khoản của mình.',
      hq_aggregate: 'Mỗi ngày, tiền của mọi chi nhánh được gộp thành một khoản vào tài khoản trụ sở.',
    },
    confirmTitle: 'Đổi hình thức quyết toán?',
    confirmNote: (day) => `Áp dụng từ ${day}. Bạn có thể rút lại trước nửa đêm.`,
    confirm: 'Đổi từ ngày mai',
    pending: (mode, day) => `Chờ áp dụng: “${mode}” từ ${day}`,
    untilThen: (mode) => `Cho đến lúc đó, quyết toán vẫn là “${mode}”.`,
    withdraw: 'Rút lại thay đổi',
  },
});
