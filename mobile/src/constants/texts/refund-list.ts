import { formatNumber } from '@merchant-payments/core';
import { counted, defineTexts } from '@/lib/texts';

export const refundListTexts = defineTexts({
  en: {
    subtitle: 'Where each refund’s money is',
    search: 'Order, card, amount',
    open: 'In progress',
    count: (count: number) => counted(count, 'refund', 'refunds'),
    refunded: (amount: string) => `${amount} refunded`,
    inProgress: (amount: string) => `${amount} in progress`,
    byRequester: 'By requester',
    byRequesterHint:
      'What each person has refunded, under the list’s filters. Failed refunds are counted, but add no money.',
    total: 'Total',
    empty: 'No refunds',
    emptyHint: 'To refund a customer, open their payment in Transactions.',
    emptyFiltered: 'No refunds match these filters',
    emptyFilteredHint: 'Try a longer period, another status or a shorter search.',
    findPayment: 'Find a payment',
  },
  vi: {
    subtitle: 'Theo dõi từng khoản hoàn tiền',
    search: 'Mã đơn, thẻ, số tiền',
    open: 'Đang xử lý',
    count: (count) => `${formatNumber(count, 'vi')} khoản hoàn`,
    refunded: (amount) => `đã hoàn ${amount}`,
    inProgress: (amount) => `đang xử lý ${amount}`,
    byRequester: 'Theo người yêu cầu',
    byRequesterHint:
      'Số tiền mỗi người đã hoàn, theo bộ lọc của danh sách. Khoản thất bại được đếm nhưng không cộng tiền.',
    total: 'Tổng cộng',
    empty: 'Chưa có khoản hoàn tiền',
    emptyHint: 'Để hoàn tiền cho khách, hãy mở giao dịch của họ trong mục Giao dịch.',
    emptyFiltered: 'Không có khoản hoàn nào khớp bộ lọc',
    emptyFilteredHint: 'Hãy thử khoảng thời gian dài hơn, trạng thái khác hoặc từ khóa ngắn hơn.',
    findPayment: 'Tìm giao dịch',
  },
});
