import { type RefundObstacle, type RefundStatus, WORDS } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

export const refundTexts = defineTexts({
  en: {
    statuses: WORDS.en.refundStatuses,
    atBankSince: (time: string) => `At the bank since ${time}`,
    failedBecause: (reason: string) => `Failed: ${reason}`,
    refund: 'Refund',
    reason: 'Reason',
    requestedBy: 'Requested by',
    steps: { requested: 'Requested', sent: 'Sent to the bank' },
    meanings: {
      requested: 'It is saved and goes to the bank in a moment. Do not refund the customer another way.',
      processing:
        'The bank has not given its answer yet, and we keep asking. Do not refund the customer another way.',
      succeeded: 'The bank has accepted the refund. The customer’s own bank may take some days to show it.',
      failed: 'No money moved, and the payment is unchanged.',
    } satisfies Record<RefundStatus, string>,
    takenFromPayoutHint: 'The refund was taken from this payout.',
    askSupport: 'Ask support',

    obstacleTitle: 'This payment cannot be refunded now',
    obstacles: {
      under_dispute: 'It has a chargeback that the bank has not decided yet.',
      too_old: 'It is more than 180 days old.',
      refund_in_progress: 'A refund is in progress. Another can be made once the bank has answered.',
      too_little_left: 'Less than 1,000 ₫ is left, which is the smallest refund.',
    } satisfies Record<Exclude<RefundObstacle, 'not_refundable'>, string>,
  },
  vi: {
    statuses: WORDS.vi.refundStatuses,
    atBankSince: (time) => `Chờ ngân hàng từ ${time}`,
    failedBecause: (reason) => `Thất bại: ${reason}`,
    refund: 'Khoản hoàn tiền',
    reason: 'Lý do',
    requestedBy: 'Người yêu cầu',
    steps: { requested: 'Đã yêu cầu', sent: 'Đã gửi ngân hàng' },
    meanings: {
      requested: 'Yêu cầu đã được lưu và sắp gửi tới ngân hàng. Đừng hoàn cho khách bằng cách khác.',
      processing:
        'Ngân hàng chưa có kết quả và hệ thống vẫn tiếp tục hỏi. Đừng hoàn cho khách bằng cách khác.',
      succeeded: 'Ngân hàng đã chấp nhận. Ngân hàng của khách có thể cần vài ngày để ghi có.',
      failed: 'Tiền chưa được chuyển và giao dịch không thay đổi.',
    },
    takenFromPayoutHint: 'Khoản hoàn được trừ vào kỳ quyết toán này.',
    askSupport: 'Hỏi bộ phận hỗ trợ',

    obstacleTitle: 'Hiện không thể hoàn giao dịch này',
    obstacles: {
      under_dispute: 'Giao dịch đang bị đòi bồi hoàn và ngân hàng chưa có kết quả.',
      too_old: 'Giao dịch đã quá 180 ngày.',
      refund_in_progress: 'Đang có một khoản hoàn chờ xử lý. Bạn có thể hoàn tiếp khi ngân hàng trả lời.',
      too_little_left: 'Số tiền còn lại dưới mức hoàn tối thiểu 1.000 ₫.',
    },
  },
});
