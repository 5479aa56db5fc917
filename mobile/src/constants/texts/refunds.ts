import type { RefundObstacle, RefundStatus } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

export const refundTexts = defineTexts({
  en: {
    subtitle: 'Where each refund’s money is',
    statuses: {
      requested: 'Not yet sent',
      processing: 'At the bank',
      succeeded: 'Refunded',
      failed: 'Failed',
    } satisfies Record<RefundStatus, string>,
    atBankSince: (time: string) => `At the bank since ${time}`,
    failedBecause: (reason: string) => `Failed: ${reason}`,
    refund: 'Refund',
    reason: 'Reason',
    requestedBy: 'Requested by',
    empty: 'No refunds',
    emptyFiltered: 'No refunds match these filters',
    emptyHint: 'To refund a customer, open their payment in Transactions.',
    emptyFilteredHint: 'Try a longer period or another status.',
    findPayment: 'Find a payment',
    overview: 'In progress',
    nothingInProgress: 'No refund is waiting',
    nothingInProgressHint: 'The bank has answered every refund. Choose one to see its story.',
    steps: { requested: 'Requested', sent: 'Sent to the bank' },
    meanings: {
      requested: 'It is saved and goes to the bank in a moment. Do not refund the customer another way.',
      processing:
        'The bank has not given its answer yet, and we keep asking. Do not refund the customer another way.',
      succeeded: 'The bank has accepted the refund. The customer’s own bank may take some days to show it.',
      failed: 'No money moved, and the payment is unchanged.',
    } satisfies Record<RefundStatus, string>,
    order: (orderId: string) => `Order ${orderId}`,
    takenFromPayoutHint: 'This refund was taken off it',
    askSupport: 'Ask support',

    obstacleTitle: 'This payment cannot be refunded now',
    obstacles: {
      under_dispute: 'It has a chargeback that the bank has not decided yet.',
      too_old: 'It is more than 180 days old.',
      refund_in_progress: 'A refund is in progress. Another can be made once the bank has answered.',
      too_little_left: 'Less than 1,000 ₫ is left, which is the smallest refund.',
    } satisfies Record<Exclude<RefundObstacle, 'not_refundable'>, string>,

    form: {
      title: 'Refund payment',
      paid: (amount: string) => `${amount} paid`,
      alreadyRefunded: (amount: string) => `${amount} already refunded`,
      amount: 'Amount to refund',
      amountHint: (min: string, max: string) => `From ${min} to ${max}`,
      amountUnreadable: 'Enter a whole number of dong.',
      amountTooSmall: (min: string) => `The smallest refund is ${min}.`,
      reasonLength: (min: number, max: number) => `Give a reason of ${min} to ${max} characters.`,
      reason: 'Reason',
      commonChoices: 'Common choices',
      reasons: ['Goods returned', 'Order cancelled', 'Paid twice', 'Wrong amount'],
      password: 'Your password',
      passwordMissing: 'Enter your password to confirm that it is you.',
      effect: (day: string, fee: string) =>
        `The refund comes off today’s payout (${day}), or a later one if the bank answers after midnight. The fee of ${fee} is not returned.`,
      offline: 'Refunds need a connection. What you typed is kept.',
      review: 'Review refund',
      confirmTitle: 'Confirm refund',
      to: 'Back to',
      cannotUndo: 'This cannot be undone.',
      confirm: (amount: string) => `Refund ${amount}`,
      notStored:
        'This device could not save the request, so it was not sent. Free some storage and try again.',
    },

    checking: (amount: string) => `Checking your refund of ${amount}`,
    checkingHint:
      'The reply was lost, so it may have gone through. Do not refund the customer another way until the result shows.',
    unsent: (amount: string) => `Your refund of ${amount} did not arrive`,
    unsentHint: (orderId: string) =>
      `This refund was not made on order ${orderId}. Sending it again is safe: it can only go through once.`,
    sendAgain: 'Send again',
    discard: 'Discard',

    succeededTitle: 'Refund completed',
    failedTitle: 'Refund failed',
    requestedToast: (amount: string) => `Refund of ${amount} requested`,
    succeededToast: (amount: string, orderId: string) => `Refunded ${amount} on order ${orderId}`,
    failedToast: (amount: string, orderId: string, reason: string | null) =>
      `The refund of ${amount} on order ${orderId} failed${reason ? `: ${reason}` : ''}`,
  },
  vi: {
    subtitle: 'Theo dõi từng khoản hoàn tiền',
    statuses: {
      requested: 'Chưa gửi',
      processing: 'Chờ ngân hàng',
      succeeded: 'Đã hoàn',
      failed: 'Thất bại',
    },
    atBankSince: (time) => `Chờ ngân hàng từ ${time}`,
    failedBecause: (reason) => `Thất bại: ${reason}`,
    refund: 'Khoản hoàn tiền',
    reason: 'Lý do',
    requestedBy: 'Người yêu cầu',
    empty: 'Chưa có khoản hoàn tiền',
    emptyFiltered: 'Không có khoản hoàn nào khớp bộ lọc',
    emptyHint: 'Để hoàn tiền cho khách, hãy mở giao dịch của họ trong mục Giao dịch.',
    emptyFilteredHint: 'Hãy thử khoảng thời gian dài hơn hoặc trạng thái khác.',
    findPayment: 'Tìm giao dịch',
    overview: 'Đang xử lý',
    nothingInProgress: 'Không có khoản nào đang chờ',
    nothingInProgressHint: 'Ngân hàng đã trả lời mọi yêu cầu. Chọn một khoản để xem chi tiết.',
    steps: { requested: 'Đã yêu cầu', sent: 'Đã gửi ngân hàng' },
    meanings: {
      requested: 'Yêu cầu đã được lưu và sắp gửi tới ngân hàng. Đừng hoàn cho khách bằng cách khác.',
      processing:
        'Ngân hàng chưa có kết quả và hệ thống vẫn tiếp tục hỏi. Đừng hoàn cho khách bằng cách khác.',
      succeeded: 'Ngân hàng đã chấp nhận. Ngân hàng của khách có thể cần vài ngày để ghi có.',
      failed: 'Tiền chưa được chuyển và giao dịch không thay đổi.',
    },
    order: (orderId) => `Đơn ${orderId}`,
    takenFromPayoutHint: 'Khoản hoàn được trừ vào kỳ này',
    askSupport: 'Hỏi bộ phận hỗ trợ',

    obstacleTitle: 'Hiện không thể hoàn giao dịch này',
    obstacles: {
      under_dispute: 'Giao dịch đang bị đòi bồi hoàn và ngân hàng chưa có kết quả.',
      too_old: 'Giao dịch đã quá 180 ngày.',
      refund_in_progress: 'Đang có một khoản hoàn chờ xử lý. Bạn có thể hoàn tiếp khi ngân hàng trả lời.',
      too_little_left: 'Số tiền còn lại dưới mức hoàn tối thiểu 1.000 ₫.',
    },

    form: {
      title: 'Hoàn tiền giao dịch',
      paid: (amount) => `đã trả ${amount}`,
      alreadyRefunded: (amount) => `đã hoàn ${amount}`,
      amount: 'Số tiền hoàn',
      amountHint: (min, max) => `Từ ${min} đến ${max}`,
      amountUnreadable: 'Hãy nhập số tiền không có phần thập phân.',
      amountTooSmall: (min) => `Số tiền hoàn tối thiểu là ${min}.`,
      reasonLength: (min, max) => `Hãy nhập lý do từ ${min} đến ${max} ký tự.`,
      reason: 'Lý do',
      commonChoices: 'Lựa chọn thường gặp',
      reasons: ['Khách trả hàng', 'Hủy đơn hàng', 'Thanh toán trùng', 'Sai số tiền'],
      password: 'Mật khẩu của bạn',
      passwordMissing: 'Hãy nhập mật khẩu để xác nhận.',
      effect: (day, fee) =>
        `Khoản hoàn trừ vào kỳ quyết toán hôm nay (${day}), hoặc kỳ sau nếu ngân hàng trả lời sau nửa đêm. Phí ${fee} không được hoàn lại.`,
      offline: 'Cần có mạng để hoàn tiền. Nội dung bạn nhập vẫn được giữ.',
      review: 'Xem lại và hoàn tiền',
      confirmTitle: 'Xác nhận hoàn tiền',
      to: 'Hoàn về',
      cannotUndo: 'Không thể hủy sau khi đã hoàn tiền.',
      confirm: (amount) => `Hoàn ${amount}`,
      notStored: 'Thiết bị không lưu được yêu cầu nên chưa gửi. Hãy giải phóng bộ nhớ rồi thử lại.',
    },

    checking: (amount) => `Đang kiểm tra khoản hoàn ${amount}`,
    checkingHint:
      'Không nhận được phản hồi, nên khoản hoàn có thể đã được thực hiện. Đừng hoàn cho khách bằng cách khác khi chưa có kết quả.',
    unsent: (amount) => `Yêu cầu hoàn ${amount} chưa tới hệ thống`,
    unsentHint: (orderId) =>
      `Đơn ${orderId} chưa được hoàn khoản này. Bạn có thể gửi lại mà không lo hoàn hai lần.`,
    sendAgain: 'Gửi lại',
    discard: 'Hủy yêu cầu',

    succeededTitle: 'Hoàn tiền thành công',
    failedTitle: 'Hoàn tiền thất bại',
    requestedToast: (amount) => `Đã gửi yêu cầu hoàn ${amount}`,
    succeededToast: (amount, orderId) => `Đã hoàn ${amount} cho đơn ${orderId}`,
    failedToast: (amount, orderId, reason) =>
      `Hoàn ${amount} cho đơn ${orderId} thất bại${reason ? `: ${reason}` : ''}`,
  },
});
