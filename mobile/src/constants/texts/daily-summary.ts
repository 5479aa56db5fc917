import { defineTexts } from '@/lib/texts';

export const dailySummaryTexts = defineTexts({
  en: {
    subtitle: 'What each day earned, in Vietnam time',
    paidCount: (count: string) => `${count} paid`,
    emptyHint: 'Choose another period. Only days with activity are listed.',
    emptyDay: 'Nothing happened on this day',
    onlyRefunds: 'This day has refunds, but no payments',
    weekday: 'Weekday',
    periodTotal: 'Period total',
    byMethod: 'By method',
    howCounted:
      'Each payment’s fee is rounded by itself before it is added. A refund counts on the day that it succeeded.',
    payments: 'Payments',
    paid: 'Paid',
    seeRefunds: 'See refunds',
    seeTransactions: 'See transactions',
  },
  vi: {
    subtitle: 'Doanh thu từng ngày, theo giờ Việt Nam',
    paidCount: (count) => `${count} giao dịch đã thu`,
    emptyHint: 'Hãy chọn khoảng thời gian khác. Chỉ những ngày có phát sinh mới được liệt kê.',
    emptyDay: 'Ngày này không có phát sinh',
    onlyRefunds: 'Ngày này chỉ có khoản hoàn',
    weekday: 'Thứ',
    periodTotal: 'Tổng cả kỳ',
    byMethod: 'Theo phương thức',
    howCounted:
      'Phí của từng giao dịch được làm tròn riêng rồi mới cộng. Khoản hoàn được tính vào ngày hoàn thành công.',
    payments: 'Giao dịch',
    paid: 'Đã thu',
    seeRefunds: 'Xem khoản hoàn',
    seeTransactions: 'Xem giao dịch',
  },
});
