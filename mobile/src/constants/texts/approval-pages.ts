import { defineTexts } from '@/lib/texts';

/** The list of requests for approval, and the page on which one is decided. */
export const approvalPageTexts = defineTexts({
  en: {
    subtitle: 'Refunds past a daily limit',
    request: 'Request for approval',
    waitingMeaning: (when: string) => `No money has moved. Without a decision, the request lapses (${when}).`,
    meanings: {
      approved: 'This request was approved, and became a refund.',
      declined: 'This request moved no money.',
      withdrawn: 'The person who asked took it back. It moved no money.',
      lapsed: 'Nobody decided in time. It moved no money.',
    },
    paidOn: (amount: string, when: string) => `${amount} paid · ${when}`,
    cannotApprove: 'This cannot be approved now',
    paymentChanged:
      'The amount refunded on this payment has changed since the request. If more is owed, it needs a new request.',
    empty: 'No requests for approval',
    emptyHint: 'A refund past someone’s daily limit waits here for a second person.',

    approve: 'Approve',
    askedBy: (name: string, when: string) => `Requested by ${name} (${when})`,
    approveTitle: 'Approve this refund',
    confirmApproval: (amount: string) => `Approve ${amount}`,
    youApproved: (amount: string) => `You approved the refund of ${amount}`,
    decline: 'Decline',
    declineTitle: 'Decline this refund',
    declineHint: (name: string) => `No money moves, and ${name} is shown your reason.`,
    declineReason: 'Why you decline it',
    confirmDecline: 'Decline the refund',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this request',
    withdrawHint: 'Nobody can approve it after that, and no money moves.',
    confirmWithdrawal: 'Withdraw the request',
    withdrawn: 'The request is withdrawn',
    noReply:
      'No reply has come, so this may have gone through. Sending it again cannot make it happen twice.',
  },
  vi: {
    subtitle: 'Khoản hoàn vượt hạn mức ngày',
    request: 'Yêu cầu duyệt',
    waitingMeaning: (when) =>
      `Tiền chưa được chuyển. Nếu không ai quyết định, yêu cầu sẽ hết hạn lúc ${when}.`,
    meanings: {
      approved: 'Khoản hoàn đã được tạo sau khi duyệt.',
      declined: 'Không có khoản tiền nào được hoàn theo yêu cầu này.',
      withdrawn: 'Người yêu cầu đã rút lại. Không có khoản tiền nào được hoàn theo yêu cầu này.',
      lapsed: 'Không ai quyết định kịp. Không có khoản tiền nào được hoàn theo yêu cầu này.',
    },
    paidOn: (amount, when) => `Đã trả ${amount} · ${when}`,
    cannotApprove: 'Hiện không thể duyệt yêu cầu này',
    paymentChanged:
      'Số tiền đã hoàn của giao dịch đã thay đổi sau khi có yêu cầu. Nếu cần hoàn thêm, hãy tạo yêu cầu mới.',
    empty: 'Không có yêu cầu duyệt nào',
    emptyHint: 'Khoản hoàn vượt hạn mức ngày sẽ chờ người thứ hai duyệt tại đây.',

    approve: 'Duyệt',
    askedBy: (name, when) => `${name} yêu cầu lúc ${when}`,
    approveTitle: 'Duyệt khoản hoàn',
    confirmApproval: (amount) => `Duyệt ${amount}`,
    youApproved: (amount) => `Bạn đã duyệt khoản hoàn ${amount}`,
    decline: 'Từ chối',
    declineTitle: 'Từ chối khoản hoàn',
    declineHint: (name) => `Tiền sẽ không được chuyển, và ${name} sẽ thấy lý do của bạn.`,
    declineReason: 'Lý do từ chối',
    confirmDecline: 'Xác nhận từ chối',
    withdraw: 'Rút yêu cầu',
    withdrawTitle: 'Rút yêu cầu này',
    withdrawHint: 'Sau đó không ai duyệt được yêu cầu này nữa, và tiền sẽ không được chuyển.',
    confirmWithdrawal: 'Xác nhận rút',
    withdrawn: 'Đã rút yêu cầu',
    noReply:
      'Chưa nhận được phản hồi, nên thao tác có thể đã được thực hiện. Nếu bạn gửi lại, thao tác vẫn chỉ được thực hiện một lần.',
  },
});
