import { type ErrorCode, MAX_REASON_LENGTH, MIN_REASON_LENGTH } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

/** What whoever confirms a refund is shown, and what is known of a request that they have sent. */
export const refundRequestTexts = defineTexts({
  en: {
    to: 'Refund to',
    reason: 'Reason',
    reasonLength: `Give a reason of ${MIN_REASON_LENGTH} to ${MAX_REASON_LENGTH} characters.`,
    password: 'Your password',
    passwordMissing: 'Enter your password to confirm that it is you.',
    cannotUndo: 'This cannot be undone.',
    effect: (day: string, fee: string) =>
      `The refund comes off today’s payout (${day}), or a later one if the bank answers after midnight. The fee of ${fee} is not returned.`,
    earlierRefunds: 'Other refunds of this payment',
    hasRefunded: (name: string, amount: string, when: string) => `${name} refunded ${amount} (${when}).`,
    isRefunding: (name: string, amount: string, when: string) => `${name} is refunding ${amount} (${when}).`,
    hasAsked: (name: string, amount: string, when: string) =>
      `${name} is waiting for approval to refund ${amount} (${when}).`,
    denial: {
      failed: 'The bank’s file says that this payment failed',
      notListed: 'The bank’s file does not list this payment',
      less: (amount: string) => `The bank’s file shows only ${amount} for this payment`,
      hint: 'You may be giving back money that the customer never paid. Ask your accountant first.',
    },

    sending: (amount: string) => `Sending your refund of ${amount}`,
    sendingHint: 'You will be told how it ends, on any screen.',
    unknown: (amount: string) => `Checking your refund of ${amount}`,
    unknownHint:
      'No reply has come, so it may still go through. Do not refund the customer another way until the result shows.',
    stop: 'Try to stop it',
    notMadeHint: 'The request did not get through in time. It is now withdrawn, and can never be paid.',
    /** In the past tense, since these may have ended by the time that they are read. */
    refusals: {
      refund_in_progress: 'Another refund of this payment was in progress at the time.',
      payment_changed: 'The payment had changed since you reviewed it.',
      approval_needed: 'It was past your daily limit. Send it again to ask for approval.',
      forbidden: 'Your permission to refund had been withdrawn.',
    } as Partial<Record<ErrorCode, string>>,
    tryAgain: 'Try again',
    dismiss: 'Dismiss',
  },
  vi: {
    to: 'Hoàn về',
    reason: 'Lý do',
    reasonLength: `Hãy nhập lý do từ ${MIN_REASON_LENGTH} đến ${MAX_REASON_LENGTH} ký tự.`,
    password: 'Mật khẩu của bạn',
    passwordMissing: 'Hãy nhập mật khẩu để xác nhận.',
    cannotUndo: 'Đã xác nhận thì không hủy được.',
    effect: (day, fee) =>
      `Khoản hoàn được trừ vào kỳ quyết toán hôm nay (${day}), hoặc kỳ sau nếu ngân hàng trả lời sau nửa đêm. Phí ${fee} không được trả lại.`,
    earlierRefunds: 'Giao dịch này đã có khoản hoàn',
    hasRefunded: (name, amount, when) => `${name} đã hoàn ${amount} lúc ${when}.`,
    isRefunding: (name, amount, when) => `${name} đang hoàn ${amount}, từ ${when}.`,
    hasAsked: (name, amount, when) => `${name} đang chờ duyệt để hoàn ${amount}, từ ${when}.`,
    denial: {
      failed: 'Tệp của ngân hàng ghi giao dịch này thất bại',
      notListed: 'Tệp của ngân hàng không có giao dịch này',
      less: (amount) => `Tệp của ngân hàng chỉ ghi ${amount} cho giao dịch này`,
      hint: 'Bạn có thể đang hoàn số tiền mà khách chưa từng trả. Hãy hỏi kế toán trước.',
    },

    sending: (amount) => `Đang gửi yêu cầu hoàn ${amount}`,
    sendingHint: 'Bạn sẽ được báo kết quả dù đang ở màn hình nào.',
    unknown: (amount) => `Đang kiểm tra khoản hoàn ${amount}`,
    unknownHint:
      'Chưa nhận được phản hồi, nên khoản hoàn vẫn có thể được thực hiện. Đừng hoàn cho khách bằng cách khác khi chưa có kết quả.',
    stop: 'Thử dừng yêu cầu',
    notMadeHint: 'Yêu cầu không tới hệ thống kịp. Yêu cầu đã được rút lại và sẽ không bao giờ được chi.',
    refusals: {
      refund_in_progress: 'Lúc đó giao dịch đang có một khoản hoàn khác chờ xử lý.',
      payment_changed: 'Giao dịch đã thay đổi sau khi bạn xem lại.',
      approval_needed: 'Số tiền vượt hạn mức ngày của bạn. Hãy gửi lại để xin duyệt.',
      forbidden: 'Quyền hoàn tiền của bạn đã bị thu hồi.',
    },
    tryAgain: 'Thử lại',
    dismiss: 'Bỏ qua',
  },
});
